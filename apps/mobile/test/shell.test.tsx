// The frame of the app, on the code that only phones run.
import { listWorkspaces } from '@aqb/storage';
import { act, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { getDatabase } from '../src/stores/database';
import { askToConfirm } from '../src/stores/dialogs';
import { chooseFromMenu, find, press, pressAndroidBack, resizeWindow, startApp, type } from './steps';
import { PHONE, TABLET } from './windows';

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

  expect((await getDatabase().read(listWorkspaces)).map(({ name }) => name)).toEqual([
    'My studies',
    'Tax law',
  ]);
});

test('a field in a sheet is never handed its old text after a keystroke', async () => {
  await startApp();
  await press('button', 'Workspace: My studies');
  await press('button', 'New workspace');
  const drawField = TextInput.prototype.render;
  const draw = jest.spyOn(TextInput.prototype, 'render');
  const values = [];
  draw.mockImplementation(function () {
    values.push(this.props.value);
    return drawField.call(this);
  });
  await type('Name', '法');
  draw.mockRestore();
  expect(new Set(values)).toEqual(new Set(['法']));
});

test('an open page stays open as the window changes between one pane and two', async () => {
  await startApp();
  await resizeWindow(TABLET);
  await press('tab', 'Me');
  await press('button', 'About');
  expect([heading('Me'), heading('About')]).not.toContain(null);

  await resizeWindow(PHONE);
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

  test('Back closes a sheet before the page that began to listen after it', async () => {
    await startApp();
    await resizeWindow(TABLET);
    await press('tab', 'Me');
    await press('button', 'About');
    act(() => void askToConfirm({ title: 'Sure?', confirmLabel: 'Yes' }));
    await resizeWindow(PHONE);
    await pressAndroidBack();
    expect(heading('Sure?')).toBeNull();
    expect(heading('About')).toBeOnTheScreen();
    await pressAndroidBack();
    expect(await find('heading', 'Me')).toBeOnTheScreen();
  });
}
