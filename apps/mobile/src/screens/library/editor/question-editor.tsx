// The editor's form and its actions.
import { LIMITS, type QuestionContent, type QuestionEdit } from '@aqb/domain';
import { deleteQuestions, duplicateQuestion, type Question } from '@aqb/storage';
import { useDeferredValue, useRef, useState } from 'react';

import { ActionMenu, Banner, Button, Card, Column, Screen, Text, TextField } from '../../../components/kit';
import { PlaceField } from '../../../components/places/place-field';
import { QuestionForm, QuestionView } from '../../../components/questions';
import { BesidePreview, MarkdownToolbar, releaseToolbar } from '../../../components/rich-text';
import { TagField, type TagFieldHandle } from '../../../components/tags/tag-field';
import { useAfterImages } from '../../../hooks/use-after-images';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useShortcuts } from '../../../hooks/use-shortcuts';
import { runChange } from '../../../workflows/actions';
import { askToConfirm } from '../../../stores/dialogs';
import type { ListSteps } from '../reading/use-list-steps';
import { HistorySheet } from './history-sheet';
import { QuestionStepper } from './question-stepper';
import { type StoredDraft, useQuestionEdit } from './use-question-edit';

interface QuestionEditorProps {
  /** Null while the question is new. */
  question: Question | null;
  saved: QuestionEdit;
  bankName: string | undefined;
  /** The question or its bank was deleted while there were unsaved changes. */
  gone: boolean;
  draft: StoredDraft;
  steps: ListSteps | undefined;
  onAddAnother: (last: QuestionEdit) => void;
  onClose: () => void;
}

type Proceed = (stored: QuestionEdit) => void;
type Staying = { staying: boolean };

export function QuestionEditor({
  question,
  saved,
  bankName,
  gone,
  draft,
  steps,
  onAddAnother,
  onClose,
}: QuestionEditorProps) {
  const navigation = useAppNavigation();
  const editing = useQuestionEdit(question?.id, saved, draft);
  const { edit, dirty, change } = editing;
  const [showHistory, setShowHistory] = useState(false);

  const tagField = useRef<TagFieldHandle>(null);

  const open = (questionId: number) => navigation.setParams({ questionId });

  const saveThen = useAfterImages(async (proceed: Proceed, { staying }: Staying = { staying: false }) => {
    const whole = { ...edit, tags: tagField.current?.finish() ?? edit.tags };
    if (await editing.save(whole, { code: question ? 'questionSaved' : 'questionAdded' }, { staying }))
      proceed(whole);
  });

  useShortcuts({ Enter: editing.busy ? undefined : () => void saveThen(onClose) });

  const onceSaved = useAfterImages(async (proceed: () => void) => {
    if (!dirty) return proceed();
    const confirmed = await askToConfirm({
      title: 'Save your changes first?',
      confirmLabel: 'Save and continue',
      cancelLabel: 'Keep editing',
    });
    if (confirmed) await saveThen(proceed, { staying: true });
  });
  const leave = useAfterImages(() => onClose());

  async function duplicate(id: number) {
    const copy = await runChange({ code: 'questionDuplicated' }, (tx) => duplicateQuestion(tx, id));
    if (copy) open(copy.value);
  }

  async function remove(id: number) {
    if (dirty && !(await confirmDiscard())) return;
    editing.discard();
    if (await runChange({ code: 'questionDeleted' }, (tx) => deleteQuestions(tx, { ids: [id] }))) onClose();
  }

  async function restore(content: QuestionContent, number: number) {
    if (dirty && !(await confirmDiscard())) return;
    const label = { code: 'questionVersionRestored', number } as const;
    if (await editing.save({ ...saved, content }, label, { staying: true })) setShowHistory(false);
  }

  const discard = { label: 'Discard', onPress: async () => (await confirmDiscard()) && editing.discard() };

  return (
    <Screen
      title={question ? 'Edit question' : 'New question'}
      subtitle={bankName}
      onBack={leave}
      footer={<MarkdownToolbar />}
      actions={
        <>
          <ActionMenu
            label="Question actions"
            actions={[
              !!question && {
                label: 'Duplicate',
                icon: 'copy',
                onPress: () => onceSaved(() => duplicate(question.id)),
              },
              { ...discard, label: 'Discard changes', icon: 'undo', disabled: !dirty },
              !!question && {
                label: 'Delete',
                icon: 'trash',
                destructive: true,
                onPress: () => remove(question.id),
              },
            ]}
          />
          <Button variant="plain" label="Save" busy={editing.busy} onPress={() => saveThen(onClose)} />
        </>
      }
    >
      {question && (
        <QuestionStepper
          question={question}
          steps={steps}
          onStep={(id) => onceSaved(() => open(id))}
          onShowHistory={() => setShowHistory(true)}
        />
      )}
      <BesidePreview preview={<LivePreview content={edit.content} />}>
        {(beside) => (
          <>
            {gone ? (
              <Banner
                tone="partial"
                message="This was deleted while you were editing. Saving adds it as a new question."
                action={discard}
              />
            ) : editing.overtaken ? (
              <Banner
                tone="partial"
                message="This question has changed since you began. If you save, that version stays in its history."
                action={discard}
              />
            ) : (
              editing.restored && <Banner message="Your unsaved changes are back." action={discard} />
            )}
            <QuestionForm
              value={edit.content}
              onChange={(content) => change({ content })}
              onPasted={(content, reference) => change({ content, reference: edit.reference || reference })}
              problems={editing.problems}
              previews={!beside}
              autoFocus={!question}
            />
            <TextField
              label="Reference"
              placeholder="Optional, such as T1A01 or 2023 Q14"
              value={edit.reference}
              maxLength={LIMITS.reference}
              autoCorrect={false}
              onFocus={releaseToolbar}
              onChangeText={(reference) => change({ reference })}
            />
            <TagField ref={tagField} value={edit.tags} onChange={(tags) => change({ tags })} />
            <PlaceField
              label="Folder"
              bankId={bankName === undefined ? undefined : edit.place.bankId}
              value={edit.place}
              onChange={(place) => change({ place })}
            />
            <Button
              variant="tinted"
              icon="add"
              label="Save and add another"
              onPress={() => saveThen(onAddAnother)}
            />
          </>
        )}
      </BesidePreview>
      {question && showHistory && (
        <HistorySheet question={question} onRestore={restore} onClose={() => setShowHistory(false)} />
      )}
    </Screen>
  );
}

const confirmDiscard = () =>
  askToConfirm({
    title: 'Discard your unsaved changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

function LivePreview({ content }: { content: QuestionContent }) {
  const shown = useDeferredValue(content);
  return (
    <Card>
      <Column>
        {shown.stem === '' && <Text color="secondary">The question appears here as you type.</Text>}
        <QuestionView content={shown} />
      </Column>
    </Card>
  );
}
