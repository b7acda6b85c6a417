// A PostgreSQL server, which several instances may share.
import { Refusal } from '@aqb/domain';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { DRIZZLE_OPTIONS, MIGRATIONS, type Connection } from './database';

export async function openPostgres(connectionString: string): Promise<Connection> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 30_000 });
  // A lost connection fails the query that needs it and is then replaced. Unheard, it would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const migrator = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Refusal(`The database in DATABASE_URL cannot be reached: ${error.message || error.code}`);
  });
  try {
    // Instances that start together take turns. The lock ends with the connection.
    await migrator.query("select pg_advisory_lock(hashtext('ai-question-bank migrations'))");
    await migrate(drizzle(migrator), MIGRATIONS);
  } finally {
    migrator.release(true);
  }
  return {
    db: drizzle(pool, DRIZZLE_OPTIONS),
    queueOptions: { connectionString, max: 4 },
    close: () => pool.end(),
  };
}
