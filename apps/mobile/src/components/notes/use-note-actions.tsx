// The ways to start a note on a question and to link one. Notes open over the current screen.
import type { NoteKind } from '@aqb/domain';
import { linkNote, listNotes, type NoteSummary } from '@aqb/storage';
import { useState } from 'react';

import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useTags } from '../../hooks/use-tags';
import { noteKey } from '../../routes/note-key';
import { startLinkedNote } from '../../stores/notes/open-note';
import { useWorkspace } from '../../stores/workspaces';
import { runChange } from '../../workflows/actions';
import type { MenuAction } from '../kit/action-menu';
import { Empty } from '../kit/states';
import { NoteRow } from './note-row';
import { SearchSheet } from './search-sheet';

function LinkSheet({ questionId, onClose }: { questionId: number; onClose: () => void }) {
  const workspaceId = useWorkspace().id;
  const tags = useTags();
  const link = ({ id }: NoteSummary) => {
    onClose();
    void runChange({ code: 'noteLinked' }, (tx) => linkNote(tx, id, questionId));
  };
  return (
    <SearchSheet<NoteSummary>
      title="Link a note"
      searchLabel="Search notes"
      query={(db, search, page) => listNotes(db, { workspaceId, search }, page)}
      renderItem={(note) => <NoteRow note={note} tags={tags} onPress={() => link(note)} />}
      empty={<Empty icon="note" title="No notes yet" message="Close this and choose “New note”." />}
      onClose={onClose}
    />
  );
}

/** Draw `sheet` somewhere on the screen. */
export function useNoteActions(questionId: number) {
  const navigation = useAppNavigation();
  const { run } = useAction();
  const [linking, setLinking] = useState(false);
  const start = (kind: NoteKind) =>
    void run(async (database) => {
      const note = await startLinkedNote(database, questionId, kind);
      if (note) navigation.push('Note', { note: noteKey(note) });
    });

  const actions: [MenuAction, ...MenuAction[]] = [
    { label: 'New note', icon: 'add', onPress: () => start('rich') },
    { label: 'Paper note', icon: 'pen', onPress: () => start('paper') },
    { label: 'Link a note', icon: 'link', onPress: () => setLinking(true) },
  ];
  return {
    actions,
    sheet: linking && <LinkSheet questionId={questionId} onClose={() => setLinking(false)} />,
  };
}
