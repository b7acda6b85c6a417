// What is in Trash.
import { type Label, type RecordKind, TRASHABLE_KINDS, type TrashableKind } from '@aqb/domain';

import { readLabelled } from '../core/labels';
import type { Reader } from '../core/reader';
import { joinSql, raw, type Sql, sql } from '../core/sql';
import { DAY } from '../core/time';
import { ageInTrash, TRASH_TERM } from './ageing';
import { PARTS_IN_TRASH } from './parts';

export interface TrashEntry {
  id: number;
  kind: RecordKind;
  label: Label;
  deletedAt: number;
  daysLeft: number;
  /** How many would come back with it. */
  questionCount: number;
  /** The bank or workspace that it was in. */
  place: string | null;
  /** A bank or workspace around it that is in Trash too, and would come back with it. */
  deletedPlace: string | null;
}

export const IN_TRASH = raw('deleted AND NOT purged AND trashId IS NOT NULL');

const liveQuestionsIn = (banks: string) =>
  raw(`(SELECT count(*) FROM questions WHERE deleted = 0 AND bankId IN (${banks}))`);

/** Each entry's records by kind, with where they were and how many questions they stand for. */
const HELD: Record<TrashableKind, { bankId: string; workspaceId: string; questions: Sql }> = {
  workspaces: {
    bankId: 'NULL',
    workspaceId: 'NULL',
    questions: liveQuestionsIn('SELECT id FROM banks WHERE workspaceId = it.id AND deleted = 0'),
  },
  banks: { bankId: 'NULL', workspaceId: 'workspaceId', questions: liveQuestionsIn('it.id') },
  folders: { bankId: 'bankId', workspaceId: 'NULL', questions: raw('0') },
  questions: { bankId: 'bankId', workspaceId: 'NULL', questions: raw('1') },
  notes: { bankId: 'NULL', workspaceId: 'workspaceId', questions: raw('0') },
};

/** The latest first. */
export function listTrash(db: Reader): Promise<TrashEntry[]> {
  const held = TRASHABLE_KINDS.map((kind) => {
    const { bankId, workspaceId, questions } = HELD[kind];
    return sql`
      SELECT trashId, ${raw(bankId)} AS bankId, ${raw(workspaceId)} AS workspaceId, ${questions} AS questionCount
      FROM ${raw(kind)} AS it WHERE ${IN_TRASH}`;
  });
  return readLabelled(
    db,
    sql`
    SELECT trash.id, kind, label, deletedAt, questionCount,
      max(0, CAST((${TRASH_TERM + DAY - 1} - ${ageInTrash(db.host.now())}) / ${DAY} AS INTEGER)) AS daysLeft,
      coalesce(banks.name, workspaces.name) AS place,
      CASE WHEN workspaces.deleted AND workspaces.trashId IS NOT trash.id THEN workspaces.name
        WHEN banks.deleted AND banks.trashId IS NOT trash.id THEN banks.name END AS deletedPlace
    FROM (
      SELECT trashId, min(bankId) AS bankId, min(workspaceId) AS workspaceId, sum(questionCount) AS questionCount
      FROM (${joinSql([...held, PARTS_IN_TRASH], ' UNION ALL ')}) GROUP BY trashId
    ) AS held
    JOIN trash ON trash.id = held.trashId
    LEFT JOIN banks ON banks.id = held.bankId
    LEFT JOIN workspaces ON workspaces.id = coalesce(banks.workspaceId, held.workspaceId)
    ORDER BY trash.id DESC`,
  );
}
