import { LIMITS } from '@aqb/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { choiceQuestion, openDevice, scratchFolder, sql } from '../../testing';
import {
  addQuestions,
  createBank,
  deleteWorkspace,
  listBanks,
  listFolders,
  listRecentChanges,
  listTags,
  listWorkspaces,
  readQuestion,
  rewriteQuestions,
  selectedIds,
  setFavorite,
  undoChange,
} from '..';

let database, clock, workspaceId, place;

beforeEach(async () => {
  ({ database, clock, workspaceId } = await openDevice());
  place = { bankId: await database.write((tx) => createBank(tx, workspaceId, 'Physics')), folderId: null };
});

const add = (...questions) => database.change('Added', (tx) => addQuestions(tx, place, questions));
const edit = (id, stem) =>
  database.change({ code: 'questionSaved' }, (tx) =>
    rewriteQuestions(tx, [{ id, content: choiceQuestion(stem) }]),
  );
const undo = ({ changeId }) => database.write((tx) => undoChange(tx, changeId));
const find = (search) => database.read((db) => selectedIds(db, { filter: { workspaceId, search } }));

describe('the write path', () => {
  it('keeps nothing of an action that fails', async () => {
    await expect(add({ ...choiceQuestion('Good'), tags: ['new'] }, choiceQuestion(''))).rejects.toThrow(
      'Write the question.',
    );
    expect(await find('')).toEqual([]);
    expect(await database.read((db) => listTags(db, workspaceId))).toEqual([]);
  });

  it('tells subscribers of a table that a query read', async () => {
    const read = await database.read(async (db) => (await listBanks(db, workspaceId)) && db.tablesRead);
    const news = [];
    database.subscribe((written) => news.push([...written].filter((table) => read.has(table))));
    await add(choiceQuestion('Q'));
    expect(news).toEqual([['questions']]);
  });

  it('commits the pieces of a long job together, unless other work is waiting', async () => {
    const commits = [];
    database.subscribe(() => commits.push('commit'));
    let meanwhile;
    await database.writeInPieces(['One', 'Two', 'Three', 'Four'], async (tx, stem) => {
      await addQuestions(tx, place, [choiceQuestion(`Piece ${stem}`)]);
      if (stem === 'Two') meanwhile = find('piece');
    });
    expect([commits.length, (await meanwhile).length, (await find('piece')).length]).toEqual([2, 2, 4]);
  });

  it('raises only the stamp of what changed, even when the clock goes back', async () => {
    const { value: ids } = await add(choiceQuestion('Q'));
    const stamps = () =>
      database.read((db) => db.first(sql`SELECT updatedAt, favoriteAt, placedAt FROM questions`));
    const before = await stamps();
    clock.offset = -1e9;
    await database.write((tx) => setFavorite(tx, ids, true));
    expect(await stamps()).toEqual({ ...before, favoriteAt: before.favoriteAt + 1 });
  });

  it('leaves a new workspace when the last one is deleted', async () => {
    await expect(database.write((tx) => deleteWorkspace(tx, workspaceId, 'my'))).rejects.toThrow(
      'Type the name',
    );
    await database.write((tx) => deleteWorkspace(tx, workspaceId, 'My studies'));
    expect(await database.read(listWorkspaces)).toEqual([
      { id: workspaceId + 1, name: 'My studies', bankCount: 0 },
    ]);
  });
});

describe('undo', () => {
  it('brings back the earlier content and its search text', async () => {
    const {
      value: [id],
    } = await add(choiceQuestion('Ödem'));
    const change = await edit(id, 'Fever');
    expect(await find('odem')).toEqual([]);
    expect(await undo(change)).toEqual({ label: { code: 'questionSaved' }, skipped: {} });
    expect(await find('odem')).toEqual([id]);
    await expect(undo(change)).rejects.toThrow('undone already');
  });

  it('skips what was edited since, and keeps the folder and tag that it needs', async () => {
    const change = await add(
      { ...choiceQuestion('Kept'), folder: ['Optics', 'Lenses'], tags: ['kept'] },
      { ...choiceQuestion('Gone'), folder: ['Waves'], tags: ['gone'] },
    );
    const [kept, gone] = change.value;
    await edit(kept, 'Kept and edited');
    expect((await undo(change)).skipped).toEqual({ questions: 1, folders: 2, tags: 1 });
    expect(await find('')).toEqual([kept]);
    expect(await database.read((db) => readQuestion(db, gone))).toMatchObject({ deleted: true });
    expect(await database.read((db) => listFolders(db, place.bankId))).toMatchObject([
      { name: 'Optics' },
      { name: 'Lenses' },
    ]);
    expect(await database.read((db) => listTags(db, workspaceId))).toMatchObject([{ name: 'kept' }]);
  });

  it('stays on offer when a later change blocks all of it', async () => {
    const [id] = (await add(choiceQuestion('First'))).value;
    const [second, third] = [await edit(id, 'Second'), await edit(id, 'Third')];
    expect((await undo(second)).skipped).toEqual({ questions: 1 });
    await undo(third);
    await undo(second);
    expect(await find('first')).toEqual([id]);
  });

  it('offers the latest changes after a restart', async () => {
    const folder = scratchFolder();
    const first = await openDevice(folder);
    for (let n = 1; n <= LIMITS.undoDepth + 2; n++)
      await first.database.change(`Bank ${n}`, (tx) => createBank(tx, 1, `B${n}`));
    await first.database.close();
    ({ database } = await openDevice(folder));
    const changes = await database.read(listRecentChanges);
    expect(changes).toHaveLength(LIMITS.undoDepth);
    await undo({ changeId: changes[0].id });
    expect(await database.read((db) => listBanks(db, 1))).toHaveLength(LIMITS.undoDepth + 1);
  });
});
