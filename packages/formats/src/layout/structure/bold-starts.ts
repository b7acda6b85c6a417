// Finds, among questions of other kinds, those that are a bold line over a few bare lines, of which just one stands out.
import { isLoose, isWrapped, type Line, nearest } from '../lines/line';
import { BOLD, sharedLook } from '../lines/styled';
import { countOf } from '../tally';

const FEWEST_QUESTIONS = 5;
const MOST_OPTIONS = 6;

const isBare = (line: Line) => isLoose(line) && !line.opening && !line.form && !isWrapped(line);
const isBold = (line: Line) => Boolean(sharedLook(line) & BOLD);
const mayStart = (line: Line) => line.looks && !line.said && isBare(line) && isBold(line);

export function findBoldStarts(lines: readonly Line[]): void {
  const found = lines.flatMap((line, at) => {
    if (!mayStart(line)) return [];
    const end = nearest(lines, at, 1, (other) => !isBare(other) || isBold(other));
    const below = lines.slice(at + 1, Math.max(end, at));
    const next = lines[end];
    const areOptions = below.length > 1 && below.length <= MOST_OPTIONS && countOf(below, sharedLook) === 1;
    return areOptions && !next?.list ? { line, next } : [];
  });
  if (found.length < FEWEST_QUESTIONS) return;
  for (const { line, next } of found) {
    line.role = 'question';
    if (next && mayStart(next)) next.role = 'question';
  }
}
