// Changes a paper note's elements, with undo and redo for as long as it is open.
import { nextOrder, reversedEdits, withUndoStep, type PaperEdit, type PaperElement } from '@aqb/domain';
import { useRef, useState } from 'react';

import { getDatabase } from '../../../stores/database';
import type { OpenNote } from '../../../stores/notes/open-note';

type Unstacked<Element> = Element extends unknown ? Omit<Element, 'order'> : never;
type History = Record<'done' | 'undone', PaperEdit[][]>;

export type PageEditor = ReturnType<typeof usePageEditor>;

export function usePageEditor(note: OpenNote) {
  const [{ done, undone }, setHistory] = useState<History>({ done: [], undone: [] });
  /** The last step is typing in a text box that has not been left since, so more typing may join it. */
  const typingGoesOn = useRef(false);
  const elements = () => note.state.getState().elements;
  const editOf = (uuid: string, after: PaperElement | null) => ({
    uuid,
    before: elements().get(uuid) ?? null,
    after,
  });

  function remember(edits: PaperEdit[], typing = false) {
    const joins = typing && typingGoesOn.current;
    typingGoesOn.current = typing;
    setHistory((history) => ({ done: withUndoStep(history.done, edits, joins), undone: [] }));
  }
  function apply(edits: PaperEdit[], typing?: boolean) {
    note.editPage(edits);
    remember(edits, typing);
  }
  const endTyping = () => void (typingGoesOn.current = false);

  return {
    add(element: Unstacked<PaperElement>): string {
      const uuid = getDatabase().host.newUuid();
      apply([editOf(uuid, { ...element, order: nextOrder(elements()) })], element.type === 'text');
      return uuid;
    },
    replace: (uuid: string, after: PaperElement | null, typing?: boolean) =>
      apply([editOf(uuid, after)], typing),
    /** For a change that has been stored already. */
    remember,
    endTyping,
    remove: (uuids: string[]) => apply(uuids.map((uuid) => editOf(uuid, null))),
    canUndo: done.length > 0,
    canRedo: undone.length > 0,
    undo() {
      endTyping();
      note.editPage(reversedEdits(done.at(-1) ?? []));
      setHistory({ done: done.slice(0, -1), undone: [...undone, ...done.slice(-1)] });
    },
    redo() {
      endTyping();
      note.editPage(undone.at(-1) ?? []);
      setHistory({ done: [...done, ...undone.slice(-1)], undone: undone.slice(0, -1) });
    },
  };
}
