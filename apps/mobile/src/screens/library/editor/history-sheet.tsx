// A question's past: its versions, how it was answered, and the notes that link to it.
import type { QuestionContent } from '@aqb/domain';
import type { Question } from '@aqb/storage';
import { useState } from 'react';
import { View } from 'react-native';

import { ScrollBody, SegmentedControl, Sheet, Text } from '../../../components/kit';
import { QuestionNotes } from '../../../components/notes/question-notes';
import { space } from '../../../theme';
import { QuestionAttempts } from '../reading/question-attempts';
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
      {part === 'attempts' && (
        <ScrollBody>
          <QuestionAttempts questionId={question.id} withAnswers />
        </ScrollBody>
      )}
      {part === 'notes' && (
        <ScrollBody>
          <QuestionNotes questionId={question.id} />
          <Text variant="secondary">
            A linked note keeps the question’s text and images, even once the question is deleted.
          </Text>
        </ScrollBody>
      )}
    </Sheet>
  );
}
