// Content that a sideways swipe leaves for the next or the previous one. Give it buttons too: not everyone can swipe.
import { useRef, useState, type ReactNode } from 'react';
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

/** A browser reports a drag that selects a field's text like any other. */
const isInField = ({ target }: GestureResponderEvent) => Platform.OS === 'web' && 'selectionStart' in target;

/** It uses the responder system, since gesture-handler is loaded only with the ink renderer. */
export function SwipeArea({ onNext, onPrevious, children }: SwipeAreaProps) {
  const [shift] = useState(() => new Animated.Value(0));
  const start = useRef<{ x: number; y: number }>(undefined);
  const across = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.pageX - (start.current?.x ?? 0);
  const moveFor = (distance: number) => (distance < 0 ? onNext : onPrevious);
  const settle = () => Animated.spring(shift, { toValue: 0, useNativeDriver: Platform.OS !== 'web' }).start();

  function noteStart(event: GestureResponderEvent) {
    const { pageX: x, pageY: y, touches } = event.nativeEvent;
    start.current = x < EDGE || touches.length > 1 || isInField(event) ? undefined : { x, y };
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
      onResponderTerminate={settle}
    >
      <Animated.View style={[styles.content, { transform: [{ translateX: shift }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' }, content: { flex: 1 } });
