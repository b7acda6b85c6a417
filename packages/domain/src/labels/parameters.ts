// The parameters that most labels take.
import { counted } from '../wording';

export interface Named {
  name: string;
}

export interface Counted {
  count: number;
}

/** `doneTo('Moved', 'question')` words a count of 3 as "Moved 3 questions". */
export const doneTo =
  (verb: string, noun: string) =>
  ({ count }: Counted): string =>
    `${verb} ${counted(count, noun)}`;
