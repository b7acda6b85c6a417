// Labels for changes made while practising and reviewing.
import type { Verdict } from '../practice/answer';

export const PRACTICE_LABELS = {
  verdictChanged: ({ verdict }: { verdict: Verdict }) => `Changed the verdict to ${verdict}`,
};
