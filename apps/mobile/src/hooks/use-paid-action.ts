// An action that costs credits: whether it can run, that it is waiting, and why it last failed.
import { type Database, latestRequest, type PaidKind, type PaidRequest } from '@aqb/storage';
import { useState } from 'react';

import { useUnavailableReason } from '../stores/account';
import { describeError } from '../stores/toasts';
import { runAction } from '../workflows/actions';
import { aiClient } from '../workflows/ai';
import { useAction } from './use-action';
import { useLiveQuery } from './use-live-query';

export interface PaidAction {
  start: () => void;
  busy: boolean;
  unavailable: string | null;
  failure: string | null;
  /** Set from when the request is stored until its reply is. `lost` says that the server cannot be reached. */
  waiting?: { lost: boolean; cancel: () => void };
}

export function usePaidAction(work: (database: Database) => Promise<void>): PaidAction {
  const { run, busy } = useAction();
  const [failure, setFailure] = useState<string | null>(null);
  const start = () =>
    void run(async (database) => {
      setFailure(null);
      await work(database).catch((error: unknown) => setFailure(describeError(error)));
    });
  return { start, busy, failure, unavailable: useUnavailableReason() };
}

/** The latest request of a kind for an attempt or a bank. Undefined while it is looked up. */
export function usePaidRequest<Kind extends PaidKind>(kind: Kind, subjectId: number | undefined) {
  const { data, loading } = useLiveQuery(
    async (db) => (subjectId === undefined ? null : latestRequest(db, kind, subjectId)),
    [kind, subjectId],
  );
  return loading ? undefined : data;
}

/** Joins an action with its stored request, which outlives the screen, the connection and the app. */
export function withRequest(
  action: PaidAction,
  request: PaidRequest | null | undefined,
  onCancel?: () => void,
): PaidAction {
  if (!request || request.status === 'cancelled') return action;
  const { status, kind, subjectId, error } = request;
  if (status === 'failed') return action.busy ? action : { ...action, failure: action.failure ?? error };
  const cancel = () => {
    onCancel?.();
    void runAction((database) => aiClient(database).cancel(kind, subjectId));
  };
  return { ...action, busy: true, waiting: { lost: status === 'lost' || !!action.unavailable, cancel } };
}
