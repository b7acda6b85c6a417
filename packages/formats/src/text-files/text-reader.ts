// Reads plain text and Markdown, one block to a line.
import type { Block, BlockDocument } from '../blocks';
import type { FormatReader } from '../reader';

/** `extension` is empty for pasted text. */
export function blocksOfText(text: string, extension = ''): BlockDocument {
  const lines = text.split('\n');
  const blocks = lines.flatMap((line, at): Block[] =>
    line.trim() ? [{ kind: 'text', line: at + 1, runs: [{ kind: 'text', text: line }] }] : [],
  );
  return { blocks, markdown: extension === 'md' };
}

export const textReader: FormatReader = {
  format: 'text',
  recognises: () => true,
  read: async (file) => ({ kind: 'blocks', ...blocksOfText(await file.text(), file.extension) }),
};
