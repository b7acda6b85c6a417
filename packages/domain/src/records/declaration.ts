// The terms in which a kind of record is declared.
import type { z } from 'zod';

export interface FieldDeclaration<Kind extends string = string> {
  /** The value as it is in archives and on the server, where references are UUIDs. */
  schema: z.ZodType;
  /** What a new record gets, and a record of an older format that lacks the field. */
  default?: string | number | boolean | null;
  /** For an older record, when the default would be wrong. */
  inferred?: (older: Record<string, unknown>) => unknown;
  /** Its column holds it as JSON text. */
  json?: true;
  /** The kind that it names. A JSON field is then a list of ids. */
  references?: Kind;
  /** For a JSON object: the kind that each of these keys names, at any depth. */
  nestedReferences?: Readonly<Record<string, Kind>>;
  /** The record makes sense without what this names, and the field becomes null when that is gone. */
  weak?: true;
  /**
   * The column that dates its last change, if not `updatedAt`. Fields under different stamps never overwrite
   * each other between devices, so moving a question keeps a key that was fixed elsewhere.
   */
  stamp?: string;
  /** What a purge leaves in its place. Fields without this stay in the tombstone. */
  purgedTo?: '' | null;
}

export interface KindDeclaration<Kind extends string = string> {
  /** What a learner calls one. */
  noun: string;
  fields: Readonly<Record<string, FieldDeclaration<Kind>>>;
  /** The field that names what it belongs to, and is purged with. Following owners ends at a workspace. */
  owner?: string;
  /** It stays when its owner is purged, and so does what it names. Only its workspace takes it along. */
  outlivesOwner?: true;
  /** A link is known by these two fields, and has no UUID of its own. */
  linkEnds?: readonly [string, string];
  /** Deleting puts it in Trash, under a stamp of its own: only a restore, never an edit, outranks a delete. */
  trashable?: true;
  /** An earlier state of its owner, which no restore removes. */
  history?: true;
  /** One can be megabytes long, so few are read at once. */
  large?: true;
  /** Undoing its creation leaves it alone once this field has been edited. */
  editedField?: string;
  /**
   * Its place in a pull.
   * - `first`: in the one transaction that repairs and conflicts look at, as they would go wrong on a half.
   * - `sliced`: afterwards, a slice at a time, so that the learner's taps get in between.
   * - `slicedIfNew`: sliced, but first if the device has the record already.
   * - `withOwner`: in the same transaction as its owner.
   */
  pulled: 'first' | 'sliced' | 'slicedIfNew' | 'withOwner';
}
