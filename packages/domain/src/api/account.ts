// Sessions, the account and its credit ledger.
import { z } from 'zod';

/** Made once for each action and sent again with every retry, so that the action is paid for once. */
export const requestIdSchema = z.uuid();

export const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  isPro: z.boolean(),
  /** Null without a subscription, and while a cancelled one runs out. */
  proRenewsAt: z.iso.datetime().nullable(),
  balance: z.int(),
});
export type Account = z.infer<typeof accountSchema>;

/** What expo-auth-session holds once the sign-in page has sent the learner back. */
export const sessionRequestSchema = z.object({
  code: z.string().max(200),
  codeVerifier: z.string().max(128),
  redirectUri: z.string().max(2_000),
});
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionReplySchema = z.object({
  token: z.string(),
  expiresAt: z.iso.datetime(),
  account: accountSchema,
});
export type SessionReply = z.infer<typeof sessionReplySchema>;

/** `grant` is a gift from the server's operator. */
export const ledgerReasonSchema = z.enum([
  'pack',
  'subscription',
  'import',
  'edit',
  'grade',
  'tutor',
  'refund',
  'grant',
]);
export type LedgerReason = z.infer<typeof ledgerReasonSchema>;

export const ledgerEntrySchema = z.object({
  id: z.int(),
  userId: z.string(),
  delta: z.int(),
  reason: ledgerReasonSchema,
  /** A refund has the same one as the charge that it returns. */
  refId: z.string(),
  createdAt: z.iso.datetime(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerQuerySchema = z.object({
  before: z.coerce.number().int().positive().optional(),
  limit: z.coerce.number().int().min(1).max(500).default(100),
});
export type LedgerQuery = z.infer<typeof ledgerQuerySchema>;

/** Newest first. `next` is the `before` of the following page. */
export const ledgerPageSchema = z.object({ entries: z.array(ledgerEntrySchema), next: z.int().nullable() });
export type LedgerPage = z.infer<typeof ledgerPageSchema>;

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 500;

export const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `A password has at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters.`);

export const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password.').max(MAX_PASSWORD_LENGTH),
  newPassword: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
