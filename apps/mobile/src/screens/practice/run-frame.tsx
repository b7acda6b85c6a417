// What surrounds every question of a run: its place, its progress and the ways to move.
import { finishRun, moveInRun, type Run } from '@aqb/storage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, ProgressBar, Screen, type MenuAction } from '../../components';
import { useShortcuts } from '../../hooks/use-shortcuts';
import { runAction } from '../../stores/actions';
import { READING_WIDTH, space } from '../../theme';

export const move = (run: Run, direction: 'next' | 'previous'): void =>
  void runAction((store) => store.write((tx) => moveInRun(tx, run, direction)));

interface RunFrameProps {
  run: Run;
  /** The question on show has its verdict. */
  answered?: boolean;
  actions?: MenuAction[];
  footer: ReactNode;
  children: ReactNode;
}

export function RunFrame({ run, answered, actions = [], footer, children }: RunFrameProps) {
  const { id, title, index, length } = run;
  const previous = () => move(run, 'previous');
  const finish = () => void runAction((store) => store.write((tx) => finishRun(tx, id)));
  useShortcuts({ ArrowLeft: previous, ArrowRight: () => move(run, 'next') });

  return (
    <Screen
      title={`${(index + 1).toLocaleString()} of ${length.toLocaleString()}`}
      subtitle={title}
      footer={footer}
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
        <ProgressBar label="Progress of the run" value={(index + Number(!!answered)) / length} />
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
