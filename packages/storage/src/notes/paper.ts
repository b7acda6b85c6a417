// The elements of a paper note, read as a page and written one at a time.
import {
  LIMITS,
  type PaperEdit,
  type PaperElement,
  type PaperElements,
  paperElementSchema,
  parseOrRefuse,
  Refusal,
} from '@aqb/domain';

import type { Reader } from '../core/reader';
import { listOf, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { decodeElement } from '../codecs/note';
import { editableNote, UNREADABLE_NOTE } from './notes';

export interface PaperPage {
  elements: PaperElements;
  /** Some elements could not be read, so the page must be shown read-only. */
  damaged: boolean;
}

export async function readPaperPage(db: Reader, noteId: number): Promise<PaperPage> {
  const rows = await db.all<{ uuid: string; element: string }>(
    sql`SELECT uuid, element FROM noteElements WHERE noteId = ${noteId} AND deleted = 0`,
  );
  const readable = rows.flatMap(({ uuid, element: stored }) => {
    const element = decodeElement(stored);
    return element ? [[uuid, element] as const] : [];
  });
  return { elements: new Map(readable), damaged: readable.length < rows.length };
}

/** Parsing puts the fields in one order, so equal elements are equal text. */
const encode = (element: PaperElement | null) =>
  JSON.stringify(element && parseOrRefuse(paperElementSchema, element));

/**
 * Its cost does not depend on how full the page is. `keptBoth` says that an element had been changed
 * elsewhere: that one was left as it is, and the edited one was added beside it.
 */
export async function editPaper(
  tx: Transaction,
  noteId: number,
  edits: readonly PaperEdit[],
): Promise<{ keptBoth: boolean }> {
  await editableNote(tx, noteId);
  let keptBoth = false;
  for (const { uuid, before, after } of edits) {
    if (after?.type === 'text' && after.text.length > LIMITS.fieldLength) {
      throw new Refusal(`A text box holds at most ${LIMITS.fieldLength.toLocaleString('en')} characters.`);
    }
    const row = await tx.first<{ element: string; deleted: number }>(
      sql`SELECT element, deleted FROM noteElements WHERE uuid = ${uuid}`,
    );
    const current = row && !row.deleted ? decodeElement(row.element) : null;
    if (row && !row.deleted && !current) throw new Refusal(UNREADABLE_NOTE);
    const element = encode(after);
    const changedElsewhere = current !== null && ![encode(before), element].includes(encode(current));
    keptBoth ||= changedElsewhere;

    if (row && !changedElsewhere) {
      await tx.update('noteElements', sql`uuid = ${uuid}`, { element, deleted: after === null });
    } else if (after) {
      await tx.insertOne('noteElements', { ...(!row && { uuid }), noteId, type: after.type, element });
    }
  }
  await restampPages(tx, [noteId]);
  return { keptBoth };
}

/** A page's stamp is how sync tells that it has changed. */
export async function restampPages(tx: Transaction, noteIds: number[]): Promise<void> {
  if (noteIds.length === 0) return;
  await tx.run(
    sql`UPDATE notes SET updatedAt = max(${tx.now}, updatedAt + 1) WHERE id IN ${listOf(noteIds)}`,
  );
  await tx.noteChanged('notes', noteIds, ['updatedAt']);
}
