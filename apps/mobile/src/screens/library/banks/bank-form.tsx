// Names and describes a bank, new or existing.
import { bankDescriptionSchema, bankNameSchema } from '@aqb/domain';
import { type Bank, createBank, describeBank } from '@aqb/storage';
import { useState } from 'react';

import { Button, Sheet, TextField } from '../../../components/kit';
import { useAction } from '../../../hooks/use-action';
import { offerUndo } from '../../../workflows/actions';
import { askToConfirm } from '../../../stores/dialogs';
import { useWorkspace } from '../../../stores/workspaces';

interface BankFormProps {
  /** Left out for a new bank. */
  bank?: Bank;
  onCreated?: (bankId: number) => void;
  onClose: () => void;
}

export function BankForm({ bank, onCreated, onClose }: BankFormProps) {
  const workspace = useWorkspace();
  const { run, busy } = useAction();
  const saved = bank ?? { name: '', description: '' };
  const [name, setName] = useState(saved.name);
  const [description, setDescription] = useState(saved.description);
  const [submitted, setSubmitted] = useState(false);
  const nameError = bankNameSchema.safeParse(name).error?.issues[0]?.message;
  const descriptionError = bankDescriptionSchema.safeParse(description).error?.issues[0]?.message;

  function save() {
    setSubmitted(true);
    if (nameError || descriptionError) return;
    void run(async (database) => {
      if (bank) {
        offerUndo(
          await database.change({ code: 'bankEdited', name: name.trim() }, (tx) =>
            describeBank(tx, bank.id, name, description),
          ),
        );
        return onClose();
      }
      const created = await database.change({ code: 'bankCreated', name: name.trim() }, (tx) =>
        createBank(tx, workspace.id, name, description),
      );
      onClose();
      onCreated?.(offerUndo(created).value);
    });
  }

  async function leave() {
    const untouched = name === saved.name && description === saved.description;
    const request = {
      title: 'Discard what you typed?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    };
    if (untouched || (await askToConfirm(request))) onClose();
  }

  return (
    <Sheet
      title={bank ? 'Edit bank' : 'New bank'}
      onClose={leave}
      footer={<Button label={bank ? 'Save' : 'Create'} busy={busy} onPress={save} />}
    >
      <TextField
        label="Name"
        value={name}
        error={submitted ? nameError : undefined}
        onChangeText={setName}
        onSubmitEditing={save}
        submitBehavior="submit"
        enterKeyHint="done"
        autoFocus
      />
      <TextField
        label="Description"
        placeholder="Optional"
        value={description}
        error={descriptionError}
        onChangeText={setDescription}
        multiline
      />
    </Sheet>
  );
}
