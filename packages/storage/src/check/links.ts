// Mends records that name something which is not there. Whatever holds a learner's work is kept and rehomed.
import { fieldsOf, RECORD_KINDS, type RecordKind, targetOf, TRASHABLE_KINDS } from '@aqb/domain';

import { idsWhere } from '../core/ids';
import { raw, type Sql, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { createBank } from '../library/banks';
import { ensureWorkspace } from '../library/workspaces';
import { syncTrashWith } from '../records/arrivals-in-trash';
import { repairStructure } from '../library/repair';
import { canDoWithout } from '../records/write';
import { erase } from '../trash/purge';

const RECOVERED_BANK = 'Recovered';

const namesNothing = (kind: RecordKind, field: string, target: RecordKind) =>
  raw(
    `${field} IS NOT NULL AND NOT EXISTS (SELECT 1 FROM ${target} AS named WHERE named.id = ${kind}.${field})`,
  );

async function recoveredBank(tx: Transaction): Promise<number> {
  const workspaceId = await ensureWorkspace(tx);
  const existing = await tx.value<number>(
    sql`SELECT id FROM banks WHERE workspaceId = ${workspaceId} AND name = ${RECOVERED_BANK} AND deleted = 0`,
  );
  return existing ?? createBank(tx, workspaceId, RECOVERED_BANK);
}

/** What the field should name instead, or undefined when the record means nothing without it. */
async function replacementFor(tx: Transaction, kind: RecordKind, field: string) {
  if (canDoWithout(kind, field)) return null;
  if (field === 'workspaceId') return ensureWorkspace(tx);
  if (field === 'bankId') return recoveredBank(tx);
  if (field !== 'versionId') return undefined;
  const questionId = raw(kind === 'questions' ? 'questions.id' : 'attempts.questionId');
  return sql`coalesce((SELECT max(id) FROM questionVersions WHERE questionId = ${questionId}), versionId)`;
}

async function mend(tx: Transaction, kind: RecordKind, field: string, broken: Sql): Promise<number> {
  if (!(await tx.first(sql`SELECT 1 FROM ${raw(kind)} WHERE ${broken} LIMIT 1`))) return 0;
  const replacement = await replacementFor(tx, kind, field);
  if (replacement !== undefined) return (await tx.update(kind, broken, { [field]: replacement })).length;
  return erase(tx, kind, broken);
}

/** A record that is deleted but in no entry could be neither restored nor purged. */
async function returnStraysToTrash(tx: Transaction): Promise<number> {
  let count = 0;
  for (const kind of TRASHABLE_KINDS) {
    await tx.run(
      sql`UPDATE ${raw(kind)} SET trashId = NULL WHERE trashId IS NOT NULL AND trashId NOT IN (SELECT id FROM trash)`,
    );
    const unmerged = raw(kind === 'questions' ? 'mergedIntoId IS NULL' : 'TRUE');
    const ids = await idsWhere(tx, kind, sql`deleted AND NOT purged AND trashId IS NULL AND ${unmerged}`);
    await syncTrashWith(tx, { [kind]: ids });
    count += ids.length;
  }
  return count;
}

/** Resolves to how many it mended. Parents come first, so a removal is followed up in the same pass. */
export async function repairLinks(tx: Transaction): Promise<number> {
  let count = 0;
  for (const kind of RECORD_KINDS) {
    for (const field of fieldsOf(kind)) {
      const target = field.endsWith('Id') && targetOf(kind, field);
      if (target) count += await mend(tx, kind, field, namesNothing(kind, field, target));
    }
  }
  return count + (await repairStructure(tx)) + (await returnStraysToTrash(tx));
}
