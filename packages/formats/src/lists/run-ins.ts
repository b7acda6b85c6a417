// Separates parts of a question that share a line: a second column of options, or an answer at the line's end.
import { optionLetter } from '@aqb/domain';

import { byLetters, byText } from '../answers';
import { isAnswered, type Block } from './block';

const SECOND_COLUMN = /(?<=\S)(?:\t| {2})\s{0,80}\(?([A-H])[.)]\s+/i;
const ANSWER_LABEL =
  /([(（]?)(?:(?<![A-Za-z])(?:Correct [Aa]nswer|Answer|ANSWER|Ans|ANS)|(?:正确|参考)?答案) ?[:：]/;

/** Test banks print four options as `a  c` over `b  d`. */
function unfoldColumns({ options }: Block): void {
  const rows = options.length;
  const beside = options.map(({ lines }, at) => {
    const match = SECOND_COLUMN.exec(lines[0] ?? '');
    return match?.[1]?.toUpperCase() === optionLetter(rows + at) ? match : undefined;
  });
  if (rows < 2 || beside.slice(0, -1).includes(undefined)) return;
  for (const [at, match] of beside.entries()) {
    if (!match) continue;
    options[at]?.lines.splice(0, 1, match.input.slice(0, match.index));
    options.push({ lines: [match.input.slice(match.index + match[0].length)], marked: false });
  }
}

/** The line without its closing `Answer: …`, and that answer. "Give your answer: …" is none. */
function labelledAnswer(line: string): [string, string] | undefined {
  const match = ANSWER_LABEL.exec(line);
  if (!match) return undefined;
  const before = line.slice(0, match.index).trimEnd();
  const rest = line.slice(match.index + match[0].length).trim();
  const answer = match[1] ? rest.replace(/[)）]$/, '') : rest;
  const isSetApart = /[?？.。)）_]$/.test(before) || /^[A-H]+$|^[a-h]$/.test(answer);
  return before && answer && isSetApart && !/[?？]$/.test(answer) ? [before, answer] : undefined;
}

/** A Quizlet card whose front lists options has its back after a tab. */
function answerAfterTab(line: string, earlier: string[]): [string, string] | undefined {
  const [option = '', answer = '', ...more] = line.split('\t').map((part) => part.trim());
  const options = [...earlier, option];
  const picksOne = option && answer && (byLetters(answer, options) ?? byText(answer, options));
  return picksOne && more.length === 0 ? [option, answer] : undefined;
}

export function separateRunIns(block: Block): void {
  unfoldColumns(block);
  if (isAnswered(block)) return;
  const { options, stem, keyed } = block;
  const lines = options.at(-1)?.lines;
  const stemEnd = stem.filter(({ kind }) => kind !== 'blank').at(-1);
  const last = lines ? lines.at(-1) : stemEnd?.kind === 'text' && stemEnd.raw;
  if (!last) return;
  const earlier = options.slice(0, -1).map((option) => option.lines.join('\n'));
  const [kept, answer] = labelledAnswer(last) ?? (lines && answerAfterTab(last, earlier)) ?? [];
  if (!kept || !answer) return;
  keyed.push(answer);
  if (lines) lines.splice(-1, 1, kept);
  else if (stemEnd) stemEnd.raw = kept;
}
