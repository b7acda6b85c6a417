// Labels for Trash entries and restores.
import { counted } from '../wording';
import type { Counted } from './parameters';

export const STORAGE_LABELS = {
  /** The learner's own words, such as a bank's name. Every label of database format 1 became one of these. */
  text: ({ text }: { text: string }) => text,
  questionsInTrash: ({ count }: Counted) => counted(count, 'question'),
  replacedByRestore: () => 'Replaced by a restore',
};
