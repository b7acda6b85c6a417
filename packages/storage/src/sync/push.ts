// Sends marked records to the server, which holds them until they land together.
import {
  type PushReply,
  RECORD_KINDS,
  type RecordKind,
  Refusal,
  SYNC_LIMITS,
  type SyncEntry,
} from '@aqb/domain';

import type { Reader } from '../core/reader';
import { sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { markDirty } from '../core/dirty-flags';
import { readRecords } from '../records/read';
import type { Database } from '../database/database';
import { queueMedia } from './media';
import { advanceNoteBases } from './note-conflicts';
import { UNTOUCHED_STARTERS } from '../library/starter';
import { abandonPush, readSyncState, saveSyncState } from './state';
import type { SyncTransport } from './transport';

// A type alias, because an interface would not fit where a row's fields are expected.
type Mark = { kind: RecordKind; id: number; revision: number };
type Sent = Mark & { updatedAt: number | null; deleted: boolean; refusal: string | null };

interface Page {
  marks: Sent[];
  entries: SyncEntry[];
  /** For each entry, its mark. */
  senders: Sent[];
  /** No mark after this page's last is waiting. */
  last: boolean;
}

const waitingMarks = (db: Reader, after: Mark | undefined) =>
  db.all<Mark>(sql`
    SELECT kind, id, revision FROM unsynced
    WHERE (kind, id) > (${after?.kind ?? ''}, ${after?.id ?? 0})
      AND NOT EXISTS (SELECT 1 FROM syncSent AS sent WHERE (sent.kind, sent.id, sent.revision) = (unsynced.kind, unsynced.id, unsynced.revision))
      AND NOT (kind = 'workspaces' AND id IN ${UNTOUCHED_STARTERS})
    ORDER BY kind, id LIMIT ${SYNC_LIMITS.pageRecords}`);

async function readPage(db: Reader, after: Mark | undefined): Promise<Page> {
  const waiting = await waitingMarks(db, after);
  const page: Page = { marks: [], entries: [], senders: [], last: false };
  let length = 0;
  for (const kind of [...RECORD_KINDS].sort()) {
    const marks = waiting.filter((mark) => mark.kind === kind);
    if (marks.length === 0) continue;
    const records = await readRecords(
      db,
      kind,
      marks.map(({ id }) => id),
    );
    for (const mark of marks) {
      if (length > SYNC_LIMITS.pageLength) return page;
      const record = records.get(mark.id);
      const recordLength = JSON.stringify(record ?? '').length;
      const refusal = recordLength > SYNC_LIMITS.recordLength ? `${kind}: Too large to sync` : null;
      const sent = {
        ...mark,
        updatedAt: record?.updatedAt ?? null,
        deleted: record?.deleted ?? false,
        refusal,
      };
      page.marks.push(sent);
      if (!record || refusal) continue;
      page.entries.push({ kind, record });
      page.senders.push(sent);
      length += recordLength;
    }
  }
  return { ...page, last: waiting.length < SYNC_LIMITS.pageRecords };
}

async function holdPage(
  database: Database,
  transport: SyncTransport,
  { marks, entries, senders }: Page,
): Promise<void> {
  const pageId = database.host.newUuid();
  const reply = await transport.push({ step: 'hold', pageId, entries });
  if (reply.outcome !== 'held') throw new Error('The server did not take the page.');
  for (const { index, reason } of reply.refused) Object.assign(senders[index] ?? {}, { refusal: reason });
  await database.write(async (tx) => {
    const refresh = ['revision', 'updatedAt', 'deleted', 'refusal'].map(
      (column) => `${column} = excluded.${column}`,
    );
    await tx.insertRows('syncSent', marks, `ON CONFLICT DO UPDATE SET ${refresh.join()}`);
    await saveSyncState(tx, { pageIds: [...((await readSyncState(tx)).pageIds ?? []), pageId] });
    await queueMedia(tx, 'up', reply.missingMedia);
  });
}

/** The server purges the versions of a deleted question that no attempt had named when it heard of the delete. */
const markAnsweredVersions = (tx: Transaction) =>
  markDirty(
    tx,
    'questionVersions',
    sql`id IN (
    SELECT attempts.versionId FROM unsynced CROSS JOIN attempts USING (id)
    JOIN questions ON questions.id = questionId JOIN banks ON banks.id = questions.bankId
    WHERE kind = 'attempts' AND (questions.deleted OR banks.deleted))`,
  );

/**
 * Work goes on meanwhile, so this ends only on a page that held every mark still waiting. What the server
 * then holds is the device's state at that one moment.
 */
export async function holdChanges(database: Database, transport: SyncTransport): Promise<void> {
  await database.write(markAnsweredVersions);
  for (let after: Mark | undefined; ;) {
    const page: Page = await database.read((db) => readPage(db, after));
    if (page.marks.length > 0) await holdPage(database, transport, page);
    if (page.last && !after) return;
    after = page.last ? undefined : page.marks[page.marks.length - 1];
  }
}

async function noteLanded(
  tx: Transaction,
  { cursor, missingMedia }: PushReply & { outcome: 'landed' },
): Promise<void> {
  await advanceNoteBases(tx);
  await tx.run(
    sql`DELETE FROM unsynced WHERE (kind, id, revision) IN (SELECT kind, id, revision FROM syncSent WHERE refusal IS NULL)`,
  );
  await tx.run(sql`DELETE FROM syncSent WHERE refusal IS NULL`);
  await queueMedia(tx, 'up', missingMedia);
  await saveSyncState(tx, { cursor, pageIds: undefined, landing: undefined });
}

/** Safe to repeat. Resolves to false when the device must pull and push again. */
export async function landChanges(database: Database, transport: SyncTransport): Promise<boolean> {
  const { cursor, pageIds } = await database.read(readSyncState);
  if (!cursor || !pageIds) return true;
  await database.write((tx) => saveSyncState(tx, { landing: true }));
  const reply = await transport.push({ step: 'land', since: cursor, pageIds });
  await database.write((tx) => {
    if (reply.outcome === 'landed') return noteLanded(tx, reply);
    return reply.outcome === 'expired' ? abandonPush(tx) : saveSyncState(tx, { landing: undefined });
  });
  if (reply.outcome === 'full') throw new Refusal(reply.message);
  return reply.outcome === 'landed';
}
