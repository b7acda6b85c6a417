// Content that a sideways swipe leaves for the next or the previous one. Give it buttons too: not everyone can swipe.
import { createContext, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** In points. A table that scrolls sideways has taken the touch before it gets this far. */
const SLOP = 24;
const FAR_ENOUGH = 64;
/** A swipe from here is the system's Back. */
const EDGE = 24;

interface SwipeAreaProps {
  /** Left out where there is nothing on that side. */
  onNext?: () => void;
  onPrevious?: () => void;
  children: ReactNode;
}

const isMouse = ({ nativeEvent }: GestureResponderEvent) =>
  'type' in nativeEvent && nativeEvent.type === 'mousedown';

/** In a browser, a drag selects text when it starts in a field, or with a mouse on words. */
function selectsText(event: GestureResponderEvent): boolean {
  if (Platform.OS !== 'web') return false;
  const target = event.target as unknown as HTMLElement;
  const hasWords = Array.from(target.childNodes).some(({ nodeType }) => nodeType === Node.TEXT_NODE);
  return 'selectionStart' in target || (isMouse(event) && hasWords);
}

const HeldContext = createContext<(held: boolean) => void>(() => undefined);

/** For content that takes drags of its own, such as a drawing: nothing swipes while it is on show. */
export function useNoSwiping(): void {
  const setHeld = useContext(HeldContext);
  useEffect(() => {
    setHeld(true);
    return () => setHeld(false);
  }, [setHeld]);
}

/** It uses the responder system, since gesture-handler is loaded only with the ink renderer. */
export function SwipeArea({ onNext, onPrevious, children }: SwipeAreaProps) {
  const [shift] = useState(() => new Animated.Value(0));
  const [held, setHeld] = useState(false);
  const start = useRef<{ x: number; y: number; mouse: boolean }>(undefined);
  const across = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.pageX - (start.current?.x ?? 0);
  const moveFor = (distance: number) => (distance < 0 ? onNext : onPrevious);
  const settle = () => Animated.spring(shift, { toValue: 0, useNativeDriver: Platform.OS !== 'web' }).start();

  function noteStart(event: GestureResponderEvent) {
    const { pageX: x, pageY: y, touches } = event.nativeEvent;
    start.current =
      held || x < EDGE || touches.length > 1 || selectsText(event)
        ? undefined
        : { x, y, mouse: isMouse(event) };
    return false;
  }
  function isSwipe(event: GestureResponderEvent) {
    if (!start.current) return false;
    // Once a touch has gone up or down it is a scroll, wherever it drifts afterwards.
    if (Math.abs(event.nativeEvent.pageY - start.current.y) > SLOP) start.current = undefined;
    return !!start.current && Math.abs(across(event)) > SLOP && !!moveFor(across(event));
  }
  function release(event: GestureResponderEvent) {
    const distance = across(event);
    start.current = undefined;
    settle();
    if (Math.abs(distance) >= FAR_ENOUGH) moveFor(distance)?.();
  }

  return (
    <View
      style={styles.area}
      onStartShouldSetResponderCapture={noteStart}
      onMoveShouldSetResponder={isSwipe}
      onResponderMove={(event) => shift.setValue(across(event) / 3)}
      onResponderRelease={release}
      // A browser asks for the drag back as soon as a mouse has passed over some text.
      onResponderTerminationRequest={() => !start.current?.mouse}
      onResponderTerminate={settle}
    >
      <Animated.View style={[styles.content, { transform: [{ translateX: shift }] }]}>
        <HeldContext value={setHeld}>{children}</HeldContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' }, content: { flex: 1 } });
