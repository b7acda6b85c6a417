// Fields that several kinds of record have in common.
import { z } from 'zod';

export const uuid = z.guid();
/** Milliseconds since 1970. */
export const timeSchema = z.number().int().nonnegative();

export const reference = <const Kind extends string>(references: Kind) => ({ schema: uuid, references });
export const weakReference = <const Kind extends string>(references: Kind) =>
  ({ schema: uuid.nullable(), references, weak: true, default: null }) as const;
export const text = (length: number) => ({ schema: z.string().max(length) });
export const purgedText = (length: number) => ({ ...text(length), purgedTo: '' }) as const;
export const flag = { schema: z.boolean(), default: false } as const;

/** Versioned JSON. It is checked where it is opened, so that a damaged or newer one still travels whole. */
export const document = { schema: z.union([z.looseObject({}), z.string()]), json: true } as const;

/** What the keys of a question filter name. */
export const FILTER_REFERENCES = {
  workspaceId: 'workspaces',
  bankId: 'banks',
  folderId: 'folders',
  tagIds: 'tags',
  excludedTagIds: 'tags',
} as const;
