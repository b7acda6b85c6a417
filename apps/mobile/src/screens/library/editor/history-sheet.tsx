// A question's past: its versions, how it was answered, and the notes that link to it.
import type { QuestionContent } from '@aqb/domain';
import { listNotes, type NoteSummary, type Question } from '@aqb/storage';
import { useState } from 'react';
import { View } from 'react-native';

import { Card, dayLabel, Empty, PagedList, SegmentedControl, Sheet, Text } from '../../../components';
import { useGoToTab } from '../../../hooks/use-app-navigation';
import { usePagedQuery } from '../../../hooks/use-live-query';
import { useWorkspace } from '../../../stores/workspaces';
import { space } from '../../../theme';
import { AttemptList } from './attempt-list';
import { VersionList } from './version-list';

const PARTS = [
  { value: 'versions', label: 'Versions' },
  { value: 'attempts', label: 'Attempts' },
  { value: 'notes', label: 'Notes' },
] as const;

interface HistorySheetProps {
  question: Question;
  /** Left out, versions can only be read. */
  onRestore?: (content: QuestionContent, number: number) => void;
  onClose: () => void;
}

export function HistorySheet({ question, onRestore, onClose }: HistorySheetProps) {
  const [part, setPart] = useState<(typeof PARTS)[number]['value']>('versions');
  return (
    <Sheet fill title="Question history" onClose={onClose}>
      <View style={{ paddingHorizontal: space.md }}>
        <SegmentedControl label="Part of the history" options={PARTS} value={part} onChange={setPart} />
      </View>
      {part === 'versions' && <VersionList questionId={question.id} onRestore={onRestore} />}
      {part === 'attempts' && <AttemptList question={question} />}
      {part === 'notes' && <LinkedNotes questionId={question.id} />}
    </Sheet>
  );
}

function LinkedNotes({ questionId }: { questionId: number }) {
  const goToTab = useGoToTab();
  const workspaceId = useWorkspace().id;
  const notes = usePagedQuery<NoteSummary>(
    (db, page) => listNotes(db, { workspaceId, questionId }, page),
    [workspaceId, questionId],
  );
  return (
    <PagedList
      source={notes}
      keyOf={({ id }) => id}
      empty={
        <Empty icon="note" title="No notes" message="Add or link one while you practise this question." />
      }
      renderItem={({ id, title, summary, updatedAt }) => (
        <Card onPress={() => goToTab('Notes', { noteId: id as never })}>
          <Text variant="strong" numberOfLines={1}>
            {title || 'Untitled note'}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {[dayLabel(updatedAt), summary].filter(Boolean).join(' · ')}
          </Text>
        </Card>
      )}
    />
  );
}
