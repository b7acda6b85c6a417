// "Check bank": reads questions and has the domain's checker look them over.
import { BankChecker, type Finding } from '@aqb/domain';

import { ignoreProgress } from '../core/progress';
import type { Reader } from '../core/reader';
import { inBatches } from '../core/sql';
import { readContents } from './rewrites';

/** Few enough that checking them never holds up a phone's screen. */
const AT_ONCE = 250;

export async function checkQuestions(
  db: Reader,
  ids: readonly number[],
  onProgress = ignoreProgress,
): Promise<Finding[]> {
  const checker = new BankChecker();
  let done = 0;
  // Oldest first, as the first of a group is the one that a merge keeps.
  for (const batch of inBatches(
    [...ids].sort((a, b) => a - b),
    AT_ONCE,
  )) {
    for await (const questions of readContents(db, batch))
      for (const { id, content } of questions) checker.add(id, content);
    await onProgress((done += batch.length) / ids.length);
  }
  return checker.findings();
}
