// The file that "Share" makes: a zip of questions as JSON and their pictures, and nothing of the learner's own.
import { looseQuestionSchema, mediaFileName, mediaIdsIn, type MediaId } from '@aqb/domain';
import { ZipWriter } from '@aqb/zip';
import { strToU8 } from 'fflate';
import { z } from 'zod';

import type { Checkpoint } from '../found';
import type { ReadPicture } from './moodle-parts';

export const SHARE = {
  format: 1,
  head: 'shared-questions.json',
  page: (number: number) => `questions/${number}.json`,
  media: 'media/',
};

export const shareHeadSchema = z.object({ format: z.int().positive(), pages: z.int().optional() });
/** The uuid lets a later file from the same bank be matched as a newer edition. */
export const sharePageSchema = z.array(looseQuestionSchema.extend({ uuid: z.string().optional() }));
export type SharedQuestion = z.infer<typeof sharePageSchema>[number];

/** In characters. A page is compressed, and later parsed, without a pause. */
const PAGE_LENGTH = 100_000;

/** `onPictures` is told the share of the pictures that is written. */
export async function writeShare(
  pages: Iterable<SharedQuestion[]> | AsyncIterable<SharedQuestion[]>,
  sink: { write(bytes: Uint8Array): Promise<void> },
  readPicture: ReadPicture,
  onPictures?: Checkpoint,
): Promise<void> {
  const zip = new ZipWriter(sink);
  const pictures = new Set<MediaId>();
  let [written, lines] = [0, ''];
  async function endPage() {
    for (const id of mediaIdsIn(lines)) pictures.add(id);
    if (lines) await zip.addCompressed(SHARE.page(++written), strToU8(`[\n${lines}\n]\n`));
    lines = '';
    await onPictures?.(0);
  }
  for await (const page of pages) {
    for (const question of page) {
      lines += `${lines && ',\n'}${JSON.stringify(question)}`;
      if (lines.length > PAGE_LENGTH) await endPage();
    }
  }
  await endPage();

  for (const [at, id] of [...pictures].entries()) {
    const bytes = await readPicture(id);
    if (bytes)
      await zip.addStored(SHARE.media + mediaFileName(id), bytes, () => onPictures?.(at / pictures.size));
  }
  await zip.addCompressed(SHARE.head, strToU8(JSON.stringify({ format: SHARE.format, pages: written })));
  await zip.finish();
}
