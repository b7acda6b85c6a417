// How a fill-in's blanks are matched, as one line of our CSV and Markdown: `any order; exact; usual; number ±0.5`.
import type { QuestionContent } from '@aqb/domain';

type Matching = Pick<QuestionContent, 'blanks' | 'anyOrder'>;

const ANY_ORDER = 'any order';

/** Empty when every blank is matched in the usual way, in order. */
export function writeMatching({ blanks, anyOrder }: Matching): string {
  const ways = blanks.some(({ match }) => match)
    ? blanks.map(({ match = 'usual', tolerance }) => (tolerance ? `${match} ±${tolerance}` : match))
    : [];
  return (anyOrder ? [ANY_ORDER, ...ways] : ways).join('; ');
}

export function withMatching<Question extends Matching>(question: Question, written: string): Question {
  if (!written.trim()) return question;
  const parts = written.split(';').map((part) => part.trim().toLowerCase());
  const ways = parts.filter((part) => part !== ANY_ORDER);
  const blanks = question.blanks.map((blank, at) => {
    const [match, margin] = (ways[at] ?? '').split(/\s*±\s*/);
    if (match !== 'exact' && match !== 'number') return blank;
    return { ...blank, match, ...(Number(margin) > 0 && { tolerance: Number(margin) }) };
  });
  return { ...question, blanks, ...(ways.length < parts.length && { anyOrder: true }) };
}
