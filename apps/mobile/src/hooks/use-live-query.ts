// Reads from the database, and reads again whenever a table that the query looked at changes.
import type { Reader } from '@aqb/storage';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';

import { useDatabase } from '../stores/database';
import { QueryWatcher, type Load } from './query-watcher';
import { useInView } from './use-in-view';

interface LiveQuery<Value> {
  /** Undefined until the first result. After `inputs` change, it is the old result until the new one is in. */
  data: Value | undefined;
  error: unknown;
  /** Whether the result for the current `inputs` is still to come. */
  loading: boolean;
  reload: () => void;
}

function useLatest<Value>(value: Value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}

function useWatcher<Value>(load: Load<Value>, inputs: readonly unknown[]) {
  const database = useDatabase((state) => state.database);
  const inView = useInView();
  const key = JSON.stringify(inputs);
  const latestLoad = useLatest(load);
  const watcher = useRef<QueryWatcher<Value>>(undefined);
  const [result, setResult] = useState<{ key?: string; data?: Value; error?: unknown }>({});

  // A layout effect, so that the old watcher stops in the same commit that brings the new query.
  useLayoutEffect(() => {
    if (!database) return;
    const started = new QueryWatcher<Value>(
      database,
      (db, previous) => latestLoad.current(db, previous),
      (outcome) => setResult({ key, ...outcome }),
    );
    watcher.current = started;
    return () => started.stop();
  }, [database, key, latestLoad]);
  useEffect(() => watcher.current?.setActive(inView), [database, key, inView]);

  const reload = useCallback(() => watcher.current?.reload(), []);
  const run = useCallback((other: Load<Value>) => watcher.current?.run(other), []);
  return {
    data: result.data,
    error: result.error,
    loading: result.key !== key,
    inputsKey: result.key,
    reload,
    run,
  };
}

/**
 * `useLiveQuery((db) => listBanks(db, workspaceId), [workspaceId])`. Inputs are compared as JSON, so a filter
 * object needs no memo. A screen that is out of view reads nothing until it returns.
 */
export function useLiveQuery<Value>(
  query: (db: Reader) => Promise<Value>,
  inputs: readonly unknown[],
): LiveQuery<Value> {
  return useWatcher<Value>((db) => query(db), inputs);
}

const PAGE_SIZE = 50;

interface Pages<Item> {
  items: Item[];
  hasMore: boolean;
}

/** The rows that follow `after`, which is the last row loaded, or the first rows when it is undefined. */
type PageQuery<Item> = (db: Reader, page: { after: Item | undefined; limit: number }) => Promise<Item[]>;

/** A live query that loads a page at a time, for `PagedList`. A change reloads as many rows as are loaded. */
export function usePagedQuery<Item>(query: PageQuery<Item>, inputs: readonly unknown[]) {
  const latestQuery = useLatest(query);
  const { data, run, ...state } = useWatcher<Pages<Item>>(async (db, loaded) => {
    const limit = Math.max(PAGE_SIZE, loaded?.items.length ?? 0);
    const items = await query(db, { after: undefined, limit });
    return { items, hasMore: items.length >= limit };
  }, inputs);

  /** Loads a page more, or all the rows that it takes to be a page past the one at `index`. */
  const loading = useCallback(
    (index: number): Load<Pages<Item>> =>
      async (db, loaded = { items: [], hasMore: true }) => {
        const limit = PAGE_SIZE + (index && index - loaded.items.length);
        if (!loaded.hasMore || limit < PAGE_SIZE) return loaded;
        const next = await latestQuery.current(db, { after: loaded.items.at(-1), limit });
        return { items: [...loaded.items, ...next], hasMore: next.length >= limit };
      },
    [latestQuery],
  );
  const loadNextPage = useMemo(() => loading(0), [loading]);
  const loadMore = useCallback(() => run(loadNextPage), [run, loadNextPage]);
  const loadUpTo = (index: number) => run(loading(index));

  return { ...state, items: data?.items, hasMore: data?.hasMore ?? false, loadMore, loadUpTo };
}
