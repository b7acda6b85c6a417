// The result of a mock exam: pass or fail, the score in each folder, and every question.
import {
  counted,
  examOutcome,
  percentOf,
  summarizeRichText,
  sumPoints,
  type ExamTerms,
  type FolderScore,
} from '@aqb/domain';
import { readExamResult, type ExamQuestion, type ExamResult, type Run } from '@aqb/storage';
import { useState } from 'react';

import {
  Badge,
  Banner,
  Beside,
  Card,
  Column,
  Empty,
  GroupHeading,
  PagedList,
  ProgressBar,
  Sheet,
  Text,
  VerdictBadge,
} from '../../../components/kit';
import {
  durationLabel,
  Explanation,
  MarkedAnswer,
  OUTCOME_LOOKS,
  pointsLabel,
} from '../../../components/attempts';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { space } from '../../../theme';
import { QuestionStem } from '../question-stem';
import { SummaryFrame } from '../summary-frame';

const NO_QUESTIONS = <Empty icon="exam" tone="neutral" title="Its questions have been deleted" />;
const FOLDER_TONES = { passed: 'right', failed: 'wrong', undecided: 'neutral' } as const;

function FolderScores({ folders, passMark }: { folders: FolderScore[]; passMark: number }) {
  return (
    <Column>
      <GroupHeading>By folder</GroupHeading>
      <Card style={{ gap: space.md }}>
        {folders.map((folder, index) => (
          <Column key={index} gap="xs">
            <Beside aside={<Text variant="secondary">{pointsLabel(folder)}</Text>}>
              <Text>{folder.names.join(' › ')}</Text>
            </Beside>
            <ProgressBar
              label={folder.names.join(', ')}
              value={percentOf(folder) / 100}
              tone={FOLDER_TONES[examOutcome(folder, passMark)]}
            />
          </Column>
        ))}
      </Card>
    </Column>
  );
}

function Overview({
  terms,
  result: { questions, folders },
  onOpen,
}: {
  terms: ExamTerms;
  result: ExamResult;
  onOpen: (question: ExamQuestion) => void;
}) {
  const { passMark, possible = 0, seconds, minutes } = terms;
  const points = { ...sumPoints(questions), possible };
  const ungraded = questions.filter(({ attempt }) => attempt?.verdict === 'ungraded');
  const [firstUngraded] = ungraded;
  const time =
    seconds === (minutes ?? 0) * 60 ? 'Time ran out' : seconds !== undefined && durationLabel(seconds);
  return (
    <Column gap="md" style={{ paddingBottom: space.sm }}>
      <Card style={{ alignItems: 'center', paddingVertical: space.lg }}>
        <Badge {...OUTCOME_LOOKS[examOutcome(points, passMark)]} large />
        <Text variant="display">{`${percentOf(points)}%`}</Text>
        <Column gap="xs" align="center">
          <Text variant="strong">{pointsLabel(points)}</Text>
          <Text variant="secondary">{[`Pass mark ${passMark}%`, time].filter(Boolean).join(' · ')}</Text>
        </Column>
      </Card>
      {firstUngraded && (
        <Banner
          message={`${counted(ungraded.length, 'open answer has', 'open answers have')} no grade yet.`}
          action={{ label: 'Grade', onPress: () => onOpen(firstUngraded) }}
        />
      )}
      {folders.length > 0 && <FolderScores folders={folders} passMark={passMark} />}
      <GroupHeading>Questions</GroupHeading>
    </Column>
  );
}

function QuestionCard({ question, onPress }: { question: ExamQuestion; onPress: () => void }) {
  const { place, content, attempt } = question;
  return (
    <Card onPress={onPress}>
      <Text
        numberOfLines={2}
      >{`${place + 1}. ${content ? summarizeRichText(content.stem) : 'Text not available'}`}</Text>
      <Beside aside={<Text variant="secondary">{pointsLabel(question)}</Text>}>
        {attempt ? <VerdictBadge verdict={attempt.verdict} /> : <Badge label="Not reached" />}
      </Beside>
    </Card>
  );
}

export function ExamResultScreen({ run, terms }: { run: Run; terms: ExamTerms }) {
  const navigation = useAppNavigation();
  const { data: result, error, reload } = useLiveQuery((db) => readExamResult(db, run.id, terms), [run.id]);
  const [unreached, setUnreached] = useState<ExamQuestion>();
  const open = (question: ExamQuestion) =>
    question.attempt
      ? navigation.navigate('Attempt', { attemptId: question.attempt.id })
      : setUnreached(question);
  return (
    <SummaryFrame title="Result" run={run}>
      <PagedList
        source={{ items: result?.questions, error, reload }}
        keyOf={({ place }) => place}
        header={result && <Overview terms={terms} result={result} onOpen={open} />}
        empty={NO_QUESTIONS}
        renderItem={(question) => <QuestionCard question={question} onPress={() => open(question)} />}
      />
      {unreached?.content && (
        <Sheet title={`Question ${unreached.place + 1}`} onClose={() => setUnreached(undefined)}>
          <QuestionStem content={unreached.content} />
          <MarkedAnswer content={unreached.content} answer={{}} />
          <Explanation content={unreached.content} />
        </Sheet>
      )}
    </SummaryFrame>
  );
}
