// The calls that the app makes to expo-sqlite, answered by better-sqlite3.
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { Platform } from 'react-native';

/** It exists only while a test runs. */
export const deviceFolder = join(tmpdir(), `aqb-phone-${randomUUID()}`);

// The rows come from outside Jest's sandbox, and are copied so that they compare equal to its own objects.
const copyOf = (rows) => Array.from(rows, (row) => ({ ...row }));

function execute(statement, params) {
  // On iOS expo-sqlite binds every number as a float, as better-sqlite3 does. On Android whole ones are integers.
  const isBoundAsInteger = (value) => Platform.OS === 'android' && Number.isInteger(value);
  const bound = params.map((value) => (isBoundAsInteger(value) ? BigInt(value) : value));
  if (!statement.reader) return { changes: statement.run(...bound).changes, getAllAsync: async () => [] };
  const rows = copyOf(statement.all(...bound));
  return { changes: statement.readonly ? 0 : rows.length, getAllAsync: async () => rows };
}

export async function openDatabaseAsync(name) {
  const database = new Database(join(deviceFolder, name));
  return {
    execAsync: async (script) => void database.exec(script),
    closeAsync: async () => void database.close(),
    async prepareAsync(text) {
      const statement = database.prepare(text);
      return { executeAsync: async (params) => execute(statement, params), finalizeAsync: async () => {} };
    },
  };
}
