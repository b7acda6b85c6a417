// What restoring an archive and restoring a backup share: stage the records, back up, and apply them at once.
import type { RecordKind } from '@aqb/domain';

import { holdsAnyWork, pruneBackups, writeBackup } from '../backup/back-up';
import { countTotals, type Totals } from '../records/totals';
import { between, type OnProgress } from '../core/progress';
import { raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { applyStaged } from '../records/apply';
import type { RecordScope } from '../core/scope';
import { clearStaged, stagedFrom, stageRecords } from '../records/staging';
import type { Database } from '../database/database';
import { dropUntouchedStarter } from '../library/starter';
import type { Page } from '../records/pages';

/** `merge` brings back what is missing or deleted and keeps newer work. `replace` goes back to what was saved. */
export type RestoreMode = 'merge' | 'replace';

export interface Restored {
  /** How many records of each kind were added or changed. */
  written: Partial<Record<RecordKind, number>>;
  /** Records whose parent is neither in what was restored nor on the device. */
  leftOut: number;
  /** Of the whole device, afterwards. */
  holdings: Totals;
}

export async function stagePages(
  database: Database,
  pages: AsyncIterable<Page<unknown>>,
  onProgress: OnProgress,
): Promise<void> {
  for await (const { kind, records, outside, progress } of pages) {
    await database.write(async (tx) => {
      const before = await tx.count(sql`SELECT max(id) FROM stagedRecords`);
      await stageRecords(tx, 'archive', kind, records);
      if (!outside) return;
      await tx.run(sql`
        DELETE FROM stagedRecords WHERE id > ${before}
        AND EXISTS (SELECT 1 FROM ${raw(kind)} AS here WHERE here.uuid = stagedRecords.uuid)`);
    });
    await onProgress(progress);
  }
}

/** Notes the text of each rich note that may be overwritten. The function returned keeps, as versions, those that were. */
async function watchNoteTexts(tx: Transaction): Promise<() => Promise<void>> {
  const texts = await tx.all<{ noteId: number; title: string; body: string; createdAt: number }>(sql`
    SELECT notes.id AS noteId, title, body, updatedAt AS createdAt
    FROM (SELECT uuid, record FROM stagedRecords WHERE ${stagedFrom('archive', 'notes')}) JOIN notes USING (uuid)
    WHERE kind = 'rich' AND NOT purged AND (title, body) IS NOT (record ->> 'title', record ->> 'body')`);
  return async () => {
    for (const text of texts) {
      const same = sql`title = ${text.title} AND body = ${text.body}`;
      const kept = await tx.first(sql`
        SELECT 1 FROM notes WHERE id = ${text.noteId} AND ${same}
        UNION ALL SELECT 1 FROM noteVersions WHERE noteId = ${text.noteId} AND ${same}`);
      if (!kept) await tx.insertOne('noteVersions', text);
    }
  };
}

const NOT_RESTORED = sql`id NOT IN (
  SELECT id FROM workspaces WHERE uuid IN (SELECT uuid FROM stagedRecords WHERE ${stagedFrom('archive', 'workspaces')}))`;

/** A bank shares its workspace and tags with other banks, so replacing it leaves those that exist as they are. */
async function unstageShared(tx: Transaction): Promise<void> {
  for (const kind of ['workspaces', 'tags'] as const) {
    await tx.run(sql`
      DELETE FROM stagedRecords WHERE ${stagedFrom('archive', kind)}
      AND uuid IN (SELECT uuid FROM ${raw(kind)} WHERE deleted = 0)`);
  }
}

export interface RestorePlan {
  mode: RestoreMode;
  scope: RecordScope['kind'];
  /** Stages the records, and puts their media in place. */
  prepare(onProgress: OnProgress): Promise<void>;
  /** Joins the transaction that applies the records. */
  finish?(tx: Transaction): Promise<void>;
}

const PREPARED = 0.6;

/** Run it as a job. Until its last transaction commits, nothing that the learner can see has changed. */
export async function restoreRecords(
  database: Database,
  plan: RestorePlan,
  onProgress: OnProgress,
): Promise<Restored> {
  const { mode, scope } = plan;
  const unstage = () => database.write((tx) => clearStaged(tx, 'archive'));
  await unstage();
  try {
    await plan.prepare(between(onProgress, 0, PREPARED));
    const holdsWork = await database.read(holdsAnyWork);
    if (holdsWork) {
      await writeBackup(database, 'restore');
      await pruneBackups(database.host);
    }

    return await database.write(async (tx) => {
      const total = await tx.count(sql`SELECT count(*) FROM stagedRecords WHERE source = 'archive'`);
      let done = 0;
      if (!holdsWork) await dropUntouchedStarter(tx, NOT_RESTORED);
      if (scope === 'banks' && mode === 'replace') await unstageShared(tx);
      const keepOverwrittenTexts = await watchNoteTexts(tx);
      const { written, orphaned } = await applyStaged(tx, 'archive', {
        mode,
        replaces: mode === 'replace' ? scope : undefined,
        onBatch: (count) => void between(onProgress, PREPARED, 1)((done += count) / total),
      });
      await keepOverwrittenTexts();
      await plan.finish?.(tx);
      await clearStaged(tx, 'archive');
      const counts = Object.entries(written).map(([kind, ids]) => [kind, ids.length]);
      return {
        written: Object.fromEntries(counts) as Restored['written'],
        leftOut: orphaned,
        holdings: await countTotals(tx),
      };
    });
  } catch (error) {
    // On a full disk this can fail too, and upkeep then does it later.
    await unstage().catch(() => undefined);
    throw error;
  }
}
