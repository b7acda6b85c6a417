// The end of a run: how it went, each answer, and a second go at the mistakes.
import { accuracyOf, answeredIn, counted, describeRun } from '@aqb/domain';
import {
  listRunAttempts,
  readRunTotals,
  retryMistakes,
  type AttemptEntry,
  type Run,
  type RunTotals,
} from '@aqb/storage';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  Column,
  DoubleTapGuard,
  Empty,
  FailedPart,
  GroupHeading,
  PagedList,
  Screen,
  Text,
} from '../../components/kit';
import { AttemptCard, durationLabel, TallyBar } from '../../components/attempts';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useLiveQuery, usePagedQuery } from '../../hooks/use-live-query';
import { useShortcuts } from '../../hooks/use-shortcuts';
import { READING_WIDTH, space } from '../../theme';

const NOTHING_ANSWERED = (
  <Empty icon="review" tone="neutral" title="Nothing answered" message="Skipped questions are not counted." />
);

function Totals({ run, totals }: { run: Run; totals: RunTotals }) {
  const { right, ungraded, durationSec } = totals;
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
          <Text variant="strong">{`${right.toLocaleString()} of ${answered.toLocaleString()} right`}</Text>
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
  const action = useAction();
  const { data: totals, error, reload } = useLiveQuery((db) => readRunTotals(db, run.id), [run.id]);
  const attempts = usePagedQuery<AttemptEntry>(
    (db, { after, limit }) => listRunAttempts(db, run.id, after, limit),
    [run.id],
  );
  const mistakes = totals ? totals.wrong + totals.partial : 0;

  const retry = () =>
    action.run(async (database) =>
      navigation.replace('Practice', { runId: await database.write((tx) => retryMistakes(tx, run.id)) }),
    );
  useShortcuts({ Enter: navigation.goBack, r: mistakes > 0 ? retry : undefined });

  return (
    <Screen
      title="Summary"
      subtitle={describeRun(run)}
      footer={
        <DoubleTapGuard>
          <ButtonRow>
            {mistakes > 0 && (
              <Button label={`Retry ${counted(mistakes, 'mistake')}`} variant="tinted" grow onPress={retry} />
            )}
            <Button label="Done" grow onPress={navigation.goBack} />
          </ButtonRow>
        </DoubleTapGuard>
      }
    >
      <View style={styles.list}>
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
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  totals: { paddingBottom: space.sm },
  card: { gap: space.md, paddingTop: space.lg },
});
