// Finds the memory model that best predicts one learner's own answers.
import { type Memory, MemoryModel, type Review, type Trait, TRAIT_RANGES, type Traits } from './memory';

/** Awaited between slices of long work, so that the screen can draw. */
export type Pause = () => Promise<void> | void;

/** The model is fitted to the whole histories of the questions answered last, up to this many answers. */
export const MOST_ANSWERS_FITTED = 6_000;

const FEWEST_ANSWERS_FITTED = 25;
/** What one step from the average must gain in log likelihood. It keeps a few answers from moving the model far. */
const STEP_COST = 0.25;

/**
 * The last day whose answers the model is fitted to, given each earlier day's count, oldest first. It moves on only
 * when the answers have grown by a quarter or by 2,000, so that fitting is rare and every device picks the same day.
 */
export function lastDayFitted<Day>(days: readonly (readonly [day: Day, answers: number])[]): Day | undefined {
  let last: Day | undefined;
  let total = 0;
  let wanted = FEWEST_ANSWERS_FITTED;
  for (const [day, answers] of days) {
    total += answers;
    if (total < wanted) continue;
    last = day;
    wanted = total + Math.min(total / 4, 2_000);
  }
  return last;
}

/** How surprised a model is by the answers that came on a later day than the one before. */
function surpriseAt(model: MemoryModel, history: readonly Review[]): number {
  let surprise = 0;
  let memory: Memory | null = null;
  for (const [day, right] of history) {
    if (memory && day > memory.day) {
      const recall = model.recall(memory, day);
      // Anyone slips now and then, and guesses right.
      surprise -= Math.log(Math.max(0.01, right ? recall : 1 - recall));
    }
    memory = model.after(memory, day, right);
  }
  return surprise;
}

/** `histories` has the question answered last first. Each trait moves a step at a time for as long as that helps. */
export async function fitTraits(histories: readonly (readonly Review[])[], pause?: Pause): Promise<Traits> {
  let answers = 0;
  const fitted = histories.filter(({ length }) => length > 1 && (answers += length) <= MOST_ANSWERS_FITTED);
  const costOf = async (traits: Traits) => {
    await pause?.();
    const model = new MemoryModel(traits);
    const steps = Object.values(traits).reduce((sum, each) => sum + each * each, 0);
    return fitted.reduce((sum, history) => sum + surpriseAt(model, history), STEP_COST * steps);
  };

  let best: Traits = {};
  let leastCost = await costOf(best);
  for (let moved = true; moved;) {
    moved = false;
    for (const trait of Object.keys(TRAIT_RANGES) as Trait[]) {
      const [least, most] = TRAIT_RANGES[trait];
      const from = best[trait] ?? 0;
      for (const steps of [from + 1, from - 1]) {
        if (steps < least || steps > most) continue;
        const tried = { ...best, [trait]: steps };
        const cost = await costOf(tried);
        if (cost >= leastCost) continue;
        [best, leastCost, moved] = [tried, cost, true];
        break;
      }
    }
  }
  return best;
}
