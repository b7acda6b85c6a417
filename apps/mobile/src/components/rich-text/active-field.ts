// Which Markdown field the toolbar acts on: the one that had the keyboard last.
import type { EditedText } from '@aqb/domain';
import { create } from 'zustand';

export interface MarkdownFieldHandle {
  /** False once the field has left the screen. */
  isShown: () => boolean;
  /** The field's text and selection as they are now. */
  read: () => EditedText;
  /** Reports new text, unless the caller has done so, and puts the selection and the keyboard there. */
  write: (edited: EditedText, options?: { reported: boolean }) => void;
}

export const useActiveField = create<{ field: MarkdownFieldHandle | null }>(() => ({ field: null }));

/** For the `onFocus` of a plain field in the same form, which the toolbar has nothing to offer. */
export const releaseToolbar = (): void => useActiveField.setState({ field: null });
