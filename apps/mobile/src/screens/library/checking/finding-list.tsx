// What a check found, each leading to its fix. Identical duplicates can be merged all at once.
import { counted, type Finding, type FindingKind, summarizeRichText } from '@aqb/domain';
import { mergeQuestions, readQuestion } from '@aqb/storage';
import { useId, type ReactElement } from 'react';

import {
  Badge,
  Button,
  Card,
  GroupHeading,
  PagedList,
  Row,
  Sheet,
  Text,
  Column,
} from '../../../components/kit';
import { useAction } from '../../../hooks/use-action';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { space } from '../../../theme';
import { offerUndo } from '../../../workflows/actions';
import { type OpenSheet, useSheet } from '../use-sheet';
import { describeMerge, DuplicateComparison } from './duplicate-comparison';

const KINDS: Record<FindingKind, { heading: string; fix: string }> = {
  twoKeys: { heading: 'One question, two keys', fix: 'Compare' },
  sameOptions: { heading: 'Identical options', fix: 'Edit' },
  noFigure: { heading: 'Cites a figure and has none', fix: 'Add the picture' },
  duplicates: { heading: 'Duplicates', fix: 'Compare' },
  similar: { heading: 'Nearly the same', fix: 'Compare' },
};

function FindingCard({
  finding: { kind, ids, identical },
  openSheet,
}: {
  finding: Finding;
  openSheet: OpenSheet;
}) {
  const navigation = useAppNavigation();
  const [questionId = 0] = ids;
  const { data, loading } = useLiveQuery((db) => readQuestion(db, questionId), [questionId]);
  const question = loading ? undefined : data;
  const fix = () =>
    ids.length > 1
      ? openSheet((close) => <DuplicateComparison ids={ids} onClose={close} />)
      : question && navigation.navigate('QuestionEditor', { bankId: question.bankId, questionId });
  return (
    <Card onPress={fix}>
      <Text numberOfLines={2}>
        {!!question?.reference && <Text variant="strong">{`${question.reference} · `}</Text>}
        {question?.content ? summarizeRichText(question.content.stem) : ' '}
      </Text>
      <Row gap="xs" wrap>
        {ids.length > 1 && <Badge label={counted(ids.length, 'copy', 'copies')} />}
        {kind === 'duplicates' &&
          (identical ? (
            <Badge label="Identical" tone="right" />
          ) : (
            <Badge label="Details differ" tone="partial" icon="alert" />
          ))}
        <Text variant="label" color="accent" style={{ marginLeft: 'auto' }}>
          {KINDS[kind].fix}
        </Text>
      </Row>
    </Card>
  );
}

interface FindingListProps {
  title: string;
  findings: { data: Finding[] | undefined; error: unknown; reload: () => void };
  empty: ReactElement;
  onClose: () => void;
}

export function FindingList({ title, findings, empty, onClose }: FindingListProps) {
  const { run, busy } = useAction();
  const [sheet, openSheet] = useSheet();
  // A sheet is not drawn while the editor covers its screen.
  const listName = useId();
  const all = findings.data;
  const identical = all?.filter((finding) => finding.identical).map(({ ids }) => ids) ?? [];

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
    <>
      <Sheet
        fill
        title={title}
        subtitle={all?.length ? `${all.length.toLocaleString()} to look at` : undefined}
        onClose={onClose}
        footer={footer}
      >
        <PagedList
          source={{ ...findings, items: all, inputsKey: undefined }}
          keepAs={listName}
          keyOf={({ kind, ids }) => `${kind} ${ids[0]}`}
          empty={empty}
          renderItem={(finding, index) => (
            <Column>
              {all?.[index - 1]?.kind !== finding.kind && (
                <Column style={index > 0 && { paddingTop: space.md }}>
                  <GroupHeading>{KINDS[finding.kind].heading}</GroupHeading>
                </Column>
              )}
              <FindingCard finding={finding} openSheet={openSheet} />
            </Column>
          )}
        />
      </Sheet>
      {sheet}
    </>
  );
}
