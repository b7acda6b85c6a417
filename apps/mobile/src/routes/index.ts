// Every place in the app and its parameters. They travel in the URL, so keep them flat and small.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The four tabs. Their parameters say what is open beside the list, or over it on a phone. */
export type TabRoutes = {
  Library: { bankId?: string } | undefined;

  Review: { attemptId?: string } | undefined;

  Notes: { noteId?: string } | undefined;

  Me: { page?: string } | undefined;
};

/** Screens that cover the tabs. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabStacks> | undefined;

  // Banks

  // Question editor

  // Import and export

  // Practice

  // Notes

  // Account and AI

  // Storage
};

/** Each tab has a stack of its own, so that a phone can slide its detail over its list. */
export type TabStacks = {
  [Tab in keyof TabRoutes as `${Tab}Tab`]: NavigatorScreenParams<Pick<TabRoutes, Tab>> | undefined;
};

export type AppRoutes = TabRoutes & StackRoutes;

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
