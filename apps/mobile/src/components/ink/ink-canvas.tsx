// Handwriting to look at or to draw on, for answers and paper notes. It fills its parent's width.
import { counted, PAGE_WIDTH } from '@aqb/domain';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useInView } from '../../hooks/use-in-view';
import { Failed } from '../kit/states';
import type { InkProps } from './ink-surface';
import { useDrawingKit } from './use-drawing-kit';

interface InkCanvasProps extends InkProps {
  /** Read out with the number of strokes. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function InkCanvas({ label, style, ...ink }: InkCanvasProps) {
  const { kit, error } = useDrawingKit();
  const inView = useInView();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible={!error}
      role={error ? undefined : 'img'}
      aria-label={`${label}, ${counted(ink.strokes.length, 'stroke')}`}
      aria-busy={!error && (!kit || width === 0)}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.round(layout.width))}
      style={[styles.page, { aspectRatio: PAGE_WIDTH / ink.height }, !ink.tool && styles.untouchable, style]}
    >
      {!!error && <Failed title="Handwriting could not be loaded" error={error} />}
      {kit && inView && width > 0 && <kit.InkSurface {...ink} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
});
