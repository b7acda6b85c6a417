// What a run is called. It is stored as a code and the learner's own names, and worded on display.
import { z } from 'zod';

import type { PracticeSource } from './source';

export const titleCodeSchema = z.enum([
  'questions',
  'unseen',
  'wrong',
  'favorites',
  'history',
  'mistakes',
  'today',
  'exam',
]);
export type TitleCode = z.infer<typeof titleCodeSchema>;

export interface RunTitle {
  titleCode: TitleCode;
  /** The names of its bank, folder and tags, or of its mock exam. A run of format 1 has its whole title here. */
  title: string;
}

const WORDS: Record<TitleCode, string> = {
  questions: '',
  unseen: 'Unseen questions',
  wrong: 'Wrong questions',
  favorites: 'Favorites',
  history: 'History',
  mistakes: 'Mistakes',
  today: 'Today',
  exam: '',
};

/** Such as "Wrong questions · Physics · Optics". */
export const describeRun = ({ titleCode, title }: RunTitle): string =>
  [WORDS[titleCode], title].filter(Boolean).join(' · ') || 'All banks';

export const asksForUnseen = ({ statuses }: PracticeSource): boolean => statuses?.join() === 'unseen';

export function titleCodeOf(source: PracticeSource): TitleCode {
  if (source.inWrongSet) return 'wrong';
  if (source.favorite) return 'favorites';
  if (source.answered) return 'history';
  return asksForUnseen(source) ? 'unseen' : 'questions';
}
