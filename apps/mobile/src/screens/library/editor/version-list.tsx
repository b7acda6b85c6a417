// Every saved version of a question, with what it changed and a way back to it.
import type { QuestionContent } from '@aqb/domain';
import { listQuestionVersions, type QuestionVersion } from '@aqb/storage';

import {
  Badge,
  Beside,
  Button,
  Card,
  Column,
  dayLabel,
  Empty,
  PagedList,
  Text,
  timeLabel,
} from '../../../components/kit';
import { QuestionDiff, QuestionView } from '../../../components/questions';
import { usePagedQuery } from '../../../hooks/use-live-query';

interface VersionListProps {
  questionId: number;
  onRestore?: (content: QuestionContent, number: number) => void;
}

export function VersionList({ questionId, onRestore }: VersionListProps) {
  const versions = usePagedQuery<QuestionVersion>(
    (db, page) => listQuestionVersions(db, questionId, page),
    [questionId],
  );
  return (
    <PagedList
      source={versions}
      keyOf={({ id }) => id}
      empty={
        <Empty icon="history" title="No versions" message="Each save that changes the question adds one." />
      }
      renderItem={({ number, createdAt, current, content, previous }) => (
        <Card>
          <Column>
            <Beside
              aside={
                current ? (
                  <Badge tone="accent" label="Current" />
                ) : (
                  content &&
                  onRestore && (
                    <Button
                      variant="plain"
                      icon="restore"
                      label="Restore"
                      spokenLabel={`Restore version ${number}`}
                      onPress={() => onRestore(content, number)}
                    />
                  )
                )
              }
            >
              <Text variant="title">Version {number}</Text>
              <Text variant="secondary">
                {dayLabel(createdAt)}, {timeLabel(createdAt)}
              </Text>
            </Beside>
            {!content && <Text variant="secondary">This version cannot be read.</Text>}
            {content &&
              (previous ? (
                <QuestionDiff before={previous} after={content} />
              ) : (
                <QuestionView content={content} />
              ))}
          </Column>
        </Card>
      )}
    />
  );
}
