// Works out which column is what, from the header or, without one, from the cells.
import { byLetters, byNumbers, byText } from '../answers';
import { filledCells, usualWidth, type ColumnRole, type Row, type Table } from './table';

/** Our own CSV says that its cells are Markdown by giving the question column this name. */
export const EXPORTED_STEM_HEADER = 'Question (Markdown)';

const HEADER_WITHIN_ROWS = 30;
const SAMPLE_ROWS = 200;

const OPTION_WORDS =
  'option|opt|op|choice|alternative|alternativa|opcion|opcao|opzione|choix|вариант|選択肢|보기|选项|選項';
const ANSWER_WORDS = 'answer|ans|antwort|reponse|respuesta|resposta|risposta|ответ|答案';

/** Spelled as `bareName` leaves them. */
const NAMES: [ColumnRole, RegExp][] = [
  [
    'stem',
    /^(q|questions?(text|stem|title|body|content)?|stem|prompt|front|term|word|problem|frage|vorderseite|enonce|pregunta|enunciado|pergunta|questao|domanda|вопрос|問題文|문제|질문|题干|题目|问题|试题|(题目|试题|题干)(内容|名称|描述)|正面|題目|題幹|問題)$/,
  ],
  [
    'answer',
    /^((correct|right)(answers?|options?|choices?)?(letters?|index|idx|number|no|keys?|text)?|(reference|model)?answers?(key|letter|index|idx|number|text)?|ans|keys?|back|definition|meaning|translation|(richtige)?antwort|losung|ruckseite|(bonne)?reponse(correcte)?|respuesta(correcta)?|resposta(correta|certa)?|gabarito|risposta(corretta)?|(правильныи)?ответ|正解|解答|答え|정답|(正确|参考|标准|正確|參考)?答案|正确选项|背面|释义)$/,
  ],
  ['wrongOption', /^((wrong|incorrect)(answer|option|choice)?|distractor|错误(答案|选项)|干扰项)[a-z\d]?$/],
  ['optionList', /^(options|choices|alternatives|选项|選項)$/],
  ['option', new RegExp(`^([a-j]|(${OPTION_WORDS})([a-j]|\\d\\d?)?|[a-j](选项|项))$`)],
  ['blank', /^(blank|gap|空|填空|第)\d\d?空?(答案)?$/],
  [
    'explanation',
    /^((answer)?explanations?|rationale|feedback|reason(ing)?|solution|notes?|extra|comments?|erklarung|explication|explicacion|explicacao|spiegazione|пояснение|解説|해설|(答案|试题|题目)?(解析|详解)|解释|备注)$/,
  ],
  ['type', /^((question|q)?type|kind|题型|(题目|试题)?类型|題型)$/],
  ['tags', /^(tags?|keywords?|labels|标签|知识点|標籤)$/],
  ['folder', /^(folder|category|topic|chapter|section|subject|deck|unit|文件夹|目录|章节|分类|科目)$/],
];
const NUMBERED_ANSWER = new RegExp(`^(${ANSWER_WORDS})([a-j]|\\d\\d?)$`);
const FALLBACK_STEM = /^(text|title|content|标题|内容)$/;

/** Drops case, accents, spacing, punctuation and remarks such as "(required)" or "- max 120 characters". */
const bareName = (cell: string) =>
  cell
    .slice(0, 200)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/(?<=\S)\s*[([【](?![a-j\d][)\]】]).*|\s-\s.{3,}|\n.{3,}/gs, '')
    .normalize('NFC')
    .replace(/[^a-z\dа-я\u3040-\u9fff\uac00-\ud7a3]/g, '');

function rolesNamed(cells: string[]): ColumnRole[] {
  const names = cells.map(bareName);
  const roles = names.map((name) => NAMES.find(([, pattern]) => pattern.test(name))?.[0] ?? 'ignored');
  const recast = (pattern: RegExp, role: ColumnRole) =>
    names.forEach((name, column) => pattern.test(name) && (roles[column] = role));
  // "Answer 1" to "Answer 4" are options when another column, or a star, says which is correct.
  if (roles.includes('answer') || names.filter((name) => NUMBERED_ANSWER.test(name)).length > 1)
    recast(NUMBERED_ANSWER, 'option');
  if (!roles.includes('stem')) recast(FALLBACK_STEM, 'stem');
  if (!roles.includes('answer')) recast(/^solution$/, 'answer');
  if (!roles.includes('answer') && !names.includes('b')) recast(/^a$/, 'answer');
  return roles;
}

function isHeader(row: Row, at: number, rows: Row[]): boolean {
  const named = rolesNamed(row.cells).filter((role) => role !== 'ignored');
  if (!named.includes('stem')) return named.includes('answer') && named.length > 2;
  if (named.some((role) => role !== 'stem')) return true;
  // In a vocabulary list, "la pregunta, question" is a card like those above it.
  const { length } = filledCells(row);
  const saysQuestion = row.cells.some((cell) => /^(questions?|stem|题干|题目)$/i.test(cell.trim()));
  return (
    length > 1 &&
    (saysQuestion || named.length > 1) &&
    rows.slice(0, at).every((above) => filledCells(above).length < length)
  );
}

export const headerIndex = (rows: Row[]): number => rows.slice(0, HEADER_WITHIN_ROWS).findIndex(isHeader);

/** Two columns are front and back. More are understood only as a question, options and a last column that picks one. */
function rolesFromCells(allRows: Row[]): ColumnRole[] {
  const width = usualWidth(allRows);
  const rows = allRows.slice(0, SAMPLE_ROWS).filter(({ cells }) => cells.length === width);
  const roles = Array.from({ length: width }, (): ColumnRole => 'ignored');
  const textAt = (row: Row, column: number) => row.cells[column]?.trim() ?? '';
  const used = [...roles.keys()].filter((column) => rows.some((row) => textAt(row, column)));
  if (used.length > 2 && rows.every((row) => /^\d*\.?$/.test(textAt(row, used[0] ?? 0)))) used.shift();
  const [stem, ...others] = used;
  const last = others.pop();
  if (stem === undefined) return roles;
  roles[stem] = 'stem';
  if (last === undefined) return roles;
  const picksAnOption = (row: Row) => {
    const [answer, options] = [textAt(row, last), others.map((column) => textAt(row, column))];
    return (
      byLetters(answer, options) ??
      byText(answer, options) ??
      byNumbers(answer, options, 1) ??
      byNumbers(answer, options, 0)
    );
  };
  if (others.length === 0) roles[last] = 'answer';
  else if (others.length > 1 && rows.filter(picksAnOption).length > rows.length / 2) {
    for (const column of others) roles[column] = 'option';
    roles[last] = 'answer';
  }
  return roles;
}

export function tableOf(rows: Row[], sheet?: string): Table {
  const header = headerIndex(rows);
  const names = rows[header]?.cells;
  if (!names) return { sheet, rows, cells: 'plain', header, roles: rolesFromCells(rows) };
  const roles = rolesNamed(names);
  if (roles.length === 2 && roles.includes('ignored')) roles[roles.indexOf('ignored')] = 'answer';
  const exported = names.some((name) => name.trim().toLowerCase() === EXPORTED_STEM_HEADER.toLowerCase());
  return { sheet, rows, cells: exported ? 'exported' : 'plain', header, roles };
}

const ORDINAL = new RegExp(
  `^(?:${OPTION_WORDS}|${ANSWER_WORDS}|blank|gap|[\\u3400-\\u9fff]*)([a-j]|\\d\\d?)[\\u3400-\\u9fff]*$`,
);

/**
 * The columns that have a role. Options and blanks come in the order of their names, wherever they stand,
 * and a letter that has no column is -1, so that the answer "C" never lands on option D.
 */
export function columnsWith({ roles, rows, header }: Table, wanted: ColumnRole): number[] {
  const columns = roles.flatMap((role, column) => (role === wanted ? [column] : []));
  if (wanted !== 'option' && wanted !== 'blank') return columns;
  const ordinals = columns.map(
    (column) => ORDINAL.exec(bareName(rows[header]?.cells[column] ?? ''))?.[1] ?? '',
  );
  if (columns.length === 0 || ordinals.includes('') || new Set(ordinals).size < columns.length)
    return columns;
  const inOrder = [...ordinals].sort((left, right) => left.length - right.length || (left < right ? -1 : 1));
  const letters = 'abcdefghij';
  const wantedOrder = ordinals.every((ordinal) => letters.includes(ordinal))
    ? [...letters.slice(0, letters.indexOf(inOrder.at(-1) ?? '') + 1)]
    : inOrder;
  return wantedOrder.map((ordinal) => columns[ordinals.indexOf(ordinal)] ?? -1);
}
