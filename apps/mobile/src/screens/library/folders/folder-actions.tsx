// What can be done to a folder.
import { counted, folderNameSchema } from '@aqb/domain';
import { deleteFolder, type FolderTree, moveFolder, renameFolder, shiftFolder } from '@aqb/storage';

import { ListRow, type MenuAction, RowGroup, Sheet } from '../../../components/kit';
import { askForFolder } from '../../../components/places/ask-for-folder';
import { offerUndo, runChange } from '../../../workflows/actions';
import { getDatabase } from '../../../stores/database';
import { askForName } from '../../../stores/dialogs';
import { PlaceChange } from '../place-change';
import type { OpenSheet } from '../use-sheet';

export function folderActions(
  bankId: number,
  { id, name, parentId, questionCount, hasChildren, isFirst, isLast }: FolderTree['folders'][number],
  openSheet: OpenSheet,
  unfold: () => void,
): MenuAction[] {
  const addSubfolder = () => askForFolder({ bankId, folderId: id }, name).then(unfold);
  const rename = () =>
    askForName({
      title: 'Rename folder',
      confirmLabel: 'Rename',
      initial: name,
      schema: folderNameSchema,
      save: (typed) =>
        getDatabase()
          .change({ code: 'folderRenamed', name, to: typed }, (tx) => renameFolder(tx, id, typed))
          .then(offerUndo),
    });
  const shift = (places: number) =>
    runChange({ code: 'folderReordered', name }, (tx) => shiftFolder(tx, id, places));
  const move = () =>
    openSheet((close) => (
      <PlaceChange
        title={`Move “${name}” to`}
        confirmLabel="Move here"
        initial={{ bankId, folderId: parentId }}
        without={{ folderId: id }}
        onClose={close}
        change={(tx, place) => moveFolder(tx, id, place).then(() => ({ code: 'folderMoved', name }))}
      />
    ));

  const remove = (contents: 'moveUp' | 'delete') =>
    runChange({ code: 'folderDeleted', name }, (tx) => deleteFolder(tx, id, contents));
  const askHowToRemove = () =>
    openSheet((close) => {
      const choose = (contents: 'moveUp' | 'delete') => () => {
        close();
        void remove(contents);
      };
      return (
        <Sheet
          title={`Delete “${name}”?`}
          subtitle={`It holds ${counted(questionCount, 'question')}`}
          onClose={close}
        >
          <RowGroup>
            <ListRow
              icon="arrowUp"
              title="Keep its contents"
              subtitle="Its questions and subfolders move up a level."
              chevron={false}
              onPress={choose('moveUp')}
            />
            <ListRow
              icon="trash"
              title="Delete its contents too"
              subtitle="They go to Trash with it."
              destructive
              onPress={choose('delete')}
            />
          </RowGroup>
        </Sheet>
      );
    });

  return [
    { label: 'New subfolder', icon: 'folderAdd', onPress: addSubfolder },
    { label: 'Rename', icon: 'edit', onPress: rename },
    { label: 'Move up', icon: 'arrowUp', disabled: isFirst, onPress: () => shift(-1) },
    { label: 'Move down', icon: 'arrowDown', disabled: isLast, onPress: () => shift(1) },
    { label: 'Make first', disabled: isFirst, onPress: () => shift(-Infinity) },
    { label: 'Make last', disabled: isLast, onPress: () => shift(Infinity) },
    { label: 'Move to another folder', icon: 'folderMove', onPress: move },
    {
      label: 'Delete folder',
      icon: 'trash',
      destructive: true,
      onPress: questionCount > 0 || hasChildren ? askHowToRemove : () => remove('delete'),
    },
  ];
}
