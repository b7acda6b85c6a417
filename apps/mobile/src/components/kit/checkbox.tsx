// A tick that the learner can set, and its mark alone for rows that are the control themselves.
import { View } from 'react-native';

import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export function CheckMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, checked && styles.checked]}>
      {checked && <Icon name="check" size={15} color="onSolid" />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, hideLabel, checked, onChange, disabled }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.target, hideLabel && styles.alone]}
    >
      <CheckMark checked={checked} />
      {!hideLabel && <Text style={styles.label}>{label}</Text>}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  alone: { justifyContent: 'center' },
  label: { flexShrink: 1 },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.tones.neutral.vivid,
  },
  checked: { backgroundColor: colors.accentSolid, borderColor: colors.accentSolid },
}));
