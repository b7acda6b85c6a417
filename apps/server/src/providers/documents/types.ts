// What is read from a file.
import type { MediaId } from '@aqb/domain';

/** A JPEG of a size that models accept. */
export type Picture = Uint8Array;

/** A PDF's page, a slide, an image, or an equal share of a file that has no fixed pages. */
export interface DocumentPage {
  /** From 1. */
  number: number;
  /** With equations as `$…$`, and figures as `![](media:NAME)`. */
  text: string;
  /** Present when the page has to be looked at to be read. */
  picture?: Picture;
}

export interface ReadDocument {
  pages: DocumentPage[];
  /** By NAME: its file, or the id of a picture that is on the learner's device. One that is missing was lost. */
  figures: Map<string, Uint8Array | MediaId>;
}

export const figureMark = (name: string): string => `![](media:${name})`;
export const FIGURE_MARK = /!\[[^\]\n]*\]\(media:([^)\s]*)\)/g;

/** Stand where a reader could not convert something. */
export const LOST_FIGURES = { figure: 'lost-figure', equation: 'lost-equation' } as const;

/** Around text that is highlighted, coloured or underlined. No document uses these itself, so they can be taken out again. */
export const HIGHLIGHT = { open: '⁅', close: '⁆', either: /[⁅⁆]/g } as const;
