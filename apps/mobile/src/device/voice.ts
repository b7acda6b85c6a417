// Records and plays voice clips. The microphone is asked for here and nowhere else.
import type { MediaExtension } from '@aqb/domain';
import { createAudioPlayer, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { takeTemporaryFile } from './file-uri';
import { clipExtension, newRecorder } from './recorder';

const BIT_RATE = 64_000;
const RECORDING = 'recording';

export interface Clip {
  bytes: Uint8Array;
  extension: MediaExtension;
  durationSec: number;
}

export interface Recording {
  seconds(): number;
  finish(): Promise<Clip>;
}

let audioMode: Promise<void> | undefined;

/** iOS records only while this is on, and keeps the audio session set up for it until it is turned off. */
const allowRecording = (allowsRecording: boolean) =>
  (audioMode = setAudioModeAsync({ allowsRecording, playsInSilentMode: true }));

export async function startRecording(): Promise<Recording | 'denied'> {
  if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
  await allowRecording(true);
  const recorder = newRecorder(BIT_RATE);
  await recorder.prepareToRecordAsync();
  recorder.record();
  // The screen locking by itself would end the clip. A browser may refuse, and records all the same.
  const awake = activateKeepAwakeAsync(RECORDING);
  awake.catch(() => undefined);
  const seconds = () => recorder.getStatus().durationMillis / 1000;
  return {
    seconds,
    async finish() {
      // Stopping resets it.
      const durationSec = seconds();
      awake.then(() => deactivateKeepAwake(RECORDING)).catch(() => undefined);
      await recorder.stop();
      await allowRecording(false);
      if (!recorder.uri) throw new Error('The recorder made no file.');
      return { bytes: await takeTemporaryFile(recorder.uri), extension: clipExtension(), durationSec };
    },
  };
}

interface PlaybackListener {
  onProgress: (seconds: number) => void;
  onEnd: (failed: boolean) => void;
}

/** Plays until the result is called. */
export function playClip(uri: string, { onProgress, onEnd }: PlaybackListener): () => void {
  const player = createAudioPlayer({ uri }, { updateInterval: 250 });
  const subscription = player.addListener('playbackStatusUpdate', ({ currentTime, didJustFinish, error }) => {
    if (didJustFinish || error) onEnd(!!error);
    else onProgress(currentTime);
  });
  let stopped = false;
  // Until a mode has been set, an iPhone's silent switch mutes the clip.
  (audioMode ?? allowRecording(false)).then(() => stopped || player.play()).catch(() => onEnd(true));
  return () => {
    stopped = true;
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  };
}
