// Changing the account's password.
import { ApiError, MIN_PASSWORD_LENGTH, type PasswordChange, passwordChangeSchema } from '@aqb/domain';
import { useState } from 'react';

import { changePassword } from '../../../api/account';
import { Banner, Button, Sheet, TextField } from '../../../components/kit';
import { useAction } from '../../../hooks/use-action';
import { describeError, showToast } from '../../../stores/toasts';

type Errors = Partial<Record<keyof PasswordChange | 'repeated' | 'form', string>>;

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const [typed, setTyped] = useState({ currentPassword: '', newPassword: '', repeated: '' });
  const [errors, setErrors] = useState<Errors>({});
  const { run, busy } = useAction();

  const save = () =>
    void run(async () => {
      const { data, error } = passwordChangeSchema.safeParse(typed);
      if (error)
        return setErrors(Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message])));
      // The server sends no mail, so a slip here would lock the learner out.
      if (typed.repeated !== data.newPassword)
        return setErrors({ repeated: 'This is not the same password.' });
      try {
        await changePassword(data);
        showToast('Password changed. Your other devices are signed out.');
        onClose();
      } catch (failure) {
        const isWrong = failure instanceof ApiError && failure.details?.code === 'forbidden';
        setErrors({ [isWrong ? 'currentPassword' : 'form']: describeError(failure) });
      }
    });
  const field = (name: keyof typeof typed) => ({
    ...SECRET,
    value: typed[name],
    error: errors[name],
    onChangeText: (text: string) => setTyped((others) => ({ ...others, [name]: text })),
  });

  return (
    <Sheet
      title="Change password"
      onClose={onClose}
      footer={<Button label="Save" busy={busy} onPress={save} />}
    >
      <TextField label="Current password" autoComplete="current-password" {...field('currentPassword')} />
      <TextField
        label="New password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other devices will be signed out.`}
        {...field('newPassword')}
      />
      <TextField
        label="New password again"
        autoComplete="new-password"
        onSubmitEditing={save}
        {...field('repeated')}
      />
      {errors.form && <Banner tone="wrong" message={errors.form} />}
    </Sheet>
  );
}
