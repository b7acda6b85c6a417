// WCAG contrast of every pairing of text and background that the theme offers.
import { PALETTES, SHEET_PALETTES } from '../src/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each([
  ['light', PALETTES.light],
  ['dark', PALETTES.dark],
  ['dark sheet', SHEET_PALETTES.dark],
])('text in the %s palette has a contrast of 4.5', (_, colors) => {
  const shades = Object.values(colors.tags);
  const inks = [colors.text, colors.secondary, ...shades.map(({ text }) => text)];
  const pairs = [
    ...inks.flatMap((ink) => [colors.page, colors.card, colors.fill].map((ground) => [ink, ground])),
    ...shades.flatMap(({ text, tint }) => [text, colors.text, colors.secondary].map((ink) => [ink, tint])),
    [colors.onSolid, colors.accentSolid],
    [colors.onSolid, colors.dangerSolid],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
