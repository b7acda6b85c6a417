// A bank's folder tree, with how each folder is going and what can be done to it.
import { type Bank, type FolderTree, readFolderTree } from '@aqb/storage';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, Button, IconButton, PagedList, Sheet } from '../../../components/kit';
import { askForFolder } from '../../../components/places/ask-for-folder';
import { TreeRow } from '../../../components/places/tree-row';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { useOpenFolders } from '../../../hooks/use-open-folders';
import { openFolder, useLibraryView } from '../../../stores/library';
import { space } from '../../../theme';
import { ProgressLine } from '../progress-line';
import { useSheet } from '../use-sheet';
import { folderActions } from './folder-actions';

interface FolderListProps {
  bank: Bank;
  tree: { data: FolderTree | undefined; error: unknown; reload: () => void };
  onChosen?: () => void;
}

export function FolderList({ bank, tree, onChosen }: FolderListProps) {
  const navigation = useAppNavigation();
  const currentId = useLibraryView((view) => view.openFolders[bank.id]);
  const { rows, setUnfolded } = useOpenFolders(tree.data?.folders, currentId ?? null);
  const [sheet, openSheet] = useSheet();

  const choose = (folderId?: number) => {
    openFolder(bank.id, folderId);
    onChosen?.();
  };
  const practiseButton = (name: string, questionCount: number, folderId?: number) => (
    <IconButton
      icon="play"
      label={`Practise ${name}`}
      disabled={questionCount === 0}
      onPress={() =>
        navigation.navigate('PracticeSetup', {
          source: { workspaceId: bank.workspaceId, bankId: bank.id, folderId },
        })
      }
    />
  );
  const whole = tree.data && (
    <View style={styles.whole}>
      <TreeRow
        name="Whole bank"
        icon="library"
        current={currentId === undefined}
        onPress={choose}
        accessory={
          <>
            {practiseButton('the whole bank', tree.data.progress.questionCount)}
            <IconButton
              icon="folderAdd"
              label="New top-level folder"
              onPress={() => askForFolder({ bankId: bank.id, folderId: null })}
            />
          </>
        }
      >
        <ProgressLine progress={tree.data.progress} />
      </TreeRow>
    </View>
  );

  return (
    <>
      <PagedList
        source={{ ...tree, items: rows }}
        keyOf={({ id }) => id}
        gap={space.xs}
        header={whole}
        empty={<></>}
        renderItem={(folder) => (
          <TreeRow
            name={folder.name}
            depth={folder.depth}
            branch={
              folder.hasChildren
                ? { unfolded: folder.unfolded, onChange: (next) => setUnfolded(folder.id, next) }
                : undefined
            }
            current={folder.id === currentId}
            onPress={() => choose(folder.id)}
            accessory={
              <>
                {practiseButton(folder.name, folder.questionCount, folder.id)}
                <ActionMenu
                  label={`Options for folder ${folder.name}`}
                  color="secondary"
                  actions={folderActions(bank.id, folder, openSheet, () => setUnfolded(folder.id, true))}
                />
              </>
            }
          >
            <ProgressLine progress={folder} />
          </TreeRow>
        )}
      />
      {sheet}
    </>
  );
}

export function FolderSheet({ bank, onClose }: { bank: Bank; onClose: () => void }) {
  const tree = useLiveQuery((db) => readFolderTree(db, bank.id), [bank.id]);
  return (
    <Sheet
      fill
      title="Folders"
      subtitle={bank.name}
      onClose={onClose}
      footer={<Button variant="tinted" label="Done" onPress={onClose} />}
    >
      <FolderList bank={bank} tree={tree} onChosen={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ whole: { paddingBottom: space.xs } });
