// Brief messages at the foot of the screen.
import { Refusal } from '@aqb/domain';
import { isOutOfSpace, NO_SPACE_MESSAGE } from '@aqb/storage';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const GLANCE_MS = 3500;
const READ_AND_ACT_MS = 8000;

/** `showToast('Moved 3 questions', { label: 'Undo', onPress })` */
export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'info',
    text1: message,
    props: { action },
    visibilityTime: action ? READ_AND_ACT_MS : GLANCE_MS,
  });
}

/** For when the learner has moved on to something that a leftover toast would cover. */
export const clearToast = (): void => Toast.hide();

/** A refusal is already written for the learner; anything else is introduced as a fault. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (isOutOfSpace(error)) return NO_SPACE_MESSAGE;
  return `Something went wrong. Try again. (${error instanceof Error ? error.message : String(error)})`;
}

export function showError(error: unknown): void {
  Toast.show({ type: 'error', text1: describeError(error), props: {}, visibilityTime: READ_AND_ACT_MS });
}
