// Labels for Trash entries and restores.
import type { PaperElement } from '../notes/paper';
import type { RecordKind } from '../records/catalogue';
import { describeCounts } from '../records/counts';
import { counted } from '../wording';
import type { Counted } from './parameters';

const ELEMENT_NOUNS: Record<PaperElement['type'], [one: string, several: string]> = {
  stroke: ['stroke', 'strokes'],
  text: ['text box', 'text boxes'],
  image: ['image', 'images'],
  tape: ['strip of tape', 'strips of tape'],
  voice: ['voice clip', 'voice clips'],
};

type Elements = Counted & { type: PaperElement['type']; title: string };

export const STORAGE_LABELS = {
  /** The learner's own words, such as a bank's name. Every label of database format 1 became one of these. */
  text: ({ text }: { text: string }) => text,
  untitledNote: () => 'Untitled note',
  questionsInTrash: ({ count }: Counted) => counted(count, 'question'),
  recordsInTrash: ({ kind, count }: Counted & { kind: RecordKind }) => describeCounts({ [kind]: count }),
  elementsInTrash: ({ type, count, title }: Elements) =>
    `${count.toLocaleString('en')} ${ELEMENT_NOUNS[type][count === 1 ? 0 : 1]} in ${title ? `“${title}”` : 'a paper note'}`,
};
