// AI edit: proposes a new version of each question. Nothing is applied here.
import {
  editPrice,
  markdownFieldsOf,
  questionProblems,
  tidyContent,
  type EditReply,
  type EditRequest,
  type QuestionContent,
} from '@aqb/domain';
import pLimit from 'p-limit';

import { ModelFailure } from '../../providers/model/types';
import type { Backend } from '../backend';
import { runPaidCall } from './paid-call';

const AT_ONCE = 4;

/** Whatever is linked as a stored image, well formed or not. */
const imagesOf = (content: QuestionContent): string[] =>
  markdownFieldsOf(content).flatMap((field) => field.match(/\]\(media:[^)\s]*/g) ?? []);

/** A valid question, with no image that the model made up or miscopied. */
function isUsable(before: QuestionContent, after: QuestionContent): boolean {
  const known = new Set(imagesOf(before));
  return questionProblems(after).length === 0 && imagesOf(after).every((image) => known.has(image));
}

async function proposeEdits({ model }: Backend, { prompt, questions }: EditRequest) {
  const inTurn = pLimit(AT_ONCE);
  async function propose({ questionId, content: before }: EditRequest['questions'][number]) {
    try {
      const after = tidyContent(await model.edit(before, prompt));
      return isUsable(before, after) ? [{ questionId, before, after }] : [];
    } catch (error) {
      // One bad reply costs one question. A model that is down ends the whole call.
      if (error instanceof ModelFailure && ['malformed', 'cutOff'].includes(error.kind)) return [];
      inTurn.clearQueue();
      throw error;
    }
  }
  const diffs = (await Promise.all(questions.map((question) => inTurn(propose, question)))).flat();
  if (diffs.length === 0) throw new ModelFailure('malformed');
  const edited = new Set(diffs.map(({ questionId }) => questionId));
  return { diffs, failedIds: questions.map(({ questionId }) => questionId).filter((id) => !edited.has(id)) };
}

export const editQuestions = (backend: Backend, userId: string, request: EditRequest): Promise<EditReply> =>
  runPaidCall(backend, {
    userId,
    request,
    reason: 'edit',
    price: editPrice(request.questions.length),
    async work() {
      const result = await proposeEdits(backend, request);
      return { result, earned: editPrice(result.diffs.length) };
    },
  });
