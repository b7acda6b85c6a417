// What is read from a file.

/** A JPEG of a size that models accept. */
export type Picture = Uint8Array;

/** A PDF's page, an image, or the whole text of a file that has no fixed pages. */
export interface DocumentPage {
  /** Plain text, with equations as `$…$`. */
  text: string;
  /** Present when the page has to be looked at to be read. */
  picture?: Picture;
}
