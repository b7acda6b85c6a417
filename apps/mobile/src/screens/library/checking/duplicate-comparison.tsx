// Compares the copies of one question. The learner edits one, or merges them into the one that they keep.
import { alignOptions, counted, type Label, toggled } from '@aqb/domain';
import { describePlace, mergeQuestions, type Question, readQuestions } from '@aqb/storage';
import { useState } from 'react';

import {
  Badge,
  Button,
  Card,
  Checkbox,
  Column,
  Divider,
  IconButton,
  PagedList,
  Row,
  Sheet,
  Text,
} from '../../../components/kit';
import { QuestionDiff, QuestionView } from '../../../components/questions';
import { TagBadges } from '../../../components/tags/tag-badges';
import { useAction } from '../../../hooks/use-action';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { useTags } from '../../../hooks/use-tags';
import { offerUndo } from '../../../workflows/actions';

export const describeMerge = (count: number): Label => ({ code: 'duplicatesMerged', count });

function Whereabouts({ question }: { question: Question }) {
  const { bankId, folderId, rightCount, wrongCount } = question;
  const { data: place } = useLiveQuery(
    (db) => describePlace(db, { bankId, folderId }, { withBank: true }),
    [bankId, folderId],
  );
  return <Text variant="secondary">{`${place ?? ''} · ${counted(rightCount + wrongCount, 'attempt')}`}</Text>;
}

export function DuplicateComparison({ ids, onClose }: { ids: readonly number[]; onClose: () => void }) {
  const { run, busy } = useAction();
  const navigation = useAppNavigation();
  const tags = useTags();
  const copies = useLiveQuery((db) => readQuestions(db, ids), [ids]);
  const [keptId, setKeptId] = useState(ids[0] ?? 0);
  const [sparedIds, setSparedIds] = useState<number[]>([]);
  const kept = copies.data?.find(({ id }) => id === keptId)?.content;
  const merging = ids.filter((id) => id !== keptId && !sparedIds.includes(id));

  const merge = () =>
    run(async (database) => {
      offerUndo(await database.change(describeMerge, (tx) => mergeQuestions(tx, [[keptId, ...merging]])));
      onClose();
    });

  const renderCopy = (question: Question, index: number) => {
    const { id, bankId, content, tagIds, reference } = question;
    const aligned = kept && content && alignOptions(content, kept);
    return (
      <Card>
        <Row wrap>
          <Text variant="title" style={{ flexGrow: 1, flexShrink: 1 }}>
            {[`Copy ${index + 1}`, reference].filter(Boolean).join(' · ')}
          </Text>
          {id === keptId ? (
            <Badge label="Stays" tone="accent" icon="check" />
          ) : (
            <Button
              variant="plain"
              label="Keep this one"
              spokenLabel={`Keep copy ${index + 1}`}
              onPress={() => setKeptId(id)}
            />
          )}
          <IconButton
            icon="edit"
            label={`Edit copy ${index + 1}`}
            onPress={() => navigation.navigate('QuestionEditor', { bankId, questionId: id })}
          />
        </Row>
        <Whereabouts question={question} />
        {tagIds.length > 0 && (
          <Row gap="xs" wrap>
            <TagBadges tagIds={tagIds} tags={tags} />
          </Row>
        )}
        <Divider />
        {id === keptId && content && <QuestionView content={content} />}
        {id !== keptId && (
          <Column>
            <Text variant="secondary">What a merge replaces is struck out.</Text>
            {aligned && <QuestionDiff before={aligned} after={kept} />}
            {ids.length > 2 && (
              <Checkbox
                label="Merge this copy"
                checked={!sparedIds.includes(id)}
                onChange={() => setSparedIds(toggled(sparedIds, id))}
              />
            )}
          </Column>
        )}
      </Card>
    );
  };

  const footer = (
    <>
      <Text variant="secondary" centered>
        The one that stays gains the attempts, tags and notes of the others. Their wording is kept among its
        versions.
      </Text>
      <Button icon="merge" label="Merge" disabled={merging.length === 0} busy={busy} onPress={merge} />
    </>
  );
  return (
    <Sheet
      fill
      title="Compare"
      subtitle={counted(ids.length, 'copy', 'copies')}
      onClose={onClose}
      footer={footer}
    >
      <PagedList
        source={{ ...copies, items: copies.data }}
        keyOf={({ id }) => id}
        renderItem={renderCopy}
        empty={<></>}
      />
    </Sheet>
  );
}
