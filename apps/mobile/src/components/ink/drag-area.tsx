// An area that reports how far it is dragged, and takes that touch from any scroll view around it.
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface DragAreaProps extends ViewProps {
  /** In screen points from where the drag began. */
  onDrag: (dx: number, dy: number) => void;
  onDrop: (dx: number, dy: number) => void;
  onTap?: () => void;
}

export function DragArea({ onDrag, onDrop, onTap, ...view }: DragAreaProps) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(3)
    .onUpdate(({ translationX, translationY }) => onDrag(translationX, translationY))
    .onEnd(({ translationX, translationY }) => onDrop(translationX, translationY));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onTap?.());
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View {...view} collapsable={false} />
    </GestureDetector>
  );
}
