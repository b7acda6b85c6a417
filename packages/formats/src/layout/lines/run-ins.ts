// Cuts a line where several things share it: options side by side, or an answer at the end of a question.
import type { Each } from '../pace';
import { sampleOf, shareOf } from '../tally';
import { fieldNamed } from '../words';
import { CIRCLED, circledValue, LETTERS, narrowed, positionsOf } from './alphabets';
import { type Line, partOf } from './line';
import { labelOf, openingOf } from './openings';
import { LITERAL, lookAt } from './styled';

const MOST_CUTS = 200;
const LETTER_MARK = new RegExp(
  `(?<=^|[^\\w(\\[À-ӿḀ-ỿ.'’/-]|[.。])[*@✓✔√]?(?:[(\\[]([${LETTERS}])[)\\]]|([${LETTERS}]) ?(?:[)、:]|\\.(?![A-Za-z]\\.))|([A-H])(?=[ \\u3400-\\u9fff]))|(?<=[a-z\\d%])([B-H])[.、]|\\(([A-H])\\)`,
  'g',
);
const NUMBER_MARK = new RegExp(
  `([${CIRCLED}])|(?<=[\\s;\\u3000-\\u9fff])(\\(?)(\\d{1,3})([)、]|\\.(?!\\d))`,
  'g',
);
const LABEL_MARK =
  /[【[](\p{L}{1,12})[】\]]|((?:正确|参考|标准|正確|我的)?答案[是为]?|(?:答案|试题)?解析|(?<=[\s?。])答) ?:|(?<=[\s(.?])(\p{Lu}\p{L}{2,12}(?: \p{L}{2,8})?) ?:/gu;
const SHORT_KEY = /^\s*\(?(?:\p{L}(?:[, ]{0,2}\p{Lu}){0,7}|[Tt]rue|[Ff]alse)\)?(?:[.)]|\s+\P{Ll}|$)/u;

interface Mark {
  at: number;
  positions: readonly number[];
  isCapital: boolean;
  /** A tab or several spaces stand before it. */
  isApart: boolean;
  /** It has no punctuation, or touches the word before. */
  isFaint: boolean;
}

function letterMarksIn(line: Line, text: string): Mark[] {
  const marks: Mark[] = [];
  for (const match of text.matchAll(LETTER_MARK)) {
    const { index: at } = match;
    const letter = match.slice(1).find(Boolean) ?? '';
    if (at < (line.opening?.end ?? 0) || lookAt(line, at) & LITERAL) continue;
    const isApart = /\t|\s\s|\u3000/.test(line.text.slice(Math.max(0, at - 2), at));
    marks.push({
      at,
      positions: positionsOf(letter),
      isCapital: letter !== letter.toLowerCase(),
      isApart,
      isFaint: Boolean(match[3] ?? match[4]),
    });
    if (marks.length === MOST_CUTS) break;
  }
  return marks;
}

/** The marks that count on from `position`. Of two that could come next, one that stands apart wins. */
function countingOn(marks: Mark[], position: number, isCapital: boolean, takesFaint: boolean): Mark[] {
  const chosen: Mark[] = [];
  for (;;) {
    const from = chosen.at(-1)?.at ?? -1;
    const fitting = marks.filter(
      (mark) =>
        mark.at > from + 1 &&
        mark.isCapital === isCapital &&
        mark.positions.includes(position + chosen.length + 1),
    );
    const next =
      fitting.find(({ isApart }) => isApart) ??
      fitting.find(({ isFaint }) => !isFaint) ??
      (takesFaint ? fitting[0] : undefined);
    if (!next) return chosen;
    chosen.push(next);
  }
}

const positionOpening = (line: Line | undefined): number | undefined =>
  line?.opening?.kind === 'letter' ? positionsOf(line.opening.written)[0] : undefined;

interface Above {
  wasCut: boolean;
  /** The position of the last option of the question before. */
  reach: number;
  /** That of the last option so far, and how many lines back it is. */
  position: number;
  distance: number;
}

function optionCuts(line: Line, text: string, below: Line | undefined, above: Above): number[] {
  const aboveWasCut = above.wasCut;
  const marks = letterMarksIn(line, text);
  if (marks.length === 0) return [];
  const [position, positionBelow] = [positionOpening(line), positionOpening(below)];
  const { opening } = line;
  if (opening?.kind === 'letter' && position !== undefined) {
    const isCapital = opening.family.startsWith('A');
    // Options in two columns count downwards.
    if (
      positionBelow === position + 1 ||
      (aboveWasCut && marks.every(({ positions }) => !positions.includes(position + 1)))
    ) {
      const beside = marks.filter(
        (mark) =>
          mark.isApart &&
          !mark.isFaint &&
          mark.isCapital === isCapital &&
          (mark.positions[0] ?? 0) > position + 1,
      );
      return beside.map(({ at }) => at);
    }
    const strict = countingOn(marks, position, isCapital, false);
    const loose = countingOn(marks, position, isCapital, true);
    const isWhole = (chain: Mark[]) =>
      position + chain.length >= 3 || positionBelow === position + chain.length + 1;
    const chain =
      loose.length > strict.length && isWhole(loose) && (position === 0 || aboveWasCut) ? loose : strict;
    if (opening.doubtful && !isWhole(chain))
      return optionCuts({ ...line, opening: undefined }, text, below, above);
    // "D. Robert E. Lee" is one option.
    const isSure =
      position === 0 ||
      position < above.reach ||
      aboveWasCut ||
      chain.length > 1 ||
      chain[0]?.isApart ||
      positionBelow === position + chain.length + 1 ||
      !/[a-z] $/i.test(text.slice(0, chain[0]?.at));
    return isSure ? chain.map(({ at }) => at) : [];
  }
  if (positionBelow === 0 && below?.opening?.kind === 'letter' && !below.opening.doubtful) return [];
  // The end of a wrapped option, and the next one.
  const [only] = marks;
  if (only?.isApart && !only.isFaint && !only.positions.includes(0) && !opening)
    return [only, ...countingOn(marks, only.positions[0] ?? 0, only.isCapital, false)].map(({ at }) => at);
  if (
    !opening &&
    above.distance < 3 &&
    marks.some(({ at }) => text.charAt(at + 1) === ')' || positionBelow === above.position + 2)
  ) {
    const chain = countingOn(marks, above.position, marks[0]?.isCapital ?? true, false);
    if (chain.length > 0 && positionBelow !== above.position + 1) return chain.map(({ at }) => at);
  }
  const chains = marks
    .filter(({ positions, isFaint }) => positions.includes(0) && !isFaint)
    .slice(-4)
    .map((first) => [
      first,
      ...countingOn(
        marks.filter(({ at }) => at > first.at),
        0,
        first.isCapital,
        false,
      ),
    ]);
  const best = chains.reduce((longest, chain) => (chain.length >= longest.length ? chain : longest), []);
  return best.length > 1 || (best.length === 1 && positionBelow === 1) ? best.map(({ at }) => at) : [];
}

/** `(1) one (2) two`, on a line that starts with the first of them, and circled numbers anywhere. */
function numberCuts(line: Line, text: string): number[] {
  const own =
    line.opening?.kind === 'number' && !line.opening.doubtful && !line.opening.name
      ? line.opening
      : undefined;
  const cuts: number[] = [];
  const circles: number[] = [];
  for (const match of text.matchAll(NUMBER_MARK)) {
    const [, circled, bracket, digits, stop] = match;
    const { index: at } = match;
    if (at === 0 || lookAt(line, at) & LITERAL || cuts.length + circles.length === MOST_CUTS) continue;
    const family = circled ? '①' : bracket ? '(#' : stop === ')' ? '#)' : '#.';
    const value = circled ? circledValue(circled) : Number(digits);
    const isApart = family !== '#.' || /\s\s|\t|[^\x00-\x7f]\s/.test(text.slice(at - 2, at));
    if (own?.family === family && value === own.value + cuts.length + 1 && isApart && at > own.end)
      cuts.push(at);
    else if (circled && value === circles.length + 1 && /\s/.test(text.charAt(at - 1))) circles.push(at);
  }
  return cuts.length > 0 || circles.length < 2 || line.opening?.kind === 'letter' ? cuts : circles;
}

function labelCuts(line: Line, text: string): number[] {
  const cuts: number[] = [];
  const own = line.label && fieldNamed(line.label.name);
  for (const match of text.matchAll(LABEL_MARK)) {
    const [written, bracketed, chinese, latin] = match;
    const words = (bracketed ?? chinese ?? latin ?? '').toLowerCase();
    const skipped = fieldNamed(words) || !latin ? 0 : words.indexOf(' ') + 1;
    const field = fieldNamed(words.slice(skipped));
    const at = match.index + skipped;
    if (
      !field ||
      at < (own ? (line.label?.end ?? 1) : 1) ||
      lookAt(line, at) & LITERAL ||
      cuts.length === MOST_CUTS
    )
      continue;
    const isInBrackets = text.charAt(at - 1) === '(' && text.endsWith(')');
    const followsAnswer = own === 'answer' || cuts.length > 0;
    const isAnswer =
      field === 'answer' &&
      (!latin ||
        isInBrackets ||
        at === line.opening?.end ||
        SHORT_KEY.test(text.slice(match.index + written.length, match.index + written.length + 30)));
    const explains = field === 'explanation' && (!latin || followsAnswer || at === line.opening?.end);
    if (
      (isAnswer && own !== 'explanation') ||
      explains ||
      (bracketed && field !== 'question' && followsAnswer) ||
      (field === 'response' && !latin)
    )
      cuts.push(isInBrackets ? at - 1 : at);
  }
  return cuts;
}

function readOpening(line: Line): Line {
  if (line.form || line.field) return line;
  line.opening = openingOf(line.text);
  line.label = labelOf(line.text);
  return line;
}

export async function readOpenings(lines: readonly Line[], each: Each): Promise<void> {
  // Word's second bullet is the letter o, which also starts lines of Spanish and Portuguese.
  const isLetterBullet = ({ text }: Line) => /^o\s/.test(text);
  const hasLetterBullets = shareOf(sampleOf(lines), isLetterBullet) > 0.1;
  await each(lines, (line) => {
    if (hasLetterBullets && isLetterBullet(line)) line.opening = { kind: 'bullet', end: 1, sign: '•' };
    else readOpening(line);
  });
}

function cutAt(line: Line, cuts: number[]): Line[] {
  if (cuts.length === 0) return [line];
  const head = partOf(line, 0, cuts[0]);
  const later = cuts.map((from, at): Line => {
    const part = partOf(line, from, cuts[at + 1]);
    const isBracketed = /^[(（][^()（）]+[:：][^()（）]*[)）]$/.test(part.text);
    return readOpening({
      ...(isBracketed ? partOf(part, 1, -1) : part),
      glue: /\s/.test(line.text.charAt(from - 1)) ? ' ' : '',
      role: 'text',
    });
  });
  return [readOpening({ ...line, text: head.text, looks: head.looks }), ...later];
}

export async function withRunInsCut(lines: readonly Line[], each: Each): Promise<Line[]> {
  const cut: Line[] = [];
  const above: Above = { wasCut: false, reach: 0, position: 0, distance: Infinity };
  await each(lines, (line, at) => {
    if (line.form || line.field || line.keys || line.headsKey || line.said === 'text')
      return void cut.push(line);
    const [head = line, ...labelled] = cutAt(line, labelCuts(line, narrowed(line.text)));
    const field = head.label && fieldNamed(head.label.name);
    const text = narrowed(head.text);
    const isItem =
      (head.opening?.kind === 'bullet' || (head.opening?.kind === 'letter' && head.opening.bullet)) &&
      lines[at + 1]?.opening?.kind === 'bullet';
    const mayList = !isItem && (!field || field === 'question' || field === 'options');
    const options = mayList
      ? optionCuts(
          head,
          text,
          lines.slice(at + 1, at + 4).find((next) => next.opening ?? next.label),
          above,
        )
      : [];
    const parts = cutAt(head, options.length > 0 || !mayList ? options : numberCuts(head, text));
    cut.push(...parts, ...labelled);
    above.wasCut = options.length > 0;
    above.distance += field || head.opening?.kind === 'number' ? Infinity : 1;
    for (const position of parts.map(positionOpening)) {
      if (position === 0 && above.position > 0) above.reach = above.position;
      if (position === 0 || position === above.position + 1) Object.assign(above, { position, distance: 0 });
    }
  });
  return cut;
}
