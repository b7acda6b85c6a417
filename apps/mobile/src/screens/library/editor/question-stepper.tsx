// The bar over a saved question: its history, and steps through the list that it was opened from.
import { counted, type QuestionListing } from '@aqb/domain';
import { neighboursOf, type Question } from '@aqb/storage';

import { Button, IconButton, Row, TextScale } from '../../../components/kit';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { useWorkspace } from '../../../stores/workspaces';
import { space } from '../../../theme';

interface QuestionStepperProps {
  question: Question;
  /** Without one, the steps go through the whole bank. */
  listing: QuestionListing | undefined;
  onStep: (questionId: number) => void;
  onShowHistory: () => void;
}

export function QuestionStepper({ question, listing, onStep, onShowHistory }: QuestionStepperProps) {
  const { id, bankId } = question;
  const workspaceId = useWorkspace().id;
  const list = listing ?? { filter: { workspaceId, bankId }, sort: 'position' };
  const { previous, next } = useLiveQuery((db) => neighboursOf(db, list, id), [list, id]).data ?? {};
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
