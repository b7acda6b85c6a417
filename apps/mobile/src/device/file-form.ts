// A multipart form with one file. React Native sends a file only from disk, never from a Blob of bytes.
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

export async function withFileForm<Result>(
  name: string,
  bytes: Uint8Array,
  send: (form: FormData) => Promise<Result>,
): Promise<Result> {
  const file = new File(Paths.cache, `upload-${randomUUID()}`);
  file.write(bytes);
  try {
    const form = new FormData();
    form.append('file', { uri: file.uri, name, type: 'application/octet-stream' } as unknown as Blob);
    return await send(form);
  } finally {
    file.delete();
  }
}
