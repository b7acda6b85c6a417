// Slides and OpenDocument text, for which there is no shared reader: their words, equations and pictures.
import { MEDIA_TYPES, Refusal } from '@aqb/domain';
import { parseOffice, type OfficeContentNode, type OfficeError, type SupportedFileType } from 'officeparser';

import { scripted } from './block-text';
import { figureMark, LOST_FIGURES } from './types';

/** As many as fit in the worker's memory, so that a larger file is refused before it is parsed. */
const MOST_ELEMENTS = 1_300_000;

/** Writes into the text what the text generator would drop. */
function keepingNotation(node: OfficeContentNode, nameOf: (attachment: string) => string): OfficeContentNode {
  const { text = '', formatting } = node;
  if (node.type === 'image') {
    const mark = figureMark(nameOf(node.metadata?.attachmentName ?? ''));
    return { type: 'paragraph', text: mark, children: [{ type: 'text', text: mark }] };
  }
  if (node.type === 'code' && node.metadata?.math) {
    const formula = `$${text.trim()}$`;
    const run: OfficeContentNode = { type: 'text', text: formula };
    return node.metadata.math === 'inline' ? run : { type: 'paragraph', text: formula, children: [run] };
  }
  if (node.type === 'text' && formatting?.superscript) return { ...node, text: scripted(text, 'raised') };
  if (node.type === 'text' && formatting?.subscript) return { ...node, text: scripted(text, 'lowered') };
  return node.children
    ? { ...node, children: node.children.map((child) => keepingNotation(child, nameOf)) }
    : node;
}

function explain({ officeIssue }: OfficeError, extension: string): string {
  const code = officeIssue?.code ?? '';
  if (/PASSWORD|DECRYPTION/.test(code))
    return 'This file is protected by a password. Save a copy without one.';
  if (/LIMIT|TOO_LARGE|DEPTH/.test(code))
    return 'This file holds too much to read. Split it into smaller files.';
  return `This file is damaged, or is not a .${extension} file.`;
}

/** `texts` has one for each slide of a PowerPoint file, and otherwise only one. */
export async function readOffice(bytes: Uint8Array, extension: string) {
  const document = await parseOffice(Buffer.from(bytes), {
    fileType: extension as SupportedFileType,
    extractAttachments: true,
    ignoreComments: true,
    ignoreHeadersAndFooters: true,
    ignoreSlideMasters: true,
    decompressionLimits: { maxXmlElements: MOST_ELEMENTS },
    onWarning: () => {},
  }).catch((error: OfficeError) => {
    throw new Refusal(explain(error, extension));
  });

  const files = new Map<string, Uint8Array>();
  function nameOf(attachment: string): string {
    const at = document.attachments.findIndex(({ name }) => name === attachment);
    const { mimeType, data = '' } = document.attachments[at] ?? {};
    const type = Object.entries(MEDIA_TYPES).find(([, known]) => known === mimeType)?.[0];
    if (!type) return LOST_FIGURES.figure;
    const name = `picture${at + 1}.${type}`;
    if (!files.has(name)) files.set(name, Buffer.from(data, 'base64'));
    return name;
  }

  const nodes = document.content.map((node) => keepingNotation(node, nameOf));
  const texts: string[] = [];
  for (const part of extension === 'pptx' ? nodes.map((slide) => [slide]) : [nodes]) {
    document.content.length = 0;
    for (const node of part) document.content.push(node);
    // Tables come padded into columns, which only costs the model room.
    texts.push((await document.to('text')).value.replace(/(?<=\S) {3,}/g, '  '));
  }
  return { texts, files };
}
