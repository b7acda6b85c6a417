// Finds and opens files of the browser's origin-private file system, for the page and its workers alike.

/** Only a worker can have one, so TypeScript declares it for workers only. */
export interface SyncFile {
  read(into: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(size: number): void;
  getSize(): number;
  flush(): void;
  close(): void;
}

/** Every supported browser has these, but TypeScript's types leave them out. */
type FileHandle = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  createSyncAccessHandle(): Promise<SyncFile>;
};
type FolderHandle = FileSystemDirectoryHandle & { values(): AsyncIterable<FileSystemHandle> };

/** Finding one takes as long as writing a small file, and the app never removes a folder. */
const knownFolders = new Map<string, FolderHandle>();

export async function folderAt(names: string[], create = false): Promise<FolderHandle> {
  const known = knownFolders.get(names.join('/'));
  if (known) return known;
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  knownFolders.set(names.join('/'), folder as FolderHandle);
  return folder as FolderHandle;
}

export async function locate(path: string, create = false) {
  const names = path.split('/');
  const name = names.pop() as string;
  return { name, folder: await folderAt(names, create) };
}

export async function handleAt(path: string, create = false): Promise<FileHandle> {
  const { folder, name } = await locate(path, create);
  return (await folder.getFileHandle(name, { create })) as FileHandle;
}

/** For a worker. */
export async function openEmptied(handle: FileHandle): Promise<SyncFile> {
  const file = await handle.createSyncAccessHandle();
  if (file.getSize() > 0) file.truncate(0);
  return file;
}

/** On a full disk, some browsers write less than they were given, and do not throw. */
export function writeFully(file: SyncFile, bytes: Uint8Array, at: number): void {
  if (file.write(bytes, { at }) !== bytes.length)
    throw new DOMException('A write fell short.', 'QuotaExceededError');
}
