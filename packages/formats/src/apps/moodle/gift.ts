// GIFT, Moodle's text format: questions apart by empty lines, with `//` comments and `$CATEGORY:` lines.
import type { FoundQuestion } from '../../found';
import type { FormatReader } from '../../reader';
import { FileAssets } from '../assets';
import { labelled, referenceIn } from '../labelled';
import { textStartOf } from '../text-start';
import { folderOfCategory } from './conventions';
import { ANSWERS_OPENING, giftQuestion, masked, unmasked } from './gift-question';

const QUESTIONS_PER_SLICE = 100;
const CATEGORY = /^\s*\$CATEGORY:(.*)/;
const TITLE = /^\s*::([^]*?)::/;
/** Moodle keeps a question's id and tags in the comment above it. */
const LABEL = /\[(id|tag):((?:\\\]|[^[\]]){1,200})\]/g;

interface Entry {
  line: number;
  folder: string[];
  comments: string;
  lines: string[];
}

/** Typed files have empty lines among a question's answers, and none between questions. */
function* entriesOf(text: string): Generator<Entry> {
  let entry: Entry = { line: 0, folder: [], comments: '', lines: [] };
  let [depth, isAfterGap, isAnswered] = [0, false, false];
  for (const [at, line] of text.split('\n').entries()) {
    const trimmed = line.trim();
    if (!trimmed) {
      isAfterGap = true;
      continue;
    }
    const category = CATEGORY.exec(line)?.[1];
    const isComment = trimmed.startsWith('//');
    const hasOnlyTitle = entry.lines.length === 1 && !entry.lines[0]?.replace(TITLE, '').trim();
    const goesOn =
      hasOnlyTitle ||
      (depth > 0 ? isComment || /^[=~#}]/.test(trimmed) : !isAnswered && trimmed.startsWith('{'));
    const followsAnswers =
      isAnswered &&
      depth === 0 &&
      entry.lines.at(-1)?.trimEnd().endsWith('}') &&
      (isComment || line.includes('{'));
    if (
      entry.lines.length > 0 &&
      (category !== undefined || /^::.*::/.test(trimmed) || followsAnswers || (isAfterGap && !goesOn))
    ) {
      yield entry;
      entry = { line: 0, folder: entry.folder, comments: '', lines: [] };
      [depth, isAnswered] = [0, false];
    }
    isAfterGap = false;
    if (category !== undefined) entry.folder = folderOfCategory(category);
    else if (isComment) entry.comments += line;
    else {
      const own = masked(line);
      entry.line ||= at + 1;
      entry.lines.push(own);
      isAnswered ||= ANSWERS_OPENING.test(own) || (depth > 0 && /^[=~#]/.test(trimmed));
      depth = Math.max(0, depth + own.split('{').length - own.split('}').length);
    }
  }
  if (entry.lines.length > 0) yield entry;
}

export const giftReader: FormatReader = {
  format: 'gift',

  async recognises(file) {
    if (file.extension === 'gift') return true;
    if (/^(?:csv|tsv|jsonl?)$/.test(file.extension)) return false;
    const entries = [...entriesOf(await textStartOf(file))].map(({ lines }) => lines);
    const answered = entries.filter((lines) => ANSWERS_OPENING.test(lines.join('\n')));
    const titled = entries.filter((lines) => TITLE.test(lines[0] ?? '') && lines.join().includes('{'));
    const linesIn = (some: string[][]) => some.reduce((sum, { length }) => sum + length, 0);
    return (
      Math.max(linesIn(answered), linesIn(titled)) > linesIn(entries) / 2 &&
      answered.every(({ length }) => length < 200)
    );
  },

  async read(file, { host, checkpoint }) {
    const text = await file.text();
    const assets = new FileAssets(host);
    const questions: FoundQuestion[] = [];
    let done = 0;
    for (const { line, folder, comments, lines } of entriesOf(text)) {
      if (questions.length % QUESTIONS_PER_SLICE === 0) await checkpoint?.(done / text.length);
      const source = lines.join('\n');
      done += source.length;
      const title = TITLE.exec(source)?.[1] ?? '';
      const body = source.replace(TITLE, '').trim();
      // With nothing before its answers, the title is the question.
      const attempted = giftQuestion(/^\{[^{}]*\}$/.test(body) ? title + body : body, assets);
      const labels = [...comments.matchAll(LABEL)];
      const labelsOf = (kind: string) =>
        labels.flatMap(([, each, value = '']) => (each === kind ? value.replaceAll('\\]', ']') : []));
      questions.push(
        labelled(line, attempted, {
          folder,
          tags: labelsOf('tag'),
          reference: labelsOf('id')[0] ?? referenceIn(unmasked(title), attempted.content.stem),
          excerpt: () => unmasked(source),
        }),
      );
    }
    return assets.fileOf(questions);
  },
};
