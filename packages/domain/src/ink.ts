// Handwriting, as answers and paper notes store it.
import { z } from 'zod';

/** Ink is laid out on a page this many units wide, whatever the screen. */
export const PAGE_WIDTH = 1000;

export const strokeSchema = z.object({
  tool: z.enum(['pen', 'highlighter']),
  /** A colour's name; the theme gives it a shade. */
  color: z.string(),
  width: z.number().positive(),
  /** x, y, x, y… in page units. */
  points: z.array(z.number()),
});
export type Stroke = z.infer<typeof strokeSchema>;
