// A mock exam under way. Answers can be changed and flagged, and nothing here shows a key.
import { counted, type ExamTerms, type QuestionContent } from '@aqb/domain';
import { examDraftKey, readExamSitting, type Run } from '@aqb/storage';
import { useState, type ReactNode } from 'react';

import {
  ActionMenu,
  Button,
  Empty,
  Failed,
  IconButton,
  Loading,
  Row,
  Screen,
  ScrollBody,
  TextScale,
} from '../../../components/kit';
import { useAfterImages } from '../../../hooks/use-after-images';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { useShortcuts } from '../../../hooks/use-shortcuts';
import { AnswerFields } from '../answer-fields';
import { asAskedIn, QuestionStem } from '../question-stem';
import { isAtEnd, move, RunFrame } from '../run-frame';
import { useDraftAnswer } from '../use-answering';
import { DiscardSheet, OverviewSheet } from './exam-sheets';
import { ExamTimer } from './exam-timer';

const ELSEWHERE = (
  <Empty
    icon="exam"
    tone="neutral"
    title="This exam is not under way here"
    message="Finish it on the device where it was started."
  />
);

interface FrameProps {
  run: Run;
  timer: ReactNode;
  onOverview: () => void;
  onDiscard: () => void;
}

function ExamFrame({
  run,
  timer,
  onOverview,
  onDiscard,
  flag,
  children,
}: FrameProps & { flag?: ReactNode; children: ReactNode }) {
  const next = useAfterImages(() => move(run, 'next'));
  const goOn = isAtEnd(run) ? onOverview : next;
  useShortcuts({ Enter: goOn });
  return (
    <RunFrame
      run={run}
      onShowGrid={onOverview}
      actions={
        <>
          {timer}
          <ActionMenu
            label="Exam actions"
            actions={[
              { label: 'Hand in', icon: 'check', onPress: onOverview },
              { label: 'Discard exam', icon: 'trash', destructive: true, onPress: onDiscard },
            ]}
          />
        </>
      }
      footer={
        <TextScale within="bar">
          <Row wrap>
            {flag}
            <Button
              label="Previous"
              variant="tinted"
              disabled={run.index === 0}
              onPress={() => move(run, 'previous')}
            />
            <Button label={isAtEnd(run) ? 'Hand in' : 'Next'} onPress={goOn} style={{ flexGrow: 1 }} />
          </Row>
        </TextScale>
      }
    >
      {children}
    </RunFrame>
  );
}

function ExamStep({ content, points, ...frame }: FrameProps & { content: QuestionContent; points: number }) {
  const { run, onOverview } = frame;
  const draft = useDraftAnswer(examDraftKey(run.id, run.index), content);
  const { flagged, toggleFlag } = draft;
  const asked = asAskedIn(run, content);
  useShortcuts({ m: toggleFlag });
  return (
    <ExamFrame
      {...frame}
      flag={
        <IconButton
          icon="flag"
          label="Flag"
          color="secondary"
          selected={flagged}
          filled={flagged}
          onPress={toggleFlag}
        />
      }
    >
      <ScrollBody>
        <QuestionStem content={asked} aside={counted(points, 'point')} />
        <AnswerFields
          content={asked}
          draft={draft}
          onSubmit={isAtEnd(run) ? onOverview : () => move(run, 'next')}
        />
      </ScrollBody>
    </ExamFrame>
  );
}

interface ExamSittingProps {
  run: Run;
  terms: ExamTerms;
  /** Null when the question cannot be asked, and `unavailable` says why. */
  content: QuestionContent | null;
  unavailable: ReactNode;
}

export function ExamSitting({ run, terms, content, unavailable }: ExamSittingProps) {
  const { data: sitting, error, reload } = useLiveQuery(readExamSitting, []);
  const [sheet, setSheet] = useState<'overview' | 'discard'>();
  if (sitting?.runId !== run.id) {
    const waiting = sitting === undefined ? <Loading /> : ELSEWHERE;
    return <Screen title={run.title}>{error ? <Failed error={error} onRetry={reload} /> : waiting}</Screen>;
  }

  const frame = {
    run,
    timer: sitting.clock && <ExamTimer clock={sitting.clock} />,
    onOverview: () => setSheet('overview'),
    onDiscard: () => setSheet('discard'),
  };
  const close = () => setSheet(undefined);
  return (
    <>
      {content ? (
        <ExamStep key={run.index} {...frame} content={content} points={terms.points[content.type]} />
      ) : (
        <ExamFrame {...frame}>{unavailable}</ExamFrame>
      )}
      {sheet === 'overview' && <OverviewSheet run={run} onClose={close} />}
      {sheet === 'discard' && <DiscardSheet run={run} onClose={close} />}
    </>
  );
}
