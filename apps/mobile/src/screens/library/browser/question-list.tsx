// The rows of a list of questions, under their filters, their count and the ways to select them.
import { counted } from '@aqb/domain';
import type { Tag } from '@aqb/storage';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Chip, IconButton, PagedList, Row, Text, TextScale } from '../../../components/kit';
import { QuestionCard } from '../../../components/questions/question-card';
import { type Scope, scopeKey, showAnswers, useAnswersShown, useLastRead } from '../../../stores/library';
import { space, TOUCH_TARGET } from '../../../theme';
import type { QuestionPages, QuestionRow } from './use-question-pages';
import type { Selecting } from './use-selection';

interface QuestionListProps {
  scope: Scope;
  pages: QuestionPages;
  /** Rows of chips, from edge to edge. */
  filters: ReactElement;
  tags: readonly Tag[] | undefined;
  /** Left out while rows cannot be selected. */
  selecting?: Selecting;
  placeOf: (question: QuestionRow) => string | undefined;
  /** The question that is being read beside the list. */
  openId: number | undefined;
  onPress: (question: QuestionRow) => void;
  /** Starts reading, from this question if it is still listed. */
  onRead: (lastReadId: number | undefined) => void;
  empty: ReactElement;
}

/** In a lower window, or with larger text, the controls scroll away with the rows to leave them room. */
const ROOM_TO_PIN = 620;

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

export function QuestionList({
  scope,
  pages,
  filters,
  tags,
  selecting,
  placeOf,
  openId,
  onPress,
  onRead,
  empty,
}: QuestionListProps) {
  const { height, fontScale } = useWindowDimensions();
  const pinned = height >= ROOM_TO_PIN * fontScale;
  const answersShown = useAnswersShown(scope);
  const lastRead = useLastRead(scope);
  const controls = (
    <TextScale within="pinned">
      {filters}
      {pages.total > 0 && (
        <Row wrap gap="xs" style={styles.summary}>
          <Text variant="secondary" aria-live="polite" style={styles.count}>
            {selecting?.ranging ? 'Tap the other end of the range' : counted(pages.total, 'question')}
          </Text>
          {selecting && !selecting.active && (
            <>
              <IconButton
                icon={answersShown ? 'eye' : 'eyeOff'}
                label={answersShown ? 'Hide answers' : 'Show answers'}
                onPress={() => showAnswers(scope, !answersShown)}
              />
              {openId === undefined && (
                <Button
                  variant="plain"
                  label={lastRead ? 'Read on' : 'Read'}
                  onPress={() => onRead(lastRead?.key)}
                />
              )}
            </>
          )}
          {selecting && <SelectControls selecting={selecting} total={pages.total} />}
        </Row>
      )}
    </TextScale>
  );
  return (
    <>
      {pinned && controls}
      <PagedList
        header={pinned ? undefined : <View style={styles.scrolling}>{controls}</View>}
        source={pages}
        keyOf={({ id }) => id}
        keepAs={`questions ${scopeKey(scope)}`}
        reveal={lastRead}
        empty={empty}
        renderItem={(question) => (
          <QuestionCard
            question={question}
            tags={tags}
            terms={question.terms}
            placeName={placeOf(question)}
            hidesAnswer={!answersShown}
            open={question.id === openId}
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
  // Takes back the list's margins.
  scrolling: { marginHorizontal: -space.md, marginTop: -space.sm, marginBottom: space.sm },
  summary: {
    minHeight: TOUCH_TARGET,
    marginBottom: -space.xs,
    paddingLeft: space.md + space.xs,
    paddingRight: space.sm + space.xs,
  },
  count: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
