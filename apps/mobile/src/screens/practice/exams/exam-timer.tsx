// The time that is left in a mock exam.
import { timeLeft, type ExamClock } from '@aqb/domain';
import { useEffect, useState } from 'react';

import { Text } from '../../../components/kit';
import { deviceHost } from '../../../device/host';

const WARNING_SECONDS = 5 * 60;
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "1:05:00" or "4:59". */
function clockLabel(seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

export function ExamTimer({ clock }: { clock: ExamClock }) {
  const [now, setNow] = useState(deviceHost.now);
  const msLeft = Math.max(0, timeLeft(clock, now));
  useEffect(() => {
    const timer = setInterval(() => setNow(deviceHost.now()), 500);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.ceil(msLeft / 1000);
  return (
    <Text
      role="timer"
      aria-label={`${clockLabel(seconds)} left`}
      variant="strong"
      color={seconds <= WARNING_SECONDS ? 'wrong' : 'secondary'}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {clockLabel(seconds)}
    </Text>
  );
}
