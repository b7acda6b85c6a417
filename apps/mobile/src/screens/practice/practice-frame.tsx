// The frame of a practice run, with its menu and its grid of verdicts.
import { finishRun, readRunVerdicts, type Run } from '@aqb/storage';
import { useState, type ReactNode } from 'react';

import { ActionMenu, DoubleTapGuard, Sheet, VERDICT_LOOKS, type MenuAction } from '../../components/kit';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useRunPreferences } from '../../stores/run-preferences';
import { runAction } from '../../workflows/actions';
import { PlaceGrid } from './place-grid';
import { move, RunFrame } from './run-frame';

function VerdictGrid({ run, onClose }: { run: Run; onClose: () => void }) {
  const verdicts = useLiveQuery((db) => readRunVerdicts(db, run.id), [run.id]).data;
  function lookOf(place: number) {
    const verdict = verdicts?.[place];
    return verdict && VERDICT_LOOKS[verdict];
  }
  return (
    <Sheet title="Go to a question" onClose={onClose}>
      <PlaceGrid run={run} lookOf={lookOf} onJump={onClose} />
    </Sheet>
  );
}

interface PracticeFrameProps {
  run: Run;
  /** Each has buttons of its own in the footer. */
  stage: 'answering' | 'comparing' | 'result' | 'unavailable';
  actions?: MenuAction[];
  footer: ReactNode;
  children: ReactNode;
}

export function PracticeFrame({ run, stage, actions = [], footer, children }: PracticeFrameProps) {
  const [showsGrid, setShowsGrid] = useState(false);
  const quick = useRunPreferences((preferences) => preferences.quick);
  const finish = () => void runAction((database) => database.write((tx) => finishRun(tx, run.id)));
  return (
    <RunFrame
      run={run}
      answered={stage === 'result'}
      onShowGrid={() => setShowsGrid(true)}
      footer={<DoubleTapGuard key={`${run.index} ${stage}`}>{footer}</DoubleTapGuard>}
      actions={
        <ActionMenu
          label="Run actions"
          actions={[
            {
              label: 'Previous question',
              icon: 'back',
              disabled: run.index === 0,
              onPress: () => move(run, 'previous'),
            },
            {
              label: 'Quick',
              icon: 'quick',
              checked: quick,
              onPress: () => useRunPreferences.setState({ quick: !quick }),
            },
            ...actions,
            { label: 'Finish now', icon: 'stop', onPress: finish },
          ]}
        />
      }
    >
      {children}
      {showsGrid && <VerdictGrid run={run} onClose={() => setShowsGrid(false)} />}
    </RunFrame>
  );
}
