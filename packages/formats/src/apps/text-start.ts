// The start of a text file, by which a reader recognises it.
import type { OpenedFile } from '../reader';

export const SAMPLE_LENGTH = 50_000;

/** Empty for a file that is not text, which a later reader may know. */
export async function textStartOf(file: OpenedFile): Promise<string> {
  const isUtf16 = (file.head[0] ?? 0) >= 0xfe;
  return file.head.includes(0) && !isUtf16 ? '' : (await file.text()).slice(0, SAMPLE_LENGTH);
}
