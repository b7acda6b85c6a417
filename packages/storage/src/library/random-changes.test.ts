import { foldForSearch, markdownFieldsOf, Refusal, REPLACEABLE_PARTS, TAG_COLORS, tagKey } from '@aqb/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import * as storage from '..';
import { choiceQuestion, openDevice, sql } from '../../testing';

const WORDS = ['Ödem', 'odem', '心肌', 'ＥＣＧ', '100%', 'a_b', 'lens'];
const NAMES = ['red', 'Red', 'blue', 'green', '光'];
const SORTS = ['position', 'newest', 'edited', 'missed'];

/** Everything that a learner can see, read with plain queries. */
async function readLibrary(db) {
  const banks = await db.all(
    sql`SELECT id, workspaceId, name, description FROM banks WHERE deleted = 0 ORDER BY id`,
  );
  const inLiveBank = sql`deleted = 0 AND bankId IN (SELECT id FROM banks WHERE deleted = 0)`;
  const folders = await db.all(
    sql`SELECT id, bankId, parentId, name FROM folders WHERE ${inLiveBank} ORDER BY bankId, parentId, sortIndex, uuid`,
  );
  const tags = await db.all(sql`SELECT id, workspaceId, name, color FROM tags WHERE deleted = 0 ORDER BY id`);
  const ids = await db.column(
    sql`SELECT id FROM questions WHERE ${inLiveBank} ORDER BY bankId, position, id`,
  );
  const questions = (await storage.readQuestions(db, ids)).map(({ updatedAt, tagIds, ...rest }) => ({
    ...rest,
    tagIds: tags.map(({ id }) => id).filter((id) => tagIds.includes(id)),
  }));
  return { banks, folders, tags, questions };
}

/** Turns a step's random numbers into things that exist now. */
function chooser({ banks, folders, tags, questions }, numbers) {
  let turn = 0;
  const one = (items) => {
    if (items.length === 0) throw new Refusal('Nothing to choose from.');
    return items[numbers[turn++ % numbers.length] % items.length];
  };
  const question = () => one(questions);
  return {
    one,
    question,
    word: () => one(WORDS),
    name: () => one(NAMES),
    bank: () => one(banks).id,
    folder: () => one(folders).id,
    tag: () => one(tags).id,
    place: () =>
      one([
        ...banks.map(({ id }) => ({ bankId: id, folderId: null })),
        ...folders.map(({ id, bankId }) => ({ bankId, folderId: id })),
      ]),
    selection() {
      const { id: bankId, workspaceId } = one(banks);
      return one([
        { ids: [question().id, question().id] },
        { filter: { workspaceId, search: one(WORDS) } },
        { filter: { workspaceId, bankId }, except: [question().id] },
      ]);
    },
  };
}

const CHANGES = {
  add: (tx, any) =>
    storage.addQuestions(tx, any.place(), [
      { ...choiceQuestion(any.word()), tags: [any.name()], folder: [any.name()] },
    ]),
  edit: (tx, any) =>
    storage.rewriteQuestions(tx, [{ id: any.question().id, content: choiceQuestion(any.word()) }]),
  createBank: (tx, any) => storage.createBank(tx, any.one([1, 2]), any.name()),
  describeBank: (tx, any) => storage.describeBank(tx, any.bank(), any.name(), any.word()),
  duplicateBank: (tx, any) => storage.duplicateBank(tx, any.bank()),
  mergeBank: (tx, any) => storage.mergeBank(tx, any.bank(), any.place()),
  moveBank: (tx, any) => storage.moveBank(tx, any.bank(), any.one([1, 2])),
  deleteBank: (tx, any) => storage.deleteBank(tx, any.bank()),
  createFolder: (tx, any) => storage.createFolder(tx, any.place(), any.name()),
  renameFolder: (tx, any) => storage.renameFolder(tx, any.folder(), any.name()),
  shiftFolder: (tx, any) => storage.shiftFolder(tx, any.folder(), any.one([-1, 1, Infinity, -Infinity])),
  moveFolder: (tx, any) => storage.moveFolder(tx, any.folder(), any.place()),
  deleteFolder: (tx, any) => storage.deleteFolder(tx, any.folder(), any.one(['moveUp', 'delete'])),
  renameTag: (tx, any) => storage.renameTag(tx, any.tag(), any.name()),
  recolorTag: (tx, any) => storage.recolorTag(tx, any.tag(), any.one(TAG_COLORS)),
  mergeTag: (tx, any) => storage.mergeTag(tx, any.tag(), any.tag()),
  deleteTag: (tx, any) => storage.deleteTag(tx, any.tag()),
  retag: (tx, any) => storage.retagQuestions(tx, any.selection(), { add: [any.name()], remove: [any.tag()] }),
  move: (tx, any) => storage.moveQuestions(tx, any.selection(), any.place()),
  copy: (tx, any) => storage.copyQuestions(tx, any.selection(), any.place()),
  favorite: (tx, any) => storage.favoriteQuestions(tx, any.selection(), any.one([true, false])),
  reorder: (tx, any) =>
    storage.reorderQuestions(tx, any.selection(), any.one(['start', 'end', { before: any.question().id }])),
  delete: (tx, any) => storage.deleteQuestions(tx, any.selection()),
  addToStems: (tx, any) => storage.addToStems(tx, any.selection(), any.word(), any.one(['before', 'after'])),
  async replace(tx, any) {
    const replacement = {
      find: any.word(),
      replaceWith: any.word(),
      matchCase: false,
      wholeWords: false,
      parts: REPLACEABLE_PARTS,
    };
    await storage.applyEdits(tx, await storage.previewReplacement(tx, any.selection(), replacement));
  },
  async mergeDuplicates(tx, any) {
    const { ids } = any.one(await storage.findDuplicates(tx, { workspaceId: any.one([1, 1, 2]) }));
    await storage.mergeQuestions(tx, [any.one([ids, [...ids].reverse().slice(0, 2)])]);
  },
};

async function startingLibrary() {
  const { database } = await openDevice();
  await database.write(async (tx) => {
    await storage.createWorkspace(tx, 'Second');
    for (const [n, workspaceId] of [1, 1, 2].entries()) {
      const bankId = await storage.createBank(tx, workspaceId, `Bank ${n}`);
      const questions = WORDS.slice(n, n + 4).map((word, k) => ({
        ...choiceQuestion(word, ['yes', WORDS[k % 2]]),
        tags: NAMES.slice(k, k + 2),
        folder: NAMES.slice(1, k + 1),
      }));
      const [id] = await storage.addQuestions(tx, { bankId, folderId: null }, questions);
      const { versionId } = await storage.readQuestion(tx, id);
      await storage.submitAnswer(tx, {
        runId: null,
        versionId,
        answer: { selectedKeys: ['B'] },
        durationSec: 1,
      });
    }
  });
  return database;
}

async function expectSound(db, library, any) {
  const { banks, folders, tags, questions } = library;
  const folderOf = (id) => folders.find((folder) => folder.id === id);
  const isBelow = (id, ancestorId) =>
    id !== null && (id === ancestorId || isBelow(folderOf(id).parentId, ancestorId));
  expect(new Set(tags.map(({ workspaceId, name }) => workspaceId + tagKey(name))).size).toBe(tags.length);

  for (const { id: bankId, workspaceId } of banks) {
    const own = questions.filter((question) => question.bankId === bankId);
    const tree = await storage.readFolderTree(db, bankId);
    // A folder in a cycle, or under one that is gone, would be missing from the tree.
    expect(tree.folders).toHaveLength(folders.filter((folder) => folder.bankId === bankId).length);
    for (const { folderId, tagIds } of own) {
      expect(folderId === null || folderOf(folderId)?.bankId === bankId).toBe(true);
      expect(tags.filter((tag) => tagIds.includes(tag.id) && tag.workspaceId !== workspaceId)).toEqual([]);
    }
    expect(tree.progress).toMatchObject({
      questionCount: own.length,
      wrong: own.filter((each) => each.inWrongSet).length,
    });
    expect(tree.folders.map(({ questionCount }) => questionCount)).toEqual(
      tree.folders.map(({ id }) => own.filter(({ folderId }) => isBelow(folderId, id)).length),
    );
  }

  const workspaceId = any.one([1, 2]);
  const inWorkspace = questions.filter(({ bankId }) =>
    banks.some((bank) => bank.id === bankId && bank.workspaceId === workspaceId),
  );
  for (const { id, questionCount } of await storage.listTagUsage(db, { workspaceId })) {
    expect(questionCount).toBe(inWorkspace.filter(({ tagIds }) => tagIds.includes(id)).length);
  }
  const search = [...any.word()].slice(0, any.one([1, 2, 9])).join('');
  const holding = inWorkspace.filter(({ content }) =>
    markdownFieldsOf(content).some((text) => foldForSearch(text).includes(foldForSearch(search))),
  );
  const found = await storage.findQuestions(
    db,
    { filter: { workspaceId, search }, sort: any.one(SORTS) },
    undefined,
    -1,
  );
  expect([found.total, found.items.map(({ id }) => id).sort()]).toEqual([
    holding.length,
    holding.map(({ id }) => id).sort(),
  ]);

  const lost = sql`SELECT count(*) FROM questions WHERE deleted AND trashId IS NULL AND mergedIntoId IS NULL`;
  const chained = sql`SELECT count(*) FROM questions WHERE mergedIntoId IN (SELECT id FROM questions WHERE mergedIntoId IS NOT NULL)`;
  expect([await db.count(lost), await db.count(chained)]).toEqual([0, 0]);
}

/** Resolves to the changes that were made, oldest first. */
async function play(database, steps) {
  const changeIds = [];
  for (const [kind, numbers] of steps) {
    const any = chooser(await database.read(readLibrary), numbers);
    try {
      if (kind === 'undo') await database.write((tx) => storage.undoChange(tx, any.one(changeIds)));
      else if (kind === 'restore')
        await database.write(async (tx) =>
          storage.restoreFromTrash(tx, any.one(await storage.listTrash(tx)).id),
        );
      else changeIds.push((await database.change(kind, (tx) => CHANGES[kind](tx, any))).changeId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    await database.read(async (db) => expectSound(db, await readLibrary(db), any));
  }
  return changeIds.filter((id) => id !== null);
}

const stepsOf = (...kinds) =>
  fc.array(
    fc.tuple(
      fc.constantFrom(...Object.keys(CHANGES), ...kinds),
      fc.array(fc.nat(999), { minLength: 8, maxLength: 8 }),
    ),
    { maxLength: 28, size: 'max' },
  );
const RUNS = { seed: 3, numRuns: Number(process.env.PROPERTY_RUNS ?? 40) };

it('stays sound through any changes, and undoing them all gives back the start', () =>
  fc.assert(
    fc.asyncProperty(stepsOf(), async (steps) => {
      const database = await startingLibrary();
      const start = await database.read(readLibrary);
      for (const changeId of (await play(database, steps)).reverse()) {
        expect((await database.write((tx) => storage.undoChange(tx, changeId))).skipped).toEqual({});
      }
      expect(await database.read(readLibrary)).toEqual(start);
      await database.close();
    }),
    RUNS,
  ));

it('stays sound when changes are undone or restored out of order', () =>
  fc.assert(
    fc.asyncProperty(stepsOf(...Array(12).fill('undo'), 'restore', 'restore'), async (steps) => {
      const database = await startingLibrary();
      await play(database, steps);
      await database.close();
    }),
    RUNS,
  ));
