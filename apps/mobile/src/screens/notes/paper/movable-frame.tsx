// Places an element on the page. Only a selected one can be dragged, so that the rest scroll with the page.
import { moved, resized, type FramedElement } from '@aqb/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_TARGET } from '../../../components';
import { useDrawingKit } from '../../../components/ink/use-drawing-kit';
import { radius, themedStyles, TOUCH_TARGET } from '../../../theme';

interface MovableFrameProps {
  element: FramedElement;
  /** Screen points to a page unit. */
  scale: number;
  selected: boolean;
  /** A tap on it while it is selected. */
  onTap: () => void;
  onChange: (element: FramedElement) => void;
  /** Where it ends, in page units. Long text reaches past its frame. */
  onReach: (bottom: number) => void;
  children: ReactNode;
}

export function MovableFrame({
  element,
  scale,
  selected,
  onTap,
  onChange,
  onReach,
  children,
}: MovableFrameProps) {
  const styles = useStyles();
  const { kit } = useDrawingKit();
  const [dragged, setDragged] = useState<FramedElement>();
  const { x, y, width, height } = dragged ?? element;

  const dragging = (change: typeof resized) => ({
    onDrag: (dx: number, dy: number) => setDragged(change(element, dx / scale, dy / scale)),
    onDrop(dx: number, dy: number) {
      setDragged(undefined);
      onChange(change(element, dx / scale, dy / scale));
    },
  });

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => onReach(element.y + layout.height / scale)}
      style={[
        styles.frame,
        { left: x * scale, top: y * scale, width: width * scale, minHeight: height * scale },
        selected && styles.raised,
      ]}
    >
      {children}
      {selected && kit && (
        <kit.DragArea {...dragging(moved)} onTap={onTap} style={[StyleSheet.absoluteFill, styles.outline]} />
      )}
      {selected && kit && element.type !== 'voice' && (
        <kit.DragArea {...dragging(resized)} testID="resize" style={[ICON_TARGET, styles.corner]}>
          <View style={styles.knob} />
        </kit.DragArea>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { position: 'absolute' },
  raised: { zIndex: 1 },
  outline: { borderWidth: 1.5, borderColor: colors.accent, borderRadius: radius.small },
  corner: { position: 'absolute', right: -TOUCH_TARGET / 2, bottom: -TOUCH_TARGET / 2 },
  knob: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
