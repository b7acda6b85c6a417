// Backups and recovery, on the database code that only phones run.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createBank } from '@aqb/storage';
import { act, cleanup, render, screen } from '@testing-library/react-native';

import { App } from '../src/app';
import { getDatabase, useDatabase } from '../src/stores/database';
import { deviceFolder } from './sqlite';
import { find, press, startApp } from './steps';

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
