// Files and folders that are dropped on the page.
import type { OnIncomingFiles } from './incoming-files';
import type { LocalFile } from './local-files';
import { fileOfBlob } from './local-files.web';

async function filesUnder(entry: FileSystemEntry): Promise<LocalFile[]> {
  if (entry.name.startsWith('.')) return [];
  if (entry.isFile) {
    const file = await new Promise<File>((...settle) => (entry as FileSystemFileEntry).file(...settle));
    return [fileOfBlob(entry.fullPath.slice(1), file)];
  }
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const files: LocalFile[] = [];
  // A folder's entries come a hundred at a time.
  for (;;) {
    const entries = await new Promise<FileSystemEntry[]>((...settle) => reader.readEntries(...settle));
    if (entries.length === 0) return files;
    files.push(...(await Promise.all(entries.map(filesUnder))).flat());
  }
}

function filesOf(item: DataTransferItem): LocalFile[] | Promise<LocalFile[]> {
  const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
  if (entry?.isDirectory) return filesUnder(entry);
  return file ? [fileOfBlob(file.name, file)] : [];
}

export function watchIncomingFiles(onFiles: OnIncomingFiles): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  // A picture that is dragged within the page counts as a file too.
  let startedHere = false;

  function takeOver(event: DragEvent) {
    if (startedHere || event.defaultPrevented || !event.dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser would leave the app to show the file.
    event.preventDefault();
    if (event.type === 'drop')
      onFiles(Promise.all([...event.dataTransfer.items].map(filesOf)).then((files) => files.flat()));
  }
  addEventListener('dragstart', () => (startedHere = true), { signal });
  addEventListener('dragend', () => (startedHere = false), { signal });
  addEventListener('dragover', takeOver, { signal });
  addEventListener('drop', takeOver, { signal });
  return () => watching.abort();
}
