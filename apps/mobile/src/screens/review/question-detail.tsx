// A wrong or favourite question to read through, with its key, its notes and its latest attempts.
import { listQuestionAttempts, readQuestion } from '@aqb/storage';

import {
  AiWarning,
  Card,
  Empty,
  Failed,
  IconButton,
  ListRow,
  Loading,
  RowGroup,
  Screen,
  ScrollBody,
  VERDICT_LOOKS,
} from '../../components/kit';
import { answeredLabel, FavoriteButton } from '../../components/attempts';
import { QuestionNotes } from '../../components/notes/question-notes';
import { QuestionView } from '../../components/questions';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useLiveQuery } from '../../hooks/use-live-query';

const LATEST_ATTEMPTS = 10;

function LatestAttempts({ questionId }: { questionId: number }) {
  const navigation = useAppNavigation();
  const attempts = useLiveQuery(
    (db) => listQuestionAttempts(db, questionId, LATEST_ATTEMPTS),
    [questionId],
  ).data;
  if (!attempts?.length) return null;
  return (
    <RowGroup heading="Latest attempts">
      {attempts.map(({ id, verdict, ...when }) => (
        <ListRow
          key={id}
          title={VERDICT_LOOKS[verdict].label}
          icon={VERDICT_LOOKS[verdict].icon}
          iconColor={VERDICT_LOOKS[verdict].tone}
          value={answeredLabel(when)}
          onPress={() => navigation.navigate('Attempt', { attemptId: id })}
        />
      ))}
    </RowGroup>
  );
}

export function QuestionDetail({ questionId }: { questionId: number }) {
  const navigation = useAppNavigation();
  const { data, error, reload } = useLiveQuery((db) => readQuestion(db, questionId), [questionId]);
  const question = data?.deleted ? null : data;

  function body() {
    if (error) return <Failed error={error} onRetry={reload} />;
    if (question === undefined) return <Loading />;
    if (!question?.content) {
      const title = question ? 'This question cannot be read' : 'This question has been deleted';
      return <Empty icon="alert" tone="neutral" title={title} message="Choose another from the list." />;
    }
    return (
      <ScrollBody>
        <Card>
          <QuestionView content={question.content} />
        </Card>
        <QuestionNotes questionId={questionId} />
        <LatestAttempts questionId={questionId} />
        {question.source !== 'manual' && <AiWarning />}
      </ScrollBody>
    );
  }

  return (
    <Screen
      title="Question"
      actions={
        question && (
          <>
            <FavoriteButton question={question} />
            <IconButton
              icon="edit"
              label="Edit question"
              onPress={() => navigation.navigate('QuestionEditor', { bankId: question.bankId, questionId })}
            />
          </>
        )
      }
    >
      {body()}
    </Screen>
  );
}
