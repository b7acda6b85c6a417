// A draft in Import review: its question and answer, its place in the file, and whether it goes in.
import {
  describeProblem,
  optionLetter,
  QUESTION_TYPE_NAMES,
  summarizeRichText,
  type QuestionContent,
} from '@aqb/domain';
import type { ImportDraft } from '@aqb/storage';
import { memo } from 'react';

import { Badge, Card, Checkbox, Column, Icon, Row, Text } from '../../components/kit';

function answerOf({ type, options, correctKeys, blanks, referenceAnswer }: QuestionContent): string {
  if (type === 'open') return summarizeRichText(referenceAnswer);
  if (type === 'blank') return blanks.map(({ accepted }) => accepted.join(' or ')).join('; ');
  const correct = options.flatMap(({ key, text }, index) =>
    correctKeys.includes(key) ? `${optionLetter(index)}. ${summarizeRichText(text)}` : [],
  );
  return correct.join('; ');
}

export function placeInFile({ sheet, line }: ImportDraft): string | undefined {
  if (line === undefined) return undefined;
  return sheet ? `${sheet}, row ${line}` : `Line ${line}`;
}

interface DraftCardProps {
  draft: ImportDraft;
  open: boolean;
  onOpen: (id: number) => void;
  onAccept: (id: number, accepted: boolean) => void;
}

export const DraftCard = memo(function DraftCard({ draft, open, onOpen, onAccept }: DraftCardProps) {
  const { id, question, problem, accepted } = draft;
  const stem = summarizeRichText(question.stem) || 'No question text';
  return (
    <Card
      open={open}
      onPress={() => onOpen(id)}
      accessory={
        problem === null && (
          <Checkbox
            hideLabel
            label={`Accept ${stem}`}
            checked={accepted}
            onChange={(checked) => onAccept(id, checked)}
          />
        )
      }
    >
      <Text variant="strong" color={accepted || problem ? 'text' : 'secondary'} numberOfLines={2}>
        {stem}
      </Text>
      <Row gap="xs" align="flex-start">
        <Icon name={problem ? 'alert' : 'check'} size={16} color={problem ? 'partial' : 'right'} />
        <Column grow>
          <Text
            variant="secondary"
            color={problem ? 'partial' : 'secondary'}
            numberOfLines={problem ? undefined : 1}
          >
            {problem ? describeProblem(problem, question) : answerOf(question)}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        {problem ? (
          <Badge label="Left out unless fixed" tone="partial" />
        ) : (
          <Badge label={QUESTION_TYPE_NAMES[question.type]} />
        )}
        {draft.relation && <Badge label="Already in the bank" tone="accent" icon="copy" />}
        <Text variant="secondary">{placeInFile(draft)}</Text>
      </Row>
    </Card>
  );
});
