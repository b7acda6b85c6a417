// The tags of the current workspace.
import { listTags, type Tag } from '@aqb/storage';

import { useWorkspace } from '../stores/workspaces';
import { useLiveQuery } from './use-live-query';

/** By name. Undefined until they have been read. */
export function useTags(): Tag[] | undefined {
  const { id } = useWorkspace();
  return useLiveQuery((db) => listTags(db, id), [id]).data;
}
