// The alphabets and numerals that lists are counted in.

const ALPHABETS = [
  'abcdefghijklmno',
  // Uzbek typists spell the third letter as it sounds.
  'absde',
  'абвгдежзик',
  'абвгдеєжз',
  'αβγδεζηθ',
  'アイウエオカキク',
  'イロハニホヘト',
  'あいうえお',
  '가나다라마바',
  'ㄱㄴㄷㄹㅁ',
  '甲乙丙丁戊己',
  'أبجدهوزح',
  'ابتثجح',
  'אבגדהו',
  'กขคงจฉ',
  'कखगघङ',
  'अबसद',
  'কখগঘঙ',
  'աբգդե',
  'აბგდე',
];

/** Cyrillic and Greek letters that typists use for the Latin ones that they look like. */
const LOOKALIKES = new Map(Object.entries({ а: 'a', в: 'b', с: 'c', е: 'e', α: 'a', β: 'b' }));

const POSITIONS = new Map<string, number[]>();
for (const alphabet of ALPHABETS)
  [...alphabet].forEach((letter, at) => POSITIONS.set(letter, [...(POSITIONS.get(letter) ?? []), at]));
for (const [letter, latin] of LOOKALIKES)
  POSITIONS.set(letter, [...(POSITIONS.get(letter) ?? []), ...(POSITIONS.get(latin) ?? [])]);

/** Every place, from 0, that a letter has in some alphabet. The likeliest comes first. */
export const positionsOf = (letter: string): readonly number[] => POSITIONS.get(letter.toLowerCase()) ?? [];

export const asLatin = (letter: string): string =>
  LOOKALIKES.get(letter.toLowerCase()) ?? letter.toLowerCase();

/** For a regular expression's character class. */
export const LETTERS = [...POSITIONS.keys()].map((letter) => letter + letter.toUpperCase()).join('');

const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const WIDE = /[！-～\u3000\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]/g;

/** With ASCII for full-width signs and other scripts' digits. Every character keeps its place. */
export const narrowed = (text: string): string =>
  text.replace(WIDE, (sign) => {
    const code = sign.charCodeAt(0);
    const zero = DIGIT_ZEROS.find((first) => code >= first && code < first + 10);
    return zero ? String(code - zero) : sign.normalize('NFKC');
  });

const ROMAN: Record<string, number | undefined> = { i: 1, v: 5, x: 10 };

export const romanValue = (numeral: string): number =>
  [...numeral.toLowerCase()]
    .map((sign) => ROMAN[sign] ?? 0)
    .reduce((sum, value, at, values) => sum + (value < (values[at + 1] ?? 0) ? -value : value), 0);

export function chineseValue(numeral: string): number {
  const digit = (sign = '') => (sign ? '一二三四五六七八九'.indexOf(sign) + 1 : 0);
  const [tens, ones] = numeral.split('十');
  return ones === undefined ? digit(tens) : 10 * (digit(tens) || 1) + digit(ones);
}

export const CIRCLED = '①-⑩❶-❿➀-➉';

/** A filled circle counts as an open one does. */
export const circledValue = (sign: string): number =>
  sign.charCodeAt(0) + 1 - ([0x2780, 0x2776, 0x2460].find((first) => sign.charCodeAt(0) >= first) ?? 0);
