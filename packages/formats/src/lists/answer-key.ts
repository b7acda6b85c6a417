// An answer key: numbered answers listed after the questions that they belong to.
import { isAnswered, type Block } from './block';
import type { Line } from './lines';
import { opensQuestion } from './neighbours';

interface KeyEntry {
  number: number;
  answer: string[];
  explanation?: string[];
  source: Line;
}

const RANGE = /(\d{1,6}) ?[-–—~～]{1,2} ?(\d{1,6}) ?[.:：、]? ?([A-H√×TF](?:[ ,]?[A-H√×TF])*)/g;
const SHORT_ENTRY =
  /(\d{1,6}) ?[.)）:：、．\-–]? ?([A-H]{1,8}|[a-h]|True|False|[TF√×对错]|正确|错误)(?![A-Za-z])/g;

/** A row of numbers over a row of letters, as a table pastes. */
const KEY_TABLE =
  /^(?:题号|題號|question|no\.)[ \t]+(\d[\d \t]*)\n(?:答案|answer)[ \t]+([A-H√×][A-H√× \t]*)$/gim;

/** Rewrites each such table as a line of entries, and keeps the count of lines. */
export const withKeyTablesAsLines = (text: string): string =>
  text.replace(KEY_TABLE, (table, top: string, bottom: string) => {
    const [numbers = [], answers = []] = [top, bottom].map((row) => row.trim().split(/\s+/));
    if (numbers.length !== answers.length) return table;
    return `${numbers.map((number, at) => `${number}.${answers[at]}`).join(' ')}\n`;
  });

export const isBareAnswer = (line?: Line): boolean => line?.kind === 'text' && /^[A-H]{1,8}$/.test(line.text);

/** Letters with no numbers pair off only when there is one for each question. */
function applyBareKey(lines: Line[], from: number, blocks: Block[]) {
  let end = from;
  while (isBareAnswer(lines[end]) || lines[end]?.kind === 'blank') end++;
  const answers = lines.slice(from, end).filter(isBareAnswer);
  if (answers.length !== blocks.length) return { end, unplaced: answers };
  answers.forEach(({ text }, at) => blocks[at]?.keyed.push(text));
  return { end, unplaced: [] };
}

const coveredBy = (pattern: RegExp, text: string) =>
  text.length < 5_000 && /^\d/.test(text) && /^[\s,;，；。.|]*$/.test(text.replace(pattern, ''));

/** The entries of a line that holds nothing else: `1. B`, `1.A 2.C` or `1-5 ABCDA`. */
export function shortEntries(source: Line): KeyEntry[] {
  const text =
    source.kind === 'label' && source.label === 'answer'
      ? source.text
      : source.raw.trim().replace(/^[一二三四五六七八九十]、\s*/, '');
  if (coveredBy(RANGE, text)) {
    return [...text.matchAll(RANGE)].flatMap(([, from, to, run = '']) => {
      const count = Number(to) - Number(from) + 1;
      const answers = [run.split(/[ ,]/), [...run.replace(/[ ,]/g, '')]].find(
        ({ length }) => length === count,
      );
      return answers?.map((answer, at) => ({ number: Number(from) + at, answer: [answer], source })) ?? [];
    });
  }
  if (!coveredBy(SHORT_ENTRY, text)) return [];
  return [...text.matchAll(SHORT_ENTRY)].map(([, number, answer = '']) => ({
    number: Number(number),
    answer: [answer],
    source,
  }));
}

function grouped<Item>(
  items: Item[],
  numberOf: (item: Item) => number | undefined,
): Map<number | undefined, Item[]> {
  const groups = new Map<number | undefined, Item[]>();
  for (const item of items) {
    const group = groups.get(numberOf(item));
    if (group) group.push(item);
    else groups.set(numberOf(item), [item]);
  }
  return groups;
}

/**
 * Reads the key that starts at `from` and hands its answers to `blocks`.
 * Returns where the key ends, and the lines that it could not place.
 */
export function applyKey(lines: Line[], from: number, blocks: Block[]) {
  if (isBareAnswer(lines[lines[from]?.kind === 'blank' ? from + 1 : from]))
    return applyBareKey(lines, from, blocks);
  const numbered = blocks.some(({ opening }) => opening?.number !== undefined);
  const places = new Map(blocks.map((block, index) => [block, numbered ? block.opening?.number : index + 1]));
  const byNumber = grouped(blocks, (block) => places.get(block));
  const entries: KeyEntry[] = [];
  const taken = new Map<number, number>();
  const hasRoomFor = (number: number) => (taken.get(number) ?? 0) < (byNumber.get(number)?.length ?? 0);
  const unplaced: Line[] = [];
  let open: string[] | undefined;
  const goesOn = (heading: number) => {
    const next = heading + (lines[heading + 1]?.kind === 'blank' ? 2 : 1);
    const line = lines[next];
    if (line?.kind === 'numbered') return hasRoomFor(line.number ?? 0) && !opensQuestion(lines, next);
    return line !== undefined && shortEntries(line).length > 0;
  };
  let at = from;
  for (let line = lines[at]; line; line = lines[++at]) {
    const last = entries.at(-1);
    const added = shortEntries(line);
    if (added.length === 0 && line.kind === 'numbered') {
      const { number = 0 } = line;
      if (opensQuestion(lines, at) || !hasRoomFor(number)) {
        if (open && line.style !== 'strong' && !opensQuestion(lines, at) && byNumber.has(number)) {
          open.push(line.raw);
          continue;
        }
        break;
      }
      added.push({
        number,
        answer: [line.text.replace(/^(?:(?:correct )?answer:|[【[]?答案[】\]:：])\s*/i, '')],
        source: line,
      });
      open = added[0]?.answer;
    } else if (added.length > 0) open = undefined;
    else if (line.kind === 'label' && last && line.label === 'explanation')
      open = last.explanation = [line.text];
    else if (line.kind === 'label' && last && line.label === 'answer' && !last.answer.join(''))
      open = last.answer = [line.text];
    else if (line.kind === 'heading' || line.kind === 'rule' || line.kind === 'keyHeading') {
      open = undefined;
      // A key may repeat the paper's section headings. Any other heading starts more questions.
      if (line.kind === 'heading' && !goesOn(at)) break;
      if (line.kind === 'heading') unplaced.push(line);
    } else if (open) open.push(line.raw);
    else if (line.kind === 'option' || line.kind === 'checkbox') break;
    else if (line.kind !== 'blank') unplaced.push(line);
    for (const entry of added) {
      entries.push(entry);
      taken.set(entry.number, (taken.get(entry.number) ?? 0) + 1);
    }
  }

  for (const [number, given] of grouped(entries, (entry) => entry.number)) {
    // Where numbering restarts in each section, answers pair off only if none is missing.
    const all = byNumber.get(number) ?? [];
    const owners = [all, all.filter((block) => !isAnswered(block))].find(
      ({ length }) => length === given.length,
    );
    for (const [nth, { answer, explanation, source }] of given.entries()) {
      const owner = owners?.[nth];
      if (!owner) unplaced.push(source);
      owner?.keyed.push(answer.join('\n').trim());
      if (owner && explanation) (owner.fields.explanation ??= []).push(...explanation);
    }
  }
  return { end: at, unplaced: [...new Set(unplaced)].sort((left, right) => left.line - right.line) };
}
