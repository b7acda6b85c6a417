// A question whose stored content cannot be read. It is shown as it is, and nothing here writes to it.
import { LIMITS } from '@aqb/domain';
import type { EditableQuestion } from '@aqb/storage';
import { useState } from 'react';

import { Banner, Button, Card, GroupHeading, Screen, ScrollBody, Text } from '../../../components/kit';
import { HistorySheet } from './history-sheet';

export function UnreadableQuestion({ question }: { question: EditableQuestion }) {
  const [showHistory, setShowHistory] = useState(false);
  return (
    <Screen title="Question" subtitle="Read-only">
      <ScrollBody>
        <Banner
          tone="wrong"
          title="This question cannot be read"
          message="It is damaged, or was saved by a newer version of the app, so it is left untouched. Update the app or restore a backup, or copy what you need from below."
        />
        <Button variant="tinted" icon="history" label="History" onPress={() => setShowHistory(true)} />
        <GroupHeading>As it is stored</GroupHeading>
        <Card>
          <Text variant="mono" selectable>
            {question.storedText?.slice(0, LIMITS.fieldLength) || 'Nothing is stored.'}
          </Text>
        </Card>
      </ScrollBody>
      {showHistory && <HistorySheet question={question} onClose={() => setShowHistory(false)} />}
    </Screen>
  );
}
