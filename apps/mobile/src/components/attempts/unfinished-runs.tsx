// Offers to resume the workspace's unfinished runs. Draws nothing when there are none.
import { describeRun, type RunTitle } from '@aqb/domain';
import { finishRun, listUnfinishedRuns } from '@aqb/storage';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useLiveQuery } from '../../hooks/use-live-query';
import { runChange } from '../../workflows/actions';
import { useWorkspace } from '../../stores/workspaces';
import { IconButton } from '../kit/button';
import { ignoreSecondTap } from '../kit/double-tap-guard';
import { Column } from '../kit/layout';
import { ListRow, RowGroup } from '../kit/row-group';

interface UnfinishedRunsProps {
  /** How many to offer, latest first. */
  most?: number;
  onlyExam?: boolean;
  /** Runs of this kind have a way in of their own on the screen. */
  except?: RunTitle['titleCode'];
  /** Takes the place of opening the run over this screen. */
  onResume?: (runId: number) => void;
  style?: StyleProp<ViewStyle>;
}

function end(runId: number) {
  ignoreSecondTap();
  void runChange({ code: 'runEnded' }, (tx) => finishRun(tx, runId));
}

export function UnfinishedRuns({ most = 1, onlyExam, except, onResume, style }: UnfinishedRunsProps) {
  const navigation = useAppNavigation();
  const { id: workspaceId } = useWorkspace();
  const runs = useLiveQuery(
    (db) => listUnfinishedRuns(db, workspaceId, most, except),
    [workspaceId, most, except],
  ).data;
  // An exam is listed first.
  if (!runs?.length || (onlyExam && !runs[0]?.exam)) return null;
  return (
    <Column style={style}>
      <RowGroup>
        {runs.map(({ id: runId, index, length, exam, ...run }) => (
          <ListRow
            key={runId}
            icon={exam ? 'exam' : 'play'}
            title={`Resume ${describeRun(run)}`}
            subtitle={`Question ${(index + 1).toLocaleString()} of ${length.toLocaleString()}${exam?.minutes ? ' · The clock is running' : ''}`}
            onPress={() => (onResume ? onResume(runId) : navigation.navigate('Practice', { runId }))}
            accessory={
              !exam && (
                <IconButton
                  icon="close"
                  label={`End the run of ${describeRun(run)}`}
                  color="secondary"
                  onPress={() => end(runId)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Column>
  );
}
