// Where a question stands in a list, and its neighbours, in an order that holds still while the learner steps.
import { keepingOrder, type QuestionListing } from '@aqb/domain';
import { listQuestionIds } from '@aqb/storage';
import { useMemo, useRef } from 'react';

import { useLiveQuery } from '../../../hooks/use-live-query';

export interface ListSteps {
  /** Counts from 0, and is -1 for a question that the list does not hold. */
  index: number;
  total: number;
  previous: number | undefined;
  next: number | undefined;
}

/**
 * Saving or answering a question would move it in a list that is sorted by edits or misses, so the order is that
 * of the first step. Another `round` takes it afresh. Undefined while nothing is open or the order is loading.
 */
export function useListSteps(
  listing: QuestionListing,
  openId: number | undefined,
  round = 0,
): ListSteps | undefined {
  const key = JSON.stringify([listing, round, openId === undefined]);
  const held = useRef<{ key: string; ids: number[] }>(undefined);
  const { data } = useLiveQuery(
    async (db) => {
      const listed = openId === undefined ? [] : await listQuestionIds(db, listing);
      const ids = held.current?.key === key ? keepingOrder(held.current.ids, listed, openId) : listed;
      held.current = { key, ids };
      // The open question keeps its place after it has left the list, but only until the next step.
      return { key, ids, leftId: listed.includes(openId ?? 0) ? undefined : openId };
    },
    [key],
  );
  return useMemo(() => {
    if (data?.key !== key || openId === undefined) return undefined;
    const ids =
      data.leftId && data.leftId !== openId ? data.ids.filter((id) => id !== data.leftId) : data.ids;
    const index = ids.indexOf(openId);
    return { index, total: ids.length, previous: ids[index - 1], next: ids[index + 1] };
  }, [data, key, openId]);
}
