// What both kinds of note have around them: the header, whether they are saved, and their menu.
import {
  clearConflictMark,
  deleteNote,
  findOtherVersion,
  moveNotes,
  UNTITLED_NOTE,
  type WorkspaceSummary,
} from '@aqb/storage';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { noteExportActions } from '../../components/export/note-actions';
import { ActionMenu, Banner, Column, Screen } from '../../components/kit';
import { NOTE_KINDS } from '../../components/notes/note-row';
import { WorkspaceChoice } from '../../components/places/workspace-choice';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useLiveQuery } from '../../hooks/use-live-query';
import { noteKey } from '../../routes/note-key';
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
  /** Given while a clip is being recorded. */
  stopRecording?: () => Promise<void>;
  children: ReactNode;
}

function statusOf({ stored, readOnly, unsaved, saveError }: OpenNoteState): string {
  if (readOnly) return 'Read-only';
  if (saveError) return 'Not saved';
  if (unsaved) return 'Saving…';
  return stored ? 'Saved' : 'New';
}

export function NoteFrame({ note, state, onClose, action, footer, stopRecording, children }: NoteFrameProps) {
  const { address, stored, readOnly, saveError } = state;
  const [sheet, setSheet] = useState<'versions' | 'move'>();
  const navigation = useAppNavigation();
  const noteId = stored?.id;
  const other = useLiveQuery(async (db) => (noteId ? findOtherVersion(db, noteId) : null), [noteId]).data;
  const openOther = other ? () => navigation.push('Note', { note: noteKey(other) }) : undefined;

  async function remove() {
    await stopRecording?.();
    await note.save();
    if (await runChange({ code: 'noteDeleted' }, async (tx) => deleteNote(tx, await note.idIn(tx))))
      onClose();
  }
  async function moveTo({ id, name }: WorkspaceSummary) {
    await note.save();
    const label = { code: 'noteMoved', to: name } as const;
    if (await runChange(label, async (tx) => moveNotes(tx, [await note.idIn(tx)], id))) onClose();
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
          onPress: () => setSheet('versions'),
        },
        !!openOther &&
          !!stored?.conflicted && { label: 'Open the original', icon: 'note', onPress: openOther },
        ...(address.kind === 'rich' ? noteExportActions(() => note.state.getState().text) : []),
        { label: 'Move to workspace', icon: 'workspace', disabled: !stored, onPress: () => setSheet('move') },
        {
          label: 'Delete note',
          icon: 'trash',
          destructive: true,
          disabled: !stored && !stopRecording,
          onPress: remove,
        },
      ]}
    />
  );

  return (
    <Screen
      title={NOTE_KINDS[address.kind].label}
      subtitle={stopRecording && !saveError ? 'Recording…' : statusOf(state)}
      actions={
        <>
          {action}
          {menu}
        </>
      }
      footer={!readOnly && footer}
    >
      {(readOnly || !!saveError || stored?.conflicted || openOther) && (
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
          {openOther && !stored?.conflicted && (
            <Banner
              tone="partial"
              title="This note has a conflicted copy"
              message="It was edited in two places. The copy holds the other version."
              action={{ label: 'Open copy', onPress: openOther }}
            />
          )}
        </Column>
      )}
      {children}
      {sheet === 'versions' && stored && (
        <NoteVersionsSheet
          note={note}
          noteId={stored.id}
          readOnly={readOnly}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'move' && stored && (
        <WorkspaceChoice
          subject={stored.title.trim() || UNTITLED_NOTE}
          fromId={stored.workspaceId}
          footnote="Its tags go with it, and it stays linked to its questions."
          onChoose={moveTo}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { paddingHorizontal: space.md, paddingVertical: space.xs } });
