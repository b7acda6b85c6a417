// Walks long lists in slices, so that the screen can draw and the learner can cancel between them.
import { type Checkpoint, ROWS_PER_SLICE } from '../found';

/** `cost` is how many lines' worth of work one item is. */
export type Each = <Item>(
  items: readonly Item[],
  visit: (item: Item, at: number) => void,
  cost?: number,
) => Promise<void>;

/** `walks` is about how many long lists there will be. Progress never goes back, whatever their real number. */
export function pacedBy(checkpoint: Checkpoint | undefined, walks: number): Each {
  let finished = 0;
  let work = ROWS_PER_SLICE;
  return async (items, visit, cost = 1) => {
    for (let at = 0; at < items.length; at++) {
      if ((work += cost) >= ROWS_PER_SLICE) {
        work = 0;
        await checkpoint?.(Math.min(1, (finished + at / items.length) / walks));
      }
      visit(items[at] as (typeof items)[number], at);
    }
    finished++;
  };
}
