// Corrects one draft before it is added.
import { describeProblem, looseQuestionSchema, questionProblems, tidyContent } from '@aqb/domain';
import { correctionKey, readImportDraft, reviseDraft, type ImportDraft } from '@aqb/storage';
import { useRef, useState } from 'react';

import {
  Banner,
  Button,
  ButtonRow,
  Empty,
  Failed,
  Loading,
  Screen,
  ScrollBody,
  Text,
} from '../../components/kit';
import { QuestionForm } from '../../components/questions';
import { MarkdownToolbar } from '../../components/rich-text';
import { TagField, type TagFieldHandle } from '../../components/tags/tag-field';
import { useAction } from '../../hooks/use-action';
import { useAfterImages } from '../../hooks/use-after-images';
import { useDraft } from '../../hooks/use-draft';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useShortcuts } from '../../hooks/use-shortcuts';
import { showToast } from '../../stores/toasts';
import { placeInFile } from './draft-card';

interface DraftEditorProps {
  importId: number;
  draftId: number;
  onClose: () => void;
}

export function DraftEditor({ importId, draftId, onClose }: DraftEditorProps) {
  const {
    data: draft,
    error,
    loading,
    reload,
  } = useLiveQuery((db) => readImportDraft(db, importId, draftId), [importId, draftId]);
  const correction = useDraft(correctionKey(importId, draftId), looseQuestionSchema);
  if (draft && !loading && correction.loaded) {
    return <DraftForm importId={importId} draft={draft} correction={correction} onClose={onClose} />;
  }
  return (
    <Screen title="Edit draft">
      {error ? (
        <Failed error={error} onRetry={reload} />
      ) : draft === null ? (
        <Empty icon="file" title="This draft is gone" message="Choose another from the list." />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

interface DraftFormProps extends Omit<DraftEditorProps, 'draftId'> {
  draft: ImportDraft;
  correction: ReturnType<typeof useDraft<ImportDraft['question']>>;
}

function DraftForm({ importId, draft, correction, onClose }: DraftFormProps) {
  const { run, busy } = useAction();
  const [tried, setTried] = useState(false);
  const tagField = useRef<TagFieldHandle>(null);
  const question = correction.value ?? draft.question;
  const problems = questionProblems(tidyContent(question));

  function leave() {
    correction.discard();
    onClose();
  }

  const save = useAfterImages(() => {
    setTried(true);
    const [problem] = problems;
    if (problem) return showToast(`Not saved yet. ${problem.message}`);
    const whole = { ...question, tags: tagField.current?.finish() ?? question.tags };
    void run((database) => database.write((tx) => reviseDraft(tx, importId, draft.id, whole)).then(leave));
  });
  useShortcuts({ Enter: busy ? undefined : save });

  return (
    <Screen
      title="Edit draft"
      subtitle={placeInFile(draft)}
      footer={
        <>
          <MarkdownToolbar />
          <ButtonRow>
            {correction.value && <Button grow variant="tinted" label="Revert" onPress={leave} />}
            <Button grow label="Save draft" busy={busy} onPress={save} />
          </ButtonRow>
        </>
      }
    >
      <ScrollBody>
        {draft.problem && <Banner tone="partial" message={describeProblem(draft.problem, draft.question)} />}
        <QuestionForm
          value={question}
          onChange={(content) => correction.set({ ...question, ...content })}
          problems={tried ? problems : []}
        />
        <TagField
          ref={tagField}
          value={question.tags}
          onChange={(tags) => correction.set({ ...question, tags })}
        />
        {question.folder.length > 0 && (
          <Text variant="secondary">Goes into the folder {question.folder.join(' › ')}.</Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
