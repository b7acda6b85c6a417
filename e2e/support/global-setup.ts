// Runs one server for all browser tests, and stops it after them.
import { SHARED_PORT, startServer } from './server';

export default async function startSharedServer() {
  const { dataDir, stop } = await startServer(SHARED_PORT);
  process.env.E2E_DATA_DIR = dataDir;
  return stop;
}
