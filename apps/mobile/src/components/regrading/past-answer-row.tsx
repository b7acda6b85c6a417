// One attempt in a line: what was answered, when, and its verdict, with the one that a regrade would give.
import { summarizeRichText } from '@aqb/domain';
import type { PastAnswer } from '@aqb/storage';

import { Beside, dayLabel, Icon, Row, Text, timeLabel, VerdictBadge } from '../kit';

/** Options go by their text, since their letters may have changed. */
function answerInWords({ answer, content }: PastAnswer): string {
  if (!answer || !content) return 'The answer cannot be read';
  const chosen = content.options.filter(({ key }) => answer.selectedKeys?.includes(key));
  const parts = [
    ...chosen.map(({ text }) => summarizeRichText(text)),
    ...(answer.blankAnswers ?? []).map((text) => text.trim() || '—'),
    answer.typedAnswer,
    answer.inkStrokes && 'Handwriting',
    answer.imageIds && 'Images',
  ];
  return parts.filter(Boolean).join(' · ') || 'No answer';
}

interface PastAnswerRowProps {
  past: PastAnswer;
  withAnswer?: boolean;
  withRegrade?: boolean;
}

export function PastAnswerRow({ past, withAnswer = true, withRegrade }: PastAnswerRowProps) {
  const regrade = withRegrade ? past.regrade : null;
  const partly = [past, regrade].some((grade) => grade?.verdict === 'partial');
  const scores = [past, ...(regrade ? [regrade] : [])].map(({ score }) => Math.round(score)).join(' → ');
  return (
    <Beside
      aside={
        <Row wrap gap="xs" style={{ maxWidth: '100%' }}>
          <VerdictBadge verdict={past.verdict} />
          {regrade && <Icon name="arrowRight" size={14} color="secondary" />}
          {regrade && <VerdictBadge verdict={regrade.verdict} />}
        </Row>
      }
    >
      {withAnswer && <Text numberOfLines={2}>{answerInWords(past)}</Text>}
      <Text variant="secondary">
        {dayLabel(past.createdAt)}, {timeLabel(past.createdAt)}
        {partly && ` · score ${scores}`}
      </Text>
    </Beside>
  );
}
