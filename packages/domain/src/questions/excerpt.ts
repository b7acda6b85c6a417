// What a list shows of a question: its stem and one more line, with what was searched for marked.
import { foldForSearch } from '../folding';
import { keyAsMarkdown } from '../practice/blanks/marking';
import { summarizeRichText, toPlainText, toReadableText } from '../rich-text';
import { optionLetter, type QuestionContent } from './content';

export interface TextRun {
  text: string;
  matched: boolean;
}

export interface QuestionExcerpt {
  stem: TextRun[];
  /** The answer, or the field that holds a match which the stem does not show. */
  detail: { label: string; runs: TextRun[] } | null;
}

/** A character with the accents and voicing marks that fold together with it. */
const CLUSTER = /\s+|[^][\u0300-\u036f\u1160-\u11ff\u3099\u309a\uff9e\uff9f]*/gu;
const EXCERPT_LENGTH = 200;
/** A first match later than this could be cut off on a phone, so the excerpt starts near it. */
const LATEST_START = 40;
const LEAD_IN = 20;

/** Splits text where the folded `terms` occur in it. */
export function markMatches(text: string, terms: readonly string[]): TextRun[] {
  const clusters = text.match(CLUSTER) ?? [];
  const foldedClusters = clusters.map((cluster) => (/^\s/.test(cluster) ? ' ' : foldForSearch(cluster)));
  const folded = foldedClusters.join('');
  const hits = new Uint8Array(folded.length);
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      hits.fill(1, at, at + term.length);
    }
  }
  const runs: TextRun[] = [];
  let offset = 0;
  clusters.forEach((cluster, index) => {
    const end = offset + (foldedClusters[index]?.length ?? 0);
    const matched = hits.subarray(offset, end).includes(1);
    const last = runs.at(-1);
    if (last?.matched === matched) last.text += cluster;
    else runs.push({ text: cluster, matched });
    offset = end;
  });
  return runs;
}

const termsIn = (text: string, terms: readonly string[]) => {
  const folded = foldForSearch(text);
  return terms.filter((term) => folded.includes(term));
};

function lineOf(markdown: string, wanted: readonly string[]): TextRun[] {
  const plain = wanted.length > 0 ? toPlainText(markdown) : '';
  const terms = termsIn(plain, wanted);
  if (terms.length === 0) return [{ text: summarizeRichText(markdown, EXCERPT_LENGTH), matched: false }];

  // A formula is shown as it was typed only when the match lies in its source, such as `\frac`.
  const readable = toReadableText(markdown);
  const text = termsIn(readable, terms).length === terms.length ? readable : plain;
  const runs = markMatches(text.replace(/\s+/g, ' ').trim(), terms);
  const [first] = runs;
  if (first && !first.matched && first.text.length > LATEST_START) {
    first.text = `…${first.text.slice(-LEAD_IN).replace(/^\w*\s|^[\udc00-\udfff]/, '')}`;
  }
  let room = EXCERPT_LENGTH;
  return runs.flatMap((run) => {
    const kept = run.text.slice(0, Math.max(0, room));
    room -= run.text.length;
    return kept ? { ...run, text: kept } : [];
  });
}

function answerOf({ type, options, correctKeys, blanks, referenceAnswer }: QuestionContent): string {
  if (type === 'open') return referenceAnswer;
  if (type === 'blank')
    return blanks.map(({ accepted }) => accepted.map(keyAsMarkdown).join(' / ')).join('; ');
  return options.flatMap(({ key, text }) => (correctKeys.includes(key) ? text : [])).join('; ');
}

/** `wanted` are the folded terms of a search, if there is one. */
export function excerptOf(
  content: QuestionContent,
  wanted: readonly string[] = [],
  { withAnswer } = { withAnswer: true },
): QuestionExcerpt {
  const stem = lineOf(content.stem, wanted);
  const inStem = wanted.length > 0 ? termsIn(toPlainText(content.stem), wanted) : [];
  const missing = wanted.filter((term) => !inStem.includes(term));
  const answer = { label: 'Answer', markdown: answerOf(content) };
  const options = content.options.map(({ text }, index) => ({
    label: `Option ${optionLetter(index)}`,
    markdown: text,
  }));
  const explanation = { label: 'Explanation', markdown: content.explanation };
  const holdsMissing = ({ markdown }: typeof answer) => termsIn(toPlainText(markdown), missing).length > 0;
  const shown = withAnswer ? [answer, ...options, explanation] : options;
  const field = (missing.length > 0 && shown.find(holdsMissing)) || (withAnswer && answer);
  return { stem, detail: field ? { label: field.label, runs: lineOf(field.markdown, wanted) } : null };
}
