// How the learner has ordered and narrowed each list of questions, and where they were reading it.
import type { QuestionFilter, QuestionSort } from '@aqb/domain';
import type { BankSort } from '@aqb/storage';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Review's two lists. */
export type QuestionSet = 'wrong' | 'favorites';

interface LibraryView {
  bankSort: BankSort;
  questionSort: QuestionSort;
  setSorts: Record<QuestionSet, QuestionSort>;
  answersShown: Record<QuestionSet | 'banks', boolean>;
  /** By list and folder. */
  lastRead: Record<string, { key: number; index: number } | undefined>;
  /** The folder that each bank was left at. */
  openFolders: Record<number, number | undefined>;
}

export const useLibraryView = create<LibraryView>()(
  persist(
    (): LibraryView => ({
      bankSort: 'newest',
      questionSort: 'position',
      setSorts: { wrong: 'missed', favorites: 'position' },
      answersShown: { banks: true, wrong: false, favorites: false },
      lastRead: {},
      openFolders: {},
    }),
    {
      name: 'library',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export const openFolder = (bankId: number, folderId: number | undefined): void =>
  void useLibraryView.setState(({ openFolders }) => ({
    openFolders: { ...openFolders, [bankId]: folderId },
  }));

/** Whose questions a list shows: one bank's or a whole workspace's, or else one of Review's sets. */
export interface Scope {
  workspaceId: number;
  bankId?: number;
  set?: QuestionSet;
}
export type Narrowing = Omit<QuestionFilter, 'workspaceId' | 'folderId'>;

/** These last until the app is closed, so that no forgotten filter hides questions the next day. */
const useNarrowings = create<Record<string, Narrowing | undefined>>(() => ({}));

export const scopeKey = ({ workspaceId, bankId, set }: Scope): string => `${workspaceId}/${set ?? bankId}`;
const EVERYTHING: Narrowing = {};

export const useNarrowing = (scope: Scope): Narrowing =>
  useNarrowings((all) => all[scopeKey(scope)]) ?? EVERYTHING;

export const setNarrowing = (scope: Scope, narrowing: Narrowing): void =>
  useNarrowings.setState({ [scopeKey(scope)]: narrowing });

export const useSort = ({ set }: Scope): QuestionSort =>
  useLibraryView((view) => (set ? view.setSorts[set] : view.questionSort));

export const setSort = ({ set }: Scope, sort: QuestionSort): void =>
  void useLibraryView.setState(({ setSorts }) =>
    set ? { setSorts: { ...setSorts, [set]: sort } } : { questionSort: sort },
  );

export const useAnswersShown = ({ set }: Scope): boolean =>
  useLibraryView((view) => view.answersShown[set ?? 'banks']);

export const showAnswers = ({ set }: Scope, shown: boolean): void =>
  void useLibraryView.setState(({ answersShown }) => ({
    answersShown: { ...answersShown, [set ?? 'banks']: shown },
  }));

const readingKey = (scope: Scope, { openFolders }: LibraryView) =>
  `${scopeKey(scope)}/${openFolders[scope.bankId ?? -1]}`;

export const useLastRead = (scope: Scope) => useLibraryView((view) => view.lastRead[readingKey(scope, view)]);

export const noteRead = (scope: Scope, questionId: number, index: number): void =>
  void useLibraryView.setState((view) => ({
    lastRead: { ...view.lastRead, [readingKey(scope, view)]: { key: questionId, index } },
  }));
