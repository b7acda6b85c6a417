// Tells the entries of a key from questions, and gives each answer to the question with its number.
import { foldAnswer } from '@aqb/domain';

import { asks, type Line, partOf } from '../lines/line';
import type { Each } from '../pace';
import { isBareKey } from '../structure/key-lines';
import { countOf, shareOf } from '../tally';
import { type Entry, textOf } from './entry';
import type { Part } from './gather';

const LEADING_KEY = /^[(（]?(?:[A-H]{1,8}|[a-h])(?:[)）.:：、，,。]|\s[-–—]|\s?[【(（\n]|$)/;
/** How many lists of questions ahead a key's list is looked for. */
const SEARCHED_RUNS = 50;

export interface KeyEntry {
  number?: number;
  lines: Line[];
  answers: Line[][];
  explanation: Line[];
  isSolved?: boolean;
  tags?: string[];
  /** The question over again, with its answer. */
  twin?: Entry;
  /** The text just above it, which may name a version of the paper. */
  title: string;
}

const isAnswered = ({ answers, isSolved }: Entry) => isSolved || answers.some((lines) => textOf(lines));
const openingOf = ({ stem }: Entry) => foldAnswer(textOf(stem).slice(0, 40));

function keyEntryOf(entry: Entry, title: string): KeyEntry {
  const { number, lines, stem, answers, isSolved, tags } = entry;
  const discussed = entry.options.flatMap(({ head, lines: own }) => [head, ...own.slice(1)]);
  const isLabelled = answers.length > 0;
  const explanation = [...(isLabelled ? stem : []), ...discussed, ...entry.after, ...entry.explanation];
  return {
    number,
    lines,
    answers: isLabelled ? answers : [stem],
    explanation,
    isSolved: isSolved || stem.length === 0,
    tags,
    title,
  };
}

function keyEntriesOf({ line, items }: Part & { kind: 'keys' }, title: string): KeyEntry[] {
  return items.map(({ number, answer }) => ({
    number,
    lines: [line],
    answers: [[{ ...partOf(line, 0, 0), text: answer }]],
    explanation: [],
    title,
  }));
}

const titleOf = (part: Part) =>
  part.kind === 'heading'
    ? part.line.text
    : part.kind === 'stray'
      ? (part.lines.at(-1)?.text ?? '')
      : undefined;

/** Every entry of a file that is a key. */
export function keyOfParts(parts: readonly Part[]): KeyEntry[] {
  let title = '';
  return parts.flatMap((part) => {
    title = titleOf(part) ?? title;
    if (part.kind === 'keys') return keyEntriesOf(part, title);
    if (part.kind !== 'entry') return [];
    const repeats =
      part.entry.options.length > 1 &&
      !LEADING_KEY.test(textOf(part.entry.stem)) &&
      part.entry.stem.length > 0;
    return { ...keyEntryOf(part.entry, title), twin: repeats ? part.entry : undefined };
  });
}

/** A list ends where one of its numbers comes again. Keys in columns do not count straight up. */
function runsOf<Item extends { number?: number }>(items: readonly Item[], mayRepeat: boolean): Item[][] {
  const runs: Item[][] = [];
  let seen = new Set<number | undefined>();
  for (const [at, item] of items.entries()) {
    const isSlip = mayRepeat && item.number !== 1 && item.number === items[at - 1]?.number;
    if (runs.length === 0 || (item.number !== undefined && seen.has(item.number) && !isSlip)) {
      runs.push([]);
      seen = new Set();
    }
    seen.add(item.number);
    runs.at(-1)?.push(item);
  }
  return runs;
}

type Pairs = [Entry, KeyEntry][];

/** Without numbers, only the same count on both sides will do. */
function pairsOf(questions: readonly Entry[], keys: readonly KeyEntry[]): Pairs {
  if (
    keys.some(({ number }) => number === undefined) ||
    questions.every(({ number }) => number === undefined)
  ) {
    const open =
      questions.length === keys.length ? questions : questions.filter((entry) => !isAnswered(entry));
    return open.length === keys.length ? keys.map((key, at) => [open[at] as Entry, key]) : [];
  }
  const byNumber = new Map<number | undefined, Entry | undefined>();
  for (const [at, entry] of questions.entries()) {
    // A number that is typed twice stands for the one that its neighbours leave out.
    const [before = NaN, after = NaN] = [questions[at - 1]?.number, questions[at + 1]?.number];
    const number = after - before === 2 ? before + 1 : entry.number;
    byNumber.set(number, byNumber.has(number) ? undefined : entry);
  }
  return keys.flatMap((key): Pairs => {
    const entry = byNumber.get(key.number);
    return entry ? [[entry, key]] : [];
  });
}

/** From 0 to 1: how far the numbers coincide, and letters meet options. */
function fitOf(questions: readonly Entry[], keys: readonly KeyEntry[]): number {
  const pairs = pairsOf(questions, keys);
  const suits = ([entry, key]: Pairs[number]) => {
    const isLetter = /^[(（]?[A-Ha-h]{1,8}(?![\p{L}\d])/u.test(textOf(key.answers[0] ?? []));
    return entry.options.length > 0 ? isLetter || key.twin : !isLetter || entry.stem.length > 1;
  };
  return (pairs.length / Math.max(questions.length, keys.length)) * (0.6 + 0.4 * shareOf(pairs, suits));
}

const wordsIn = (text: string): string[] =>
  text.toLowerCase().match(/\p{L}+ ?\d+|\p{L} ?卷|\p{L}{4,}|\p{L}+ \p{L}\b/gu) ?? [];

/** Of the keys to several versions of a paper, the one whose title the paper repeats. */
function versionFor(versions: readonly KeyEntry[][], paperText: () => string): KeyEntry[] | undefined {
  const titles = versions.map(([first]) => wordsIn(first?.title ?? ''));
  const own = new Set(wordsIn(paperText()));
  const scores = titles.map((words) =>
    countOf(words, (word) => own.has(word) && !titles.every((others) => others.includes(word))),
  );
  const best = Math.max(...scores);
  return best > 0 && countOf(scores, (score) => score === best) === 1
    ? versions[scores.indexOf(best)]
    : undefined;
}

function pairRuns(questions: readonly Entry[], keys: readonly KeyEntry[], paperText: () => string): Pairs {
  const [asked, keyed] = [runsOf(questions, true), runsOf(keys, false)];
  const fitsInOrder =
    asked.length === keyed.length &&
    keyed.every((run, at) => fitOf(asked[at] ?? [], run) > (asked.length > 1 ? 0.45 : 0));
  if (fitsInOrder) return keyed.flatMap((run, at) => pairsOf(asked[at] ?? [], run));

  const pairs: Pairs[] = [];
  for (let at = 0, from = 0; at < keyed.length;) {
    const run = keyed[at] ?? [];
    const fits = asked.slice(from, from + SEARCHED_RUNS).map((each) => fitOf(each, run));
    const best = Math.max(0, ...fits);
    const places = fits.flatMap((fit, step) => (fit > 0.45 && fit > best - 0.01 ? from + step : []));
    const target = asked[places[0] ?? -1];
    const rivals = target
      ? keyed.slice(at, at + SEARCHED_RUNS).filter((other) => fitOf(target, other) > best - 0.01)
      : [];
    if (target && places.length === rivals.length) pairs.push(pairsOf(target, run));
    else if (target && places.length === 1) {
      // One paper and several keys: a short key and a long one agree, and the keys of other versions do not.
      const version = versionFor(rivals, paperText);
      pairs.push(...(version ? [version] : rivals).map((each) => pairsOf(target, each)));
    }
    from = target && places.length <= rivals.length ? (places[0] ?? from) + 1 : from;
    at++;
  }
  return pairs.flat();
}

/** Gives back the entries of the key that answer no question. */
export function applyKey(
  questions: readonly Entry[],
  keys: readonly KeyEntry[],
  paperText: () => string,
): KeyEntry[] {
  const pairs = keys.length > 0 ? pairRuns(questions, keys, paperText) : [];
  for (const [entry, key] of pairs) {
    const { twin } = key;
    if (twin && openingOf(twin) === openingOf(entry))
      Object.assign(entry, {
        stem: twin.stem,
        options: twin.options,
        answers: twin.answers,
        explanation: twin.explanation,
        after: twin.after,
        isSolved: twin.isSolved,
      });
    else if (!twin) {
      entry.answers = [...entry.answers, ...key.answers];
      entry.explanation = [...entry.explanation, ...key.explanation];
      entry.isSolved ||= key.isSolved;
      entry.tags.push(...(key.tags ?? []));
    }
    for (const line of key.lines) if (line.role === 'question') line.role = 'answer';
  }
  const used = new Set(pairs.map(([, key]) => key));
  return keys.filter((key) => !used.has(key));
}

/** Applies the keys inside a file, each to the questions since the key before. Gives the questions and the stray text. */
export async function separateKeys(parts: readonly Part[], paperText: () => string, each: Each) {
  const entries: Entry[] = [];
  const stray: Line[][] = [];
  let waiting: Entry[] = [];
  let numbers = new Map<number | undefined, Entry>();
  let keys: KeyEntry[] = [];
  let isUnderHeading = false;
  let title = '';

  function finishKey(): void {
    if (keys.length === 0) return;
    stray.push([...new Set(applyKey(waiting, keys, paperText).flatMap(({ lines }) => lines))]);
    [waiting, keys, numbers, isUnderHeading] = [[], [], new Map(), false];
  }
  function asKey(entry: Entry): KeyEntry | undefined {
    const asked = entry.number === undefined ? undefined : numbers.get(entry.number);
    if (!asked || entry.lines[0]?.said) return undefined;
    const stem = textOf(entry.stem);
    if (
      stem &&
      !isAnswered(asked) &&
      (isUnderHeading || isAnswered(entry)) &&
      openingOf(entry) === openingOf(asked) &&
      textOf(entry.options[0]?.lines ?? []) === textOf(asked.options[0]?.lines ?? [])
    )
      return { ...keyEntryOf(entry, title), twin: entry };
    const givesKey = stem
      ? isBareKey(stem) ||
        (LEADING_KEY.test(stem) &&
          (isUnderHeading || (asked.options.length > 0 && entry.options.length === 0)))
      : isAnswered(entry) || entry.explanation.length > 0;
    const isWorked =
      isUnderHeading &&
      entry.options.length === 0 &&
      (keys.length < waiting.length || entry.number === (keys.at(-1)?.number ?? NaN) + 1) &&
      !asks(stem.split('\n', 1)[0] ?? '');
    return givesKey || isWorked ? keyEntryOf(entry, title) : undefined;
  }

  await each(parts, (part) => {
    title = titleOf(part) ?? title;
    if (part.kind === 'heading') isUnderHeading ||= part.line.headsKey === true;
    else if (part.kind === 'stray') stray.push(part.lines);
    else if (part.kind === 'keys') keys.push(...keyEntriesOf(part, title));
    else {
      const key = asKey(part.entry);
      if (key) return void keys.push(key);
      finishKey();
      isUnderHeading = false;
      entries.push(part.entry);
      waiting.push(part.entry);
      numbers.set(part.entry.number, part.entry);
    }
  });
  finishKey();
  return { entries, stray };
}
