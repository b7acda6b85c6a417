// Writes that must not compile. Nothing runs this file: the type checker is its test.
import { sql } from './sql';
import type { Transaction } from './transaction';

export async function refusedWrites(tx: Transaction): Promise<void> {
  // @ts-expect-error A misspelt field.
  await tx.update('banks', sql`TRUE`, { nmae: 'Law' });
  // @ts-expect-error A value of the wrong type.
  await tx.update('banks', sql`TRUE`, { name: 5 });
  // @ts-expect-error A field without a default is missing.
  await tx.insertOne('banks', { name: 'Law' });
  // @ts-expect-error A kind that is not declared.
  await tx.insertOne('flashcards', {});
}
