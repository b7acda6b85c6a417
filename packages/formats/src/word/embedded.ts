// Reads what a Word file embeds in place of paragraphs (an altChunk): a web page, alone or in a MIME archive.
import { fromBase64 } from '@exodus/bytes/base64.js';
import { strFromU8, strToU8 } from 'fflate';

import { Refusal } from '@aqb/domain';

import type { Block, Run } from '../blocks';
import type { PictureList } from '../pictures/picture-list';
import { decodeText } from '../text';
import { BlockWriter } from './block-writer';
import { readWebPage } from './web-page';

interface MimePart {
  type: string;
  address: string;
  bytes(): Uint8Array | undefined;
}

function decodeBody(body: string, encoding: string): Uint8Array | undefined {
  if (/base64/i.test(encoding)) {
    try {
      return fromBase64(body.replace(/\s+/g, ''));
    } catch {
      return undefined;
    }
  }
  const unquote = (_: string, code?: string) => (code ? String.fromCharCode(parseInt(code, 16)) : '');
  return strToU8(/quoted/i.test(encoding) ? body.replace(/=(?:\r?\n|([\dA-F]{2}))/g, unquote) : body, true);
}

/** `archive` has one character for each byte. */
function mimeParts(archive: string): MimePart[] {
  const boundary = /boundary="?([^"\r\n;]+)/i.exec(archive)?.[1];
  return (boundary ? archive.split(`--${boundary}`) : [archive]).map((part) => {
    const text = part.trimStart();
    const end = text.search(/\n\r?\n/);
    const header = (name: string) =>
      new RegExp(`^content-${name}: *(.*)`, 'im').exec(text.slice(0, end))?.[1]?.trim() ?? '';
    return {
      type: header('type').toLowerCase(),
      address: header('location') || header('id').replace(/[<>]/g, ''),
      bytes: () => decodeBody(text.slice(end).trimStart(), header('transfer-encoding')),
    };
  });
}

function inlinePart(address: string): MimePart | undefined {
  const [opening, type] = /^data:([^;,]+);base64,/.exec(address) ?? [];
  return opening && type
    ? { type, address, bytes: () => decodeBody(address.slice(opening.length), 'base64') }
    : undefined;
}

const lastStep = (address: string) => address.split(/[\\/:]/).at(-1);

export async function readEmbedded(
  entry: string,
  bytes: Uint8Array,
  pictures: PictureList,
): Promise<Block[]> {
  const head = strFromU8(bytes.subarray(0, 2000), true);
  if (head.startsWith('{\\rtf')) {
    throw new Refusal(
      'This Word file keeps its text as embedded RTF. Open it in Word, save it again, and retry.',
    );
  }
  if (entry.endsWith('.txt')) {
    const out = new BlockWriter();
    out.lines(`${await decodeText(bytes)}\n`, {});
    return out.blocks;
  }
  const parts = /^mime-version:/im.test(head) ? mimeParts(strFromU8(bytes, true)) : [];
  const byName = new Map(parts.map((part) => [lastStep(part.address), part]));

  function pictureAt(address: string): Run {
    const part = inlinePart(address) ?? byName.get(lastStep(address));
    const extension = /^image\/(\w+)/.exec(part?.type ?? '')?.[1];
    const name =
      part &&
      pictures.add([{ name: `${entry}/${part.address}.${extension}`, read: async () => part.bytes() }]);
    return name ? { kind: 'image', name } : { kind: 'lost', what: 'figure' };
  }
  const page = parts.find(({ type }) => type.startsWith('text/html'))?.bytes() ?? bytes;
  return readWebPage(await decodeText(page), pictureAt);
}
