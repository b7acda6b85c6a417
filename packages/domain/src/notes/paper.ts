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

/** By UUID. */
export type PaperElements = ReadonlyMap<string, PaperElement>;
export type PaperStroke = Extract<PaperElement, { type: 'stroke' }>;
/** Everything but ink has a frame, by which it is moved and resized. */
export type FramedElement = Exclude<PaperElement, PaperStroke>;
export type Frame = Pick<FramedElement, 'x' | 'y' | 'width' | 'height'>;

export function applyPaperEdits(elements: PaperElements, edits: Iterable<PaperEdit>): PaperElements {
  const edited = new Map(elements);
  for (const { uuid, after } of edits) {
    if (after) edited.set(uuid, after);
    else edited.delete(uuid);
  }
  return edited;
}

export const reversedEdits = (edits: readonly PaperEdit[]): PaperEdit[] =>
  edits.map(({ uuid, before, after }) => ({ uuid, before: after, after: before })).reverse();

/** Lowest first. Two devices may have given the same order, and then the UUID decides. */
export const inStackingOrder = (elements: PaperElements): [uuid: string, element: PaperElement][] =>
  [...elements].sort(
    ([oneId, one], [otherId, other]) => one.order - other.order || (oneId < otherId ? -1 : 1),
  );

export function nextOrder(elements: PaperElements): number {
  let highest = 0;
  for (const { order } of elements.values()) highest = Math.max(highest, order);
  return highest + 1;
}
