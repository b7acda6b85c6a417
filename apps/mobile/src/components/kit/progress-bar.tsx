// How far along something is.
import { View } from 'react-native';

import { radius, usePalette, type Tone } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'accent' }: ProgressBarProps) {
  const colors = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 6, borderRadius: radius.pill, backgroundColor: colors.fill }}
    >
      <View
        style={{
          width: `${percent}%`,
          height: 6,
          borderRadius: radius.pill,
          backgroundColor: colors.tones[tone].vivid,
        }}
      />
    </View>
  );
}
