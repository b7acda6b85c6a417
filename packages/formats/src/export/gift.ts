// Writes a question as GIFT. That has no files, so a picture is written into its HTML.
import { escapePlainText, MEDIA_TYPES, mediaExtension, type LooseQuestion, type MediaId } from '@aqb/domain';

import { joinParagraphs } from '../apps/labelled';
import { moodleHtml } from './moodle-html';
import {
  categoryOf,
  isNumerical,
  isTrueOrFalse,
  percentFor,
  titleOf,
  withLiteralStars,
} from './moodle-parts';

const escaped = (text: string) => text.replace(/[\\:#={}~]/g, '\\$&').replace(/[^\S ]/g, ' ');

export const giftCategory = (folder: string[]): string => `$CATEGORY: ${categoryOf(folder)}\n\n`;

export function giftQuestion(question: LooseQuestion, pictures: Map<MediaId, string>): string {
  const { options, correctKeys, blanks, reference, tags } = question;
  const embed = (id: MediaId) => `data:${MEDIA_TYPES[mediaExtension(id)]};base64,${pictures.get(id) ?? ''}`;
  // A leading "%" or "[" would be read as a score or a format.
  const html = (markdown: string) =>
    escaped(moodleHtml(markdown, embed).replace(/^[%[]|\n| (?= )/g, (mark) => `&#${mark.charCodeAt(0)};`));

  function answersAndFeedback(): [answers: string[], feedback: string] {
    const { explanation } = question;
    const [blank] = blanks;
    if (isTrueOrFalse(question))
      return [[correctKeys[0] === options[0]?.key ? 'TRUE' : 'FALSE'], explanation];
    if (question.type === 'choice') {
      const markOf = (key: string) =>
        correctKeys.length > 1 ? `~%${percentFor(question, key)}%` : key === correctKeys[0] ? '=' : '~';
      return [options.map(({ key, text }) => markOf(key) + html(text)), explanation];
    }
    if (blank && blanks.length === 1) {
      if (isNumerical(blank))
        return [['#', ...blank.accepted.map((value) => `=${value}:${blank.tolerance ?? 0}`)], explanation];
      // An arrow would make it a matching question.
      const answers = blank.accepted.map((answer) => `=%100%${escaped(withLiteralStars(answer))}`);
      if (!answers.join().includes('->')) return [answers, explanation];
    }
    // GIFT has one blank at most. With more, the answers are compared by eye, as an essay's are.
    const listed = blanks.map(
      ({ accepted }, at) => `${at + 1}. ${escapePlainText(accepted.join(' / ').replace(/\s+/g, ' '))}`,
    );
    return [[], joinParagraphs([question.referenceAnswer, listed.join('\n'), explanation])];
  }

  const [answers, feedback] = answersAndFeedback();
  const label = (kind: string, value: string) =>
    `[${kind}:${value.replace(/\s+/g, ' ').replaceAll(']', '\\]')}]`;
  const labels = [...(reference ? [label('id', reference)] : []), ...tags.map((tag) => label('tag', tag))];
  const lines = [...answers, ...(feedback ? [`####${html(feedback)}`] : [])].map((line) => `  ${line}\n`);
  const comment = labels.length > 0 ? `// ${labels.join(' ')}\n` : '';
  return `${comment}::${escaped(titleOf(question))}::[html]${html(question.stem)} {\n${lines.join('')}}\n\n`;
}
