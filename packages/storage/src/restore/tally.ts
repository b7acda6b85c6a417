// Follows what a restore writes: to report it in counts, and to keep the texts that it overwrites.
import {
  declarationOf,
  isRemoved,
  type PortableRecord,
  type RecordCounts,
  type RecordKind,
  stampsOf,
} from '@aqb/domain';

import { listOf, raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { toColumn } from '../records/columns';
import type { Change, IdsByKind, WrittenBatch } from '../records/write';
import { fileParts, restampPagesOf } from '../trash/parts';

/** A learner sees these only as part of their owner. */
const isCounted = (kind: RecordKind) =>
  !declarationOf(kind).history && declarationOf(kind).pulled !== 'withOwner';

const textIn = ({ element }: PortableRecord) => (element as { text?: string }).text;

export class Tally {
  readonly broughtBack: RecordCounts = {};
  readonly changed: RecordCounts = {};
  /** Records whose parent is neither in what is restored nor on the device. */
  leftOut = 0;
  /** All that is live in what is restored, written or not. */
  readonly listed: IdsByKind = {};
  private readonly revived: IdsByKind = {};
  private readonly newNotes = new Set<string>();
  private readonly editedElementIds: number[] = [];
  private readonly overwrittenNotes: { noteId: number; title: string; body: string; createdAt: number }[] =
    [];
  private readonly overwrittenBoxes: { id: number; element: string }[] = [];

  add(
    kind: RecordKind,
    records: readonly PortableRecord[],
    { localIds, changes, orphans }: WrittenBatch,
  ): void {
    const listed = (this.listed[kind] ??= []);
    records.forEach((record, index) => isRemoved(record) || listed.push(localIds[index] as number));
    this.leftOut += orphans.length;
    for (const change of changes) {
      if (isCounted(kind)) this.count(kind, change);
      if (kind === 'notes') this.followNote(change);
      if (kind === 'noteElements') this.followElement(change);
    }
  }

  /** A rich note's text becomes a version, and a text box goes to Trash. */
  async keepOverwritten(tx: Transaction): Promise<void> {
    for (const text of this.overwrittenNotes) {
      const isKept = await tx.first(sql`
        SELECT 1 FROM noteVersions WHERE noteId = ${text.noteId} AND title = ${text.title} AND body = ${text.body}`);
      if (!isKept) await tx.insertOne('noteVersions', text);
    }
    const copyIds: number[] = [];
    for (const { id, element } of this.overwrittenBoxes) {
      const noteId = await tx.count(sql`SELECT noteId FROM noteElements WHERE id = ${id}`);
      copyIds.push(await tx.insertOne('noteElements', { noteId, type: 'text', element, deleted: true }));
    }
    await fileParts(tx, 'noteElements', copyIds);
    await restampPagesOf(tx, this.editedElementIds);
  }

  /** Call it after repairs, which take away again a link to a tag that has been merged. */
  async countRevived(tx: Transaction): Promise<void> {
    for (const [kind, ids] of Object.entries(this.revived) as [RecordKind, number[]][]) {
      const count = await tx.count(
        sql`SELECT count(*) FROM ${raw(kind)} WHERE id IN ${listOf(ids)} AND deleted = 0`,
      );
      if (count > 0) this.broughtBack[kind] = (this.broughtBack[kind] ?? 0) + count;
    }
  }

  private count(kind: RecordKind, { localId, local, merged }: Change): void {
    if (merged.deleted || (!local && merged.starter)) return;
    if (!local) this.broughtBack[kind] = (this.broughtBack[kind] ?? 0) + 1;
    else if (local.deleted) (this.revived[kind] ??= []).push(localId);
    else if (stampsOf(kind).some((stamp) => local[stamp] !== merged[stamp]))
      this.changed[kind] = (this.changed[kind] ?? 0) + 1;
  }

  private followNote({ localId, local, merged }: Change): void {
    if (!local) return void this.newNotes.add(merged.id);
    const [title, body] = [String(local.title), String(toColumn(local.body))];
    if (local.kind === 'rich' && !local.purged && (title !== merged.title || body !== toColumn(merged.body)))
      this.overwrittenNotes.push({ noteId: localId, title, body, createdAt: local.updatedAt });
  }

  private followElement({ localId, local, merged }: Change): void {
    if (!this.newNotes.has(merged.noteId as string)) this.editedElementIds.push(localId);
    if (local && !local.deleted && textIn(local) && textIn(local) !== textIn(merged))
      this.overwrittenBoxes.push({ id: localId, element: String(toColumn(local.element)) });
  }
}
