// Loads a question and its draft, and decides whether it can be edited.
import { contentOf, editDraftSchema, LIMITS, type QuestionEdit, withType } from '@aqb/domain';
import { readBank, readEditable } from '@aqb/storage';
import { useState } from 'react';

import { Button, Empty, Failed, Loading, Screen } from '../../../components/kit';
import { newOptionKey } from '../../../components/questions';
import { useAppNavigation, useGoToTab } from '../../../hooks/use-app-navigation';
import { useDraft } from '../../../hooks/use-draft';
import { useLiveQuery } from '../../../hooks/use-live-query';
import type { ScreenProps, StackRoutes } from '../../../routes';
import { useWorkspace } from '../../../stores/workspaces';
import { type ListSteps, useListSteps } from '../reading/use-list-steps';
import { QuestionEditor } from './question-editor';
import { UnreadableQuestion } from './unreadable-question';

type EditorParams = StackRoutes['QuestionEditor'];

const emptyLike = ({ content, tags, place }: Omit<QuestionEdit, 'reference'>): QuestionEdit => ({
  content: withType(contentOf(content.type), content.type, newOptionKey),
  tags,
  reference: '',
  place,
});

export function EditorScreen({ route: { params, path }, navigation }: ScreenProps<'QuestionEditor'>) {
  const { bankId, folderId = null, questionId, listing } = params;
  const workspaceId = useWorkspace().id;
  const steps = useListSteps(listing ?? { filter: { workspaceId, bankId }, sort: 'position' }, questionId);
  const [fresh, setFresh] = useState(() => ({
    round: 0,
    edit: emptyLike({ content: contentOf('choice'), tags: [], place: { bankId, folderId } }),
  }));

  const goToTab = useGoToTab();
  // After a reload or a link, the bank is not underneath to go back to.
  const close = () => (path ? goToTab('Library', { bankId }) : navigation.goBack());

  function addAnother(last: QuestionEdit) {
    setFresh({ round: fresh.round + 1, edit: emptyLike(last) });
    navigation.setParams({
      questionId: undefined,
      bankId: last.place.bankId,
      folderId: last.place.folderId ?? undefined,
    });
  }

  return (
    <LoadedEditor
      key={`${questionId}:${fresh.round}`}
      params={params}
      blank={fresh.edit}
      steps={steps}
      onAddAnother={addAnother}
      onClose={close}
    />
  );
}

interface LoadedEditorProps {
  params: EditorParams;
  /** What a new question starts as. */
  blank: QuestionEdit;
  steps: ListSteps | undefined;
  onAddAnother: (last: QuestionEdit) => void;
  onClose: () => void;
}

function LoadedEditor({ params: { bankId, questionId }, blank, ...rest }: LoadedEditorProps) {
  const navigation = useAppNavigation();
  const draftKey = questionId === undefined ? `new-question:${bankId}` : `question:${questionId}`;
  const draft = useDraft(draftKey, editDraftSchema);
  const { data, error, reload } = useLiveQuery(
    async (db) => {
      const question = questionId === undefined ? null : await readEditable(db, questionId);
      return { question, bank: await readBank(db, question?.bankId ?? bankId) };
    },
    [bankId, questionId],
  );

  if (error || !data || !draft.loaded) {
    return (
      <Screen title="Question">{error ? <Failed error={error} onRetry={reload} /> : <Loading />}</Screen>
    );
  }

  const question = data.question?.deleted ? null : data.question;
  if (question && !question.edit) return <UnreadableQuestion question={question} />;

  const gone = !data.bank || (questionId !== undefined && !question);
  // Unsaved work on a deleted question can still become a new one.
  if (gone && !draft.value) {
    return (
      <Screen title="Question">
        <Empty
          icon="trash"
          tone="neutral"
          title={questionId === undefined ? 'This bank was deleted' : 'This question was deleted'}
          message={`Trash keeps it for ${LIMITS.trashDays} days.`}
        >
          <Button variant="tinted" label="Open Trash" onPress={() => navigation.navigate('Trash')} />
        </Empty>
      </Screen>
    );
  }

  return (
    <QuestionEditor
      question={question}
      saved={question?.edit ?? blank}
      bankName={data.bank?.name}
      gone={gone}
      draft={{ ...draft, key: draftKey }}
      {...rest}
    />
  );
}
