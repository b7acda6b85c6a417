// AI grade, tutor and edit: each is paid for once, and what it brings is stored before it is shown.
import {
  AI_LIMITS,
  type AiReceipt,
  editPromptSchema,
  LIMITS,
  mediaIdsIn,
  parseOrRefuse,
  questionContentSchema,
  type QuestionSelection,
  Refusal,
  tutorQuestionSchema,
} from '@aqb/domain';
import {
  addTutorExchange,
  applyAiGrade,
  discardDraft,
  judgeAttempt,
  listTutorMessages,
  mediaPath,
  readAttempt,
  readDraft,
  readQuestions,
  saveDraft,
  selectedIds,
  type Database,
  type Transaction,
} from '@aqb/storage';
import { z } from 'zod';

import { requestEdit, requestGrade, requestTutorReply } from '../api/ai';
import { uploadMedia } from '../api/media';
import { updateAccount } from '../stores/account';

/** The request's id is stored until its reply is, so asking the same again, even after a kill, costs nothing more. */
async function payOnce<Body, Reply extends AiReceipt>(
  database: Database,
  request: (body: Body & { requestId: string }) => Promise<Reply>,
  body: Body,
  keep: (tx: Transaction, reply: Reply) => Promise<void>,
): Promise<void> {
  const key = `paid:${await database.host.sha256(new TextEncoder().encode(JSON.stringify(body)))}`;
  const requestId = await database.write(async (tx) => {
    const id = z.string().safeParse(await readDraft(tx, key)).data ?? tx.host.newUuid();
    await saveDraft(tx, key, id);
    return id;
  });
  const reply = await request({ ...body, requestId });
  updateAccount({ balance: reply.balance });
  await database.write(async (tx) => {
    await keep(tx, reply);
    await discardDraft(tx, key);
  });
}

/** An attempt as the AI is shown it. Its images go ahead. */
async function presentAttempt(database: Database, attemptId: number) {
  const attempt = await database.read((db) => readAttempt(db, attemptId));
  if (!attempt?.content || !attempt.answer) throw new Refusal('This attempt cannot be read.');
  const shown = { question: attempt.content, answer: attempt.answer };
  for (const id of mediaIdsIn(JSON.stringify(shown))) {
    if (await database.host.files.exists(mediaPath(id))) await uploadMedia(id, 'ai');
  }
  return shown;
}

export async function gradeWithAi(database: Database, attemptId: number): Promise<void> {
  await payOnce(database, requestGrade, await presentAttempt(database, attemptId), async (tx, reply) => {
    const verdict = (await readAttempt(tx, attemptId))?.verdict;
    await applyAiGrade(tx, attemptId, reply);
    // A verdict that the learner set while waiting still stands.
    if (verdict && verdict !== 'ungraded') await judgeAttempt(tx, attemptId, verdict);
  });
}

export async function askTutor(database: Database, attemptId: number, typed: string): Promise<void> {
  const message = parseOrRefuse(tutorQuestionSchema, typed);
  const thread = await database.read((db) => listTutorMessages(db, attemptId));
  const history = thread.slice(-AI_LIMITS.tutorHistory).map(({ role, text }) => ({ role, text }));
  const body = { ...(await presentAttempt(database, attemptId)), history, message };
  await payOnce(database, requestTutorReply, body, (tx, reply) =>
    addTutorExchange(tx, attemptId, message, reply),
  );
}

/** A preview has been paid for, so it is kept as a draft until it is accepted or discarded. */
export const editPreviewKey = (workspaceId: number): string => `ai-edit:${workspaceId}`;

export const editPreviewSchema = z.object({
  prompt: z.string(),
  sample: z.boolean(),
  /** Questions for which the AI gave nothing usable, and which cost nothing. */
  failed: z.number(),
  edits: z.array(
    z.object({
      id: z.number(),
      versionId: z.number(),
      before: questionContentSchema,
      after: questionContentSchema,
    }),
  ),
});
export type EditPreview = z.infer<typeof editPreviewSchema>;

export async function previewAiEdit(
  database: Database,
  workspaceId: number,
  selection: QuestionSelection,
  typed: string,
): Promise<void> {
  const prompt = parseOrRefuse(editPromptSchema, typed);
  const chosen = await database.read(async (db) => {
    const ids = await selectedIds(db, selection);
    if (ids.length > LIMITS.editedQuestions)
      throw new Refusal(`Choose at most ${LIMITS.editedQuestions} questions.`);
    return (await readQuestions(db, ids)).flatMap(({ id, versionId, content }) =>
      content ? { id, versionId, before: content } : [],
    );
  });
  const questions = chosen.map(({ id, before }) => ({ questionId: String(id), content: before }));
  await payOnce(database, requestEdit, { prompt, questions }, (tx, { diffs, failedIds, sample }) => {
    const edits = chosen.flatMap((question) => {
      const diff = diffs.find(({ questionId }) => questionId === String(question.id));
      return diff && JSON.stringify(diff.after) !== JSON.stringify(diff.before)
        ? { ...question, after: diff.after }
        : [];
    });
    const preview: EditPreview = { prompt, sample, failed: failedIds.length, edits };
    return saveDraft(tx, editPreviewKey(workspaceId), preview);
  });
}
