// The screens where questions are listed, read and written.
import type { LibraryRoutes, LibraryTabs } from '../../routes/library';
import { EditorScreen } from '../../screens/library/editor/editor-screen';
import { LibraryTab } from '../../screens/library/library-tab';
import { ReviewTab } from '../../screens/review/review-tab';
import type { Destinations, TabDestinations } from './destination';

export const LIBRARY_TABS: TabDestinations<keyof LibraryTabs> = {
  Library: {
    component: LibraryTab,
    path: 'library',
    icon: 'library',
    parse: { bankId: Number, readId: Number },
  },
  Review: { component: ReviewTab, path: 'review', parse: { openId: Number }, icon: 'review' },
};

export const LIBRARY_SCREENS: Destinations<keyof LibraryRoutes> = {
  QuestionEditor: {
    component: EditorScreen,
    path: 'question',
    parse: { bankId: Number, questionId: Number, folderId: Number, listing: JSON.parse },
    stringify: { listing: JSON.stringify },
  },
};
