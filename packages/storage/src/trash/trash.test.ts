import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { allRecords, choiceQuestion, fillWithSample, openDevice, sql, withoutStamps } from '../../testing';
import * as storage from '..';
import { DAY } from '../core/time';

let database, clock, workspaceId, sample;

const read = (query, ...rest) => database.read((db) => query(db, ...rest));
const write = (command, ...rest) => database.write((tx) => command(tx, ...rest));
const trash = () => read(storage.listTrash);
const liveIds = () => read(storage.selectedIds, { filter: { workspaceId } });
const folderNames = async () => (await read(storage.listFolders, sample.bankId)).map(({ name }) => name);
const restoreLatest = async () => write(storage.restoreFromTrash, (await trash())[0].id);
const purgeLatest = async () => write(storage.purgeTrashEntries, [(await trash())[0].id]);

async function useDailyFor(days) {
  for (let day = 0; day < days; day++) {
    clock.offset += DAY;
    await write(storage.purgeExpiredTrash);
  }
}

beforeEach(async () => {
  ({ database, clock, workspaceId } = await openDevice());
  sample = await fillWithSample(database, workspaceId);
  await purgeLatest();
});

describe('restoring', () => {
  it('brings back what was deleted together, and nothing deleted earlier', async () => {
    const [optics, lenses] = await read(storage.listFolders, sample.bankId);
    const [other] = await write(storage.addQuestions, { bankId: sample.bankId, folderId: lenses.id }, [
      choiceQuestion('Other'),
    ]);
    await write(storage.deleteQuestions, { ids: [other] });
    await write(storage.deleteFolder, optics.id, 'delete');
    expect(await trash()).toMatchObject([
      { kind: 'folders', label: { text: 'Optics' }, questionCount: 1, place: 'Physics', daysLeft: 30 },
      { kind: 'questions', questionCount: 1 },
    ]);
    await restoreLatest();
    expect(await folderNames()).toEqual(['Optics', 'Lenses']);
    expect(await liveIds()).toEqual([sample.lens, sample.speed, sample.derivation]);
    expect(await trash()).toHaveLength(1);
  });

  it('brings back the folders, bank and workspace around a question', async () => {
    const before = await allRecords(database);
    await write(storage.deleteQuestions, { ids: [sample.lens] });
    await write(storage.deleteFolder, (await read(storage.listFolders, sample.bankId))[0].id, 'delete');
    await write(storage.deleteBank, sample.bankId);
    await write(storage.deleteWorkspace, workspaceId, 'My studies');
    const question = (await trash()).at(-1);
    expect(question.deletedPlace).toBe('My studies');
    await write(storage.restoreFromTrash, question.id);
    expect(withoutStamps({ ...(await allRecords(database)), workspaces: [] })).toEqual(
      withoutStamps({ ...before, workspaces: [] }),
    );
    expect(await liveIds()).toHaveLength(3);
    expect(await trash()).toEqual([]);
    await expect(write(storage.restoreFromTrash, question.id)).rejects.toThrow('no longer in Trash');
  });

  it('puts a question at the top level when its folder has been purged', async () => {
    await write(storage.deleteQuestions, { ids: [sample.lens] });
    await write(storage.deleteFolder, (await read(storage.listFolders, sample.bankId))[0].id, 'delete');
    await purgeLatest();
    await restoreLatest();
    expect(await read(storage.readQuestion, sample.lens)).toMatchObject({ deleted: false, folderId: null });
  });

  it('refills a folder that was deleted without its contents, apart from what has moved since', async () => {
    const [optics, lenses] = await read(storage.listFolders, sample.bankId);
    const inOptics = { bankId: sample.bankId, folderId: optics.id };
    const [stays, moves] = await write(storage.addQuestions, inOptics, [
      choiceQuestion('Stays'),
      choiceQuestion('Moves'),
    ]);
    await write(storage.deleteFolder, optics.id, 'moveUp');
    await write(storage.moveQuestions, { ids: [moves] }, { ...inOptics, folderId: lenses.id });
    await restoreLatest();
    expect(await read(storage.readQuestions, [stays, moves])).toMatchObject([
      { folderId: optics.id },
      { folderId: lenses.id },
    ]);
    expect(await read(storage.listFolders, sample.bankId)).toMatchObject([
      { parentId: null },
      { parentId: optics.id },
    ]);
  });

  it('gives an undone addition its tags back', async () => {
    const { value: ids, changeId } = await database.change('Added', (tx) =>
      storage.addQuestions(tx, { bankId: sample.bankId, folderId: null }, [
        { ...choiceQuestion('New'), tags: ['fresh'] },
      ]),
    );
    await write(storage.undoChange, changeId);
    await restoreLatest();
    const tag = (await read(storage.listTags, workspaceId)).find(({ name }) => name === 'fresh');
    expect(await read(storage.selectedIds, { filter: { workspaceId, tagIds: [tag.id] } })).toEqual(ids);
  });
});

describe('purging', () => {
  it('keeps the notes and attempts of a bank, with the versions that were answered', async () => {
    const before = await allRecords(database);
    await write(storage.deleteBank, sample.bankId);
    await purgeLatest();
    const after = await allRecords(database);
    expect(after).toMatchObject({
      attempts: before.attempts,
      notes: before.notes,
      noteLinks: before.noteLinks,
    });
    expect(after.questionVersions.map(({ id }) => id)).toEqual(
      before.attempts.map(({ versionId }) => versionId).sort(),
    );
    expect(JSON.stringify([after.banks, after.folders, after.questionVersions])).not.toMatch(
      /Physics|Optics|光速|Convex/,
    );
  });

  it('takes the duplicates that were merged into a question with it', async () => {
    const twins = [choiceQuestion('Private'), choiceQuestion('Private')];
    const ids = await write(storage.addQuestions, { bankId: sample.bankId, folderId: null }, twins);
    await write(storage.mergeQuestions, [ids]);
    await write(storage.deleteQuestions, { ids: [ids[0]] });
    await purgeLatest();
    expect(JSON.stringify(await allRecords(database))).not.toContain('Private');
  });

  it('leaves only tombstones of a workspace', async () => {
    await write(storage.deleteWorkspace, workspaceId, 'My studies');
    await purgeLatest();
    const left = Object.values(await allRecords(database)).flat();
    expect(left.filter(({ purged }) => !purged)).toMatchObject([{ name: 'My studies', deleted: false }]);
    expect(await read((db) => db.all(sql`PRAGMA foreign_key_check`))).toEqual([]);
  });

  it('takes the drafts of a question, and no others', async () => {
    const keys = [
      `question:${sample.lens}`,
      `answer:${sample.lens}`,
      `question:${sample.lens}0`,
      `tutor:${sample.lens}`,
    ];
    for (const key of keys) await write(storage.saveDraft, key, 'Private');
    await write(storage.deleteQuestions, { ids: [sample.lens] });
    await purgeLatest();
    expect(await Promise.all(keys.map((key) => read(storage.readDraft, key)))).toEqual([
      null,
      null,
      'Private',
      'Private',
    ]);
  });

  it('never touches a record that is not deleted', async () => {
    await write(storage.purgeRecords, 'banks', [sample.bankId]);
    expect(await liveIds()).toHaveLength(3);
  });
});

describe('the 30 days', () => {
  beforeEach(() => write(storage.deleteNote, sample.noteId));

  it('count down, and then the entry is purged', async () => {
    await useDailyFor(29);
    expect(await trash()).toMatchObject([{ label: { text: 'Lenses' }, daysLeft: 1 }]);
    await useDailyFor(1);
    expect(await trash()).toEqual([]);
    expect((await allRecords(database)).noteVersions).toEqual([]);
  });

  it('survive a clock that jumps a year, even on the last days', async () => {
    await useDailyFor(27);
    clock.offset += 365 * DAY;
    await write(storage.purgeExpiredTrash);
    expect(await trash()).toMatchObject([{ daysLeft: 1 }]);
    clock.offset -= 365 * DAY;
    expect(await trash()).toMatchObject([{ daysLeft: 3 }]);
  });

  it('still end when the delete was made under a clock that was a year fast', async () => {
    clock.offset -= 365 * DAY;
    await useDailyFor(31);
    expect(await trash()).toEqual([]);
  });
});

it('leaves nothing for Check data to mend, whatever is deleted, restored and purged', async () => {
  const actions = [
    (tx) => storage.deleteQuestions(tx, { ids: [sample.lens, sample.derivation] }),
    (tx) => storage.deleteFolder(tx, 1, 'delete'),
    (tx) => storage.deleteFolder(tx, 2, 'delete'),
    (tx) => storage.deleteBank(tx, sample.bankId),
    async (tx) => storage.moveBank(tx, sample.bankId, await storage.createWorkspace(tx, 'Other')),
    (tx) => storage.deleteNote(tx, sample.noteId),
    (tx) => storage.deleteWorkspace(tx, workspaceId, 'My studies'),
    ...[0, -1].flatMap((at) => [
      async (tx) => storage.restoreFromTrash(tx, (await storage.listTrash(tx)).at(at)?.id ?? 0),
      async (tx) => storage.purgeTrashEntries(tx, [(await storage.listTrash(tx)).at(at)?.id ?? 0]),
    ]),
  ];
  const allowRefusal = (error) => expect(error.name).toBe('Refusal');
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(actions.length - 1), { minLength: 4, maxLength: 10 }), async (picks) => {
      ({ database, workspaceId } = await openDevice());
      sample = await fillWithSample(database, workspaceId);
      for (const pick of picks) await database.write(actions[pick]).catch(allowRefusal);
      expect(await storage.checkData(database)).toMatchObject({
        linksMended: 0,
        valuesCorrected: 0,
        missingMedia: 0,
      });
    }),
    { seed: 4, numRuns: 40 },
  );
});
