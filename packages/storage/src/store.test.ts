import { LIMITS } from '@aqb/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { choiceQuestion, openDevice, scratchFolder, sql } from '../testing';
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
} from '.';

let store, clock, workspaceId, place;

beforeEach(async () => {
  ({ store, clock, workspaceId } = await openDevice());
  place = { bankId: await store.write((tx) => createBank(tx, workspaceId, 'Physics')), folderId: null };
});

const add = (...questions) => store.change('Added', (tx) => addQuestions(tx, place, questions));
const edit = (id, stem) =>
  store.change('Edited', (tx) => rewriteQuestions(tx, [{ id, content: choiceQuestion(stem) }]));
const undo = ({ changeId }) => store.write((tx) => undoChange(tx, changeId));
const find = (search) => store.read((db) => selectedIds(db, { filter: { workspaceId, search } }));

describe('the write path', () => {
  it('keeps nothing of an action that fails', async () => {
    await expect(add({ ...choiceQuestion('Good'), tags: ['new'] }, choiceQuestion(''))).rejects.toThrow(
      'Write the question.',
    );
    expect(await find('')).toEqual([]);
    expect(await store.read((db) => listTags(db, workspaceId))).toEqual([]);
  });

  it('tells subscribers of a table that a query read', async () => {
    const read = await store.read(async (db) => (await listBanks(db, workspaceId)) && db.tablesRead);
    const news = [];
    store.subscribe((written) => news.push([...written].filter((table) => read.has(table))));
    await add(choiceQuestion('Q'));
    expect(news).toEqual([['questions']]);
  });

  it('commits the pieces of a long job together, unless other work is waiting', async () => {
    const commits = [];
    store.subscribe(() => commits.push('commit'));
    let meanwhile;
    await store.writeInPieces(['One', 'Two', 'Three', 'Four'], async (tx, stem) => {
      await addQuestions(tx, place, [choiceQuestion(`Piece ${stem}`)]);
      if (stem === 'Two') meanwhile = find('piece');
    });
    expect([commits.length, (await meanwhile).length, (await find('piece')).length]).toEqual([2, 2, 4]);
  });

  it('raises only the stamp of what changed, even when the clock goes back', async () => {
    const { value: ids } = await add(choiceQuestion('Q'));
    const stamps = () =>
      store.read((db) => db.first(sql`SELECT updatedAt, favoriteAt, placedAt FROM questions`));
    const before = await stamps();
    clock.offset = -1e9;
    await store.write((tx) => setFavorite(tx, ids, true));
    expect(await stamps()).toEqual({ ...before, favoriteAt: before.favoriteAt + 1 });
  });

  it('leaves a new workspace when the last one is deleted', async () => {
    await expect(store.write((tx) => deleteWorkspace(tx, workspaceId, 'my'))).rejects.toThrow(
      'Type the name',
    );
    await store.write((tx) => deleteWorkspace(tx, workspaceId, 'My studies'));
    expect(await store.read(listWorkspaces)).toEqual([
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
    expect(await undo(change)).toEqual({ label: 'Edited', skipped: {} });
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
    expect(await store.read((db) => readQuestion(db, gone))).toMatchObject({ deleted: true });
    expect(await store.read((db) => listFolders(db, place.bankId))).toMatchObject([
      { name: 'Optics' },
      { name: 'Lenses' },
    ]);
    expect(await store.read((db) => listTags(db, workspaceId))).toMatchObject([{ name: 'kept' }]);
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
      await first.store.change(`Bank ${n}`, (tx) => createBank(tx, 1, `B${n}`));
    await first.store.close();
    ({ store } = await openDevice(folder));
    const changes = await store.read(listRecentChanges);
    expect(changes).toHaveLength(LIMITS.undoDepth);
    await undo({ changeId: changes[0].id });
    expect(await store.read((db) => listBanks(db, 1))).toHaveLength(LIMITS.undoDepth + 1);
  });
});
