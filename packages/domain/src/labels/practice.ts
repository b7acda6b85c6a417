// Labels for changes made while practising and reviewing.
import type { Verdict } from '../practice/answer';
import type { Named } from './parameters';

export const PRACTICE_LABELS = {
  verdictChanged: ({ verdict }: { verdict: Verdict }) => `Changed the verdict to ${verdict}`,
  answerAccepted: () => 'Added your answer to the key, and regraded',
  runEnded: () => 'Ended the run',
  examPresetDeleted: ({ name }: Named) => `Deleted the mock exam “${name}”`,
};
