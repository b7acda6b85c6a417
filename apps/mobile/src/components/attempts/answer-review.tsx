// An answer beside the key, and the explanation that follows it.
import {
  inkDepth,
  isEmptyAnswer,
  markBlanks,
  type Answer,
  type MarkedBlank,
  type QuestionContent,
} from '@aqb/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../kit/button';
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
  /** Offers to add a missed blank's answer to the key. */
  onAccept?: (miss: MarkedBlank) => void;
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

function MarkedBlanks({ content, answer, onAccept }: MarkingProps) {
  return markBlanks(content, answer).map((mark, index) => {
    const { given, right, blankIndex, acceptable } = mark;
    const blank = content.blanks[blankIndex];
    const tone = right ? 'right' : 'wrong';
    return (
      <LabelledCard key={index} label={blankLabel(index, content.blanks.length)}>
        <Beside
          aside={
            <Row>
              <Text variant="caption" color={tone}>
                {right ? 'Correct' : 'Incorrect'}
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
        {onAccept && acceptable && (
          <Button label="Accept my answer" variant="tinted" onPress={() => onAccept(mark)} />
        )}
      </LabelledCard>
    );
  });
}

/** An open-ended answer as it was handed in. */
export function WrittenAnswer({ answer, beside }: { answer: Answer; beside?: boolean }) {
  const { typedAnswer, inkStrokes = [], imageIds } = answer;
  return (
    <LabelledCard label="Your answer" beside={beside}>
      {!!typedAnswer?.trim() && <Text selectable>{typedAnswer}</Text>}
      {inkStrokes.length > 0 && (
        <InkCanvas label="Your handwriting" strokes={inkStrokes} height={inkDepth(inkStrokes) + INK_MARGIN} />
      )}
      {imageIds?.map((id, index) => (
        <StoredImage key={id} id={id} label={`Your image ${index + 1}`} maxHeight={160} />
      ))}
    </LabelledCard>
  );
}

export function MarkedAnswer(props: MarkingProps) {
  const { content, answer } = props;
  if (content.type === 'blank') return <MarkedBlanks {...props} />;
  if (content.type === 'choice') {
    return (
      <Column gap="md">
        <OptionList content={content} selectedKeys={answer.selectedKeys} />
        {isEmptyAnswer(answer) && (
          <Text variant="secondary" centered>
            No option was chosen.
          </Text>
        )}
      </Column>
    );
  }
  return (
    <Row wrap gap="md" align="stretch">
      {!isEmptyAnswer(answer) && <WrittenAnswer answer={answer} beside />}
      <LabelledCard label="Reference answer" beside>
        <RichText markdown={content.referenceAnswer} />
      </LabelledCard>
    </Row>
  );
}

export function Explanation({ content }: { content: QuestionContent }) {
  if (content.explanation === '') return null;
  return (
    <LabelledCard label="Explanation">
      <RichText markdown={content.explanation} />
    </LabelledCard>
  );
}

const styles = StyleSheet.create({
  // Two share a row where both fit.
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
