// Gathers classified lines into one block for each question, and sets aside the text that belongs to none.
import { kindNamed, splitLettered, type KindOfQuestion } from '../answers';
import { ROWS_PER_SLICE, type Checkpoint } from '../found';
import { applyKey, shortEntries } from './answer-key';
import { continues, isAnswered, rawOf, type Block, type Numbered } from './block';
import type { Label, Line } from './lines';

/** How far to look for what follows a line. It keeps reading linear in a file of plain prose. */
const LOOKAHEAD = 60;
const PROSE = new Set(['blank', 'text', 'code', 'bullet']);

const isFirstOption = (line?: Line) =>
  line?.kind === 'checkbox' || (line?.kind === 'option' && line.position === 0);
const isAnswerLabel = (line?: Line) => line?.kind === 'label' && line.label === 'answer';
const isAside = ({ kind, raw }: Line) => kind === 'code' || /^\s*>/.test(raw);

class Gatherer {
  readonly blocks: Block[] = [];
  readonly stray: Line[] = [];
  private block?: Block;
  private field: 'stem' | 'option' | Label = 'stem';
  /** Prose since the last number, option or label. What comes next decides whose it is. */
  private pending: Line[] = [];
  /** The number that would continue a list inside the current question. */
  private nextStep?: number;
  private sectionKind?: KindOfQuestion;
  private keyedUpTo = 0;

  constructor(private readonly lines: Line[]) {}

  /** Takes the line at `at`, and returns the index of the next one to take. */
  take(at: number, line: Line): number {
    if (this.startsKey(at, line)) return this.takeKey(line.kind === 'keyHeading' ? at + 1 : at);
    if (line.kind === 'numbered' && !this.isStep(at, line)) this.open(line);
    else if (line.kind === 'option' || line.kind === 'checkbox') this.takeOption(at, line);
    else if (line.kind === 'label') this.takeLabel(line, line.label);
    else if (line.kind === 'keyHeading') this.takeLabel(line, 'answer');
    else if (line.kind === 'heading') this.takeHeading(at, line);
    else if (line.kind === 'rule') {
      if (!isAnswerLabel(this.following(at))) this.close();
    } else this.pending.push(line);
    return at + 1;
  }

  close(): void {
    this.settle(false);
    this.block = undefined;
  }

  private following(at: number): Line | undefined {
    for (let next = at + 1; next < at + LOOKAHEAD; next++) {
      if (!PROSE.has(this.lines[next]?.kind ?? '')) return this.lines[next];
    }
    return undefined;
  }

  private startsKey(at: number, line: Line): boolean {
    const first = this.blocks[this.keyedUpTo];
    if (!first || (isAnswered(first) && line.kind !== 'keyHeading')) return false;
    if (line.kind !== 'keyHeading') {
      const restarts = first.options.length > 0 && /^1\D/.test(line.raw) && this.field !== 'stem';
      return restarts && shortEntries(line).length > 0 && !isFirstOption(this.following(at));
    }
    const next = this.lines
      .slice(at + 1, at + 5)
      .find(({ kind }) => kind !== 'blank' && kind !== 'heading' && kind !== 'rule');
    if (next && shortEntries(next).length > 0) return true;
    // Under a lone unanswered question, "答案：" and a numbered list are its worked answer.
    const earlier = this.blocks.at(-2);
    return (
      next?.kind === 'numbered' &&
      (!this.block || isAnswered(this.block) || (earlier ? !isAnswered(earlier) : !/[:：]$/.test(line.raw)))
    );
  }

  private takeKey(from: number): number {
    this.close();
    const opensQuestion = (at: number) =>
      isFirstOption(this.following(at)) || (isAnswerLabel(this.following(at)) && this.lines[at]?.text !== '');
    const { end, unplaced } = applyKey(this.lines, from, this.blocks.slice(this.keyedUpTo), opensQuestion);
    this.keyedUpTo = this.blocks.length;
    this.setAside(unplaced);
    return Math.max(end, from + Number(end === from && this.lines[from - 1]?.kind !== 'keyHeading'));
  }

  /** Whether a numbered line is an item of a list inside a question, and not the next question. */
  private isStep(at: number, line: Numbered): boolean {
    const { block } = this;
    if (line.style === 'strong') return false;
    const next = this.following(at);
    const hasBody = block && (block.options.length > 0 || isAnswered(block));
    const hasOwnBody =
      (hasBody && isFirstOption(next)) || (block && isAnswered(block) && isAnswerLabel(next));
    const above = this.lines[at - 1];
    const underUnnumberedStem =
      !block?.opening &&
      this.pending.length > 0 &&
      /[?:？：]$/.test(above?.raw ?? '') &&
      this.listEndsInOptions(at);
    const inList =
      line.number === this.nextStep ||
      (line.number === 1 &&
        (underUnnumberedStem ||
          (block && (this.field !== 'option' || (block.opening && block.loneSubItem)))));
    const otherStyle =
      block?.opening &&
      block.opening.style !== line.style &&
      (block.opening.style === 'strong' || line.style === 'bracket');
    const wrappedYear =
      block?.opening &&
      above?.kind !== 'blank' &&
      (line.number ?? 0) > (block.opening.number ?? 0) + 100 &&
      this.field === 'stem';
    const withinStem =
      !block?.opening &&
      line.number === this.nextStep &&
      this.pending.length > 0 &&
      this.field !== 'explanation';
    const isStep = Boolean(withinStem || ((inList || otherStyle || wrappedYear) && !hasOwnBody));
    if (isStep) this.nextStep = (line.number ?? 0) + 1;
    return isStep;
  }

  private listEndsInOptions(at: number): boolean {
    const after = this.lines.slice(at + 1, at + LOOKAHEAD);
    return (
      after[0]?.kind === 'numbered' &&
      isFirstOption(after.find(({ kind }) => kind !== 'numbered' && kind !== 'blank'))
    );
  }

  private open(opening: Numbered): void {
    this.close();
    const block = this.start(opening.line, [
      { kind: 'text', line: opening.line, raw: opening.text, text: opening.text },
    ]);
    block.opening = opening;
    if (opening.answer) block.keyed.push(opening.answer);
  }

  private start(line: number, stem: Line[]): Block {
    this.block = { line, stem, kind: this.sectionKind, options: [], fields: {}, keyed: [] };
    this.blocks.push(this.block);
    this.field = 'stem';
    this.nextStep = undefined;
    return this.block;
  }

  /** Starts a question that has no number. Its stem is the last paragraph, with any code or list under it. */
  private openUnnumbered(line: Line): Block {
    const { pending } = this;
    let start = pending.length;
    const skip = (test: (above: Line) => boolean) => {
      for (let above = pending[start - 1]; above && test(above); above = pending[start - 1]) start--;
    };
    skip((above) => above.kind !== 'text' || isAside(above));
    const lastLine = start - 1;
    skip((above) => above.kind !== 'blank' && !isAside(above));
    // With no empty line after an explanation, only the last line can be told to be the question.
    if (start === 0 && this.block && this.field === 'explanation') start = Math.max(0, lastLine);
    const stem = pending.splice(start);
    this.close();
    return this.start(stem.find(({ kind }) => kind !== 'blank')?.line ?? line.line, stem);
  }

  private takeHeading(at: number, line: Line): void {
    const next = this.following(at);
    const { block } = this;
    if (block && /^(answer|explanation|solution|解析)$/i.test(line.text)) {
      return this.takeLabel({ ...line, text: '' }, /^answer/i.test(line.text) ? 'answer' : 'explanation');
    }
    this.close();
    const rest = this.lines.slice(at + 1, at + 4).find(({ kind }) => kind !== 'blank');
    const isStem =
      line.raw.startsWith('#') &&
      (isFirstOption(next) || isAnswerLabel(next)) &&
      (rest?.kind !== 'text' || /[?？]$/.test(line.text));
    if (isStem) this.start(line.line, [{ kind: 'text', line: line.line, raw: line.text, text: line.text }]);
    else {
      this.sectionKind = kindNamed(line.text);
      this.setAside([line]);
    }
  }

  private takeOption(at: number, line: Extract<Line, { kind: 'option' | 'checkbox' }>): void {
    let { block } = this;
    const next = this.following(at);
    const count = block?.options.length ?? 0;
    const nextIs = (position: number) => next?.kind === 'option' && next.position === position;
    if (line.kind === 'option' && line.position === 0 && line.colon && !nextIs(1)) {
      // An "A:" with no "B:" answers a question, or else heads a section.
      const asked = block?.opening ? !isAnswered(block) : /[?？]$/.test(this.pending.at(-1)?.raw ?? '');
      const isAnswer = asked && !this.pending.some(({ kind }) => kind === 'bullet');
      return isAnswer ? this.takeLabel(line, 'answer') : void this.pending.push(line);
    }
    const afterProse =
      this.pending.some(({ kind }) => kind === 'text') && this.pending.some(({ kind }) => kind === 'blank');
    const position =
      line.kind === 'option' ? line.position : this.field === 'option' && !afterProse ? count : 0;
    const texts =
      line.kind === 'option' && !nextIs(position + 1)
        ? splitLettered(line.text, position, line.lowerCase)
        : [line.text];
    const isAlone = line.kind === 'option' && texts.length === 1 && !nextIs(1);
    const answerCameFirst =
      block &&
      count === 0 &&
      this.field === 'answer' &&
      /^[A-H]+$/i.test(block.fields.answer?.join('') ?? '');
    const fits =
      block && position === count && (this.field === 'option' || this.field === 'stem' || answerCameFirst);
    if (!fits) {
      const inWorking =
        block &&
        this.field !== 'option' &&
        this.field !== 'stem' &&
        (block.opening || this.field === 'explanation') &&
        !afterProse &&
        !this.pending.some(({ text }) => /[?？]$/.test(text));
      if (position > 0 && block && this.field === 'option' && !line.raw.includes(':'))
        block.problem ??= `The option letters are out of order at line ${line.line}.`;
      else if (position > 0 || inWorking) return void this.pending.push(line);
      else block = this.openUnnumbered(line);
    }
    if (!block) return;
    this.settle(true);
    block.loneSubItem = block.options.length === 0 && isAlone && line.lowerCase;
    for (const [index, text] of texts.entries())
      block.options.push({ lines: [text], marked: line.marked && index === 0 });
    this.field = 'option';
  }

  private takeLabel(line: Line, label: Label): void {
    let { block } = this;
    const startsAnother = label === 'answer' && (!block || (block.fields.answer && !block.opening));
    if (startsAnother) block = this.openUnnumbered(line);
    if (!block || (label === 'type' && !kindNamed(line.text))) {
      return void this.pending.push(line);
    }
    this.settle(this.field === 'stem');
    if (label === 'answer' && block.fields.answer?.join('').trim())
      block.problem = `A second answer follows on line ${line.line}.`;
    (block.fields[label] ??= []).push(line.text);
    block.solved ||= /^\W*(solution|working|解答?[:：】])/i.test(line.raw);
    this.field = label;
    this.nextStep = undefined;
  }

  /** Hands the pending prose to the field above it, as far as it belongs there. `enclosed`: more of this question follows. */
  private settle(enclosed: boolean): void {
    const { block, field, pending } = this;
    if (pending.length === 0) return;
    this.pending = [];
    if (!block) return this.setAside(pending);
    if (field === 'stem') return void (block.stem = block.stem.concat(pending));
    const target = field === 'option' ? block.options.at(-1)?.lines : block.fields[field];
    if (!target) return;
    const isShortAnswer = field === 'answer' && target.join('') !== '' && block.options.length > 0;
    const takesParagraphs = enclosed || field === 'explanation' || (field === 'answer' && !isShortAnswer);
    let taken = 0;
    if (takesParagraphs) taken = enclosed ? pending.length : withoutClosingTitle(pending);
    else if (!isShortAnswer) {
      const end = pending.findIndex((line, at) => !continues(pending[at - 1]?.raw ?? target.join(''), line));
      taken = end < 0 ? pending.length : end;
    }
    for (const raw of rawOf(pending.slice(0, taken))) target.push(raw);
    const rest = pending.slice(taken);
    const first = rest.find(({ kind }) => kind !== 'blank');
    if (!first) return;
    const explains = isAside(first) || (isShortAnswer && block.opening) ? withoutClosingTitle(rest) : 0;
    if (explains > 0)
      block.fields.explanation = (block.fields.explanation ?? []).concat(rawOf(rest.slice(0, explains)));
    this.setAside(rest.slice(explains));
  }

  private setAside(lines: Line[]): void {
    for (const line of lines) if (line.raw.trim()) this.stray.push(line);
  }
}

/** How many lines remain without a last one that stands alone and reads as the next section's title. */
function withoutClosingTitle(lines: Line[]): number {
  let last = lines.length - 1;
  while (lines[last]?.kind === 'blank') last--;
  const isTitle =
    lines[last]?.kind === 'text' &&
    lines[last - 1]?.kind === 'blank' &&
    lines[last + 1]?.kind === 'blank' &&
    /^[A-Z][A-Za-z &]{2,40}$/.test(lines[last]?.raw ?? '');
  return isTitle ? last : lines.length;
}

export async function gatherBlocks(
  lines: Line[],
  checkpoint?: Checkpoint,
): Promise<{ blocks: Block[]; stray: Line[] }> {
  const gatherer = new Gatherer(lines);
  let at = 0;
  for (let line = lines[0], taken = 0; line; line = lines[at], taken++) {
    if (taken % ROWS_PER_SLICE === 0) await checkpoint?.(at / lines.length);
    at = gatherer.take(at, line);
  }
  gatherer.close();
  return gatherer;
}
