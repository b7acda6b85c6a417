// The one error type whose message is written for the learner.
import type { z } from 'zod';

/** An action that was turned down for a reason the learner can act on. Nothing has changed. */
export class Refusal extends Error {
  override name = 'Refusal';
}

/** Parses input, or refuses it with the schema's first complaint. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal(result.error.issues[0]?.message);
  return result.data;
}
