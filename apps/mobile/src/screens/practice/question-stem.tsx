// A question as a run asks it: what kind of answer it wants, and its stem.
import { takesSeveralOptions, withShuffledOptions, type QuestionContent } from '@aqb/domain';
import type { Run } from '@aqb/storage';

import { Column, Text } from '../../components/kit';
import { RichText } from '../../components/rich-text';
import { space } from '../../theme';

/** Each place of a run keeps one order of options, before the answer and after it. */
export const asAskedIn = ({ optionSeed, index }: Run, content: QuestionContent): QuestionContent =>
  optionSeed === null ? content : withShuffledOptions(content, optionSeed + index);

function instructionFor(content: QuestionContent): string {
  if (content.type === 'open') return 'Open-ended';
  if (content.type === 'choice') return takesSeveralOptions(content) ? 'Choose all that apply' : 'Choose one';
  if (content.blanks.length === 1) return 'Fill in the blank';
  return content.anyOrder ? 'Fill in the blanks, in any order' : 'Fill in the blanks';
}

export function QuestionStem({ content, aside }: { content: QuestionContent; aside?: string }) {
  return (
    <Column style={{ padding: space.xs }}>
      <Text variant="label" color="secondary">
        {[instructionFor(content), aside].filter(Boolean).join(' · ')}
      </Text>
      <RichText markdown={content.stem} size="large" />
    </Column>
  );
}
