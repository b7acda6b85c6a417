// Practice and Review, on the code that only phones run.
import { contentOf } from '@aqb/domain';
import { addQuestions, createBank, ensureWorkspace, listHistory, readAttempt } from '@aqb/storage';
import { choiceQuestion } from '@aqb/storage/testing';
import { act, screen, userEvent, within } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { AccessibilityInfo } from 'react-native';

import * as Pictures from '../src/device/image-picker';
import { getDatabase } from '../src/stores/database';
import { find, press, startApp, type } from './steps';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('../src/device/file-uri', () => ({
  takeTemporaryFile: async () => Uint8Array.of(1, 2, 3),
  storedFileUri: async (path) => `file:///documents/${path}`,
}));

async function practise(questions) {
  await startApp();
  await act(() =>
    getDatabase().write(async (tx) => {
      const bankId = await createBank(tx, await ensureWorkspace(tx), 'Science');
      await addQuestions(tx, { bankId, folderId: null }, questions);
    }),
  );
  await press('tab', 'Review');
  await press('button', 'Practise');
  await userEvent.press(
    within(await screen.findByLabelText('Questions')).getByRole('radio', { name: 'All' }),
  );
  await screen.findByText(new RegExp(`^${questions.length} of ${questions.length} question`));
  await press('button', 'Start');
}

test('a run is answered and summed up, and its mistake is listed under Wrong', async () => {
  await practise([
    choiceQuestion('Is the Sun a planet?', ['Yes', 'No'], ['B']),
    contentOf('blank', { stem: 'Plants make sugar by ___.', blanks: [{ accepted: ['Photosynthesis'] }] }),
  ]);
  await press('radio', 'A. Yes');
  await press('button', 'Submit');
  await press('button', 'Next');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Wrong. Score 0');

  await type('Your answer', ' photosynthesis');
  await press('button', 'Submit');
  await press('button', 'Finish');
  expect(await screen.findByText('1 of 2 right')).toBeOnTheScreen();

  await press('button', 'Done');
  expect(await find('button', /Is the Sun a planet/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Plants make sugar/ })).toBeNull();
  await press('radio', 'History');
  await press('button', /Plants make sugar/);
  expect(await screen.findByText('Accepted: Photosynthesis')).toBeOnTheScreen();
});

test('photos are asked for only on a pick, and after a denial the answer can still be self graded', async () => {
  await practise([contentOf('open', { stem: 'Why is the sky blue?', referenceAnswer: 'Scattering.' })]);
  await type('Your answer', 'Blue light scatters most.');
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();

  await press('button', 'Attach an image');
  expect(await find('button', 'Open Settings')).toBeOnTheScreen();
  await press('button', 'Not now');
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();

  await press('button', 'Self grade');
  await press('button', 'Right');
  await find('button', 'Finish');
  const attempt = await getDatabase().read(async (db) => {
    const [{ id }] = await listHistory(db, { workspaceId: 1 }, undefined, 1);
    return readAttempt(db, id);
  });
  expect(attempt).toMatchObject({
    verdict: 'right',
    gradedBy: 'self',
    answer: { typedAnswer: 'Blue light scatters most.' },
  });
});

test('Show answer waits for a photo that is still being scaled', async () => {
  await practise([contentOf('open', { stem: 'Why is the sky blue?', referenceAnswer: 'Scattering.' })]);
  let finishScaling;
  jest.spyOn(Pictures, 'pickImage').mockReturnValueOnce(new Promise((resolve) => (finishScaling = resolve)));
  await press('button', 'Attach an image');
  await press('button', 'Show answer');
  await act(async () => finishScaling({ uri: 'file:///cache/a.jpg', extension: 'jpg', width: 4, height: 3 }));
  await find('button', 'Right');
  const { answer } = await getDatabase().read((db) => readAttempt(db, 1));
  expect(answer.imageIds).toEqual([expect.stringMatching(/\.jpg$/)]);
});
