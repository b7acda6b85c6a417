// Reads questions as people type them, or as they come out of a PDF or Word file.
import { escapePlainText, toPlainText } from '@aqb/domain';

import { ROWS_PER_SLICE, strayText, type Checkpoint, type FoundQuestion } from '../found';
import { withUnixLineEnds } from '../text';
import { withKeyTablesAsLines } from './answer-key';
import { isAnswered, type Block } from './block';
import { gatherBlocks } from './gather';
import { closingList, interpret, type ListStyle } from './interpret';
import { classifyLines, isOwnExport, type Line } from './lines';

const STRAY_LINES_PER_ENTRY = 40;
const FENCED_CODE = /(^```[^]*?^```)/m;

/** Code fences mean the same in a text file, so they are left alone. */
const escapeAroundCode = (text: string) =>
  text.includes('```')
    ? text
        .split(FENCED_CODE)
        .map((part, index) => (index % 2 ? part : escapePlainText(part)))
        .join('')
    : escapePlainText(text);

/** Options never come alone, so a file with many single bullets under its questions is listing answers. */
function bulletsAreAnswers(blocks: Block[]): boolean {
  const unanswered = blocks.filter((block) => block.options.length === 0 && !isAnswered(block));
  const lengths = unanswered.flatMap((block) => closingList(block)?.items.length ?? []);
  return lengths.filter((length) => length === 1).length * 5 >= lengths.length;
}

/** Stray lines that lie together make one entry. */
function strayEntries(stray: Line[], style: ListStyle): FoundQuestion[] {
  const runs: Line[][] = [];
  for (const line of stray.sort((left, right) => left.line - right.line)) {
    const run = runs.at(-1);
    if (run && run.length < STRAY_LINES_PER_ENTRY && line.line - (run.at(-1)?.line ?? 0) <= 2) run.push(line);
    else runs.push([line]);
  }
  return runs.map((run) =>
    strayText(run[0]?.line ?? 1, style.toMarkdown(run.map(({ raw }) => raw.trim()).join('\n'))),
  );
}

interface ListOptions {
  /** Whether the text is Markdown. If not, its characters show as written. */
  markdown?: boolean;
  checkpoint?: Checkpoint;
}

/** Every question in the text, and all text that is not part of one, in the order of their lines. */
export async function readTypedList(text: string, options: ListOptions = {}): Promise<FoundQuestion[]> {
  const { checkpoint } = options;
  const exported = isOwnExport(text);
  const markdown = exported || Boolean(options.markdown);
  const unix = withUnixLineEnds(text);
  const lines = await classifyLines(
    exported ? unix : withKeyTablesAsLines(unix.replaceAll('\u00a0', ' ')),
    markdown,
    (done) => checkpoint?.(done * 0.4),
  );
  const { blocks, stray } = await gatherBlocks(lines, (done) => checkpoint?.(0.4 + done * 0.2));
  const style: ListStyle = {
    exported,
    bulletsAreAnswers: bulletsAreAnswers(blocks),
    toMarkdown: markdown ? String : escapeAroundCode,
    toPlain: markdown ? toPlainText : String,
  };
  const results: FoundQuestion[] = [];
  for (const [index, block] of blocks.entries()) {
    if (index % ROWS_PER_SLICE === 0) await checkpoint?.(0.6 + (0.4 * index) / blocks.length);
    results.push(interpret(block, style, (after) => after.forEach((line) => stray.push(line))));
  }
  return results.concat(strayEntries(stray, style)).sort((left, right) => left.line - right.line);
}
