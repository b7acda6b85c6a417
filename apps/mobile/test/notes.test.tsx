// Notes, on the code that only phones run.
import {
  checkData,
  listNotes,
  mediaPath,
  readNote,
  readPaperPage,
  saveNoteText,
  storeMedia,
} from '@aqb/storage';
import { sql } from '@aqb/storage/testing';
import { act, screen, waitFor } from '@testing-library/react-native';

import { getDatabase } from '../src/stores/database';
import { OpenNote } from '../src/stores/notes/open-note';
import { chooseFromMenu, find, press, startApp, type } from './steps';

const storedNotes = () =>
  getDatabase().read(async (db) => {
    const notes = [];
    for (const { id } of await listNotes(db, { workspaceId: 1 })) notes.push(await readNote(db, id));
    return notes;
  });
const run = (statement) => getDatabase().write((tx) => tx.run(statement));

async function writeNote(markdown: string) {
  await startApp();
  await press('tab', 'Notes');
  await chooseFromMenu('New note', 'Rich note');
  await type('Note', markdown);
  await screen.findByText('Saved');
}

test('text is kept through a failed save, and never saved over a change from elsewhere', async () => {
  await writeNote('start');
  await run(
    sql`CREATE TRIGGER failing BEFORE UPDATE ON notes BEGIN SELECT raise(ABORT, 'disk is full'); END`,
  );
  await type('Note', 'typed here');
  await screen.findByText('Not saved');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('typed here');

  await run(sql`DROP TRIGGER failing`);
  const [base] = await storedNotes();
  const text = { title: '', markdown: 'from the tablet' };
  await act(() => getDatabase().write((tx) => saveNoteText(tx, base.id, { base, text })));
  await press('button', 'Try again');
  await screen.findByText('Conflicted copy');
  expect(await storedNotes()).toMatchObject([
    { markdown: 'typed here', conflicted: true },
    { markdown: 'from the tablet', conflicted: false },
  ]);

  await chooseFromMenu('Note actions', 'Open the original');
  await screen.findByText('This note has a conflicted copy');
  await press('button', 'Open copy');
  await find('button', 'Keep');
});

test('a note whose body is cut short turns read-only', async () => {
  await writeNote('start');
  await act(() => run(sql`UPDATE notes SET body = '{"items":['`));
  await screen.findByText('Part of this note cannot be read');
  expect(screen.queryByLabelText('Note')).toBeNull();
  expect(await find('heading', 'Rich note')).toBeOnTheScreen();
});

test('strokes that are drawn faster than they are saved all arrive, after the page has closed', async () => {
  await startApp();
  const note = OpenNote.at(getDatabase(), { uuid: 'page', kind: 'paper', workspaceId: 1 });
  const close = note.hold();
  for (let order = 0; order < 20; order++) {
    const after = { type: 'stroke', order, tool: 'pen', color: 'black', width: 3, points: [order, 0] };
    note.editPage([{ uuid: `stroke-${order}`, before: null, after }]);
  }
  close();
  await waitFor(async () =>
    expect((await getDatabase().read((db) => readPaperPage(db, 1))).elements.size).toBe(20),
  );
});

test('a clip that was deleted keeps its sound through Check data, for as long as Undo can bring it back', async () => {
  await startApp();
  const database = getDatabase();
  const mediaId = await storeMedia(database, Uint8Array.of(1, 2, 3), 'aac');
  const clip = { type: 'voice', order: 1, x: 0, y: 0, width: 9, height: 9, mediaId, durationSec: 6 };
  const note = OpenNote.at(database, { uuid: 'clip', kind: 'paper', workspaceId: 1 });
  const close = note.hold();
  for (const [before, after] of [
    [null, clip],
    [clip, null],
  ]) {
    note.editPage([{ uuid: 'voice', before, after }]);
    await note.save();
  }
  await run(sql`UPDATE media SET storedAt = 0`);
  const survivesCheck = () => checkData(database).then(() => database.host.files.exists(mediaPath(mediaId)));
  expect(await survivesCheck()).toBe(true);
  close();
  expect(await survivesCheck()).toBe(false);
});
