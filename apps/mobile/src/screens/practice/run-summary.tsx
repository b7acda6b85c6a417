// The end of a practice run: how it went, and each answer.
import { accuracyOf, answeredIn } from '@aqb/domain';
import { listRunAttempts, readRunTotals, type AttemptEntry, type Run, type RunTotals } from '@aqb/storage';
import { StyleSheet } from 'react-native';

import { Card, Column, Empty, FailedPart, GroupHeading, PagedList, Text } from '../../components/kit';
import { AttemptCard, durationLabel, rightLabel, TallyBar } from '../../components/attempts';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useLiveQuery, usePagedQuery } from '../../hooks/use-live-query';
import { space } from '../../theme';
import { SummaryFrame } from './summary-frame';

const NOTHING_ANSWERED = (
  <Empty icon="review" tone="neutral" title="Nothing answered" message="Skipped questions are not counted." />
);

function Totals({ run, totals }: { run: Run; totals: RunTotals }) {
  const { ungraded, durationSec } = totals;
  const answered = answeredIn(totals);
  const skipped = run.length - answered - ungraded;
  if (answered + ungraded === 0) return null;
  const asides = [
    durationLabel(durationSec),
    ungraded > 0 && `${ungraded} ungraded`,
    skipped > 0 && `${skipped} skipped`,
  ];
  return (
    <Column gap="lg" style={styles.totals}>
      <Card style={styles.card}>
        <Column gap="xs" align="center">
          <Text variant="display">{answered > 0 ? `${accuracyOf(totals)}%` : '–'}</Text>
          <Text variant="strong">{rightLabel(totals)}</Text>
          <Text variant="secondary">{asides.filter(Boolean).join(' · ')}</Text>
        </Column>
        <TallyBar tally={totals} />
      </Card>
      <GroupHeading>Your answers</GroupHeading>
    </Column>
  );
}

export function RunSummary({ run }: { run: Run }) {
  const navigation = useAppNavigation();
  const { data: totals, error, reload } = useLiveQuery((db) => readRunTotals(db, run.id), [run.id]);
  const attempts = usePagedQuery<AttemptEntry>(
    (db, { after, limit }) => listRunAttempts(db, run.id, after, limit),
    [run.id],
  );
  return (
    <SummaryFrame title="Summary" run={run}>
      <PagedList
        source={attempts}
        keyOf={({ id }) => id}
        header={
          totals ? (
            <Totals run={run} totals={totals} />
          ) : (
            <FailedPart title="The totals could not be loaded" error={error} onRetry={reload} />
          )
        }
        empty={NOTHING_ANSWERED}
        renderItem={(attempt) => (
          <AttemptCard
            attempt={attempt}
            onPress={() => navigation.navigate('Attempt', { attemptId: attempt.id })}
          />
        )}
      />
    </SummaryFrame>
  );
}

const styles = StyleSheet.create({
  totals: { paddingBottom: space.sm },
  card: { gap: space.md, paddingTop: space.lg },
});
