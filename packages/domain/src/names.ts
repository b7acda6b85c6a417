// Rules for the names that learners give things, shared by forms and storage.
import { z } from 'zod';

import { LIMITS } from './limits';

const nameUpTo = (length: number, tooLong = `Use at most ${length} characters.`) =>
  z.string().trim().min(1, 'Enter a name.').max(length, tooLong);

export const workspaceNameSchema = nameUpTo(LIMITS.workspaceName);
export const bankNameSchema = nameUpTo(LIMITS.bankName);
export const folderNameSchema = nameUpTo(LIMITS.folderName);
export const tagNameSchema = nameUpTo(LIMITS.tagName, `A tag can have at most ${LIMITS.tagName} characters.`);
export const bankDescriptionSchema = z
  .string()
  .trim()
  .max(LIMITS.bankDescription, `Use at most ${LIMITS.bankDescription} characters.`);

/** Why these cannot all be tags, if they cannot. */
export const tagProblemIn = (names: readonly string[]): string | undefined =>
  tagNameSchema.array().safeParse(names).error?.issues[0]?.message;

/** Two tags with the same key are the same tag. */
export const tagKey = (name: string): string => name.trim().normalize('NFC').toLowerCase();

/** Colours are stored by name, so that each theme can pick a shade with enough contrast. */
export const TAG_COLORS = ['blue', 'green', 'orange', 'purple', 'pink', 'teal', 'red', 'grey'] as const;
export type TagColor = (typeof TAG_COLORS)[number];
