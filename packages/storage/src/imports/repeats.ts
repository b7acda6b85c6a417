// Finds the questions that an import has twice.
import { duplicateKeyOf, type QuestionContent } from '@aqb/domain';

import type { OnProgress } from '../core/progress';
import { inBatches } from '../core/sql';
import type { ImportDraft } from './draft-rows';

/** Two copies with different keys are both kept, since nothing says which is right. */
export const repeatKeyOf = (content: QuestionContent): string =>
  duplicateKeyOf(content) +
  duplicateKeyOf({
    ...content,
    options: content.options.filter(({ key }) => content.correctKeys.includes(key)),
  });

/** A quick hash of a stem's letters and digits that skips marks, spacing and capitals. Few stems then need their key. */
function hashOf(stem: string): number {
  let hash = 0;
  for (let at = 0; at < stem.length; at += 1) {
    const code = stem.charCodeAt(at);
    const lower = code | 32;
    const isAscii = (lower >= 97 && lower <= 122) || (code >= 48 && code <= 57);
    // Greek to Hangul, without punctuation and symbols. Only a first letter's case may differ between repeats.
    const isOther = at > 0 && code >= 0x370 && code < 0xd800 && (code < 0x2000 || code >= 0x3040);
    if (isAscii || isOther) hash = Math.imul(hash, 31) + lower;
  }
  return hash & 0x3fffffff;
}

/** All but the first of each. */
export async function findRepeats(
  drafts: readonly ImportDraft[],
  onProgress: OnProgress,
): Promise<Set<ImportDraft>> {
  /** Null once the first draft with that hash is among `keys`. */
  const firsts = new Map<number, ImportDraft | null>();
  const keys = new Set<string>();
  const repeats = new Set<ImportDraft>();
  let done = 0;
  for (const batch of inBatches(drafts)) {
    await onProgress(done / drafts.length);
    for (const draft of batch) {
      if (draft.problem) continue;
      const hash = hashOf(draft.question.stem);
      const first = firsts.get(hash);
      firsts.set(hash, first === undefined ? draft : null);
      if (first === undefined) continue;
      if (first) keys.add(repeatKeyOf(first.question));
      const key = repeatKeyOf(draft.question);
      if (keys.has(key)) repeats.add(draft);
      keys.add(key);
    }
    done += batch.length;
  }
  return repeats;
}
