// Every place in the app and its parameters. They travel in the URL, so keep them flat and small.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ImportRoutes } from './import';
import type { LibraryRoutes, LibraryTabs } from './library';
import type { PracticeRoutes } from './practice';

export { ALL_BANKS } from './library';

/** The four tabs. Their parameters say what is open beside the list, or over it on a phone. */
export type TabRoutes = LibraryTabs & {
  Notes: { note?: string } | undefined;
  Me: { page?: string } | undefined;
};

/** Screens that cover the tabs. */
export type StackRoutes = LibraryRoutes &
  ImportRoutes &
  PracticeRoutes & {
    Tabs: NavigatorScreenParams<TabStacks> | undefined;
    /** `note` is from `noteKey`. */
    Note: { note: string };
    Plan: { planId: number };
    Trash: undefined;
    Backups: undefined;
  };

/** Each tab has a stack of its own, so that a phone can slide its detail over its list. */
export type TabStacks = {
  [Tab in keyof TabRoutes as `${Tab}Tab`]: NavigatorScreenParams<Pick<TabRoutes, Tab>> | undefined;
};

export type AppRoutes = TabRoutes & StackRoutes;

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
