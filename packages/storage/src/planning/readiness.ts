// How ready the learner is for a plan's exam, and where they are weakest.
import {
  type ExpectedScores,
  expectedScores,
  type Memory,
  type Pause,
  type PlannedQuestion,
  type PracticeSource,
  weakestOf,
} from '@aqb/domain';

import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import type { Database } from '../database/database';
import { patientReader } from '../database/jobs';
import { readMemoryModel } from '../derived/progress';
import { listFolders } from '../library/folders';
import { askable, type Plan, scheduleOf } from './plans';
import { countAnswers } from './today';

export interface WeakSpot {
  kind: 'folder' | 'tag';
  name: string;
  seen: number;
  /** Questions whose last answer was not right. */
  missed: number;
  /** For practising it. */
  source: PracticeSource;
}

export interface Readiness {
  questions: number;
  seen: number;
  answers: number;
  /** Null until there are enough answers. */
  scores: ExpectedScores | null;
  weakest: WeakSpot[];
}

type Row = [id: number, folderId: number | null, lastDay: number | null, ...memory: number[]];
type Question = PlannedQuestion & { id: number; folderId: number | null };

const PAGE = 5_000;

async function readQuestions(db: Reader, { bankIds }: Plan, pause?: Pause): Promise<Question[]> {
  const questions: Question[] = [];
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: Row[] = await db.json(sql`
      SELECT json_group_array(json_array(id, folderId, lastDay, stability, difficulty, lastResult = 'right', rightAtFirst)) FROM (
        SELECT * FROM questions NOT INDEXED WHERE id > ${after} AND ${askable(bankIds)} ORDER BY id LIMIT ${PAGE})`);
    for (const [id, folderId, day, stability = 0, difficulty = 0, right, rightAtFirst] of rows) {
      const memory = day === null ? null : { day, stability, difficulty, right: right === 1 };
      questions.push({ id, folderId, memory, rightAtFirst: rightAtFirst === 1 });
    }
    after = rows[PAGE - 1]?.[0];
    await pause?.();
  }
  return questions;
}

type Group = Omit<WeakSpot, 'missed' | 'seen'> & { questionIds: number[] };

/** A folder stands for its own questions, so that a weak section does not list its chapter too. */
async function listFolderGroups(db: Reader, plan: Plan, questions: readonly Question[]): Promise<Group[]> {
  const members = new Map<number | null, number[]>();
  for (const { id, folderId } of questions)
    (members.get(folderId) ?? members.set(folderId, []).get(folderId))?.push(id);
  const groups: Group[] = [];
  for (const bankId of plan.bankIds) {
    const folders = await listFolders(db, bankId);
    const byId = new Map(folders.map((folder) => [folder.id, folder]));
    const uses = new Map<string, number>();
    for (const { name } of folders) uses.set(name, (uses.get(name) ?? 0) + 1);
    for (const { id: folderId, parentId, name } of folders) {
      // Headings from a file are long, so the parent is named only to tell two folders apart.
      const parent = uses.get(name) === 1 ? undefined : byId.get(parentId ?? 0);
      groups.push({
        kind: 'folder',
        name: [parent?.name, name].filter(Boolean).join(' › '),
        source: { workspaceId: plan.workspaceId, bankId, folderId },
        questionIds: members.get(folderId) ?? [],
      });
    }
  }
  return groups;
}

/** A tag is listed for each bank apart, as a run draws on one bank or on all. */
async function listTagGroups(db: Reader, { workspaceId, bankIds }: Plan): Promise<Group[]> {
  const rows = await db.all<{ tagId: number; bankId: number; name: string; bank: string; ids: string }>(sql`
    SELECT tagId, bankId, tags.name, (SELECT name FROM banks WHERE id = bankId) AS bank, json_group_array(questionId) AS ids
    FROM tags JOIN questionTags ON tagId = tags.id AND questionTags.deleted = 0 JOIN questions ON questions.id = questionId
    WHERE tags.deleted = 0 AND ${askable(bankIds)} AND lastDay IS NOT NULL GROUP BY tagId, bankId`);
  return rows.map(({ tagId, bankId, name, bank, ids }) => ({
    kind: 'tag',
    name: bankIds.length > 1 ? `${name} in ${bank}` : name,
    source: { workspaceId, bankId, tagIds: [tagId] },
    questionIds: JSON.parse(ids) as number[],
  }));
}

/** Takes its turn with other work a page at a time, so it is no live query. */
export async function readReadiness(
  database: Database,
  plan: Plan,
  today: string,
  pause?: Pause,
): Promise<Readiness> {
  const db = patientReader(database);
  const model = await readMemoryModel(db);
  const schedule = scheduleOf(plan, today);
  const questions = await readQuestions(db, plan, pause);
  const answers = await countAnswers(db, plan.bankIds, sql`TRUE`);
  const answeredToday = await countAnswers(db, plan.bankIds, sql`day = ${today}`);
  const scores = await expectedScores(model, schedule, questions, { answers, answeredToday }, pause);

  const memories = new Map<number, Memory>();
  for (const { id, memory } of questions) if (memory) memories.set(id, memory);
  const groups = scores ? [await listFolderGroups(db, plan, questions), await listTagGroups(db, plan)] : [];
  const weakest = groups.flatMap((ofOneKind) => weakestOf(model, schedule.today, ofOneKind, memories));
  return { questions: questions.length, seen: memories.size, answers, scores, weakest };
}
