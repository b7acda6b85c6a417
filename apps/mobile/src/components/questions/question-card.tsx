// A question in a list: its stem, its answer or the match of a search, its tags and how it last went.
import { excerptOf, markMatches, QUESTION_TYPE_NAMES, type TextRun } from '@aqb/domain';
import type { Question, Tag } from '@aqb/storage';
import { useMemo } from 'react';
import { Text as PlainText } from 'react-native';

import { fonts, themedStyles } from '../../theme';
import { Badge, VerdictBadge } from '../kit/badge';
import { Card } from '../kit/card';
import { CheckMark } from '../kit/checkbox';
import { Icon } from '../kit/icon';
import { Column, Row } from '../kit/layout';
import { TagBadges } from '../tags/tag-badges';
import { Text } from '../kit/text';

interface QuestionCardProps {
  question: Question;
  /** From `useTags`. */
  tags: readonly Tag[] | undefined;
  /** Folded search terms to mark. */
  terms?: readonly string[];
  /** Its bank or folder, where the list mixes several. */
  placeName?: string;
  /** Given, the card is a checkbox. */
  checked?: boolean;
  /** Its detail is on show in the other pane. */
  open?: boolean;
  /** The row leaves out its answer. */
  hidesAnswer?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

function Runs({ runs }: { runs: readonly TextRun[] }) {
  const styles = useStyles();
  return runs.map(({ text, matched }, index) =>
    matched ? (
      <PlainText key={index} testID="match" style={styles.match}>
        {text}
      </PlainText>
    ) : (
      text
    ),
  );
}

export function QuestionCard({
  question,
  tags,
  terms,
  placeName,
  checked,
  open,
  hidesAnswer = false,
  onPress,
  onLongPress,
}: QuestionCardProps) {
  const styles = useStyles();
  const { content, tagIds, favorite, paused, reference, lastResult, wrongCount } = question;
  const excerpt = useMemo(
    () => content && excerptOf(content, terms, { withAnswer: !hidesAnswer }),
    [content, terms, hidesAnswer],
  );
  const facts = [
    content && QUESTION_TYPE_NAMES[content.type],
    wrongCount > 0 && `Missed ${wrongCount}×`,
    placeName,
  ];

  return (
    <Card checked={checked} open={open} onPress={onPress} onLongPress={onLongPress}>
      <Row gap="md" testID="question-row">
        {checked !== undefined && <CheckMark checked={checked} />}
        <Column grow gap="xs">
          <Row align="flex-start">
            <Text numberOfLines={2} style={styles.stem}>
              {excerpt ? <Runs runs={excerpt.stem} /> : 'This question cannot be read.'}
            </Text>
            {favorite && (
              <Row accessible role="img" aria-label="Favorite" style={styles.star}>
                <Icon name="star" size={16} color="orange" filled />
              </Row>
            )}
          </Row>
          {excerpt?.detail && (
            <Text variant="secondary" numberOfLines={1}>
              {excerpt.detail.label}: <Runs runs={excerpt.detail.runs} />
            </Text>
          )}
          <Row wrap gap="xs">
            <Text variant="caption" color="secondary" numberOfLines={1} style={styles.facts}>
              {reference !== '' && (
                <PlainText style={styles.reference}>
                  <Runs runs={markMatches(reference, terms ?? [])} />
                  {' · '}
                </PlainText>
              )}
              {facts.filter(Boolean).join(' · ')}
            </Text>
            <Row wrap gap="xs" style={styles.badges}>
              <TagBadges tagIds={tagIds} tags={tags} />
              {paused && <Badge icon="pause" label="Paused" />}
              {lastResult !== 'none' && <VerdictBadge verdict={lastResult} />}
            </Row>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  stem: { flex: 1, fontFamily: fonts.medium },
  star: { paddingTop: 3 },
  reference: { color: colors.text, fontFamily: fonts.semibold },
  facts: { flexGrow: 1, flexShrink: 1 },
  // They go to a line of their own together.
  badges: { maxWidth: '100%' },
  match: { color: colors.text, backgroundColor: colors.tags.orange.tint, fontFamily: fonts.semibold },
}));
