// Records a clip for an open note. Leaving the note or the app ends the clip and keeps it.
import type { PendingClip } from '@aqb/storage';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useInView } from '../../../hooks/use-in-view';
import type { OpenNote } from '../../../stores/notes/open-note';
import { runAction } from '../../../workflows/actions';
import { recordClip } from '../../../workflows/recording';

/** `finish` puts the clip on the page. */
export function useVoiceRecorder(note: OpenNote, finish: (clip: PendingClip) => Promise<void>) {
  const inView = useInView();
  /** Undefined unless the microphone is on. */
  const [seconds, setSeconds] = useState<number>();
  const wanted = useRef(false);
  const running = useRef<Promise<void>>(undefined);
  const latestFinish = useRef(finish);
  useLayoutEffect(() => void (latestFinish.current = finish));

  async function record() {
    wanted.current = true;
    const release = note.hold();
    const control = { isWanted: () => wanted.current, onTick: setSeconds };
    const clip = await runAction((database) => recordClip(database, note.state.getState().address, control));
    const saving = clip && note.saveAlso(() => latestFinish.current(clip));
    setSeconds(undefined);
    running.current = undefined;
    await saving;
    release();
  }

  /** Resolves once the clip has been handed to the note. */
  const stop = useCallback(async () => {
    wanted.current = false;
    await running.current;
  }, []);
  useEffect(() => (inView ? () => void stop() : undefined), [inView, stop]);

  // Only once it runs, since Android's permission dialog sends the app to the background too.
  const isOn = seconds !== undefined;
  useEffect(() => {
    if (!isOn) return;
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && void stop());
    return () => leaving.remove();
  }, [isOn, stop]);

  function start() {
    if (!running.current) running.current = record();
  }
  return { seconds, start, stop };
}
