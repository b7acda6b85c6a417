// Makes a save wait for a picture that is still being scaled and stored, which takes seconds for a large photo.
import { useEffect, useRef } from 'react';
import { create } from 'zustand';

import { clearToast, showToast } from '../stores/toasts';

const useImagesUnderWay = create(() => 0);

/** Holds saves back while `adding` is true. */
export function useImageUnderWay(adding: boolean): void {
  useEffect(() => {
    if (!adding) return;
    useImagesUnderWay.setState((count) => count + 1);
    return () => useImagesUnderWay.setState((count) => count - 1);
  }, [adding]);
}

/**
 * The result calls `save` once no picture is under way: the `save` of the newest render, which has the picture.
 * Of several calls that wait, only the last goes ahead. The others resolve to undefined.
 */
export function useAfterImages<Args extends unknown[], Value>(
  save: (...args: Args) => Value | Promise<Value>,
): (...args: Args) => Promise<Value | undefined> {
  const mustWait = useImagesUnderWay((count) => count > 0);
  const waiting = useRef<(newest?: typeof save) => void>(undefined);
  useEffect(() => {
    if (mustWait) return;
    waiting.current?.(save);
    waiting.current = undefined;
  });

  return async (...args) => {
    if (!mustWait) return save(...args);
    showToast('Adding the image first…');
    waiting.current?.();
    const newest = await new Promise<typeof save | undefined>((resolve) => (waiting.current = resolve));
    if (newest) clearToast();
    return newest?.(...args);
  };
}
