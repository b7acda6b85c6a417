// What both kinds of note have around them: the header, whether they are saved, and their menu.
import { clearConflictMark, deleteNote } from '@aqb/storage';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionMenu, Banner, Column, Screen } from '../../components/kit';
import { NOTE_KINDS } from '../../components/notes/note-row';
import { runChange } from '../../workflows/actions';
import type { OpenNote, OpenNoteState } from '../../stores/notes/open-note';
import { describeError } from '../../stores/toasts';
import { space } from '../../theme';
import { NoteVersionsSheet } from './note-versions-sheet';

export interface NoteViewProps {
  note: OpenNote;
  state: OpenNoteState;
  onClose: () => void;
}

interface NoteFrameProps extends NoteViewProps {
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

function statusOf({ stored, readOnly, unsaved, saveError }: OpenNoteState): string {
  if (readOnly) return 'Read-only';
  if (saveError) return 'Not saved';
  if (unsaved) return 'Saving…';
  return stored ? 'Saved' : 'New';
}

export function NoteFrame({ note, state, onClose, action, footer, children }: NoteFrameProps) {
  const { address, stored, readOnly, saveError } = state;
  const [showsVersions, setShowsVersions] = useState(false);

  async function remove() {
    await note.save();
    if (await runChange({ code: 'noteDeleted' }, async (tx) => deleteNote(tx, await note.idIn(tx))))
      onClose();
  }
  const keep = () =>
    runChange({ code: 'noteCopyKept' }, async (tx) => clearConflictMark(tx, await note.idIn(tx)));

  const menu = (
    <ActionMenu
      label="Note actions"
      actions={[
        address.kind === 'rich' && {
          label: 'Versions',
          icon: 'history',
          disabled: !stored,
          onPress: () => setShowsVersions(true),
        },
        { label: 'Delete note', icon: 'trash', destructive: true, disabled: !stored, onPress: remove },
      ]}
    />
  );

  return (
    <Screen
      title={NOTE_KINDS[address.kind].label}
      subtitle={statusOf(state)}
      actions={
        <>
          {action}
          {menu}
        </>
      }
      footer={!readOnly && footer}
    >
      {(readOnly || !!saveError || stored?.conflicted) && (
        <Column style={styles.notices}>
          {readOnly && (
            <Banner
              tone="wrong"
              title="Part of this note cannot be read"
              message="It is damaged or from a newer version of the app, so it is read-only and stays as it is."
            />
          )}
          {!!saveError && (
            <Banner
              tone="wrong"
              title="Not saved yet"
              message={describeError(saveError)}
              action={{ label: 'Try again', onPress: () => note.save() }}
            />
          )}
          {stored?.conflicted && (
            <Banner
              tone="partial"
              title="Conflicted copy"
              message="This note was edited in two places. The other version is in your notes too."
              action={{ label: 'Keep', onPress: keep }}
            />
          )}
        </Column>
      )}
      {children}
      {showsVersions && stored && (
        <NoteVersionsSheet
          note={note}
          noteId={stored.id}
          readOnly={readOnly}
          onClose={() => setShowsVersions(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { paddingHorizontal: space.md, paddingVertical: space.xs } });
