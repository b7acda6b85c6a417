// Addresses that the platform's image views and players can open, and the bytes behind such an address.
import { File, Paths } from 'expo-file-system';

/** For a path in the app's folder. Rejects when there is no such file. Never store it: the folder can move. */
export async function storedFileUri(path: string, _mimeType: string): Promise<string> {
  const file = new File(Paths.document, path);
  if (!file.exists) throw new Error(`${path} is missing.`);
  return file.uri;
}

/** Reads a temporary file, such as a scaled picture, and removes it. */
export async function takeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
