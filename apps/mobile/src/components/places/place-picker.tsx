// A sheet that chooses a bank and a folder in it, or its top level, and can make a new folder on the way.
import { counted } from '@aqb/domain';
import { listBanks, listFoldersInTreeOrder, type Place, type TreeFolder } from '@aqb/storage';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLiveQuery } from '../../hooks/use-live-query';
import { useOpenFolders } from '../../hooks/use-open-folders';
import { useWorkspace } from '../../stores/workspaces';
import { space } from '../../theme';
import { Button, ButtonRow } from '../kit/button';
import { Column } from '../kit/layout';
import { PagedList } from '../kit/paged-list';
import { ListRow, RowGroup } from '../kit/row-group';
import { Sheet } from '../kit/sheet';
import { Empty } from '../kit/states';
import { askForFolder } from './ask-for-folder';
import { TreeRow } from './tree-row';

interface PlacePickerProps {
  title: string;
  confirmLabel: string;
  /** Without one, it starts at the list of banks. */
  initial: Place | null;
  /** Offers only the folders of the initial bank. */
  sameBank?: boolean;
  /** Left out of the choices; a folder with everything below it. */
  without?: { bankId?: number; folderId?: number };
  busy?: boolean;
  onPick: (place: Place) => void;
  onClose: () => void;
}

function withoutBranch(folders: readonly TreeFolder[], folderId: number | undefined): TreeFolder[] {
  const branch = new Set<number | null | undefined>([folderId]);
  for (const { id, parentId } of folders) if (branch.has(parentId)) branch.add(id);
  const kept = folders.filter(({ id }) => !branch.has(id));
  return kept.map((folder, index) => ({ ...folder, hasChildren: kept[index + 1]?.parentId === folder.id }));
}

export function PlacePicker({
  title,
  confirmLabel,
  initial,
  sameBank,
  without,
  busy,
  onPick,
  onClose,
}: PlacePickerProps) {
  const workspace = useWorkspace();
  const [place, setPlace] = useState(initial);
  const banks = useLiveQuery((db) => listBanks(db, workspace.id, 'name'), [workspace.id]);
  const bankId = place?.bankId;
  const tree = useLiveQuery(
    async (db) => (bankId === undefined ? [] : listFoldersInTreeOrder(db, bankId)),
    [bankId],
  );
  const leftOutId = without?.folderId;
  const folders = useMemo(
    () => (tree.loading || !tree.data ? undefined : withoutBranch(tree.data, leftOutId)),
    [tree.loading, tree.data, leftOutId],
  );
  const { rows, setUnfolded } = useOpenFolders(folders, place?.folderId ?? null);

  if (!place) {
    return (
      <Sheet fill title={title} subtitle="Choose a bank" onClose={onClose}>
        <PagedList
          key="banks"
          source={{ ...banks, items: banks.data?.filter(({ id }) => id !== without?.bankId) }}
          keyOf={({ id }) => id}
          gap={space.xs}
          empty={
            <Empty icon="library" title="No bank to choose" message="Create one in the Library first." />
          }
          renderItem={({ id, name, questionCount }) => (
            <RowGroup>
              <ListRow
                icon="library"
                title={name}
                subtitle={counted(questionCount, 'question')}
                onPress={() => setPlace({ bankId: id, folderId: null })}
              />
            </RowGroup>
          )}
        />
      </Sheet>
    );
  }

  const choose = (folderId: number | null) => setPlace({ ...place, folderId });
  const addFolder = async () => {
    const id = await askForFolder(place, folders?.find((folder) => folder.id === place.folderId)?.name);
    if (id !== undefined) choose(id);
  };
  const bankName = banks.data?.find(({ id }) => id === bankId)?.name;
  const header = (
    <Column gap="md" style={styles.header}>
      {!sameBank && (
        <RowGroup>
          <ListRow icon="library" title="Bank" value={bankName} onPress={() => setPlace(null)} />
        </RowGroup>
      )}
      <TreeRow
        name="Top level"
        icon="library"
        current={place.folderId === null}
        onPress={() => choose(null)}
      />
    </Column>
  );
  const footer = (
    <ButtonRow>
      <Button grow variant="tinted" icon="folderAdd" label="New folder" onPress={addFolder} />
      <Button grow label={confirmLabel} busy={busy} onPress={() => onPick(place)} />
    </ButtonRow>
  );

  return (
    <Sheet fill title={title} subtitle={bankName} onClose={onClose} footer={footer}>
      <PagedList
        key="folders"
        source={{ ...tree, items: rows }}
        keyOf={({ id }) => id}
        gap={space.xs}
        header={header}
        empty={<></>}
        renderItem={({ id, name, depth, hasChildren, unfolded }) => (
          <TreeRow
            name={name}
            depth={depth}
            branch={hasChildren ? { unfolded, onChange: (next) => setUnfolded(id, next) } : undefined}
            current={id === place.folderId}
            onPress={() => choose(id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.xs } });
