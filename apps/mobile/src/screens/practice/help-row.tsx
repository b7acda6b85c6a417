// One quiet row under a question for the tutor, notes and the verdict, with what has to be said about the AI.
import type { Attempt } from '@aqb/storage';

import { ActionMenu, Button, Column, Row, Text, VERDICT_LOOKS } from '../../components/kit';
import type { SaveAnswer } from '../../components/ai/ai-grade';
import { TutorButton } from '../../components/ai/tutor-button';
import { JUDGEMENTS, overrule } from '../../components/attempts';
import { useNoteActions } from '../../components/notes/use-note-actions';
import { useUnavailableReason } from '../../stores/account';

interface HelpRowProps {
  questionId: number;
  attempt: Attempt | null;
  /** Given while the answer can still change. */
  saveAnswer?: SaveAnswer;
}

export function HelpRow({ questionId, attempt, saveAnswer }: HelpRowProps) {
  const unavailable = useUnavailableReason();
  const { actions, sheet } = useNoteActions(questionId);
  const [newNote, ...otherNotes] = actions;
  const verdicts =
    attempt && attempt.verdict !== 'ungraded'
      ? JUDGEMENTS.filter((verdict) => verdict !== attempt.verdict).map((verdict) => ({
          label: `Change the verdict to ${verdict}`,
          icon: VERDICT_LOOKS[verdict].icon,
          onPress: () => void overrule(attempt.id, verdict),
        }))
      : [];
  const remarks = [
    !saveAnswer && 'AI output may be wrong; check the source.',
    unavailable && `AI is unavailable. ${unavailable}`,
  ];
  const remark = remarks.filter(Boolean).join(' ');

  return (
    <Column gap="none">
      <Row wrap justify="center" style={{ rowGap: 0 }}>
        <TutorButton attemptId={attempt?.id} saveAnswer={saveAnswer} variant="plain" />
        <Button {...newNote} variant="plain" />
        <ActionMenu
          label={verdicts.length > 0 ? 'Verdict and notes' : 'More notes'}
          actions={[...verdicts, ...otherNotes]}
        />
      </Row>
      {remark !== '' && (
        <Text variant="caption" color="secondary" centered>
          {remark}
        </Text>
      )}
      {sheet}
    </Column>
  );
}
