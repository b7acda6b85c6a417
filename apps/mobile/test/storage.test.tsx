// Backups and recovery, on the database code that only phones run.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createBank, createWorkspace, readExportStatus, renameWorkspace } from '@aqb/storage';
import { sql } from '@aqb/storage/testing';
import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../src/app';
import { getDatabase, useDatabase } from '../src/stores/database';
import { useSettings } from '../src/stores/settings';
import { useWorkspaces } from '../src/stores/workspaces';
import { deviceFolder } from './sqlite';
import { find, press, startApp } from './steps';

jest.mock('../src/device/large-files', () => ({
  HAS_SHARE_SHEET: true,
  shareLargeFile: async () => undefined,
  saveLargeFile: async () => false,
}));

test('a backup made under Storage replaces a database that will not open', async () => {
  await startApp();
  await act(() => getDatabase().write((tx) => createBank(tx, 1, 'Law')));
  await press('tab', 'Me');
  await press('button', /^Storage/);
  await press('button', /^Backups/);
  await press('button', 'Back up now');
  await find('button', /Made by you · 1 bank/);

  cleanup();
  await getDatabase().close();
  useDatabase.setState({}, true);
  writeFileSync(join(deviceFolder, 'questions.db'), 'No longer a database. '.repeat(200));

  render(<App />);
  await find('heading', 'Your database is damaged');
  await press('button', 'Restore this backup');
  expect(await screen.findByText('Law')).toBeOnTheScreen();
});

test('an export counts only once it is known to be saved', async () => {
  await startApp();
  await press('tab', 'Me');
  await press('button', /^Storage/);
  for (const [steps, counts] of [
    [['Save to a folder'], false],
    [['Send to another app', 'Not saved'], false],
    [['Send to another app', 'It was saved'], true],
  ]) {
    await press('button', /^Export data/);
    for (const step of steps) await press('button', step);
    await screen.findByText(counts ? 'Exported' : 'Not exported');
    await waitFor(() => expect(screen.queryByText('Exporting')).toBeNull());
    expect((await getDatabase().read(readExportStatus)).exportedAt !== null).toBe(counts);
  }
});

test('an older workspace that arrives does not take the place of the open one', async () => {
  await startApp();
  await act(() =>
    getDatabase().write(async (tx) => {
      await renameWorkspace(tx, 1, 'Mine');
      await tx.run(sql`UPDATE workspaces SET createdAt = 0 WHERE id = ${await createWorkspace(tx, 'Older')}`);
    }),
  );
  await waitFor(() => expect(useWorkspaces.getState().workspaces[0].name).toBe('Older'));
  expect(useSettings.getState().workspaceId).toBe(1);
  expect(screen.queryByText('Older')).toBeNull();
});
