// The groups of duplicates in a list of questions. Identical ones can be merged all at once.
import { counted, type QuestionFilter, summarizeRichText } from '@aqb/domain';
import { type DuplicateGroup, findDuplicates, mergeQuestions, readQuestion } from '@aqb/storage';

import { Badge, Button, Card, Empty, PagedList, Row, Sheet, Text } from '../../../components/kit';
import { useAction } from '../../../hooks/use-action';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { offerUndo } from '../../../workflows/actions';
import { useSheet } from '../use-sheet';
import { describeMerge, DuplicateComparison } from './duplicate-comparison';

function GroupCard({ group: { ids, identical }, onPress }: { group: DuplicateGroup; onPress: () => void }) {
  const [oldestId = 0] = ids;
  const { data: question, loading } = useLiveQuery((db) => readQuestion(db, oldestId), [oldestId]);
  return (
    <Card onPress={onPress}>
      <Text numberOfLines={2}>
        {!loading && question?.content ? summarizeRichText(question.content.stem) : ' '}
      </Text>
      <Row gap="xs" wrap>
        <Badge label={counted(ids.length, 'copy', 'copies')} />
        {identical ? (
          <Badge label="Identical" tone="right" />
        ) : (
          <Badge label="Details differ" tone="partial" icon="alert" />
        )}
      </Row>
    </Card>
  );
}

export function DuplicateList({ filter, onClose }: { filter: QuestionFilter; onClose: () => void }) {
  const { run, busy } = useAction();
  const groups = useLiveQuery((db) => findDuplicates(db, filter), [filter]);
  const [sheet, openSheet] = useSheet();
  const identical = groups.data?.filter((group) => group.identical).map(({ ids }) => ids) ?? [];

  const mergeIdentical = () =>
    run(async (database) =>
      offerUndo(await database.change(describeMerge, (tx) => mergeQuestions(tx, identical))),
    );
  const footer = identical.length > 0 && (
    <>
      <Text variant="secondary" centered>
        The oldest copy stays, with the attempts, tags and notes of all.
      </Text>
      <Button
        icon="merge"
        label={`Merge ${counted(identical.length, 'identical group')}`}
        busy={busy}
        onPress={mergeIdentical}
      />
    </>
  );

  return (
    <Sheet
      fill
      title="Duplicates"
      subtitle={groups.data && counted(groups.data.length, 'group')}
      onClose={onClose}
      footer={footer}
    >
      <PagedList
        source={{ ...groups, items: groups.data }}
        keyOf={({ ids }) => ids[0] ?? 0}
        renderItem={(group) => (
          <GroupCard
            group={group}
            onPress={() => openSheet((close) => <DuplicateComparison ids={group.ids} onClose={close} />)}
          />
        )}
        empty={
          <Empty
            icon="right"
            tone="right"
            title="No duplicates"
            message="No two of these questions have the same stem and options."
          />
        }
      />
      {sheet}
    </Sheet>
  );
}
