// Mends records that name something which is not there. Whatever holds a learner's work is kept and rehomed.
import { isMergeable, type Reference, REFERENCES, TRASHABLE_KINDS } from '@aqb/domain';

import { idsWhere } from '../core/ids';
import type { Patch } from '../core/rows';
import { raw, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { createBank } from '../library/banks';
import { ensureWorkspace } from '../library/workspaces';
import { repairStructure } from '../library/repair';
import { fileInTrash } from '../trash/filing';
import { erase } from '../trash/purge';

const RECOVERED_BANK = 'Recovered';

const namesNothing = ({ kind, field, target }: Reference) =>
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
async function replacementFor(tx: Transaction, { kind, field, weak }: Reference) {
  if (weak) return null;
  if (field === 'workspaceId') return ensureWorkspace(tx);
  if (field === 'bankId') return recoveredBank(tx);
  if (field !== 'versionId') return undefined;
  const questionId = raw(kind === 'questions' ? 'questions.id' : 'attempts.questionId');
  return sql`coalesce((SELECT max(id) FROM questionVersions WHERE questionId = ${questionId}), versionId)`;
}

async function mend(tx: Transaction, reference: Reference): Promise<number> {
  const { kind, field } = reference;
  const broken = namesNothing(reference);
  if (!(await tx.first(sql`SELECT 1 FROM ${raw(kind)} WHERE ${broken} LIMIT 1`))) return 0;
  const replacement = await replacementFor(tx, reference);
  if (replacement !== undefined)
    return (await tx.update(kind, broken, { [field]: replacement } as Patch<typeof kind>)).length;
  return erase(tx, kind, broken);
}

/** A record that is deleted but in no entry could be neither restored nor purged. */
async function returnStraysToTrash(tx: Transaction): Promise<number> {
  let count = 0;
  for (const kind of TRASHABLE_KINDS) {
    await tx.run(
      sql`UPDATE ${raw(kind)} SET trashId = NULL WHERE trashId IS NOT NULL AND trashId NOT IN (SELECT id FROM trash)`,
    );
    const unmerged = raw(isMergeable(kind) ? 'mergedIntoId IS NULL' : 'TRUE');
    const ids = await idsWhere(tx, kind, sql`deleted AND NOT purged AND trashId IS NULL AND ${unmerged}`);
    await fileInTrash(tx, { [kind]: ids });
    count += ids.length;
  }
  return count;
}

/** Resolves to how many it mended. Parents come first, so a removal is followed up in the same pass. */
export async function repairLinks(tx: Transaction): Promise<number> {
  let count = 0;
  for (const reference of REFERENCES) count += await mend(tx, reference);
  return count + (await repairStructure(tx)) + (await returnStraysToTrash(tx));
}
