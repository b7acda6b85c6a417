// Numbers of records, by kind.
import { counted } from '../wording';
import { declarationOf, RECORD_KINDS, type RecordKind } from './catalogue';

export type RecordCounts = Partial<Record<RecordKind, number>>;

/** "3 questions, 1 attempt", or nothing. */
export const describeCounts = (counts: RecordCounts): string =>
  RECORD_KINDS.flatMap((kind) => (counts[kind] ? counted(counts[kind], declarationOf(kind).noun) : [])).join(
    ', ',
  );
