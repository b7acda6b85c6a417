// An image's id fills three lines of a phone's field, so the field shows only its start.
import type { EditedText } from '@aqb/domain';

const WHOLE = /\((media:[0-9a-f]{10})[0-9a-f]{54}\.\w+\)/g;
const SHORT = /\(media:[0-9a-f]{10}\)/g;

/** Shared by all fields, so that an image can be cut from one and pasted into another. */
const wholeNames = new Map<string, string>();

export const shortenImageNames = (markdown: string): string =>
  markdown.replace(WHOLE, (whole, start: string) => {
    wholeNames.set(`(${start})`, whole);
    return `(${start})`;
  });

export const expandImageNames = (shown: string): string =>
  shown.replace(SHORT, (short) => wholeNames.get(short) ?? short);

/** Converts a field's text, and keeps its selection on the same characters. */
export const convertField = (
  { text, start, end }: EditedText,
  convert: (text: string) => string,
): EditedText => ({
  text: convert(text),
  start: convert(text.slice(0, start)).length,
  end: convert(text.slice(0, end)).length,
});
