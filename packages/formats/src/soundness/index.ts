// The one check that every question from every source passes. It knows nothing of layouts.
import type { ImportProblem, LooseQuestion } from '@aqb/domain';

import type { Checkpoint, FoundQuestion } from '../found';
import { pacedBy } from '../layout/pace';
import { commonest, countOf, sampleOf, shareOf } from '../layout/tally';
import { areGuessesSound, doubtAbout } from './asking';
import { bareLabelOf, misreadingIn, missingPartOf } from './signs';

export interface SoundnessOptions {
  /** The file had pictures, whether or not they could be read. */
  hasFigures?: boolean;
  /** The format says outright what each field is, as Anki and Moodle do, so an unusual question is not suspect. */
  explicit?: boolean;
  checkpoint?: Checkpoint;
}

/** A file with fewer questions has no norm. */
const FEWEST_FOR_NORM = 12;
const NEARLY_ALL = 0.95;
const MOSTLY_HELD = 0.75;
const DIGIT = /^[0-2]$/;
const SOUND_ROW = [0, 1, 2, 3, 4];
/** These are settled by picking an option, so a worse problem takes their place. */
const KEY_PROBLEMS: ImportProblem['code'][] = [
  'noAnswer',
  'notAnOption',
  'ambiguousAnswer',
  'differentAnswers',
];
/** These say nothing of how well the rest of the file was read. */
const LOSSES: ImportProblem['code'][] = [
  'lostFigure',
  'lostEquation',
  'missingFigure',
  'missingPicture',
  'unsupportedType',
];

interface Norms {
  /** Questions without options mostly answer with a letter, or the file is nearly all choice questions. */
  lettersAreKeys: boolean;
  /** Many questions without options answer with one of just two digits. */
  digitsAreKeys: boolean;
  optionCount?: number;
  optionsAreOneLine: boolean;
  areChoices: boolean;
  areNumberedChoices: boolean;
  guessesAreSound: boolean;
}

function normsOf(all: readonly FoundQuestion[]): Norms {
  const questions = all.map(({ question }) => question);
  const choices = questions.filter(({ type }) => type === 'choice');
  const others = questions.filter(({ type }) => type !== 'choice');
  const labels = others.flatMap((question) => bareLabelOf(question) ?? []);
  const counts = commonest(choices.map(({ options }) => options.length).filter((count) => count > 2));
  const digits = others.map(({ referenceAnswer }) => referenceAnswer).filter((answer) => DIGIT.test(answer));
  const hasNorm = choices.length >= FEWEST_FOR_NORM;
  return {
    lettersAreKeys:
      choices.length > others.length ||
      (labels.length > 0.6 * others.length &&
        labels.every((label) => !/[F-H]/.test(label)) &&
        (new Set(labels).size > 1 || /[A-E]/.test(labels[0] ?? ''))),
    digitsAreKeys: digits.length > Math.max(5, 0.4 * others.length) && new Set(digits).size <= 2,
    optionCount: hasNorm && counts.share >= NEARLY_ALL ? counts.value : undefined,
    guessesAreSound: areGuessesSound(all),
    areChoices: hasNorm && choices.length >= NEARLY_ALL * all.length,
    areNumberedChoices:
      hasNorm &&
      shareOf(all, ({ question, reference }) => reference && question.type === 'choice') >= NEARLY_ALL,
    optionsAreOneLine:
      hasNorm &&
      shareOf(choices, ({ options }) => options.some(({ text }) => text.includes('\n'))) <= 1 - NEARLY_ALL,
  };
}

/** An answer that starts with a key, or short lines that may have been options. */
function hidesOptions({ stem, referenceAnswer }: LooseQuestion): boolean {
  const lines = `${stem}\n${referenceAnswer}`.split('\n', 12);
  const areShort = (shown: string[]) => shown.every((line) => line && line.length < 100);
  return /^[A-H][.。,，)）]/.test(referenceAnswer) || (lines.length > 3 && areShort(lines.slice(1)));
}

function oddityOf({ question, reference }: FoundQuestion, norms: Norms): ImportProblem | undefined {
  const label = bareLabelOf(question);
  if (label && (norms.lettersAreKeys || norms.digitsAreKeys)) return { code: 'bareLabel', answer: label };
  if (norms.digitsAreKeys && DIGIT.test(question.referenceAnswer))
    return { code: 'bareLabel', answer: question.referenceAnswer };
  if (question.type !== 'choice')
    return (norms.areNumberedChoices && !reference) || (norms.areChoices && hidesOptions(question))
      ? { code: 'unusual' }
      : undefined;
  const texts = question.options.map(({ text }) => text);
  const longest = Math.max(0, ...texts.slice(0, -1).map(({ length }) => length));
  const last = texts.at(-1) ?? '';
  if (
    norms.optionsAreOneLine &&
    last.includes('\n') &&
    !last.includes('![') &&
    last.length > 3 * longest + 40
  )
    return { code: 'unusual' };
  // One option short, and another holds what looks like its letter.
  const lacksOne = norms.optionCount !== undefined && texts.length > 1 && texts.length < norms.optionCount;
  if (!lacksOne) return undefined;
  const nextLetter = new RegExp(
    `(?<![A-Za-z])${String.fromCharCode(65 + texts.length)}(?![A-Za-z])[\\s.．、)]*\\S`,
  );
  return nextLetter.test(last) || (texts.length > 2 && last.length > 1.7 * longest + 5)
    ? { code: 'brokenOptions' }
    : undefined;
}

/** One file's questions in the same order, with a problem on each that may have been misread. */
export async function checkSoundness(
  questions: FoundQuestion[],
  { hasFigures = false, explicit = false, checkpoint }: SoundnessOptions = {},
): Promise<FoundQuestion[]> {
  const real = questions.filter(({ problem }) => problem?.code !== 'strayText');
  const norms = normsOf(explicit ? [] : sampleOf(real));
  const checked: FoundQuestion[] = [];
  await pacedBy(checkpoint, 1)(questions, (found) => {
    const { question } = found;
    const isOpen = !explicit && (!found.problem || KEY_PROBLEMS.includes(found.problem.code));
    const problem =
      isOpen &&
      (misreadingIn(found) ??
        oddityOf(found, norms) ??
        missingPartOf(question, hasFigures) ??
        doubtAbout(found, norms.guessesAreSound));
    if (found.isGuessed) delete found.isGuessed;
    checked.push(problem ? { ...found, problem } : found);
  });

  const held = countOf(
    checked,
    ({ problem }) => problem && problem.code !== 'strayText' && !LOSSES.includes(problem.code),
  );
  if (explicit || real.length < FEWEST_FOR_NORM || held <= MOSTLY_HELD * real.length) return checked;
  // A file may give the keys of one part only. Chance seldom makes several sound choice questions in a row.
  const isSound = (at: number) => checked[at]?.question.type === 'choice' && !checked[at]?.problem;
  const isInRow = (at: number) =>
    SOUND_ROW.some((back) => SOUND_ROW.every((step) => isSound(at - back + step)));
  return checked.map((found, at) =>
    found.problem || isInRow(at) ? found : { ...found, problem: { code: 'suspectFile' } },
  );
}
