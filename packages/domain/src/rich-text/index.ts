// Markdown as this app reads it.
const MARKUP = /[\\*_`~[\]<>#|]/g;

/** Markdown that shows someone else's plain text as written. */
export const escapePlainText = (text: string): string => text.replace(MARKUP, '\\$&');

/** The words of a field without its markup, for search and list rows. */
export const toPlainText = (markdown: string): string => markdown.replace(/\\([\\*_`~[\]<>#|$])/g, '$1');

/** How many `___` gaps a stem shows. */
export const countBlankMarks = (markdown: string): number => markdown.match(/_{3,}/g)?.length ?? 0;
