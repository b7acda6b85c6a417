// Reading a bank on a phone, and the regrade that follows a change from anywhere.
import { contentOf } from '@aqb/domain';
import {
  addQuestions,
  countTotals,
  createBank,
  readQuestion,
  rewriteQuestions,
  submitAnswer,
} from '@aqb/storage';
import { choiceQuestion } from '@aqb/storage/testing';
import { act, screen } from '@testing-library/react-native';

import { getDatabase } from '../src/stores/database';
import { chooseFromMenu, find, press, startApp } from './steps';

const write = (work) => act(() => getDatabase().write(work));

test('each type is read with and without its answer, and only a regrade changes an attempt', async () => {
  await startApp();
  await write(async (tx) => {
    await addQuestions(tx, { bankId: await createBank(tx, 1, 'Maths'), folderId: null }, [
      { ...choiceQuestion('What is 7×8?', ['54', '56']), reference: 'Q1' },
      contentOf('blank', {
        stem: 'Pi is about ___',
        blanks: [{ accepted: ['3.14'], match: 'number', tolerance: 0.01 }],
      }),
    ]);
    await submitAnswer(tx, { runId: null, versionId: 1, answer: { selectedKeys: ['B'] }, durationSec: 1 });
  });
  await press('button', /^Maths/);
  await press('button', /What is 7×8/);
  await find('heading', '1 of 2');
  await screen.findByText('Correct');
  await screen.findByText('0 of 1 right');

  await write((tx) =>
    rewriteQuestions(tx, [{ id: 1, content: choiceQuestion('What is 7×8?', ['54', '56'], ['B']) }]),
  );
  await press('button', 'Regrade');
  await screen.findByText('1 of 1 right');

  await press('button', 'Hide answer');
  await press('button', 'Next question');
  await screen.findByText('Not practised yet');
  expect(screen.queryByText('3.14')).toBeNull();
  await press('button', 'Show answer');
  await screen.findByText('Answer · any number within 0.01');
  await chooseFromMenu('Question options', 'Pause in practice');
  await screen.findByText('Paused');
  await press('button', 'Back');
  await find('button', 'Read on');
  expect(await getDatabase().read((db) => readQuestion(db, 2))).toMatchObject({ paused: true });
  expect(await getDatabase().read(countTotals)).toMatchObject({ attempts: 1 });
});
