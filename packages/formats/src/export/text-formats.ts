// Writes questions as text a piece at a time, so that a large bank never blocks the screen or fills memory.
import type { LooseQuestion } from '@aqb/domain';

import { csvOpening, csvRows } from './csv';
import { giftCategory, giftQuestion } from './gift';
import { EXPORT_MARK, markdownEntries } from './markdown';
import { MOODLE_CLOSING, MOODLE_OPENING, moodleCategory, moodleQuestion } from './moodle';
import { picturesAsBase64, type ReadPicture } from './moodle-parts';

export type ExportFormat = 'csv' | 'md' | 'moodle' | 'gift';
type Pages = Iterable<LooseQuestion[]> | AsyncIterable<LooseQuestion[]>;

const OPENINGS = { csv: csvOpening(), md: `${EXPORT_MARK}\n`, moodle: MOODLE_OPENING, gift: '' };
const WITH_CATEGORIES = {
  moodle: { category: moodleCategory, question: moodleQuestion },
  gift: { category: giftCategory, question: giftQuestion },
};

export async function* exportPieces(
  pages: Pages,
  format: ExportFormat,
  readPicture: ReadPicture = async () => undefined,
): AsyncGenerator<string> {
  yield OPENINGS[format];
  let written = 0;
  let lastCategory: string | undefined;
  for await (const page of pages) {
    if (format === 'csv') yield csvRows(page);
    else if (format === 'md') yield markdownEntries(page, written);
    else {
      const write = WITH_CATEGORIES[format];
      for (const question of page) {
        const category = write.category(question.folder);
        // Until a category is named, questions go where the teacher chooses on import.
        if (lastCategory ? category !== lastCategory : question.folder.length > 0)
          yield (lastCategory = category);
        yield write.question(question, await picturesAsBase64(question, readPicture));
      }
    }
    written += page.length;
  }
  if (format === 'moodle') yield MOODLE_CLOSING;
}

export async function exportQuestions(
  pages: Pages,
  format: ExportFormat,
  readPicture?: ReadPicture,
): Promise<string> {
  const pieces: string[] = [];
  for await (const piece of exportPieces(pages, format, readPicture)) pieces.push(piece);
  return pieces.join('');
}
