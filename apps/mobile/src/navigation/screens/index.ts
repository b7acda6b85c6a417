// The screen and URL of each route. No path may start like one of the server's, such as /ai or /account.
import type { StackRoutes, TabRoutes } from '../../routes';
import { NoteScreen } from '../../screens/notes/note-screen';
import { NotesTab } from '../../screens/notes/notes-tab';
import { PlanScreen } from '../../screens/plan/plan-screen';
import { type Destinations, lazyScreen, type TabDestinations } from './destination';
import { IMPORT_SCREENS } from './import';
import { LIBRARY_SCREENS, LIBRARY_TABS } from './library';
import { PRACTICE_SCREENS } from './practice';

const loadMe = () => import('../../screens/me');
const MeTab = lazyScreen(async () => (await loadMe()).MeTab);
const TrashScreen = lazyScreen(async () => (await loadMe()).TrashScreen);
const BackupsScreen = lazyScreen(async () => (await loadMe()).BackupsScreen);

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
