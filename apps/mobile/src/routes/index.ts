// Every place in the app and its parameters. They travel in the URL, so keep them flat and small.
import type { QuestionListing, PracticeSource } from '@aqb/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** As the Library's `bankId`, opens the questions of every bank in the workspace. */
export const ALL_BANKS = 0;

/** The four tabs. Their parameters say what is open beside the list, or over it on a phone. */
export type TabRoutes = {
  Library: { bankId?: number } | undefined;
  /** `openId` is an attempt under History, and a question otherwise. */
  Review: { segment?: 'wrong' | 'favorites' | 'history'; openId?: number } | undefined;
  Notes: { note?: string } | undefined;
  Me: { page?: string } | undefined;
};

/** Screens that cover the tabs. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabStacks> | undefined;
  /** Without `questionId` it writes a new question into `folderId`. Previous and next follow `listing`. */
  QuestionEditor: { bankId: number; questionId?: number; folderId?: number; listing?: QuestionListing };
  Import: { bankId?: number; folderId?: number } | undefined;
  ImportReview: { importId: number; draftId?: number };
  PracticeSetup: { source?: PracticeSource } | undefined;
  Practice: { runId: number };
  Attempt: { attemptId: number };
  /** `note` is from `noteKey`. */
  Note: { note: string };
  Trash: undefined;
  Backups: undefined;
};

/** Each tab has a stack of its own, so that a phone can slide its detail over its list. */
export type TabStacks = {
  [Tab in keyof TabRoutes as `${Tab}Tab`]: NavigatorScreenParams<Pick<TabRoutes, Tab>> | undefined;
};

export type AppRoutes = TabRoutes & StackRoutes;

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
