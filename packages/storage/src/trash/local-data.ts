// What goes from the device's own tables when records are purged.
import type { TrashableKind } from '@aqb/domain';

import { idsWhere } from '../core/ids';
import { type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { refreshProgress } from '../derived/progress';

/** Drafts are keyed like `question:12`, perhaps with more after another colon. */
const discardDraftsOf = (tx: Transaction, prefix: string, ids: Sql) =>
  tx.run(sql`
    DELETE FROM drafts WHERE key GLOB ${`${prefix}:[0-9]*`} AND CAST(substr(key, ${prefix.length + 2}) AS INTEGER) IN ${ids}`);

export const FORGET_LOCAL_DATA: Partial<Record<TrashableKind, (tx: Transaction, ids: Sql) => Promise<void>>> =
  {
    async workspaces(tx, ids) {
      const inIt = sql`workspaceId IN ${ids}`;
      await tx.run(sql`DELETE FROM dailyResults WHERE bankId IN (SELECT id FROM banks WHERE ${inIt})`);
      await tx.run(
        sql`DELETE FROM draftQuestions WHERE importId IN (SELECT id FROM importJobs WHERE ${inIt})`,
      );
      await tx.run(sql`DELETE FROM importJobs WHERE ${inIt}`);
    },
    async banks(tx, ids) {
      await discardDraftsOf(tx, 'new-question', ids);
    },
    async questions(tx, ids) {
      for (const prefix of ['question', 'answer']) await discardDraftsOf(tx, prefix, ids);
      await tx.run(sql`DELETE FROM questionSearch WHERE questionId IN ${ids}`);
      await tx.run(sql`DELETE FROM importedVersions WHERE questionId IN ${ids}`);
      await tx.run(sql`DELETE FROM draftQuestions WHERE relation = 'gone' AND questionId IN ${ids}`);
      // Their attempts may have gone too, with the workspace.
      await refreshProgress(tx, await idsWhere(tx, 'questions', sql`id IN ${ids} AND lastResult <> 'none'`));
    },
    async notes(tx, ids) {
      await tx.run(sql`DELETE FROM noteSearch WHERE noteId IN ${ids}`);
    },
  };
