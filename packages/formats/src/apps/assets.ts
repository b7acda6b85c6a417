// What a file holds beside its text: the pictures that its HTML shows, and a tally of what cannot be brought.
import { toPlainText } from '@aqb/domain';

import type { FoundQuestion } from '../found';
import type { HostServices } from '../host';
import { htmlToMarkdown } from '../html/to-markdown';
import { PictureList, type PictureEdits, type PictureSource } from '../pictures/picture-list';
import type { DecodedFile, LeftOut } from '../reader';

export type FindPicture = (address: string) => PictureSource | undefined;

const MOST_NAMED = 20;
/** Marks an address in HTML as a picture that is in the list already. */
const LISTED = 'listed:';

export function decodedAddress(address: string): string {
  try {
    return decodeURIComponent(address);
  } catch {
    return address;
  }
}

export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => `&${{ '&': 'amp', '<': 'lt', '>': 'gt' }[character] ?? 'quot'};`);

export const htmlOfText = (text: string): string => escapeHtml(text.trim()).replaceAll('\n', '<br>');

/** In HTML that was typed by hand and has no breaks of its own, a new line is meant as one. */
export const withLineBreaks = (html: string): string =>
  /<(?:br|div|p|li|tr|pre)\b/i.test(html) ? html : html.trim().replaceAll('\n', '<br>');

/** For an answer that is typed, or compared with another. */
export const plainTextOf = (html: string): string =>
  toPlainText(htmlToMarkdown(html)).replace(/\s+/g, ' ').trim();

/** The pipeline looks for it among the files that came along, and holds the question if it is not there. */
const outsideAddress = (address: string) =>
  address.startsWith('data:')
    ? address.replace(/\s/g, '')
    : decodedAddress(address).replace(/[%\s()<>\\`$*]/g, (mark) =>
        mark > '~' ? mark : `%${mark.charCodeAt(0).toString(16).padStart(2, '0')}`,
      );

export class FileAssets {
  private readonly pictures: PictureList;
  private readonly ownPictures = new Map<string, PictureSource>();
  private readonly leftOut = new Map<LeftOut['code'], { count: number; names: Set<string> }>();

  constructor(
    host: HostServices,
    readonly find: FindPicture = () => undefined,
  ) {
    this.pictures = new PictureList(host);
  }

  /** A thing with a name counts once. */
  leaveOut = (code: LeftOut['code'], name?: string): void => {
    const tally = this.leftOut.get(code) ?? { count: 0, names: new Set<string>() };
    this.leftOut.set(code, tally);
    if (name && tally.names.has(name)) return;
    tally.count++;
    if (name) tally.names.add(name);
  };

  /** An `<img>` for pictures laid over each other, or nothing if they cannot be drawn here. */
  drawn(layers: [PictureSource, ...PictureSource[]], edits?: PictureEdits): string | undefined {
    const name = this.pictures.add(layers, edits);
    return name && `<img src="${LISTED}${name}">`;
  }

  /** A picture of our own export, which Markdown already calls by this name. */
  keep(name: string, source: PictureSource): void {
    this.ownPictures.set(name, source);
  }

  addressOf(address: string, find = this.find): string {
    if (address.startsWith(LISTED)) return `media:${address.slice(LISTED.length)}`;
    const source = find(address);
    // Pasted pictures often have no extension. What they are is told from their bytes later.
    const name =
      source && (this.pictures.add([source]) ?? this.pictures.addDrawn(source.name, 'png', source.read));
    return name ? `media:${name}` : outsideAddress(address);
  }

  markdownOf(html: string, find = this.find): string {
    return htmlToMarkdown(html, {
      image: (address) => this.addressOf(address, find),
      onLeftOut: this.leaveOut,
    });
  }

  fileOf(questions: FoundQuestion[]): DecodedFile {
    const leftOut = [...this.leftOut].map(([code, { count, names }]) => ({
      code,
      count,
      ...(names.size > 0 && { names: [...names].slice(0, MOST_NAMED) }),
    }));
    const media = {
      names: [...this.pictures.names, ...this.ownPictures.keys()],
      read: (name: string) => this.ownPictures.get(name)?.read() ?? this.pictures.read(name),
    };
    return { kind: 'questions', questions, media, leftOut };
  }
}
