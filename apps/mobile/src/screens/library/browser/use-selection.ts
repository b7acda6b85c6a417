// Which questions of a list are ticked: some by id, or all that match but for some.
import type { QuestionListing, QuestionSelection } from '@aqb/domain';
import { useState } from 'react';

/** What a bulk action works on. */
export interface Chosen {
  selection: QuestionSelection;
  count: number;
}

export interface BulkSheetProps {
  chosen: Chosen;
  /** The change was made, so selecting can end. */
  onDone: () => void;
  onClose: () => void;
}

interface Ticks {
  /** Whether `ids` are the exceptions to everything that matches. */
  all: boolean;
  ids: ReadonlySet<number>;
  /** The row last touched, where a range starts. */
  anchorId?: number;
  /** The next tap ends a range. */
  ranging?: boolean;
}

const NONE: Ticks = { all: false, ids: new Set() };

export function useSelection(listing: QuestionListing, total: number, rows: readonly { id: number }[] = []) {
  const [state, setState] = useState<{ listing: QuestionListing; ticks: Ticks }>();
  // Another filter or order starts afresh, so that no action reaches a question that the list does not show.
  if (state && state.listing !== listing) setState({ listing, ticks: NONE });
  const ticks = state?.ticks ?? NONE;
  const { all, ids, anchorId, ranging = false } = ticks;
  const set = (next: Ticks) => setState({ listing, ticks: next });
  const has = (id: number) => ids.has(id) !== all;

  function tick(touchedIds: readonly number[], ticked: boolean, lastId: number) {
    const next = new Set(ids);
    for (const id of touchedIds) {
      if (ticked === all) next.delete(id);
      else next.add(id);
    }
    set({ all, ids: next, anchorId: lastId });
  }

  /** Every row from the one last touched to this one follows the first. */
  function extendTo(id: number) {
    const ends = [anchorId, id].map((end) => rows.findIndex((row) => row.id === end));
    if (anchorId === undefined || ends.includes(-1)) return tick([id], true, id);
    const between = rows.slice(Math.min(...ends), Math.max(...ends) + 1);
    tick(
      between.map((row) => row.id),
      has(anchorId),
      id,
    );
  }

  // Ticked rows may have left the list since, by an undo or a sync.
  const listed = ids.size === 0 ? [] : rows.flatMap(({ id }) => (ids.has(id) ? id : []));
  const chosen: Chosen = all
    ? { selection: { filter: listing.filter, except: [...ids] }, count: total - listed.length }
    : { selection: { ids: listed }, count: listed.length };

  return {
    active: state !== undefined,
    chosen,
    ranging,
    canRange: anchorId !== undefined,
    has,
    extendTo,
    toggle: (id: number) => (ranging ? extendTo(id) : tick([id], !has(id), id)),
    switchRanging: () => set({ ...ticks, ranging: !ranging }),
    selectAll: () => set({ ...NONE, all: true }),
    selectNone: () => set(NONE),
    stop: () => setState(undefined),
  };
}

export type Selecting = ReturnType<typeof useSelection>;
