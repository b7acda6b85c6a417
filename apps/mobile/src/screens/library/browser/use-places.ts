// The folder tree behind a list of questions, and the name of the place that each question is in.
import { listBanks, type Place, readFolderTree } from '@aqb/storage';
import { useEffect, useMemo } from 'react';

import { useLiveQuery } from '../../../hooks/use-live-query';
import { openFolder, type Scope } from '../../../stores/library';

export function usePlaces({ workspaceId, bankId }: Scope, folderId: number | undefined) {
  const tree = useLiveQuery(
    async (db) => (bankId === undefined ? undefined : readFolderTree(db, bankId)),
    [bankId],
  );
  const { data: banks } = useLiveQuery(
    async (db) => (bankId === undefined ? listBanks(db, workspaceId, 'name') : undefined),
    [workspaceId, bankId],
  );
  const folders = tree.data?.folders;
  const names = useMemo(
    () => new Map<number | null | undefined, string>((banks ?? folders)?.map(({ id, name }) => [id, name])),
    [banks, folders],
  );

  const folderIsGone = folders !== undefined && folderId !== undefined && !names.has(folderId);
  useEffect(() => {
    if (folderIsGone && bankId !== undefined) openFolder(bankId, undefined);
  }, [folderIsGone, bankId]);

  /** Nothing for a question that sits right where the list is. */
  const placeOf = (question: Place) => {
    if (bankId === undefined) return names.size > 1 ? names.get(question.bankId) : undefined;
    return question.folderId === folderId ? undefined : names.get(question.folderId);
  };
  return { tree, banks, folders: folders ?? [], folderName: names.get(folderId), placeOf };
}
