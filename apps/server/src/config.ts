// The operator's settings, read from the environment.
import { resolve } from 'node:path';

import { Refusal } from '@aqb/domain';
import envPaths from 'env-paths';
import { z } from 'zod';

import { shippedFile } from './paths';

const folder = z.string().transform((path) => resolve(path));

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4680),
  HOST: z.string().default('localhost'),
  DATA_DIR: folder.default(envPaths('ai-question-bank', { suffix: '' }).data),
  WEB_DIR: folder.default(shippedFile('../web')),
});
export type Settings = z.infer<typeof settingsSchema>;

/** A variable that is set but empty counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  throw new Refusal(result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
}
