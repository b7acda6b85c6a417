// For a tab whose open item and filters belong to one workspace.
import { useEffect, useEffectEvent, useRef } from 'react';

import { useWorkspace } from '../stores/workspaces';

/** Calls `onChange` when another workspace becomes the current one. */
export function useWorkspaceChange(onChange: () => void): void {
  const { id } = useWorkspace();
  const previous = useRef(id);
  const changed = useEffectEvent(onChange);
  useEffect(() => {
    if (previous.current !== id) changed();
    previous.current = id;
  }, [id]);
}
