// Finds the parts of a Word file by its relationships, since programs name them as they like.
import { childrenOf, parseXml, type XmlElement, type Zip } from '../containers';
import type { PictureSource } from '../pictures/picture-list';

export interface WordParts {
  body: string;
  /** The entry that an id in the body stands for. A link to something outside the file has none. */
  entryOf(id: string | undefined): string | undefined;
  pictureOf(id: string | undefined): PictureSource | undefined;
  /** The root of the part of a kind such as `styles`. */
  xmlOf(kind: string): Promise<XmlElement | undefined>;
}

export const USUAL_BODY = /^word\/document\d*\.xml$/;

function resolve(folder: string, target: string): string {
  const steps: string[] = [];
  for (const step of (target.startsWith('/') ? target : folder + target).split(/[\\/]/)) {
    if (step === '..') steps.pop();
    else if (step && step !== '.') steps.push(step);
  }
  return steps.join('/');
}

export async function openParts(zip: Zip, within: string): Promise<WordParts> {
  const xmlAt = async (name?: string) =>
    name && zip.has(name) && zip.sizeOf(name) > 0 ? parseXml(zip.chunks(name)) : undefined;
  const body = zip.names.find((name) => USUAL_BODY.test(name)) ?? 'word/document.xml';
  const links = childrenOf(await xmlAt(body.replace(/[^/]+$/, '_rels/$&.rels')))
    .filter(({ attributes }) => attributes.TargetMode !== 'External')
    .map(({ attributes: { Id, Type = '', Target = '' } }) => ({
      id: Id,
      type: Type,
      entry: resolve('word/', Target),
    }))
    .filter(({ entry }) => zip.has(entry));
  const entries = new Map(links.map(({ id, entry }) => [id, entry]));
  return {
    body,
    pictureOf(id) {
      const entry = entries.get(id);
      return entry ? { name: within + entry, read: () => zip.read(entry) } : undefined;
    },
    entryOf: (id) => entries.get(id),
    xmlOf: (kind) => xmlAt(links.find(({ type }) => type.endsWith(`/${kind}`))?.entry ?? `word/${kind}.xml`),
  };
}
