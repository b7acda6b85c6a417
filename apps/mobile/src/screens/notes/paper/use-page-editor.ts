// Changes a paper note's elements, with undo and redo for as long as it is open.
import { nextOrder, reversedEdits, type PaperEdit, type PaperElement } from '@aqb/domain';
import { useState } from 'react';

import { getDatabase } from '../../../stores/database';
import type { OpenNote } from '../../../stores/notes/open-note';

type Unstacked<Element> = Element extends unknown ? Omit<Element, 'order'> : never;
type History = Record<'done' | 'undone', PaperEdit[][]>;

const UNDO_DEPTH = 200;

export type PageEditor = ReturnType<typeof usePageEditor>;

export function usePageEditor(note: OpenNote) {
  const [{ done, undone }, setHistory] = useState<History>({ done: [], undone: [] });
  const elements = () => note.state.getState().elements;
  const editOf = (uuid: string, after: PaperElement | null) => ({
    uuid,
    before: elements().get(uuid) ?? null,
    after,
  });

  /** With `joins`, a change to the element that was changed last is undone together with that one. */
  function apply(edits: PaperEdit[], joins = false) {
    note.editPage(edits);
    setHistory((history) => {
      const [edit] = edits;
      const [last, another] = history.done.at(-1) ?? [];
      if (!joins || !edit || another || last?.uuid !== edit.uuid) {
        return { done: [...history.done.slice(1 - UNDO_DEPTH), edits], undone: [] };
      }
      const joined = last.before || edit.after ? [[{ ...last, after: edit.after }]] : [];
      return { done: [...history.done.slice(0, -1), ...joined], undone: [] };
    });
  }

  return {
    add(element: Unstacked<PaperElement>): string {
      const uuid = getDatabase().host.newUuid();
      apply([editOf(uuid, { ...element, order: nextOrder(elements()) })]);
      return uuid;
    },
    replace: (uuid: string, after: PaperElement | null, joins?: boolean) =>
      apply([editOf(uuid, after)], joins),
    remove: (uuids: string[]) => apply(uuids.map((uuid) => editOf(uuid, null))),
    canUndo: done.length > 0,
    canRedo: undone.length > 0,
    undo() {
      note.editPage(reversedEdits(done.at(-1) ?? []));
      setHistory({ done: done.slice(0, -1), undone: [...undone, ...done.slice(-1)] });
    },
    redo() {
      note.editPage(undone.at(-1) ?? []);
      setHistory({ done: [...done, ...undone.slice(-1)], undone: undone.slice(0, -1) });
    },
  };
}
