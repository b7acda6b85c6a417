// Places an element on the page. Only a selected one can be dragged, so that the rest scroll with the page.
import { moved, resized, tapMargins, type Bounds, type FramedElement } from '@aqb/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ICON_TARGET } from '../../../components/kit';
import { useDrawingKit } from '../../../components/ink/use-drawing-kit';
import { radius, themedStyles, TOUCH_TARGET } from '../../../theme';

/** Widens what takes a touch and moves nothing in it. A browser knows no `hitSlop`. */
export const reachingOut = ({ left, top, right, bottom }: Bounds, scale: number): ViewStyle => ({
  marginLeft: -left * scale,
  paddingLeft: left * scale,
  marginTop: -top * scale,
  paddingTop: top * scale,
  marginRight: -right * scale,
  paddingRight: right * scale,
  marginBottom: -bottom * scale,
  paddingBottom: bottom * scale,
});

interface MovableFrameProps {
  element: FramedElement;
  /** Screen points to a page unit. */
  scale: number;
  selected: boolean;
  /** Touches pass through it to the ink. */
  untouchable: boolean;
  /** A tap on it while it is selected. */
  onTap: () => void;
  onChange: (element: FramedElement) => void;
  /** In page units. Long text is taller than its frame. */
  onMeasure: (height: number) => void;
  children: ReactNode;
}

export function MovableFrame({
  element,
  scale,
  selected,
  untouchable,
  onTap,
  onChange,
  onMeasure,
  children,
}: MovableFrameProps) {
  const styles = useStyles();
  const { kit } = useDrawingKit();
  const [dragged, setDragged] = useState<FramedElement>();
  const [shownHeight, setShownHeight] = useState(0);
  const { x, y, width, height } = dragged ?? element;
  const frame = [styles.frame, { left: x * scale, top: y * scale, width: width * scale }];

  const dragging = (change: typeof resized) => ({
    onDrag: (dx: number, dy: number) => setDragged(change(element, dx / scale, dy / scale)),
    onDrop(dx: number, dy: number) {
      setDragged(undefined);
      onChange(change(element, dx / scale, dy / scale));
    },
  });

  return (
    <>
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          setShownHeight(layout.height);
          onMeasure(layout.height / scale);
        }}
        style={[frame, { minHeight: height * scale }, untouchable && styles.untouchable]}
      >
        {children}
      </View>
      {/* Only the handles come to the front. Text would show through its tape. */}
      {selected && kit && (
        <View style={[frame, styles.raised, { height: shownHeight }]}>
          <kit.DragArea
            {...dragging(moved)}
            onTap={onTap}
            style={[StyleSheet.absoluteFill, reachingOut(tapMargins(element, TOUCH_TARGET / scale), scale)]}
          >
            <View style={styles.outline} />
          </kit.DragArea>
          {element.type !== 'voice' && (
            <kit.DragArea {...dragging(resized)} testID="resize" style={[ICON_TARGET, styles.corner]}>
              <View style={styles.knob} />
            </kit.DragArea>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { position: 'absolute' },
  untouchable: { pointerEvents: 'none' },
  raised: { zIndex: 1 },
  outline: { flex: 1, borderWidth: 1.5, borderColor: colors.accent, borderRadius: radius.small },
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
