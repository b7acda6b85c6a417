// A question's notes, with a field that adds a line to them.
import { addNoteLine, listQuestionNotes, type QuestionNote } from '@aqb/storage';
import { z } from 'zod';

import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useDraft } from '../../hooks/use-draft';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useTags } from '../../hooks/use-tags';
import { noteKey } from '../../routes/note-key';
import { useWorkspace } from '../../stores/workspaces';
import { IconButton } from '../kit/button';
import { Card } from '../kit/card';
import { Chip } from '../kit/chip';
import { Column, Row } from '../kit/layout';
import { GroupHeading } from '../kit/row-group';
import { FailedPart } from '../kit/states';
import { Text } from '../kit/text';
import { TextField } from '../kit/text-field';
import { RichText } from '../rich-text';
import { NoteRow } from './note-row';
import { useNoteActions } from './use-note-actions';

const lineSchema = z.string();
/** A longer note shows as its row. */
const LONGEST_SHOWN = 2_000;

function NoteCard({ note }: { note: QuestionNote }) {
  const navigation = useAppNavigation();
  const tags = useTags();
  const open = () => navigation.push('Note', { note: noteKey(note) });
  const { title, markdown } = note;
  if (!markdown || markdown.length > LONGEST_SHOWN) return <NoteRow note={note} tags={tags} onPress={open} />;
  return (
    <Card onPress={open}>
      {title.trim() !== '' && <Text variant="strong">{title}</Text>}
      <RichText markdown={markdown} passive />
    </Card>
  );
}

function LineField({ workspaceId, questionId }: { workspaceId: number; questionId: number }) {
  const draft = useDraft(`note-line:${questionId}`, lineSchema);
  const action = useAction();
  const line = draft.value ?? '';
  const add = () =>
    action.run(async (database) => {
      if (line.trim() === '') return;
      await database.write((tx) => addNoteLine(tx, workspaceId, questionId, line));
      draft.discard();
    });
  return (
    <TextField
      label="Add a line to your notes"
      hideLabel
      placeholder="Add a line to your notes"
      enterKeyHint="done"
      value={line}
      onChangeText={draft.set}
      onSubmitEditing={add}
      trailing={line.trim() !== '' && <IconButton icon="add" label="Add the line" onPress={add} />}
    />
  );
}

export function NoteList({ questionId }: { questionId: number }) {
  const workspaceId = useWorkspace().id;
  const notes = useLiveQuery(
    (db) => listQuestionNotes(db, workspaceId, questionId),
    [workspaceId, questionId],
  );
  const shown = notes.loading ? [] : (notes.data ?? []);
  return (
    <Column role="group" aria-label="Notes on this question">
      {shown.length > 0 && <GroupHeading>Notes</GroupHeading>}
      <FailedPart title="The notes could not be loaded" error={notes.error} onRetry={notes.reload} />
      {shown.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
      <LineField workspaceId={workspaceId} questionId={questionId} />
    </Column>
  );
}

/** With the ways to start and link a note, for a screen that has no row of its own for them. */
export function QuestionNotes({ questionId }: { questionId: number }) {
  const { actions, sheet } = useNoteActions(questionId);
  return (
    <Column gap="xs">
      <NoteList questionId={questionId} />
      <Row wrap style={{ rowGap: 0 }}>
        {actions.map(({ label, icon, onPress }) => (
          <Chip key={label} icon={icon} label={label} onPress={onPress} />
        ))}
      </Row>
      {sheet}
    </Column>
  );
}
