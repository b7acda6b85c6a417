// Changes the order of a bank's questions, moving as few of the others as it can.
import { type QuestionSelection, Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { allOf, listOf, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { POSITION_GAP } from './questions';
import { selectedIds } from './selection';

export type Spot = 'start' | 'end' | { before: number } | { after: number };

interface Placed {
  id: number;
  position: number;
}

/** Once neighbours have to give way, enough of them do that the next few moves fit as well. */
const ROOMY_GAP = 16;

const lastOf = (db: Reader, where: Sql) =>
  db.first<Placed>(
    sql`SELECT id, position FROM questions WHERE ${where} ORDER BY position DESC, id DESC LIMIT 1`,
  );

/** Of the questions that stay where they are, the one that comes just before the spot. */
async function leaderAt(db: Reader, staying: Sql, spot: Spot): Promise<Placed | undefined> {
  if (spot === 'start') return undefined;
  if (spot === 'end') return lastOf(db, staying);
  const named = await lastOf(db, sql`${staying} AND id = ${'before' in spot ? spot.before : spot.after}`);
  if (!named) throw new Refusal('Choose a question of the same bank that is not among those being moved.');
  return 'after' in spot
    ? named
    : lastOf(db, sql`${staying} AND (position, id) < (${named.position}, ${named.id})`);
}

/** The positions between which `count` questions fit after `leader`, once those that `giveWay` follow them. */
async function findRoom(db: Reader, staying: Sql, leader: Placed | undefined, count: number) {
  const following = allOf(staying, leader && sql`(position, id) > (${leader.position}, ${leader.id})`);
  for (let limit = 16; ; limit *= 8) {
    const followers = await db.all<Placed>(
      sql`SELECT id, position FROM questions WHERE ${following} ORDER BY position, id LIMIT ${limit}`,
    );
    const floor = leader?.position ?? (followers[0]?.position ?? 0) - (count + 1) * POSITION_GAP;
    const stays = followers.findIndex(
      ({ position }, index) => position - floor > (count + index) * (index === 0 ? 1 : ROOMY_GAP),
    );
    if (stays >= 0) return { floor, ceiling: followers[stays]?.position, giveWay: followers.slice(0, stays) };
    if (followers.length < limit) return { floor, ceiling: undefined, giveWay: followers };
  }
}

/** Gathers the chosen questions of one bank at a spot in its order. Resolves to how many there were. */
export async function reorderQuestions(
  tx: Transaction,
  selection: QuestionSelection,
  spot: Spot,
): Promise<number> {
  const ids = await selectedIds(tx, selection);
  const [bankId, otherBankId] = await tx.column<number>(
    sql`SELECT DISTINCT +bankId FROM questions WHERE id IN ${listOf(ids)}`,
  );
  if (bankId === undefined) return 0;
  if (otherBankId !== undefined) throw new Refusal('Choose questions from one bank to reorder them.');

  const staying = sql`bankId = ${bankId} AND deleted = 0 AND id NOT IN ${listOf(ids)}`;
  const { floor, ceiling, giveWay } = await findRoom(
    tx,
    staying,
    await leaderAt(tx, staying, spot),
    ids.length,
  );
  const moving = ids.concat(giveWay.map(({ id }) => id));
  const gap = ceiling === undefined ? POSITION_GAP : Math.floor((ceiling - floor) / (moving.length + 1));
  await tx.updateEach(
    'questions',
    moving.map((id, index) => ({ id, position: floor + (index + 1) * gap })),
  );
  return ids.length;
}
