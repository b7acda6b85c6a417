// All that there is to read about one question.
import type { QuestionContent } from '@aqb/domain';
import { type Question } from '@aqb/storage';
import { StyleSheet } from 'react-native';

import { AiWarning, Badge, Card, Row, ScrollBody, Text } from '../../../components/kit';
import { QuestionNotes } from '../../../components/notes/question-notes';
import { QuestionView } from '../../../components/questions';
import { TagBadges } from '../../../components/tags/tag-badges';
import { useTags } from '../../../hooks/use-tags';
import { space } from '../../../theme';
import { QuestionAttempts } from './question-attempts';

interface QuestionPageProps {
  /** `place` names its bank and folders. */
  question: Question & { place: string };
  content: QuestionContent;
  withAnswer: boolean;
}

export function QuestionPage({ question, content, withAnswer }: QuestionPageProps) {
  const { id, place, reference, paused, tagIds, source } = question;
  const tags = useTags();
  return (
    <ScrollBody>
      <Card>
        <Text variant="secondary" numberOfLines={1}>
          {reference !== '' && <Text variant="label">{`${reference} · `}</Text>}
          {place}
        </Text>
        <QuestionView content={content} withAnswer={withAnswer} />
        {(paused || tagIds.length > 0) && (
          <Row wrap gap="xs" style={styles.badges}>
            {paused && <Badge icon="pause" label="Paused" />}
            <TagBadges tagIds={tagIds} tags={tags} most={Infinity} />
          </Row>
        )}
      </Card>
      {withAnswer && source === 'generated' && <AiWarning />}
      <QuestionNotes questionId={id} />
      <QuestionAttempts questionId={id} withAnswers={withAnswer} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: space.xs } });
