// Printing and sharing, as far as the system's print dialog and share sheet.
import { contentOf } from '@aqb/domain';
import { addQuestions, createBank } from '@aqb/storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';

import { shareLargeFile } from '../src/device/large-files';
import { deviceFiles } from '../src/device/files';
import { getDatabase } from '../src/stores/database';
import { chooseFromMenu, press, startApp } from './steps';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('../src/device/large-files', () => ({ HAS_SHARE_SHEET: true, shareLargeFile: jest.fn() }));

test('a bank reaches the print dialog and the share sheet, and closing the dialog is no failure', async () => {
  await startApp();
  const question = {
    ...contentOf('open', { stem: 'Solve $x^2=9$', referenceAnswer: '±3' }),
    tags: [],
    folder: [],
  };
  await act(() =>
    getDatabase().write(async (tx) =>
      addQuestions(tx, { bankId: await createBank(tx, 1, 'Maths'), folderId: null }, [question]),
    ),
  );
  await press('button', /^Maths/);

  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await chooseFromMenu('Bank options', 'Share or print');
  await press('radio', /^Print or PDF/);
  await press('button', 'Print 1 question');
  await waitFor(() => expect(screen.queryByText('For other apps')).toBeNull());
  expect(printAsync.mock.calls[0][0].html).toMatch(/class="katex"[^]*Answers[^]*±3/);

  await chooseFromMenu('Bank options', 'Share or print');
  await press('radio', /^CSV/);
  await press('button', 'Export 1 question');
  await waitFor(() => expect(screen.queryByText('For other apps')).toBeNull());
  const [{ path, name }] = shareLargeFile.mock.calls[0];
  expect([name, Buffer.from(await deviceFiles.read(path)).toString()]).toEqual([
    'Maths.csv',
    expect.stringContaining('Solve $x^2=9$,,,,,,,,,±3'),
  ]);
});
