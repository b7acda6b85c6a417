// The bar over a saved question: its history, and steps through the list that it was opened from.
import { counted } from '@aqb/domain';
import type { Question } from '@aqb/storage';

import { Button, IconButton, Row, TextScale } from '../../../components/kit';
import { space } from '../../../theme';
import type { ListSteps } from '../reading/use-list-steps';

interface QuestionStepperProps {
  question: Question;
  steps: ListSteps | undefined;
  onStep: (questionId: number) => void;
  onShowHistory: () => void;
}

export function QuestionStepper({ question, steps, onStep, onShowHistory }: QuestionStepperProps) {
  const { previous, next } = steps ?? {};
  const attempts = question.rightCount + question.wrongCount;

  return (
    <TextScale within="bar">
      <Row gap="none" justify="space-between" style={{ paddingHorizontal: space.sm }}>
        <Button
          variant="plain"
          icon="history"
          label={attempts > 0 ? `History · ${counted(attempts, 'attempt')}` : 'History'}
          spokenLabel="History"
          onPress={onShowHistory}
          style={{ flexShrink: 1 }}
        />
        <Row gap="none">
          <IconButton
            icon="chevronUp"
            label="Previous question"
            disabled={!previous}
            onPress={() => previous && onStep(previous)}
          />
          <IconButton
            icon="chevronDown"
            label="Next question"
            disabled={!next}
            onPress={() => next && onStep(next)}
          />
        </Row>
      </Row>
    </TextScale>
  );
}
