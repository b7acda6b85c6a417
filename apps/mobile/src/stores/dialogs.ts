// Questions that any code can put to the learner and await. The dialog host draws them.
import type { z } from 'zod';
import { create } from 'zustand';

export interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface NameRequest extends ConfirmRequest {
  label?: string;
  initial?: string;
  /** Its first complaint is shown at the field. */
  schema?: z.ZodType<string>;
  /** Runs while the dialog is still open, so that a failure shows at the field and the text is kept. */
  save?: (name: string) => Promise<unknown>;
}

export type OpenDialog = { key: number } & (
  | { kind: 'confirm'; request: ConfirmRequest; answer: (confirmed: boolean) => void }
  | { kind: 'name'; request: NameRequest; answer: (name: string | null) => void }
);

export const useOpenDialogs = create<{ dialogs: OpenDialog[] }>(() => ({ dialogs: [] }));

let dialogsOpened = 0;

function ask<Answer>(
  describe: (key: number, answer: (value: Answer) => void) => OpenDialog,
): Promise<Answer> {
  return new Promise((resolve) => {
    const dialog = describe(++dialogsOpened, (value) => {
      useOpenDialogs.setState(({ dialogs }) => ({ dialogs: dialogs.filter((open) => open !== dialog) }));
      resolve(value);
    });
    useOpenDialogs.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

export const askToConfirm = (request: ConfirmRequest): Promise<boolean> =>
  ask((key, answer) => ({ key, kind: 'confirm', request, answer }));

/** Resolves to the name, or to null if the learner cancels. */
export const askForName = (request: NameRequest): Promise<string | null> =>
  ask((key, answer) => ({ key, kind: 'name', request, answer }));
