// The pages under Me, in the order and groups of its rows.
import type { ComponentType } from 'react';

import type { IconName } from '../../components/kit';
import { StatisticsPage } from '../statistics/statistics-page';
import { AboutPage } from './about-page';
import { AccountPage, useAccountLabel } from './account/account-page';
import { FeedbackPage } from './account/feedback-page';
import { ServerPage, useServerLabel } from './account/server-page';
import { SyncPage, useSyncLabel } from './account/sync-page';
import { AppearancePage, useAppearanceLabel } from './appearance-page';
import { StoragePage, useStorageLabel } from './storage/storage-page';

export interface MePage {
  /** The route's `page` parameter. */
  id: string;
  title: string;
  icon: IconName;
  /** Draws its own `Screen`. */
  component: ComponentType;
  /** A hook for the text at the row's trailing edge. */
  useValue?: () => string | undefined;
}

export const ME_GROUPS: { heading: string; pages: MePage[] }[] = [
  {
    heading: 'Account',
    pages: [
      { id: 'account', title: 'Account', icon: 'user', component: AccountPage, useValue: useAccountLabel },
      { id: 'sync', title: 'Sync', icon: 'cloud', component: SyncPage, useValue: useSyncLabel },
      { id: 'server', title: 'Server', icon: 'server', component: ServerPage, useValue: useServerLabel },
    ],
  },
  {
    heading: 'Study',
    pages: [{ id: 'statistics', title: 'Statistics', icon: 'chart', component: StatisticsPage }],
  },
  {
    heading: 'Data',
    pages: [
      { id: 'storage', title: 'Storage', icon: 'storage', component: StoragePage, useValue: useStorageLabel },
    ],
  },
  {
    heading: 'App',
    pages: [
      {
        id: 'appearance',
        title: 'Appearance',
        icon: 'palette',
        component: AppearancePage,
        useValue: useAppearanceLabel,
      },
      { id: 'feedback', title: 'Feedback', icon: 'chat', component: FeedbackPage },
      { id: 'about', title: 'About', icon: 'info', component: AboutPage },
    ],
  },
];
