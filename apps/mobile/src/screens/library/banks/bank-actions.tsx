// What can be done to a bank as a whole, from its card or from its own screen.
import { counted, LIMITS } from '@aqb/domain';
import { type Bank, deleteBank, duplicateBank, mergeBank, moveBank, readBank } from '@aqb/storage';

import { ListRow, type MenuAction, RowGroup, Sheet, Text } from '../../../components/kit';
import { runChange } from '../../../workflows/actions';
import { askToConfirm } from '../../../stores/dialogs';
import { showToast } from '../../../stores/toasts';
import { useWorkspaces } from '../../../stores/workspaces';
import { PlaceChange } from '../place-change';
import type { OpenSheet } from '../use-sheet';
import { BankForm } from './bank-form';

function WorkspaceChoice({ bank, onClose }: { bank: Bank; onClose: () => void }) {
  const others = useWorkspaces((state) => state.workspaces).filter(({ id }) => id !== bank.workspaceId);
  const moveTo = (id: number, name: string) => {
    onClose();
    void runChange({ code: 'bankMoved', name: bank.name, to: name }, (tx) => moveBank(tx, bank.id, id));
  };
  return (
    <Sheet title="Move to workspace" subtitle={bank.name} onClose={onClose}>
      {others.length === 0 ? (
        <Text color="secondary">
          This is your only workspace. Create another from the top of the Library.
        </Text>
      ) : (
        <RowGroup footnote="Its folders, tags and attempts go with it. Notes stay here.">
          {others.map(({ id, name, bankCount }) => (
            <ListRow
              key={id}
              icon="workspace"
              title={name}
              subtitle={counted(bankCount, 'bank')}
              onPress={() => moveTo(id, name)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

export function bankActions(bank: Bank, openSheet: OpenSheet): MenuAction[] {
  const { id, name } = bank;

  const duplicate = () => {
    showToast(`Duplicating “${name}”…`);
    void runChange({ code: 'bankDuplicated', name }, (tx) => duplicateBank(tx, id));
  };
  const merge = () =>
    openSheet((close) => (
      <PlaceChange
        title={`Merge “${name}” into`}
        confirmLabel="Merge here"
        initial={null}
        without={{ bankId: id }}
        onClose={close}
        change={async (tx, place) => {
          await mergeBank(tx, id, place);
          return { code: 'bankMerged', name, to: (await readBank(tx, place.bankId))?.name ?? '' };
        }}
      />
    ));
  const remove = async () => {
    const confirmed = await askToConfirm({
      title: `Delete “${name}”?`,
      message: `It stays in Trash for ${LIMITS.trashDays} days. Your attempts and notes are kept.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await runChange({ code: 'bankDeleted', name }, (tx) => deleteBank(tx, id));
  };

  return [
    {
      label: 'Rename or describe',
      icon: 'edit',
      onPress: () => openSheet((close) => <BankForm bank={bank} onClose={close} />),
    },
    { label: 'Duplicate bank', icon: 'copy', onPress: duplicate },
    { label: 'Merge into another bank', icon: 'merge', onPress: merge },
    {
      label: 'Move to workspace',
      icon: 'workspace',
      onPress: () => openSheet((close) => <WorkspaceChoice bank={bank} onClose={close} />),
    },
    { label: 'Delete bank', icon: 'trash', destructive: true, onPress: remove },
  ];
}
