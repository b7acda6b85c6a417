// What changed between two versions of a question: removed words struck out, added words underlined.
import { diffContents, type DiffPart, type QuestionContent } from '@aqb/domain';
import { useMemo } from 'react';
import { Text as Run } from 'react-native';

import { themedStyles } from '../../theme';
import { Column } from '../kit/layout';
import { Text } from '../kit/text';

/** Unchanged characters kept on each side of a change. */
const CONTEXT = 120;

function shortened({ kind, text }: DiffPart): string {
  if (kind !== 'same' || text.length <= 3 * CONTEXT) return text;
  const characters = [...text];
  return `${characters.slice(0, CONTEXT).join('')} … ${characters.slice(-CONTEXT).join('')}`;
}

const spoken = (parts: DiffPart[]) =>
  parts.map((part) => (part.kind === 'same' ? shortened(part) : ` (${part.kind}: ${part.text}) `)).join('');

function WordDiff({ parts }: { parts: DiffPart[] }) {
  const styles = useStyles();
  return (
    <Text role="group" aria-label={spoken(parts)}>
      {parts.map((part, index) => (
        <Run key={index} style={part.kind !== 'same' && styles[part.kind]}>
          {shortened(part)}
        </Run>
      ))}
    </Text>
  );
}

/** Draws no surface of its own, so put it in a `Card`. */
export function QuestionDiff({ before, after }: { before: QuestionContent; after: QuestionContent }) {
  const fields = useMemo(() => diffContents(before, after), [before, after]);
  if (fields.length === 0) return <Text variant="secondary">No difference.</Text>;
  return (
    <Column>
      {fields.map(({ label, parts }) => (
        <Column key={label} gap="none">
          <Text variant="label" color="secondary">
            {label}
          </Text>
          <WordDiff parts={parts} />
        </Column>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  removed: { color: tones.wrong.text, backgroundColor: tones.wrong.tint, textDecorationLine: 'line-through' },
  added: { color: tones.right.text, backgroundColor: tones.right.tint, textDecorationLine: 'underline' },
}));
