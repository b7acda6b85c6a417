// Runs one server for all browser tests, and stops it after them.
import { SHARED_PORT, startServer } from './server';

export default async function startSharedServer() {
  return (await startServer(SHARED_PORT)).stop;
}
