// The manifest, which says what an archive is and lists everything that a restore will read from it.
import { mediaIdSchema, RECORD_FORMAT, RECORD_KINDS } from '@aqb/domain';
import { z } from 'zod';

import { totalsSchema } from '../records/totals';
import { trashLabelSchema } from '../trash/labels';

export const MANIFEST_PATH = 'manifest.json';
export const ARCHIVE_APP = 'ai-question-bank';
/** An app that does not know every kind and field in an archive refuses it, rather than drop some. */
export const ARCHIVE_FORMAT = RECORD_FORMAT;

/** All that is read of an archive from a newer version. */
export const manifestHeadSchema = z.object({ app: z.literal(ARCHIVE_APP), format: z.int().positive() });

export const manifestSchema = manifestHeadSchema.extend({
  createdAt: z.iso.datetime(),
  scope: z.enum(['everything', 'workspaces', 'banks']),
  /** Of the workspace or bank. */
  name: z.string().nullable(),
  holdings: totalsSchema,
  pages: z.array(
    z.object({
      path: z.string(),
      kind: z.enum(RECORD_KINDS),
      /** Tombstones of records outside the scope that something inside it names. They never change a device's own. */
      outside: z.boolean(),
    }),
  ),
  media: z.array(mediaIdSchema),
  trash: z.array(trashLabelSchema).default([]),
});
export type Manifest = z.infer<typeof manifestSchema>;
