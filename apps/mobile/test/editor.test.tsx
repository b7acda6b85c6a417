// The editor with records that come from elsewhere: a sync, a damaged disk, a linked note.
import {
  addQuestions,
  createBank,
  createFolder,
  createLinkedNote,
  deleteQuestions,
  listBanks,
  readQuestion,
  rewriteQuestions,
} from '@aqb/storage';
import { choiceQuestion, sql } from '@aqb/storage/testing';
import { act, screen } from '@testing-library/react-native';

import { getDatabase } from '../src/stores/database';
import { openFolder } from '../src/stores/library';
import { find, press, startApp, type } from './steps';

const write = (work) => act(() => getDatabase().write(work));

async function openEditor() {
  await startApp();
  await write(async (tx) =>
    addQuestions(tx, { bankId: await createBank(tx, 1, 'Maths'), folderId: null }, [
      choiceQuestion('Is 7 prime?'),
    ]),
  );
  await press('button', /^Maths/);
  await press('button', /Is 7 prime/);
  await press('button', 'Edit question');
  await screen.findByDisplayValue('Is 7 prime?');
}

test('typed text outlives a change and a delete from elsewhere, and can be saved as a new question', async () => {
  await openEditor();
  await type('Question', 'Is 11 prime?');
  await write((tx) => rewriteQuestions(tx, [{ id: 1, content: choiceQuestion('Is 9 prime?') }]));
  await screen.findByText(/has changed since you began/);
  await write((tx) => deleteQuestions(tx, { ids: [1] }));
  await screen.findByText(/Saving adds it as a new question/);

  await press('button', 'Save');
  await screen.findByText('Added a question');
  expect(await getDatabase().read((db) => listBanks(db, 1))).toMatchObject([{ questionCount: 1 }]);
});

test('an unreadable question is read-only', async () => {
  await openEditor();
  await write((tx) => tx.run(sql`UPDATE questionVersions SET content = '{"v":1,"stem":"Is 7'`));
  await screen.findByText('{"v":1,"stem":"Is 7');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(screen.queryByLabelText('Question')).toBeNull();
});

test('history lists the notes that link to the question', async () => {
  await openEditor();
  await write(async (tx) => {
    await tx.update('notes', sql`id = ${await createLinkedNote(tx, 1, 'rich')}`, { title: 'Small primes' });
  });
  await press('button', 'History');
  await press('radio', 'Notes');
  expect(await screen.findByText('Small primes')).toBeOnTheScreen();
});

test('a question is filed where it is written, whatever was begun in another folder', async () => {
  await startApp();
  await write(async (tx) => {
    const top = { bankId: await createBank(tx, 1, 'Physics'), folderId: null };
    for (const name of ['Optics', 'Waves']) await createFolder(tx, top, name);
  });
  await press('button', /^Physics/);
  await press('button', /^Optics/);
  await press('button', 'New question');
  await type('Question', 'x');
  await type('Question', '');
  await press('button', 'Back');

  await act(async () => openFolder(1, 2));
  await press('button', 'New question');
  await press('radio', 'Open-ended');
  await type('Question', 'What is a node?');
  await type('Reference answer', 'A still point.');
  await press('button', 'Save');
  await find('button', /What is a node/);
  expect(await getDatabase().read((db) => readQuestion(db, 1))).toMatchObject({ folderId: 2 });
});
