// How well a question is remembered, by the FSRS model, from whether each answer was right.
import { computeDecayFactor, default_w, FSRSAlgorithm, Rating } from 'ts-fsrs';

/** One graded answer. `day` is a `dayNumber`, and a partial answer is not right. */
export type Review = readonly [day: number, right: boolean];

export interface Memory {
  /** The days that recall takes to fall to 90%. */
  stability: number;
  difficulty: number;
  /** When it was last answered. */
  day: number;
}

/**
 * The ways in which a learner may differ from FSRS's average one. Each moves one of its weights by a number of
 * steps: a few hundred answers can settle six whole numbers, but not all 21 weights.
 */
export const TRAITS = {
  forgetting: { weight: 20, least: -1, most: 6, move: (weight, steps) => weight * 1.3 ** steps },
  afterFirstRight: { weight: 2, least: -4, most: 5, move: (weight, steps) => weight * 2 ** steps },
  afterFirstWrong: { weight: 0, least: -1, most: 5, move: (weight, steps) => weight * 2 ** steps },
  growth: { weight: 8, least: -6, most: 6, move: (weight, steps) => weight + 0.25 * steps },
  afterLapse: { weight: 11, least: -4, most: 3, move: (weight, steps) => weight * 1.4 ** steps },
  sameDayGain: { weight: 19, least: 0, most: 5, move: (weight, steps) => weight + 0.08 * steps },
} satisfies Record<
  string,
  { weight: number; least: number; most: number; move: (weight: number, steps: number) => number }
>;
export type Trait = keyof typeof TRAITS;

/** Steps from the average learner, who has none. */
export type Traits = Partial<Record<Trait, number>>;

export class MemoryModel {
  private readonly fsrs: FSRSAlgorithm;
  private readonly curve: { decay: number; factor: number };

  constructor(readonly traits: Traits = {}) {
    const weights = default_w.map((average, index) => {
      const [name, trait] = Object.entries(TRAITS).find(([, { weight }]) => weight === index) ?? [];
      return trait?.move(average, traits[name as Trait] ?? 0) ?? average;
    });
    this.fsrs = new FSRSAlgorithm({ w: weights });
    this.curve = computeDecayFactor(weights);
  }

  /** The chance of a right answer on a day. */
  recall({ stability, day: last }: Memory, day: number): number {
    return (1 + (this.curve.factor * Math.max(0, day - last)) / stability) ** this.curve.decay;
  }

  /** How many times its stability a question rests, in days, before recall falls this far. */
  restUntil(recall: number): number {
    return (recall ** (1 / this.curve.decay) - 1) / this.curve.factor;
  }

  after(memory: Memory | null, day: number, right: boolean): Memory {
    // A flight west can date an answer before the one that it follows.
    const elapsed = memory ? Math.max(0, day - memory.day) : 0;
    const recall = memory ? this.recall(memory, day) : 1;
    const next = this.fsrs.next_state(memory, elapsed, right ? Rating.Good : Rating.Again, recall);
    return { stability: next.stability, difficulty: next.difficulty, day };
  }

  /** `history` runs from the oldest answer to the newest. Null for a question that has none. */
  memoryOf(history: readonly Review[]): Memory | null {
    return history.reduce<Memory | null>((memory, [day, right]) => this.after(memory, day, right), null);
  }
}
