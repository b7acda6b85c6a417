// Settles from the whole table how a column names the correct options.
import { byLetters, byNumbers, byText, samePicks, type Picks } from '../answers';
import type { AnswerStyle } from './table';

export const READ_AS: Record<AnswerStyle, (answer: string, options: string[]) => Picks> = {
  letters: byLetters,
  text: byText,
  fromOne: (answer, options) => byNumbers(answer, options, 1),
  fromZero: (answer, options) => byNumbers(answer, options, 0),
};
const STYLES = Object.keys(READ_AS) as AnswerStyle[];

/** A few typing slips do not outweigh the rest of the file; a real share of contrary rows does. */
const CLEAR_MAJORITY = 4;

/** The style that reads the most rows. Several come back when the rows cannot tell them apart and it matters. */
export function likelyStyles(rows: { answer: string; options: string[] }[]): AnswerStyle[] {
  const readings = STYLES.map((style) => {
    const picks = rows.map(({ answer, options }) => READ_AS[style](answer, options));
    return { style, picks, count: picks.filter(Boolean).length };
  });
  const best = readings.reduce((leader, reading) => (reading.count > leader.count ? reading : leader));
  const readOnlyBy = (one: Picks[], other: Picks[]) =>
    one.filter((picks, row) => picks && !other[row]).length;
  const rivals = readings.filter(
    ({ picks }) =>
      picks.some((pick, row) => pick && best.picks[row] && !samePicks(pick, best.picks[row])) &&
      readOnlyBy(picks, best.picks) * CLEAR_MAJORITY >= readOnlyBy(best.picks, picks),
  );
  return [best, ...rivals].map(({ style }) => style);
}
