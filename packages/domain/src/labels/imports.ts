// Labels for imports.
import { counted } from '../wording';
import type { Counted, Named } from './parameters';

/** "Added 3 questions, updated 2", without the verbs that have nothing to count. */
function countedByVerb(counts: Record<string, number>): string {
  const [first = ['added', 0], ...others] = Object.entries(counts).filter(([, count]) => count > 0);
  const text = [
    `${first[0]} ${counted(first[1], 'question')}`,
    ...others.map(([verb, count]) => `${verb} ${count.toLocaleString('en')}`),
  ].join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export const IMPORT_LABELS = {
  questionsImported: ({
    count,
    updated = 0,
    removed = 0,
  }: Counted & { updated?: number; removed?: number }) => countedByVerb({ added: count, updated, removed }),
  importUndone: ({ count, restored = 0 }: Counted & { restored?: number }) =>
    restored > 0
      ? countedByVerb({ removed: count, restored })
      : `Moved ${counted(count, 'question')} to Trash`,
  importInTrash: ({ name }: Named) => `Import of ${name}`,
  goneFromEdition: ({ name }: Named) => `No longer in ${name}`,
};
