// Which branches of a folder tree are unfolded, and so which rows it shows.
import { pathTo, type TreeFolder } from '@aqb/storage';
import { useMemo, useState } from 'react';

/** A tree up to this size starts unfolded. A larger one shows only the way to the current folder. */
const SMALL_TREE = 30;

export function useOpenFolders<Item extends TreeFolder>(
  folders: readonly Item[] | undefined,
  currentId: number | null,
) {
  const [choices, setChoices] = useState<ReadonlyMap<number, boolean>>(new Map());

  const rows = useMemo(() => {
    if (!folders) return undefined;
    const onTheWay = new Set(pathTo(folders, currentId).map(({ id }) => id));
    const shownParents = new Set<number | null>([null]);
    return folders.flatMap((folder) => {
      if (!shownParents.has(folder.parentId)) return [];
      const unfolded = choices.get(folder.id) ?? (folders.length <= SMALL_TREE || onTheWay.has(folder.id));
      if (unfolded) shownParents.add(folder.id);
      return { ...folder, unfolded };
    });
  }, [folders, currentId, choices]);

  const setUnfolded = (id: number, unfolded: boolean) =>
    setChoices((earlier) => new Map(earlier).set(id, unfolded));
  return { rows, setUnfolded };
}
