// Gives Trash entries, by name, to what sync or a restore has deleted.
import { isMergeable, type Label, summarizeRichText, TRASHABLE_KINDS, type TrashableKind } from '@aqb/domain';

import { idsWhere } from '../core/ids';
import { listOf, raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { openTrashEntry } from '../core/trash-entries';
import { readQuestion } from '../library/questions';
import { labelOfNote } from '../notes/notes';

const STEM_LENGTH = 80;

type File = (tx: Transaction, ids: number[], mostNamed: number) => Promise<void>;

async function fileTogether(tx: Transaction, kind: TrashableKind, ids: readonly number[], label: Label) {
  const trashId = await openTrashEntry(tx, kind, label);
  await tx.run(sql`UPDATE ${raw(kind)} SET trashId = ${trashId} WHERE id IN ${listOf(ids)}`);
}

const fileByName =
  (kind: TrashableKind): File =>
  async (tx, ids) => {
    const named = await tx.all<{ id: number; name: string }>(
      sql`SELECT id, name FROM ${raw(kind)} WHERE id IN ${listOf(ids)}`,
    );
    for (const { id, name } of named) await fileTogether(tx, kind, [id], { code: 'text', text: name });
  };

/** What shares its folder's stamp was deleted with it. Resolves to how many joined an entry. */
const joinFolderEntries = (tx: Transaction, kind: TrashableKind, parentColumn: string, ids: number[]) =>
  tx.run(sql`
    UPDATE ${raw(kind)} AS it SET trashId = holder.trashId FROM folders AS holder
    WHERE it.id IN ${listOf(ids)} AND it.trashId IS NULL AND holder.id = it.${raw(parentColumn)}
      AND holder.deletionAt = it.deletionAt AND holder.trashId IS NOT NULL`);

const fileFolders: File = async (tx, ids, mostNamed) => {
  const isInner = sql`EXISTS (
    SELECT 1 FROM folders AS holder WHERE holder.id = folders.parentId AND holder.deleted AND holder.deletionAt = folders.deletionAt)`;
  const unfiled = sql`id IN ${listOf(ids)} AND trashId IS NULL`;
  await fileByName('folders')(
    tx,
    await idsWhere(tx, 'folders', sql`${unfiled} AND NOT ${isInner}`),
    mostNamed,
  );
  while ((await joinFolderEntries(tx, 'folders', 'parentId', ids)) > 0);
  await fileByName('folders')(tx, await idsWhere(tx, 'folders', unfiled), mostNamed);
};

async function labelOfQuestions(tx: Transaction, ids: readonly number[]): Promise<Label> {
  const only = ids.length === 1 ? await readQuestion(tx, ids[0] as number) : null;
  return only?.content
    ? { code: 'text', text: summarizeRichText(only.content.stem, STEM_LENGTH) }
    : { code: 'questionsInTrash', count: ids.length };
}

const fileQuestions: File = async (tx, ids, mostNamed) => {
  await joinFolderEntries(tx, 'questions', 'folderId', ids);
  const groups = await tx.json<number[][]>(sql`
    SELECT json_group_array(json(ids)) FROM (
      SELECT json_group_array(id) AS ids FROM questions WHERE id IN ${listOf(ids)} AND trashId IS NULL GROUP BY deletionAt, bankId)`);
  for (const group of groups.flatMap((each) => (each.length > mostNamed ? [each] : each.map((id) => [id]))))
    await fileTogether(tx, 'questions', group, await labelOfQuestions(tx, group));
};

const fileNotes: File = async (tx, ids) => {
  for (const id of ids) await fileTogether(tx, 'notes', [id], await labelOfNote(tx, id));
};

const FILING: Partial<Record<TrashableKind, File>> = {
  folders: fileFolders,
  questions: fileQuestions,
  notes: fileNotes,
};

/**
 * Files those of these records that are deleted, and takes the others out of Trash. A delete from elsewhere gets
 * its 30 days here too, as this device may hold work that the other never saw. Up to `mostNamed` questions of a
 * bank get an entry each, and more share one.
 */
export async function fileInTrash(
  tx: Transaction,
  changed: Partial<Record<TrashableKind, number[]>>,
  mostNamed = 1,
): Promise<void> {
  for (const kind of TRASHABLE_KINDS) {
    const ids = changed[kind] ?? [];
    if (ids.length === 0) continue;
    const among = sql`id IN ${listOf(ids)}`;
    const isRemoved = raw(isMergeable(kind) ? 'deleted AND mergedIntoId IS NULL' : 'deleted');
    await tx.run(
      sql`UPDATE ${raw(kind)} SET trashId = NULL WHERE ${among} AND trashId IS NOT NULL AND NOT (${isRemoved})`,
    );
    const unfiled = await idsWhere(
      tx,
      kind,
      sql`${among} AND ${isRemoved} AND NOT purged AND trashId IS NULL`,
    );
    if (unfiled.length > 0) await (FILING[kind] ?? fileByName(kind))(tx, unfiled, mostNamed);
  }
}
