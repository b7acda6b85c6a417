// A browser's voice recorder. expo-audio's hands over no sound until it is stopped, so this uses MediaRecorder itself.
import type { Microphone } from './microphone';

/** An iPhone cannot play WebM, which is all that Firefox and Chromium on Linux offer. */
const AAC = 'audio/mp4;codecs=mp4a.40.2';
const SLICE_MS = 200;

export async function openMicrophone(audioBitsPerSecond: number): Promise<Microphone> {
  const hasAac = MediaRecorder.isTypeSupported(AAC);
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond, mimeType: hasAac ? AAC : 'audio/webm' });
  const slices: Blob[] = [];
  let muted = false;
  for (const track of stream.getTracks()) track.onmute = () => (muted = true);
  recorder.ondataavailable = ({ data }) => slices.push(data);
  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  recorder.start(SLICE_MS);
  const startedAt = performance.now();
  const takeSound = async () => new Uint8Array(await new Blob(slices.splice(0)).arrayBuffer());

  return {
    extension: hasAac ? 'm4a' : 'webm',
    seconds: () => (performance.now() - startedAt) / 1000,
    isLive: () => recorder.state === 'recording' && !muted,
    takeSound,
    async stop() {
      if (recorder.state !== 'inactive') recorder.stop();
      await stopped;
      for (const track of stream.getTracks()) track.stop();
      return takeSound();
    },
  };
}
