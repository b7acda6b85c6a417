// An open note of either kind, or the reason why it cannot be shown.
import { lazy, useEffect, useEffectEvent, type ReactNode } from 'react';

import { CrashBoundary, Empty, Failed, Loading, Screen } from '../../components/kit';
import { NOTE_KINDS } from '../../components/notes/note-row';
import { useOpenNote } from '../../hooks/use-open-note';
import { noteKey } from '../../routes/note-key';
import { RichNote } from './rich-note';

const PaperNote = lazy(() => import('./paper/paper-note').then((loaded) => ({ default: loaded.PaperNote })));

interface NotePaneProps {
  openKey: string;
  /** The note goes on under another key, as a conflicted copy. */
  onMove: (key: string) => void;
  onClose: () => void;
}

export function NotePane({ openKey, onMove, onClose }: NotePaneProps) {
  const { note, state } = useOpenNote(openKey);
  const { address, stored, unsaved, readError } = state;
  const currentKey = noteKey(address);
  const move = useEffectEvent(onMove);
  useEffect(() => {
    if (currentKey !== openKey) move(currentKey);
  }, [currentKey, openKey]);

  const kind = stored?.kind ?? address.kind;
  const instead = (content: ReactNode) => <Screen title={NOTE_KINDS[kind].label}>{content}</Screen>;
  if (stored === undefined) {
    return instead(readError ? <Failed error={readError} onRetry={() => void note.read()} /> : <Loading />);
  }
  if (stored?.deleted && !unsaved) {
    return instead(
      <Empty
        icon="trash"
        tone="neutral"
        title="This note was deleted"
        message="Deleted notes stay in Trash for 30 days, under Me → Storage."
      />,
    );
  }
  const Note = kind === 'paper' ? PaperNote : RichNote;
  return (
    <CrashBoundary>
      <Note note={note} state={state} onClose={onClose} />
    </CrashBoundary>
  );
}
