// The frame of every screen: safe areas, the header, and a footer that stays above the keyboard.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { onHardwareBack } from '../../device/dismiss';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from '../../device/keyboard';
import { useInView } from '../../hooks/use-in-view';
import { READING_WIDTH, space, themedStyles } from '../../theme';
import { IconButton } from './button';
import { Header } from './header';
import { PaneContext } from './list-detail';
import { TextScale } from './text-scale';

const FooterHeightContext = createContext(0);

export interface ScreenFrameProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button. */
  onTitlePress?: () => void;
  /** Takes the place of the back button. */
  leading?: ReactNode;
  /** Replaces what the back button does, and Android's Back. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Pinned to the bottom, and to the top of the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onTitlePress,
  leading,
  onBack,
  actions,
  footer,
  children,
}: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const pane = useContext(PaneContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const inTabs = tabBarHeight !== undefined;
  const leavesRoute = !inTabs && pane?.side !== 'right';
  const ownBack = onBack ?? pane?.backToList;
  const back = ownBack ?? (leavesRoute ? navigation?.goBack : undefined);
  const takesBack = useInView() && ownBack !== undefined;
  const goBack = useEffectEvent(() => ownBack?.());
  useEffect(() => (takesBack ? onHardwareBack(() => goBack()) : undefined), [takesBack]);

  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: pane?.side === 'right' ? 0 : insets.left,
    paddingRight: pane?.side === 'left' ? 0 : insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <Header
        title={title}
        subtitle={subtitle}
        onTitlePress={onTitlePress}
        leading={leading ?? (back && <IconButton icon="back" label="Back" onPress={back} />)}
        actions={actions}
      />
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={styles.body}>{children}</View>
      </FooterHeightContext>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          style={styles.footer}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <View style={styles.footerContent}>
            <TextScale within="pinned">{footer}</TextScale>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

interface ScrollBodyProps {
  children: ReactNode;
  /** Uses the whole pane in place of a reading width. */
  fullWidth?: boolean;
  onScroll?: ScrollViewProps['onScroll'];
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen's scrolling content, with the page's margins. It keeps the field in use clear of the keyboard. */
export function ScrollBody({ children, fullWidth, onScroll, ref }: ScrollBodyProps) {
  const styles = useStyles();
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      onScroll={onScroll}
      scrollEventThrottle={16}
      bottomOffset={footerHeight + space.lg}
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      contentContainerStyle={[styles.content, !fullWidth && styles.reading]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.md, paddingTop: space.sm, paddingBottom: space.xl },
  reading: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  footer: { backgroundColor: colors.page, borderTopWidth: 0.5, borderColor: colors.hairline },
  footerContent: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
}));
