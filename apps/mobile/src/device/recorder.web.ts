// Makes the browser's voice recorder, which expo-audio exports under another name than its types say.
import type { MediaExtension } from '@aqb/domain';
import { AudioModule, type AudioRecorder } from 'expo-audio';

export const CLIP_EXTENSION: MediaExtension = 'webm';

const { AudioRecorderWeb } = AudioModule as unknown as { AudioRecorderWeb: typeof AudioModule.AudioRecorder };

export const newRecorder = (bitRate: number): AudioRecorder => new AudioRecorderWeb({ bitRate });
