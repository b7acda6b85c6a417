// What only a phone runs of rich text: the WebView's messages, and a denied permission.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '../src/components/kit/dialog-host';
import { AddImageMenu } from '../src/components/images';
import { LayerHost } from '../src/components/kit/layers';
import { RichText } from '../src/components/rich-text';
import { FormulaView } from '../src/device/formula/formula-view';
import { openDatabase } from '../src/workflows/open-database';
import { chooseFromMenu, find, press } from './steps';

jest.mock('expo-image-picker');

test('every kind of block is drawn with native views, with its text inside Text', () => {
  const markdown =
    '## Title\n\n**a *b* `c`** ___\n\n- one\n  1. two\n\n> a<b\n\n| h |\n| - |\n| cell |\n\n```\nx$y$\n```';
  render(<RichText markdown={markdown} />, { unstable_validateStringsRenderedWithinText: true });
  for (const text of ['Title', 'b', 'c', 'two', 'a<b', 'cell', 'x$y$'])
    expect(screen.getByText(text)).toBeTruthy();
  expect(screen.getByLabelText('blank 1')).toBeTruthy();
});

test('the WebView gets its field once the page is ready, and takes the height that the page reports', async () => {
  const postMessage = jest.fn();
  const onTap = jest.fn();
  render(<FormulaView blocks={['<p>\\x</p>']} look={{ '--size': '15px' }} spoken="x" onTap={onTap} />, {
    createNodeMock: () => ({ postMessage }),
  });
  const fromPage = (message) =>
    act(async () =>
      fireEvent(screen.UNSAFE_getByType('WebView'), 'message', {
        nativeEvent: { data: JSON.stringify(message) },
      }),
    );

  expect(postMessage).not.toHaveBeenCalled();
  await fromPage({ ready: true });
  expect(JSON.parse(postMessage.mock.lastCall[0])).toEqual({
    html: '<p>\\x</p>',
    look: { '--size': '15px' },
  });
  await fromPage({ height: 80 });
  expect(screen.root).toHaveStyle({ height: 80 });
  await fromPage({ link: 'https://example.org' });
  expect(onTap).toHaveBeenCalledWith({ link: 'https://example.org' });
});

test('the camera is asked for only when chosen, and a denial leads to Settings', async () => {
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openDatabase();
  render(
    <SafeAreaProvider>
      <LayerHost>
        <AddImageMenu onAdd={jest.fn()} />
        <DialogHost />
      </LayerHost>
    </SafeAreaProvider>,
  );
  await find('button', 'Add image');
  expect(Picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  await chooseFromMenu('Add image', 'Take a photo');
  await press('button', 'Open Settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();
});
