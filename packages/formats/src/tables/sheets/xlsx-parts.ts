// Finds the parts of an XLSX file through their links to one another.
import { childrenOf, parseXml, type XmlElement, type Zip } from '../../containers';

export interface Link {
  id: string | undefined;
  /** The last word of its type, such as `worksheet`. */
  kind: string;
  entry: string;
}

export const xmlAt = async (zip: Zip, entry: string | undefined): Promise<XmlElement | undefined> =>
  entry && zip.has(entry) && zip.sizeOf(entry) > 0 ? parseXml(zip.chunks(entry)) : undefined;

/** Only those to entries of the same file. */
export async function linksOf(zip: Zip, entry: string): Promise<Link[]> {
  const links = childrenOf(await xmlAt(zip, entry.replace(/[^/]+$/, '_rels/$&.rels')));
  return links.flatMap(({ attributes: { Id, Type = '', Target = '' } }) => {
    const steps = Target.startsWith('/') ? [] : entry.split('/').slice(0, -1);
    for (const step of Target.split(/[\\/]/)) {
      if (step === '..') steps.pop();
      else if (step && step !== '.') steps.push(step);
    }
    const target = steps.join('/');
    return zip.has(target) ? { id: Id, kind: Type.slice(Type.lastIndexOf('/') + 1), entry: target } : [];
  });
}

export const entriesById = (links: Link[]) => new Map(links.map(({ id, entry }) => [id, entry]));
