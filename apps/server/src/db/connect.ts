// Opens the database that the settings name, loading only that engine.
import type { Settings } from '../config';
import type { Connection } from './database';

export const connect = async ({ DATABASE_URL, DATA_DIR }: Settings): Promise<Connection> =>
  DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL)
    : (await import('./embedded')).openEmbedded(DATA_DIR);
