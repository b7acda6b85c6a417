// Finds the questions in a document's blocks.
import type { BlockDocument } from '../blocks';
import { type Checkpoint, type FoundQuestion, strayText } from '../found';
import { dropBoilerplate } from './entries/boilerplate';
import { type Entry, textOf } from './entries/entry';
import { attachFigures } from './entries/figures';
import { findHabits } from './entries/habits';
import { keyOfParts, separateKeys } from './entries/keys';
import { applyKey } from './entries/pairing';
import { placeOf, questionOf } from './entries/question';
import type { Layout, LineCorrection, SourceLine } from './layout';
import { asks, type Line, numberOf, restOf } from './lines/line';
import { FieldWriter } from './lines/writer';
import { pacedBy } from './pace';
import { sourceLinesOf } from './source-lines';
import { structureOf } from './structure';
import { isBareKey } from './structure/key-lines';
import { areTelling, groupsOf, sampleOf, shareOf } from './tally';
import { QUESTION_WORD } from './words';

export type { Layout, LineCorrection, LineRole, SourceLine } from './layout';

/** About how many times the lines or the entries are gone through. */
const WALKS = 34;
const LINES_PER_ENTRY = 6;
const STRAY_LINES_PER_DRAFT = 40;
/** How much of a paper is searched for the name of its version. */
const TITLE_LINES = 200;

export interface BlockOptions {
  corrections?: readonly LineCorrection[];
  /** A second file that holds the answers. A sheet is passed as one table block. */
  key?: BlockDocument;
  checkpoint?: Checkpoint;
}

export interface BlockReading {
  layout: Layout;
  /** Every question, and all text that is part of none, in the file's order. */
  questions: FoundQuestion[];
  lines: SourceLine[];
}

/** The headings that every question lies under are the file's title, and make no folder. */
function dropSharedHeadings(entries: readonly Entry[]): void {
  const whole = entries.filter(({ options, answers }) => options.length + answers.length > 0);
  const sections = [
    ...new Set((whole.length > entries.length / 2 ? whole : entries).map(({ section }) => section)),
  ];
  const shared = new Set(
    sections[0]?.path.filter((title) => sections.every(({ path }) => path.includes(title))),
  );
  for (const section of new Set(entries.map((entry) => entry.section)))
    section.path = section.path.filter((title) => !shared.has(title));
}

/** A word with a rising number is part of the question, where the questions would be all alike without it. */
function restoreOpenings(entries: readonly Entry[]): void {
  for (const [name, group] of groupsOf(entries, ({ lines }) => numberOf(lines[0])?.name)) {
    const asked = ({ stem, options }: Entry) => textOf([...stem, ...options.flatMap(({ lines }) => lines)]);
    if (!name || QUESTION_WORD.test(name) || areTelling(sampleOf(group).map(asked))) continue;
    for (const entry of group) {
      const [start] = entry.lines;
      if (start) entry.stem = [start, ...entry.stem.slice(restOf(start) ? 1 : 0)];
    }
  }
}

function strayDrafts(lines: readonly Line[], writer: FieldWriter): FoundQuestion[] {
  return Array.from({ length: Math.ceil(lines.length / STRAY_LINES_PER_DRAFT) }, (_, at) => {
    const own = lines.slice(at * STRAY_LINES_PER_DRAFT, (at + 1) * STRAY_LINES_PER_DRAFT);
    for (const line of own) line.role = 'text';
    return { ...strayText(0, writer.markdownOf(writer.join(own))), ...placeOf(own) };
  });
}

export async function readBlocks(
  document: BlockDocument,
  { corrections, key, checkpoint }: BlockOptions = {},
): Promise<BlockReading> {
  const each = pacedBy(checkpoint, key ? 1.6 * WALKS : WALKS);
  const writer = new FieldWriter(document.markdown === true);
  const { lines, ignored, parts, labels, numberings } = await structureOf(document, writer, each, {
    corrections,
  });
  const paperText = () => textOf([...lines.slice(0, TITLE_LINES), ...ignored.slice(0, TITLE_LINES)]);

  const { entries, ...separated } = await separateKeys(parts, paperText, each);
  if (key) {
    const keyParts = (await structureOf(key, writer, each, { isKey: true })).parts;
    await applyKey(entries, keyOfParts(keyParts), paperText, each);
  }
  restoreOpenings(entries);
  await dropBoilerplate(entries, each);
  dropSharedHeadings(entries);
  const loose = new Set([...separated.stray.flat(), ...entries.flatMap(({ after }) => after)]);
  const moved = await attachFigures(lines, entries, loose, writer, each);
  for (const entry of moved.size > 0 ? entries : [])
    entry.after = entry.after.filter((line) => !moved.has(line));

  const habits = await findHabits(entries, writer, each);
  const questions: FoundQuestion[] = [];
  const stray = separated.stray.map((group) => group.filter((line) => !moved.has(line)));
  await each(
    entries,
    (entry) =>
      questions.push(
        questionOf(
          entry,
          habits[entry.section.index] ?? {},
          writer,
          (after) => after.length > 0 && stray.push(after),
        ),
      ),
    LINES_PER_ENTRY,
  );
  await each(stray, (group) => strayDrafts(group, writer).forEach((draft) => questions.push(draft)));
  return {
    layout: { numberings, labels, habits },
    questions: questions.sort((left, right) => left.line - right.line),
    lines: await sourceLinesOf(document.blocks, [...lines, ...ignored], each),
  };
}

/** Whether a document holds only the answers to questions that are in another. */
export async function isKeyOnly(document: BlockDocument, checkpoint?: Checkpoint): Promise<boolean> {
  const start = { ...document, blocks: document.blocks.slice(0, 1_000) };
  const { parts } = await structureOf(
    start,
    new FieldWriter(document.markdown === true),
    pacedBy(checkpoint, WALKS),
    { isKey: true },
  );
  const keys = keyOfParts(parts);
  const isHeaded = parts.some((part) => part.kind === 'heading' && part.line.headsKey);
  return (
    shareOf(keys, ({ twin, answers, lines: [first] }) => {
      const answer = textOf(answers[0] ?? []);
      const isLabelled = first?.opening?.end === first?.text.length;
      return (
        !twin &&
        !asks(first?.text.slice(first.opening?.end) ?? '') &&
        (first?.keys || isHeaded || isLabelled
          ? answer
          : isBareKey(answer.split(/[.。\n]/, 1)[0] ?? '') &&
            answers.length === 1 &&
            first?.text.includes(answer.slice(0, 3)))
      );
    }) > 0.6
  );
}
