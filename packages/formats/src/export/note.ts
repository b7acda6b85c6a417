// A rich note on paper, and as Markdown that other editors open.
import { escapePlainText, mediaFileName, mediaIdsIn, type NoteText } from '@aqb/domain';
import { ZipWriter } from '@aqb/zip';
import { strToU8 } from 'fflate';

import { escapeHtml } from '../apps/assets';
import type { ReadPicture } from './moodle-parts';
import { PrintedPage, type PrintTools } from './printed-page';

export async function noteHtml({ title, markdown }: NoteText, tools: PrintTools): Promise<string> {
  const page = new PrintedPage(tools);
  const header = title && `<header><h1 dir="auto">${escapeHtml(title)}</h1></header>`;
  return page.whole(title, `${header}<div dir="auto">${await page.htmlOf(markdown)}</div>`);
}

/** A note with pictures is a zip of its Markdown and a folder of them. */
export const noteExtension = ({ markdown }: NoteText): 'md' | 'zip' =>
  mediaIdsIn(markdown).length > 0 ? 'zip' : 'md';

export async function writeNote(
  note: NoteText,
  sink: { write(bytes: Uint8Array): Promise<void> },
  readPicture: ReadPicture,
): Promise<void> {
  const text = `${note.title && `# ${escapePlainText(note.title)}\n\n`}${note.markdown.trimEnd()}\n`;
  if (noteExtension(note) === 'md') return sink.write(strToU8(text));
  const zip = new ZipWriter(sink);
  await zip.addCompressed('note.md', strToU8(text.replace(/(?<=\]\()media:/g, 'images/')));
  for (const id of mediaIdsIn(text)) {
    const bytes = await readPicture(id);
    if (bytes) await zip.addStored(`images/${mediaFileName(id)}`, bytes, () => undefined);
  }
  await zip.finish();
}
