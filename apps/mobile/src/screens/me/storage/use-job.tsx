// Runs a long job behind a sheet that shows its progress and can cancel it.
import type { OnProgress, Store } from '@aqb/storage';
import { useRef, useState } from 'react';

import { Button, ProgressBar, Sheet, Text } from '../../../components';
import { letInterfaceRun } from '../../../device/pacing';
import { getStore } from '../../../stores/database';
import { describeError, showToast } from '../../../stores/toasts';

class Cancelled extends Error {}

interface Job<Value> {
  title: string;
  /** The heading over the reason, should it fail. */
  failureTitle: string;
  work: (store: Store, onProgress: OnProgress) => Promise<Value>;
}

type Shown = { title: string } & ({ percent: number; cancelling?: boolean } | { reason: string });

export type RunJob = <Value>(job: Job<Value>) => Promise<Value | undefined>;

/** Render `sheet`. `run` resolves to undefined when the job fails or is cancelled, having said so. */
export function useJob() {
  const [shown, setShown] = useState<Shown>();
  const cancelled = useRef(false);

  const run: RunJob = async ({ title, failureTitle, work }) => {
    let percent = 0;
    cancelled.current = false;
    setShown({ title, percent });
    try {
      const value = await work(getStore(), (fraction) => {
        if (cancelled.current) throw new Cancelled();
        if (Math.floor(fraction * 100) > percent)
          setShown({ title, percent: (percent = Math.floor(fraction * 100)) });
        return letInterfaceRun();
      });
      setShown(undefined);
      return value;
    } catch (error) {
      if (error instanceof Cancelled) showToast('Cancelled');
      setShown(
        error instanceof Cancelled ? undefined : { title: failureTitle, reason: describeError(error) },
      );
      return undefined;
    }
  };

  function cancel() {
    cancelled.current = true;
    setShown((current) => current && { ...current, cancelling: true });
  }
  const dismiss = () => setShown(undefined);

  const sheet =
    shown &&
    ('reason' in shown ? (
      <Sheet title={shown.title} onClose={dismiss} footer={<Button label="OK" onPress={dismiss} />}>
        <Text role="alert">{shown.reason}</Text>
      </Sheet>
    ) : (
      <Sheet
        title={shown.title}
        onClose={cancel}
        footer={<Button label="Cancel" variant="tinted" busy={shown.cancelling} onPress={cancel} />}
      >
        <ProgressBar label={shown.title} value={shown.percent / 100} />
        <Text variant="secondary">{shown.percent}% · Keep the app open until this is done.</Text>
      </Sheet>
    ));
  return { run, sheet, busy: shown !== undefined };
}
