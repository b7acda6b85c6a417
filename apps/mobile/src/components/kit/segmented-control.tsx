// A choice of one among a few, side by side.
import { View } from 'react-native';

import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Tappable } from './tappable';
import { Text } from './text';
import { TextScale } from './text-scale';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <TextScale within="bar">
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, chosen && styles.chosen]}>
                <Text variant="label" color={chosen ? 'text' : 'secondary'} centered>
                  {option.label}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
    </TextScale>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.scheme === 'dark' ? colors.card : colors.fill,
  },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.card - 3 },
  chosen: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}));
