// Offers to grade past attempts by the present key, showing each one that would change.
import { counted, type Label } from '@aqb/domain';
import { type AnswerRecord, readAnswerRecord, regradeAttempts } from '@aqb/storage';

import { Banner, Button, Card, Column, Failed, Loading, Sheet, Text } from '../../../components/kit';
import { useAction } from '../../../hooks/use-action';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { offerUndo } from '../../../workflows/actions';
import { PastAnswerRow } from './past-answer-row';

const MOST_SHOWN = 30;

export function RegradeSheet({ questionId, onClose }: { questionId: number; onClose: () => void }) {
  const {
    data: record,
    error,
    reload,
  } = useLiveQuery((db) => readAnswerRecord(db, questionId), [questionId]);
  const { run, busy } = useAction();

  const regrade = () =>
    run(async (database) => {
      const label = (count: number): Label => ({ code: 'attemptsRegraded', count });
      offerUndo(await database.change(label, (tx) => regradeAttempts(tx, questionId)));
      onClose();
    });

  return (
    <Sheet
      title="Regrade past attempts?"
      subtitle="The new key is saved"
      onClose={onClose}
      footer={
        <>
          <Button label="Regrade" busy={busy} disabled={!record} onPress={regrade} />
          <Button variant="plain" label="Keep the old grades" onPress={onClose} />
        </>
      }
    >
      {error ? <Failed error={error} onRetry={reload} /> : record ? <Changes record={record} /> : <Loading />}
    </Sheet>
  );
}

function Changes({ record: { attempts, inWrongSet, inWrongSetAfterRegrade } }: { record: AnswerRecord }) {
  const changing = attempts.filter(({ regrade }) => regrade);
  return (
    <>
      <Text color="secondary">
        The new key changes {changing.length} of {counted(attempts.length, 'attempt')}. Verdicts that you set
        yourself stay as they are.
      </Text>
      {inWrongSet !== inWrongSetAfterRegrade && (
        <Banner
          tone={inWrongSet ? 'right' : 'partial'}
          message={`The question would ${inWrongSet ? 'leave' : 'join'} the Wrong set.`}
        />
      )}
      <Column>
        {changing.slice(0, MOST_SHOWN).map((past) => (
          <Card key={past.id}>
            <PastAnswerRow past={past} withRegrade />
          </Card>
        ))}
        {changing.length > MOST_SHOWN && (
          <Text variant="secondary">And {counted(changing.length - MOST_SHOWN, 'earlier attempt')}.</Text>
        )}
      </Column>
    </>
  );
}
