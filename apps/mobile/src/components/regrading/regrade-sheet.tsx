// Offers to grade past attempts by the present keys. It shows what would change, and asks about reworded options.
import { counted, summarizeRichText, toggled } from '@aqb/domain';
import { type AnswerRecord, canRegrade, readAnswerRecords, regradeAttempts } from '@aqb/storage';
import { Fragment, useState } from 'react';

import { useAction } from '../../hooks/use-action';
import { useLiveQuery } from '../../hooks/use-live-query';
import { offerUndo } from '../../workflows/actions';
import { Badge, Button, Card, Column, Divider, Failed, Loading, SegmentedControl, Sheet, Text } from '../kit';
import { PastAnswerRow } from './past-answer-row';

const MOST_QUESTIONS = 20;
const MOST_ATTEMPTS = 10;
const MEANINGS = [
  { value: 'other', label: 'Another answer' },
  { value: 'same', label: 'The same, reworded' },
] as const;

interface ChangesProps {
  record: AnswerRecord;
  confirmed: readonly string[];
  onToggle: (doubtId: string) => void;
}

const changingOf = ({ attempts }: AnswerRecord) => attempts.filter(({ regrade }) => regrade);

function Changes({ record, confirmed, onToggle }: ChangesProps) {
  const { content, doubts, inWrongSet, inWrongSetAfterRegrade } = record;
  const changing = changingOf(record);
  return (
    <Card>
      <Text variant="strong" numberOfLines={2}>
        {summarizeRichText(content.stem)}
      </Text>
      {doubts.map(({ id, from, to }) => {
        const asking = `“${summarizeRichText(from, 120)}” now reads “${summarizeRichText(to, 120)}”. Which is it?`;
        return (
          <Column key={id}>
            <Text>{asking}</Text>
            <SegmentedControl
              label={asking}
              options={MEANINGS}
              value={confirmed.includes(id) ? 'same' : 'other'}
              onChange={(meaning) => (meaning === 'same') !== confirmed.includes(id) && onToggle(id)}
            />
          </Column>
        );
      })}
      {changing.slice(0, MOST_ATTEMPTS).map((past) => (
        <Fragment key={past.id}>
          <Divider />
          <PastAnswerRow past={past} withRegrade />
        </Fragment>
      ))}
      {changing.length > MOST_ATTEMPTS && (
        <Text variant="secondary">And {counted(changing.length - MOST_ATTEMPTS, 'earlier attempt')}.</Text>
      )}
      {changing.length === 0 && <Text variant="secondary">Then its grades stay as they are.</Text>}
      {inWrongSet !== inWrongSetAfterRegrade && (
        <Badge
          tone={inWrongSet ? 'right' : 'partial'}
          label={`Would ${inWrongSet ? 'leave' : 'join'} the Wrong set`}
        />
      )}
    </Card>
  );
}

export function RegradeSheet({
  questionIds,
  onClose,
}: {
  questionIds: readonly number[];
  onClose: () => void;
}) {
  const [confirmed, setConfirmed] = useState<string[]>([]);
  const { data, error, reload } = useLiveQuery(
    (db) => readAnswerRecords(db, questionIds, confirmed),
    [questionIds, confirmed],
  );
  const { run, busy } = useAction();
  // What needs an answer comes first.
  const records = data?.filter(canRegrade).sort((a, b) => b.doubts.length - a.doubts.length) ?? [];
  const count = records.reduce((sum, record) => sum + changingOf(record).length, 0);

  const regrade = () =>
    run(async (database) => {
      offerUndo(
        await database.change(
          (changed: number) => ({ code: 'attemptsRegraded', count: changed }),
          (tx) => regradeAttempts(tx, questionIds, confirmed),
        ),
      );
      onClose();
    });

  const footer = (
    <>
      {count > 0 && <Button label="Regrade" busy={busy} onPress={regrade} />}
      <Button variant={count > 0 ? 'plain' : 'tinted'} label="Keep the old grades" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Regrade past attempts?" subtitle="Your change is saved" onClose={onClose} footer={footer}>
      {!data && (error ? <Failed error={error} onRetry={reload} /> : <Loading />)}
      {count > 0 && (
        <Text color="secondary">
          {`${counted(count, 'attempt')} would get another grade. Verdicts that you set yourself stay as they are.`}
        </Text>
      )}
      {records.slice(0, MOST_QUESTIONS).map((record) => (
        <Changes
          key={record.questionId}
          record={record}
          confirmed={confirmed}
          onToggle={(id) => setConfirmed(toggled(confirmed, id))}
        />
      ))}
      {records.length > MOST_QUESTIONS && (
        <Text variant="secondary">And {counted(records.length - MOST_QUESTIONS, 'more question')}.</Text>
      )}
    </Sheet>
  );
}
