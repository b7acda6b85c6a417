// For buttons that appear where another was just pressed: the second half of a double tap must not press them.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Column } from './layout';

/** A little over Android's longest gap between the taps of a double tap. */
const DOUBLE_TAP_MS = 350;

/** Its children show at once and take touches a moment later; keys work throughout. A new `key` starts it over. */
export function DoubleTapGuard({ gap, children }: { gap?: 'sm' | 'md'; children: ReactNode }) {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSettled, DOUBLE_TAP_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap={gap} style={!settled && { pointerEvents: 'none' }}>
      {children}
    </Column>
  );
}

const useIgnoredTaps = create(() => 0);

/** For a button that goes away when pressed, and cannot know what will be in its place. */
export function ignoreSecondTap(): void {
  useIgnoredTaps.setState((count) => count + 1);
  setTimeout(() => useIgnoredTaps.setState((count) => count - 1), DOUBLE_TAP_MS);
}

/** Covers the whole app for as long as `ignoreSecondTap` asks. */
export function SecondTapShield() {
  return useIgnoredTaps((count) => count > 0) ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
