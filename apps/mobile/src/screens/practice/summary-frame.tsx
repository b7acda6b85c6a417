// The frame of a run that has ended: a list at reading width, Done, and a second go at the mistakes.
import { counted, describeRun } from '@aqb/domain';
import { countMistakes, retryMistakes, type Run } from '@aqb/storage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, DoubleTapGuard, ignoreSecondTap, Screen } from '../../components/kit';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useShortcuts } from '../../hooks/use-shortcuts';
import { READING_WIDTH } from '../../theme';

export function SummaryFrame({ title, run, children }: { title: string; run: Run; children: ReactNode }) {
  const navigation = useAppNavigation();
  const action = useAction();
  const mistakes = useLiveQuery((db) => countMistakes(db, run.id), [run.id]).data ?? 0;

  const retry = () =>
    action.run(async (database) =>
      navigation.replace('Practice', { runId: await database.write((tx) => retryMistakes(tx, run.id)) }),
    );
  function leave() {
    ignoreSecondTap();
    navigation.goBack();
  }
  useShortcuts({ Enter: navigation.goBack, r: mistakes > 0 ? retry : undefined });

  return (
    <Screen
      title={title}
      subtitle={describeRun(run)}
      footer={
        <DoubleTapGuard>
          <ButtonRow>
            {mistakes > 0 && (
              <Button label={`Retry ${counted(mistakes, 'mistake')}`} variant="tinted" grow onPress={retry} />
            )}
            <Button label="Done" grow onPress={leave} />
          </ButtonRow>
        </DoubleTapGuard>
      }
    >
      <View style={styles.list}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
});
