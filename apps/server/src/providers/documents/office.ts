// The text of a Word, PowerPoint, Excel or OpenDocument file, with its automatic numbering and its equations.
import { Refusal } from '@aqb/domain';
import { parseOffice, type OfficeContentNode, type OfficeError, type SupportedFileType } from 'officeparser';

/** As many as fit in the worker's memory, so that a larger file is refused before it is parsed. */
const MOST_ELEMENTS = 1_300_000;

const SCRIPTABLE = '0123456789+-−=()';
const SCRIPTS = {
  superscript: { glyphs: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾', mark: '^' },
  subscript: { glyphs: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎', mark: '_' },
};

/** Plain text would turn 10² into 102. */
function scripted(text: string, { glyphs, mark }: (typeof SCRIPTS)[keyof typeof SCRIPTS]): string {
  if (/^(?:st|nd|rd|th|[®™©])?$/.test(text.trim())) return text;
  const characters = [...text].map((character) =>
    character === ' ' ? ' ' : glyphs[SCRIPTABLE.indexOf(character)],
  );
  return characters.every(Boolean) ? characters.join('') : `$${mark}{${text}}$`;
}

/** Writes into the text what the text generator would drop. */
function keepingNotation(node: OfficeContentNode): OfficeContentNode {
  const { text = '', formatting } = node;
  if (node.type === 'code' && node.metadata?.math) {
    const formula = `$${text.trim()}$`;
    const run: OfficeContentNode = { type: 'text', text: formula };
    return node.metadata.math === 'inline' ? run : { type: 'paragraph', text: formula, children: [run] };
  }
  if (node.type === 'text' && formatting?.superscript)
    return { ...node, text: scripted(text, SCRIPTS.superscript) };
  if (node.type === 'text' && formatting?.subscript)
    return { ...node, text: scripted(text, SCRIPTS.subscript) };
  return node.children ? { ...node, children: node.children.map(keepingNotation) } : node;
}

function explain({ officeIssue }: OfficeError, extension: string): string {
  const code = officeIssue?.code ?? '';
  if (/PASSWORD|DECRYPTION/.test(code))
    return 'This file is protected by a password. Save a copy without one.';
  if (/LIMIT|TOO_LARGE|DEPTH/.test(code))
    return 'This file holds too much to read. Split it into smaller files.';
  return `This file is damaged, or is not a .${extension} file.`;
}

export async function readOfficeText(bytes: Uint8Array, extension: string): Promise<string> {
  const document = await parseOffice(Buffer.from(bytes), {
    fileType: extension as SupportedFileType,
    ignoreComments: true,
    ignoreHeadersAndFooters: true,
    ignoreSlideMasters: true,
    decompressionLimits: { maxXmlElements: MOST_ELEMENTS },
    onWarning: () => {},
  }).catch((error: OfficeError) => {
    throw new Refusal(explain(error, extension));
  });
  document.content.forEach((node, index) => (document.content[index] = keepingNotation(node)));
  const { value } = await document.to('text');
  // Tables come padded into columns, which only costs the model room.
  return value.replace(/(?<=\S) {3,}/g, '  ');
}
