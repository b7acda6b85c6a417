// Word files, which are known by their content whatever they are called.
import type { FormatReader } from '../reader';
import { USUAL_BODY } from './parts';
import { readWord } from './read-word';

export const wordReader: FormatReader = {
  format: 'docx',
  recognises: ({ zipNames }) => zipNames?.some((name) => USUAL_BODY.test(name)) ?? false,
  read: readWord,
};
