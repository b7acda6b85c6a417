// Runs a long job behind a sheet that shows its progress and can cancel it.
import type { OnProgress, Database } from '@aqb/storage';
import { useState } from 'react';

import { Button, DoubleTapGuard, ProgressBar, Sheet, Text } from '../../../components/kit';
import { letInterfaceRun } from '../../../device/pacing';
import { useCancellable } from '../../../hooks/use-slow-task';
import { getDatabase } from '../../../stores/database';
import { describeError, showToast } from '../../../stores/toasts';

interface Job<Value> {
  title: string;
  /** The heading over the reason, should it fail. */
  failureTitle: string;
  work: (database: Database, onProgress: OnProgress) => Promise<Value>;
}

export type RunJob = <Value>(job: Job<Value>) => Promise<Value | undefined>;

/**
 * Render `sheet`. `run` resolves to undefined when the job fails or is cancelled, having said so. Leaving the
 * screen does not cancel.
 */
export function useJob() {
  const task = useCancellable(letInterfaceRun);
  const [shown, setShown] = useState<{ title: string; cancelling?: boolean; failure?: string }>();
  const dismiss = () => setShown(undefined);

  const run: RunJob = async ({ title, failureTitle, work }) => {
    if (task.progress !== undefined) return undefined;
    setShown({ title });
    try {
      const finished = await task.run(async (checkpoint) => ({
        value: await work(getDatabase(), checkpoint),
      }));
      if (!finished) showToast('Cancelled');
      dismiss();
      return finished?.value;
    } catch (error) {
      setShown({ title: failureTitle, failure: describeError(error) });
      return undefined;
    }
  };

  function cancel() {
    task.cancel();
    setShown((current) => current && { ...current, cancelling: true });
  }

  const done = task.progress ?? 0;
  const sheet =
    shown &&
    (shown.failure ? (
      <Sheet title={shown.title} onClose={dismiss} footer={<Button label="OK" onPress={dismiss} />}>
        <Text role="alert">{shown.failure}</Text>
      </Sheet>
    ) : (
      <Sheet
        title={shown.title}
        onClose={cancel}
        footer={
          <DoubleTapGuard>
            <Button label="Cancel" variant="tinted" busy={shown.cancelling} onPress={cancel} />
          </DoubleTapGuard>
        }
      >
        <ProgressBar label={shown.title} value={done} />
        <Text variant="secondary">{Math.floor(done * 100)}% · Keep the app open until this is done.</Text>
      </Sheet>
    ));
  return { run, sheet, busy: shown !== undefined };
}
