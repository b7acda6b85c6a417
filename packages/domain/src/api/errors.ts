// How the server says no.
import { z } from 'zod';

import { Refusal } from '../refusal';

export const API_ERROR_STATUS = {
  bad_request: 400,
  signed_out: 401,
  low_balance: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  storage_full: 413,
  /** Well formed, but it cannot be done: an encrypted file, say. */
  refused: 422,
  rate_limited: 429,
  /** The AI failed or timed out, and the credits were refunded. */
  ai_failed: 500,
  server_error: 500,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUS) as ApiErrorCode[]),
  /** Written for the learner. */
  message: z.string(),
  /** With `low_balance`: the price, and what the account holds. */
  needed: z.int().optional(),
  balance: z.int().optional(),
  /** When a paid call failed: the credits that went back to the account. */
  refunded: z.int().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

/** A failed call as the app sees it. `details` is missing when no answer came from the server. */
export class ApiError extends Refusal {
  constructor(
    message: string,
    readonly details?: ApiErrorBody,
  ) {
    super(message);
  }
}
