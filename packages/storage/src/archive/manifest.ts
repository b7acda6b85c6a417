// The manifest, which says what an archive is and lists everything that a restore will read from it.
import { mediaIdSchema, RECORD_KINDS } from '@aqb/domain';
import { z } from 'zod';

import { totalsSchema } from '../records/totals';

export const MANIFEST_PATH = 'manifest.json';
export const ARCHIVE_APP = 'ai-question-bank';
export const ARCHIVE_FORMAT = 1;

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
      /** Shells of records outside the scope that something inside it names. They never change a device's own. */
      outside: z.boolean(),
    }),
  ),
  media: z.array(mediaIdSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;
