import { fieldsOf, RECORD_KINDS } from '@aqb/domain';
import { beforeEach, expect, it } from 'vitest';

import { choiceQuestion, openDevice, sql } from '../../testing';
import {
  addQuestions,
  createBank,
  listBanks,
  listFolders,
  listTags,
  readQuestions,
  rewriteQuestions,
  selectedIds,
} from '..';
import { applyStaged } from './apply';
import { readRecords } from './read';
import { repairStructure } from '../library/repair';
import { listRecordIds } from '../core/scope';
import { stageRecords } from './staging';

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

const dump = (from) =>
  from.read(async (db) => {
    const kinds = [];
    for (const kind of RECORD_KINDS) {
      const found = await listRecordIds(db, kind, { kind: 'banks', id: place.bankId });
      kinds.push([kind, [...(await readRecords(db, kind, found)).values()]]);
    }
    return kinds;
  });

const load = (into, kinds, options) =>
  into.write(async (tx) => {
    for (const [kind, records] of [...kinds].reverse())
      await stageRecords(tx, 'archive', kind, [...records].reverse());
    return applyStaged(tx, 'archive', options);
  });

const stems = (of, filter) =>
  of.read(async (db) =>
    (await readQuestions(db, await selectedIds(db, { filter }))).map(({ content }) => content.stem),
  );

it('carries a bank to another device in any order, and adds nothing the second time', async () => {
  const other = (await openDevice()).database;
  const records = await dump(database);
  await load(other, records, { mode: 'sync' });
  expect(await dump(other).then((kinds) => kinds.map(([, each]) => new Set(each)))).toEqual(
    records.map(([, each]) => new Set(each)),
  );
  expect(await stems(other, { workspaceId: 2, search: 'lens' })).toEqual(['Lens']);
  expect((await load(other, records, { mode: 'merge' })).written).toEqual({});
});

it('merges without undoing later edits, and replaces as a new change', async () => {
  const records = await dump(database);
  await database.write(async (tx) => {
    await rewriteQuestions(tx, [{ id: ids[0], content: choiceQuestion('Mirror') }]);
    await addQuestions(tx, place, [choiceQuestion('Later')]);
    await tx.update('banks', sql`TRUE`, { deleted: true });
  });
  await load(database, records, { mode: 'merge' });
  expect(await stems(database, { workspaceId })).toEqual(['Mirror', 'Wave', 'Later']);
  await load(database, records, { mode: 'replace', replaces: 'banks' });
  expect(await stems(database, { workspaceId })).toEqual(['Lens', 'Wave']);
  expect(await database.read((db) => listBanks(db, workspaceId))).toMatchObject([{ questionCount: 2 }]);
});

it('refuses a damaged record by its field', async () => {
  await expect(load(database, [['banks', [{ id: 'x' }]]], { mode: 'merge' })).rejects.toThrow('banks.id');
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
    questions: ['importId', 'type', 'rightCount', 'wrongCount', 'lastResult', 'inWrongSet'],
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
