// How the learner has ordered and narrowed the Library's lists.
import type { QuestionFilter, QuestionSort } from '@aqb/domain';
import type { BankSort } from '@aqb/storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface LibraryView {
  bankSort: BankSort;
  questionSort: QuestionSort;
  /** The folder that each bank was left at. */
  openFolders: Record<number, number | undefined>;
}

export const useLibraryView = create<LibraryView>()(
  persist((): LibraryView => ({ bankSort: 'newest', questionSort: 'position', openFolders: {} }), {
    name: 'library',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const openFolder = (bankId: number, folderId: number | undefined): void =>
  void useLibraryView.setState(({ openFolders }) => ({
    openFolders: { ...openFolders, [bankId]: folderId },
  }));

/** Whose questions a list shows: one bank's, or a whole workspace's. */
export type Scope = Pick<QuestionFilter, 'workspaceId' | 'bankId'>;
export type Narrowing = Omit<QuestionFilter, keyof Scope | 'folderId'>;

/** These last until the app is closed, so that no forgotten filter hides questions the next day. */
const useNarrowings = create<Record<string, Narrowing | undefined>>(() => ({}));

const keyOf = ({ workspaceId, bankId }: Scope) => `${workspaceId}/${bankId}`;
const EVERYTHING: Narrowing = {};

export const useNarrowing = (scope: Scope): Narrowing =>
  useNarrowings((all) => all[keyOf(scope)]) ?? EVERYTHING;

export const setNarrowing = (scope: Scope, narrowing: Narrowing): void =>
  useNarrowings.setState({ [keyOf(scope)]: narrowing });
