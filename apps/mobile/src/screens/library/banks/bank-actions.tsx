// What can be done to a bank as a whole, from its card or from its own screen.
import { counted, LIMITS } from '@aqb/domain';
import {
  type Bank,
  deleteBank,
  duplicateBank,
  listNoteIdsOfBank,
  mergeBank,
  moveBank,
  moveNotes,
  movePlansWithBank,
  readBank,
  type WorkspaceSummary,
} from '@aqb/storage';
import { useState } from 'react';

import { type MenuAction, RowGroup, SwitchRow } from '../../../components/kit';
import { WorkspaceChoice } from '../../../components/places/workspace-choice';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { runChange } from '../../../workflows/actions';
import { askToConfirm } from '../../../stores/dialogs';
import { showToast } from '../../../stores/toasts';
import { PlaceChange } from '../place-change';
import type { OpenSheet } from '../use-sheet';
import { BankForm } from './bank-form';

function BankMove({ bank, onClose }: { bank: Bank; onClose: () => void }) {
  const { data: noteIds = [] } = useLiveQuery((db) => listNoteIdsOfBank(db, bank.id), [bank.id]);
  const [withNotes, setWithNotes] = useState(true);
  const moveTo = ({ id, name }: WorkspaceSummary) =>
    runChange({ code: 'bankMoved', name: bank.name, to: name }, async (tx) => {
      await moveBank(tx, bank.id, id);
      await movePlansWithBank(tx, bank.id, id);
      if (withNotes) await moveNotes(tx, noteIds, id);
    });
  return (
    <WorkspaceChoice
      subject={bank.name}
      fromId={bank.workspaceId}
      footnote="Its folders, tags, attempts, plan and unfinished practice go with it."
      onChoose={moveTo}
      onClose={onClose}
    >
      {noteIds.length > 0 && (
        <RowGroup>
          <SwitchRow
            icon="note"
            title={`Move its ${counted(noteIds.length, 'linked note')} too`}
            value={withNotes}
            onChange={setWithNotes}
          />
        </RowGroup>
      )}
    </WorkspaceChoice>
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
      onPress: () => openSheet((close) => <BankMove bank={bank} onClose={close} />),
    },
    { label: 'Delete bank', icon: 'trash', destructive: true, onPress: remove },
  ];
}
