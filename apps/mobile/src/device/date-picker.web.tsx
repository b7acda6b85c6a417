// The browser's own field for a date or a time of day.
import { space, textStyles, TOUCH_TARGET, usePalette } from '../theme';
import type { DatePickerProps } from './date-picker';

export function DatePicker({ label, mode, value, earliest, onChange }: DatePickerProps) {
  const { fontFamily, fontSize } = textStyles.body;
  const color = usePalette().tones.accent.text;
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={earliest}
      onChange={(event) => onChange(event.target.value)}
      style={{
        height: TOUCH_TARGET,
        paddingInline: space.sm,
        border: 0,
        background: 'none',
        fontFamily,
        fontSize,
        color,
      }}
    />
  );
}
