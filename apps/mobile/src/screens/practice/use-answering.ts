// The answer to the question on show, from its first keystroke to the stored attempt.
import {
  answerDraftSchema,
  answerInDraft,
  keysStillMeant,
  toggled,
  type Answer,
  type AnswerDraft,
  type QuestionContent,
} from '@aqb/domain';
import {
  discardDraft,
  saveUngradedAnswer,
  submitAnswer,
  type Attempt,
  type Question,
  type Run,
} from '@aqb/storage';

import { useAction } from '../../hooks/use-action';
import { useAfterImages } from '../../hooks/use-after-images';
import { useDraft } from '../../hooks/use-draft';
import { useStopwatch } from './use-stopwatch';

export interface StepProps {
  run: Run;
  question: Question;
  content: QuestionContent;
  attempt: Attempt | null;
}

export interface DraftAnswer {
  /** False for the moment in which a half-written answer is looked up. */
  loaded: boolean;
  answer: Answer;
  change: (parts: Answer) => void;
  struckKeys: string[];
  /** Strikes an option out, or brings it back. */
  strike: (key: string) => void;
  flagged: boolean;
  toggleFlag: () => void;
  secondsSoFar: () => number;
}

/** `stored` stands in until something is changed. */
export function useDraftAnswer(key: string, content: QuestionContent, stored?: AnswerDraft): DraftAnswer {
  const { loaded, value: draft = stored, set } = useDraft(key, answerDraftSchema);
  const lap = useStopwatch();
  const answer = answerInDraft(content, draft);
  const struckKeys = keysStillMeant(content, draft, draft?.struckKeys);
  const flagged = draft?.flagged ?? false;
  const secondsSoFar = () => Math.max(draft?.seconds ?? 0, stored?.seconds ?? 0) + lap();

  // What another type of question would use stays in the draft, in case the type is changed back.
  const keep = (parts: Answer, marks?: Partial<AnswerDraft>) =>
    set({
      answer: { ...draft?.answer, ...answer, ...parts },
      options: content.options,
      seconds: secondsSoFar(),
      struckKeys,
      flagged,
      ...marks,
    });

  return {
    loaded,
    answer,
    struckKeys,
    flagged,
    secondsSoFar,
    change: (parts) => keep(parts),
    strike: (struck) =>
      keep(
        { selectedKeys: answer.selectedKeys?.filter((picked) => picked !== struck) },
        { struckKeys: toggled(struckKeys, struck) },
      ),
    // Before the draft is in, this would save an empty answer over it.
    toggleFlag: () => loaded && keep({}, { flagged: !flagged }),
  };
}

export interface Answering extends DraftAnswer {
  /** These resolve to the attempt's id, or to undefined after a failure, which is shown and keeps the input. */
  submit: (answer?: Answer) => Promise<number | undefined>;
  saveUngraded: () => Promise<number | undefined>;
}

export function useAnswering({ run, question, content, attempt }: StepProps): Answering {
  // Kept by question and not by run, so what was written before a skip is there whenever it is next asked.
  const key = `answer:${question.id}`;
  const stored = attempt?.answer && {
    answer: attempt.answer,
    options: attempt.content?.options,
    seconds: attempt.durationSec,
  };
  const draft = useDraftAnswer(key, content, stored ?? undefined);
  const action = useAction();

  const store = (command: typeof submitAnswer, answer = draft.answer) =>
    action.run((database) => {
      const { versionId } = question;
      const submission = {
        runId: run.id,
        place: run.index,
        versionId,
        answer,
        durationSec: draft.secondsSoFar(),
      };
      return database.write(async (tx) => {
        await discardDraft(tx, key);
        return command(tx, submission);
      });
    });

  return {
    ...draft,
    submit: useAfterImages((answer?: Answer) => store(submitAnswer, answer)),
    saveUngraded: useAfterImages(() => store(saveUngradedAnswer)),
  };
}
