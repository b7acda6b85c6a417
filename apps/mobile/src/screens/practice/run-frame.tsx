// What surrounds every question of a run: its place, its progress and the ways to move.
import { describeRun } from '@aqb/domain';
import { moveInRun, type Run } from '@aqb/storage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Screen, SwipeArea } from '../../components/kit';
import { useShortcuts } from '../../hooks/use-shortcuts';
import { runAction } from '../../workflows/actions';
import { space } from '../../theme';

export const move = (run: Run, direction: 'next' | 'previous'): void =>
  void runAction((database) => database.write((tx) => moveInRun(tx, run, direction)));

export const isAtEnd = ({ index, length }: Run): boolean => index >= length - 1;

interface RunFrameProps {
  run: Run;
  /** The question on show counts as done. */
  answered?: boolean;
  onShowGrid: () => void;
  actions: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function RunFrame({ run, answered = false, onShowGrid, actions, footer, children }: RunFrameProps) {
  const { index, length } = run;
  const previous = index > 0 ? () => move(run, 'previous') : undefined;
  // A stray swipe must not end the run with its last question unanswered.
  const next = answered || !isAtEnd(run) ? () => move(run, 'next') : undefined;
  useShortcuts({ ArrowLeft: previous, ArrowRight: next });

  return (
    <Screen
      title={`${(index + 1).toLocaleString()} of ${length.toLocaleString()}`}
      subtitle={describeRun(run)}
      onTitlePress={onShowGrid}
      actions={actions}
      footer={footer}
    >
      <View style={styles.progress}>
        <ProgressBar label="Progress of the run" value={(index + Number(answered)) / length} />
      </View>
      <SwipeArea onNext={next} onPrevious={previous}>
        {children}
      </SwipeArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
