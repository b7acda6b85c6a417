// The workspaces, kept at hand so that every screen knows the current one without waiting.
import { ensureWorkspace, listWorkspaces, type Database, type WorkspaceSummary } from '@aqb/storage';
import { create } from 'zustand';

import { useSettings } from './settings';
import { showError } from './toasts';

export const useWorkspaces = create<{ workspaces: WorkspaceSummary[] }>(() => ({ workspaces: [] }));

async function loadWorkspaces(database: Database): Promise<void> {
  const workspaces = await database.read(listWorkspaces);
  if (workspaces.length > 0) return useWorkspaces.setState({ workspaces });
  await database.write(ensureWorkspace);
  return loadWorkspaces(database);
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
  return useWorkspaces(
    ({ workspaces }) => workspaces.find(({ id }) => id === chosenId) ?? (workspaces[0] as WorkspaceSummary),
  );
}
