// What surrounds every question of a run: its place, its progress and the ways to move.
import { describeRun } from '@aqb/domain';
import { finishRun, moveInRun, type Run } from '@aqb/storage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, DoubleTapGuard, ProgressBar, Screen, type MenuAction } from '../../components/kit';
import { useShortcuts } from '../../hooks/use-shortcuts';
import { runAction } from '../../workflows/actions';
import { READING_WIDTH, space } from '../../theme';

export const move = (run: Run, direction: 'next' | 'previous'): void =>
  void runAction((database) => database.write((tx) => moveInRun(tx, run, direction)));

interface RunFrameProps {
  run: Run;
  /** Each has buttons of its own in the footer. */
  stage: 'answering' | 'comparing' | 'result' | 'unavailable';
  actions?: MenuAction[];
  footer: ReactNode;
  children: ReactNode;
}

export function RunFrame({ run, stage, actions = [], footer, children }: RunFrameProps) {
  const { id, index, length } = run;
  const previous = () => move(run, 'previous');
  const finish = () => void runAction((database) => database.write((tx) => finishRun(tx, id)));
  useShortcuts({ ArrowLeft: previous, ArrowRight: () => move(run, 'next') });

  return (
    <Screen
      title={`${(index + 1).toLocaleString()} of ${length.toLocaleString()}`}
      subtitle={describeRun(run)}
      footer={<DoubleTapGuard key={`${index} ${stage}`}>{footer}</DoubleTapGuard>}
      actions={
        <ActionMenu
          label="Run actions"
          actions={[
            { label: 'Previous question', icon: 'back', disabled: index === 0, onPress: previous },
            ...actions,
            { label: 'Finish now', icon: 'check', onPress: finish },
          ]}
        />
      }
    >
      <View style={styles.progress}>
        <ProgressBar label="Progress of the run" value={(index + Number(stage === 'result')) / length} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
