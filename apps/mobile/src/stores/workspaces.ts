// The workspaces, kept at hand so that every screen knows the current one without waiting.
import {
  ensureWorkspace,
  listWorkspaces,
  readMergedWorkspaces,
  type Database,
  type WorkspaceSummary,
} from '@aqb/storage';
import { create } from 'zustand';

import { useSettings } from './settings';
import { showError } from './toasts';

interface Workspaces {
  workspaces: WorkspaceSummary[];
  /** For each starter workspace that has joined another, the id of that one. */
  mergedInto: ReadonlyMap<number | null, number>;
}

export const useWorkspaces = create<Workspaces>(() => ({ workspaces: [], mergedInto: new Map() }));

const currentAmong = ({ workspaces, mergedInto }: Workspaces, chosenId: number | null) =>
  workspaces.find(({ id }) => id === (mergedInto.get(chosenId) ?? chosenId)) ??
  (workspaces[0] as WorkspaceSummary);

async function loadWorkspaces(database: Database): Promise<void> {
  const loaded = await database.read(async (db) => ({
    workspaces: await listWorkspaces(db),
    mergedInto: await readMergedWorkspaces(db, 'id'),
  }));
  if (loaded.workspaces.length === 0)
    return database.write(ensureWorkspace).then(() => loadWorkspaces(database));
  useWorkspaces.setState(loaded);
  // The one on show counts as chosen, so that an older one which sync brings does not take its place.
  const { workspaceId } = useSettings.getState();
  const { id } = currentAmong(loaded, workspaceId);
  if (id !== workspaceId) useSettings.setState({ workspaceId: id });
}

export async function followWorkspaces(database: Database): Promise<void> {
  await loadWorkspaces(database);
  database.subscribe((tables) => {
    if (tables.has('workspaces') || tables.has('banks')) loadWorkspaces(database).catch(showError);
  });
}

/** Waits for the list first, as the workspace may be one that was made a moment ago. */
export async function switchWorkspace(database: Database, workspaceId: number): Promise<void> {
  await loadWorkspaces(database);
  useSettings.setState({ workspaceId });
}

/** The chosen workspace, or the oldest once that is gone. */
export function useWorkspace(): WorkspaceSummary {
  const chosenId = useSettings((settings) => settings.workspaceId);
  return useWorkspaces((loaded) => currentAmong(loaded, chosenId));
}
