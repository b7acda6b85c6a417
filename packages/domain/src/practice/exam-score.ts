// A mock exam's clock, its outcome, and its scores by folder.

export interface ExamClock {
  msLeft: number;
  /** When that much was left, by the device's clock. */
  checkedAt: number;
}

/**
 * Negative once time is up. A device clock that goes back gives nothing: `msSinceCheck`, from a clock that
 * cannot be set, counts instead where it is more.
 */
export const timeLeft = ({ msLeft, checkedAt }: ExamClock, now: number, msSinceCheck = 0): number =>
  msLeft - Math.max(now - checkedAt, msSinceCheck);

export interface Points {
  earned: number;
  /** Of open answers that have no grade yet. */
  pending: number;
  possible: number;
}

/** Sums of thirds must not miss a pass mark by their rounding. */
const ROUNDING = 1e-9;
const percent = (points: number, possible: number) =>
  possible > 0 ? (100 * points) / possible + ROUNDING : 0;

/** To one decimal, and rounded down, so that a fail never shows the pass mark. */
export const percentOf = ({ earned, possible }: Points): number =>
  Math.floor(10 * percent(earned, possible)) / 10;

export type ExamOutcome = 'passed' | 'failed' | 'undecided';

export function examOutcome({ earned, pending, possible }: Points, passMark: number): ExamOutcome {
  if (percent(earned, possible) >= passMark) return 'passed';
  return percent(earned + pending, possible) >= passMark ? 'undecided' : 'failed';
}

export const sumPoints = (parts: readonly Points[]): Points =>
  parts.reduce(
    (sum, { earned, pending, possible }) => ({
      earned: sum.earned + earned,
      pending: sum.pending + pending,
      possible: sum.possible + possible,
    }),
    { earned: 0, pending: 0, possible: 0 },
  );

export interface Filed extends Points {
  /** Its bank, then its folders from the outermost. */
  path: readonly { id: number; name: string }[];
}

export interface FolderScore extends Points {
  /** The names that tell this folder from the others. */
  names: string[];
}

function groupedBy<Item>(items: readonly Item[], keyOf: (item: Item) => unknown): Item[][] {
  const groups = new Map<unknown, Item[]>();
  for (const item of items) groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  return [...groups.values()];
}

/** In each bank, by the first level of folders at which the questions part. */
export function scoresByFolder(questions: readonly Filed[]): FolderScore[] {
  const banks = groupedBy(questions, ({ path }) => path[0]?.id);
  return banks.flatMap((inBank) => {
    const shared = inBank[0]?.path ?? [];
    const parting = shared.findIndex(({ id }, depth) => inBank.some(({ path }) => path[depth]?.id !== id));
    const depth = parting < 0 ? shared.length : parting;
    return groupedBy(inBank, ({ path }) => path[depth]?.id).map((group) => {
      const [bank, ...folders] = group[0]?.path.slice(0, depth + 1).map(({ name }) => name) ?? [];
      const folder = folders.slice(-1);
      const names =
        bank !== undefined && (banks.length > 1 || folder.length === 0) ? [bank, ...folder] : folder;
      return { names, ...sumPoints(group) };
    });
  });
}
