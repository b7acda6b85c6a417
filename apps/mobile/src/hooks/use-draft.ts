// Half-written input that comes back after a kill, a rotation or a change of pane.
import { discardDraft, readDraft, saveDraft } from '@aqb/storage';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';

import { runAction } from '../workflows/actions';

/** The newest value of each draft whose write is waiting for its turn. Undefined discards. */
const waiting = new Map<string, unknown>();

/** Writes at once. Changes that come faster than the disk share one write. */
function keep(key: string, value: unknown): void {
  const queued = waiting.has(key);
  waiting.set(key, value);
  if (queued) return;

  void runAction(async (database) => {
    let taken = false;
    try {
      await database.write((tx) => {
        const newest = waiting.get(key);
        taken = waiting.delete(key);
        return newest === undefined ? discardDraft(tx, key) : saveDraft(tx, key, newest);
      });
    } finally {
      if (!taken) waiting.delete(key);
    }
  });
}

interface Draft<Value> {
  /** Draw the form only once this is true. */
  loaded: boolean;
  /** Undefined while nothing has been typed, so show `draft.value ?? saved`. */
  value: Value | undefined;
  set: (value: Value) => void;
  /** Call it after saving, or when the learner gives the input up. */
  discard: () => void;
}

/** `key` names the thing being written, such as `question:12`. A stored draft that fails `schema` is ignored. */
export function useDraft<Value>(key: string, schema: z.ZodType<Value>): Draft<Value> {
  const [draft, setDraft] = useState<{ key?: string; value?: Value }>({});
  const parse = useEffectEvent((stored: unknown) =>
    stored === null ? undefined : schema.safeParse(stored).data,
  );

  useEffect(() => {
    let wanted = true;
    void runAction((database) => database.read((db) => readDraft(db, key))).then((stored) => {
      const value = parse(stored);
      if (wanted) setDraft((typed) => (typed.key === key ? typed : { key, value }));
    });
    return () => {
      wanted = false;
    };
  }, [key]);

  const set = useCallback(
    (value: Value | undefined) => {
      setDraft({ key, value });
      keep(key, value);
    },
    [key],
  );
  const discard = useCallback(() => set(undefined), [set]);

  const loaded = draft.key === key;
  return { loaded, value: loaded ? draft.value : undefined, set, discard };
}
