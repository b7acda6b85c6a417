// The drafts of an import: kept on disk while they are reviewed, then added all at once.
import { type LooseQuestion, questionProblems, Refusal, tidyContent } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { inBatches, raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { discardDraft } from '../core/drafts';
import { createBank } from '../library/banks';
import { addQuestions } from '../library/questions';
import { markDuplicates } from './duplicates';
import {
  correctionKey,
  forgetDrafts,
  importInReview,
  type ImportTarget,
  saveTarget,
  targetOfImport,
} from './jobs';
import { draftsInBatches, type Payload, payloadOf, questionOf } from './payload';

export interface NewImportDraft {
  question: LooseQuestion;
  /** Why it cannot be added as it is. One that has none must be valid. */
  problem?: string;
  sheet?: string;
  line?: number;
}

export interface ImportDraft {
  id: number;
  question: LooseQuestion;
  accepted: boolean;
  /** The target bank has it already. */
  duplicate: boolean;
  problem: string | null;
  sheet: string | null;
  line: number | null;
}

/** Told the share done between batches. It may wait, or throw to cancel. */
type Checkpoint = (done: number) => void | Promise<void>;

/** Hands a job its drafts and makes it ready for review. */
export async function stageDrafts(
  tx: Transaction,
  importId: number,
  drafts: readonly NewImportDraft[],
  checkpoint?: Checkpoint,
): Promise<void> {
  let staged = 0;
  for (const batch of inBatches(drafts)) {
    await checkpoint?.(staged / drafts.length);
    const firstId = 1 + (await tx.count(sql`SELECT max(id) FROM draftQuestions`));
    const payloads = batch.map(({ question, line = null, sheet = null }) => payloadOf(question, line, sheet));
    // Two statements, so that SQLite need not look inside each payload.
    await tx.run(sql`
      INSERT INTO draftQuestions (id, importId, accepted, payload)
      SELECT ${firstId} + key, ${importId}, TRUE, value FROM json_each(${JSON.stringify(payloads)})`);
    const problems = batch.flatMap(({ problem }, index) => (problem ? [[firstId + index, problem]] : []));
    await tx.run(sql`
      UPDATE draftQuestions SET accepted = FALSE, problem = item.value ->> 1
      FROM json_each(${JSON.stringify(problems)}) AS item WHERE draftQuestions.id = item.value ->> 0`);
    staged += batch.length;
  }
  await tx.run(sql`UPDATE importJobs SET status = 'ready', error = NULL WHERE id = ${importId}`);
  await markDuplicates(tx, importId);
}

const GROUPS = { all: 'TRUE', problems: 'problem IS NOT NULL', duplicates: 'duplicate' };
export type DraftGroup = keyof typeof GROUPS;

export async function listImportDrafts(
  db: Reader,
  importId: number,
  group: DraftGroup,
  page: { after?: { id: number }; limit: number },
): Promise<ImportDraft[]> {
  type Row = Omit<ImportDraft, 'question' | 'accepted' | 'duplicate'> & {
    payload: string;
    accepted: number;
    duplicate: number;
  };
  const rows = await db.all<Row>(sql`
    SELECT id, payload, accepted, duplicate, problem, payload ->> 9 AS line, payload ->> 10 AS sheet FROM draftQuestions
    WHERE importId = ${importId} AND id > ${page.after?.id ?? 0} AND ${raw(GROUPS[group])}
    ORDER BY id LIMIT ${page.limit}`);
  return rows.map(({ payload, accepted, duplicate, ...row }) => ({
    ...row,
    question: questionOf(JSON.parse(payload) as Payload),
    accepted: accepted === 1,
    duplicate: duplicate === 1,
  }));
}

export async function readImportDraft(db: Reader, importId: number, id: number): Promise<ImportDraft | null> {
  const [draft] = await listImportDrafts(db, importId, 'all', { after: { id: id - 1 }, limit: 1 });
  return draft?.id === id ? draft : null;
}

export type DraftCounts = Record<DraftGroup | 'accepted', number>;

export const countImportDrafts = (db: Reader, importId: number): Promise<DraftCounts> =>
  db.json(sql`
    SELECT json_object('all', count(*), 'problems', count(problem), 'duplicates', total(duplicate), 'accepted', total(accepted))
    FROM draftQuestions WHERE importId = ${importId}`);

/** Corrections that were typed but not saved, which adding the drafts would lose. */
export const countUnsavedCorrections = (db: Reader, importId: number): Promise<number> =>
  db.count(sql`SELECT count(*) FROM drafts WHERE key LIKE ${correctionKey(importId, '%')}`);

/** Accepts or drops one draft, or a whole group. A draft with a problem stays out. */
export async function acceptDrafts(
  tx: Transaction,
  importId: number,
  which: number | DraftGroup,
  accepted: boolean,
): Promise<void> {
  await tx.run(sql`
    UPDATE draftQuestions SET accepted = ${accepted}
    WHERE importId = ${importId} AND problem IS NULL AND accepted <> ${accepted}
      AND ${typeof which === 'number' ? sql`id = ${which}` : raw(GROUPS[which])}`);
}

/** Saves the learner's correction, which clears the draft's problem and accepts it. */
export async function reviseDraft(
  tx: Transaction,
  importId: number,
  draftId: number,
  question: LooseQuestion,
): Promise<void> {
  await importInReview(tx, importId);
  const draft = await readImportDraft(tx, importId, draftId);
  if (!draft) throw new Refusal('That draft is gone.');
  const content = tidyContent(question);
  const [problem] = questionProblems(content);
  if (problem) throw new Refusal(problem.message);
  const payload = payloadOf({ ...question, ...content }, draft.line, draft.sheet);
  await tx.run(sql`
    UPDATE draftQuestions SET payload = ${JSON.stringify(payload)},
      accepted = accepted OR problem IS NOT NULL, problem = NULL
    WHERE id = ${draftId} AND importId = ${importId}`);
  await discardDraft(tx, correctionKey(importId, draftId));
  await markDuplicates(tx, importId, draftId);
}

export async function retargetImport(tx: Transaction, importId: number, target: ImportTarget): Promise<void> {
  await importInReview(tx, importId);
  await saveTarget(tx, importId, target);
  await markDuplicates(tx, importId);
}

/** "Add N": saves the accepted drafts, with their new bank if there is one, and forgets the rest. */
export async function applyImport(
  tx: Transaction,
  importId: number,
  checkpoint?: Checkpoint,
): Promise<{ bankId: number; count: number }> {
  const job = await importInReview(tx, importId);
  const accepted = sql`importId = ${importId} AND accepted`;
  const count = await tx.count(sql`SELECT count(*) FROM draftQuestions WHERE ${accepted}`);
  if (count === 0) throw new Refusal('Accept at least one question.');

  const target = targetOfImport(job);
  const place =
    'bankId' in target
      ? target
      : { bankId: await createBank(tx, job.workspaceId, target.newBankName), folderId: null };
  const firstId = await tx.nextId('questions');
  let added = 0;
  for await (const batch of draftsInBatches(tx, accepted)) {
    await checkpoint?.(added / count);
    // First, so that the questions reuse the drafts' room in the file.
    await tx.run(sql`
      DELETE FROM draftQuestions WHERE ${accepted} AND id BETWEEN ${batch[0]?.id ?? 0} AND ${batch.at(-1)?.id ?? 0}`);
    const questions = batch.map(({ question }) => question);
    added += (await addQuestions(tx, place, questions, { source: job.source, importId })).length;
  }
  await forgetDrafts(tx, importId);
  await tx.run(sql`
    UPDATE importJobs SET status = 'applied', newBankName = NULL, targetBankId = ${place.bankId},
      firstQuestionId = ${firstId}, addedCount = ${count}
    WHERE id = ${importId}`);

  const waiting = sql`SELECT id FROM importJobs WHERE status = 'ready' AND targetBankId = ${place.bankId}`;
  for (const otherId of await tx.column<number>(waiting)) await markDuplicates(tx, otherId);
  return { bankId: place.bankId, count };
}
