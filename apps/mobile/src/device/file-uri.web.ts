// Stored files as blob addresses, of which the most recently used stay open.
import { deviceFiles } from './files';

const KEPT_OPEN = 200;
const open = new Map<string, string>();

export async function storedFileUri(path: string, type: string): Promise<string> {
  const bytes = open.has(path) ? undefined : ((await deviceFiles.read(path)) as Uint8Array<ArrayBuffer>);
  const uri = open.get(path) ?? URL.createObjectURL(new Blob(bytes && [bytes], { type }));
  open.delete(path);
  open.set(path, uri);
  for (const [oldPath, oldUri] of [...open].slice(0, -KEPT_OPEN)) {
    URL.revokeObjectURL(oldUri);
    open.delete(oldPath);
  }
  return uri;
}

export async function takeTemporaryFile(uri: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  URL.revokeObjectURL(uri);
  return bytes;
}
