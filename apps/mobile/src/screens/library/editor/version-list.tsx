// Every saved version of a question, with what it changed or read whole, and a way back to it.
import { type QuestionContent, toggled } from '@aqb/domain';
import { listQuestionVersions, type QuestionVersion } from '@aqb/storage';
import { useState } from 'react';

import {
  Badge,
  Beside,
  Button,
  Card,
  Column,
  dayLabel,
  Empty,
  PagedList,
  Row,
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
  const [readWhole, setReadWhole] = useState<number[]>([]);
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
              (previous && !readWhole.includes(number) ? (
                <QuestionDiff before={previous} after={content} />
              ) : (
                <QuestionView content={content} />
              ))}
            {content && previous && (
              <Row>
                <Button
                  variant="plain"
                  label={readWhole.includes(number) ? 'Show what changed' : 'Read it whole'}
                  spokenLabel={`${readWhole.includes(number) ? 'Show what changed in' : 'Read all of'} version ${number}`}
                  onPress={() => setReadWhole(toggled(readWhole, number))}
                />
              </Row>
            )}
          </Column>
        </Card>
      )}
    />
  );
}
