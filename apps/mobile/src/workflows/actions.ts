// Runs what the learner asked for, and tells them how it went.
import { describeLabel, type Label } from '@aqb/domain';
import { describeUndo, undoChange, type Changed, type Database, type Transaction } from '@aqb/storage';

import { getDatabase } from '../stores/database';
import { showError, showToast } from '../stores/toasts';

/** Never rejects: a failure is shown in a toast, and the result is then undefined. */
export async function runAction<Value>(
  work: (database: Database) => Promise<Value>,
): Promise<Value | undefined> {
  try {
    return await work(getDatabase());
  } catch (error) {
    showError(error);
    return undefined;
  }
}

export function undoWithToast(changeId: number): Promise<void> {
  return runAction(async (database) => {
    showToast(describeUndo(await database.write((tx) => undoChange(tx, changeId))));
  });
}

/** Shows the label of a `database.change`, with Undo. `remark` is a further sentence. */
export function offerUndo<Value>(
  changed: Changed<Value>,
  remark?: string,
  afterUndo?: () => unknown,
): Changed<Value> {
  const { label, changeId } = changed;
  showToast(
    remark ? `${describeLabel(label)}. ${remark}` : describeLabel(label),
    changeId === null
      ? undefined
      : { label: 'Undo', onPress: () => void undoWithToast(changeId).then(afterUndo) },
  );
  return changed;
}

/** One undoable change, with its toast: `runChange({ code: 'bankDeleted', name }, (tx) => deleteBank(tx, id))`. */
export const runChange = <Value>(
  label: Label | ((value: Value) => Label),
  work: (tx: Transaction) => Promise<Value>,
): Promise<Changed<Value> | undefined> =>
  runAction(async (database) => offerUndo(await database.change(label, work)));
