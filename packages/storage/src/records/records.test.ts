import { fieldsOf, RECORD_KINDS } from '@aqb/domain';
import { beforeEach, expect, it } from 'vitest';

import { choiceQuestion, openDevice, sql } from '../../testing';
import {
  addQuestions,
  createBank,
  listFolders,
  listTags,
  readQuestion,
  readQuestions,
  selectedIds,
  submitAnswer,
} from '..';
import { checkRecords } from './checking';
import { readRecords } from './read';
import { repairStructure } from '../library/repair';

let database, workspaceId, place, ids;

beforeEach(async () => {
  ({ database, workspaceId } = await openDevice());
  place = { bankId: await database.write((tx) => createBank(tx, workspaceId, 'Physics')), folderId: null };
  ids = await database.write((tx) =>
    addQuestions(tx, place, [
      { ...choiceQuestion('Lens'), folder: ['Optics', 'Lenses'], tags: ['light'] },
      { ...choiceQuestion('Wave'), tags: ['light', 'sound'] },
    ]),
  );
});

const stems = (of, filter) =>
  of.read(async (db) =>
    (await readQuestions(db, await selectedIds(db, { filter }))).map(({ content }) => content.stem),
  );

it('refuses a damaged record by its field, also after a sound one', () => {
  const bank = {
    id: crypto.randomUUID(),
    createdAt: 1,
    updatedAt: 1,
    deleted: false,
    purged: false,
    name: 'Law',
  };
  const sound = { ...bank, workspaceId: bank.id };
  expect(checkRecords('banks', [sound])).toEqual([{ ...sound, deletionAt: 0, description: '' }]);
  expect(() => checkRecords('banks', [sound, { ...sound, name: 5 }])).toThrow('banks.name');
  expect(() => checkRecords('banks', [sound, bank])).toThrow('banks.workspaceId');
  expect(() => checkRecords('banks', [null])).toThrow('damaged');
});

it('reads a fraction with all its digits', async () => {
  const score = 100 / 3;
  const read = await database.write(async (tx) => {
    const { versionId } = await readQuestion(tx, ids[0]);
    const id = await submitAnswer(tx, {
      runId: null,
      versionId,
      answer: { selectedKeys: ['A'] },
      durationSec: 1,
    });
    await tx.run(sql`UPDATE attempts SET score = ${score}`);
    return (await readRecords(tx, 'attempts', [id])).get(id);
  });
  expect(read.score).toBe(score);
});

it('repairs a folder cycle and tags with one name', async () => {
  await database.write(async (tx) => {
    await tx.run(sql`UPDATE folders SET parentId = 2 WHERE id = 1`);
    await tx.run(sql`UPDATE tags SET name = 'LIGHT' WHERE name = 'sound'`);
  });
  expect(await database.write((tx) => repairStructure(tx))).toBeGreaterThan(0);
  const folders = await database.read((db) => listFolders(db, place.bankId));
  expect(folders.filter(({ parentId }) => parentId === null)).toHaveLength(1);
  const [tag, ...others] = await database.read((db) => listTags(db, workspaceId));
  expect(others).toEqual([]);
  expect(await stems(database, { workspaceId, tagIds: [tag.id] })).toEqual(['Lens', 'Wave']);
  expect(await database.write((tx) => repairStructure(tx))).toBe(0);
});

it.each(RECORD_KINDS)('carries every column of %s that is not derived or local', async (kind) => {
  const own = {
    questions: [
      'importId',
      'type',
      'rightCount',
      'wrongCount',
      'lastResult',
      'inWrongSet',
      'firstDay',
      'rightAtFirst',
      'lastDay',
      'stability',
      'difficulty',
    ],
    attempts: ['bankId'],
  };
  const columns = await database.read((db) => db.column(sql`SELECT name FROM pragma_table_info(${kind})`));
  const carried = columns.filter((name) => !['uuid', 'trashId', ...(own[kind] ?? [])].includes(name));
  expect(carried.sort()).toEqual(
    fieldsOf(kind)
      .map(({ name }) => name)
      .sort(),
  );
});
