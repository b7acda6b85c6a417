// Gathers classified lines into one block for each question, and sets aside the text that belongs to none.
import { kindNamed, splitLettered, type KindOfQuestion } from '../answers';
import { ROWS_PER_SLICE, type Checkpoint } from '../found';
import { applyKey, isBareAnswer, shortEntries } from './answer-key';
import { isAnswered, type Block, type Field, type Numbered } from './block';
import type { Label, Line } from './lines';
import {
  following,
  headsAnswer,
  isAnswerLabel,
  isFirstOption,
  LOOKAROUND,
  opensQuestion,
  startsStatements,
  stemStart,
} from './neighbours';
import { endsInSentence, passageStart, takeSharedPassage, type SharedPassage } from './passages';
import { placeProse } from './prose';

type OptionLine = Extract<Line, { kind: 'option' | 'checkbox' }>;

/** Far more options than a question may have. Cutting there keeps reading linear. */
const LONGEST_CHECKLIST = 100;

const PAIRED_LABEL = /^(?:A(\d+)[.:)]|[Bb]ack:)\s+/;

const asStem = ({ line, text }: Line): Line[] => [{ kind: 'text', line, raw: text, text }];
const isAsking = ({ raw }: Line) => /[?？]$/.test(raw);

class Gatherer {
  readonly blocks: Block[] = [];
  readonly stray: Line[] = [];
  private block?: Block;
  private field: Field = 'stem';
  /** Prose since the last number, option or label. What comes next decides whose it is. */
  private pending: Line[] = [];
  /** The number that would continue a list inside the current question. */
  private nextStep?: number;
  private passage?: SharedPassage;
  private optionsShareLines = false;
  private sectionKind?: KindOfQuestion;
  /** The blocks before this index have had their key. */
  private keyedUpTo = 0;
  private readonly hasBareExplanations: boolean;

  constructor(private readonly lines: Line[]) {
    this.hasBareExplanations = endsInSentence(lines);
  }

  /** Takes the line at `at`, and returns the index of the next one to take. */
  take(at: number, line: Line): number {
    if (this.startsKey(at, line))
      return Math.max(at + 1, this.takeKey(line.kind === 'keyHeading' ? at + 1 : at));
    if (line.kind === 'numbered') this.takeNumbered(at, line);
    else if (line.kind === 'option' || line.kind === 'checkbox') this.takeOption(at, line);
    else if (line.kind === 'label') this.takeLabel(line, line.label);
    else if (line.kind === 'keyHeading') this.takeLabel(line, 'answer');
    else if (line.kind === 'heading') this.takeHeading(at, line);
    else if (this.pairsWithOpening(line))
      this.takeLabel({ ...line, text: line.text.replace(PAIRED_LABEL, '') }, 'answer');
    else if (line.kind !== 'rule') this.pending.push(line);
    else if (!isAnswerLabel(following(this.lines, at))) this.close();
    return at + 1;
  }

  close(): void {
    this.settle(false);
    this.block = undefined;
  }

  private start(line: number, stem: Line[]): Block {
    this.close();
    this.block = { line, stem, kind: this.sectionKind, options: [], fields: {}, keyed: [] };
    this.blocks.push(this.block);
    this.field = 'stem';
    this.nextStep = undefined;
    return this.block;
  }

  private startUnnumbered(firstOfBody: Line): Block {
    const { block, pending } = this;
    const underExplanation = !!block && this.field === 'explanation';
    let start = stemStart(pending, underExplanation);
    if (!underExplanation && !this.hasBareExplanations) start = passageStart(pending, start, block);
    const stem = pending.splice(start);
    return this.start((stem.find(({ kind }) => kind !== 'blank') ?? firstOfBody).line, stem);
  }

  private settle(enclosed: boolean): void {
    const { block, pending } = this;
    if (pending.length === 0) return;
    this.pending = [];
    this.setAside(block ? placeProse(block, this.field, pending, enclosed) : pending);
  }

  private setAside(lines: Line[]): void {
    for (const line of lines) if (line.raw.trim()) this.stray.push(line);
  }

  /** `A7:` under `Q7:`, or `Back:` under `Front:`. Anywhere else they are part of the text. */
  private pairsWithOpening({ kind, text }: Line): boolean {
    const opening = this.block?.opening;
    const label = kind === 'text' && opening?.style === 'strong' && PAIRED_LABEL.exec(text);
    if (!label) return false;
    return label[1] ? Number(label[1]) === opening.number : /^\W*front/i.test(opening.raw);
  }

  private startsKey(at: number, line: Line): boolean {
    const first = this.blocks[this.keyedUpTo];
    if (!first) return false;
    if (line.kind !== 'keyHeading') {
      const awaitsKey = first.options.length > 0 && !isAnswered(first) && this.field !== 'stem';
      if (!awaitsKey) return false;
      const entries = shortEntries(line);
      // "Answers: 1-B, 2-A" under a lone question is that of a matching question.
      const isKey = line.kind !== 'label' || (entries.length > 1 && first !== this.block);
      return isKey && entries[0]?.number === 1 && !isFirstOption(following(this.lines, at));
    }
    const next = this.lines
      .slice(at + 1, at + 5)
      .find(({ kind }) => !['blank', 'heading', 'rule'].includes(kind));
    if (next && shortEntries(next).length > 0) return true;
    if (isBareAnswer(next)) return first !== this.block && !isAnswered(first);
    if (next?.kind !== 'numbered') return false;
    if (!this.block || isAnswered(this.block)) return true;
    // Under a lone unanswered question, "答案：" and a numbered list are its worked answer.
    const earlier = this.blocks.at(-2);
    return earlier ? !isAnswered(earlier) : !/[:：]$/.test(line.raw);
  }

  private takeKey(from: number): number {
    this.close();
    const { end, unplaced } = applyKey(this.lines, from, this.blocks.slice(this.keyedUpTo));
    this.keyedUpTo = this.blocks.length;
    this.setAside(unplaced);
    return end;
  }

  private takeNumbered(at: number, line: Numbered): void {
    if (this.isStep(at, line)) {
      this.nextStep = (line.number ?? 0) + 1;
      this.pending.push(line);
      return;
    }
    const { number = 0 } = line;
    this.passage = takeSharedPassage(this.pending, number) ?? this.passage;
    if (this.passage && (number < this.passage.first || number > this.passage.last)) this.passage = undefined;
    const block = this.start(line.line, [...(this.passage?.lines ?? []), ...asStem(line)]);
    block.opening = line;
    if (line.answer) block.keyed.push(line.answer);
  }

  /** Whether a numbered line is an item of a list inside a question, and not the next question. */
  private isStep(at: number, { style, number = 0 }: Numbered): boolean {
    const { block, field, lines } = this;
    if (style === 'strong') return false;
    const opening = block?.opening;
    if (!opening && this.pending.length > 0) {
      const inStatements =
        number === 1 ? startsStatements(lines, at) : number === this.nextStep && field !== 'explanation';
      if (inStatements) return true;
    }
    if (!block) return false;
    const next = following(lines, at);
    // A question has one set of options and one answer, so a second belongs to the next.
    if (isFirstOption(next) && (block.options.length > 0 || isAnswered(block))) return false;
    if (isAnswerLabel(next) && isAnswered(block)) return false;
    if (number === this.nextStep || (number === 1 && field !== 'option')) return true;
    if (!opening) return false;
    if (opening.style !== style && (opening.style === 'strong' || style === 'bracket')) return true;
    // A wrapped line that starts with a year.
    return field === 'stem' && lines[at - 1]?.kind !== 'blank' && number > (opening.number ?? 0) + 100;
  }

  private takeHeading(at: number, line: Line): void {
    if (this.block && /^(answer|explanation|solution|解析)$/i.test(line.text)) {
      this.takeLabel({ ...line, text: '' }, /^answer/i.test(line.text) ? 'answer' : 'explanation');
    } else if (headsAnswer(this.lines, at, line)) {
      this.start(line.line, asStem(line));
    } else if (
      this.block &&
      this.field === 'stem' &&
      !line.raw.startsWith('#') &&
      opensQuestion(this.lines, at)
    ) {
      this.pending.push({ ...line, kind: 'text' });
    } else {
      this.close();
      this.sectionKind = kindNamed(line.text);
      this.setAside([line]);
    }
  }

  private takeOption(at: number, line: OptionLine): void {
    // A stem such as "A. fumigatus is what?"
    if (line.kind === 'option' && isAsking(line) && isFirstOption(line) && isFirstOption(this.lines[at + 1]))
      return void this.pending.push({ ...line, kind: 'text' });
    if (this.block?.options.length === LONGEST_CHECKLIST) this.close();
    const prose = this.pending.slice(-LOOKAROUND);
    const afterParagraph =
      prose.some(({ kind }) => kind === 'text') && prose.some(({ kind }) => kind === 'blank');
    const nextBox = this.field === 'option' && !afterParagraph ? (this.block?.options.length ?? 0) : 0;
    const position = line.kind === 'option' ? line.position : nextBox;
    const next = following(this.lines, at);
    const isLast = line.kind === 'option' && !(next?.kind === 'option' && next.position === position + 1);
    if (isLast && position === 0 && line.colon) return this.takeLoneA(line, prose);

    const block = this.ownerOfOption(line, position, afterParagraph || prose.some(isAsking));
    if (!block) return void this.pending.push(line);
    // Only the first line can show that options share lines, or "D. Robert E. Lee" would be two.
    const mayShare = isLast && (position === 0 || this.optionsShareLines);
    const texts = mayShare ? splitLettered(line.text, position, line.lowerCase) : [line.text];
    this.optionsShareLines = texts.length > 1;
    this.settle(true);
    const answersQ = block.opening !== undefined && /^Q\. /.test(block.opening.raw);
    block.loneSubItem = isLast && position === 0 && (line.lowerCase || answersQ) && texts.length === 1;
    for (const [index, text] of texts.entries())
      block.options.push({ lines: [text], marked: line.marked && index === 0 });
    this.field = 'option';
  }

  /** An "A:" with no "B:" answers a question, or else heads a section. */
  private takeLoneA(line: Line, prose: Line[]): void {
    const asked = this.block?.opening ? !isAnswered(this.block) : prose.slice(-1).some(isAsking);
    if (asked && !prose.some(({ kind }) => kind === 'bullet')) this.takeLabel(line, 'answer');
    else this.pending.push(line);
  }

  /** The current question, a new one, or none when the line only looks like an option. */
  private ownerOfOption(line: OptionLine, position: number, underNewStem: boolean): Block | undefined {
    const { block, field } = this;
    if (!block) return position === 0 ? this.startUnnumbered(line) : undefined;
    const keyCameFirst =
      field === 'answer' &&
      block.options.length === 0 &&
      /^[A-H]+$/i.test(block.fields.answer?.join('') ?? '');
    const takesOptions = field === 'stem' || field === 'option' || keyCameFirst;
    if (takesOptions && position === block.options.length) return block;
    if (position === 0) {
      if (field === 'option' && this.pending.length === 0)
        block.problem ??= `A second set of options follows on line ${line.line}.`;
      const inWorking = !takesOptions && !underNewStem && (block.opening || field === 'explanation');
      return inWorking ? undefined : this.startUnnumbered(line);
    }
    if (field !== 'option' || line.raw.includes(':')) return undefined;
    block.problem ??= `The option letters are out of order at line ${line.line}.`;
    return block;
  }

  private takeLabel(line: Line, label: Label): void {
    const startsAnother =
      label === 'answer' && (!this.block || (this.block.fields.answer && !this.block.opening));
    const block = startsAnother ? this.startUnnumbered(line) : this.block;
    if (!block || (label === 'type' && !kindNamed(line.text))) return void this.pending.push(line);
    this.settle(false);
    if (label === 'answer' && block.fields.answer?.some((text) => text.trim())) {
      block.problem = `A second answer follows on line ${line.line}.`;
    }
    (block.fields[label] ??= []).push(line.text);
    block.solved ||= /^\W*(solution|working|解答?[:：】])/i.test(line.raw);
    this.field = label;
    this.nextStep = undefined;
  }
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
