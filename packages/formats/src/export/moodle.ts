// Writes a question as Moodle XML, with its pictures inside.
import { mediaFileName, mediaIdsIn, type Blank, type LooseQuestion, type MediaId } from '@aqb/domain';

import { escapeHtml } from '../apps/assets';
import { GAP_MARK } from '../apps/gaps';
import { htmlToMarkdown } from '../html/to-markdown';
import { writeMatching } from './matching';
import { clozeHtml, moodleHtml, withoutControls } from './moodle-html';
import {
  categoryOf,
  isNumerical,
  isTrueOrFalse,
  percentFor,
  titleOf,
  withLiteralStars,
} from './moodle-parts';

export const MOODLE_OPENING = '<?xml version="1.0" encoding="UTF-8"?>\n<quiz>\n';
export const MOODLE_CLOSING = '</quiz>\n';

const element = (name: string, text: string | number) =>
  `<${name}>${escapeHtml(withoutControls(`${text}`))}</${name}>`;
const textIn = (name: string, text: string) => `<${name}>${element('text', text)}</${name}>`;
const plainAnswer = (text: string, percent: number, more = '') =>
  `<answer fraction="${percent}">${element('text', text)}${more}</answer>`;

export const moodleCategory = (folder: string[]): string =>
  `<question type="category">${textIn('category', categoryOf(folder))}</question>\n`;

/** Moodle decodes entities in these answers, so an entity is the one escape that suits every character. */
function embedded(blank: Blank): string {
  if (isNumerical(blank))
    return `{1:NUMERICAL:${blank.accepted.map((value) => `=${value}:${blank.tolerance ?? 0}`).join('~')}}`;
  const answers = blank.accepted.map((answer) =>
    withLiteralStars(answer).replace(/[{}#~\\&<>"\n]/g, (mark) => `&#${mark.charCodeAt(0)};`),
  );
  return `{1:${blank.match === 'exact' ? 'SHORTANSWER_C' : 'SHORTANSWER'}:=${answers.join('~=')}}`;
}

export function moodleQuestion(question: LooseQuestion, pictures: Map<MediaId, string>): string {
  const { stem, options, correctKeys, blanks, tags, reference, paused } = question;

  /** Moodle skips `<markdown>`. With it, the field comes back to this app as it was typed. */
  function field(name: string, markdown: string, attributes = '', html = moodleHtml(markdown)): string {
    const files = mediaIdsIn(markdown).map((id) =>
      pictures.has(id)
        ? `<file name="${mediaFileName(id)}" path="/" encoding="base64">${pictures.get(id)}</file>`
        : '',
    );
    const isPlain = html === markdown && htmlToMarkdown(html) === markdown;
    return `<${name}${attributes} format="html">${element('text', html)}${files.join('')}${isPlain ? '' : element('markdown', markdown)}</${name}>`;
  }

  function typeAndParts(): [type: string, ...parts: string[]] {
    const [blank] = blanks;
    if (blanks.length > 1) {
      const html = clozeHtml(stem, blanks.length).replace(GAP_MARK, (_, at: string) =>
        embedded(blanks[Number(at)] ?? { accepted: [] }),
      );
      return ['cloze', field('questiontext', stem, '', html)];
    }
    const text = field('questiontext', stem);
    if (blank && isNumerical(blank))
      return [
        'numerical',
        text,
        ...blank.accepted.map((value) => plainAnswer(value, 100, element('tolerance', blank.tolerance ?? 0))),
      ];
    if (blank) {
      const answers = blank.accepted.map((answer) => plainAnswer(withLiteralStars(answer), 100));
      return ['shortanswer', text, element('usecase', Number(blank.match === 'exact')), ...answers];
    }
    if (question.type === 'open')
      return [
        'essay',
        text,
        element('responseformat', 'editor'),
        field('graderinfo', question.referenceAnswer),
      ];
    if (isTrueOrFalse(question))
      return [
        'truefalse',
        text,
        ...options.map(({ key, text: word }) => plainAnswer(word.toLowerCase(), percentFor(question, key))),
      ];
    return [
      'multichoice',
      text,
      element('single', `${correctKeys.length === 1}`),
      element('shuffleanswers', 'false'),
      element('answernumbering', 'ABCD'),
      ...options.map((option) =>
        field('answer', option.text, ` fraction="${percentFor(question, option.key)}"`),
      ),
    ];
  }

  const [type, ...parts] = typeAndParts();
  const exceedsMoodle =
    question.anyOrder || blanks.some((blank) => blank.match === 'number' && !isNumerical(blank));
  const lines = [
    textIn('name', titleOf(question)),
    ...parts,
    question.explanation && field('generalfeedback', question.explanation),
    reference && element('idnumber', reference),
    paused && element('hidden', 1),
    exceedsMoodle && element('matching', writeMatching(question)),
    tags.length > 0 && `<tags>${tags.map((tag) => textIn('tag', tag)).join('')}</tags>`,
  ];
  return `<question type="${type}">\n  ${lines.filter(Boolean).join('\n  ')}\n</question>\n`;
}
