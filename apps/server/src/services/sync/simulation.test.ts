import { RECORD_KINDS, Refusal } from '@aqb/domain';
import * as storage from '@aqb/storage';
import { choiceQuestion, fillWithSample, raw, visibleState } from '@aqb/storage/testing';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { startTestServer } from '../../../testing';
import { openSyncDevice } from '../../../testing/sync-device';

// SYNC_SEEDS=500 runs a long round. The devices do the merging, so a second database needs fewer seeds.
const { SYNC_SEEDS, TEST_DATABASE_URL } = process.env;
const SEEDS = Array.from(
  { length: Number(SYNC_SEEDS ?? (TEST_DATABASE_URL ? 2 : 6)) },
  (_, index) => index + 1,
);
const STEPS = 140;

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const LIVE_WORKSPACES = 'SELECT id FROM workspaces WHERE NOT deleted';
const LIVE_BANKS = `SELECT id FROM banks WHERE NOT deleted AND workspaceId IN (${LIVE_WORKSPACES})`;
const POOLS = {
  workspace: LIVE_WORKSPACES,
  bank: LIVE_BANKS,
  folder: `SELECT id FROM folders WHERE NOT deleted AND bankId IN (${LIVE_BANKS})`,
  question: `SELECT id FROM questions WHERE NOT deleted AND bankId IN (${LIVE_BANKS})`,
  tag: `SELECT id FROM tags WHERE NOT deleted AND workspaceId IN (${LIVE_WORKSPACES})`,
  rich: `SELECT id FROM notes WHERE NOT deleted AND kind = 'rich'`,
  paper: `SELECT id FROM notes WHERE NOT deleted AND kind = 'paper'`,
  trash: 'SELECT id FROM trash',
  attempt: 'SELECT id FROM attempts WHERE NOT deleted',
  run: 'SELECT id FROM practiceRuns WHERE NOT deleted',
  plan: 'SELECT id FROM studyPlans WHERE NOT deleted',
};

/** What a learner might do. `world` remembers the attempts and note text that must survive. */
function actionsFor(tx, choose, world) {
  const any = async (pool) => {
    const id = choose(await tx.column(raw(POOLS[pool])));
    if (id === undefined) throw new Refusal('Nothing to act on.');
    return id;
  };
  const word = () => `w${world.words++}w`;
  const one = async () => ({ ids: [await any('question')] });
  const place = async () => {
    const bankId = await any('bank');
    return {
      bankId,
      folderId: choose([null, ...(await storage.listFolders(tx, bankId)).map(({ id }) => id)]),
    };
  };
  const tagName = () => choose(['red', 'Red', 'blue', 'green']);
  const often = [
    async () => storage.addQuestions(tx, await place(), [{ ...choiceQuestion(word()), tags: [tagName()] }]),
    async () =>
      storage.rewriteQuestions(tx, [{ id: await any('question'), content: choiceQuestion(word()) }]),
    async () => storage.moveQuestions(tx, await one(), await place()),
    async () => storage.createFolder(tx, await place(), word()),
    async () => storage.moveFolder(tx, await any('folder'), await place()),
    async () => {
      const { versionId } = await storage.readQuestion(tx, await any('question'));
      await storage.submitAnswer(tx, {
        runId: null,
        versionId,
        answer: { selectedKeys: [choose(['A', 'B'])] },
        durationSec: 1,
      });
      world.attempts++;
    },
    async () => {
      const base = await storage.readNote(tx, await any('rich'));
      const added = word();
      await storage.saveNoteText(tx, base.id, {
        base,
        text: { title: '', markdown: `${base.markdown} ${added}` },
        startsEdit: choose([true, false]),
      });
      world.noteWords.push(added);
    },
    async () => {
      const id = await any('paper');
      const [uuid, before] = choose([
        [tx.host.newUuid(), null],
        ...[...(await storage.readPaperPage(tx, id)).elements].filter(([, { type }]) => type === 'text'),
      ]);
      const added = word();
      const box = { type: 'text', order: 1, x: 0, y: 0, width: 100, height: 100, color: 'black' };
      await storage.editPaper(tx, id, [
        { uuid, before, after: { ...box, text: `${before?.text ?? ''} ${added}` } },
      ]);
      world.noteWords.push(added);
    },
    async () => storage.restoreFromTrash(tx, await any('trash')),
  ];
  return [
    ...often,
    ...often,
    async () => storage.createWorkspace(tx, word()),
    async () => storage.renameWorkspace(tx, await any('workspace'), word()),
    async () => storage.pauseQuestions(tx, await one(), choose([true, false])),
    async () => {
      const source = { workspaceId: await any('workspace') };
      await storage.startRun(tx, { title: word(), source, order: 'sequential', count: 2 });
    },
    async () => storage.finishRun(tx, await any('run')),
    async () =>
      tx.insertOne('tutorMessages', { attemptId: await any('attempt'), role: 'user', text: word() }),
    async () => tx.update('studyPlans', raw(`id = ${await any('plan')}`), { dailyAmount: choose([10, 30]) }),
    async () => storage.linkNote(tx, await any('rich'), await any('question')),
    async () => storage.tagNote(tx, await any('paper'), [tagName()]),
    async () => storage.moveNotes(tx, [await any('rich')], await any('workspace')),
    async () => storage.createBank(tx, await any('workspace'), word()),
    async () => storage.moveBank(tx, await any('bank'), await any('workspace')),
    async () => storage.mergeBank(tx, await any('bank'), await place()),
    async () => storage.favoriteQuestions(tx, await one(), choose([true, false])),
    async () => storage.retagQuestions(tx, await one(), { add: [tagName()], remove: [await any('tag')] }),
    async () => storage.renameTag(tx, await any('tag'), tagName()),
    async () => storage.deleteTag(tx, await any('tag')),
    async () => storage.mergeQuestions(tx, [[await any('question'), await any('question')]]),
    async () => storage.deleteQuestions(tx, await one()),
    async () => storage.deleteFolder(tx, await any('folder'), choose(['moveUp', 'delete'])),
    async () => storage.deleteBank(tx, await any('bank')),
    async () => storage.deleteNote(tx, await any(choose(['rich', 'paper']))),
    async () => {
      const entries = (await storage.listTrash(tx)).filter(({ kind }) => kind !== 'notes');
      await storage.purgeTrashEntries(
        tx,
        entries.map(({ id }) => id),
      );
    },
  ];
}

it.each(SEEDS)('three devices converge and lose nothing, with seed %i', async (seed) => {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 30 });
  const choose = (options) => options[numbers.pop() % options.length];
  const user = await server.signUp();
  const devices = await Promise.all([0, 1, 2].map(() => openSyncDevice(user)));
  for (const { clock } of devices) clock.offset = choose([0, -3_600_000, 3_600_000, 365 * 86_400_000]);
  await fillWithSample(devices[0].database, 1);
  await devices[1].database.write(async (tx) =>
    storage.addQuestions(tx, { bankId: await storage.createBank(tx, 1, 'B'), folderId: null }, [
      choiceQuestion('B'),
    ]),
  );
  for (const device of devices) await device.sync();
  // A new kind fails here until the sample has one, and is compared from then on.
  const { records: sample } = await visibleState(devices[2].database);
  expect(RECORD_KINDS.filter((kind) => sample[kind].length === 0)).toEqual([]);

  const network = async (request) => {
    const fate = choose(['lost', 'unanswered', 'repeated', ...Array(9).fill('fine')]);
    if (fate === 'lost') throw new Refusal('Offline');
    const reply = await request();
    if (fate === 'unanswered') throw new Refusal('Offline');
    return fate === 'repeated' ? request() : reply;
  };
  const world = { words: 0, attempts: sample.attempts.length, noteWords: [] };
  for (let step = 0; step < STEPS; step++) {
    const { database, sync } = choose(devices);
    const act = () => database.write((tx) => choose(actionsFor(tx, choose, world))());
    await choose([act, act, act, () => sync({ network })])().catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
  }

  async function converge() {
    for (const device of [...devices, ...devices, ...devices]) await device.sync();
    const fresh = await openSyncDevice(user);
    await fresh.sync();
    const [state, ...others] = await Promise.all(
      [...devices, fresh].map(({ database }) => visibleState(database)),
    );
    for (const other of others) expect(other).toEqual(state);
    for (const { database } of devices)
      expect(await database.read((db) => db.all(raw('PRAGMA foreign_key_check')))).toEqual([]);
    return state;
  }

  const { attempts, questions } = await converge();
  expect(attempts).toHaveLength(world.attempts);
  for (const { stem, searchText } of questions) if (stem.startsWith('w')) expect(searchText).toContain(stem);

  // Text in a deleted note is not lost as long as some device can bring it back.
  for (const { database } of devices) {
    await database.write(async (tx) => {
      for (const { id, kind } of await storage.listTrash(tx))
        if (kind === 'notes') await storage.restoreFromTrash(tx, id);
    });
  }
  const notes = JSON.stringify((await converge()).notes);
  expect(world.noteWords.filter((word) => !notes.includes(word))).toEqual([]);
});
