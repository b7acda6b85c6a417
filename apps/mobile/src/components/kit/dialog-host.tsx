// Draws the questions asked through `askToConfirm` and `askForName`.
import { parseOrRefuse } from '@aqb/domain';
import { useState, type ReactNode } from 'react';

import { useOpenDialogs, type ConfirmRequest, type NameRequest } from '../../stores/dialogs';
import { describeError } from '../../stores/toasts';
import { Button, ButtonRow } from './button';
import { DoubleTapGuard } from './double-tap-guard';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';

export function DialogHost() {
  return useOpenDialogs((state) => state.dialogs).map((dialog) =>
    dialog.kind === 'name' ? (
      <NamePrompt key={dialog.key} request={dialog.request} answer={dialog.answer} />
    ) : (
      <Prompt
        key={dialog.key}
        request={dialog.request}
        onConfirm={() => dialog.answer(true)}
        onCancel={() => dialog.answer(false)}
      />
    ),
  );
}

interface PromptProps {
  request: ConfirmRequest;
  onConfirm: () => void;
  onCancel: () => void;
  busy?: boolean;
  children?: ReactNode;
}

function Prompt({ request, onConfirm, onCancel, busy, children }: PromptProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = request;
  const buttons = (
    <DoubleTapGuard>
      <ButtonRow>
        <Button grow variant="tinted" label={cancelLabel} onPress={onCancel} />
        <Button grow label={confirmLabel} destructive={destructive} busy={busy} onPress={onConfirm} />
      </ButtonRow>
    </DoubleTapGuard>
  );
  // With nothing to type first, it could be confirmed by the double tap that opened it.
  const footer = children ? buttons : <DoubleTapGuard>{buttons}</DoubleTapGuard>;
  return (
    <Sheet title={title} onClose={onCancel} footer={footer}>
      {!!message && <Text color="secondary">{message}</Text>}
      {children}
    </Sheet>
  );
}

function NamePrompt({ request, answer }: { request: NameRequest; answer: (name: string | null) => void }) {
  const { label = 'Name', initial = '', schema, save } = request;
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();
  const [saving, setSaving] = useState(false);

  async function submit() {
    if (saving) return;
    setSaving(true);
    try {
      const name = schema ? parseOrRefuse(schema, text) : text.trim();
      await save?.(name);
      answer(name);
    } catch (failure) {
      setError(describeError(failure));
      setSaving(false);
    }
  }

  return (
    <Prompt request={request} busy={saving} onConfirm={submit} onCancel={() => answer(null)}>
      <TextField
        label={label}
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={submit}
        submitBehavior="submit"
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
    </Prompt>
  );
}
