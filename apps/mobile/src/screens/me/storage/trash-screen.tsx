// Trash: what was deleted, how long it has left, and the way back.
import { counted, LIMITS } from '@aqb/domain';
import { listTrash, purgeTrashEntries, reclaimSpace, restoreFromTrash, type TrashEntry } from '@aqb/storage';
import { StyleSheet } from 'react-native';

import {
  ActionMenu,
  Badge,
  Button,
  Card,
  Column,
  Empty,
  Icon,
  IconButton,
  PagedList,
  Row,
  Screen,
  Text,
  useTextScale,
} from '../../../components/kit';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { runAction } from '../../../workflows/actions';
import { askToConfirm } from '../../../stores/dialogs';
import { showToast } from '../../../stores/toasts';
import { READING_WIDTH } from '../../../theme';
import { describeEntry, iconOf, titleOf } from './trash-wording';

const LAST_DAYS = 3;

async function restore(entry: TrashEntry) {
  const { deletedPlace } = entry;
  const request = {
    title: `Restore “${deletedPlace}” too?`,
    message: 'This was inside it, and it is in Trash as well.',
    confirmLabel: 'Restore both',
  };
  if (deletedPlace !== null && !(await askToConfirm(request))) return;
  await runAction(async (database) => {
    await database.write((tx) => restoreFromTrash(tx, entry.id));
    showToast(`Restored “${titleOf(entry)}”`);
  });
}

async function deleteForGood(entries: readonly TrashEntry[], title: string) {
  const message = entries.some(({ kind }) => kind === 'workspaces')
    ? 'This cannot be undone. A workspace takes its banks, notes and attempts with it.'
    : 'This cannot be undone. Attempts and notes on deleted questions are kept.';
  if (!(await askToConfirm({ title, message, confirmLabel: 'Delete for good', destructive: true }))) return;
  await runAction(async (database) => {
    const ids = entries.map(({ id }) => id);
    await database.write((tx) => purgeTrashEntries(tx, ids));
    await reclaimSpace(database);
  });
}

function EntryCard({ entry }: { entry: TrashEntry }) {
  const title = titleOf(entry);
  const description = describeEntry(entry);
  // The largest text needs the room that the icons take.
  const large = useTextScale().scale > 2;
  const remove = () => deleteForGood([entry], `Delete “${title}” for good?`);
  const controls = (
    <Row gap="none">
      {!large && <IconButton icon="restore" label={`Restore ${title}`} onPress={() => restore(entry)} />}
      <ActionMenu
        label={`Options for ${title}`}
        actions={[
          { label: 'Restore', icon: 'restore', onPress: () => restore(entry) },
          { label: 'Delete for good', icon: 'trash', destructive: true, onPress: remove },
        ]}
      />
    </Row>
  );
  return (
    <Card accessory={controls}>
      <Row gap="md" align="flex-start">
        {!large && <Icon name={iconOf(entry)} color="secondary" />}
        <Column grow gap="xs" align="flex-start">
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          {!!description && <Text variant="secondary">{description}</Text>}
          <Badge
            label={entry.daysLeft > 0 ? `${counted(entry.daysLeft, 'day')} left` : 'Goes today'}
            tone={entry.daysLeft <= LAST_DAYS ? 'partial' : 'neutral'}
          />
        </Column>
      </Row>
    </Card>
  );
}

export function TrashScreen() {
  const { data: entries, error, reload } = useLiveQuery(listTrash, []);
  const emptyButton = !!entries?.length && (
    <Button
      label="Empty"
      spokenLabel="Empty Trash"
      variant="plain"
      destructive
      onPress={() => deleteForGood(entries, 'Empty Trash?')}
    />
  );
  return (
    <Screen title="Trash" actions={emptyButton}>
      <Column grow style={styles.list}>
        <PagedList
          source={{ items: entries, error, reload }}
          keyOf={({ id }) => id}
          renderItem={(entry) => <EntryCard entry={entry} />}
          empty={
            <Empty
              icon="trash"
              tone="neutral"
              title="Trash is empty"
              message={`Whatever you delete waits here for ${LIMITS.trashDays} days, and can be restored.`}
            />
          }
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
});
