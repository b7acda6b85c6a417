// How a route names a note: by kind and UUID, which a note has before it is first saved and after a restore.
import type { NoteKind } from '@aqb/domain';

interface NoteName {
  kind: NoteKind;
  uuid: string;
}

export const noteKey = ({ kind, uuid }: NoteName): string => `${kind}-${uuid}`;

export const parseNoteKey = (key: string): NoteName => ({
  kind: key.startsWith('paper-') ? 'paper' : 'rich',
  uuid: key.slice(key.indexOf('-') + 1),
});
