// Buttons with a word, and buttons with only an icon.
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, TOUCH_TARGET, usePalette, type Palette } from '../../theme';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Tappable } from './tappable';
import { inkColor, Text, type InkColor } from './text';
import { useTextScale } from './text-scale';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** One `solid` button to a screen; `tinted` for the others, `plain` for the least. */
  variant?: 'solid' | 'tinted' | 'plain';
  destructive?: boolean;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Shares a `ButtonRow` equally with its siblings. */
  grow?: boolean;
  /** Read out in place of the label, where that alone is ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function background(colors: Palette, variant: ButtonProps['variant'], destructive: boolean) {
  if (variant === 'solid') return destructive ? colors.dangerSolid : colors.accentSolid;
  if (variant === 'tinted') return colors.tones[destructive ? 'wrong' : 'accent'].tint;
  return 'transparent';
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  destructive = false,
  icon,
  disabled,
  busy,
  grow,
  spokenLabel,
  style,
}: ButtonProps) {
  const colors = usePalette();
  const { scale } = useTextScale();
  const ink = variant === 'solid' ? 'onSolid' : destructive ? 'wrong' : 'accent';
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        grow && { flexGrow: 1, flexShrink: 1, flexBasis: 110 * scale },
        { backgroundColor: background(colors, variant, destructive) },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(colors, ink)} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** Buttons side by side, or one above the other when large text needs the width. */
export function ButtonRow({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  return (
    <Row wrap align="stretch" style={style}>
      {children}
    </Row>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: InkColor;
  filled?: boolean;
  /** For a tool that stays on, such as a pen. */
  selected?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  filled,
  selected,
  disabled,
}: IconButtonProps) {
  const colors = usePalette();
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[ICON_TARGET, selected && { backgroundColor: colors.tones.accent.tint }]}
    >
      <Icon name={icon} size={22} color={selected ? 'accent' : color} filled={filled} />
    </Tappable>
  );
}

export const ICON_TARGET: ViewStyle = {
  width: TOUCH_TARGET,
  height: TOUCH_TARGET,
  borderRadius: radius.card,
  alignItems: 'center',
  justifyContent: 'center',
};

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  plain: { minHeight: TOUCH_TARGET, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
