// Corrects one draft before it is added.
import { looseQuestionSchema, questionProblems, tidyContent } from '@aqb/domain';
import { correctionKey, readImportDraft, reviseDraft, type ImportDraft } from '@aqb/storage';
import { useState } from 'react';

import { Banner, Button, Empty, Failed, Loading, Row, Screen, ScrollBody, Text } from '../../components';
import { QuestionForm } from '../../components/questions';
import { MarkdownToolbar } from '../../components/rich-text';
import { TagField } from '../../components/tags/tag-field';
import { useAction } from '../../hooks/use-action';
import { useDraft } from '../../hooks/use-draft';
import { useLiveQuery } from '../../hooks/use-live-query';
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
        <Empty icon="file" title="This draft is gone" />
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
  const question = correction.value ?? draft.question;
  const problems = questionProblems(tidyContent(question));

  function leave() {
    correction.discard();
    onClose();
  }

  function save() {
    setTried(true);
    if (problems.length > 0) return;
    void run((store) => store.write((tx) => reviseDraft(tx, importId, draft.id, question)).then(leave));
  }

  return (
    <Screen
      title="Edit draft"
      subtitle={placeInFile(draft)}
      footer={
        <>
          <MarkdownToolbar />
          <Row>
            {correction.value && <Button grow variant="tinted" label="Revert" onPress={leave} />}
            <Button grow label="Save draft" busy={busy} onPress={save} />
          </Row>
        </>
      }
    >
      <ScrollBody>
        {draft.problem && <Banner tone="partial" message={draft.problem} />}
        <QuestionForm
          value={question}
          onChange={(content) => correction.set({ ...question, ...content })}
          problems={tried ? problems : []}
        />
        <TagField value={question.tags} onChange={(tags) => correction.set({ ...question, tags })} />
        {question.folder.length > 0 && (
          <Text variant="secondary">Goes into the folder {question.folder.join(' › ')}.</Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
