// The screen and URL of each route. No path may start like one of the server's, such as /ai or /account.
import type { ComponentType } from 'react';

import type { IconName } from '../components/kit';
import type { AppRoutes, ScreenProps, StackRoutes, TabRoutes } from '../routes';
import { LibraryTab } from '../screens/library/library-tab';
import { MeTab } from '../screens/me/me-tab';
import { NotesTab } from '../screens/notes/notes-tab';
import { ReviewTab } from '../screens/review/review-tab';
import { EditorScreen } from '../screens/library/editor/editor-screen';
import { ImportMaterial } from '../screens/import/import-material';
import { ImportReview } from '../screens/import/import-review';
import { PracticeScreen } from '../screens/practice/practice-screen';
import { PracticeSetupScreen } from '../screens/practice/setup/practice-setup-screen';
import { sourceFromLink } from '../screens/practice/setup/source-choices';
import { AttemptScreen } from '../screens/review/attempt-detail';
import { NoteScreen } from '../screens/notes/note-screen';
import { BackupsScreen } from '../screens/me/storage/backups-screen';
import { TrashScreen } from '../screens/me/storage/trash-screen';

interface Destination<Name extends keyof AppRoutes> {
  component: ComponentType<ScreenProps<Name>>;
  /** Parameters that the path does not name go into the query string. */
  path: string;
  /** Turns a parameter that is not a string back into its type after a reload. */
  parse?: Record<string, (text: string) => unknown>;
  stringify?: Record<string, (value: never) => string>;
}

export const TAB_SCREENS: { [Name in keyof TabRoutes]: Destination<Name> & { icon: IconName } } = {
  Library: { component: LibraryTab, path: 'library', icon: 'library', parse: { bankId: Number } },
  Review: { component: ReviewTab, path: 'review', parse: { openId: Number }, icon: 'review' },
  Notes: { component: NotesTab, path: 'notes', icon: 'note' },
  Me: { component: MeTab, path: 'me', icon: 'user' },
};

export const STACK_SCREENS: { [Name in Exclude<keyof StackRoutes, 'Tabs'>]: Destination<Name> } = {
  QuestionEditor: {
    component: EditorScreen,
    path: 'question',
    parse: { bankId: Number, questionId: Number, folderId: Number, listing: JSON.parse },
    stringify: { listing: JSON.stringify },
  },
  Import: { component: ImportMaterial, path: 'import', parse: { bankId: Number, folderId: Number } },
  ImportReview: {
    component: ImportReview,
    path: 'import/:importId',
    parse: { importId: Number, draftId: Number },
  },
  PracticeSetup: {
    component: PracticeSetupScreen,
    path: 'practice',
    parse: { source: sourceFromLink },
    stringify: { source: JSON.stringify },
  },
  Practice: { component: PracticeScreen, path: 'practice/:runId', parse: { runId: Number } },
  Attempt: { component: AttemptScreen, path: 'attempts/:attemptId', parse: { attemptId: Number } },
  Note: { component: NoteScreen, path: 'note/:note' },
  Trash: { component: TrashScreen, path: 'trash' },
  Backups: { component: BackupsScreen, path: 'backups' },
};
