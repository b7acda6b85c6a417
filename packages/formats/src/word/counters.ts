// Writes a list's counter in one of Word's number formats (ECMA-376 part 1, 17.18.59).

const LATIN = 'abcdefghijklmnopqrstuvwxyz';
const CYRILLIC = 'абвгдежзиклмнопрстуфхцчшщыэюя';
const GREEK = 'αβγδεζηθικλμνξοπρστυφχψω';
const CIRCLED = '①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳';

const ALPHABETS: [format: RegExp, letters: string][] = [
  [/^lowerLetter/, LATIN],
  [/^upperLetter/, LATIN.toUpperCase()],
  [/^russianLower/, CYRILLIC],
  [/^russianUpper/, CYRILLIC.toUpperCase()],
  [/^α/, GREEK],
  [/^Α/, GREEK.toUpperCase()],
  [/^decimalEnclosedCircle/, CIRCLED],
  [/^ideographTraditional/, '甲乙丙丁戊己庚辛壬癸'],
  [/^aiueo/, 'アイウエオカキクケコサシスセソ'],
  [/^iroha/, 'イロハニホヘトチリヌルヲ'],
  [/^ganada/, '가나다라마바사아자차카타파하'],
  [/^chosung/, 'ㄱㄴㄷㄹㅁㅂㅅㅇㅈㅊㅋㅌㅍㅎ'],
  [/^arabicAlpha/, 'أبتثجحخدذرزسشصضطظعغفقكلمنهوي'],
  [/^arabicAbjad/, 'أبجدهوزحطيكلمنسعفصقرشتثخذضظغ'],
  [/^hebrew/, 'אבגדהוזחטי'],
  [/^thaiLetters/, 'กขคงจฉชซฌญ'],
];

const ROMAN = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});

function roman(count: number): string {
  const [letters, value] = ROMAN.find(([, value]) => value <= count) ?? [];
  return value ? letters + roman(count - value) : '';
}

function chinese(count: number): string {
  const digit = (value: number) => '一二三四五六七八九'[value - 1] ?? '';
  const tens = Math.floor(count / 10);
  return (tens > 1 ? digit(tens) : '') + (tens > 0 ? '十' : '') + digit(count % 10);
}

/** Past the end of its alphabet, a counter is written in digits. */
export function formatCounter(count: number, format: string): string {
  if (format === 'none') return '';
  if (format === 'decimalZero') return String(count).padStart(2, '0');
  if (format === 'decimalEnclosedParen') return `(${count})`;
  if (format === 'decimalEnclosedFullstop') return `${count}.`;
  if (format.endsWith('Roman') && count > 0 && count < 4000)
    return format === 'upperRoman' ? roman(count).toUpperCase() : roman(count);
  if (/^(?:chinese|japanese|taiwanese)Counting/.test(format) && count > 0 && count < 100)
    return chinese(count);
  return ALPHABETS.find(([name]) => name.test(format))?.[1][count - 1] ?? String(count);
}
