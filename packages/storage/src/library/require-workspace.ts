// The check that comes before anything is put into a workspace.
import { Refusal } from '@aqb/domain';

import type { Reader } from '../core/reader';
import { sql } from '../core/sql';

export async function requireWorkspace(db: Reader, id: number): Promise<void> {
  if (!(await db.first(sql`SELECT 1 FROM workspaces WHERE id = ${id} AND deleted = 0`))) {
    throw new Refusal('That workspace has been deleted.');
  }
}
