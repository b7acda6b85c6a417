// The work that is done in the documents worker. Each task loads only the libraries that it needs.
import { readFile } from 'node:fs/promises';

import { IMPORT_FILE_TYPES, uploadExtension, type Stroke } from '@aqb/domain';

import type { DocumentPage, Picture } from './types';

export const DOCUMENT_TASKS = {
  async count({ path }: { path: string }): Promise<number> {
    const { countPages } = await import('@aqb/formats/pages');
    return countPages({ name: path, bytes: await readFile(path) });
  },

  /** The path's extension says what the file is. */
  async read({ path, withPictures }: { path: string; withPictures: boolean }): Promise<DocumentPage[]> {
    const bytes = await readFile(path);
    const extension = uploadExtension(path);
    switch (IMPORT_FILE_TYPES.get(extension)) {
      case 'pdf':
        return (await import('./pdf')).readPdf(bytes, withPictures);
      case 'image':
        return [{ text: '', picture: await (await import('./pictures')).redrawImage(bytes) }];
      case 'text':
        return [{ text: await (await import('@aqb/formats')).decodeText(bytes) }];
      default:
        return [{ text: await (await import('./office')).readOfficeText(bytes, extension) }];
    }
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
