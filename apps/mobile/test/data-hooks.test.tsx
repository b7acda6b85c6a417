// Live queries, paging and drafts, on real SQLite.
import { createWorkspace, listWorkspaces, readDraft, renameWorkspace, saveDraft } from '@aqb/storage';
import { sql } from '@aqb/storage/testing';
import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';

import { useDraft } from '../src/hooks/use-draft';
import { useLiveQuery, usePagedQuery } from '../src/hooks/use-live-query';
import { getDatabase } from '../src/stores/database';
import { openDatabase } from '../src/workflows/open-database';

beforeEach(openDatabase);

/** Runs a step, then waits for every read and write that it queued. */
async function settle(step = () => {}) {
  await act(async () => void (await step()));
  await act(() => getDatabase().read(async () => {}));
}
const write = (work) => settle(() => getDatabase().write(work));

test('a live query reads again only when one of its tables changes', async () => {
  const query = jest.fn(listWorkspaces);
  const { result } = renderHook(() => useLiveQuery(query, []));
  await settle();
  await write((tx) => saveDraft(tx, 'other', 'text'));
  expect(query).toHaveBeenCalledTimes(1);

  await write((tx) => createWorkspace(tx, 'Law'));
  expect(result.current.data).toHaveLength(2);
});

test('the old result shows while new inputs load, and a slow result for older inputs never does', async () => {
  let finishSlow;
  const slow = new Promise((resolve) => (finishSlow = resolve));
  const shown = new Set();
  const { result, rerender } = renderHook(
    (word) => {
      const query = useLiveQuery(async () => (word === 'slow' ? slow : word), [word]);
      shown.add(query.data);
      return query;
    },
    { initialProps: 'first' },
  );
  await settle();
  await act(async () => rerender('slow'));
  await act(async () => rerender('last'));
  expect(result.current).toMatchObject({ data: 'first', loading: true });

  await settle(() => finishSlow('slow'));
  expect([...shown]).toEqual([undefined, 'first', 'last']);
});

test('a screen that is out of view reads once, when it returns', async () => {
  const listeners = {};
  const navigation = {
    isFocused: () => true,
    addListener: (name, listener) => void (listeners[name] = listener),
  };
  const show = (focused) =>
    settle(() => {
      navigation.isFocused = () => focused;
      listeners[focused ? 'focus' : 'blur']();
    });
  const query = jest.fn(listWorkspaces);
  const wrapper = ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>;
  const { result } = renderHook(() => useLiveQuery(query, []), { wrapper });
  await settle();

  await show(false);
  await write((tx) => createWorkspace(tx, 'Law'));
  await write((tx) => createWorkspace(tx, 'Tax'));
  expect(query).toHaveBeenCalledTimes(1);
  await show(true);
  expect(query).toHaveBeenCalledTimes(2);
  expect(result.current.data).toHaveLength(3);
});

test('a failed query reports its error, and can be tried again', async () => {
  const query = jest.fn(listWorkspaces).mockRejectedValueOnce(new Error('disk I/O error'));
  const { result } = renderHook(() => useLiveQuery(query, []));
  await settle();
  expect(result.current.error.message).toBe('disk I/O error');
  await settle(result.current.reload);
  expect(result.current).toMatchObject({ error: undefined, data: [{ name: 'My studies' }] });
});

test('pages follow one another without a gap or a repeat, and a change keeps the rows loaded', async () => {
  await write(async (tx) => {
    for (let n = 2; n <= 120; n++) await createWorkspace(tx, `Course ${n}`);
  });
  const page = (db, { after, limit }) =>
    db.all(sql`SELECT id, name FROM workspaces WHERE id > ${after?.id ?? 0} ORDER BY id LIMIT ${limit}`);
  const { result } = renderHook(() => usePagedQuery(page, []));
  await settle();
  await settle(() => [result.current.loadMore(), result.current.loadMore()]);
  await write((tx) => renameWorkspace(tx, 70, 'Renamed'));
  expect(result.current.items).toHaveLength(100);
  expect(result.current.items[69].name).toBe('Renamed');

  await settle(result.current.loadMore);
  expect(result.current.items.map(({ id }) => id)).toEqual(
    Array.from({ length: 120 }, (_, index) => index + 1),
  );
  expect(result.current.hasMore).toBe(false);
});

test('a draft comes back in a form that mounts straight after typing, until it is discarded', async () => {
  const mount = () => renderHook(() => useDraft('stem', z.string()));
  const first = mount();
  await settle();
  act(() => ['W', 'Wh', 'Why'].forEach((text) => first.result.current.set(text)));
  first.unmount();

  const second = mount();
  await settle();
  expect(second.result.current).toMatchObject({ loaded: true, value: 'Why' });

  await settle(second.result.current.discard);
  expect(await getDatabase().read((db) => readDraft(db, 'stem'))).toBeNull();
});
