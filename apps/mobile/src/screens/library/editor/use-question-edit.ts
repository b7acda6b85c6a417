// The question as it is being edited: its draft, its problems and saving it.
import {
  type EditDraft,
  isSameContent,
  isSameEdit,
  type Label,
  type QuestionEdit,
  questionProblems,
  rebaseDraft,
  relocateDraft,
  tagProblemIn,
  tidyContent,
} from '@aqb/domain';
import { discardDraft, saveQuestion } from '@aqb/storage';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAction } from '../../../hooks/use-action';
import { offerUndo } from '../../../workflows/actions';
import { showToast } from '../../../stores/toasts';

export interface StoredDraft {
  key: string;
  value: EditDraft | undefined;
  set: (draft: EditDraft) => void;
  discard: () => void;
}

/** `saved` is the stored question, or what a new one starts as when there is no `questionId`. */
export function useQuestionEdit(questionId: number | undefined, saved: QuestionEdit, draft: StoredDraft) {
  const { run, busy } = useAction();
  const [checked, setChecked] = useState(false);
  /** Set during a save, and after one that this editor closes on. Nothing may write the draft again then. */
  const closing = useRef(false);

  const isNew = questionId === undefined;
  // A draft whose changes were all taken back would only bring its old type and tags.
  const [emptyDraft] = useState(
    () => draft.value && isSameEdit(draft.value.base, draft.value.edit) && draft.value,
  );
  const { base, edit } =
    !draft.value || draft.value === emptyDraft
      ? { base: saved, edit: saved }
      : (isNew ? relocateDraft : rebaseDraft)(draft.value, saved);
  const [restored, setRestored] = useState(draft.value !== undefined && !emptyDraft);
  const dirty = !isSameEdit(edit, isNew ? base : saved);
  const problems = questionProblems(tidyContent(edit.content));

  const onLeave = useEffectEvent(() => {
    if (dirty && !closing.current) showToast('Not saved. Your changes are kept as a draft.');
  });
  useEffect(() => () => onLeave(), []);

  function discard() {
    draft.discard();
    setRestored(false);
    setChecked(false);
  }

  /** Resolves to whether the question was saved. If not, the learner has been told why. */
  async function save(version: QuestionEdit, label: Label, { staying }: { staying: boolean }) {
    if (closing.current) return false;
    Keyboard.dismiss();
    const problem = questionProblems(tidyContent(version.content))[0]?.message ?? tagProblemIn(version.tags);
    if (problem) {
      setChecked(true);
      // The marked field may be out of sight.
      showToast(`Not saved yet. ${problem}`);
      return false;
    }
    closing.current = true;
    const result = await run(async (database) => {
      // The draft goes in the same transaction, so that a kill cannot bring a saved question back as a new one.
      const changed = await database.change(label, async (tx) => {
        await discardDraft(tx, draft.key);
        return saveQuestion(tx, questionId, version);
      });
      if (staying) discard();
      if (changed.changeId !== null) offerUndo(changed);
      return true;
    });
    closing.current = !!result && !staying;
    return !!result;
  }

  return {
    edit,
    dirty,
    busy,
    problems: checked ? problems : [],
    restored: restored && dirty,
    /** The saved content has changed since the learner began, as by a sync or a replace. */
    overtaken:
      !isNew && !isSameContent(base.content, saved.content) && !isSameContent(edit.content, saved.content),
    change: (part: Partial<QuestionEdit>) => {
      if (!closing.current) draft.set({ base, edit: { ...edit, ...part } });
    },
    discard,
    save,
  };
}
