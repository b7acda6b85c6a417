// Find and replace within a question.
import type { QuestionContent } from './content';

export const REPLACEABLE_PARTS = ['stem', 'options', 'answers', 'explanation'] as const;
export type ReplaceablePart = (typeof REPLACEABLE_PARTS)[number];

/** Both texts are taken as typed: no character in them has a special meaning. */
export interface Replacement {
  find: string;
  replaceWith: string;
  matchCase: boolean;
  wholeWords: boolean;
  parts: readonly ReplaceablePart[];
}

/** Letters of the scripts that put spaces between words. Chinese has none, so any run of it is a whole word. */
const LETTER = '[0-9A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u06ff\\u1e00-\\u1fff]';
const IS_LETTER = new RegExp(LETTER);
/** Captured, so that splitting on it leaves images at the odd places. */
const IMAGE = /(!\[[^\]\n]{0,200}\]\(media:[\w.]+\))/;

function patternOf({ find, matchCase, wholeWords }: Replacement): RegExp {
  const start = wholeWords && IS_LETTER.test(find.charAt(0)) ? `(?<!${LETTER})` : '';
  const end = wholeWords && IS_LETTER.test(find.slice(-1)) ? `(?!${LETTER})` : '';
  return new RegExp(start + find.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&') + end, matchCase ? 'g' : 'gi');
}

const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
const hasInnerCapital = (text: string) => text.slice(1) !== text.slice(1).toLowerCase();

/** The replacement in the case of what was found, unless its case is the point, as in `mRNA` or `ph` to `PH`. */
function inCaseOf(found: string, { find, replaceWith }: Replacement): string {
  if (found === find || hasInnerCapital(replaceWith) || find.toLowerCase() === replaceWith.toLowerCase())
    return replaceWith;
  if (found.length > 1 && found === found.toUpperCase()) return replaceWith.toUpperCase();
  if (found.charAt(0) === find.charAt(0)) return replaceWith;
  if (found === capitalized(found)) return capitalized(replaceWith);
  return replaceWith.charAt(0).toLowerCase() + replaceWith.slice(1);
}

/** Makes a function that gives a question's new content, or null where nothing changes. Images are left alone. */
export function replacer(replacement: Replacement): (content: QuestionContent) => QuestionContent | null {
  const { find, parts } = replacement;
  const pattern = patternOf(replacement);

  return (content) => {
    let changed = false;
    const within = (part: ReplaceablePart, text: string) => {
      if (find === '' || !parts.includes(part) || text.search(pattern) < 0) return text;
      const replaced = text
        .split(IMAGE)
        .map((piece, index) =>
          index % 2 === 0 ? piece.replace(pattern, (found) => inCaseOf(found, replacement)) : piece,
        )
        .join('');
      changed ||= replaced !== text;
      return replaced;
    };
    const after = {
      ...content,
      stem: within('stem', content.stem),
      options: content.options.map(({ key, text }) => ({ key, text: within('options', text) })),
      blanks: content.blanks.map((blank) => ({
        ...blank,
        accepted: blank.accepted.map((answer) => within('answers', answer)),
      })),
      referenceAnswer: within('answers', content.referenceAnswer),
      explanation: within('explanation', content.explanation),
    };
    return changed ? after : null;
  };
}
