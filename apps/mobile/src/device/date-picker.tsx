// The system's own picker for a date or a time of day.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { Platform, Pressable, Text } from 'react-native';

import { radius, space, textStyles, TOUCH_TARGET, usePalette } from '../theme';

export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** As `2027-01-31` or `18:30`. A browser gives an empty text while it is half typed. */
  value: string;
  earliest?: string;
  onChange: (value: string) => void;
}

const PATTERNS = { date: { value: 'yyyy-MM-dd', shown: 'd MMM yyyy' }, time: { value: 'HH:mm', shown: 'p' } };

export function DatePicker({ label, mode, value, earliest, onChange }: DatePickerProps) {
  const colors = usePalette();
  const dateOf = (text: string) => parse(text, PATTERNS[mode].value, new Date());
  const picker = {
    mode,
    value: dateOf(value),
    minimumDate: earliest === undefined ? undefined : dateOf(earliest),
    onValueChange: (_: unknown, picked: Date) => onChange(format(picked, PATTERNS[mode].value)),
  };
  if (Platform.OS === 'ios')
    return (
      <DateTimePicker {...picker} display="compact" themeVariant={colors.scheme} accessibilityLabel={label} />
    );

  // Android has only a dialog.
  const shown = format(picker.value, PATTERNS[mode].shown);
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={({ pressed }) => ({
        backgroundColor: pressed ? colors.fill : undefined,
        minHeight: TOUCH_TARGET,
        justifyContent: 'center',
        paddingHorizontal: space.sm,
        borderRadius: radius.small,
      })}
    >
      <Text style={[textStyles.body, { color: colors.tones.accent.text }]}>{shown}</Text>
    </Pressable>
  );
}
