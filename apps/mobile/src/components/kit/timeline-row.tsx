// One entry on a thin timeline, under its day's heading when it is the first of that day.
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '../../theme';
import { Text } from './text';

/** "Today", "Yesterday", "Mon 4 January", and with the year once it is another. */
export function dayLabel(time: number | Date): string {
  if (isToday(time)) return 'Today';
  if (isYesterday(time)) return 'Yesterday';
  return format(time, isThisYear(time) ? 'EEE d MMMM' : 'd MMMM yyyy');
}

export const timeLabel = (time: number | Date): string => format(time, 'HH:mm');

interface TimelineRowProps {
  time: number | Date;
  /** The time of the entry above, if there is one. */
  previousTime: number | Date | undefined;
  children: ReactNode;
}

export function TimelineRow({ time, previousTime, children }: TimelineRowProps) {
  const styles = useStyles();
  const startsDay = previousTime === undefined || !isSameDay(time, previousTime);
  return (
    <View>
      <View style={[styles.line, previousTime === undefined && styles.firstLine]} />
      {startsDay && (
        <View style={styles.day}>
          <View style={styles.dayDot} />
          <Text role="heading" variant="label" color="secondary">
            {dayLabel(time)}
          </Text>
        </View>
      )}
      <View style={styles.entry}>
        <View style={styles.entryDot} />
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { position: 'absolute', left: 4, top: 0, bottom: 0, width: 1, backgroundColor: colors.hairline },
  firstLine: { top: space.md },
  day: { flexDirection: 'row', alignItems: 'center', gap: 11, paddingVertical: space.sm },
  dayDot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: colors.tones.accent.vivid },
  entry: { paddingLeft: 20, paddingBottom: space.sm },
  entryDot: {
    position: 'absolute',
    left: 2,
    top: 24,
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.tones.neutral.vivid,
  },
}));
