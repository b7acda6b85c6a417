// The filter that a scope's list is showing: its set or folder, its search and its other choices.
import type { QuestionFilter } from '@aqb/domain';
import { useMemo } from 'react';

import { type QuestionSet, type Scope, useLibraryView, useNarrowing } from '../../../stores/library';

export const SETS: Record<QuestionSet, { name: string; condition: Partial<QuestionFilter> }> = {
  wrong: { name: 'Wrong questions', condition: { inWrongSet: true } },
  favorites: { name: 'Favorite questions', condition: { favorite: true } },
};

export function useFilter(scope: Scope) {
  const { workspaceId, set } = scope;
  const narrowing = useNarrowing(scope);
  const bankId = scope.bankId ?? narrowing.bankId;
  const folderId = useLibraryView((view) =>
    scope.bankId === undefined ? undefined : view.openFolders[scope.bankId],
  );
  const filter = useMemo<QuestionFilter>(
    () => ({ ...narrowing, ...(set && SETS[set].condition), workspaceId, bankId, folderId }),
    [narrowing, set, workspaceId, bankId, folderId],
  );
  return { filter, narrowing };
}
