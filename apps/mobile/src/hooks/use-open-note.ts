// Keeps a note open for as long as a view shows it.
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { parseNoteKey } from '../routes/note-key';
import { getDatabase } from '../stores/database';
import { OpenNote } from '../stores/notes/open-note';
import { useWorkspace } from '../stores/workspaces';

/** Give the view the same `key`, so that another note mounts it afresh. */
export function useOpenNote(key: string) {
  const workspaceId = useWorkspace().id;
  const [note] = useState(() => OpenNote.at(getDatabase(), { ...parseNoteKey(key), workspaceId }));
  useEffect(() => note.hold(), [note]);
  return { note, state: useStore(note.state) };
}
