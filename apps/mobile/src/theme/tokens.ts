// Sizes and type, the same in light and dark.
import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { small: 6, card: 12, sheet: 20, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;
/** Forms and long text stop growing at this width. */
export const READING_WIDTH = 720;
export const FLOATING_SHADOW = '0 8px 32px rgba(0, 0, 0, 0.22)';

/** Each weight is a family of its own, so choose one of these and never set `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.semibold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  title: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;
