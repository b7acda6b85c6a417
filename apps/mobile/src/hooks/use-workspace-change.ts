// For a tab whose open item and filters belong to one workspace.
import { useEffect, useEffectEvent, useRef } from 'react';

import { useWorkspace, useWorkspaces } from '../stores/workspaces';

/** Calls `onChange` when another workspace becomes the current one. */
export function useWorkspaceChange(onChange: () => void): void {
  const { id } = useWorkspace();
  const previous = useRef(id);
  const changed = useEffectEvent(onChange);
  useEffect(() => {
    const wasMerged = useWorkspaces.getState().mergedInto.get(previous.current) === id;
    if (previous.current !== id && !wasMerged) changed();
    previous.current = id;
  }, [id]);
}
