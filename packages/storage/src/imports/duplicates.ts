// Marks the drafts that the target bank has already.
import type { Reader } from '../core/reader';
import { allOf, listOf, sql } from '../core/sql';
import type { Transaction } from '../core/transaction';
import { IDENTITY_TEXT, identityOf } from '../derived/question-search';
import { draftsInBatches } from './payload';

async function identitiesIn(db: Reader, bankId: number): Promise<Set<string>> {
  const identities = new Set<string>();
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: { id: number; identity: string }[] = await db.all(sql`
      SELECT questionId AS id, ${IDENTITY_TEXT} || coalesce(images, '') AS identity FROM questionSearch
      WHERE liveBankId = ${bankId} AND questionId > ${after} ORDER BY questionId LIMIT 5000`);
    for (const { identity } of rows) identities.add(identity);
    after = rows.at(-1)?.id;
  }
  return identities;
}

/** A draft that becomes a duplicate is dropped, and one that stops being one is accepted. Other choices stay. */
export async function markDuplicates(tx: Transaction, importId: number, onlyDraftId?: number): Promise<void> {
  const bankId = await tx.value<number>(sql`SELECT targetBankId FROM importJobs WHERE id = ${importId}`);
  const known = bankId === null ? new Set() : await identitiesIn(tx, bankId);
  const checked = allOf(
    sql`importId = ${importId} AND problem IS NULL`,
    onlyDraftId !== undefined && sql`id = ${onlyDraftId}`,
  );
  const duplicateIds: number[] = [];
  if (known.size > 0) {
    for await (const batch of draftsInBatches(tx, checked)) {
      for (const { id, question } of batch) {
        const { text, images } = identityOf(question);
        if (known.has(text + (images ?? ''))) duplicateIds.push(id);
      }
    }
  }
  await tx.run(sql`
    UPDATE draftQuestions SET duplicate = NOT duplicate, accepted = duplicate
    WHERE ${checked} AND duplicate <> (id IN ${listOf(duplicateIds)})`);
}
