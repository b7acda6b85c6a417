// The frame of the app, on the code that only phones run.
import { listWorkspaces } from '@aqb/storage';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getStore } from '../src/stores/database';
import { chooseFromMenu, find, press, pressAndroidBack, resizeWindow, startApp, type } from './steps';

const heading = (name: string) => screen.queryByRole('heading', { name });

test('every tab opens, with the workspace switcher', async () => {
  await startApp();
  for (const tab of ['Review', 'Notes', 'Me', 'Library']) {
    await press('tab', tab);
    expect(await find('heading', tab)).toBeOnTheScreen();
    expect(await find('button', 'Workspace: My studies')).toBeOnTheScreen();
  }
});

test('a workspace is created, and renamed from the system menu', async () => {
  await startApp();
  await press('button', 'Workspace: My studies');
  await press('button', 'New workspace');
  await type('Name', 'Law');
  await press('button', 'Create');

  await press('button', 'Workspace: Law');
  await chooseFromMenu('Actions for Law', 'Rename');
  await type('Name', 'Tax law');
  await press('button', 'Rename');
  await find('radio', /Tax law/);

  expect((await getStore().read(listWorkspaces)).map(({ name }) => name)).toEqual(['My studies', 'Tax law']);
});

test('an open page stays open as the window changes between one pane and two', async () => {
  await startApp();
  await resizeWindow(1180, 820);
  await press('tab', 'Me');
  await press('button', 'About');
  expect([heading('Me'), heading('About')]).not.toContain(null);

  await resizeWindow(390, 844);
  expect(heading('Me')).toBeNull();
  await press('button', 'Back');
  expect(await find('heading', 'Me')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back closes the top sheet, then the one below, then the open page', async () => {
    await startApp();
    await press('tab', 'Me');
    await press('button', 'Workspace: My studies');
    await press('button', 'New workspace');
    await pressAndroidBack();
    expect(heading('Workspaces')).toBeOnTheScreen();
    await pressAndroidBack();

    await press('button', 'About');
    await find('heading', 'About');
    await pressAndroidBack();
    expect(await find('heading', 'Me')).toBeOnTheScreen();
  });
}
