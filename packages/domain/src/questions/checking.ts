// Looks through a bank for questions that repeat or contradict each other, or that cannot be answered.
import { foldForSearch } from '../folding';
import { mediaIdsIn } from '../media';
import { comparableField, comparableText } from './comparing';
import type { QuestionContent } from './content';
import { fingerprintOf } from './duplicates';
import { lacksFigure } from './figures';
import { SimilarTexts, wordingOf } from './similarity';

/** The gravest first. */
export const FINDING_KINDS = ['twoKeys', 'sameOptions', 'noFigure', 'duplicates', 'similar'] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

export interface Finding {
  kind: FindingKind;
  /** In the order in which they were checked. */
  ids: number[];
  /** Duplicates that differ in nothing but the order of their options, so that merging them loses no text. */
  identical?: boolean;
}

interface Checked {
  id: number;
  content: QuestionContent;
  options: string[];
  /** For each part of the answer, the texts that are right. */
  key: string[][];
}

/** Such a stem says little without its options, and may stand over many different sets of them. */
const POINTS_AT_OPTIONS =
  /\b(?:which|following|these|true|false|(?:in)?correct|except|choose|select|pick|cu[aá]l|qual|quel|welche|nào)|下列|以下|哪|正确|错误|како/i;
const CATCH_ALL = /\b(?:above|these)\b|以上/i;
const MOST_COMPARED = 20;

const loosely = (text: string) => foldForSearch(text).replace(/[.。]$/, '');

function keyOf({ type, options, correctKeys, blanks, referenceAnswer }: QuestionContent, texts: string[]) {
  if (type === 'blank') return blanks.map(({ accepted }) => accepted.map(loosely));
  if (type === 'open') return [[loosely(comparableField(referenceAnswer))]];
  const right = texts.filter((_, index) => correctKeys.includes(options[index]?.key ?? ''));
  return right
    .map(loosely)
    .sort()
    .map((text) => [text]);
}

const haveOneKey = ({ key }: Checked, other: Checked) =>
  key.length === other.key.length &&
  key.every((part, index) => part.some((text) => other.key[index]?.includes(text)));

const isRightIn = ({ key }: Checked, option: string) => key.some(([text]) => text === loosely(option));
const sharedOptions = (one: Checked, other: Checked) =>
  one.options.filter((text) => other.options.includes(text));
const shareHalfTheOptions = (one: Checked, other: Checked) =>
  2 * sharedOptions(one, other).length >= Math.min(one.options.length, other.options.length);

/** For two questions with one stem. */
function contradict(one: Checked, other: Checked): boolean {
  if (haveOneKey(one, other)) return false;
  if (one.content.type !== 'choice' || !POINTS_AT_OPTIONS.test(one.content.stem)) return true;
  const shared = sharedOptions(one, other).filter((text) => !CATCH_ALL.test(text));
  return shared.some((text) => isRightIn(one, text) !== isRightIn(other, text));
}

/** Takes one question at a time, so that its caller can let the screen draw. The time grows with their number. */
export class BankChecker {
  private readonly found = new Map<string, Finding>();
  private readonly byStem = new Map<string, Checked[]>();
  private readonly byWholeText = new Map<string, Checked>();
  private readonly similar = new SimilarTexts<Checked>();

  add(id: number, content: QuestionContent): void {
    const stem = comparableField(content.stem);
    const options = content.options.map(({ text }) => comparableField(text));
    const question = { id, content, options, key: keyOf(content, options) };
    // As typed, since emphasis is all that parts the options of a question on stress or spelling.
    if (new Set(content.options.map(({ text }) => comparableText(text))).size < options.length)
      this.note('sameOptions', question);
    if (lacksFigure(content)) this.note('noFigure', question);

    const wholeText = [content.type, stem, ...[...options].sort(), ...question.key].join('\n');
    const twin = this.byWholeText.get(wholeText);
    if (twin) return this.note('duplicates', question, twin);
    this.byWholeText.set(wholeText, question);

    const namesakes = this.byStem.get(`${content.type} ${stem}`) ?? [];
    const rival = namesakes.find((other) => contradict(question, other));
    if (namesakes.length < MOST_COMPARED)
      this.byStem.set(`${content.type} ${stem}`, [...namesakes, question]);
    if (rival) return this.note('twoKeys', question, rival);

    // Exams are full of look-alikes with another answer, so only those with the same one are compared.
    const isOpen = content.type === 'open';
    const group = [isOpen ? '' : question.key.map(([first]) => first), mediaIdsIn(content.stem)].join();
    const wording = wordingOf(isOpen ? `${stem} ${question.key.join()}` : stem);
    const alike = this.similar.add(question, group, wording, (other) => shareHalfTheOptions(question, other));
    if (alike) this.note('similar', question, alike);
  }

  findings(): Finding[] {
    const all = [...this.found.values()];
    return FINDING_KINDS.flatMap((kind) => all.filter((finding) => finding.kind === kind));
  }

  private note(kind: FindingKind, question: Checked, earlier = question): void {
    const finding = this.found.get(`${kind} ${earlier.id}`) ?? { kind, ids: [earlier.id] };
    if (earlier !== question) finding.ids.push(question.id);
    if (kind === 'duplicates')
      finding.identical =
        finding.identical !== false && fingerprintOf(question.content) === fingerprintOf(earlier.content);
    this.found.set(`${kind} ${earlier.id}`, finding);
  }
}
