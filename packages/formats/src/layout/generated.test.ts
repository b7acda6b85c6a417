// One bank, written in many layouts whose labels no list of words knows, reads back the same.
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { checkSoundness } from '../soundness';
import { blocksOfText } from '../text-files/text-reader';
import { readBlocks } from '.';

const BANK = [
  [
    'Which planet is the largest?',
    ['Mars', 'Jupiter', 'Venus', 'Earth'],
    1,
    'It is eleven times as wide as our own.',
  ],
  [
    'Light travels fastest through',
    ['a vacuum', 'water', 'glass'],
    0,
    'Every medium slows a wave of light down.',
  ],
  ['In 1969, 3 men flew to the', ['Sun', 'poles', 'coast', 'Moon'], 3, 'Two of them walked on its surface.'],
  ['What is 2.5 times 4?', ['8', '9.5', '10', '12'], 2, 'Four halves make two, and four twos make eight.'],
  ['Who wrote to J. R. Smith?', ['Ann Lee', 'Bo Chan', 'Cy Roe'], 1, 'The letter is signed at the bottom.'],
  ['水的化学式是什么？', ['H2O', 'CO2', 'NaCl', 'O2'], 0, '每个水分子有两个氢原子和一个氧原子。'],
  [
    'Pick the noble gas:',
    ['oxygen', 'nitrogen', 'neon', 'steam', 'ozone'],
    2,
    'Its outer shell of electrons is full.',
  ],
];

const invented = fc
  .tuple(
    fc.constantFrom('Zor', 'Vek', 'Plu', 'Мур', 'Ξαν', 'Thö'),
    fc.constantFrom('bix', 'nal', 'tosk', 'ша'),
  )
  .map((parts) => parts.join(''));

const layouts = fc
  .record({
    words: fc.uniqueArray(invented, { minLength: 4, maxLength: 4 }),
    number: fc.constantFrom('#. ', '#) ', '(#) ', '[#] ', '#、', '# - ', 'W #: ', 'W #\n', 'W: ', '7.# ', ''),
    first: fc.constantFrom(1, 1, 41),
    letters: fc.constantFrom('ABCDE', 'abcde', 'абвгд', 'ΑΒΓΔΕ', 'アイウエオ', '12345', '①②③④⑤'),
    label: fc.constantFrom('#. ', '#) ', '(#) '),
    between: fc.constantFrom('\n', '\n', '\n\n', '\t'),
    key: fc.constantFrom(
      'label',
      'brackets',
      'label and text',
      'before',
      'after',
      'end',
      'grid',
      'second file',
    ),
    sign: fc.constantFrom('*', '+', '✓', '@'),
    explains: fc.boolean(),
    gap: fc.constantFrom('\n', '\n\n'),
    hasChapters: fc.boolean(),
  })
  .filter(({ number, letters, key, first, between, hasChapters }) => {
    const [isNumbered, isDigits, isApart] = [
      number.includes('#'),
      /1|①/.test(letters),
      /end|grid|file/.test(key),
    ];
    // A key that lies apart needs numbers to go by and letters to tell it from them.
    if (isApart && (!isNumbered || number === '7.# ' || !/^[Aaа]/.test(letters))) return false;
    if (isDigits && (between === '\t' || key === 'before')) return false;
    return isNumbered || (first === 1 && !hasChapters);
  });

function write({
  words: [question, answer, reason, chapter],
  number,
  first,
  letters,
  label,
  between,
  key,
  sign,
  explains,
  gap,
  hasChapters,
}) {
  const lettered = (at) => (letters[0] === '①' ? `${letters[at]} ` : label.replace('#', letters[at]));
  const entries = BANK.map(([stem, options, right, explanation], at) => {
    const marked = options.map(
      (text, place) =>
        (key === 'before' && place === right ? sign : '') +
        lettered(place) +
        text +
        (key === 'after' && place === right ? ` ${sign}` : ''),
    );
    const stated = {
      label: `${answer}: ${letters[right]}`,
      brackets: `【${answer}】${letters[right]}`,
      'label and text': `${answer}: ${lettered(right)}${options[right]}`,
    }[key];
    const heading = hasChapters && at % 4 === 0 ? `${chapter.toUpperCase()} ${at / 4 + 1}\n\n` : '';
    const lines = [
      number.replace('W', question).replace('#', first + at) + stem,
      marked.join(between),
      stated,
      explains && `${reason}: ${explanation}`,
    ];
    return heading + lines.filter(Boolean).join('\n');
  });
  const keys = BANK.map(([, , right], at) => [first + at, letters[right]]);
  const listed = keys.map((pair) => pair.join('. ')).join('\n');
  const closing =
    {
      end: `\n\n${answer}\n${listed}`,
      grid: `\n\n${keys.map(([at]) => at).join('\t')}\n${keys.map(([, letter]) => letter).join('\t')}`,
    }[key] ?? '';
  return { text: entries.join(gap) + closing, key: key === 'second file' ? listed : undefined };
}

it('reads one bank back from any layout', { timeout: 30_000 }, async () => {
  await fc.assert(
    fc.asyncProperty(layouts, async (layout) => {
      const { text, key } = write(layout);
      const { questions } = await readBlocks(blocksOfText(text, 'txt'), {
        key: key && blocksOfText(key, 'txt'),
      });
      const read = (await checkSoundness(questions)).filter(({ problem }) => problem?.code !== 'strayText');
      expect(
        read.map(
          ({ problem, question }) =>
            problem?.code ?? [
              question.stem,
              question.options.map((option) => option.text),
              question.correctKeys.join(),
            ],
        ),
        text,
      ).toEqual(BANK.map(([stem, options, right]) => [stem, options, 'ABCDE'[right]]));
      if (layout.explains)
        read.forEach(({ question }, at) => expect(question.explanation, text).toContain(BANK[at][3]));
    }),
    { seed: 14, numRuns: 400 },
  );
});
