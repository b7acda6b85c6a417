import { LIMITS, mediaIdOf } from '@aqb/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { choiceQuestion, openDevice, scratchFolder, sql } from '../../testing';
import {
  addQuestions,
  createBank,
  createLinkedNote,
  createNote,
  deleteNote,
  deleteWorkspace,
  discardNoteIfBlank,
  editPaper,
  ensureNote,
  linkNote,
  listNotedQuestions,
  listNoteLinks,
  listNotes,
  listNoteVersions,
  listTagsOfNotes,
  readNote,
  readNoteVersion,
  readPaperPage,
  restoreNoteVersion,
  rewriteQuestions,
  saveNoteText,
  tagNote,
  undoChange,
  unlinkNote,
} from '..';

const MINUTE = 60_000;
const IMAGE = mediaIdOf('a'.repeat(64), 'png');

let database, clock, workspaceId;

beforeEach(async () => {
  ({ database, clock, workspaceId } = await openDevice());
});

const write = (command, ...args) => database.write((tx) => command(tx, ...args));
const read = (query, ...args) => database.read((db) => query(db, ...args));
const found = async (filter) => (await read(listNotes, { workspaceId, ...filter })).map(({ id }) => id);

async function type(id, markdown, more = {}) {
  const base = await read(readNote, id);
  return write(saveNoteText, id, { base, text: { title: base.title, markdown }, ...more });
}
async function richNote(markdown) {
  return type(await write(createNote, workspaceId, 'rich'), markdown);
}
async function versionsOf(id) {
  const versions = await read(listNoteVersions, id);
  return Promise.all(versions.map(async (version) => (await read(readNoteVersion, version.id)).markdown));
}
async function questions(...stems) {
  const bankId = await write(createBank, workspaceId, 'Anatomy');
  return write(
    addQuestions,
    { bankId, folderId: null },
    stems.map((stem) => choiceQuestion(stem)),
  );
}

describe('a rich note', () => {
  it('is there after a restart, exactly as typed', async () => {
    const folder = scratchFolder();
    ({ database, workspaceId } = await openDevice(folder));
    const markdown = '# 心 \0 😀\n$\\frac{1}{2}$ "quoted"  ';
    const id = await richNote(markdown);
    await database.close();
    ({ database } = await openDevice(folder));
    expect((await read(readNote, id)).markdown).toBe(markdown);
  });

  it('gathers autosaves into a version every few minutes, and restores one without losing the present', async () => {
    const id = await richNote('a');
    await type(id, 'ab');
    await type(id, 'abc');
    expect(await versionsOf(id)).toEqual([]);
    clock.offset += 6 * MINUTE;
    await type(id, 'abcd');
    await type(id, 'abcde');
    expect(await versionsOf(id)).toEqual(['abc']);

    await write(restoreNoteVersion, id, (await read(listNoteVersions, id))[0].id);
    expect((await read(readNote, id)).markdown).toBe('abc');
    expect(await versionsOf(id)).toEqual(['abcde', 'abc']);
  });

  it('keeps the text that it had when opened, and text that vanishes at a stroke', async () => {
    const id = await richNote('as saved');
    const essay = 'word '.repeat(50);
    await type(id, essay, { startsEdit: true });
    await type(id, 'x');
    expect(await versionsOf(id)).toEqual([essay, 'as saved']);
  });

  it.each([
    ['changed', (id) => type(id, 'from the tablet'), { markdown: 'from the tablet', deleted: false }],
    ['deleted', (id) => write(deleteNote, id), { markdown: 'start', deleted: true }],
  ])('goes into a conflicted copy when the note was %s underneath the editor', async (_, meanwhile, left) => {
    const [questionId] = await questions('Largest bone?');
    const id = await type(await write(createLinkedNote, questionId, 'rich'), 'start');
    await write(tagNote, id, ['bones']);
    const base = await read(readNote, id);
    await meanwhile(id);

    const copyId = await write(saveNoteText, id, { base, text: { title: '', markdown: 'typed here' } });
    expect(await read(readNote, id)).toMatchObject(left);
    expect(await read(readNote, copyId)).toMatchObject({
      markdown: 'typed here',
      conflicted: true,
      tagIds: base.tagIds,
    });
    expect(await found({ questionId })).toContain(copyId);
  });

  it('keeps what is typed in sight when its workspace was deleted underneath the editor', async () => {
    const id = await richNote('start');
    await write(tagNote, id, ['bones']);
    const base = await read(readNote, id);
    await write(deleteWorkspace, workspaceId, 'My studies');

    const copyId = await write(saveNoteText, id, { base, text: { title: '', markdown: 'typed here' } });
    const copy = await read(readNote, copyId);
    expect(copy).toMatchObject({ markdown: 'typed here', deleted: false });
    expect(await read(listTagsOfNotes, copy.workspaceId)).toMatchObject([{ name: 'bones' }]);
    expect(await type(copyId, 'typed here, and on')).toBe(copyId);
  });

  it('refuses text past the limit and keeps what it had', async () => {
    const id = await richNote('short');
    await expect(type(id, 'x'.repeat(LIMITS.noteLength + 1))).rejects.toThrow('at most 2,000,000');
    expect((await read(readNote, id)).markdown).toBe('short');
  });

  it('comes back from a delete by undo', async () => {
    const id = await richNote('keep me');
    const { changeId } = await database.change('Deleted', (tx) => deleteNote(tx, id));
    expect(await found({})).toEqual([]);
    await write(undoChange, changeId);
    expect(await found({ search: 'keep' })).toEqual([id]);
  });

  it('leaves nothing in the list or Trash when it was emptied again, unless it has a past', async () => {
    const address = { uuid: 'fresh', kind: 'rich', workspaceId };
    const blank = await type(await write(ensureNote, address), 'a');
    expect(await write(ensureNote, address)).toBe(blank);
    await type(blank, '');
    const emptied = await type(await richNote('worth keeping'), '', { startsEdit: true });
    for (const id of [blank, emptied]) await write(discardNoteIfBlank, (await read(readNote, id)).uuid);
    expect(await found({})).toEqual([emptied]);
    expect(await database.read((db) => db.count(sql`SELECT count(*) FROM trash`))).toBe(0);
  });
});

describe('the list', () => {
  it('searches titles, text and snapshots without their markup, case or accents', async () => {
    const [questionId] = await questions('Ödem in Ménière disease');
    const linked = await write(createLinkedNote, questionId, 'rich');
    const plain = await richNote(`**Krebs** cycle is 100% 心肌 ![](${IMAGE})`);
    const long = await richNote(`${'filler '.repeat(6_000)} Finale ![](${IMAGE})`);
    expect(await found({ search: 'meniere' })).toEqual([linked]);
    expect(await found({ search: '"krebs cycle" 100% 心' })).toEqual([plain]);
    expect(await found({ search: 'finale' })).toEqual([long]);
    expect(await found({ search: 'media' })).toEqual([]);
  });

  it('filters by every chosen tag, and offers only tags in use', async () => {
    const [both, one, gone] = [await richNote('1'), await richNote('2'), await richNote('3')];
    await write(tagNote, both, ['renal', 'exam']);
    await write(tagNote, one, ['Renal']);
    await write(tagNote, gone, ['old']);
    await write(deleteNote, gone);
    const tags = await read(listTagsOfNotes, workspaceId);
    expect(tags.map(({ name }) => name)).toEqual(['exam', 'renal']);
    expect(await found({ tagIds: tags.map(({ id }) => id) })).toEqual([both]);
  });

  it('pages through notes of one moment without a gap or a repeat', async () => {
    await database.write(async (tx) => {
      for (let count = 0; count < 7; count++) await createNote(tx, workspaceId, 'rich');
    });
    const first = await read(listNotes, { workspaceId }, { limit: 4 });
    const second = await read(listNotes, { workspaceId }, { limit: 4, after: first.at(-1) });
    expect([...first, ...second].map(({ id }) => id)).toEqual([7, 6, 5, 4, 3, 2, 1]);
  });
});

describe('a link', () => {
  it('keeps the question as it was, through an edit and a delete', async () => {
    const stem = `Name this bone ![](${IMAGE})`;
    const [id] = await questions(stem);
    const noteId = await write(createLinkedNote, id, 'paper');
    await write(rewriteQuestions, [{ id, content: choiceQuestion('Reworded') }]);
    await write(linkNote, noteId, id);
    expect(await read(listNoteLinks, noteId)).toMatchObject([
      { place: { bankName: 'Anatomy' }, snapshot: { stem, options: ['yes', 'no'] } },
    ]);
    await database.write((tx) => tx.update('questions', sql`id = ${id}`, { deleted: true }));
    expect(await read(listNoteLinks, noteId)).toMatchObject([{ place: null, snapshot: { stem } }]);
  });

  it('follows a merge both ways, and can be removed and made again', async () => {
    const [merged, kept] = await questions('Twin', 'Twin');
    const noteId = await write(createLinkedNote, merged, 'rich');
    await database.write((tx) =>
      tx.update('questions', sql`id = ${merged}`, { deleted: true, mergedIntoId: kept }),
    );
    await write(linkNote, noteId, kept);
    const links = await read(listNoteLinks, noteId);
    expect(links).toMatchObject([{ questionId: kept, place: { workspaceId } }]);
    expect(await found({ questionId: kept })).toEqual([noteId]);
    expect(await read(listNotedQuestions, { workspaceId, search: 'tw' }, { limit: 9 })).toEqual([
      { id: kept, summary: 'Twin' },
    ]);

    await write(unlinkNote, links[0].id);
    expect([await found({ questionId: kept }), await found({ search: 'twin' })]).toEqual([[], []]);
    await write(linkNote, noteId, kept);
    expect(await found({ questionId: kept })).toEqual([noteId]);
  });
});

describe('a paper note', () => {
  const stroke = (order) => ({
    type: 'stroke',
    order,
    tool: 'pen',
    color: 'ink',
    width: 3,
    points: [order, 0],
  });
  const box = (text) => ({ type: 'text', order: 0, x: 0, y: 0, width: 300, height: 80, color: 'ink', text });
  const edit = (id, uuid, before, after) => write(editPaper, id, [{ uuid, before, after }]);
  const elementsOf = async (id) => [...(await read(readPaperPage, id)).elements.values()];

  it('ends as any run of additions, changes and removals leaves it, raising its stamp each time', async () => {
    const steps = fc.array(fc.tuple(fc.nat(4), fc.option(fc.nat(50), { freq: 3 })), { maxLength: 20 });
    const property = fc.asyncProperty(steps, async (run) => {
      const id = await write(createNote, workspaceId, 'paper');
      const expected = new Map();
      for (const [slot, order] of run) {
        const uuid = `${id}-${slot}`;
        const after = order === null ? null : stroke(order);
        const { updatedAt } = await read(readNote, id);
        await edit(id, uuid, expected.get(uuid) ?? null, after);
        expect((await read(readNote, id)).updatedAt).toBeGreaterThan(updatedAt);
        expected.set(uuid, after);
      }
      expect((await read(readPaperPage, id)).elements).toEqual(
        new Map([...expected].filter(([, kept]) => kept)),
      );
    });
    await fc.assert(property, { seed: 6, numRuns: 25 });
  });

  it('is found by its text boxes for as long as they are there', async () => {
    const id = await write(createNote, workspaceId, 'paper');
    await edit(id, 'box', null, box('Loop of\nHenle'));
    expect(await read(listNotes, { workspaceId, search: 'henle' })).toMatchObject([
      { summary: 'Loop of Henle' },
    ]);
    await edit(id, 'box', box('Loop of\nHenle'), null);
    expect(await found({ search: 'henle' })).toEqual([]);
  });

  it('keeps both texts when a box was changed underneath the editor', async () => {
    const id = await write(createNote, workspaceId, 'paper');
    await edit(id, 'box', null, box('from the tablet'));
    expect(await edit(id, 'box', box('start'), box('typed here'))).toMatchObject({ keptBoth: true });
    await edit(id, 'box', box('start'), null);
    expect((await elementsOf(id)).map(({ text }) => text).sort()).toEqual(['from the tablet', 'typed here']);
  });

  it('is never saved over when its body or an element is cut short', async () => {
    const cut = '{"items":[';
    const stored = (query) => database.read((db) => db.value(query));
    const id = await write(createNote, workspaceId, 'paper');
    await edit(id, 'whole', null, stroke(1));
    await edit(id, 'cut', null, stroke(2));

    await database.write((tx) => tx.run(sql`UPDATE noteElements SET element = ${cut} WHERE uuid = 'cut'`));
    expect(await read(readPaperPage, id)).toEqual({
      damaged: true,
      elements: new Map([['whole', stroke(1)]]),
    });
    await expect(edit(id, 'cut', stroke(2), null)).rejects.toThrow('cannot be read');
    expect(await stored(sql`SELECT element FROM noteElements WHERE uuid = 'cut'`)).toBe(cut);

    await database.write((tx) => tx.run(sql`UPDATE notes SET body = ${cut}`));
    expect((await read(readNote, id)).markdown).toBeNull();
    await expect(edit(id, 'new', null, stroke(3))).rejects.toThrow('cannot be read');
    await expect(type(id, 'typed')).rejects.toThrow('cannot be read');
    expect(await stored(sql`SELECT body FROM notes`)).toBe(cut);
  });
});
