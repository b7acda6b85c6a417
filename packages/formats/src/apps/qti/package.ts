// QTI 1.2: a zip with `imsmanifest.xml`, quizzes as XML and their pictures, or one such XML file alone.
import { Refusal } from '@aqb/domain';
import { strFromU8 } from 'fflate';

import {
  childrenOf,
  openZip,
  PACKAGE_LIMITS,
  parseXml,
  rootNameOf,
  type XmlElement,
  type Zip,
} from '../../containers';
import type { Checkpoint, FoundQuestion } from '../../found';
import type { FormatReader, OpenedFile } from '../../reader';
import { decodeText, refuseIfTooLarge } from '../../text';
import { decodedAddress, FileAssets, plainTextOf, type FindPicture } from '../assets';
import { labelled, referenceIn } from '../labelled';
import { textStartOf } from '../text-start';
import { metadataOf, QtiItem } from './item';

const ROOT = 'questestinterop';
const NEWER_ROOT = /^(?:assessmentItem|qti-assessment-item)$/;
const ITEMS_PER_SLICE = 50;
const UNTITLED = /^(?:root|main|unnamed|unfiled|default|(?:question )?(?:section|group)\b[\s\d]*$)/i;
/** A short ident such as `q1` recurs in unrelated quizzes. */
const SHORTEST_UNIQUE_IDENT = 20;

const isManifest = (name: string) => /(?:^|\/)imsmanifest\.xml$/i.test(name);
const refuseNewer = () =>
  new Refusal('This is QTI 2 or 3, which is not read. Export it as QTI 1.2, Moodle XML or GIFT.');

/** Addresses start with each system's own placeholder for a folder, so an entry is found by the end of its path. */
function pictureFinder(zip: Zip): FindPicture {
  const stepsOf = (path: string) => path.normalize().toLowerCase().split(/[\\/]/).reverse();
  // Blackboard links to a file by the id in its name.
  const keyOf = (fileName = '') => /xid-\d+_\d+/.exec(fileName)?.[0] ?? fileName;
  const byKey = new Map<string, string[]>();
  for (const name of zip.names.filter((each) => !each.endsWith('.xml'))) {
    const key = keyOf(stepsOf(name)[0]);
    const alike = byKey.get(key) ?? [];
    alike.push(name);
    byKey.set(key, alike);
  }
  return (address) => {
    const steps = stepsOf(decodedAddress(address.replace(/\?.*/, '')));
    const shared = (name: string) => [...stepsOf(name), '/'].findIndex((step, at) => step !== steps[at]);
    const alike = byKey.get(keyOf(steps[0])) ?? byKey.get(keyOf(steps[0]?.replaceAll('+', ' '))) ?? [];
    const name = alike.reduce((best, each) => (shared(each) > shared(best ?? '') ? each : best), alike[0]);
    return name === undefined ? undefined : { name, read: () => zip.read(name) };
  };
}

async function rootOf(zip: Zip, name: string): Promise<string> {
  for await (const chunk of zip.chunks(name))
    return rootNameOf(strFromU8(chunk.subarray(0, 4_096), true).replace(/[\0\x80-\xff]/g, ''));
  return '';
}

/** A Canvas course has each quiz twice, and the copy that ends in `.qti` is the fuller. */
async function quizNames(zip: Zip, checkpoint?: Checkpoint): Promise<string[]> {
  const roots = new Map<string, string>();
  for (const name of zip.names.filter((each) => /\.(?:xml|qti|dat)$/i.test(each))) {
    await checkpoint?.(0);
    roots.set(name, await rootOf(zip, name));
  }
  const names = [...roots.keys()].filter((name) => roots.get(name) === ROOT);
  if (names.length === 0 && [...roots.values()].some((root) => NEWER_ROOT.test(root))) throw refuseNewer();
  return names.filter((name) => !roots.has(`non_cc_assessments/${name.split('/')[0]}.xml.qti`));
}

function* itemsIn(parent: XmlElement, folder: string[]): Generator<[XmlElement, string[]]> {
  for (const child of childrenOf(parent)) {
    if (child.name === 'item') yield [child, folder];
    if (!['assessment', 'objectbank', 'section'].includes(child.name)) continue;
    const title = child.attributes.title?.trim() || metadataOf(child, 'bank_title');
    yield* itemsIn(
      child,
      !title || UNTITLED.test(title) || title === folder.at(-1) ? folder : [...folder, title],
    );
  }
}

async function addQuestions(
  xml: string,
  assets: FileAssets,
  questions: FoundQuestion[],
  checkpoint: Checkpoint,
) {
  const root = await parseXml(xml, (done) => checkpoint(done / 2));
  if (root.name !== ROOT) throw refuseNewer();
  const items = [...itemsIn(root, [])];
  for (const [at, [element, folder]] of items.entries()) {
    if (at % ITEMS_PER_SLICE === 0) await checkpoint(0.5 + at / items.length / 2);
    const { title = '', ident = '' } = element.attributes;
    const item = new QtiItem(element, (html) => assets.markdownOf(html));
    const attempted = item.read();
    questions.push(
      labelled(questions.length + 1, attempted, {
        folder,
        reference: referenceIn(title, attempted.content.stem),
        externalId: ident.length >= SHORTEST_UNIQUE_IDENT ? `qti:${ident}` : undefined,
        excerpt: () => `${title}\n${plainTextOf(item.html)}`,
      }),
    );
  }
}

async function isLoneQuiz(file: OpenedFile): Promise<boolean> {
  const root = rootNameOf(await textStartOf(file));
  return root === ROOT || NEWER_ROOT.test(root);
}

export const qtiReader: FormatReader = {
  format: 'qti',
  recognises: (file) => file.zipNames?.some(isManifest) ?? isLoneQuiz(file),

  async read(file, { host, checkpoint }) {
    const zip = file.zipNames && (await openZip(file, PACKAGE_LIMITS));
    const assets = new FileAssets(host, zip && pictureFinder(zip));
    const questions: FoundQuestion[] = [];
    const names = zip ? await quizNames(zip, checkpoint) : [file.name];
    refuseIfTooLarge(names.reduce((bytes, name) => Math.max(bytes, zip?.sizeOf(name) ?? 0), 0));
    for (const [at, name] of names.entries()) {
      const xml = zip ? await decodeText(await zip.read(name)) : await file.text();
      await addQuestions(xml, assets, questions, (done) => checkpoint?.((at + done) / names.length));
    }
    if (questions.length === 0)
      throw new Refusal(
        'This package has no quiz questions. If its quizzes draw from question banks, export those too.',
      );
    return assets.fileOf(questions);
  },
};
