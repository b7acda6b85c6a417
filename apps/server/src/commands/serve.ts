// Runs the server until it is told to stop.
import { readSettings } from '../config';
import { startServer } from '../server';

export async function serve(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  console.log(`Ai Question Bank is at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}
