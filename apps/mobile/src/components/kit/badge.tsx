// Small labels that cannot be tapped: a status, a tag on a card, a verdict.
import type { TagColor, Verdict } from '@aqb/domain';
import { StyleSheet, View } from 'react-native';

import { radius, space, usePalette, type Tone } from '../../theme';
import { Icon, type IconName } from './icon';
import { shadeOf, Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone | TagColor;
  icon?: IconName;
  large?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, large }: BadgeProps) {
  const { tint } = shadeOf(usePalette(), tone);
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, large && styles.large, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={large ? 20 : 13} color={tone} />}
        <Text variant={large ? 'title' : 'caption'} color={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export const VERDICT_LOOKS: Record<Verdict, { label: string; tone: Tone; icon: IconName }> = {
  right: { label: 'Right', tone: 'right', icon: 'right' },
  partial: { label: 'Partial', tone: 'partial', icon: 'partial' },
  wrong: { label: 'Wrong', tone: 'wrong', icon: 'wrong' },
  ungraded: { label: 'Ungraded', tone: 'neutral', icon: 'ungraded' },
};

export function VerdictBadge({ verdict, large }: { verdict: Verdict; large?: boolean }) {
  return <Badge {...VERDICT_LOOKS[verdict]} large={large} />;
}

const styles = StyleSheet.create({
  // Keeps the badge at its own size in a column as well as in a row.
  hug: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.small,
  },
  large: { gap: space.sm, paddingHorizontal: 12, paddingVertical: space.sm, borderRadius: radius.card },
  label: { flexShrink: 1 },
});
