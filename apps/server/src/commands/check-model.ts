// Tries the configured model on cases with known answers, and prints how it did.
import { Refusal } from '@aqb/domain';

import { readSettings } from '../config';
import { configuredModel } from '../providers/model/configured-model';
import { ModelFailure } from '../providers/model/failures';
import { MODEL_CHECKS, type ModelCheck } from '../providers/model/model-checks';
import type { StudyModel } from '../providers/model/types';

const NAME_WIDTH = 13;

/** Prints one line, and one more for each case that failed or was wrong. Resolves to the failures. */
async function runCheck(model: StudyModel, { name, cases }: ModelCheck): Promise<ModelFailure[]> {
  const started = performance.now();
  const failures: ModelFailure[] = [];
  const remarks: string[] = [];
  let right = 0;
  for (const [title, isRight] of Object.entries(cases)) {
    try {
      if (await isRight(model)) right++;
      else remarks.push(`wrong: ${title}`);
    } catch (error) {
      if (!(error instanceof ModelFailure)) throw error;
      failures.push(error);
      remarks.push(`failed: ${title}: ${error.report}`);
      if (error.endsAllWork) break;
    }
  }
  const count = Object.keys(cases).length;
  const seconds = ((performance.now() - started) / 1000).toFixed(1);
  const state = failures.length === 0 ? 'works' : 'fails';
  console.log(`${name.padEnd(NAME_WIDTH)}${state}  ${right} of ${count} right  ${seconds.padStart(6)} s`);
  for (const remark of remarks) console.log(`  ${remark}`);
  return failures;
}

/** Exits with 1 when a call fails, unless only for want of vision. Wrong answers are the operator's to judge. */
export async function checkModel(): Promise<void> {
  const settings = readSettings(process.env);
  const model = await configuredModel(settings);
  if (!model) throw new Refusal('Set MODEL_URL and MODEL_NAME to the model that you want checked.');
  console.log(`${settings.MODEL_NAME} at ${new URL(settings.MODEL_URL ?? '').host}\n`);
  for (const check of MODEL_CHECKS) {
    const failures = await runCheck(model, check);
    if (failures.some(({ kind }) => kind !== 'blind')) process.exitCode = 1;
    if (failures.some(({ endsAllWork }) => endsAllWork)) throw new Refusal('The rest was not tried.');
  }
  console.log(`\nresponse_format: ${model.replyFormat}`);
}
