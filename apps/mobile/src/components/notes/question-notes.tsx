// A question's notes, with the ways to start one and to link one. They open over the current screen.
import type { NoteKind } from '@aqb/domain';
import { linkNote, listNotes, type NoteSummary } from '@aqb/storage';
import { useState } from 'react';

import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useTags } from '../../hooks/use-tags';
import { noteKey } from '../../routes/note-key';
import { startLinkedNote } from '../../stores/notes/open-note';
import { runChange } from '../../workflows/actions';
import { useWorkspace } from '../../stores/workspaces';
import { Chip } from '../kit/chip';
import { Column, Row } from '../kit/layout';
import { GroupHeading } from '../kit/row-group';
import { Empty, FailedPart } from '../kit/states';
import { NoteRow } from './note-row';
import { SearchSheet } from './search-sheet';

export function QuestionNotes({ questionId }: { questionId: number }) {
  const workspaceId = useWorkspace().id;
  const navigation = useAppNavigation();
  const tags = useTags();
  const { run } = useAction();
  const [linking, setLinking] = useState(false);
  const notes = useLiveQuery((db) => listNotes(db, { workspaceId, questionId }), [workspaceId, questionId]);

  const start = (kind: NoteKind) =>
    run(async (database) => {
      const note = await startLinkedNote(database, questionId, kind);
      if (note) navigation.push('Note', { note: noteKey(note) });
    });
  const link = ({ id }: NoteSummary) => {
    setLinking(false);
    void runChange({ code: 'noteLinked' }, (tx) => linkNote(tx, id, questionId));
  };

  return (
    <Column role="group" aria-label="Notes on this question">
      <GroupHeading>Notes</GroupHeading>
      <FailedPart title="The notes could not be loaded" error={notes.error} onRetry={notes.reload} />
      {!notes.loading &&
        notes.data?.map((note) => (
          <NoteRow
            key={note.id}
            note={note}
            tags={tags}
            onPress={() => navigation.push('Note', { note: noteKey(note) })}
          />
        ))}
      <Row wrap style={{ rowGap: 0 }}>
        <Chip icon="add" color="blue" label="New note" onPress={() => start('rich')} />
        <Chip icon="pen" color="blue" label="Paper note" onPress={() => start('paper')} />
        <Chip icon="link" color="blue" label="Link a note" onPress={() => setLinking(true)} />
      </Row>
      {linking && (
        <SearchSheet<NoteSummary>
          title="Link a note"
          searchLabel="Search notes"
          query={(db, search, page) => listNotes(db, { workspaceId, search }, page)}
          renderItem={(note) => <NoteRow note={note} tags={tags} onPress={() => link(note)} />}
          empty={<Empty icon="note" title="No notes yet" message="Close this and choose “New note”." />}
          onClose={() => setLinking(false)}
        />
      )}
    </Column>
  );
}
