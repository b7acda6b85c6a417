// Long jobs on files, such as a backup or an export. They take turns, while ordinary reads and writes go on.
import { Refusal } from '@aqb/domain';

import type { Store } from '../store';
import { explainFailure, NO_SPACE_MESSAGE } from './failures';
import type { Host } from './host';
import { Reader } from './reader';

/**
 * Hears how far a job is, from 0 to 1. Throwing cancels the job, which then changes nothing, and returning
 * a promise makes it pause.
 */
export type OnProgress = (fraction: number) => Promise<void> | void;

export const ignoreProgress: OnProgress = () => undefined;

/** The part of a job's progress that one of its stages takes. */
export const between =
  (onProgress: OnProgress, start: number, end: number): OnProgress =>
  (fraction) =>
    onProgress(start + (end - start) * Math.min(1, fraction));

const lastChores = new WeakMap<Store, Promise<unknown>>();

/** One chore may not start another, which would wait for ever. */
export function asChore<Value>(store: Store, work: () => Promise<Value>): Promise<Value> {
  const turn = (lastChores.get(store) ?? Promise.resolve()).then(work).catch(explainFailure);
  lastChores.set(
    store,
    turn.catch(() => undefined),
  );
  return turn;
}

/** Queues each query by itself, so a long survey never keeps a screen waiting. It sees no single moment. */
export const patientReader = (store: Store): Reader =>
  new Reader(
    {
      all: (statement, params) => store.exclusive((connection) => connection.all(statement, params)),
      run: (statement, params) => store.exclusive((connection) => connection.run(statement, params)),
      exec: (script) => store.exclusive((connection) => connection.exec(script)),
      close: () => store.close(),
    },
    store.host,
  );

/** Left free, so that a chore never takes the room that the learner's next answer needs. */
const SPARE_BYTES = 20 * 1024 * 1024;

export const hasRoomFor = async (host: Host, bytes: number): Promise<boolean> =>
  bytes + SPARE_BYTES <= (await host.files.freeBytes());

export async function requireRoomFor(host: Host, bytes: number): Promise<void> {
  if (!(await hasRoomFor(host, bytes))) throw new Refusal(NO_SPACE_MESSAGE);
}
