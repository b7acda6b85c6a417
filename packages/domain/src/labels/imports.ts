// Labels for imports.
import { counted } from '../wording';
import { type Counted, doneTo, type Named } from './parameters';

export const IMPORT_LABELS = {
  questionsImported: doneTo('Added', 'question'),
  importUndone: ({ count }: Counted) => `Moved ${counted(count, 'question')} to Trash`,
  importInTrash: ({ name }: Named) => `Import of ${name}`,
};
