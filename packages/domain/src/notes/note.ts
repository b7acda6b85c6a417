// What a note says, and what it keeps of the questions that it is linked to.
import { z } from 'zod';

import type { QuestionContent } from '../questions/content';

export const noteKindSchema = z.enum(['rich', 'paper']);
export type NoteKind = z.infer<typeof noteKindSchema>;

/** The part of a note that is typed and versioned. A paper note has only a title: its page is elements. */
export interface NoteText {
  title: string;
  markdown: string;
}

export const sameNoteText = (one: NoteText, other: NoteText): boolean =>
  one.title === other.title && one.markdown === other.markdown;

export const noteBodySchema = z.object({ v: z.literal(1), markdown: z.string() });

/** Markdown, so it names the question's images too. It leaves out the answer, which may not be known yet. */
export const snapshotSchema = z.object({ v: z.literal(1), stem: z.string(), options: z.array(z.string()) });
export type QuestionSnapshot = z.infer<typeof snapshotSchema>;

export const snapshotOf = ({ stem, options }: QuestionContent): QuestionSnapshot => ({
  v: 1,
  stem,
  options: options.map(({ text }) => text),
});
