// The device's database: open, or why it is not.
import type { Backup, Database } from '@aqb/storage';
import { create } from 'zustand';

export type Obstacle =
  | { state: 'elsewhere' }
  | { state: 'upgrading'; done: number }
  | { state: 'newer' }
  | { state: 'lost'; backup: Backup | undefined }
  | { state: 'failed'; error: unknown };

/** While it is being opened there is neither. */
export const useDatabase = create<{ database?: Database; obstacle?: Obstacle }>(() => ({}));

/** No screen is drawn until the database is open, so screens and their actions can always call this. */
export function getDatabase(): Database {
  const { database } = useDatabase.getState();
  if (!database) throw new Error('The database is not open.');
  return database;
}
