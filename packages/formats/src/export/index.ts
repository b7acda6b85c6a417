// Writes questions to a file a page at a time, so that a large bank never blocks the screen.
import type { LooseQuestion } from '@aqb/domain';

import { csvOpening, csvRows } from './csv';
import { EXPORT_MARK, markdownEntries } from './markdown';

export type ExportFormat = 'csv' | 'md';

export async function exportQuestions(
  pages: Iterable<LooseQuestion[]> | AsyncIterable<LooseQuestion[]>,
  format: ExportFormat,
  afterPage?: (written: number) => void | Promise<void>,
): Promise<string> {
  const parts = [format === 'csv' ? csvOpening() : `${EXPORT_MARK}\n`];
  let written = 0;
  for await (const page of pages) {
    parts.push(format === 'csv' ? csvRows(page) : markdownEntries(page, written));
    written += page.length;
    await afterPage?.(written);
  }
  return parts.join('');
}
