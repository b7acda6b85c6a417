// Shows proposed edits as before and after, and saves those that the learner accepts as one undoable change.
import { type Label, summarizeRichText } from '@aqb/domain';
import { applyEdits, type ProposedEdit } from '@aqb/storage';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/use-action';
import { offerUndo } from '../../workflows/actions';
import { READING_WIDTH, space } from '../../theme';
import { Button, ButtonRow } from '../kit/button';
import { Card } from '../kit/card';
import { CheckMark } from '../kit/checkbox';
import { Beside, Column, Row } from '../kit/layout';
import { PagedList } from '../kit/paged-list';
import { Empty } from '../kit/states';
import { Text } from '../kit/text';
import { FieldError } from '../kit/text-field';
import { TextScale } from '../kit/text-scale';
import { QuestionDiff } from './question-diff';

interface ChangePreviewProps {
  edits: readonly ProposedEdit[];
  /** Names the change in its toast and among recent changes, given how many questions it changed. */
  describe: (count: number) => Label;
  /** Above the first edit. */
  notice?: ReactNode;
  /** For a preview that is kept: the ids that were unticked when it was last shown, and word of each change. */
  declinedBefore?: readonly number[];
  onDeclinedChange?: (ids: number[]) => void;
  onAccepted: () => void;
  onDiscard: () => void;
}

const MOST_NAMED = 3;

function describeSkipped(skipped: readonly ProposedEdit[]): string {
  const names = skipped.slice(0, MOST_NAMED).map(({ before }) => `“${summarizeRichText(before.stem, 30)}”`);
  const more = skipped.length > MOST_NAMED ? ` and ${skipped.length - MOST_NAMED} more` : '';
  return `Skipped, as changed since the preview: ${names.join(', ')}${more}.`;
}

/** Fills a `Screen`, or a `Sheet` with `fill`, and brings its own buttons. */
export function ChangePreview({
  edits,
  describe,
  notice,
  declinedBefore,
  onDeclinedChange,
  onAccepted,
  onDiscard,
}: ChangePreviewProps) {
  const { run, busy } = useAction();
  const [declined, showDeclined] = useState<ReadonlySet<number>>(new Set(declinedBefore));
  const setDeclined = (ids: Set<number>) => {
    showDeclined(ids);
    onDeclinedChange?.([...ids]);
  };
  const valid = useMemo(() => edits.filter(({ problem }) => !problem), [edits]);
  const accepted = valid.filter(({ id }) => !declined.has(id));

  const toggle = (id: number) => {
    const next = new Set(declined);
    if (!next.delete(id)) next.add(id);
    setDeclined(next);
  };
  const accept = () =>
    run(async (database) => {
      const changed = await database.change(
        ({ applied }: { applied: number[]; skipped: number[] }) => describe(applied.length),
        (tx) => applyEdits(tx, accepted),
      );
      const skippedIds = new Set(changed.value.skipped);
      const skipped = accepted.filter(({ id }) => skippedIds.has(id));
      offerUndo(changed, skipped.length > 0 ? describeSkipped(skipped) : undefined);
      onAccepted();
    });

  const allChosen = declined.size === 0;
  const header = (
    <Column gap="none">
      {notice}
      {edits.length > 0 && (
        <Beside
          aside={
            <Button
              variant="plain"
              label={allChosen ? 'Choose none' : 'Choose all'}
              onPress={() => setDeclined(new Set(allChosen ? valid.map(({ id }) => id) : []))}
            />
          }
        >
          <Text variant="secondary">{`${accepted.length.toLocaleString()} of ${edits.length.toLocaleString()} chosen`}</Text>
        </Beside>
      )}
    </Column>
  );

  return (
    <Column grow gap="none" style={styles.frame}>
      <PagedList
        source={{ items: edits }}
        keyOf={({ id }) => id}
        header={header}
        empty={
          <Empty
            icon="search"
            tone="neutral"
            title="Nothing would change"
            message="Discard this, and ask in other words."
          />
        }
        renderItem={({ id, before, after, problem }) => {
          const checked = !problem && !declined.has(id);
          return (
            <Card checked={problem ? undefined : checked} onPress={problem ? undefined : () => toggle(id)}>
              <Row>
                {!problem && <CheckMark checked={checked} />}
                <Text variant="strong" numberOfLines={1} style={styles.stem}>
                  {summarizeRichText(before.stem)}
                </Text>
              </Row>
              <QuestionDiff before={before} after={after} />
              <FieldError message={problem && `Cannot be accepted. ${problem}`} />
            </Card>
          );
        }}
      />
      <TextScale within="pinned">
        <ButtonRow style={styles.buttons}>
          <Button grow variant="tinted" label="Discard" disabled={busy} onPress={onDiscard} />
          <Button
            grow
            label={`Accept ${accepted.length.toLocaleString()}`}
            disabled={accepted.length === 0}
            busy={busy}
            onPress={accept}
          />
        </ButtonRow>
      </TextScale>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  stem: { flex: 1 },
  buttons: { padding: space.md, paddingTop: space.sm },
});
