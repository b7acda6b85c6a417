// Drafts, "Add N", undoing an import and reading questions out, on real SQLite.
import { expect, it } from 'vitest';

import * as storage from '..';
import { choiceQuestion, openDevice, scratchFolder } from '../../testing';

const loose = (stem, options, extra = {}) => ({
  ...choiceQuestion(stem, options),
  tags: [],
  folder: [],
  ...extra,
});
const drafts = (...stems) => stems.map((stem, at) => ({ question: loose(stem), line: at + 2 }));

const stage = ({ database, workspaceId }, target, staged, checkpoint) =>
  database.write(async (tx) => {
    const id = await storage.createImport(tx, {
      workspaceId,
      fileName: 'bank.csv',
      source: 'manual',
      target,
    });
    await storage.stageDrafts(tx, id, staged, checkpoint);
    return id;
  });
const apply = ({ database }, id) => database.write((tx) => storage.applyImport(tx, id));
const listed = ({ database }, id) =>
  database.read((db) => storage.listImportDrafts(db, id, 'all', { limit: 50 }));

async function exported({ database, workspaceId }) {
  const questions = [];
  const ids = await database.read((db) => storage.selectedIds(db, { filter: { workspaceId } }));
  for await (const page of storage.readForExport(database, ids)) questions.push(...page);
  return questions;
}
const stemsIn = async (device) => (await exported(device)).map(({ stem }) => stem);

it('keeps drafts and corrections over a restart, then adds the accepted ones to a new bank', async () => {
  const folder = scratchFolder();
  const before = await openDevice(folder);
  const filed = loose('one', undefined, { tags: ['renal'], folder: ['Year 1', 'a/b'] });
  const unanswered = {
    question: loose('three', undefined, { correctKeys: [] }),
    problem: 'No answer is given.',
  };
  const id = await stage(before, { newBankName: 'Mock' }, [
    { question: filed },
    ...drafts('two'),
    unanswered,
    unanswered,
  ]);
  const [, second, third] = await listed(before, id);
  await before.database.write(async (tx) => {
    await storage.acceptDrafts(tx, id, 'all', true);
    await storage.acceptDrafts(tx, id, second.id, false);
    await expect(storage.reviseDraft(tx, id, third.id, third.question)).rejects.toThrow('correct');
    await storage.saveDraft(tx, storage.correctionKey(id, third.id), loose('three'));
    expect(await storage.countUnsavedCorrections(tx, id)).toBe(1);
    await storage.reviseDraft(tx, id, third.id, loose('three'));
    expect(await storage.countUnsavedCorrections(tx, id)).toBe(0);
  });
  await before.database.close();

  const device = await openDevice(folder);
  expect(await device.database.read((db) => storage.countImportDrafts(db, id))).toEqual({
    all: 4,
    accepted: 2,
    problems: 1,
    duplicates: 0,
  });
  expect(await device.database.read((db) => storage.listBanks(db, device.workspaceId))).toEqual([]);
  expect(await apply(device, id)).toMatchObject({ count: 2 });
  expect(await exported(device)).toEqual([filed, loose('three')]);
  await expect(apply(device, id)).rejects.toThrow('already');
});

it('adds nothing, not even the bank, when a late question fails', async () => {
  const device = await openDevice();
  const good = drafts(...Array.from({ length: 1_500 }, (_, at) => `question ${at}`));
  const id = await stage(device, { newBankName: 'Mock' }, [...good, { question: loose('') }]);
  await expect(apply(device, id)).rejects.toThrow('Write the question');
  expect(await device.database.read((db) => storage.listBanks(db, device.workspaceId))).toEqual([]);
  expect(await device.database.read((db) => storage.countImportDrafts(db, id))).toMatchObject({
    accepted: 1_501,
  });
});

it('leaves no job behind a cancel', async () => {
  const device = await openDevice();
  await expect(
    stage(device, { newBankName: 'Mock' }, drafts('one'), () => Promise.reject(new Error('cancelled'))),
  ).rejects.toThrow();
  expect(await device.database.read((db) => storage.listImports(db, device.workspaceId))).toEqual([]);
});

it('marks what the target bank has, also after an edit, another import or a change of bank', async () => {
  const device = await openDevice();
  const { bankId } = await apply(
    device,
    await stage(device, { newBankName: 'Mock' }, drafts('Which is true?')),
  );
  const place = { bankId, folderId: null };
  const id = await stage(device, place, [
    { question: loose('which is TRUE?', ['no', 'yes']) },
    { question: loose('Which is true?', ['up', 'down']) },
    ...drafts('later'),
  ]);
  const marks = async () =>
    (await listed(device, id)).map(({ duplicate, accepted }) => `${duplicate}/${accepted}`);
  expect(await marks()).toEqual(['true/false', 'false/true', 'false/true']);

  await apply(device, await stage(device, place, drafts('later')));
  const [first] = await listed(device, id);
  await device.database.write((tx) => storage.reviseDraft(tx, id, first.id, loose('reworded')));
  expect(await marks()).toEqual(['false/true', 'false/true', 'true/false']);

  await device.database.write((tx) => storage.retargetImport(tx, id, { newBankName: 'Other' }));
  expect(await marks()).toEqual(Array(3).fill('false/true'));
});

it('undoes the first of two imports weeks later, and Trash brings it back', async () => {
  const device = await openDevice();
  const { database, workspaceId, clock } = device;
  const first = await stage(device, { newBankName: 'Mock' }, drafts('one', 'two'));
  const { bankId } = await apply(device, first);
  await apply(device, await stage(device, { bankId, folderId: null }, drafts('three')));
  clock.offset = 20 * 86_400_000;

  expect(await database.write((tx) => storage.undoImport(tx, first))).toBe(2);
  expect(await stemsIn(device)).toEqual(['three']);
  expect(await database.read((db) => storage.listImports(db, workspaceId))).toMatchObject([
    { addedCount: 1, remainingCount: 1 },
    { addedCount: 2, remainingCount: 0 },
  ]);
  const [entry] = await database.read((db) => storage.listTrash(db));
  await database.write((tx) => storage.restoreFromTrash(tx, entry.id));
  expect(await stemsIn(device)).toEqual(['one', 'two', 'three']);
});
