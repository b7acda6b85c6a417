// Tells the learner how to allow what they have denied.
import { Linking, Platform } from 'react-native';

import { askToConfirm } from '../stores/dialogs';

/** `purpose` follows "To", as in "add a picture". */
export async function explainDenial(
  what: 'Camera' | 'Photos' | 'Microphone' | 'Notifications',
  purpose: string,
): Promise<void> {
  // A page cannot open its browser's settings.
  const canOpen = Platform.OS !== 'web';
  const where = canOpen ? 'for Ai Question Bank in Settings' : 'for this site in your browser’s settings';
  const confirmed = await askToConfirm({
    title: `${what} access is off`,
    message: `To ${purpose}, allow ${what} ${where}. Everything else works without it.`,
    confirmLabel: canOpen ? 'Open Settings' : 'OK',
    cancelLabel: 'Not now',
  });
  if (confirmed && canOpen) await Linking.openSettings();
}
