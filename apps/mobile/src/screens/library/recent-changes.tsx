// The latest changes, each of which can be undone by itself.
import { describeLabel, LIMITS } from '@aqb/domain';
import { listRecentChanges } from '@aqb/storage';
import { useState } from 'react';

import {
  Badge,
  Beside,
  Button,
  Card,
  Empty,
  PagedList,
  Sheet,
  Text,
  timeLabel,
  TimelineRow,
} from '../../components/kit';
import { useLiveQuery } from '../../hooks/use-live-query';
import { undoWithToast } from '../../workflows/actions';

export function RecentChanges({ onClose }: { onClose: () => void }) {
  const changes = useLiveQuery(listRecentChanges, []);
  const [undoingId, setUndoingId] = useState<number>();

  async function undo(id: number) {
    setUndoingId(id);
    await undoWithToast(id);
    setUndoingId(undefined);
  }

  return (
    <Sheet fill title="Recent changes" subtitle="Undo never overwrites a later change" onClose={onClose}>
      <PagedList
        source={{ ...changes, items: changes.data }}
        keyOf={({ id }) => id}
        gap={0}
        empty={
          <Empty
            icon="history"
            tone="neutral"
            title="No changes yet"
            message={`Your last ${LIMITS.undoDepth} changes can be undone here.`}
          />
        }
        renderItem={({ id, label, question, banks, createdAt, undone }, index) => (
          <TimelineRow time={createdAt} previousTime={changes.data?.[index - 1]?.createdAt}>
            <Card>
              <Beside
                aside={
                  undone ? (
                    <Badge label="Undone" />
                  ) : (
                    <Button
                      variant="plain"
                      label="Undo"
                      spokenLabel={`Undo: ${describeLabel(label)}`}
                      busy={undoingId === id}
                      onPress={() => undo(id)}
                    />
                  )
                }
              >
                <Text color={undone ? 'secondary' : 'text'}>{describeLabel(label)}</Text>
                {question !== undefined && (
                  <Text variant="secondary" numberOfLines={2}>{`“${question}”`}</Text>
                )}
                <Text variant="secondary" numberOfLines={2}>
                  {[timeLabel(createdAt), ...banks].join(' · ')}
                </Text>
              </Beside>
            </Card>
          </TimelineRow>
        )}
      />
    </Sheet>
  );
}
