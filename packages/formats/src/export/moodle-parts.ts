// What the writers of Moodle XML and GIFT share.
import {
  markdownFieldsOf,
  mediaIdsIn,
  summarizeRichText,
  type Blank,
  type LooseQuestion,
  type MediaId,
} from '@aqb/domain';
import { toBase64 } from '@exodus/bytes/base64.js';

/** Gives nothing for a picture that is missing. */
export type ReadPicture = (id: MediaId) => Promise<Uint8Array | undefined>;

export async function picturesAsBase64(
  question: LooseQuestion,
  read: ReadPicture,
): Promise<Map<MediaId, string>> {
  const pictures = new Map<MediaId, string>();
  for (const id of mediaIdsIn(markdownFieldsOf(question).join())) {
    const bytes = await read(id);
    if (bytes) pictures.set(id, toBase64(bytes));
  }
  return pictures;
}

/** Moodle shows no question that lies in `top` itself. */
export function categoryOf(folder: string[]): string {
  const names = folder.map((name) =>
    name.replace(/\s+/g, ' ').replaceAll('/', '//').replace(/^\//, ' /').replace(/\/$/, '/ '),
  );
  return ['$course$/top/Default for Ai Question Bank', ...names].join('/');
}

export const titleOf = ({ reference, stem }: LooseQuestion): string =>
  reference || summarizeRichText(stem, 60);

export const isTrueOrFalse = ({ options, correctKeys }: LooseQuestion): boolean =>
  options.length === 2 &&
  options[0]?.text === 'True' &&
  options[1]?.text === 'False' &&
  correctKeys.length === 1;

/** Several right options share the score, and a wrong one cancels it. Moodle takes five decimals. */
export function percentFor({ correctKeys }: LooseQuestion, key: string): number {
  if (correctKeys.includes(key)) return Number((100 / correctKeys.length).toFixed(5));
  return correctKeys.length > 1 ? -100 : 0;
}

export const isNumerical = ({ match, accepted }: Blank): boolean =>
  match === 'number' && accepted.every((answer) => /^-?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?$/i.test(answer));

/** In a short answer, a bare star stands for anything. */
export const withLiteralStars = (answer: string): string => answer.replaceAll('*', '\\*');
