// Records a voice clip, moving its sound to disk every second, and finishes clips that a kill cut short.
import {
  addClipPiece,
  beginClip,
  recoverClips,
  type Database,
  type NoteAddress,
  type PendingClip,
} from '@aqb/storage';

import { startRecording } from '../device/voice';
import { showError, showToast } from '../stores/toasts';
import { explainDenial } from './permissions';

const TICK_MS = 200;
/** About 29 MB, which is well within what sync carries. */
const LONGEST_CLIP_SEC = 60 * 60;

interface RecordingControl {
  isWanted: () => boolean;
  onTick: (seconds: number) => void;
}

/** Resolves when the recording has ended, for whatever reason, to the clip that `finishClip` takes. */
export async function recordClip(
  database: Database,
  note: NoteAddress,
  { isWanted, onTick }: RecordingControl,
): Promise<PendingClip | undefined> {
  const microphone = await startRecording();
  if (microphone === 'denied') return void explainDenial('Microphone', 'record a voice clip');
  const clip = { uuid: database.host.newUuid(), note, extension: microphone.extension };
  let index = 0;
  async function keep(bytes: Uint8Array, seconds: number) {
    if (bytes.length > 0) await addClipPiece(database.host, clip, { index: index++, seconds, bytes });
  }

  try {
    await database.write((tx) => beginClip(tx, clip));
    for (let keptUpTo = 0; isWanted() && keptUpTo < LONGEST_CLIP_SEC;) {
      const seconds = microphone.seconds();
      if (!microphone.isLive()) {
        showToast('The recording was interrupted. What was recorded is kept.');
        break;
      }
      if (Math.floor(seconds) > keptUpTo) {
        await keep(await microphone.takeSound(), seconds);
        keptUpTo = Math.floor(seconds);
      }
      onTick(keptUpTo);
      await new Promise((resume) => setTimeout(resume, TICK_MS));
    }
  } catch (error) {
    // A piece is missing, as on a full disk, so the clip ends before it.
    showError(error);
    await microphone.stop();
    return clip;
  }
  const seconds = microphone.seconds();
  await microphone
    .stop()
    .then((last) => keep(last, seconds))
    .catch(showError);
  return clip;
}

export async function recoverRecordings(database: Database): Promise<void> {
  if (await recoverClips(database).catch(showError))
    showToast('The recording that was cut short is kept in its note.');
}
