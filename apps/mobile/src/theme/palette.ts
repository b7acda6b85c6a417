// The light and dark colours. Every text colour has 4.5:1 contrast on page, card, fill and its own tint.
import type { TagColor } from '@aqb/domain';

/** One hue in its three uses: for text and icons, as a wash behind that text, and for dots and bars. */
export interface Shade {
  text: string;
  tint: string;
  vivid: string;
}

export type Tone = 'neutral' | 'accent' | 'right' | 'partial' | 'wrong';

export interface Palette {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  /** Behind controls that sit on a card or the page, and under a pressed row. */
  fill: string;
  /** Whatever floats above a card: a menu, the chosen segment. */
  raised: string;
  hairline: string;
  scrim: string;
  text: string;
  secondary: string;
  accent: string;
  /** Solid backgrounds for `onSolid` text. */
  accentSolid: string;
  dangerSolid: string;
  onSolid: string;
  tones: Record<Tone, Shade>;
  tags: Record<TagColor, Shade>;
}

const tonesFrom = (hues: Record<TagColor, Shade>): Record<Tone, Shade> => ({
  neutral: hues.grey,
  accent: hues.blue,
  right: hues.green,
  partial: hues.orange,
  wrong: hues.red,
});

const LIGHT_HUES: Record<TagColor, Shade> = {
  blue: { text: '#0060CC', tint: '#DFECFE', vivid: '#007AFF' },
  green: { text: '#17702F', tint: '#DDF4E3', vivid: '#34C759' },
  orange: { text: '#964F00', tint: '#FFEDD4', vivid: '#FF9500' },
  purple: { text: '#8032B0', tint: '#F1E4FA', vivid: '#AF52DE' },
  pink: { text: '#B5175B', tint: '#FDE3EE', vivid: '#FF4F93' },
  teal: { text: '#0B6A7A', tint: '#D9F1F5', vivid: '#30B0C7' },
  red: { text: '#C01D14', tint: '#FFE5E3', vivid: '#FF3B30' },
  grey: { text: '#55555A', tint: '#E7E7EC', vivid: '#8E8E93' },
};

const DARK_HUES: Record<TagColor, Shade> = {
  blue: { text: '#57A9FF', tint: '#112A47', vivid: '#0A84FF' },
  green: { text: '#30D158', tint: '#14331D', vivid: '#30D158' },
  orange: { text: '#FF9F0A', tint: '#3B2A0F', vivid: '#FF9F0A' },
  purple: { text: '#D28FF7', tint: '#342044', vivid: '#BF5AF2' },
  pink: { text: '#FF85B3', tint: '#421B2B', vivid: '#FF5C9B' },
  teal: { text: '#4FCDE4', tint: '#12333A', vivid: '#40C8E0' },
  red: { text: '#FF7A72', tint: '#421B19', vivid: '#FF453A' },
  grey: { text: '#B9B9BF', tint: '#2C2C2E', vivid: '#8E8E93' },
};

export const PALETTES: Record<Palette['scheme'], Palette> = {
  light: {
    scheme: 'light',
    page: '#F2F2F7',
    card: '#FFFFFF',
    fill: '#E7E7EC',
    raised: '#FFFFFF',
    hairline: '#C6C6C8',
    scrim: 'rgba(0, 0, 0, 0.4)',
    text: '#000000',
    secondary: '#636368',
    accent: LIGHT_HUES.blue.text,
    accentSolid: '#006EE6',
    dangerSolid: '#D92419',
    onSolid: '#FFFFFF',
    tones: tonesFrom(LIGHT_HUES),
    tags: LIGHT_HUES,
  },
  dark: {
    scheme: 'dark',
    page: '#000000',
    card: '#1C1C1E',
    fill: '#2C2C2E',
    raised: '#3A3A3C',
    hairline: '#38383A',
    scrim: 'rgba(0, 0, 0, 0.65)',
    text: '#FFFFFF',
    secondary: '#A5A5AB',
    accent: DARK_HUES.blue.text,
    accentSolid: '#0A6FE0',
    dangerSolid: '#D92419',
    onSolid: '#FFFFFF',
    tones: tonesFrom(DARK_HUES),
    tags: DARK_HUES,
  },
};

/** A black sheet would vanish against the black page, so in the dark its surfaces are one step lighter. */
export const SHEET_PALETTES: typeof PALETTES = {
  light: PALETTES.light,
  dark: { ...PALETTES.dark, page: '#161618', card: '#252527', fill: '#323234', hairline: '#444447' },
};
