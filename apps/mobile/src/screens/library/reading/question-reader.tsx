// A question to read, with its answer shown or hidden, its notes and its attempts. It records no attempt.
import type { QuestionListing } from '@aqb/domain';
import { deleteQuestions, describePlace, pauseQuestions, readQuestion } from '@aqb/storage';
import { useEffect, useEffectEvent, useState } from 'react';

import { FavoriteButton } from '../../../components/attempts';
import {
  ActionMenu,
  Button,
  Empty,
  Failed,
  IconButton,
  Loading,
  Row,
  Screen,
  SwipeArea,
} from '../../../components/kit';
import { type DetailRoute, useAppNavigation } from '../../../hooks/use-app-navigation';
import { useInView } from '../../../hooks/use-in-view';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { useShortcuts } from '../../../hooks/use-shortcuts';
import { type Scope, showAnswers, useAnswersShown } from '../../../stores/library';
import { runChange } from '../../../workflows/actions';
import { QuestionPage } from './question-page';
import type { ListSteps } from './use-list-steps';

interface QuestionReaderProps {
  questionId: number;
  scope: Scope;
  listing: QuestionListing;
  steps: ListSteps | undefined;
  route: DetailRoute<number>;
}

export function QuestionReader({ questionId, scope, listing, steps, route }: QuestionReaderProps) {
  const navigation = useAppNavigation();
  const inView = useInView();
  const {
    data: question,
    error,
    reload,
  } = useLiveQuery(
    async (db) => {
      const found = await readQuestion(db, questionId);
      return !found || found.deleted
        ? null
        : { ...found, place: await describePlace(db, found, { withBank: true }) };
    },
    [questionId],
  );

  const alwaysShown = useAnswersShown(scope);
  const [asked, setAsked] = useState(false);
  const withAnswer = alwaysShown || asked;
  const switchAnswer = () => {
    setAsked(!withAnswer);
    if (alwaysShown) showAnswers(scope, false);
  };

  const stepTo = (id: number | undefined) => (id === undefined ? undefined : () => route.open(id));
  const [toPrevious, toNext] = [stepTo(steps?.previous), stepTo(steps?.next)];
  const edit = () =>
    question && navigation.navigate('QuestionEditor', { bankId: question.bankId, questionId, listing });
  useShortcuts({ ArrowLeft: toPrevious, ArrowRight: toNext, Enter: switchAnswer, e: edit });

  // A deleted question gives way to its neighbour.
  const gone = question === null && steps !== undefined && inView;
  const giveWay = useEffectEvent(() => (toNext ?? toPrevious ?? route.close)());
  useEffect(() => void (gone && giveWay()), [gone]);

  const chosen = { ids: [questionId] };
  const actions = question && (
    <>
      <FavoriteButton question={question} />
      <IconButton icon="edit" label="Edit question" onPress={edit} />
      <ActionMenu
        label="Question options"
        actions={[
          {
            label: 'Always show answers',
            checked: alwaysShown,
            onPress: () => showAnswers(scope, !alwaysShown),
          },
          {
            label: question.paused ? 'Resume in practice' : 'Pause in practice',
            icon: question.paused ? 'play' : 'pause',
            onPress: () =>
              runChange({ code: question.paused ? 'questionsResumed' : 'questionsPaused', count: 1 }, (tx) =>
                pauseQuestions(tx, chosen, !question.paused),
              ),
          },
          {
            label: 'Delete',
            icon: 'trash',
            destructive: true,
            onPress: () => runChange({ code: 'questionDeleted' }, (tx) => deleteQuestions(tx, chosen)),
          },
        ]}
      />
    </>
  );
  const footer = (
    <Row>
      <IconButton
        icon="back"
        label="Previous question"
        disabled={!toPrevious}
        onPress={() => toPrevious?.()}
      />
      <Button
        grow
        variant="tinted"
        icon={withAnswer ? 'eyeOff' : 'eye'}
        label={withAnswer ? 'Hide answer' : 'Show answer'}
        onPress={switchAnswer}
      />
      <IconButton icon="chevronRight" label="Next question" disabled={!toNext} onPress={() => toNext?.()} />
    </Row>
  );

  function body() {
    if (error) return <Failed error={error} onRetry={reload} />;
    if (!question) return <Loading />;
    if (question.content)
      return <QuestionPage question={question} content={question.content} withAnswer={withAnswer} />;
    return (
      <Empty
        icon="alert"
        tone="neutral"
        title="This question cannot be read"
        message="It is damaged, or was saved by a newer version of the app."
      >
        <Button variant="tinted" label="Show what is stored" onPress={edit} />
      </Empty>
    );
  }

  const listed = steps && steps.index >= 0;
  return (
    <Screen
      title={listed ? `${(steps.index + 1).toLocaleString()} of ${steps.total.toLocaleString()}` : 'Question'}
      actions={actions}
      footer={footer}
    >
      <SwipeArea onNext={toNext} onPrevious={toPrevious}>
        {body()}
      </SwipeArea>
    </Screen>
  );
}
