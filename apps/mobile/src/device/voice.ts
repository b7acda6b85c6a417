// Records and plays voice clips. The microphone is asked for here and nowhere else.
import { createAudioPlayer, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Microphone } from './microphone';
import { openMicrophone } from './recorder';

const BIT_RATE = 64_000;
const RECORDING = 'recording';

let audioMode: Promise<void> | undefined;

/** iOS records only while this is on, and keeps the audio session set up for it until it is turned off. */
const allowRecording = (allowsRecording: boolean) =>
  (audioMode = setAudioModeAsync({ allowsRecording, playsInSilentMode: true }));

export async function startRecording(): Promise<Microphone | 'denied'> {
  if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
  await allowRecording(true);
  const microphone = await openMicrophone(BIT_RATE);
  // The screen locking by itself would end the clip. A browser may refuse, and records all the same.
  const awake = activateKeepAwakeAsync(RECORDING);
  awake.catch(() => undefined);
  return {
    ...microphone,
    async stop() {
      awake.then(() => deactivateKeepAwake(RECORDING)).catch(() => undefined);
      const last = await microphone.stop();
      // During a call the system may refuse. The mode is then set before the next playback.
      await allowRecording(false).catch(() => (audioMode = undefined));
      return last;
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
