// The screen and URL of each route. No path may start like one of the server's, such as /ai or /account.
import type { StackRoutes, TabRoutes } from '../../routes';
import { MeTab } from '../../screens/me/me-tab';
import { BackupsScreen } from '../../screens/me/storage/backups-screen';
import { TrashScreen } from '../../screens/me/storage/trash-screen';
import { NoteScreen } from '../../screens/notes/note-screen';
import { NotesTab } from '../../screens/notes/notes-tab';
import { PlanScreen } from '../../screens/plan/plan-screen';
import type { Destinations, TabDestinations } from './destination';
import { IMPORT_SCREENS } from './import';
import { LIBRARY_SCREENS, LIBRARY_TABS } from './library';
import { PRACTICE_SCREENS } from './practice';

export const TAB_SCREENS: TabDestinations<keyof TabRoutes> = {
  ...LIBRARY_TABS,
  Notes: { component: NotesTab, path: 'notes', icon: 'note' },
  Me: { component: MeTab, path: 'me', icon: 'user' },
};

export const STACK_SCREENS: Destinations<Exclude<keyof StackRoutes, 'Tabs'>> = {
  ...LIBRARY_SCREENS,
  ...IMPORT_SCREENS,
  ...PRACTICE_SCREENS,
  Note: { component: NoteScreen, path: 'note/:note' },
  Plan: { component: PlanScreen, path: 'plan/:planId', parse: { planId: Number } },
  Trash: { component: TrashScreen, path: 'trash' },
  Backups: { component: BackupsScreen, path: 'backups' },
};
