// Says what each line of a typed list looks like on its own. Its neighbours decide what it is.
import { EXPORT_MARK, INDENT } from '../export/markdown';
import { ROWS_PER_SLICE, type Checkpoint } from '../found';

export type Label = 'answer' | 'blanks' | 'explanation' | 'tags' | 'folder' | 'type';

type Shape =
  | { kind: 'blank' | 'rule' | 'code' | 'text' | 'heading' | 'keyHeading' | 'bullet' }
  /** `style` tells `## 1.` and `Q1` from a plain `1.`, which may be a step inside a question. */
  | {
      kind: 'numbered';
      number?: number;
      style: 'plain' | 'bracket' | 'strong';
      answer?: string;
      reference?: string;
    }
  | { kind: 'option'; position: number; lowerCase: boolean; colon: boolean; marked: boolean }
  | { kind: 'checkbox'; marked: boolean }
  | { kind: 'label'; label: Label };

/** `raw` is the line as written, and `text` what follows its number, letter or label. */
export type Line = Shape & { line: number; raw: string; text: string };

const LABELS: [Label, string][] = [
  [
    'explanation',
    'explanations?(?:/reference)?|erklärung|explication|explicación|explicação|spiegazione|пояснение|解説|해설|rationale|reason|feedback|solution|working|(?:答案|试题)?解析|详解|解释|分析|解答?',
  ],
  [
    'answer',
    '(?:the )?(?:correct|right|model|reference|sample|suggested) (?:answer|option|choice)(?:s|\\(s\\))?|the correct answers? (?:is|are)|answers?|ans|correct|key|(?:richtige )?antwort|(?:bonne )?réponse|respuesta(?: correcta)?|resposta(?: correta)?|gabarito|risposta|(?:правильный )?ответ|正解|정답|(?:正确|参考|标准|正確|參考)?答案|答',
  ],
  ['blanks', 'blanks'],
  ['tags', 'tags?|标签|知识点'],
  ['folder', 'folder|category|topic|文件夹|章节'],
  ['type', 'type|题型'],
];
const LABEL_NAMES = LABELS.map(([, names]) => `(${names})`).join('|');
const LABEL = new RegExp(
  `^(?:[-*>✅] ?|我的答案[:：].{0,200}?(?=正确答案))?(?:[【[](?=[^:：\\]】]{1,20}[\\]】]))?(?:${LABEL_NAMES})(?:\\s?[:：=]|[】\\]] ?[:：]?|(?<=ans)\\.| [-–] )\\s*`,
  'i',
);
const UNPUNCTUATED_ANSWER =
  /^(?:(?:[Tt]he )?(?:[Cc]orrect )?(?:[Aa]nswer|ANSWER|Ans)(?: is)? |(?:正确)?答案[是为]? ?)(\(?[A-H]{1,8}\)?)[.。]?$/;
const PART = '(?:chapter|unit|part|section|test|quiz) \\d+';
const KEY_NAMES =
  '(?:answer (?:key|sheet)s?|(?:correct )?answers)(?: (?:and|&|with) (?:explanations|rationales?|solutions))?';
const KEY_HEADING = new RegExp(
  `^(?:(?:${PART}\\W{1,3})?${KEY_NAMES}(?:\\W{1,3}(?:for |to )?${PART}\\)?)?|key|solutions|(?:[一二三四五六七八九十]+、)?[【[]?(?:参考|标准|正确|參考)?答案(?:[与及和]解析)?[】\\]]?)[:：]?$`,
  'i',
);
const TEST_BANK_SECTION = /^(?:MULTIPLE CHOICE|TRUE\/FALSE|COMPLETION|MATCHING|SHORT ANSWER|ESSAY)$/;
const SECTION =
  /^(?:[一二三四五六七八九十]{1,3}[、.．]|第[一二三四五六七八九十\d]{1,3}(?:部分|[章节卷])|(?:part|section|chapter|unit) (?:\d+|[ivx]+|[a-z])(?:$|\s?[:.\-–—])|(?:单项?选择?|多项?选择?|判断|填空|简答|选择)题[:：]?$)/i;
const NAMED_NUMBER =
  /^(?:(?:question|problem|q)(?: no[.:]?|\.)? ?#?(\d{1,6})(?: ?[.):：\-–]|\s|$)|第 ?(\d{1,6}) ?题[.:：、]?|(?:question|q|front|frage|pregunta|pergunta|вопрос|问题?|题目) ?[:：]|q\.\s)\s*/i;
const NUMBER = /^([(（])?(\d{1,6}) ?(?:[)）、．]|\\?\.(?!\d)|\.(?=\d+[\u3400-\u9fff])|:\s)\s*/;
const ID_AND_ANSWER = /^([A-Z]{0,4}\d[\w.-]{1,12}) +\(([A-H]{1,8})\) *(\[.*\])?$/;
const OPTION =
  /^(?:[-+•*] +)?([*✓✔√] ?)?(?:[(（[]([A-Za-z])[)）\]]\.?|([A-Za-z]) ?(?:([:：])|[)）、．]|\.(?![A-Za-z]\.)))\s*/;
const CHECKBOX = /^(?:(?:[-+*]|\d\.) +)?(?:\[([ xX✓✔]?)\](?!\()|[☐□]|([☑☒]))\s*/;
const BULLET = /^(?:[-+*–] +|[•▪●◦·‣■\uf0b7\uf0a7]\s*)/;
const RULE = /^(?:([-*=])(?: ?\1){2,}|~~|<\/details>)$/;
const WRAPPER =
  /^(?:<\/?(?:p|br ?\/?)>|<details[^<>]*>|<summary[^<>]*>(?:[^<]|<\/?(?:b|strong|i|em)>)*<\/summary>|<!--[^<>]*-->)+$/;
const PAGE_NUMBER = /^(?:page \d+(?: of \d+)?|[-–] ?\d+ ?[-–]|第 ?\d+ ?页.{0,12})$/i;
const FENCE = /^\s*(`{3,}(?!.*`)|~{3,})/;

const halfWidth = (text: string) =>
  text.replace(/^[(（]?[０-９Ａ-Ｚａ-ｚ]+(?=[.．、)）])/, (run) => run.normalize('NFKC'));

function shapeOf(written: string, markdown: boolean): Shape & { text: string } {
  if (written === '') return { kind: 'blank', text: '' };
  if (RULE.test(written)) return { kind: 'rule', text: '' };
  const hashes = markdown ? /^#{1,6}(?! of )\s*/.exec(written)?.[0] : undefined;
  // Bold around a number, letter or label is decoration: `**Answer:** B`, `**1. Why?**`.
  const bare = halfWidth(written.slice(hashes?.length));
  const unbolded = bare.replace(/^((?:[-*>✅] )?)\*\*([^*]+)\*\*/, '$1$2');
  const after = (match: RegExpExecArray) => unbolded.slice(match[0].length);

  if (KEY_HEADING.test(unbolded)) return { kind: 'keyHeading', text: '' };
  let match = LABEL.exec(unbolded);
  if (match)
    return {
      kind: 'label',
      label: LABELS[match.slice(1).findIndex(Boolean)]?.[0] ?? 'answer',
      text: after(match),
    };
  if ((match = UNPUNCTUATED_ANSWER.exec(unbolded)))
    return { kind: 'label', label: 'answer', text: match[1] ?? '' };
  if ((match = CHECKBOX.exec(bare))) {
    return {
      kind: 'checkbox',
      marked: Boolean(match[1]?.trim() || match[2]),
      text: bare.slice(match[0].length),
    };
  }
  if ((match = NAMED_NUMBER.exec(unbolded))) {
    return {
      kind: 'numbered',
      style: 'strong',
      number: Number(match[1] ?? match[2]) || undefined,
      text: after(match),
    };
  }
  if ((match = ID_AND_ANSWER.exec(unbolded))) {
    return {
      kind: 'numbered',
      style: 'strong',
      answer: match[2],
      reference: `${match[1]} ${match[3] ?? ''}`.trim(),
      text: '',
    };
  }
  if ((match = NUMBER.exec(unbolded))) {
    return {
      kind: 'numbered',
      style: hashes ? 'strong' : match[1] ? 'bracket' : 'plain',
      number: Number(match[2]),
      text: after(match),
    };
  }
  if (hashes || SECTION.test(unbolded) || TEST_BANK_SECTION.test(unbolded))
    return { kind: 'heading', text: unbolded };
  if ((match = OPTION.exec(unbolded))) {
    const letter = match[2] ?? match[3] ?? '';
    const position = letter.toUpperCase().charCodeAt(0) - 65;
    return {
      kind: 'option',
      position,
      lowerCase: letter >= 'a',
      colon: Boolean(match[4]),
      marked: Boolean(match[1]),
      text: after(match),
    };
  }
  if ((match = BULLET.exec(written))) return { kind: 'bullet', text: written.slice(match[0].length) };
  return { kind: 'text', text: written };
}

export const withoutBullet = (raw: string): string => raw.replace(BULLET, '');

/** Whether a line has no number, letter, label or other mark of a list. */
export const isProse = (raw: string): boolean => shapeOf(raw.trim(), true).kind === 'text';

const EXPORTED_FIELD = /^(?:(\d+)\.|- \[([ xX])\]|- (Answer|Blanks|Explanation|Tags|Folder):)(?: |$)/;

/** In our own export, what follows a field's opening is never markup of the list. */
function exportedLine(raw: string, line: number): Line | undefined {
  if (raw === '' || raw.startsWith(INDENT))
    return { kind: 'code', line, raw: raw.slice(INDENT.length), text: '' };
  const [opening, number, tick, label] = EXPORTED_FIELD.exec(raw) ?? [];
  if (!opening) return undefined;
  const place = { line, raw, text: raw.slice(opening.length) };
  if (number) return { kind: 'numbered', style: 'strong', number: Number(number), ...place };
  if (label) return { kind: 'label', label: label.toLowerCase() as Label, ...place };
  return { kind: 'checkbox', marked: tick !== ' ', ...place };
}

/** A running footer such as "3 of 19 Biology" repeats with only its first number changed. */
function footerTest(rawLines: string[]): (written: string) => boolean {
  const footerOf = (raw: string) =>
    raw.length < 100 ? /^\s*(?:page )?\d+ (of \d+.*)/i.exec(raw)?.[1]?.trim() : undefined;
  const counts = new Map<string | undefined, number>();
  for (const footer of rawLines.map(footerOf)) if (footer) counts.set(footer, (counts.get(footer) ?? 0) + 1);
  return (written) =>
    PAGE_NUMBER.test(written) || (counts.size > 0 && (counts.get(footerOf(written)) ?? 0) > 2);
}

export const isOwnExport = (text: string): boolean => text.trimStart().startsWith(EXPORT_MARK);

export async function classifyLines(
  text: string,
  markdown: boolean,
  checkpoint?: Checkpoint,
): Promise<Line[]> {
  const rawLines = text.split('\n');
  const exported = isOwnExport(text);
  const isFooter = footerTest(rawLines);
  const lines: Line[] = [];
  let lastFence = rawLines.length - 1;
  while (lastFence >= 0 && !/^\s*(```|~~~)/.test(rawLines[lastFence] ?? '')) lastFence--;
  let fence: string | undefined;
  for (const [index, raw] of rawLines.entries()) {
    if (index % ROWS_PER_SLICE === 0) await checkpoint?.(index / rawLines.length);
    const line = index + 1;
    const own = exported ? exportedLine(raw, line) : undefined;
    const marker = own ? undefined : FENCE.exec(raw)?.[1];
    const written = raw.replace(/^[\u200b\ufeff]+/, '').trim();
    if (own) lines.push(own);
    else if (fence || (marker && index < lastFence)) {
      fence = !fence ? marker : marker?.startsWith(fence) ? undefined : fence;
      lines.push({ kind: 'code', line, raw, text: '' });
    } else if (!(markdown && WRAPPER.test(written)) && !isFooter(written)) {
      lines.push(Object.assign(shapeOf(written, markdown), { line, raw: raw.trimEnd() }));
    }
  }
  return lines;
}
