// What the parts of the question form share.
import type { QuestionContent, QuestionProblem } from '@aqb/domain';
import { randomUUID } from 'expo-crypto';

export interface QuestionFormProps {
  /** Keeps what was typed for the other types too. Storage drops that on saving. */
  value: QuestionContent;
  onChange: (value: QuestionContent) => void;
  /** From `questionProblems`, each shown at its field. Pass none until the learner has tried to save. */
  problems?: readonly QuestionProblem[];
  /** Whether each field with markup shows a preview below it. */
  previews?: boolean;
}

export const problemAt = (
  problems: QuestionFormProps['problems'],
  field: QuestionProblem['field'],
  index?: number,
): string | undefined =>
  problems?.find((problem) => problem.field === field && problem.index === index)?.message;

/** Random, so that it repeats no key of an earlier version, nor one made on another device. */
export const newOptionKey = (): string => randomUUID().slice(0, 8);
