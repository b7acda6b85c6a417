// Draws toasts, clear of the tab bar, the keyboard and a screen's footer.
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { useKeyboardHeight } from '../../device/keyboard';
import type { ToastAction } from '../../stores/toasts';
import { FLOATING_SHADOW, PaletteContext, PALETTES, radius, space } from '../../theme';
import { Button } from './button';
import { DoubleTapGuard } from './double-tap-guard';
import { Icon } from './icon';
import { Text } from './text';
import { TextScale, useTextScale } from './text-scale';

const TAB_BAR_HEIGHT = 56;
const FOOTER_HEIGHT = 76;
// Sliding in would carry Undo across the tab bar and the footer, where it would take a tap meant for them.
const IN_PLACE = { type: 'timing', duration: 0 } as const;

type ToastProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({ type, text1 = '', props: { action }, hide }: ToastProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text1), [text1]);
  return (
    <PaletteContext value={PALETTES.dark}>
      <TextScale within="pinned">
        <View role={type === 'error' ? 'alert' : 'status'} style={styles.toast}>
          <View style={styles.message}>
            {type === 'error' && <Icon name="error" color="wrong" />}
            <Text style={styles.text}>{text1}</Text>
          </View>
          {action && (
            <DoubleTapGuard key={text1}>
              <Button
                variant="plain"
                label={action.label}
                onPress={() => {
                  hide();
                  action.onPress();
                }}
              />
            </DoubleTapGuard>
          )}
        </View>
      </TextScale>
    </PaletteContext>
  );
}

/** The library reads its own offset only as a toast appears, and the keyboard may come or go after that. */
function AboveBars({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  // The library's own keyboard avoidance is for iOS only.
  const covered = useKeyboardHeight() || bottom + TAB_BAR_HEIGHT;
  // With large text a footer's buttons stack.
  const footer = FOOTER_HEIGHT * Math.min(useTextScale().scale, 2);
  return <View style={[styles.clearance, { paddingBottom: covered + footer }]}>{children}</View>;
}

const draw = (toast: ToastProps) =>
  toast.isVisible && (
    <AboveBars>
      <ToastCard {...toast} />
    </AboveBars>
  );
// The library starts on `success`, where its own empty card would be an invisible stop for the Tab key.
const KINDS = { info: draw, error: draw, success: draw };

export function ToastHost() {
  return (
    <Toast
      config={KINDS}
      position="bottom"
      bottomOffset={0}
      animationConfig={IN_PLACE}
      avoidKeyboard={false}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  clearance: { alignSelf: 'stretch', alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: 520,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    backgroundColor: PALETTES.dark.fill,
    boxShadow: FLOATING_SHADOW,
    // Only its button takes touches, so a toast never blocks what lies under it.
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
