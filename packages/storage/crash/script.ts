// One device's life as a list of steps. Its clock and UUIDs are scripted, so each step has one right result.
import { join } from 'node:path';

import * as storage from '../src';
import { upgrade } from '../src/backup/start-up';
import { MIGRATIONS } from '../src/schema/migrations';
import { choiceQuestion, nodeHost, openFileSource, pngOf, raw, sql } from '../testing';

export const ACTIVITIES = ['edit', 'bulk', 'import', 'backup', 'restore', 'migration'] as const;
export type Activity = (typeof ACTIVITIES)[number];

export interface Step {
  activity: Activity;
  /** Changes what the learner can see once at most. */
  run(database: storage.Database, folder: string): Promise<unknown>;
  /** The reason of a backup that must be listed once the step has taken effect. */
  leavesBackup?: storage.Backup['reason'];
}

const START = Date.parse('2030-01-01');
const HOUR = 3_600_000;
const IMPORTED = 600;
const ARCHIVE = 'kept.zip';

/** The kind of change that a later version might make: it rewrites a whole table, then adds to another. */
const NEXT_MIGRATION = `
  ALTER TABLE questionVersions ADD COLUMN length INTEGER;
  UPDATE questionVersions SET length = length(content);
  CREATE INDEX versionsByLength ON questionVersions (length);
  ALTER TABLE questions ADD COLUMN reviewed INTEGER NOT NULL DEFAULT 0;
  UPDATE questions SET reviewed = id % 2;`;

function scriptedHost(folder: string) {
  const position = { step: 0, uuids: 0 };
  const digits = (value: number, width: number) => value.toString(16).padStart(width, '0');
  const host: storage.Host = {
    ...nodeHost(folder),
    now: () => START + position.step * HOUR,
    newUuid: () => `${digits(position.step, 8)}-0000-4000-8000-${digits(position.uuids++, 12)}`,
  };
  return { host, beginStep: (step: number) => Object.assign(position, { step, uuids: 0 }) };
}

const change = (activity: Activity, work: (tx: storage.Transaction) => Promise<unknown>): Step => ({
  activity,
  run: (database) => database.change({ code: 'text', text: activity }, work),
});

const latest = (db: storage.Reader, table: 'banks' | 'importJobs' | 'trash') =>
  db.count(sql`SELECT max(id) FROM ${raw(table)}`);

const everyNth = (db: storage.Reader, n: number) =>
  db.column<number>(sql`SELECT id FROM questions WHERE deleted = 0 AND id % ${n} = 0 ORDER BY id`);

const someQuestion = async (db: storage.Reader, n: number) =>
  (await storage.readQuestion(db, (await everyNth(db, n))[0] ?? 0)) as storage.Question;

function importSteps(round: number): Step[] {
  const drafts = Array.from({ length: IMPORTED }, (_, n) => ({
    question: {
      ...choiceQuestion(`Question ${round}.${n}`),
      tags: [`tag ${n % 7}`],
      folder: [`Unit ${n % 5}`],
    },
  }));
  const job = {
    workspaceId: 1,
    fileName: 'set.csv',
    source: 'manual',
    target: { newBankName: `Bank ${round}` },
  } as const;
  return [
    change('import', async (tx) => storage.stageDrafts(tx, await storage.createImport(tx, job), drafts)),
    change('import', async (tx) => storage.applyImport(tx, await latest(tx, 'importJobs'))),
  ];
}

const editSteps = (round: number): Step[] => [
  {
    activity: 'edit',
    async run(database) {
      const image = await storage.storeMedia(database, pngOf(round, 1_000), 'png');
      await database.change({ code: 'questionSaved' }, async (tx) => {
        const { id } = await someQuestion(tx, 11 + round);
        await storage.rewriteQuestions(tx, [{ id, content: choiceQuestion(`Edited ![](${image})`) }]);
        await storage.createLinkedNote(tx, id, 'rich');
      });
    },
  },
  change('edit', async (tx) => {
    const { versionId } = await someQuestion(tx, 11 + round);
    await storage.submitAnswer(tx, {
      runId: null,
      versionId,
      answer: { selectedKeys: ['B'] },
      durationSec: 3,
    });
  }),
];

const bulkSteps = (round: number): Step[] => [
  change('bulk', async (tx) =>
    storage.retagQuestions(tx, { ids: await everyNth(tx, 2) }, { add: [`bulk ${round}`] }),
  ),
  change('bulk', async (tx) =>
    storage.moveQuestions(
      tx,
      { ids: await everyNth(tx, 3) },
      { bankId: await latest(tx, 'banks'), folderId: null },
    ),
  ),
  change('bulk', async (tx) => storage.deleteQuestions(tx, { ids: await everyNth(tx, 4 + round) })),
  change('bulk', async (tx) => {
    const entry = await latest(tx, 'trash');
    await (round % 2 ? storage.purgeTrashEntries(tx, [entry]) : storage.restoreFromTrash(tx, entry));
  }),
];

const backUp: Step = { activity: 'backup', run: storage.backUpNow, leavesBackup: 'manual' };

const keepExport: Step = {
  activity: 'backup',
  async run(database) {
    const { path } = await storage.exportArchive(database, { kind: 'everything' });
    await database.host.files.rename(path, ARCHIVE);
  },
};

const restoreExport: Step = {
  activity: 'restore',
  leavesBackup: 'restore',
  async run(database, folder) {
    const source = await openFileSource(join(folder, ARCHIVE));
    await storage.restoreArchive(
      database,
      await storage.openArchive(database.host, ARCHIVE, source),
      'replace',
    );
    await source.close();
  },
};

const restoreLastBackup: Step = {
  activity: 'restore',
  async run(database) {
    const backup = (await storage.listBackups(database.host)).find(({ reason }) => reason === 'manual');
    await storage.restoreBackup(database, backup as storage.Backup, 'merge');
  },
};

export const STEPS: Step[] = [
  // Opening the database, which comes before every step, is what migrates it.
  { activity: 'migration', leavesBackup: 'migration', run: async () => undefined },
  ...[...importSteps(0), ...editSteps(0), ...bulkSteps(0), keepExport],
  ...[...importSteps(1), ...editSteps(1), backUp, ...bulkSteps(1)],
  { activity: 'backup', run: storage.reclaimSpace },
  restoreExport,
  ...editSteps(2),
  restoreLastBackup,
  backUp,
  {
    activity: 'migration',
    leavesBackup: 'migration',
    run: (database) =>
      database.exclusive((connection) =>
        upgrade(connection, database.host, { migrations: [...MIGRATIONS, [NEXT_MIGRATION]] }),
      ),
  },
];

/** Runs the steps from `first` on, as the app would after being started. */
export async function live(
  folder: string,
  first: number,
  hooks: {
    before(step: number): void;
    after(step: number, database: storage.Database): Promise<void> | void;
  },
): Promise<void> {
  const { host, beginStep } = scriptedHost(folder);
  let database: storage.Database | undefined;
  for (const [index, step] of [...STEPS.entries()].slice(first)) {
    beginStep(index);
    hooks.before(index);
    if (!database) {
      const opening = await storage.openStorage(host);
      if (opening.state !== 'ready') throw new Error(`The database did not open: ${opening.state}.`);
      database = opening.database;
    }
    await step.run(database, folder);
    await hooks.after(index, database);
  }
  await database?.close();
}
