// A rich note's earlier versions, to read and to restore.
import {
  listNoteVersions,
  readNoteVersion,
  restoreNoteVersion,
  UNTITLED_NOTE,
  type NoteVersionSummary,
} from '@aqb/storage';
import { useState } from 'react';

import {
  Banner,
  Beside,
  Button,
  Card,
  dayLabel,
  Empty,
  Failed,
  PagedList,
  Sheet,
  Text,
  timeLabel,
  TimelineRow,
} from '../../components/kit';
import { useLiveQuery, usePagedQuery } from '../../hooks/use-live-query';
import { runChange } from '../../workflows/actions';
import type { OpenNote } from '../../stores/notes/open-note';
import { NoteBody } from './note-body';

interface NoteVersionsSheetProps {
  note: OpenNote;
  noteId: number;
  readOnly: boolean;
  onClose: () => void;
}

export function NoteVersionsSheet({ note, noteId, readOnly, onClose }: NoteVersionsSheetProps) {
  const versions = usePagedQuery<NoteVersionSummary>(
    (db, page) => listNoteVersions(db, noteId, page),
    [noteId],
  );
  const [shownId, setShownId] = useState<number>();

  async function restore(versionId: number) {
    await note.save();
    if (await runChange({ code: 'noteVersionRestored' }, (tx) => restoreNoteVersion(tx, noteId, versionId)))
      onClose();
  }

  return (
    <Sheet fill title="Versions" onClose={onClose}>
      <PagedList
        source={versions}
        gap={0}
        keyOf={({ id }) => id}
        empty={
          <Empty
            icon="history"
            title="No earlier versions"
            message="One is kept every few minutes while you write."
          />
        }
        renderItem={({ id, title, summary, createdAt }, index) => (
          <TimelineRow time={createdAt} previousTime={versions.items?.[index - 1]?.createdAt}>
            <Card onPress={() => setShownId(id)}>
              <Beside aside={<Text variant="secondary">{timeLabel(createdAt)}</Text>}>
                <Text variant="title" numberOfLines={1}>
                  {title.trim() || UNTITLED_NOTE}
                </Text>
              </Beside>
              {summary !== '' && (
                <Text color="secondary" numberOfLines={2}>
                  {summary}
                </Text>
              )}
            </Card>
          </TimelineRow>
        )}
      />
      {shownId !== undefined && (
        <VersionSheet
          id={shownId}
          onRestore={readOnly ? undefined : () => restore(shownId)}
          onClose={() => setShownId(undefined)}
        />
      )}
    </Sheet>
  );
}

interface VersionSheetProps {
  id: number;
  onRestore: (() => void) | undefined;
  onClose: () => void;
}

function VersionSheet({ id, onRestore, onClose }: VersionSheetProps) {
  const { data: version, error, reload } = useLiveQuery((db) => readNoteVersion(db, id), [id]);
  const markdown = version?.markdown;
  return (
    <Sheet
      title={version?.title.trim() || UNTITLED_NOTE}
      subtitle={version ? `${dayLabel(version.createdAt)}, ${timeLabel(version.createdAt)}` : undefined}
      onClose={onClose}
      footer={
        onRestore && (
          <Button
            icon="restore"
            label="Restore this version"
            disabled={typeof markdown !== 'string'}
            onPress={onRestore}
          />
        )
      }
    >
      {!!error && <Failed error={error} onRetry={reload} />}
      {markdown === null && <Banner tone="wrong" message="This version cannot be read." />}
      {typeof markdown === 'string' && <NoteBody markdown={markdown} />}
    </Sheet>
  );
}
