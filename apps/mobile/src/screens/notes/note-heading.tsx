// The top of a note: its title, its tags and the questions that it is linked to.
import { LIMITS, summarizeRichText, tagProblemIn } from '@aqb/domain';
import { findQuestions, linkNote, listNoteLinks, tagNote, type ListedQuestion } from '@aqb/storage';
import { useRef, useState } from 'react';
import { TextInput } from 'react-native';

import { Button, Chip, Column, Empty, FailedPart, Row, Sheet } from '../../components/kit';
import { GROWING, releaseToolbar } from '../../components/rich-text';
import { TagField, type TagFieldHandle } from '../../components/tags/tag-field';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useTags } from '../../hooks/use-tags';
import { runChange } from '../../workflows/actions';
import type { OpenNote } from '../../stores/notes/open-note';
import { showToast } from '../../stores/toasts';
import { textStyles, themedStyles, TOUCH_TARGET, usePalette } from '../../theme';
import { LinkedQuestion } from './linked-question';
import type { NoteViewProps } from './note-frame';
import { QuestionChooser } from './question-chooser';

export function NoteHeading({
  note,
  state: { address, stored, text, readOnly },
}: Omit<NoteViewProps, 'onClose'>) {
  const styles = useStyles();
  const colors = usePalette();
  const [sheet, setSheet] = useState<'tags' | 'link'>();
  const noteId = stored?.id;
  const links = useLiveQuery(async (db) => (noteId ? listNoteLinks(db, noteId) : []), [noteId]);
  const tags = useTags()?.filter(({ id }) => stored?.tagIds.includes(id)) ?? [];
  const { workspaceId } = stored ?? address;

  return (
    <Column>
      <Column gap="none">
        <TextInput
          aria-label="Title"
          placeholder="Title"
          placeholderTextColor={colors.secondary}
          keyboardAppearance={colors.scheme}
          maxFontSizeMultiplier={2}
          maxLength={LIMITS.noteTitle}
          // A long title wraps, but holds no line break of its own.
          multiline
          scrollEnabled={false}
          blurOnSubmit
          enterKeyHint="done"
          readOnly={readOnly}
          value={text.title}
          onChangeText={(title) => note.setText({ title: title.replace(/[\r\n]+/g, ' ') })}
          onFocus={releaseToolbar}
          style={[styles.title, GROWING]}
        />
        <Row wrap style={{ rowGap: 0 }}>
          {tags.map(({ id, name, color }) => (
            <Chip key={id} label={name} color={color} disabled={readOnly} onPress={() => setSheet('tags')} />
          ))}
          {!readOnly && (
            <>
              <Chip icon="tag" label="Tags" onPress={() => setSheet('tags')} />
              <Chip icon="link" label="Link a question" onPress={() => setSheet('link')} />
            </>
          )}
        </Row>
      </Column>
      <FailedPart title="Its questions could not be loaded" error={links.error} onRetry={links.reload} />
      {links.data?.map((link) => (
        <LinkedQuestion key={link.id} link={link} readOnly={readOnly} />
      ))}

      {sheet === 'tags' && (
        <NoteTagsSheet
          note={note}
          initial={tags.map(({ name }) => name)}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'link' && (
        <QuestionChooser<ListedQuestion>
          title="Link a question"
          query={async (db, search, { after, limit }) =>
            (await findQuestions(db, { filter: { workspaceId, search }, sort: 'newest' }, after, limit)).items
          }
          summaryOf={({ content }) => summarizeRichText(content?.stem ?? '')}
          empty={
            <Empty icon="library" title="No questions yet" message="Add some to a bank in the Library." />
          }
          onChoose={({ id }) =>
            runChange({ code: 'questionLinked' }, async (tx) => linkNote(tx, await note.idIn(tx), id))
          }
          onClose={() => setSheet(undefined)}
        />
      )}
    </Column>
  );
}

function NoteTagsSheet({
  note,
  initial,
  onClose,
}: {
  note: OpenNote;
  initial: string[];
  onClose: () => void;
}) {
  const field = useRef<TagFieldHandle>(null);
  const [names, setNames] = useState(initial);
  // One change on closing, so that its Undo takes back all that was done in the sheet.
  const close = () => {
    const chosen = field.current?.finish() ?? names;
    const problem = tagProblemIn(chosen);
    if (problem) return showToast(problem);
    onClose();
    if (chosen.join('\n') === initial.join('\n')) return;
    void runChange({ code: 'noteTagged' }, async (tx) => tagNote(tx, await note.idIn(tx), chosen));
  };
  return (
    <Sheet title="Tag this note" onClose={close} footer={<Button label="Done" onPress={close} />}>
      <TagField ref={field} value={names} onChange={setNames} />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  title: {
    ...textStyles.heading,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 9,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
