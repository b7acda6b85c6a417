// Rows, columns and rules spaced by the theme's steps.
import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space, usePalette } from '../../theme';
import { useTextScale } from './text-scale';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap = 'sm', grow, align, justify, style, ...rest }: ColumnProps) {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({ align = 'center', wrap, style, ...rest }: ColumnProps & { wrap?: boolean }) {
  return (
    <Column {...rest} align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} />
  );
}

/** Words with a control or badge at their side, which goes under them when it would squeeze them. */
export function Beside({ aside, children, style }: { aside: ReactNode } & ViewProps) {
  const flexBasis = 110 * useTextScale().scale;
  return (
    <Row wrap style={[{ rowGap: space.xs }, style]}>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{children}</View>
      {aside}
    </Row>
  );
}

export function Divider({ inset = 0 }: { inset?: number }) {
  return <View style={{ height: 0.5, marginLeft: inset, backgroundColor: usePalette().hairline }} />;
}
