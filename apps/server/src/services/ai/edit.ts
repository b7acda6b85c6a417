// AI edit: proposes a new version of each question. Nothing is applied here.
import {
  editPrice,
  markdownFieldsOf,
  questionProblems,
  tidyContent,
  type AiReceipt,
  type EditReply,
  type EditRequest,
  type QuestionContent,
} from '@aqb/domain';
import pLimit from 'p-limit';

import { failedAs, ModelFailure, MOST_FAILURES_IN_A_ROW } from '../../providers/model/failures';
import type { Backend } from '../backend';
import { type CallControl, type Delivery, explainFailure, runPaidCall } from './paid-call';

const AT_ONCE = 4;

/** Whatever is linked as a stored image, well formed or not. */
const imagesOf = (content: QuestionContent): string[] =>
  markdownFieldsOf(content).flatMap((field) => field.match(/\]\(media:[^)\s]*/g) ?? []);

/** A valid question, with no image that the model made up or miscopied. */
function isUsable(before: QuestionContent, after: QuestionContent): boolean {
  const known = new Set(imagesOf(before));
  return questionProblems(after).length === 0 && imagesOf(after).every((image) => known.has(image));
}

/** A model trims what it copies, and that is no edit. */
const wording = (content: QuestionContent): string =>
  JSON.stringify(tidyContent(content), (_, value: unknown) =>
    typeof value === 'string' ? value.replace(/\s+$/gm, '').trim() : value,
  );

type Edits = Omit<EditReply, keyof AiReceipt>;

async function proposeEdits(
  backend: Backend,
  { prompt, questions }: EditRequest,
  { signal, keep }: CallControl<Edits>,
): Promise<Delivery<Edits>> {
  const proposals: (EditReply['diffs'][number] | undefined)[] = [];
  const failures: ModelFailure[] = [];
  let failuresInARow = 0;

  function delivery(failure: string): Delivery<Edits> {
    const diffs = proposals.filter((diff) => diff !== undefined);
    const failedIds = questions.filter((_, at) => !proposals[at]).map(({ questionId }) => questionId);
    const earned = editPrice(diffs.filter(({ before, after }) => after !== before).length);
    return { result: { diffs, failedIds, ...(failedIds.length > 0 && { failure }) }, earned };
  }

  async function propose({ questionId, content: before }: EditRequest['questions'][number], at: number) {
    if (failuresInARow >= MOST_FAILURES_IN_A_ROW) return;
    try {
      const edited = tidyContent(await backend.model.edit(before, prompt, signal));
      const after = wording(edited) === wording(before) ? before : edited;
      if (after !== before && !isUsable(before, after))
        throw new ModelFailure('malformed', 'the edited question is not valid');
      proposals[at] = { questionId, before, after };
      failuresInARow = 0;
      await keep(delivery('The server was interrupted.'));
    } catch (error) {
      if (!(error instanceof ModelFailure)) throw error;
      failures.push(error);
      // One bad reply costs one question. An endpoint that is down or stalls ends the rest.
      if (error.endsAllWork) failuresInARow = MOST_FAILURES_IN_A_ROW;
      else if (failedAs(error, 'slow', 'rejected')) failuresInARow++;
    }
  }

  const inTurn = pLimit(AT_ONCE);
  await Promise.all(questions.map((question, at) => inTurn(propose, question, at)));
  const failure = failures.find(({ endsAllWork }) => endsAllWork) ?? failures.at(-1);
  if (proposals.length === 0) throw failure;
  return delivery(failure ? explainFailure(backend, 'edit', failure) : '');
}

export const editQuestions = (backend: Backend, userId: string, request: EditRequest): Promise<EditReply> =>
  runPaidCall<Edits>(backend, {
    userId,
    request,
    reason: 'edit',
    price: editPrice(request.questions.length),
    work: (control) => proposeEdits(backend, request, control),
  });
