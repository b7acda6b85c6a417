// The ways out of the app that a rich note's menu offers.
import type { NoteText } from '@aqb/domain';

import { showError } from '../../stores/toasts';
import { exportNoteFile } from '../../workflows/exporting';
import type { MenuAction } from '../kit';
import { printNote } from './printing';

/** The text is asked for at the tap, so that it includes what was just typed. */
export const noteExportActions = (textOf: () => NoteText): MenuAction[] => [
  { label: 'Print or PDF', icon: 'print', onPress: () => void printNote(textOf()).catch(showError) },
  {
    label: 'Export as Markdown',
    icon: 'share',
    onPress: () => void exportNoteFile(textOf()).catch(showError),
  },
];
