// Values that are worked out from records. They are refreshed before every commit, whoever wrote.
import { type RecordKind, TRASHABLE_KINDS } from '@aqb/domain';

import type { Transaction } from '../core/transaction';
import { refreshAfterElements, refreshAfterLinks, refreshNoteSearch } from './note-search';
import { markRevived } from '../core/dirty-flags';
import { refreshAfterAttempts, refreshAfterMerges } from './progress';
import { refreshQuestionSearch } from './question-search';

interface Derivation {
  kind: RecordKind;
  /** It runs for new records, and for those where one of these changed. */
  fields: string[];
  ignoresNew?: true;
  refresh(tx: Transaction, ids: readonly number[]): Promise<void>;
}

const DERIVATIONS: Derivation[] = [
  ...TRASHABLE_KINDS.map((kind) => ({
    kind,
    fields: ['deleted'],
    ignoresNew: true as const,
    refresh: markRevived(kind),
  })),
  { kind: 'questions', fields: ['versionId', 'reference'], refresh: refreshQuestionSearch },
  { kind: 'questions', fields: ['mergedIntoId'], refresh: refreshAfterMerges },
  { kind: 'attempts', fields: ['verdict', 'deleted'], refresh: refreshAfterAttempts },
  { kind: 'notes', fields: ['title', 'body'], refresh: refreshNoteSearch },
  { kind: 'noteElements', fields: ['element', 'deleted'], refresh: refreshAfterElements },
  { kind: 'noteLinks', fields: ['snapshot', 'deleted'], refresh: refreshAfterLinks },
];

export async function refreshDerived(tx: Transaction): Promise<void> {
  const touched = tx.touched.splice(0);
  for (const { kind, fields, ignoresNew, refresh } of DERIVATIONS) {
    const ids = touched
      .filter(
        (each) => each.kind === kind && (each.fields?.some((field) => fields.includes(field)) ?? !ignoresNew),
      )
      .flatMap((each) => each.ids);
    if (ids.length > 0) await refresh(tx, [...new Set(ids)]);
  }
}
