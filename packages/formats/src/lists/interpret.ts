// Decides what kind of question a block is, and what its answer is.
import { contentOf, foldAnswer, optionLetter } from '@aqb/domain';

import {
  byLetters,
  byNumbers,
  byText,
  choiceOf,
  disagreeing,
  kindNamed,
  letterThenText,
  NO_ANSWER,
  notAnOption,
  samePicks,
  optionsInStem,
  truthOf,
  unreadAnswer,
  withoutOptions,
} from '../answers';
import { found, type Attempted, type FoundQuestion } from '../found';
import { exact, splitFolder, splitTags } from '../name-lists';
import { continues, isAnswered, rawOf, type Block } from './block';
import type { Line } from './lines';
import { separateRunIns } from './run-ins';

export interface ListStyle {
  /** Our own export, where nothing is left to infer. */
  exported: boolean;
  /** The file lists accepted answers, not options, under each question. */
  bulletsAreAnswers: boolean;
  toMarkdown: (text: string) => string;
  toPlain: (text: string) => string;
}

const textOf = (lines: string[] = []) => lines.join('\n').trim();

const MARK_BEFORE = /^(?:\*(?![^*]*\*)(?=\s?[^\s*])|[✓✔√✅])\s*(?=\S)/;
const MARK_AFTER =
  /(?<=\S)(?: \*|(?<=[^*]{4})\*| ?[✓✔✅]\ufe0f?| [√]| ?[(（[](?:correct(?: answer)?|正确答案)[)）\]])$/i;
const KEY_IN_STEM =
  /（\s*([A-HＡ-Ｈ](?:[ ,，、]?[A-HＡ-Ｈ]){0,7})\s*）|(?<![A-Za-z])\(\s*([A-H](?:[ ,]?[A-H]){0,7})\s*\)(?=[.。]?$|[\u3400-\u9fff，。])/g;
const TRUTH_IN_STEM = /\s?[(（]\s*([^\s()（）]{1,5})\s*[)）][.。]?$/;
const BRACKETED_BLANK = /(?<=^|\s)\[([A-Za-z\u00c0-\uffff][^[\],\n]+(?:,[^[\]\n]+)?)\](?![([])/g;
const INLINE_EXPLANATION =
  /(?:[【[]解析[】\]][:：]?|解析[:：]|\bExplanation:|(?<=\s)(?=(?:PTS|DIF|REF):|我的答案))\s*/;

/** The stem's closing list of bullets or numbers, with wrapped lines rejoined, and the text after it. */
export function closingList({ stem }: Block): { head: Line[]; items: string[]; after: Line[] } | undefined {
  const first = stem.findIndex(({ kind }) => kind === 'bullet' || kind === 'numbered');
  if (first < 1) return undefined;
  const items: string[] = [];
  const after: Line[] = [];
  for (const [at, line] of stem.entries()) {
    if (at < first || line.kind === 'blank') continue;
    if (line.kind === stem[first]?.kind) items.push(line.text);
    else if (stem[at - 1]?.kind !== 'blank' && after.length === 0 && continues(stem[at - 1]?.raw ?? '', line))
      items.push(`${items.pop()} ${line.raw.trim()}`);
    else after.push(line);
  }
  return { head: stem.slice(0, first), items, after };
}

/** `B`, the option's text, or `B. because…`, whose remainder explains. */
function readAnswer(
  answer: string,
  options: string[],
  numbered: boolean,
): { picks: number[]; rest?: string } | undefined {
  const bare = answer.replace(/^\*\*(.+?)\*\*/, '$1');
  const picks =
    (numbered ? byNumbers(bare, options, 1) : null) ??
    byLetters(bare, options) ??
    byText(bare, options) ??
    byText(bare.replace(/[.。]$/, ''), options);
  if (picks) return { picks };
  const [firstLine = '', ...more] = bare.split('\n');
  const opening = more.length > 0 ? readAnswer(firstLine.trim(), options, numbered) : undefined;
  if (opening) return { picks: opening.picks, rest: textOf([opening.rest ?? '', ...more]) };
  const lettered = letterThenText(bare);
  // The remainder must not name another option, by its letter or by its text.
  if (
    !lettered ||
    !options[lettered.position] ||
    /^(?:and |or )?[B-H]\b/.test(lettered.rest) ||
    byText(lettered.rest, options)
  )
    return undefined;
  return { picks: [lettered.position], rest: lettered.rest };
}

function choice(
  written: string,
  block: Block,
  answers: string[],
  style: ListStyle,
  numbered = false,
): Attempted {
  const texts = block.options.map(({ lines }) => textOf(lines));
  const isStarred = (text: string) => MARK_BEFORE.test(text) || MARK_AFTER.test(text);
  const explicit = style.exported || block.options.some(({ marked }) => marked);
  // Beside a stated answer, a star that does not agree with it is part of the option, as in `*ptr`.
  const stated = answers[0] ? readAnswer(answers[0], texts, numbered)?.picks : undefined;
  let starred =
    explicit || texts.every(isStarred) ? [] : texts.flatMap((text, at) => (isStarred(text) ? [at] : []));
  if (stated && !samePicks(stated, starred)) starred = [];
  const options = texts.map((text, at) =>
    starred.includes(at) ? text.replace(MARK_BEFORE, '').replace(MARK_AFTER, '') : text,
  );
  const readings = [starred, block.options.flatMap(({ marked }, at) => (marked ? [at] : []))].filter(
    ({ length }) => length > 0,
  );

  let stem = written;
  const [inStem, ...others] = style.exported ? [] : written.matchAll(KEY_IN_STEM);
  const stemPicks = inStem && others.length === 0 ? byLetters(inStem[1] ?? inStem[2] ?? '', options) : null;
  if (stemPicks) {
    readings.push(stemPicks);
    stem = written.replace(KEY_IN_STEM, inStem?.[1] ? '（ ）' : '( )');
  }

  let problem: Attempted['problem'];
  const remarks: string[] = [];
  for (const answer of answers) {
    const read = readAnswer(answer, options, numbered);
    if (read) readings.push(read.picks);
    else problem = notAnOption(answer);
    // "AB" may be two options, or the one that says AB.
    if (read && read.picks.length > 1 && options.includes(answer)) readings.push([options.indexOf(answer)]);
    remarks.push(read ? (read.rest ?? '') : unreadAnswer(answer));
  }
  const [picks = null] = readings;
  if (!picks) problem ??= NO_ANSWER;
  if (!readings.every((reading) => samePicks(reading, picks))) problem ??= disagreeing(readings);
  const content = choiceOf(style.toMarkdown(stem), options.map(style.toMarkdown), problem ? null : picks);
  content.explanation = style.toMarkdown(textOf(remarks));
  return { content, problem };
}

/** With no answer given, a sentence may hold its own: `(True)` at the end, or `[word, other word]` inside. */
function answeredInStem(stem: string, block: Block, style: ListStyle): Attempted | undefined {
  const [ending = '', mark = ''] = TRUTH_IN_STEM.exec(stem.slice(-20)) ?? [];
  if (truthOf(mark, block.kind === 'trueFalse' || mark === '×') !== undefined) {
    return withoutOptions({ ...style, stem: stem.slice(0, -ending.length), answer: mark, kind: 'trueFalse' });
  }
  const isStatement =
    /[^?][.。]$/.test(stem) &&
    !/^(explain|describe|discuss|find|show|prove|write|name|give|state|list)\b/i.test(stem);
  const blanks = isStatement
    ? [...stem.matchAll(BRACKETED_BLANK)].map(([, words = '']) => ({
        accepted: words.split(',').map((word) => word.trim()),
      }))
    : [];
  if (blanks.length === 0) return undefined;
  return {
    content: contentOf('blank', { stem: style.toMarkdown(stem.replace(BRACKETED_BLANK, '___')), blanks }),
  };
}

/** `① one ② two`, which are statements in the stem unless the answer is one of the marks. */
function circledOptions(written: string, answer: string): { stem: string; options: string[] } | undefined {
  if (!/^[①-⑧]$/.test(answer)) return undefined;
  const [stem = '', ...options] = written.split(/[①-⑧]/).map((part) => part.trim());
  const inOrder = '①②③④⑤⑥⑦⑧'.startsWith(written.replace(/[^①-⑧]/g, ''));
  return inOrder && options.length > 1 ? { stem, options } : undefined;
}

/** Options on lines of their own with no punctuation to mark them, which only the answer shows to be options. */
function bareOptions(written: string, answer: string): { stem: string; options: string[] } | undefined {
  const [stem = '', ...lines] = written.split('\n').map((line) => line.trim());
  if (lines.length < 2 || lines.includes('')) return undefined;
  if (lines.every((line, at) => line.startsWith(`${optionLetter(at)} `))) {
    return { stem, options: lines.map((line) => line.slice(2).trim()) };
  }
  return /[?？.:]$/.test(stem) && lines.includes(answer) ? { stem, options: lines } : undefined;
}

function contentIn(
  block: Block,
  answers: string[],
  style: ListStyle,
  setAside: (lines: Line[]) => void,
): Attempted {
  const stem = textOf(rawOf(block.stem));
  const [answer = ''] = answers;
  const open = (asked: string, reference: string) =>
    withoutOptions({ ...style, stem: asked, answer: reference, kind: block.kind });
  if (block.loneSubItem && block.opening && !isAnswered(block))
    return open(stem, textOf(block.options[0]?.lines));
  if (block.options.length > 0) return choice(stem, block, answers, style);
  if (block.fields.blanks)
    return {
      content: contentOf('blank', {
        stem: style.toMarkdown(stem),
        blanks: exact.readBlanks(textOf(block.fields.blanks)),
      }),
    };
  if (style.exported) return { content: contentOf('open', { stem, referenceAnswer: answer }) };

  const asOptions = (texts: string[]) => ({
    ...block,
    options: texts.map((text) => ({ lines: [text], marked: false })),
  });
  const inline = optionsInStem(stem, answer) ?? bareOptions(stem, answer);
  if (inline) return choice(inline.stem, asOptions(inline.options), answers, style);

  const circled = circledOptions(stem, answer);
  if (circled) return choice(circled.stem, asOptions(circled.options), answers, style, true);

  const list = closingList(block);
  if (list) {
    const asked = textOf(rawOf(list.head));
    const numbered = block.stem[list.head.length]?.kind === 'numbered';
    const picked = choice(asked, asOptions(list.items), answers, style, numbered);
    if (!answer && !numbered && style.bulletsAreAnswers) {
      setAside(list.after);
      const reference = list.items
        .map((item) => (list.items.length > 1 ? '- ' : '') + style.toMarkdown(item))
        .join('\n');
      return { content: contentOf('open', { stem: style.toMarkdown(asked), referenceAnswer: reference }) };
    }
    if (list.items.length > 1 && (!picked.problem || (!answer && !numbered))) {
      setAside(list.after);
      return picked;
    }
  }
  if (answers.some((other) => foldAnswer(other) !== foldAnswer(answer))) {
    return { ...open(stem, answers.join('\n')), problem: { code: 'differentAnswers', answers } };
  }
  const attempted = (answer ? undefined : answeredInStem(stem, block, style)) ?? open(stem, answer);
  const lostItsOptions =
    attempted.content.type === 'open' && /^[A-H]$/.test(answer) && stem.split('\n').length > 2;
  return lostItsOptions ? { ...attempted, problem: notAnOption(answer) } : attempted;
}

export function interpret(block: Block, style: ListStyle, setAside: (lines: Line[]) => void): FoundQuestion {
  if (!style.exported) separateRunIns(block);
  const { fields } = block;
  block.kind = kindNamed(textOf(fields.type)) ?? block.kind;
  const notes = [textOf(fields.explanation), block.opening?.reference ?? ''];
  const answers = [textOf(fields.answer), ...block.keyed].filter(Boolean).map((written) => {
    const [answer = '', ...explanation] = style.exported ? [written] : written.split(INLINE_EXPLANATION);
    notes.unshift(...explanation);
    return answer.trim();
  });
  let attempted = contentIn(block, answers, style, setAside);
  // A worked solution with no separate answer is the reference answer.
  if (attempted.problem === NO_ANSWER && attempted.content.type === 'open' && block.solved) {
    attempted = { content: { ...attempted.content, referenceAnswer: style.toMarkdown(notes.shift() ?? '') } };
  }
  const { content } = attempted;
  content.explanation = [content.explanation, ...notes.map(style.toMarkdown)].filter(Boolean).join('\n\n');
  const [tags, folder] = [textOf(fields.tags), textOf(fields.folder)];
  const result: Attempted = {
    content,
    problem: block.problem ? { code: 'reported', text: block.problem } : attempted.problem,
  };
  return style.exported
    ? found(block.line, result, exact.readTags(tags), exact.readFolder(folder))
    : found(block.line, result, splitTags(tags), splitFolder(folder));
}
