// Puts a paid reply where the learner will see it, however late it comes and whatever they have done since.
import { aiGrade, type EditReply, type GradeReply, type RequestState, type TutorReply } from '@aqb/domain';

import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { applyAiGrade, readAttempt } from '../practice/attempts';
import { addTutorExchange } from '../practice/tutor';
import { editPreviewKey, saveEditPreview } from './edit-previews';
import { type PaidRequest, readPaidRequest, removePaidRequest } from './paid-requests';

const isSame = (left: unknown, right: unknown) => JSON.stringify(left) === JSON.stringify(right);

async function keepGrade(tx: Transaction, request: PaidRequest<'grade'>, reply: GradeReply): Promise<void> {
  const { subjectId: id, details, status } = request;
  const attempt = await readAttempt(tx, id);
  if (!attempt) return;
  const ungraded = attempt.verdict === 'ungraded';
  // After Cancel the learner may be rewriting the answer, so the grade must not end the question.
  const fits =
    isSame([attempt.content, attempt.answer], [details.question, details.answer]) &&
    attempt.aiFeedback === null &&
    !(ungraded && status === 'cancelled');
  if (!fits) {
    const message = `Grade this answer: ${details.answer.typedAnswer ?? '(handwriting or photos)'}`;
    await addTutorExchange(tx, id, message, {
      ...reply,
      text: `**Score ${reply.score}**\n\n${reply.feedback}`,
    });
  } else if (ungraded) {
    await applyAiGrade(tx, id, reply);
  } else {
    // A verdict that the learner set meanwhile stands, as if it had overridden this grade.
    const firstGrade = JSON.stringify(aiGrade(reply.score));
    await tx.update('attempts', sql`id = ${id}`, {
      firstGrade,
      aiFeedback: reply.feedback,
      aiSample: reply.sample,
    });
  }
}

async function keepTutorReply(
  tx: Transaction,
  request: PaidRequest<'tutor'>,
  reply: TutorReply,
): Promise<void> {
  const { subjectId, details } = request;
  if (await readAttempt(tx, subjectId)) await addTutorExchange(tx, subjectId, details.message, reply);
}

function keepEdits(tx: Transaction, request: PaidRequest<'edit'>, { diffs, sample, failure }: EditReply) {
  const { prompt, chosen } = request.details;
  const diffOf = (id: number) => diffs.find(({ questionId }) => questionId === String(id));
  const edits = chosen.flatMap((question) => {
    const diff = diffOf(question.id);
    return diff && !isSame(diff.before, diff.after) ? { ...question, after: diff.after } : [];
  });
  const unedited = chosen.filter(({ id }) => !diffOf(id)).map(({ before }) => before.stem);
  const key = editPreviewKey(request.subjectId, request.id);
  return saveEditPreview(tx, { key, prompt, sample, edits, declined: [], unedited, failure });
}

/** Resolves to the request as it last stood, or to undefined if its reply has been kept already. */
export async function keepReply(tx: Transaction, id: string, reply: NonNullable<RequestState['reply']>) {
  const request = await readPaidRequest(tx, id);
  if (!request) return undefined;
  await removePaidRequest(tx, id);
  if (request.kind === 'grade' && 'score' in reply) await keepGrade(tx, request, reply);
  if (request.kind === 'tutor' && 'text' in reply) await keepTutorReply(tx, request, reply);
  if (request.kind === 'edit' && 'diffs' in reply) await keepEdits(tx, request, reply);
  return request;
}
