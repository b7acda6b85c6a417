// The places where questions are listed, read and written.
import type { QuestionListing } from '@aqb/domain';

/** As the Library's `bankId`, opens the questions of every bank in the workspace. */
export const ALL_BANKS = 0;

export type LibraryTabs = {
  /** `readId` is the question of that bank that is open to read. */
  Library: { bankId?: number; readId?: number } | undefined;
  /** `openId` is an attempt under History, and a question otherwise. */
  Review: { segment?: 'wrong' | 'favorites' | 'history'; openId?: number } | undefined;
};

export type LibraryRoutes = {
  /** Without `questionId` it writes a new question into `folderId`. Previous and next follow `listing`. */
  QuestionEditor: { bankId: number; questionId?: number; folderId?: number; listing?: QuestionListing };
};
