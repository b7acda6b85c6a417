// Moodle's cloze questions, whose answers lie in their text: `{1:SHORTANSWER:=Oslo~%50%Bergen#feedback}`.
import { decodeHTML } from 'entities/decode';

import type { Attempted } from '../../found';
import { escapeHtml, plainTextOf } from '../assets';
import { GAP_MARK, gapMark } from '../gaps';
import {
  choiceQuestion,
  feedbackOn,
  fewEnough,
  fillInQuestion,
  lackingType,
  numberBlank,
  numberIn,
  textBlank,
  withExplanation,
  type ScoredAnswer,
} from '../scored-answers';
import { withoutWildcards } from './conventions';

const EMBEDDED = /\{\d*:([A-Z_]{2,20}):((?:\\[^]|(?!\{\d*:[A-Z])[^\\}]){1,20000})\}/g;
const ALTERNATIVE = /^\s*(?:(=)|%(-?[\d.,]+)%)?([^]*?)(?:(?<![\\&])#([^]*))?$/;
const KINDS = {
  number: /^(?:NUMERICAL|NM)$/,
  exact: /^(?:SHORTANSWER_C|SAC|MWC)$/,
  one: /^(?:MULTICHOICE|MC)/,
  several: /^(?:MULTIRESPONSE|MR)/,
};

export interface Embedded {
  kind: string;
  /** Their text and feedback are HTML. */
  answers: ScoredAnswer[];
}

/** The text with a gap mark in the place of each. */
export function splitEmbedded(html: string): { marked: string; parts: Embedded[] } {
  const parts: Embedded[] = [];
  const marked = html.replace(EMBEDDED, (_, kind: string, list: string) => {
    const answers = fewEnough(list.split(/(?<!\\)~/)).map((written) => {
      const [, isRight, percent, text = '', feedback = ''] = ALTERNATIVE.exec(written) ?? [];
      const [answer = '', remark] = [text, feedback].map((each) => each.replace(/\\([}#~/"])/g, '$1').trim());
      return { text: answer, feedback: remark, score: isRight ? 100 : numberIn(percent) || 0 };
    });
    return gapMark(parts.push({ kind, answers: answers.filter(({ text }) => text) }) - 1);
  });
  return { marked, parts };
}

const isChoice = ({ kind }: Embedded) => KINDS.one.test(kind) || KINDS.several.test(kind);

function blankOf(part: Embedded) {
  const typed = (answer: ScoredAnswer) => ({
    ...answer,
    text: isChoice(part) ? plainTextOf(answer.text) : withoutWildcards(decodeHTML(answer.text)),
  });
  if (!KINDS.number.test(part.kind)) return textBlank(part.answers.map(typed), KINDS.exact.test(part.kind));
  return numberBlank(
    part.answers.map(({ text, score }) => {
      const [value = '', tolerance] = decodeHTML(text).split(':');
      return { text: value.trim(), tolerance: numberIn(tolerance), score };
    }),
  );
}

/** A single list is a choice question. Among other gaps, a list shows its choices beside its gap. */
export function embeddedQuestion(
  marked: string,
  parts: Embedded[],
  markdownOf: (html: string) => string,
): Attempted {
  const asMarkdown = ({ answers }: Embedded) =>
    answers.map((answer) => ({
      ...answer,
      text: markdownOf(answer.text),
      feedback: markdownOf(answer.feedback ?? ''),
    }));
  const [only] = parts;
  if (only && parts.length === 1 && isChoice(only)) {
    const stem = markdownOf(marked)
      .replace(/(?<=[\n?:] ?)\ue020\d+\ue021$/, '')
      .replace(GAP_MARK, '___');
    return choiceQuestion(stem.trim(), asMarkdown(only), KINDS.several.test(only.kind));
  }
  const withChoices = marked.replace(GAP_MARK, (mark, index: string) => {
    const part = parts[Number(index)];
    const choices = part && isChoice(part) ? part.answers.map(({ text }) => plainTextOf(text)).sort() : [];
    return choices.length > 0 ? `${mark} (${escapeHtml(choices.join(' / '))})` : mark;
  });
  const question = withExplanation(
    fillInQuestion(markdownOf(withChoices), parts.map(blankOf)),
    ...parts.map((part) =>
      part.answers.some(({ feedback }) => feedback) ? feedbackOn(asMarkdown(part)) : '',
    ),
  );
  return parts.some(({ kind }) => KINDS.several.test(kind))
    ? lackingType('cloze with check boxes', question.content)
    : question;
}
