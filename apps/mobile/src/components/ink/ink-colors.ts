// The shade that each stored ink colour has in the current theme.
import { INK_COLORS, type Brush } from '@aqb/domain';

import type { Palette } from '../../theme';

/** Black turns white in the dark, and so does a colour that this version does not know. */
export function inkShade(colors: Palette, color: string, tool: Brush['tool'] = 'pen'): string {
  const name = INK_COLORS.find((known) => known === color) ?? 'black';
  if (tool === 'highlighter') return colors.tags[name === 'black' ? 'grey' : name].vivid;
  return name === 'black' ? colors.text : colors.tags[name].text;
}
