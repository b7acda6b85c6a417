// Practice and Review, on the code that only phones run.
import { contentOf } from '@aqb/domain';
import {
  addQuestions,
  createBank,
  ensureWorkspace,
  listHistory,
  readAttempt,
  saveExamPreset,
  startExam,
} from '@aqb/storage';
import { choiceQuestion } from '@aqb/storage/testing';
import { act, cleanup, screen, userEvent, within } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { AccessibilityInfo, Image } from 'react-native';

import * as Pictures from '../src/device/image-picker';
import { getDatabase, useDatabase } from '../src/stores/database';
import { find, press, startApp, type } from './steps';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('../src/device/file-uri', () => ({
  takeTemporaryFile: async () => Uint8Array.of(1, 2, 3),
  storedFileUri: async (path) => `file:///documents/${path}`,
}));

async function openSetup(questions) {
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
}

async function practise(questions) {
  await openSetup(questions);
  await press('button', 'Start');
}

/** As the system ends an app: nothing is told, and only what was written is left. */
async function killAndReopen() {
  cleanup();
  await getDatabase().close();
  useDatabase.setState({}, true);
  await startApp();
}

const SUN = choiceQuestion('Is the Sun a planet?', ['Yes', 'No'], ['B']);
const SUGAR = contentOf('blank', {
  stem: 'Plants make sugar by ___.',
  blanks: [{ accepted: ['Photosynthesis'] }],
});

test('a run is answered and summed up, and its mistake is listed under Wrong', async () => {
  await practise([SUN, SUGAR]);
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
  // The preset's own stand-in for this has an older signature.
  jest.spyOn(Image, 'getSize').mockImplementation((_, measured) => measured(4, 3));
  let finishScaling;
  jest.spyOn(Pictures, 'pickImage').mockReturnValueOnce(new Promise((resolve) => (finishScaling = resolve)));
  await press('button', 'Attach an image');
  await press('button', 'Show answer');
  await act(async () => finishScaling({ uri: 'file:///cache/a.jpg', extension: 'jpg', width: 4, height: 3 }));
  await find('button', 'Right');
  const { answer } = await getDatabase().read((db) => readAttempt(db, 1));
  expect(answer.imageIds).toEqual([expect.stringMatching(/\.jpg$/)]);
});

test('a typed answer and a mock exam both survive a kill', async () => {
  await practise([SUGAR, SUN]);
  await type('Your answer', 'Photo');
  await killAndReopen();
  await press('button', /^Resume All banks/);
  expect(await screen.findByDisplayValue('Photo')).toBeOnTheScreen();

  const rules = {
    points: { choice: 1, blank: 1, open: 1 },
    minutes: 30,
    passMark: 50,
    shuffleOptions: false,
  };
  const preset = { name: 'Paper 1', source: { workspaceId: 1 }, draw: { by: 'total', count: 2 }, rules };
  await act(() => getDatabase().write(async (tx) => startExam(tx, await saveExamPreset(tx, preset))));
  await press('button', 'Back');
  await press('button', /^Resume Paper 1/);
  await type('Your answer', 'photosynthesis');
  await press('switch', 'Flag');
  await press('button', 'Next');
  await userEvent.longPress(await find('radio', 'A. Yes'));
  await find('radio', 'A. Yes, struck out');

  await killAndReopen();
  await press('button', /^Resume Paper 1/);
  await find('radio', 'A. Yes, struck out');
  expect(screen.getByLabelText(/^(30:00|29:\d\d) left$/)).toBeOnTheScreen();
  await press('button', 'Hand in');
  await screen.findByText('1 question has no answer. 1 is flagged.');
  await press('button', 'Hand in now');
  expect(await screen.findByText('Passed')).toBeOnTheScreen();
});

test('a swipe moves between questions, unless it began as a scroll', async () => {
  await practise([SUN, SUGAR]);
  async function drag(...points) {
    const [start, ...moves] = points.map(([pageX, pageY]) => ({
      nativeEvent: { pageX, pageY, touches: [{}] },
    }));
    let area = await screen.findByText('Is the Sun a planet?');
    while (!area.props.onMoveShouldSetResponder) area = area.parent;
    area.props.onStartShouldSetResponderCapture(start);
    const taken = moves.some(area.props.onMoveShouldSetResponder);
    if (taken) await act(async () => area.props.onResponderRelease(moves.at(-1)));
    return taken;
  }
  expect(await drag([300, 400], [295, 340], [100, 390])).toBe(false);
  await drag([300, 400], [260, 405], [120, 410]);
  expect(await find('heading', '2 of 2')).toBeOnTheScreen();
});
