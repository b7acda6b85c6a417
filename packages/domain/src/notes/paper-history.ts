// The steps that Undo takes back on a paper note.
import type { PaperEdit, PaperElement } from './paper';

const UNDO_DEPTH = 200;

const textOf = (element: PaperElement | null) => (element?.type === 'text' ? element.text : '');

/** Whether `longer` is `shorter` with at most one run of characters put in. */
function isInsertion(shorter: string, longer: string): boolean {
  let same = 0;
  while (same < shorter.length && shorter[same] === longer[same]) same += 1;
  return shorter.length <= longer.length && longer.endsWith(shorter.slice(same));
}

/** One step keeps only its two ends, so text that was typed and then removed within it would be beyond Undo. */
const losesTypedText = (last: PaperEdit, next: PaperEdit) =>
  !isInsertion(textOf(next.before), textOf(next.after)) &&
  !isInsertion(textOf(last.after), textOf(last.before));

/** Adds a step. With `typing`, it is part of the last one where that changed the same box and no text is lost. */
export function withUndoStep(
  steps: readonly PaperEdit[][],
  edits: PaperEdit[],
  typing = false,
): PaperEdit[][] {
  const [edit] = edits;
  const [last, another] = steps.at(-1) ?? [];
  if (!typing || !edit || another || last?.uuid !== edit.uuid || losesTypedText(last, edit)) {
    return [...steps.slice(1 - UNDO_DEPTH), edits];
  }
  const joined = last.before || edit.after ? [[{ ...last, after: edit.after }]] : [];
  return [...steps.slice(0, -1), ...joined];
}
