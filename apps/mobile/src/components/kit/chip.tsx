// Tinted pills for tags and filters, and the scrolling row that holds them.
import type { TagColor } from '@aqb/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, space, TOUCH_TARGET, usePalette } from '../../theme';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { useTextScale } from './text-scale';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given, the chip is a checkbox; left out, it is a button. */
  selected?: boolean;
  /** A tag's colour, shown as a tint and a dot. */
  color?: TagColor;
  icon?: IconName;
  /** `chevronDown` for a chip that opens a picker, `close` for one that removes itself. */
  trailingIcon?: IconName;
  count?: number;
  disabled?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  color,
  icon,
  trailingIcon,
  count,
  disabled,
  spokenLabel,
}: ChipProps) {
  const colors = usePalette();
  const maxWidth = 260 * useTextScale().scale;
  const ink = color ?? (selected ? 'blue' : 'grey');
  const shade = colors.tags[ink];
  const leadingIcon = color && selected ? 'check' : icon;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          { maxWidth, backgroundColor: shade.tint, borderColor: selected ? shade.text : shade.tint },
        ]}
      >
        {leadingIcon ? (
          <Icon name={leadingIcon} size={14} color={ink} />
        ) : (
          color && <View style={[styles.dot, { backgroundColor: shade.vivid }]} />
        )}
        <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
          {count === undefined ? label : `${label} ${count.toLocaleString()}`}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={ink} />}
      </View>
    </Tappable>
  );
}

/** Runs from edge to edge of the screen, with the page's margin inside it. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
});
