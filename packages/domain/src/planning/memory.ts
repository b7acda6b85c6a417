// How well a question is remembered, by the FSRS model, from whether each answer was right.
import { computeDecayFactor, default_w, FSRSAlgorithm, Rating } from 'ts-fsrs';

/** One graded answer. `day` is a `dayNumber`, and a partial answer is not right. */
export type Review = readonly [day: number, right: boolean];

export interface Memory {
  /** The days that recall takes to fall to 90%. */
  stability: number;
  difficulty: number;
  /** When it was last answered, and how. */
  day: number;
  right: boolean;
}

/**
 * The ways in which a learner may differ from FSRS's average one, and by how many steps. A few hundred answers can
 * settle seven whole numbers, but not all 21 of its weights.
 */
export const TRAIT_RANGES = {
  forgetting: [-1, 6],
  afterFirstRight: [-4, 5],
  afterFirstWrong: [-1, 5],
  growth: [-6, 6],
  afterLapse: [-4, 3],
  sameDayDamping: [0, 5],
  repeatedMistakes: [0, 5],
} as const;
export type Trait = keyof typeof TRAIT_RANGES;

/** Steps from the average learner, who has none. */
export type Traits = Partial<Record<Trait, number>>;

function weightsOf(traits: Traits): number[] {
  const moves: Record<number, (weight: number) => number> = {
    0: (weight) => weight * 2 ** (traits.afterFirstWrong ?? 0),
    2: (weight) => weight * 2 ** (traits.afterFirstRight ?? 0),
    8: (weight) => weight + 0.25 * (traits.growth ?? 0),
    11: (weight) => weight * 1.4 ** (traits.afterLapse ?? 0),
    19: (weight) => weight + 0.08 * (traits.sameDayDamping ?? 0),
    20: (weight) => weight * 1.3 ** (traits.forgetting ?? 0),
  };
  return default_w.map((weight, index) => moves[index]?.(weight) ?? weight);
}

export class MemoryModel {
  private readonly fsrs: FSRSAlgorithm;
  private readonly curve: { decay: number; factor: number };
  /** FSRS takes a missed card to be learnt on the spot. An exam question often is not. */
  private readonly learntFromMistake: number;

  constructor(readonly traits: Traits = {}) {
    const weights = weightsOf(traits);
    this.fsrs = new FSRSAlgorithm({ w: weights });
    this.curve = computeDecayFactor(weights);
    this.learntFromMistake = 1 - 0.15 * (traits.repeatedMistakes ?? 0);
  }

  private retrievability({ stability, day: last }: Memory, day: number): number {
    return (1 + (this.curve.factor * Math.max(0, day - last)) / stability) ** this.curve.decay;
  }

  /** The chance of a right answer on a day. */
  recall(memory: Memory, day: number): number {
    return this.retrievability(memory, day) * (memory.right ? 1 : this.learntFromMistake);
  }

  /** How many times its stability a question rests, in days, before recall falls this far. */
  restUntil(recall: number): number {
    return (recall ** (1 / this.curve.decay) - 1) / this.curve.factor;
  }

  after(memory: Memory | null, day: number, right: boolean): Memory {
    // A flight west can date an answer before the one that it follows.
    const elapsed = memory ? Math.max(0, day - memory.day) : 0;
    const recall = memory ? this.retrievability(memory, day) : 1;
    const next = this.fsrs.next_state(memory, elapsed, right ? Rating.Good : Rating.Again, recall);
    return { stability: next.stability, difficulty: next.difficulty, day, right };
  }

  /** `history` runs from the oldest answer to the newest. Null for a question that has none. */
  memoryOf(history: readonly Review[]): Memory | null {
    return history.reduce<Memory | null>((memory, [day, right]) => this.after(memory, day, right), null);
  }
}
