// The embedded database admits one process, so a running server leaves a pass in the data folder.
// Whoever can read that folder can use it to have the server run an operator's command.
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const OPERATOR_PATH = '/operator';

interface OperatorPass {
  url: string;
  token: string;
  pid: number;
}

const passFile = (dataDir: string) => join(dataDir, 'operator.json');

export const leavePass = (dataDir: string, url: string, token: string): Promise<void> =>
  writeFile(passFile(dataDir), JSON.stringify({ url, token, pid: process.pid }), { mode: 0o600 });

export const withdrawPass = (dataDir: string): Promise<void> => rm(passFile(dataDir), { force: true });

/** Undefined when there is none, or when the server that left it was killed. */
export async function readPass(dataDir: string): Promise<OperatorPass | undefined> {
  try {
    const pass: OperatorPass = JSON.parse(await readFile(passFile(dataDir), 'utf8'));
    process.kill(pass.pid, 0);
    return pass;
  } catch {
    return undefined;
  }
}
