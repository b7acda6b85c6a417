// An answer beside the key, followed by the explanation.
import { inkDepth, isEmptyAnswer, markBlanks, type Answer, type QuestionContent } from '@aqb/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../kit/banner';
import { Card } from '../kit/card';
import { Icon } from '../kit/icon';
import { StoredImage } from '../images';
import { InkCanvas } from '../ink';
import { Beside, Column, Row } from '../kit/layout';
import { RichText } from '../rich-text';
import { Text } from '../kit/text';
import { BlankKey } from './blank-key';
import { OptionList } from './option-list';
import { blankLabel } from './wording';

/** Page units left under the lowest stroke. */
const INK_MARGIN = 30;

interface MarkingProps {
  content: QuestionContent;
  answer: Answer;
}

export function LabelledCard({
  label,
  beside,
  children,
}: {
  label: string;
  beside?: boolean;
  children: ReactNode;
}) {
  return (
    <Card style={beside && styles.beside}>
      <Text role="heading" variant="label" color="secondary">
        {label}
      </Text>
      {children}
    </Card>
  );
}

function MarkedBlanks({ content, answer }: MarkingProps) {
  return markBlanks(content, answer).map(({ given, right: matches, blankIndex }, index) => {
    const blank = content.blanks[blankIndex];
    const tone = matches ? 'right' : 'wrong';
    return (
      <LabelledCard key={index} label={blankLabel(index, content.blanks.length)}>
        <Beside
          aside={
            <Row>
              <Text variant="caption" color={tone}>
                {matches ? 'Correct' : 'Incorrect'}
              </Text>
              <Icon name={tone} color={tone} />
            </Row>
          }
        >
          <Text selectable color={given ? 'text' : 'secondary'}>
            {given || 'No answer'}
          </Text>
        </Beside>
        {blank && <BlankKey blank={blank} />}
      </LabelledCard>
    );
  });
}

function WorkedAnswer({ content, answer }: MarkingProps) {
  const { typedAnswer, inkStrokes = [], imageIds } = answer;
  return (
    <Row wrap gap="md" align="stretch">
      <LabelledCard label="Your answer" beside>
        {isEmptyAnswer(answer) && <Text color="secondary">Nothing written</Text>}
        {!!typedAnswer?.trim() && <Text selectable>{typedAnswer}</Text>}
        {inkStrokes.length > 0 && (
          <InkCanvas
            label="Your handwriting"
            strokes={inkStrokes}
            height={inkDepth(inkStrokes) + INK_MARGIN}
          />
        )}
        {imageIds?.map((id, index) => (
          <StoredImage key={id} id={id} label={`Your image ${index + 1}`} maxHeight={160} />
        ))}
      </LabelledCard>
      <LabelledCard label="Reference answer" beside>
        <RichText markdown={content.referenceAnswer} />
      </LabelledCard>
    </Row>
  );
}

/** `answer` is null when the stored one cannot be read. */
export function AnswerReview({
  content,
  answer: stored,
}: {
  content: QuestionContent;
  answer: Answer | null;
}) {
  const answer = stored ?? {};
  return (
    <Column gap="md">
      {!stored && <Banner tone="wrong" message="The answer that you gave cannot be read." />}
      {content.type === 'choice' && <OptionList content={content} selectedKeys={answer.selectedKeys} />}
      {content.type === 'choice' && stored && isEmptyAnswer(stored) && (
        <Text variant="secondary" centered>
          No option was chosen.
        </Text>
      )}
      {content.type === 'blank' && <MarkedBlanks content={content} answer={answer} />}
      {content.type === 'open' && <WorkedAnswer content={content} answer={answer} />}
      {content.explanation !== '' && (
        <LabelledCard label="Explanation">
          <RichText markdown={content.explanation} />
        </LabelledCard>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Two share a row where both fit.
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
