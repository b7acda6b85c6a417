// The current workspace in a tab's header, and the sheet that switches, creates, renames and deletes them.
import { counted, workspaceNameSchema } from '@aqb/domain';
import { createWorkspace, deleteWorkspace, renameWorkspace, type WorkspaceSummary } from '@aqb/storage';
import { useState } from 'react';
import { View } from 'react-native';

import { offerUndo, runAction } from '../workflows/actions';
import { getDatabase } from '../stores/database';
import { askForName } from '../stores/dialogs';
import { switchWorkspace, useWorkspace, useWorkspaces } from '../stores/workspaces';
import { radius, space, themedStyles, TOUCH_TARGET } from '../theme';
import { ActionMenu } from './kit/action-menu';
import { Button } from './kit/button';
import { Icon } from './kit/icon';
import { ListRow, RowGroup } from './kit/row-group';
import { Sheet } from './kit/sheet';
import { Tappable } from './kit/tappable';
import { Text } from './kit/text';

const askToCreate = () =>
  askForName({
    title: 'New workspace',
    confirmLabel: 'Create',
    schema: workspaceNameSchema,
    save: async (name) =>
      switchWorkspace(getDatabase(), await getDatabase().write((tx) => createWorkspace(tx, name))),
  });

const askToRename = ({ id, name: initial }: WorkspaceSummary) =>
  askForName({
    title: 'Rename workspace',
    confirmLabel: 'Rename',
    initial,
    schema: workspaceNameSchema,
    save: (name) =>
      getDatabase().change({ code: 'workspaceRenamed', name: initial }, (tx) =>
        renameWorkspace(tx, id, name),
      ),
  });

const askToDelete = ({ id, name }: WorkspaceSummary, openId: number) =>
  askForName({
    title: 'Delete workspace',
    message: `Its banks, notes and attempts go with it, and stay in Trash for 30 days. Type “${name}” to confirm.`,
    label: 'Workspace name',
    confirmLabel: 'Delete',
    destructive: true,
    save: (typed) =>
      getDatabase()
        .change({ code: 'workspaceDeleted', name }, (tx) => deleteWorkspace(tx, id, typed))
        .then((changed) =>
          offerUndo(changed, undefined, () => runAction((database) => switchWorkspace(database, openId))),
        ),
  });

export function WorkspaceSwitcher() {
  const styles = useStyles();
  const current = useWorkspace();
  const { workspaces } = useWorkspaces();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  const create = async () => {
    if ((await askToCreate()) !== null) close();
  };
  const choose = (id: number) => {
    close();
    void runAction((database) => switchWorkspace(database, id));
  };

  return (
    <>
      <Tappable aria-label={`Workspace: ${current.name}`} onPress={() => setOpen(true)} style={styles.target}>
        <View style={styles.pill}>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {current.name}
          </Text>
          <Icon name="chevronDown" size={14} color="secondary" />
        </View>
      </Tappable>
      <Sheet
        visible={open}
        title="Workspaces"
        onClose={close}
        footer={<Button variant="tinted" icon="add" label="New workspace" onPress={create} />}
      >
        <RowGroup footnote="Each workspace has its own banks, review and notes.">
          {workspaces.map((workspace) => (
            <ListRow
              key={workspace.id}
              icon="workspace"
              title={workspace.name}
              subtitle={counted(workspace.bankCount, 'bank')}
              checked={workspace.id === current.id}
              onPress={() => choose(workspace.id)}
              accessory={
                <ActionMenu
                  label={`Actions for ${workspace.name}`}
                  color="secondary"
                  actions={[
                    { label: 'Rename', icon: 'edit', onPress: () => askToRename(workspace) },
                    {
                      label: 'Delete',
                      icon: 'trash',
                      destructive: true,
                      onPress: () => askToDelete(workspace, current.id),
                    },
                  ]}
                />
              }
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 116,
    justifyContent: 'center',
    marginLeft: space.sm,
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 12,
    paddingRight: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  name: { flexShrink: 1 },
}));
