// Questions as a paper to sit, with the key at the end, after each question, or left out.
import {
  counted,
  countBlankMarks,
  escapePlainText,
  optionLetter,
  toPlainText,
  type Blank,
  type LooseQuestion,
} from '@aqb/domain';

import { escapeHtml } from '../apps/assets';
import type { Checkpoint } from '../found';
import { PrintedPage, type PrintTools } from './printed-page';

export type KeyPlace = 'end' | 'after' | 'none';

const SHORT_OPTION = 38;
const LINES_TO_WRITE = { fewest: 3, most: 12, charactersEach: 55 };

const numbered = (number: number, html: string) =>
  `<div class="numbered" dir="auto"><span class="number">${number}.</span>${html}</div>`;

/** Where the learner answers: options to mark, or lines to write on. */
async function answerArea(page: PrintedPage, question: LooseQuestion, leavesRoom: boolean): Promise<string> {
  const { type, stem, options, correctKeys, blanks, referenceAnswer } = question;
  if (type === 'choice') {
    let rows = '';
    for (const [at, { text }] of options.entries())
      rows += `<div class="option"><span class="letter">${optionLetter(at)}</span>${await page.htmlOf(text)}</div>`;
    const isShort = options.every(({ text }) => toPlainText(text).length <= SHORT_OPTION);
    const hasSeveral = correctKeys.length > 1;
    const hint = hasSeveral ? '<p class="quiet">Choose all that apply.</p>' : '';
    return `${hint}<div class="${isShort ? 'short' : ''} ${hasSeveral ? 'several' : ''}">${rows}</div>`;
  }
  if (!leavesRoom || (type === 'blank' && countBlankMarks(stem) > 0)) return '';
  if (type === 'blank')
    return blanks.map((_, at) => `<div class="line quiet">${blanks.length > 1 ? at + 1 : ''}</div>`).join('');
  const words = toPlainText(referenceAnswer);
  const { fewest, most, charactersEach } = LINES_TO_WRITE;
  const needed = words.length / charactersEach + words.split('\n').length;
  return '<div class="line"></div>'.repeat(Math.min(most, Math.max(fewest, Math.ceil(needed))));
}

/** Accepted answers are plain text, apart from their formulas. */
const blankKey = ({ accepted, tolerance }: Blank) =>
  escapePlainText(accepted.join(' or ')) + (tolerance ? ` ± ${tolerance}` : '');

async function keyOf(page: PrintedPage, question: LooseQuestion): Promise<string> {
  const { type, options, correctKeys, blanks, anyOrder, referenceAnswer, explanation } = question;
  const letters = options.flatMap(({ key }, at) => (correctKeys.includes(key) ? optionLetter(at) : []));
  const filled = blanks
    .map((blank, at) => (blanks.length > 1 ? `(${at + 1}) ` : '') + blankKey(blank))
    .join('\u2003');
  const answer = {
    choice: `**${letters.join(', ')}**`,
    blank: anyOrder ? `${filled} (in any order)` : filled,
    open: referenceAnswer,
  }[type];
  return (
    (await page.htmlOf(answer)) +
    (explanation && `<div class="quiet">${await page.htmlOf(explanation)}</div>`)
  );
}

export async function paperHtml(
  { title, questions, keyPlace }: { title: string; questions: LooseQuestion[]; keyPlace: KeyPlace },
  tools: PrintTools,
  checkpoint?: Checkpoint,
): Promise<string> {
  const page = new PrintedPage(tools);
  const hasFolders = new Set(questions.map(({ folder }) => folder.join())).size > 1;
  let [entries, keys, lastPlace] = ['', '', ''];
  for (const [at, question] of questions.entries()) {
    await checkpoint?.(at / questions.length);
    const place = question.folder.join(' › ');
    // The heading shares its first question's box, so that it never ends a page.
    const heading =
      hasFolders && place !== lastPlace ? `<h2 dir="auto">${escapeHtml(place || title)}</h2>` : '';
    lastPlace = place;
    const key = keyPlace === 'none' ? '' : await keyOf(page, question);
    const asked =
      (await page.htmlOf(question.stem)) + (await answerArea(page, question, keyPlace !== 'after'));
    const answered = keyPlace === 'after' ? `<div class="answer">${key}</div>` : '';
    entries += `<div class="entry">${heading}${numbered(at + 1, asked + answered)}</div>`;
    if (keyPlace === 'end') keys += `<div class="entry">${numbered(at + 1, key)}</div>`;
  }

  const name = keyPlace === 'after' ? '' : '<span class="name">Name <i></i></span>';
  const header = `<header><h1 dir="auto">${escapeHtml(title)}</h1><div class="quiet">${counted(questions.length, 'question')}${name}</div></header>`;
  const isBrief = questions.every(({ type, explanation }) => type === 'choice' && !explanation);
  const key = keys && `<section class="key ${isBrief ? 'brief' : ''}"><h1>Answers</h1>${keys}</section>`;
  return page.whole(title, header + entries + key);
}
