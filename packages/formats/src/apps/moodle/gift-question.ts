// One question of a GIFT file: `::title:: text {=right ~wrong#feedback ####explanation} more text`.
import { contentOf } from '@aqb/domain';
import { decodeHTML } from 'entities/decode';

import type { Attempted } from '../../found';
import type { FileAssets } from '../assets';
import { GAP_MARK, gapMark } from '../gaps';
import * as scored from '../scored-answers';
import { markdownIn, withoutWildcards } from './conventions';
import { embeddedQuestion, splitEmbedded } from './embedded-answers';

const SPECIAL = '\\:#={}~n';
const FIRST_STAND_IN = 0xe040;
/** A LaTeX command that starts with n is no line break. */
const ESCAPE = /\\([\\:#={}~]|n(?!(?:eq?|abla|u|ot|otin|eg)\b))/g;
const FORMAT = /^\s*\[(html|moodle|plain|markdown)\]/;
const TRUTH = /^(?:(T|TRUE)|F|FALSE)\s*(?:#|$)/i;
export const ANSWERS_OPENING = /\{\s*(?:[=~#]|\d*:[A-Z]{2}|(?:T|F|TRUE|FALSE)\s*[}#])/i;

/** Escaped characters are out of the way while the text is cut up. */
export const masked = (text: string): string =>
  text.replace(ESCAPE, (_, character: string) =>
    String.fromCharCode(FIRST_STAND_IN + SPECIAL.indexOf(character)),
  );

export const unmasked = (text: string): string =>
  text
    .replace(/[\ue040-\ue047]/g, (standIn) =>
      SPECIAL.charAt(standIn.charCodeAt(0) - FIRST_STAND_IN).replace('n', '\n'),
    )
    .trim();

/** People leave the braces of formulas and code unescaped, so the answers are the braces that look like answers. */
function answerSpans(text: string): [start: number, end: number][] {
  const spans: [number, number][] = [];
  const open: number[] = [];
  for (const { 0: brace, index } of text.matchAll(/[{}]/g)) {
    const start = brace === '{' ? void open.push(index) : open.pop();
    if (start === undefined) continue;
    while ((spans.at(-1)?.[0] ?? -1) > start) spans.pop();
    spans.push([start, index + 1]);
  }
  const likely = spans.filter(([start, end]) => ANSWERS_OPENING.exec(text.slice(start, end))?.index === 0);
  return likely.length > 0 ? likely : spans.slice(-1);
}

/** Where each answer has its own line, an `=` further along is part of the answer. */
function answersIn(list: string): scored.ScoredAnswer[] {
  const isByLine = /^[ \t]*[=~][^]*\n[ \t]*[=~]/.test(list) && /^[ \t]*(?:=|~ *%)/m.test(list);
  return scored
    .fewEnough(list.split(isByLine ? /(?=^[ \t]*=|(?<!\S)~)/m : /(?=~|(?<!~)=)/))
    .filter((written) => written.trim())
    .map((written) => {
      const [, mark, percent, text = '', feedback = ''] =
        /^\s*(~?=|~)?\s*(?:%(-?[\d.,]+)%)?([^#]*)#?([^]*)/.exec(written) ?? [];
      return { text, feedback, score: percent ? scored.numberIn(percent) : mark === '~' ? 0 : 100 };
    });
}

function numberAnswer({ text, score }: scored.ScoredAnswer): scored.ScoredAnswer {
  const [low, high] = unmasked(text).split('..');
  if (high !== undefined) return scored.rangeAnswer(scored.numberIn(low), scored.numberIn(high), score);
  const [value = '', tolerance] = unmasked(text).split(':');
  return { text: value.trim(), tolerance: scored.numberIn(tolerance), score };
}

/** `source` is masked, and has no title or comments. */
export function giftQuestion(source: string, assets: FileAssets): Attempted {
  const ownFormat = FORMAT.exec(source)?.[1];
  const markdownOf = (text = '') =>
    markdownIn(unmasked(text.replace(FORMAT, '')), FORMAT.exec(text)?.[1] ?? ownFormat, assets);
  const shown = (answers: scored.ScoredAnswer[]) =>
    answers.map((answer) => ({
      ...answer,
      text: markdownOf(answer.text),
      feedback: markdownOf(answer.feedback),
    }));
  const typed = (answer: scored.ScoredAnswer) => ({
    ...answer,
    text: withoutWildcards(decodeHTML(unmasked(answer.text.replace(FORMAT, '')))),
  });
  const blankOf = (list: string) =>
    list.startsWith('#')
      ? scored.numberBlank(answersIn(list.slice(1)).map(numberAnswer))
      : scored.textBlank(answersIn(list).map(typed));

  // Not GIFT, but teachers mix Moodle's cloze answers in.
  const embedded = splitEmbedded(source);
  if (embedded.parts.length > 0) return embeddedQuestion(embedded.marked, embedded.parts, markdownOf);

  const spans = answerSpans(source);
  if (spans.length === 0) {
    const content = contentOf('open', { stem: markdownOf(source) });
    return source.includes('{')
      ? { content, problem: { code: 'noAnswer' } }
      : scored.lackingType('description', content);
  }
  const sections = spans.map(([start, end]) => source.slice(start + 1, end - 1).split('####'));
  const lists = sections.map(([list = '']) => list.trim());
  const general = markdownOf(sections.map(([, feedback = '']) => feedback).join(''));
  const before = spans.map(([start], at) => source.slice(spans[at - 1]?.[1] ?? 0, start));
  const after = source.slice(spans.at(-1)?.[1]);
  const [list = ''] = lists;
  // Answers at the end, or after a whole question, leave no gap.
  const isGap =
    spans.length > 1 ||
    (/[\p{L}\p{N}]/u.test(after.replace(/<[^<>]*>/g, '')) && !TRUTH.test(list)) ||
    (/\S/.test(after) && /[^?\s]\s*$/.test(before[0] ?? '') && /^\s*[.!。]/.test(after));
  const marked = markdownOf(before.map((text, at) => text + (isGap ? gapMark(at) : '')).join('') + after);
  const stem = marked.replace(GAP_MARK, '___');

  function ofType(): Attempted {
    if (lists.length > 1) return scored.fillInQuestion(marked, lists.map(blankOf));
    const truth = TRUTH.exec(list);
    if (truth) return scored.trueOrFalseQuestion(stem, !!truth[1], list.split('#').slice(1).map(markdownOf));
    const isNumber = list.startsWith('#');
    const answers = answersIn(isNumber ? list.slice(1) : list);
    if (!isNumber && list.includes('~'))
      return scored.choiceQuestion(stem, shown(answers), !answers.some(({ score }) => score >= 100));
    if (answers.length > 1 && answers.every(({ text }) => /-(?:>|&gt;)/.test(text))) {
      const pairs = answers.map(({ text }) => text.split(/-(?:>|&gt;)/));
      return scored.matchingQuestion(
        stem,
        pairs.map(([left, right]) => [markdownOf(left), markdownOf(right)]),
      );
    }
    return scored.withExplanation(
      scored.fillInQuestion(marked, [blankOf(list)]),
      scored.feedbackOn(shown(answers)),
    );
  }
  return lists.join('') ? scored.withExplanation(ofType(), general) : scored.openQuestion(stem, general);
}
