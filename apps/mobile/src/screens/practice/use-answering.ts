// The answer to the question on show, from its first keystroke to the stored attempt.
import { answerSchema, fitAnswer, type Answer, type QuestionContent } from '@aqb/domain';
import {
  discardDraft,
  saveUngradedAnswer,
  submitAnswer,
  type Attempt,
  type Question,
  type Run,
} from '@aqb/storage';
import { z } from 'zod';

import { useAction } from '../../hooks/use-action';
import { useAfterImages } from '../../hooks/use-after-images';
import { useDraft } from '../../hooks/use-draft';
import { useStopwatch } from './use-stopwatch';

const draftSchema = z.object({ answer: answerSchema, seconds: z.number() });

export interface StepProps {
  run: Run;
  question: Question;
  content: QuestionContent;
  attempt: Attempt | null;
}

export interface Answering {
  /** False for the moment in which a half-written answer is looked up. */
  loaded: boolean;
  answer: Answer;
  change: (parts: Answer) => void;
  /** These resolve to the attempt's id, or to undefined after a failure, which is shown and keeps the input. */
  submit: () => Promise<number | undefined>;
  saveUngraded: () => Promise<number | undefined>;
}

export function useAnswering({ run, question, content, attempt }: StepProps): Answering {
  // Kept by question and not by run, so what was written before a skip is there whenever it is next asked.
  const key = `answer:${question.id}`;
  const draft = useDraft(key, draftSchema);
  const lap = useStopwatch();
  const action = useAction();

  const written = draft.value?.answer ?? attempt?.answer ?? {};
  const answer = fitAnswer(content, written);
  const secondsSoFar = () => Math.max(draft.value?.seconds ?? 0, attempt?.durationSec ?? 0) + lap();

  const storeWith = (command: typeof submitAnswer) => () =>
    action.run((database) => {
      const submission = {
        runId: run.id,
        place: run.index,
        versionId: question.versionId,
        answer,
        durationSec: secondsSoFar(),
      };
      return database.write(async (tx) => {
        await discardDraft(tx, key);
        return command(tx, submission);
      });
    });

  return {
    loaded: draft.loaded,
    answer,
    change: (parts) => draft.set({ answer: { ...written, ...parts }, seconds: secondsSoFar() }),
    submit: useAfterImages(storeWith(submitAnswer)),
    saveUngraded: useAfterImages(storeWith(saveUngradedAnswer)),
  };
}
