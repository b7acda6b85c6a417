// The rows of a list of questions, under a line with their count and the ways to select them.
import { counted } from '@aqb/domain';
import type { Tag } from '@aqb/storage';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Chip, PagedList, Row, Text } from '../../../components';
import { QuestionCard } from '../../../components/questions/question-card';
import { space, TOUCH_TARGET } from '../../../theme';
import type { QuestionPages, QuestionRow } from './use-question-pages';
import type { Selecting } from './use-selection';

interface QuestionListProps {
  pages: QuestionPages;
  tags: readonly Tag[] | undefined;
  /** Left out while rows cannot be selected. */
  selecting?: Selecting;
  placeOf: (question: QuestionRow) => string | undefined;
  onPress: (question: QuestionRow) => void;
  empty: ReactElement;
}

function SelectControls({ selecting, total }: { selecting: Selecting; total: number }) {
  if (!selecting.active) return <Button variant="plain" label="Select" onPress={selecting.selectNone} />;
  const allChosen = selecting.chosen.count === total;
  return (
    <>
      <Chip
        label="Range"
        selected={selecting.ranging}
        disabled={!selecting.canRange}
        onPress={selecting.switchRanging}
      />
      <Button
        variant="plain"
        label={allChosen ? 'Select none' : 'Select all'}
        onPress={allChosen ? selecting.selectNone : selecting.selectAll}
      />
    </>
  );
}

export function QuestionList({ pages, tags, selecting, placeOf, onPress, empty }: QuestionListProps) {
  return (
    <>
      {pages.total > 0 && (
        <Row wrap gap="xs" style={styles.summary}>
          <Text variant="secondary" aria-live="polite" style={styles.count}>
            {selecting?.ranging ? 'Tap the other end of the range' : counted(pages.total, 'question')}
          </Text>
          {selecting && <SelectControls selecting={selecting} total={pages.total} />}
        </Row>
      )}
      <PagedList
        source={pages}
        keyOf={({ id }) => id}
        empty={empty}
        renderItem={(question) => (
          <QuestionCard
            question={question}
            tags={tags}
            terms={question.terms}
            placeName={placeOf(question)}
            checked={selecting?.active ? selecting.has(question.id) : undefined}
            onPress={() => (selecting?.active ? selecting.toggle(question.id) : onPress(question))}
            onLongPress={selecting && (() => selecting.extendTo(question.id))}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: TOUCH_TARGET,
    marginBottom: -space.xs,
    paddingLeft: space.md + space.xs,
    paddingRight: space.sm + space.xs,
  },
  count: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
