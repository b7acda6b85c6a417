// Where the list is in the folder tree, with the way up and the folders one step down.
import { pathTo, type FolderTree } from '@aqb/storage';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow, Icon, IconButton, Row, Tappable, Text, useTextScale } from '../../../components/kit';
import { space, TOUCH_TARGET } from '../../../theme';

/** The rest are a tap away, in the tree. */
const MOST_CHILDREN = 20;
const MOST_CRUMBS = 2;

interface BreadcrumbProps {
  folders: FolderTree['folders'];
  folderId: number | undefined;
  onOpen: (folderId: number | undefined) => void;
  onShowTree: () => void;
}

export function Breadcrumb({ folders, folderId, onOpen, onShowTree }: BreadcrumbProps) {
  const maxWidth = 110 * useTextScale().scale;
  const path = pathTo(folders, folderId);
  const crumbs = [
    { id: undefined, name: path.length > MOST_CRUMBS ? 'All › …' : 'All' },
    ...path.slice(-MOST_CRUMBS),
  ];
  const children = folders.filter(({ parentId }) => parentId === (folderId ?? null)).slice(0, MOST_CHILDREN);
  return (
    <ChipRow key={folderId}>
      {path.length === 0 ? (
        <Chip icon="folder" label="Folders" trailingIcon="chevronDown" onPress={onShowTree} />
      ) : (
        <Row gap="none" role="navigation" aria-label="Folder path" style={styles.path}>
          <IconButton icon="folder" label="Folders" onPress={onShowTree} />
          {crumbs.map(({ id, name }, index) => (
            <Fragment key={id ?? 'all'}>
              {index > 0 && <Icon name="chevronRight" size={14} color="secondary" />}
              <Tappable
                onPress={() => (id === folderId ? onShowTree() : onOpen(id))}
                style={[styles.crumb, { maxWidth }]}
              >
                <Text variant="label" color={id === folderId ? 'text' : 'accent'} numberOfLines={1} centered>
                  {name}
                </Text>
              </Tappable>
            </Fragment>
          ))}
        </Row>
      )}
      {children.map(({ id, name, questionCount }) => (
        <Chip
          key={id}
          label={`${name} (${questionCount.toLocaleString()})`}
          trailingIcon="chevronRight"
          onPress={() => onOpen(id)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  path: { marginLeft: -space.sm },
  crumb: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
});
