// What a change or a Trash entry is called. A label is stored as a code with parameters, and worded on display.
import { IMPORT_LABELS } from './imports';
import { LIBRARY_LABELS } from './library';
import { NOTE_LABELS } from './notes';
import { PLANNING_LABELS } from './planning';
import { PRACTICE_LABELS } from './practice';
import { STORAGE_LABELS } from './storage';

/** Devices and archives hold these codes, so a released one keeps its name and its parameters. */
const WORDINGS = {
  ...LIBRARY_LABELS,
  ...IMPORT_LABELS,
  ...PRACTICE_LABELS,
  ...PLANNING_LABELS,
  ...NOTE_LABELS,
  ...STORAGE_LABELS,
};
type Wordings = typeof WORDINGS;

type PlainLabel = {
  [Code in keyof Wordings]: Wordings[Code] extends (parameters: infer Given) => string
    ? { code: Code } & Given
    : never;
}[keyof Wordings];

/** For example `{ code: 'questionsMoved', count: 3 }`. */
export type Label = PlainLabel | { code: 'undone'; change: Label };

export function describeLabel(label: Label): string {
  if (label.code === 'undone') return `Undone: ${describeLabel(label.change)}`;
  return (WORDINGS[label.code] as (parameters: Label) => string)(label);
}
