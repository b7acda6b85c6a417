// Records a clip for an open note. Leaving the note or the app ends the clip and keeps it.
import type { MediaId } from '@aqb/domain';
import { storeMedia } from '@aqb/storage';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { startRecording, type Clip, type Recording } from '../../../device/voice';
import { useInView } from '../../../hooks/use-in-view';
import { runAction } from '../../../workflows/actions';
import { getDatabase } from '../../../stores/database';
import type { OpenNote } from '../../../stores/notes/open-note';
import { explainDenial } from '../../../workflows/permissions';
import { describeError, showError, showToast } from '../../../stores/toasts';

/** About 29 MB, which is well within what sync carries. */
const LONGEST_CLIP_SEC = 60 * 60;

type OnClip = (mediaId: MediaId, durationSec: number) => void;

async function keepClip(clip: Clip, onClip: OnClip): Promise<void> {
  try {
    onClip(await storeMedia(getDatabase(), clip.bytes, clip.extension), clip.durationSec);
  } catch (error) {
    showToast(describeError(error), { label: 'Try again', onPress: () => void keepClip(clip, onClip) });
  }
}

export function useVoiceRecorder(note: OpenNote, onClip: OnClip) {
  const inView = useInView();
  const [wanted, setWanted] = useState(false);
  /** Undefined unless the microphone is on. */
  const [seconds, setSeconds] = useState<number>();
  const deliver = useEffectEvent(onClip);
  if (wanted && !inView) setWanted(false);

  useEffect(() => {
    if (!wanted) return;
    const release = note.hold();
    const addClip: OnClip = (...clip) => deliver(...clip);
    let running: Recording | undefined;
    const started = runAction(async () => {
      const recording = await startRecording();
      if (recording !== 'denied') return (running = recording);
      void explainDenial('Microphone', 'record a voice clip');
      return undefined;
    });
    void started.then((recording) => recording ?? setWanted(false));
    const timer = setInterval(() => {
      const elapsed = running?.seconds();
      setSeconds(elapsed && Math.floor(elapsed));
      if (elapsed && elapsed >= LONGEST_CLIP_SEC) setWanted(false);
    }, 200);
    // Android's permission dialog sends the app to the background too, before anything is running.
    const leaving = AppState.addEventListener(
      'change',
      (state) => state === 'background' && running && setWanted(false),
    );

    return () => {
      clearInterval(timer);
      leaving.remove();
      setSeconds(undefined);
      started
        .then(async (recording) => recording && keepClip(await recording.finish(), addClip))
        .catch(showError)
        .finally(release);
    };
  }, [wanted, note]);

  return { seconds, start: () => setWanted(true), stop: () => setWanted(false) };
}
