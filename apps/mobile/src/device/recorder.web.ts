// Makes the browser's voice recorder, which expo-audio exports under another name than its types say.
import type { MediaExtension } from '@aqb/domain';
import { AudioModule, type AudioRecorder } from 'expo-audio';

/** What phones record. An iPhone cannot play WebM, which is all that Firefox and Chromium on Linux offer. */
const AAC = 'audio/mp4;codecs=mp4a.40.2';

export const clipExtension = (): MediaExtension => (MediaRecorder.isTypeSupported(AAC) ? 'm4a' : 'webm');

const { AudioRecorderWeb } = AudioModule as unknown as {
  AudioRecorderWeb: new (options: { bitRate: number; mimeType: string }) => AudioRecorder;
};

export const newRecorder = (bitRate: number): AudioRecorder =>
  new AudioRecorderWeb({ bitRate, mimeType: clipExtension() === 'm4a' ? AAC : 'audio/webm' });
