// Runs the server until it is told to stop.
import { Refusal } from '@aqb/domain';

import { readSettings } from '../config';
import { startServer } from '../server';

export async function serve(): Promise<void> {
  // The listeners stay: the lock file's library ends the process at once on a signal that only it hears.
  const stopRequested = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const server = await startServer(readSettings(process.env));
  console.log(`Ai Question Bank is at ${server.url}`);
  try {
    // A stop during the first start does not wait for it: that database is built aside, and begun again.
    if (await Promise.race([server.backend.then(() => true), stopRequested.then(() => false)])) {
      await stopRequested;
      await server.close();
    }
  } catch (error) {
    console.error(error instanceof Refusal ? error.message : error);
    process.exitCode = 1;
  }
  // Calls to the model may still be waiting. They are refunded or resumed, as after a crash.
  process.exit();
}
