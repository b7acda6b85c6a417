// Applies what the learner said of single lines. Everything after this takes their word as settled.
import type { LineCorrection, LineRole } from '../layout';
import { type Line, numberOf } from '../lines/line';
import type { Each } from '../pace';

const FIRST_WORD = /^[\u2e80-\u9fff]{1,2}|^\S{1,20}/;
const TWO_WORDS = /^[\u2e80-\u9fff]{1,4}|^\S{1,20}(?:\s+\S{1,20})?/;

/** What lines share that begin alike. Calling one `B.` the answer says nothing of the other letters. */
function shapeOf({ text, opening, label, heading }: Line, role: LineRole): string {
  if (opening?.kind === 'letter') return role === 'answer' ? opening.written : opening.family;
  if (opening?.kind === 'number' && (opening.name || !opening.doubtful))
    return `${heading} ${opening.family}`;
  if (label) return label.name.replace(/\d+/g, '#');
  if (opening?.kind === 'bullet') return opening.sign;
  if (heading) return `heading ${heading}`;
  return ((role === 'ignored' ? TWO_WORDS : FIRST_WORD).exec(text)?.[0] ?? '').replace(/\d+/g, '#');
}

function apply(line: Line, role: LineRole, sharedWord: string | undefined): void {
  line.said = role;
  line.field = undefined;
  line.form = line.form === 'rule' ? undefined : line.form;
  const isItem = line.opening !== undefined && !line.label && !numberOf(line)?.doubtful;
  if (role === 'answer' && isItem && line.opening?.end !== line.text.length) line.role = 'text';
  else if (role === 'answer' || role === 'explanation') {
    line.role = 'text';
    line.field = role;
    line.label ??= { name: '', end: sharedWord && line.text.startsWith(sharedWord) ? sharedWord.length : 0 };
    line.opening = undefined;
  } else {
    line.role = role === 'option' ? 'text' : role;
    if (role === 'option') line.opening ??= { kind: 'bullet', end: 0, sign: '' };
    if (role === 'question' && line.label && !line.opening && sharedWord !== undefined)
      line.field = 'question';
    else line.label = undefined;
    if (role === 'text') line.opening = line.heading = undefined;
  }
}

/** A later correction wins over an earlier one. */
export async function applyCorrections(lines: Line[], corrections: readonly LineCorrection[], each: Each) {
  if (corrections.length === 0) return;
  const byNumber = new Map<number, Line>();
  await each(lines, (line) => byNumber.has(line.line) || byNumber.set(line.line, line));
  const rules = corrections.flatMap(({ line, role, alike }) => {
    const target = byNumber.get(line);
    return target
      ? {
          line,
          role,
          shape: alike ? shapeOf(target, role) : undefined,
          word: alike ? FIRST_WORD.exec(target.text)?.[0] : undefined,
        }
      : [];
  });
  rules.reverse();
  await each(lines, (line) => {
    const rule = rules.find(({ line: number, role, shape }) =>
      shape === undefined ? number === line.line : shape === shapeOf(line, role),
    );
    if (rule) apply(line, rule.role, rule.word);
  });
}
