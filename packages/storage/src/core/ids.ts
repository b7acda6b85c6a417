// The ids of the records that match, which bulk work carries from one statement to the next.
import type { RecordKind } from '@aqb/domain';

import type { Reader } from './reader';
import { raw, type Sql, sql } from './sql';

export const idsWhere = (db: Reader, kind: RecordKind, where: Sql): Promise<number[]> =>
  db.json(sql`SELECT json_group_array(id ORDER BY id) FROM ${raw(kind)} WHERE ${where}`);
