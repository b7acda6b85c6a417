// Finds the questions in a document's blocks.
import type { BlockDocument } from '../blocks';
import type { Checkpoint, FoundQuestion } from '../found';
import { readTypedList } from '../lists/read-list';
import type { Layout, LineCorrection, SourceLine } from './layout';

export type { Layout, LineCorrection, LineRole, SourceLine } from './layout';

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

export async function readBlocks(document: BlockDocument, options: BlockOptions = {}): Promise<BlockReading> {
  const lines = document.blocks.flatMap((block): SourceLine[] => {
    if (block.kind === 'table') return [];
    const words = block.runs.map((run) => (run.kind === 'text' ? run.text : '')).join('');
    return [{ line: block.line, text: block.label ? `${block.label} ${words}` : words, role: 'text' }];
  });
  const text = lines
    .map(({ line, text }, at) => '\n'.repeat(line - (lines[at - 1]?.line ?? 1)) + text)
    .join('');
  const questions = await readTypedList(text, {
    markdown: document.markdown,
    checkpoint: options.checkpoint,
  });
  return { layout: { roles: {} }, questions, lines };
}

/** Whether a document holds only the answers to questions that are in another. */
export async function isKeyOnly(document: BlockDocument): Promise<boolean> {
  const { questions } = await readBlocks(document);
  return questions.every(({ question, problem }) => problem && question.options.length < 2);
}
