// Long jobs on files, such as a backup or an export. They take turns, while ordinary reads and writes go on.
import type { Database } from './database';
import { explainFailure } from '../core/failures';
import { Reader } from '../core/reader';

const lastJobs = new WeakMap<Database, Promise<unknown>>();

/** One job may not start another, which would wait for ever. */
export function asJob<Value>(database: Database, work: () => Promise<Value>): Promise<Value> {
  const turn = (lastJobs.get(database) ?? Promise.resolve()).then(work).catch(explainFailure);
  lastJobs.set(
    database,
    turn.catch(() => undefined),
  );
  return turn;
}

/** Queues each query by itself, so a long survey never keeps a screen waiting. It sees no single moment. */
export const patientReader = (database: Database): Reader =>
  new Reader(
    {
      all: (statement, params) => database.exclusive((connection) => connection.all(statement, params)),
      run: (statement, params) => database.exclusive((connection) => connection.run(statement, params)),
      exec: (script) => database.exclusive((connection) => connection.exec(script)),
      close: () => database.close(),
    },
    database.host,
  );
