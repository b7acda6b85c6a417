// Text in one of the theme's styles and colours.
import type { TagColor } from '@aqb/domain';
import { Text as PlainText, type TextProps as PlainTextProps } from 'react-native';

import { textStyles, usePalette, type Palette, type Shade, type Tone } from '../../theme';
import { useTextScale } from './text-scale';

/** A colour for text and icons: a role, a tone or a tag's colour. */
export type InkColor = 'text' | 'secondary' | 'onSolid' | Tone | TagColor;

export const shadeOf = (colors: Palette, hue: Tone | TagColor): Shade =>
  hue in colors.tones ? colors.tones[hue as Tone] : colors.tags[hue as TagColor];

export const inkColor = (colors: Palette, color: InkColor): string =>
  color === 'text' || color === 'secondary' || color === 'onSolid'
    ? colors[color]
    : shadeOf(colors, color).text;

interface TextProps extends PlainTextProps {
  variant?: keyof typeof textStyles;
  color?: InkColor;
  centered?: boolean;
}

/** Both platforms enlarge headings less than body text, to about this size. */
const LARGEST_POINTS = 56;

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'secondary' : 'text',
  centered,
  numberOfLines,
  style,
  ...rest
}: TextProps) {
  const ink = inkColor(usePalette(), color);
  const { scale, limit = Infinity } = useTextScale();
  return (
    <PlainText
      maxFontSizeMultiplier={Math.min(limit, LARGEST_POINTS / textStyles[variant].fontSize)}
      // Larger text gets more lines, so that it is cut short no sooner.
      numberOfLines={numberOfLines && Math.floor(numberOfLines * scale)}
      {...rest}
      style={[textStyles[variant], { color: ink }, centered && { textAlign: 'center' }, style]}
    />
  );
}
