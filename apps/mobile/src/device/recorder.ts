// A phone's voice recorder. It is not tied to a component, so a clip survives leaving its screen.
import { AudioModule, RecordingPresets } from 'expo-audio';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Microphone } from './microphone';

export async function openMicrophone(bitRate: number): Promise<Microphone> {
  const { ios, android, web, ...common } = RecordingPresets.HIGH_QUALITY;
  // AAC as a stream of ADTS frames: an .m4a file cannot be played unless it was closed. iOS goes by the extension.
  const own = Platform.OS === 'ios' ? ios : { ...android, outputFormat: 'aac_adts' };
  // The native class takes its own platform's options unnested.
  const recorder = new AudioModule.AudioRecorder({
    ...common,
    ...own,
    extension: '.aac',
    numberOfChannels: 1,
    bitRate,
  });
  await recorder.prepareToRecordAsync();
  if (!recorder.uri) throw new Error('The recorder made no file.');
  const file = new File(recorder.uri);
  let [taken, longestMs, ended] = [0, 0, false];
  const endings = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => (ended ||= isFinished));
  recorder.record();

  async function takeSound(): Promise<Uint8Array> {
    const fresh = file.size - taken;
    if (fresh <= 0) return new Uint8Array();
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = taken;
      const bytes = handle.readBytes(fresh);
      taken += bytes.length;
      return bytes;
    } finally {
      handle.close();
    }
  }

  return {
    extension: 'aac',
    // Stopping resets the recorder's own count.
    seconds: () => (longestMs = Math.max(longestMs, recorder.getStatus().durationMillis)) / 1000,
    isLive: () => !ended && recorder.getStatus().isRecording,
    takeSound,
    async stop() {
      endings.remove();
      await recorder.stop();
      const last = await takeSound();
      if (file.exists) file.delete();
      return last;
    },
  };
}
