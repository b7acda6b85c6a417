// The operator's settings, read from the environment.
import { join, resolve } from 'node:path';

import { Refusal } from '@aqb/domain';
import envPaths from 'env-paths';
import { z } from 'zod';

import { shippedFile } from './paths';

const folder = z.string().transform((path) => resolve(path));
const webAddress = z.url({
  protocol: /^https?$/,
  error: 'Give an address that starts with http:// or https://.',
});
const amount = z.coerce.number().positive();
const originList = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(webAddress.transform((address) => new URL(address).origin)));

const jsonObject = z.string().transform((text, context) => {
  try {
    return z.looseObject({}).parse(JSON.parse(text));
  } catch {
    context.addIssue('Give a JSON object, such as {"enable_thinking": false}.');
    return z.NEVER;
  }
});

const settingsSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(4680),
    HOST: z.string().default('localhost'),
    DATA_DIR: folder.default(envPaths('ai-question-bank', { suffix: '' }).data),
    WEB_DIR: folder.default(shippedFile('../web')),
    MEDIA_DIR: folder.optional(),
    DATABASE_URL: z.string().optional(),
    TRUST_PROXY: z.string().optional(),
    APP_ORIGINS: originList.default([]),
    STORAGE_LIMIT_MB: amount.default(2_048),
    TAKEOVER_SECONDS: amount.int().min(10).default(30),
    MODEL_URL: webAddress.optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_KEY: z.string().optional(),
    MODEL_TIMEOUT_SECONDS: amount.max(300).default(120),
    MODEL_EXTRA_BODY: jsonObject.optional(),
    MODEL_IMAGES: z.stringbool().default(true),
    STAND_IN_FAILURE: z.enum(['402', '500']).optional(),
    STAND_IN_DELAY_MS: z.coerce.number().nonnegative().default(0),
    SANDBOX_PURCHASES: z.stringbool().optional(),
  })
  .refine(({ MODEL_URL, MODEL_NAME }) => !MODEL_URL === !MODEL_NAME, {
    path: ['MODEL_URL'],
    error: 'Set both MODEL_URL and MODEL_NAME, or neither.',
  })
  .transform((settings) => ({
    ...settings,
    MEDIA_DIR: settings.MEDIA_DIR ?? join(settings.DATA_DIR, 'media'),
    // Sandbox credits are free, and a real model is not.
    SANDBOX_PURCHASES: settings.SANDBOX_PURCHASES ?? !settings.MODEL_URL,
  }));
export type Settings = z.infer<typeof settingsSchema>;

/** A variable that is set but empty counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  const complaints = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Refusal(complaints.join('\n'));
}
