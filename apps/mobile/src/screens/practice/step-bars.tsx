// The bar under a question. The main button keeps its place from stage to stage, under the thumb.
import { isEmptyAnswer, optionLetter, type QuestionContent } from '@aqb/domain';
import type { Attempt, Question, Run } from '@aqb/storage';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { Button, Column, Icon, Row, Tappable, Text, TextScale, VERDICT_LOOKS } from '../../components/kit';
import { AiGradeButton } from '../../components/ai/ai-grade';
import { PaidStatus } from '../../components/ai/paid-status';
import { FavoriteButton, judge, JUDGEMENTS, scoreLabel } from '../../components/attempts';
import { hasKeyboard } from '../../device/shortcuts';
import { useIsWide } from '../../hooks/use-is-wide';
import type { PaidAction } from '../../hooks/use-paid-action';
import { useShortcuts } from '../../hooks/use-shortcuts';
import { radius, space, usePalette } from '../../theme';
import { isAtEnd, move } from './run-frame';
import type { Answering, StepProps } from './use-answering';

function KeyHints({ children }: { children: string }) {
  if (!useIsWide() || !hasKeyboard()) return null;
  return (
    <Text variant="caption" color="secondary" centered>
      {children} · S favorite · ← → move
    </Text>
  );
}

function answerKeys({ type, options }: QuestionContent): string {
  if (type === 'open') return 'T type  ·  Ctrl+Enter show the answer';
  return type === 'blank' ? 'Enter submit' : `A–${optionLetter(options.length - 1)} choose  ·  Enter submit`;
}

interface AnswerBarProps extends StepProps {
  answering: Answering;
  grade: PaidAction;
  onSubmit: () => void;
}

export function AnswerBar({ run, question, content, answering, grade, onSubmit }: AnswerBarProps) {
  const open = content.type === 'open';
  const written = !isEmptyAnswer(answering.answer);
  // With nothing written, an open-ended question is a flashcard.
  const ready = answering.loaded && (open || written);
  useShortcuts({ Enter: ready ? onSubmit : undefined });
  return (
    <TextScale within="bar">
      <PaidStatus action={grade} quiet />
      <Row wrap>
        <FavoriteButton question={question} />
        <Button
          label="Skip"
          variant={open ? 'plain' : 'tinted'}
          onPress={() => move(run, 'next')}
          style={!open && styles.side}
        />
        {open && <AiGradeButton grade={grade} hasAnswer={written} style={styles.wide} />}
        <Button
          label={open ? (written ? 'Self grade' : 'Show answer') : 'Submit'}
          disabled={!ready}
          onPress={onSubmit}
          style={styles.wide}
        />
      </Row>
      <KeyHints>{answerKeys(content)}</KeyHints>
    </TextScale>
  );
}

export function SelfGradeBar({ attempt, grade }: { attempt: Attempt; grade: PaidAction }) {
  const written = !isEmptyAnswer(attempt.answer ?? {});
  const { tones } = usePalette();
  useShortcuts(
    Object.fromEntries(JUDGEMENTS.map((verdict, index) => [index + 1, () => judge(attempt.id, verdict)])),
  );
  return (
    <TextScale within="bar">
      <PaidStatus action={grade} quiet />
      <Row wrap justify="center">
        <Text variant="label" color="secondary" centered style={styles.prompt}>
          {written ? 'How close is yours to the reference answer?' : 'How well did you know it?'}
        </Text>
        {written && <AiGradeButton grade={grade} hasAnswer />}
      </Row>
      <Row>
        {JUDGEMENTS.map((verdict) => {
          const { label, icon, tone } = VERDICT_LOOKS[verdict];
          return (
            <Tappable
              key={verdict}
              onPress={() => judge(attempt.id, verdict)}
              style={[styles.judgement, { backgroundColor: tones[tone].tint }]}
            >
              <Icon name={icon} size={18} color={tone} />
              <Text variant="strong" color={tone}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </Row>
      <KeyHints>1 wrong · 2 partial · 3 right</KeyHints>
    </TextScale>
  );
}

interface ResultBarProps {
  run: Run;
  question: Question;
  attempt: Attempt;
  grade: PaidAction;
}

export function ResultBar({ run, question, attempt, grade }: ResultBarProps) {
  const { label, icon, tone } = VERDICT_LOOKS[attempt.verdict];
  const sample = attempt.gradedBy === 'ai' && attempt.aiSample;
  const score = `${sample ? 'Sample' : attempt.regrade && attempt.gradedBy === 'local' ? 'Regraded' : 'Score'} ${scoreLabel(attempt.score)}`;
  const next = () => move(run, 'next');
  const last = isAtEnd(run);
  useShortcuts({ Enter: next });
  // Phones do not read out an alert for having appeared.
  useEffect(() => {
    if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(`${label}. ${score}`);
  }, [label, score]);

  return (
    <TextScale within="bar">
      <PaidStatus action={grade} quiet />
      <Row>
        <FavoriteButton question={question} />
        <Row role="alert" aria-label="Result" style={styles.side}>
          <Icon name={icon} size={28} color={tone} />
          <Column gap="none">
            <Text variant="title" color={tone}>
              {label}
            </Text>
            <Text variant="caption" color="secondary">
              {score}
            </Text>
          </Column>
        </Row>
        <Button label={last ? 'Finish' : 'Next'} onPress={next} style={styles.wide} />
      </Row>
      <KeyHints>{last ? 'Enter finish' : 'Enter next'}</KeyHints>
    </TextScale>
  );
}

const styles = StyleSheet.create({
  side: { minWidth: 104 },
  prompt: { flex: 1 },
  wide: { flexGrow: 1 },
  judgement: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
  },
});
