// Keeps the text that lost a conflict, as a marked note beside the original.
import type { NewRow } from '../core/rows';
import { raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';

const PARTS = [
  { kind: 'noteElements', columns: 'type, element' },
  { kind: 'noteTags', columns: 'tagId' },
  { kind: 'noteLinks', columns: 'questionId, snapshot' },
] as const;

/** The copy has the original's page, tags and links, and `text` as its stored title and body. */
export async function copyAsConflicted(
  tx: Transaction,
  { id, workspaceId, kind }: { id: number } & Pick<NewRow<'notes'>, 'workspaceId' | 'kind'>,
  text: Pick<NewRow<'notes'>, 'title' | 'body'>,
): Promise<number> {
  const noteId = await tx.insertOne('notes', { workspaceId, kind, conflictOfId: id, ...text });
  for (const part of PARTS) {
    const rows = await tx.all<NewRow<typeof part.kind>>(sql`
      SELECT ${noteId} AS noteId, ${raw(part.columns)} FROM ${raw(part.kind)} WHERE noteId = ${id} AND deleted = 0`);
    await tx.insert(part.kind, rows);
  }
  return noteId;
}
