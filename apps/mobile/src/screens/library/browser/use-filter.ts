// The filter that a scope's list is showing: its folder, its search and its other choices.
import type { QuestionFilter } from '@aqb/domain';
import { useMemo } from 'react';

import { type Scope, useLibraryView, useNarrowing } from '../../../stores/library';

export function useFilter(scope: Scope) {
  const { workspaceId, bankId } = scope;
  const narrowing = useNarrowing(scope);
  const folderId = useLibraryView((view) => (bankId === undefined ? undefined : view.openFolders[bankId]));
  const filter = useMemo<QuestionFilter>(
    () => ({ ...narrowing, workspaceId, bankId, folderId }),
    [narrowing, workspaceId, bankId, folderId],
  );
  return { filter, narrowing };
}
