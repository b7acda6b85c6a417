// Discarding and undoing an import, each after a question.
import { counted } from '@aqb/domain';
import {
  discardImport,
  removeUnusedImportFiles,
  type StoredImport,
  undoImport,
  type UndoneImport,
} from '@aqb/storage';

import { askToConfirm } from '../../stores/dialogs';
import { runAction, runChange } from '../../workflows/actions';

/** Resolves to whether it was discarded. */
export async function confirmDiscard({ id, fileName, appliedBefore }: StoredImport): Promise<boolean> {
  const confirmed = await askToConfirm({
    title: appliedBefore ? `Discard the held drafts of ${fileName}?` : `Discard ${fileName}?`,
    message: appliedBefore
      ? 'The questions that you added stay.'
      : 'Its drafts and your corrections to them will be lost.',
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (!confirmed) return false;
  const discarded = await runAction(async (database) => {
    await database.write((tx) => discardImport(tx, id));
    await removeUnusedImportFiles(database);
    return true;
  });
  return discarded ?? false;
}

export async function confirmUndo({
  id,
  fileName,
  remainingCount,
  revertibleCount,
}: StoredImport): Promise<void> {
  const effects = [
    remainingCount > 0 &&
      `${counted(remainingCount, 'question')} will go to Trash, also any that you have edited or moved. So will the folders and bank that it made, if nothing else is in them.`,
    revertibleCount > 0 &&
      `${counted(revertibleCount, 'question')} that it updated or removed will be as before.`,
  ];
  const confirmed = await askToConfirm({
    title: `Undo the import of ${fileName}?`,
    message: effects.filter(Boolean).join(' '),
    confirmLabel: revertibleCount > 0 ? 'Undo import' : 'Move to Trash',
    destructive: true,
  });
  if (confirmed)
    await runChange(
      (undone: UndoneImport) => ({ code: 'importUndone', ...undone }),
      (tx) => undoImport(tx, id),
    );
}
