// A flat card on the page, which may be tapped, ticked or open beside its detail.
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, themedStyles } from '../../theme';
import { Tappable } from './tappable';

/** Marks the row whose detail is on show. */
export function OpenBar() {
  return <View style={useStyles().bar} />;
}

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Read out in place of the card's text. */
  label?: string;
  /** Its detail is on show in the other pane. */
  open?: boolean;
  /** Given, the card is a checkbox. Draw a `CheckMark` inside it. */
  checked?: boolean;
  /** Controls of their own at the trailing edge, since one button may not hold another. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, onLongPress, label, open, checked, accessory, style }: CardProps) {
  const styles = useStyles();
  if (!onPress && !accessory) return <View style={[styles.surface, styles.content, style]}>{children}</View>;

  const content = [styles.content, styles.main, !!accessory && styles.beforeAccessory];
  return (
    <View style={[styles.surface, styles.split, style]}>
      {onPress ? (
        <Tappable
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          aria-label={label}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={content}
        >
          {children}
        </Tappable>
      ) : (
        <View style={content}>{children}</View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
      {open && <OpenBar />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  surface: { backgroundColor: colors.card, borderRadius: radius.card },
  content: { padding: space.md, gap: space.sm },
  split: { flexDirection: 'row' },
  main: { flex: 1, borderRadius: radius.card },
  beforeAccessory: { paddingRight: 0 },
  accessory: { padding: space.xs },
  bar: {
    position: 'absolute',
    left: 0,
    top: 10,
    bottom: 10,
    width: 4,
    borderRadius: 2,
    backgroundColor: colors.tones.accent.vivid,
  },
}));
