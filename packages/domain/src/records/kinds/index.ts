// Every kind of record that outlives one device. Writes, undo, purging, archives and sync all work from this table.
import { LIBRARY_RECORDS } from './library';
import { NOTE_RECORDS } from './notes';
import { PLANNING_RECORDS } from './planning';
import { PRACTICE_RECORDS } from './practice';

export { timeSchema } from './fields';

/** Rises with each release that adds a kind, a field, or anything inside a JSON field. */
export const RECORD_FORMAT = 2;

/** Owners come before what they own. */
export const RECORDS = { ...LIBRARY_RECORDS, ...PRACTICE_RECORDS, ...PLANNING_RECORDS, ...NOTE_RECORDS };
