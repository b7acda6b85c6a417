// A whole question to read: its stem, its options or blanks, the key and the explanation.
import { describeMatch, keyAsMarkdown, optionLetter, type QuestionContent } from '@aqb/domain';
import type { ReactNode } from 'react';

import { radius, themedStyles } from '../../theme';
import { Icon } from '../kit/icon';
import { Beside, Column, Row } from '../kit/layout';
import { RichText } from '../rich-text';
import { Text } from '../kit/text';

function Section({ heading, children }: { heading: string; children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label" color="secondary">
        {heading}
      </Text>
      {children}
    </Column>
  );
}

interface QuestionViewProps {
  content: QuestionContent;
  /** Without, it is the question as it is asked. */
  withAnswer?: boolean;
}

/** Draws no surface of its own, so put it in a `Card`. */
export function QuestionView({ content, withAnswer = true }: QuestionViewProps) {
  const styles = useStyles();
  const { type, stem, options, correctKeys, blanks, anyOrder, referenceAnswer, explanation } = content;
  return (
    <Column gap="md">
      <RichText markdown={stem} size="large" />
      {type === 'choice' && (
        <Column role="list">
          {options.map(({ key, text }, index) => {
            const correct = withAnswer && correctKeys.includes(key);
            return (
              <Row
                key={index}
                role="listitem"
                align="flex-start"
                style={[styles.option, correct && styles.correct]}
              >
                <Text variant="strong" color={correct ? 'right' : 'secondary'} style={styles.letter}>
                  {optionLetter(index)}
                </Text>
                <Beside
                  style={styles.words}
                  aside={
                    correct && (
                      <Row gap="xs" style={styles.mark}>
                        <Icon name="right" size={16} color="right" />
                        <Text variant="label" color="right">
                          Correct
                        </Text>
                      </Row>
                    )
                  }
                >
                  <RichText markdown={text} />
                </Beside>
              </Row>
            );
          })}
        </Column>
      )}
      {withAnswer &&
        type === 'blank' &&
        blanks.map((blank, index) => {
          const name = blanks.length > 1 ? `Blank ${index + 1}` : 'Answer';
          const heading = [name, describeMatch(blank), blanks.length > 1 && anyOrder && 'in any order'];
          const answers = blank.accepted.filter((answer) => answer.trim()).map(keyAsMarkdown);
          return (
            <Section key={index} heading={heading.filter(Boolean).join(' · ')}>
              <RichText markdown={answers.join(' *or* ') || '—'} />
            </Section>
          );
        })}
      {withAnswer && type === 'open' && referenceAnswer !== '' && (
        <Section heading="Reference answer">
          <RichText markdown={referenceAnswer} />
        </Section>
      )}
      {withAnswer && explanation !== '' && (
        <Section heading="Explanation">
          <RichText markdown={explanation} />
        </Section>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.fill,
  },
  correct: { borderColor: colors.tones.right.tint, backgroundColor: colors.tones.right.tint },
  letter: { minWidth: 14 },
  words: { flex: 1, alignItems: 'flex-start' },
  mark: { minHeight: 22 },
}));
