// Offers to resume the workspace's unfinished practice runs. Draws nothing when there are none.
import { describeRun } from '@aqb/domain';
import { finishRun, listUnfinishedRuns } from '@aqb/storage';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useLiveQuery } from '../../hooks/use-live-query';
import { runAction } from '../../workflows/actions';
import { useWorkspace } from '../../stores/workspaces';
import { IconButton } from '../kit/button';
import { Column } from '../kit/layout';
import { ListRow, RowGroup } from '../kit/row-group';

interface UnfinishedRunsProps {
  /** How many to offer, latest first. */
  most?: number;
  /** Takes the place of opening the run over this screen. */
  onResume?: (runId: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function UnfinishedRuns({ most = 1, onResume, style }: UnfinishedRunsProps) {
  const navigation = useAppNavigation();
  const { id: workspaceId } = useWorkspace();
  const runs = useLiveQuery((db) => listUnfinishedRuns(db, workspaceId, most), [workspaceId, most]).data;
  if (!runs?.length) return null;
  return (
    <Column style={style}>
      <RowGroup>
        {runs.map(({ id: runId, index, length, ...run }) => (
          <ListRow
            key={runId}
            icon="play"
            title={`Resume ${describeRun(run)}`}
            subtitle={`Question ${(index + 1).toLocaleString()} of ${length.toLocaleString()}`}
            onPress={() => (onResume ? onResume(runId) : navigation.navigate('Practice', { runId }))}
            accessory={
              <IconButton
                icon="close"
                label={`End the run of ${describeRun(run)}`}
                color="secondary"
                onPress={() => runAction((database) => database.write((tx) => finishRun(tx, runId)))}
              />
            }
          />
        ))}
      </RowGroup>
    </Column>
  );
}
