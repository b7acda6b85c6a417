// A paper note on a phone's gestures and audio calls. Skia's WebAssembly build stands in for the native one.
import { mediaPath, readPaperPage } from '@aqb/storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { AppState, ScrollView, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getDatabase } from '../src/stores/database';
import { chooseFromMenu, find, layOut, press, startApp, type } from './steps';

/** The native recorder's status, and what its file holds so far. */
const mockRecorder = { isRecording: false, durationMillis: 0, sound: [] };

jest.mock('@shopify/react-native-skia', () => ({
  ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
  Skia: require('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(globalThis.CanvasKit),
  SkiaPictureView: 'SkiaPictureView',
}));
jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(),
  AudioModule: {
    AudioRecorder: class {
      uri = 'file:///cache/clip.aac';
      prepareToRecordAsync = async () => undefined;
      addListener = () => ({ remove: () => undefined });
      record = () => Object.assign(mockRecorder, { isRecording: true, durationMillis: 5_000, sound: [1, 2] });
      getStatus = () => mockRecorder;
      stop = async () => Object.assign(mockRecorder, { durationMillis: 0, sound: [1, 2, 3] });
    },
  },
}));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: class {
    get size() {
      return mockRecorder.sound.length;
    }
    open = () => ({
      offset: 0,
      readBytes(length) {
        return Uint8Array.from(mockRecorder.sound.slice(this.offset, this.offset + length));
      },
      close: () => undefined,
    });
  },
}));
jest.mock('../src/device/file-uri', () => ({
  storedFileUri: async (path) => `file:///documents/${path}`,
}));

beforeAll(async () => {
  // Skia's loader decodes UTF-16, which Expo's decoder cannot.
  globalThis.TextDecoder = require('node:util').TextDecoder;
  globalThis.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
  // Compiled here, where it counts against no step's patience.
  require('../src/components/ink/drawing-kit');
});

/** Half a point to a page unit. */
const WIDTH = 500;

const stored = async () => [...(await getDatabase().read((db) => readPaperPage(db, 1))).elements.values()];

async function startPaperNote() {
  await startApp();
  await press('tab', 'Notes');
  await chooseFromMenu('New note', 'Paper note');
  await layOut(await screen.findByTestId('page'), { width: WIDTH, height: 1000 });
  await layOut(await screen.findByLabelText('Ink, 0 strokes'), { width: WIDTH, height: 1000 });
  await waitFor(() => expect(screen.getByLabelText('Ink, 0 strokes')).not.toBeBusy());
}

async function drag(tool: string, first, ...rest) {
  await press('switch', tool);
  const touches = [
    { ...first, state: State.BEGAN },
    ...[first, ...rest].map((touch) => ({ ...touch, state: State.ACTIVE })),
    { state: State.END },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('ink'), touches));
}

function opacityOfInkAt(x: number, y: number) {
  const surface = require('@shopify/react-native-skia').Skia.Surface.Make(1, 1);
  surface.getCanvas().translate(-x, -y);
  surface.getCanvas().drawPicture(screen.UNSAFE_getAllByType('SkiaPictureView')[0].props.picture);
  return surface.makeImageSnapshot().readPixels()[3];
}

test('text, ink and tape are drawn and stored, and two fingers scroll without drawing', async () => {
  await startPaperNote();
  await press('button', 'Add text box');
  await type('Text box', 'Loop of Henle');

  await drag('Pen', { x: 50, y: 200 }, { x: 150, y: 200 });
  expect([opacityOfInkAt(100, 200), opacityOfInkAt(100, 210)]).toEqual([255, 0]);

  const twoFingers = (translationY) => ({ x: 90, y: 300, numberOfPointers: 2, translationY });
  await drag('Pen', { x: 50, y: 300 }, twoFingers(-10), twoFingers(-40), twoFingers(-90));
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 80, animated: false });

  await drag('Tape', { x: 100, y: 50 }, { x: 200, y: 50 });
  await press('switch', 'Select and scroll');
  const { paddingTop, paddingBottom } = StyleSheet.flatten(
    (await find('button', 'Peek under tape')).props.style,
  );
  expect(paddingTop + 35 + paddingBottom).toBe(44);

  await waitFor(async () =>
    expect((await stored()).sort((one, other) => one.order - other.order)).toMatchObject([
      { type: 'text', text: 'Loop of Henle' },
      { type: 'stroke', points: [100, 400, 300, 400] },
      { type: 'tape', height: 70 },
    ]),
  );
});

test('leaving the app keeps a recording, and a clip that cannot play says so', async () => {
  await startPaperNote();
  await press('button', 'Record voice');
  await find('button', 'Stop recording, 0:05');
  await act(async () => AppState.addEventListener.mock.lastCall[1]('background'));
  await find('button', 'Play voice clip, 0:05');
  expect(Audio.setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
  });
  await waitFor(async () =>
    expect(await stored()).toMatchObject([{ mediaId: expect.stringMatching(/\.aac$/) }]),
  );

  let report;
  const player = { pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
  Audio.createAudioPlayer.mockReturnValue({
    ...player,
    addListener: (_event, listener) => ((report = listener), { remove: jest.fn() }),
    play: () => report({ error: 'Cannot Open' }),
  });
  await press('button', 'Play voice clip, 0:05');
  await screen.findByText(/This device cannot play this clip/);
  await waitFor(() => expect(player.release).toHaveBeenCalled());
});

test('sound is on disk while it is recorded, and a call ends the clip and keeps it', async () => {
  await startPaperNote();
  const { files } = getDatabase().host;
  await press('button', 'Record voice');
  await screen.findByText('Recording…');
  expect(await files.list('recordings')).toMatchObject([{ bytes: 2 }]);

  mockRecorder.isRecording = false;
  await screen.findByText(/The recording was interrupted/);
  await find('button', 'Play voice clip, 0:05');
  await screen.findByText('Saved');
  const [{ mediaId }] = await stored();
  expect([...(await files.read(mediaPath(mediaId)))]).toEqual([1, 2, 3]);
});
