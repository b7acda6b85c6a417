// The work that is done in the documents worker. Each task loads only the libraries that it needs.
import { readFile } from 'node:fs/promises';

import { uploadExtension, type Stroke } from '@aqb/domain';

import type { DocumentOrder } from './read-document';
import { FIGURE_MARK, type Picture, type ReadDocument } from './types';

export const DOCUMENT_TASKS = {
  async count({ path }: { path: string }): Promise<number> {
    const { countPages } = await import('@aqb/formats/pages');
    return countPages({ name: path, bytes: await readFile(path) });
  },

  read: async (order: DocumentOrder): Promise<ReadDocument> =>
    (await import('./read-document')).readDocument(order),

  async officeText({ path }: { path: string }): Promise<string> {
    const { texts } = await (
      await import('./office')
    ).readOffice(await readFile(path), uploadExtension(path));
    return texts.join('\n').replace(FIGURE_MARK, '');
  },

  /** One picture for each path, then one of the handwriting if there is any. */
  async draw({ paths, strokes }: { paths: string[]; strokes: Stroke[] }): Promise<Picture[]> {
    const { drawInk, redrawImage } = await import('./pictures');
    const pictures: Picture[] = [];
    for (const path of paths) pictures.push(await redrawImage(await readFile(path)));
    return strokes.length > 0 ? [...pictures, await drawInk(strokes)] : pictures;
  },
};

export type DocumentTasks = typeof DOCUMENT_TASKS;
