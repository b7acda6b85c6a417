// Follows a stem's gaps through an edit, so that each keeps its answers.
import { LIMITS } from '../limits';
import { blankMarks } from '../rich-text/atoms';

/** Enough to tell two clauses apart, and it bounds the time. */
const CONTEXT = 200;

function sharedRun(one: string, from: number, other: string, otherFrom: number, step: 1 | -1): number {
  let run = 0;
  while (run < CONTEXT && one[from + run * step] === other[otherFrom + run * step]) {
    // The start or end of both stems counts as one character.
    if (one[from + run++ * step] === undefined) break;
  }
  return run;
}

/** For each gap of `after`, which gap of `before` it is, going by the words around it. Undefined for a new one. */
export function followGaps(before: string, after: string): (number | undefined)[] {
  const [oldMarks, marks] = [blankMarks(before), blankMarks(after)];
  const oldPieces = before.split(/_{3,}/);
  const changedPieces = after.split(/_{3,}/).filter((piece, index) => piece !== oldPieces[index]).length;
  const onlyTyped = oldMarks.length === marks.length && changedPieces <= 1;
  if (onlyTyped || Math.max(oldMarks.length, marks.length) > LIMITS.blanks)
    return marks.map((_, index) => (index < oldMarks.length ? index : undefined));

  const pairs = oldMarks
    .flatMap((old, from) =>
      marks.map(({ start, end }, to) => ({
        from,
        to,
        shared:
          sharedRun(before, old.start - 1, after, start - 1, -1) + sharedRun(before, old.end, after, end, 1),
      })),
    )
    .sort((a, b) => b.shared - a.shared || Math.abs(a.from - a.to) - Math.abs(b.from - b.to));
  const origins: (number | undefined)[] = marks.map(() => undefined);
  const taken = new Set<number>();
  for (const { from, to } of pairs) {
    if (origins[to] !== undefined || taken.has(from)) continue;
    origins[to] = from;
    taken.add(from);
  }
  return origins;
}
