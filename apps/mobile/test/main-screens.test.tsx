// The main job, on the code that only phones run.
import { screen } from '@testing-library/react-native';

import { chooseFromMenu, find, press, startApp, type } from './steps';

test('a question is written, practised and found among the mistakes', async () => {
  await startApp();
  await chooseFromMenu('Add to library', 'New bank');
  await type('Name', 'Biology');
  await press('button', 'Create');
  await find('heading', 'Biology');

  await press('button', 'New question');
  await type('Question', 'Where is ATP made?');
  await type('Option A', 'Mitochondria');
  await type('Option B', 'Ribosomes');
  await press('checkbox', 'Option A is correct');
  await press('button', 'Save');
  await find('heading', 'Biology');
  expect(await screen.findByText('Where is ATP made?')).toBeOnTheScreen();

  await press('button', 'Practise');
  await press('button', 'Start');
  await press('radio', 'B. Ribosomes');
  await press('button', 'Submit');
  await press('button', 'Finish');
  await find('heading', 'Summary');
  await press('button', 'Done');

  await press('tab', 'Review');
  expect(await find('radio', /^Wrong/)).toBeChecked();
  expect(await screen.findByText('Where is ATP made?')).toBeOnTheScreen();
  await press('radio', 'History');
  expect(await find('heading', 'Today')).toBeOnTheScreen();
});
