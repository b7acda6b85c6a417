// What one plan asks for today, with the button that starts it.
import { counted } from '@aqb/domain';
import { type Plan, type PlanDay, savePlan, startToday } from '@aqb/storage';
import type { ReactNode } from 'react';

import { Button, ButtonRow, Card, Column, ProgressBar, Text } from '../../components/kit';
import { letInterfaceRun } from '../../device/pacing';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { runChange } from '../../workflows/actions';
import { Shortfall } from './shortfall';

function describeTimeLeft(days: number | null): string | undefined {
  if (days === null) return undefined;
  if (days < 0) return 'The exam date has passed';
  return days === 0 ? 'Exam today' : `${counted(days, 'day')} left`;
}

/** Such as "32 to review · 15 new · 41 days left". */
function describeDay({ reviews, fresh, answeredToday, daysLeft }: PlanDay): string {
  const work = [
    reviews > 0 && `${reviews.toLocaleString()} to review`,
    fresh > 0 && `${fresh.toLocaleString()} new`,
  ];
  const rest = reviews + fresh === 0 && (answeredToday > 0 ? 'Done for today' : 'Nothing is due today');
  return [...work, rest, describeTimeLeft(daysLeft)].filter(Boolean).join(' · ');
}

interface TodayCardProps {
  plan: Plan;
  day: PlanDay;
  /** A further button, beside Start. */
  children?: ReactNode;
}

export function TodayCard({ plan, day, children }: TodayCardProps) {
  const navigation = useAppNavigation();
  const { run, busy } = useAction();
  const left = day.reviews + day.fresh;
  const start = () =>
    run(async (database) =>
      navigation.navigate('Practice', { runId: await startToday(database, plan.id, letInterfaceRun) }),
    );
  const raiseAmount = (dailyAmount: number) =>
    runChange({ code: 'planEdited' }, (tx) =>
      savePlan(tx, plan.workspaceId, { ...plan, dailyAmount }, plan.id),
    );

  return (
    <Card>
      <Column gap="none">
        <Text
          role="heading"
          variant="label"
          color="secondary"
          numberOfLines={1}
        >{`Today · ${plan.name}`}</Text>
        <Text variant="title">{describeDay(day)}</Text>
      </Column>
      {day.answeredToday > 0 && (
        <ProgressBar
          label="Answered today"
          tone={left === 0 ? 'right' : 'accent'}
          value={day.answeredToday / (day.answeredToday + left)}
        />
      )}
      <Shortfall day={day} onAccept={raiseAmount} />
      {(left > 0 || children) && (
        <ButtonRow>
          {children}
          {left > 0 && (
            <Button
              grow
              icon="play"
              label={day.answeredToday > 0 ? 'Continue' : 'Study'}
              spokenLabel={`Study today’s questions of ${plan.name}`}
              busy={busy}
              onPress={start}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
