// The media folder: one subfolder for each account, with files named by their content.
import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

/** A file that has arrived whole but belongs to no account yet. */
export interface Arrival {
  path: string;
  sha256: string;
  bytes: number;
}

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
const WHOLE = { recursive: true, force: true };

/** Puts a folder's list of names on disk. Windows cannot, and journals it anyway. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export class FileStore {
  private readonly incoming: string;

  constructor(private readonly folder: string) {
    this.incoming = join(folder, 'incoming');
  }

  pathOf(userId: string, id: string): string {
    return join(this.folder, userId, id);
  }

  /** Streams a file to disk and hands it to `decide`. Unless that admits it, it is gone afterwards. */
  async receive<Result>(source: AsyncIterable<Buffer>, decide: (arrival: Arrival) => Promise<Result>) {
    await mkdir(this.incoming, PRIVATE_FOLDER);
    const path = join(this.incoming, randomUUID());
    const hash = createHash('sha256');
    let bytes = 0;
    async function* measured() {
      for await (const chunk of source) {
        hash.update(chunk);
        bytes += chunk.length;
        yield chunk;
      }
    }
    try {
      await pipeline(measured, createWriteStream(path, { flush: true }));
      return await decide({ path, sha256: hash.digest('hex'), bytes });
    } finally {
      await rm(path, { force: true });
    }
  }

  /** The file and its name are on disk when this resolves. */
  async admit(arrival: Arrival, userId: string, id: string): Promise<void> {
    const path = this.pathOf(userId, id);
    await mkdir(dirname(path), PRIVATE_FOLDER);
    await rename(arrival.path, path);
    await Promise.all([dirname(path), this.folder].map(flushFolder));
  }

  remove(userId: string, id: string): Promise<void> {
    return rm(this.pathOf(userId, id), { force: true });
  }

  /** Takes all of an account's files out of use in one step, and returns the function that removes them. */
  async setAside(userId: string): Promise<() => Promise<void>> {
    const [folder, aside] = [join(this.folder, userId), join(this.incoming, userId)];
    for (const path of [folder, this.incoming]) await mkdir(path, PRIVATE_FOLDER);
    await rename(folder, aside);
    return () => rm(aside, WHOLE);
  }

  /** Removes what a killed process was still receiving, or had set aside. */
  async removeArrivalsBefore(time: Date): Promise<void> {
    await mkdir(this.incoming, PRIVATE_FOLDER);
    for (const name of await readdir(this.incoming)) {
      const path = join(this.incoming, name);
      const file = await stat(path).catch(() => null);
      if (file && file.mtime < time) await rm(path, WHOLE);
    }
  }
}
