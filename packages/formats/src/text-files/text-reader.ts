// Reads plain text and Markdown, one block to a line.
import type { Block, BlockDocument } from '../blocks';
import type { Checkpoint, FoundQuestion } from '../found';
import { readBlocks } from '../layout';
import type { FormatReader } from '../reader';
import { checkSoundness } from '../soundness';
import { withUnixLineEnds } from '../text';

const SAMPLE_LENGTH = 8_000;
/** A text file is Markdown only if its questions show it. Pasted text has no name to say otherwise. */
const MARKDOWN_QUESTIONS = /^(?:#{2,6} |\*\*)(?:question|(?:correct )?answer|(?:\p{L}{1,9} ?)?\d+[.):])/imu;
const ANY_MARKDOWN = /^(?:#{2,6} |\*\*\S|- \[[ x]\] )/m;

/** `extension` is empty for pasted text. */
export function blocksOfText(text: string, extension = ''): BlockDocument {
  const blocks: Block[] = [];
  for (const [at, line] of text.split('\n').entries()) {
    const gapBefore = (blocks.at(-1)?.line ?? at) < at;
    if (line.trim())
      blocks.push({ kind: 'text', line: at + 1, runs: [{ kind: 'text', text: line }], gapBefore });
  }
  const markdown =
    /^(?:md|markdown|mdx)$/.test(extension) ||
    (extension ? MARKDOWN_QUESTIONS : ANY_MARKDOWN).test(text.slice(0, SAMPLE_LENGTH));
  return { blocks, markdown };
}

interface ListOptions {
  /** Whether the text is Markdown, if that is known. */
  markdown?: boolean;
  checkpoint?: Checkpoint;
}

/** Every question in typed or pasted text, and all of it that is part of none, in order. */
export async function readTypedList(
  text: string,
  { markdown, checkpoint }: ListOptions = {},
): Promise<FoundQuestion[]> {
  const document = blocksOfText(withUnixLineEnds(text));
  const { questions } = await readBlocks(
    { ...document, markdown: markdown ?? document.markdown },
    { checkpoint },
  );
  return checkSoundness(questions, { checkpoint: () => checkpoint?.(1) });
}

export const textReader: FormatReader = {
  format: 'text',
  recognises: () => true,
  read: async (file) => ({ kind: 'blocks', ...blocksOfText(await file.text(), file.extension) }),
};
