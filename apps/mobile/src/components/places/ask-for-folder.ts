// Asks for a new folder's name, and makes the folder.
import { folderNameSchema } from '@aqb/domain';
import { createFolder, type Place } from '@aqb/storage';

import { offerUndo } from '../../workflows/actions';
import { getDatabase } from '../../stores/database';
import { askForName } from '../../stores/dialogs';

/** Resolves to its id, unless the learner cancels. */
export async function askForFolder(parent: Place, parentName?: string): Promise<number | undefined> {
  let id: number | undefined;
  await askForName({
    title: 'New folder',
    message: parentName && `Inside “${parentName}”.`,
    confirmLabel: 'Create',
    schema: folderNameSchema,
    save: async (name) => {
      id = offerUndo(
        await getDatabase().change({ code: 'folderCreated', name }, (tx) => createFolder(tx, parent, name)),
      ).value;
    },
  });
  return id;
}
