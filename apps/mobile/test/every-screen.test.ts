// Opens every route and every page under Me by its link, on a library with every kind of record.
import { createImport, readNote, stageDrafts } from '@aqb/storage';
import { choiceQuestion, fillWithSample } from '@aqb/storage/testing';
import { getStateFromPath } from '@react-navigation/native';
import { cleanupAsync, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';

import { linking } from '../src/navigation/linking';
import { STACK_SCREENS, TAB_SCREENS } from '../src/navigation/screens';
import { ME_GROUPS } from '../src/screens/me/pages';
import { getDatabase } from '../src/stores/database';
import { find, renderApp, startApp } from './steps';

jest.mock('../src/device/file-uri', () => ({ storedFileUri: async (path) => `file:///documents/${path}` }));

/** Each link, with some text that shows only once its screen has its data. */
const linksOf = (noteUuid) => [
  ['library', /^Today · Physics/],
  ['library?bankId=0', /Which lens/],
  ['library?bankId=1', /Which lens/],
  ['library?bankId=1&readId=1', 'Concave'],
  ['review?segment=wrong', /Which lens/],
  ['review?segment=favorites&openId=2', /光速约为/],
  ['review?segment=history', /Which lens/],
  ['notes', 'Lenses'],
  [`note/rich-${noteUuid}`, /Which lens/],
  ['me', 'Statistics'],
  ['question?bankId=1&questionId=2', /^Blank 1/],
  ['import', /^Choose a file/],
  ['import/1', /Waiting in review/],
  ['import/1?draftId=1', 'Save draft'],
  ['practice', 'Sequential'],
  ['practice/1', /Which lens/],
  ['attempts/1', /Which lens/],
  ['mock-exams', 'Final'],
  ['mock-exams/preset?presetId=1', /^Pass mark/],
  ['plan/1', 'Expected score'],
  ['trash', /In Trash/],
  ['backups', 'Back up now'],
];

async function open(link) {
  await cleanupAsync();
  Linking.getInitialURL.mockResolvedValueOnce(`aiquestionbank://${link}`);
  renderApp();
}

const routeOf = (state) => {
  const route = state.routes.at(-1);
  return route.state ? routeOf(route.state) : route.name;
};

test('the links reach every route', () => {
  const reached = linksOf('uuid').map(([link]) => routeOf(getStateFromPath(link, linking.config)));
  expect(new Set(reached)).toEqual(new Set(Object.keys({ ...TAB_SCREENS, ...STACK_SCREENS })));
});

test('every screen draws without a warning', async () => {
  // The preset's stand-in is of an older form than React Native calls.
  jest.spyOn(Image, 'getSize').mockImplementation((_, onSize) => onSize(48, 48));
  await startApp();
  await cleanupAsync();
  const database = getDatabase();
  const { noteId } = await fillWithSample(database, 1);
  await database.write(async (tx) => {
    const target = { newBankName: 'Law' };
    const id = await createImport(tx, { workspaceId: 1, fileName: 'law.csv', source: 'detected', target });
    const question = { ...choiceQuestion('Waiting in review'), tags: [], folder: [] };
    await stageDrafts(tx, id, [{ line: 2, question }]);
  });

  for (const [link, text] of linksOf((await database.read((db) => readNote(db, noteId))).uuid)) {
    await open(link);
    await screen.findAllByText(text);
  }
  for (const { id, title } of ME_GROUPS.flatMap(({ pages }) => pages)) {
    await open(`me?page=${id}`);
    await find('heading', title);
  }
});
