// Zip files of any size, read and written an entry at a time. Archives and question files both use it.
export { type ByteSource, joinBytes, sourceOfBytes } from './bytes';
export type { ZipEntry } from './format';
export { BrokenZip, entryChunks, readEntry, readZipDirectory, startsLikeZip, unpackEntry } from './reader';
export { ZipWriter } from './writer';
