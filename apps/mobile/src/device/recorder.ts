// Makes the platform's voice recorder. It is not tied to a component, so a clip survives leaving its screen.
import type { MediaExtension } from '@aqb/domain';
import { AudioModule, RecordingPresets, type AudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';

export const clipExtension = (): MediaExtension => 'm4a';

/** The native class takes its own platform's options unnested. */
export function newRecorder(bitRate: number): AudioRecorder {
  const { ios, android, web, ...common } = RecordingPresets.HIGH_QUALITY;
  const options = { ...common, ...(Platform.OS === 'ios' ? ios : android), numberOfChannels: 1, bitRate };
  return new AudioModule.AudioRecorder(options);
}
