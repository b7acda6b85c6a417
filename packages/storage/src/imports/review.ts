// The drafts of an import while they are reviewed: listing, ticking, correcting, splitting and joining them.
import {
  joinedQuestions,
  type LooseQuestion,
  looseQuestionSchema,
  questionProblems,
  Refusal,
  tidyContent,
} from '@aqb/domain';

import { discardDraft, readDraft } from '../core/drafts';
import type { Reader } from '../core/reader';
import { joinSql, raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { compareDraft } from './comparison';
import { type DraftOrigin, draftsOfFiles, type ImportDraft, rowOfDraft, selectDrafts } from './draft-rows';
import { correctionKey, finishImport, importInReview, readImport } from './jobs';
import { noteDismissed, replaceDrafts } from './staging';

/** A draft that waits to be fixed. One that the bank has already needs no fixing. */
export const HELD = `problem IS NOT NULL AND relation IS NOT 'duplicate'`;

const GROUPS = {
  all: `relation IS NOT 'gone'`,
  problems: HELD,
  new: 'relation IS NULL AND problem IS NULL',
  changed: `relation IN ('changed', 'conflict')`,
  duplicates: `relation IN ('duplicate', 'repeat')`,
  gone: `relation = 'gone'`,
};
export type DraftGroup = keyof typeof GROUPS;

/** What "Add" would do with the ticked drafts. */
export const TICKED = {
  toAdd: `accepted AND coalesce(relation, 'repeat') IN ('duplicate', 'repeat')`,
  toUpdate: `accepted AND ${GROUPS.changed}`,
  toRemove: `accepted AND ${GROUPS.gone}`,
};

const inGroup = (importId: number, group: DraftGroup) =>
  sql`importId = ${importId} AND ${raw(GROUPS[group])}`;

export const listImportDrafts = (
  db: Reader,
  importId: number,
  group: DraftGroup,
  page: { after?: { id: number }; limit: number },
): Promise<ImportDraft[]> =>
  selectDrafts(db, sql`${inGroup(importId, group)} AND id > ${page.after?.id ?? 0}`, page.limit);

export const readImportDraft = async (
  db: Reader,
  importId: number,
  id: number,
): Promise<ImportDraft | null> =>
  (await selectDrafts(db, sql`importId = ${importId} AND id = ${id}`, 1))[0] ?? null;

export const draftBefore = async (db: Reader, importId: number, id: number): Promise<ImportDraft | null> =>
  readImportDraft(
    db,
    importId,
    await db.count(sql`SELECT max(id) FROM draftQuestions WHERE importId = ${importId} AND id < ${id}`),
  );

/** The draft that a line of a file lies in, or else the first draft. */
export const draftIdAt = (
  db: Reader,
  importId: number,
  { file = 0, sheet, line = 0 }: DraftOrigin,
): Promise<number | null> =>
  db.value(sql`
    SELECT coalesce(max(id) FILTER (
      WHERE coalesce(details ->> 'file', 0) = ${file} AND details ->> 'sheet' IS ${sheet ?? null} AND line <= ${line}), min(id))
    FROM draftQuestions WHERE ${inGroup(importId, 'all')}`);

export type DraftCounts = Record<DraftGroup | keyof typeof TICKED, number>;

export function countImportDrafts(db: Reader, importId: number): Promise<DraftCounts> {
  const counts = Object.entries({ ...GROUPS, ...TICKED }).map(([name, where]) =>
    raw(`'${name}', count(*) FILTER (WHERE ${where})`),
  );
  return db.json(
    sql`SELECT json_object(${joinSql(counts)}) FROM draftQuestions WHERE importId = ${importId}`,
  );
}

/** Corrections that were typed but not saved, and that "Add" would lose. Held drafts keep theirs. */
export const countUnsavedCorrections = (db: Reader, importId: number): Promise<number> =>
  db.count(sql`SELECT count(*) FROM drafts WHERE ${correctionsNotHeld(importId)}`);

export const correctionsNotHeld = (importId: number) => sql`
  key LIKE ${correctionKey(importId, '%')} AND key NOT IN (
    SELECT replace(${correctionKey(importId, '%')}, '%', id) FROM draftQuestions WHERE ${inGroup(importId, 'problems')})`;

/** Ticks or unticks one draft, or a group. A draft with a problem stays out, and "all" spares the learner's own edits. */
export async function acceptDrafts(
  tx: Transaction,
  importId: number,
  which: number | DraftGroup,
  accepted: boolean,
): Promise<void> {
  await tx.run(sql`
    UPDATE draftQuestions SET accepted = ${accepted}
    WHERE importId = ${importId} AND problem IS NULL AND accepted <> ${accepted}
      AND ${typeof which === 'number' ? sql`id = ${which}` : raw(`${GROUPS[which]} AND (accepted OR relation IS NOT 'conflict')`)}`);
}

async function existingDraft(db: Reader, importId: number, id: number): Promise<ImportDraft> {
  const draft = await readImportDraft(db, importId, id);
  if (!draft || draft.relation === 'gone') throw new Refusal('That draft is gone.');
  return draft;
}

/** With the learner's correction, if one was typed but not saved. */
const latestTextOf = async (db: Reader, importId: number, draft: ImportDraft): Promise<LooseQuestion> =>
  looseQuestionSchema.safeParse(await readDraft(db, correctionKey(importId, draft.id))).data ??
  draft.question;

async function deleteRow(tx: Transaction, importId: number, id: number): Promise<void> {
  await tx.run(sql`DELETE FROM draftQuestions WHERE id = ${id} AND importId = ${importId}`);
  await discardDraft(tx, correctionKey(importId, id));
}

async function saveRow(tx: Transaction, importId: number, draft: ImportDraft): Promise<void> {
  await deleteRow(tx, importId, draft.id);
  await tx.insertRows('draftQuestions', [rowOfDraft(importId, draft)]);
}

/** Review ends with the last draft that "Add" left behind. */
export async function discardImportDraft(tx: Transaction, importId: number, id: number): Promise<void> {
  const draft = await readImportDraft(tx, importId, id);
  if (!draft) return;
  await noteDismissed(tx, importId, draft);
  await deleteRow(tx, importId, id);
  const isEmpty = !(await tx.first(sql`SELECT 1 FROM draftQuestions WHERE importId = ${importId} LIMIT 1`));
  if (isEmpty && (await readImport(tx, importId))?.appliedBefore) await finishImport(tx, importId);
}

/** Saves the learner's correction, which clears the draft's problem and accepts it. */
export async function reviseDraft(
  tx: Transaction,
  importId: number,
  draftId: number,
  revised: LooseQuestion,
): Promise<void> {
  const job = await importInReview(tx, importId);
  const draft = await existingDraft(tx, importId, draftId);
  const { tags, folder, reference, paused } = revised;
  const question = { ...tidyContent(revised), tags, folder, reference, paused };
  const [problem] = questionProblems(question);
  if (problem) throw new Refusal(problem.message);
  const sameStem = sql`importId = ${importId} AND id <> ${draftId} AND ${raw(GROUPS.new)} AND instr(content, ${JSON.stringify(question.stem)})`;
  const accepted = draft.accepted || (!!draft.problem && (draft.relation ?? 'changed') === 'changed');
  const edited = { ...draft, question, accepted, edited: true, problem: null };
  await saveRow(tx, importId, await compareDraft(tx, job, edited, await selectDrafts(tx, sameStem, 1_000)));
}

/** Marks the one correct option of a draft that came without a key. */
export async function setDraftKey(
  tx: Transaction,
  importId: number,
  draftId: number,
  key: string,
): Promise<void> {
  const question = await latestTextOf(tx, importId, await existingDraft(tx, importId, draftId));
  await reviseDraft(tx, importId, draftId, { ...question, correctKeys: [key] });
}

/** Makes one draft of this and the one before it. Resolves to that draft's id. */
export async function joinDraftToPrevious(
  tx: Transaction,
  importId: number,
  draftId: number,
  shown: LooseQuestion,
): Promise<number> {
  const { line, lastLine = line } = await existingDraft(tx, importId, draftId);
  const previous = await draftBefore(tx, importId, draftId);
  if (!previous) throw new Refusal('There is no draft before this one.');
  const first = await latestTextOf(tx, importId, previous);
  const question = { ...first, ...joinedQuestions(first, shown) };
  await discardImportDraft(tx, importId, draftId);
  await saveRow(tx, importId, {
    ...previous,
    question,
    lastLine,
    edited: true,
    accepted: false,
    problem: { code: 'invalid' },
  });
  return previous.id;
}

/** Makes two held copies of a draft, for the learner to cut each down. Resolves to the first one's id. */
export async function splitDraft(
  tx: Transaction,
  importId: number,
  draftId: number,
  shown: LooseQuestion,
): Promise<number> {
  const job = await importInReview(tx, importId);
  const whole = await existingDraft(tx, importId, draftId);
  const first: ImportDraft = {
    ...whole,
    id: 0,
    question: shown,
    edited: true,
    accepted: false,
    problem: { code: 'split' },
  };
  const second = { ...first, externalId: undefined, history: undefined };
  await discardDraft(tx, correctionKey(importId, draftId));
  const drafts = (await draftsOfFiles(tx, importId)).flatMap((draft) =>
    draft.id === draftId ? [first, second] : draft,
  );
  await replaceDrafts(tx, job, drafts);
  return first.id;
}
