// The things on a paper note. Every length is in page units.
import { z } from 'zod';

import { strokeSchema } from '../ink';
import { mediaIdSchema } from '../media';

/** `order` stacks elements of one type, lowest first, alike on every device. */
const stacked = z.object({ order: z.number() });
const framed = stacked.extend({
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
});

export const paperElementSchema = z.discriminatedUnion('type', [
  stacked.extend({ type: z.literal('stroke'), ...strokeSchema.shape }),
  framed.extend({ type: z.literal('text'), text: z.string(), color: z.string() }),
  framed.extend({ type: z.literal('image'), mediaId: mediaIdSchema }),
  framed.extend({ type: z.literal('tape'), color: z.string() }),
  framed.extend({ type: z.literal('voice'), mediaId: mediaIdSchema, durationSec: z.number().nonnegative() }),
]);
export type PaperElement = z.infer<typeof paperElementSchema>;

/** One element added, changed or removed. Swapping `before` and `after` undoes it. */
export interface PaperEdit {
  uuid: string;
  before: PaperElement | null;
  after: PaperElement | null;
}
