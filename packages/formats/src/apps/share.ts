// Reads the file that "Share" makes.
import { isMediaId, Refusal } from '@aqb/domain';
import { strFromU8 } from 'fflate';
import type { z } from 'zod';

import { damagedFile, openZip, PACKAGE_LIMITS, type Zip } from '../containers';
import { SHARE, shareHeadSchema, sharePageSchema } from '../export/share';
import type { FoundQuestion } from '../found';
import type { FormatReader } from '../reader';
import { labelled } from './labelled';

const MOST_TEXT_MB = 200;

async function jsonIn<Value>(zip: Zip, name: string, schema: z.ZodType<Value>): Promise<Value> {
  const bytes = await zip.read(name);
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch {
    throw damagedFile(`${name} cannot be read`);
  }
}

export const shareReader: FormatReader = {
  format: 'share',
  recognises: ({ zipNames }) => zipNames?.includes(SHARE.head) ?? false,

  async read(file, { checkpoint }) {
    const zip = await openZip(file, PACKAGE_LIMITS);
    const { format, pages = 0 } = await jsonIn(zip, SHARE.head, shareHeadSchema);
    if (format > SHARE.format)
      throw new Refusal('This file comes from a newer version of the app. Update the app to open it.');

    const questions: FoundQuestion[] = [];
    for (let page = 1, bytes = 0; page <= pages; page++) {
      await checkpoint?.((page - 1) / pages);
      if ((bytes += zip.sizeOf(SHARE.page(page))) > MOST_TEXT_MB * 2 ** 20)
        throw new Refusal(
          `The questions in this file take over ${MOST_TEXT_MB} MB. Share a folder at a time.`,
        );
      for (const { tags, folder, reference, paused, uuid, ...content } of await jsonIn(
        zip,
        SHARE.page(page),
        sharePageSchema,
      ))
        questions.push(
          labelled(
            questions.length + 1,
            { content },
            { tags, folder, reference, paused, externalId: uuid && `share:${uuid}` },
          ),
        );
    }
    const names = zip.names.flatMap((entry) => {
      const name = entry.slice(SHARE.media.length);
      return entry.startsWith(SHARE.media) && isMediaId(`media:${name}`) ? name : [];
    });
    const read = async (name: string) =>
      zip.has(SHARE.media + name) ? zip.read(SHARE.media + name) : undefined;
    return { kind: 'questions', questions, media: { names, read } };
  },
};
