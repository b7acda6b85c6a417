// A panel over the screen: from the bottom on a phone, centred when wide.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { moveFocusInto } from '../../device/dismiss';
import { KeyboardAvoidingView } from '../../device/keyboard';
import { useInView } from '../../hooks/use-in-view';
import { useIsWide } from '../../hooks/use-is-wide';
import {
  FLOATING_SHADOW,
  PaletteContext,
  radius,
  SHEET_PALETTES,
  space,
  themedStyles,
  usePalette,
} from '../../theme';
import { IconButton } from './button';
import { CrashBoundary } from './crash-boundary';
import { Header } from './header';
import { Layer } from './layers';
import { TextScale } from './text-scale';

interface SheetProps {
  /** Leave it out to show the sheet for as long as it is rendered. */
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** At the header's leading edge, across from Close. */
  leading?: ReactNode;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling and margins to its children, as a long list or a chat needs. */
  fill?: boolean;
  children?: ReactNode;
}

export function Sheet({ visible = true, ...panel }: SheetProps) {
  const inView = useInView();
  const { scheme } = usePalette();
  if (!visible || !inView) return null;
  return (
    <Layer dimmed onDismiss={panel.onClose}>
      <PaletteContext value={SHEET_PALETTES[scheme]}>
        <Panel {...panel} />
      </PaletteContext>
    </Layer>
  );
}

function Panel({ title, subtitle, onClose, leading, footer, fill, children }: SheetProps) {
  const styles = useStyles();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const panel = useRef<View>(null);
  const [rise] = useState(() => new Animated.Value(wide ? space.md : 120));

  useEffect(() => {
    if (panel.current) moveFocusInto(panel.current);
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(rise, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    }).start();
  }, [rise]);

  const margins = {
    paddingTop: insets.top + space.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: wide ? insets.bottom + space.sm : 0,
  };

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.overlay}>
      <View style={[styles.overlay, wide ? styles.centred : styles.docked, margins]}>
        <Animated.View
          ref={panel}
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            wide ? styles.floating : { paddingBottom: insets.bottom },
            fill && styles.fill,
            { transform: [{ translateY: rise }] },
          ]}
        >
          <Header
            title={title}
            subtitle={subtitle}
            leading={leading}
            actions={<IconButton icon="close" label="Close" color="secondary" onPress={onClose} />}
          />
          {fill ? (
            <View style={styles.fill}>
              <CrashBoundary>{children}</CrashBoundary>
            </View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={styles.content}
            >
              <CrashBoundary>{children}</CrashBoundary>
            </ScrollView>
          )}
          {footer && (
            <View style={styles.footer}>
              <TextScale within="pinned">{footer}</TextScale>
            </View>
          )}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  docked: { justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    width: '100%',
    maxWidth: 540,
    flexShrink: 1,
    paddingTop: space.xs,
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  floating: { maxHeight: 760, borderRadius: radius.sheet, boxShadow: FLOATING_SHADOW },
  fill: { flex: 1 },
  scroller: { flexGrow: 0 },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.md, paddingTop: space.sm },
}));
