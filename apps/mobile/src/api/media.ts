// Files on the server.
import { API_PATHS, mediaFileName, type MediaId, type UploadPurpose, type UploadReply } from '@aqb/domain';
import { mediaPath } from '@aqb/storage';

import { withFileForm } from '../device/file-form';
import { deviceFiles } from '../device/files';
import { callAsLearner, SLOW_CALL } from './client';

/** The server goes by the name's extension. `onProgress` gets 0 to 1. */
export const uploadFile = (
  name: string,
  bytes: Uint8Array,
  purpose: UploadPurpose,
  onProgress?: (part: number) => void,
): Promise<UploadReply> =>
  withFileForm(name, bytes, (data) =>
    callAsLearner({
      ...SLOW_CALL,
      method: 'POST',
      url: API_PATHS.media,
      params: { purpose },
      data,
      // Without it, axios on React Native sends the form as URL-encoded. A browser replaces it with its own.
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    }),
  );

export async function uploadMedia(id: MediaId, purpose: UploadPurpose): Promise<void> {
  await uploadFile(mediaFileName(id), await deviceFiles.read(mediaPath(id)), purpose);
}

export const downloadMedia = async (id: MediaId): Promise<Uint8Array> =>
  new Uint8Array(
    await callAsLearner<ArrayBuffer>({
      ...SLOW_CALL,
      url: `${API_PATHS.media}/${mediaFileName(id)}`,
      responseType: 'arraybuffer',
    }),
  );

export async function findMissingMedia(ids: MediaId[]): Promise<MediaId[]> {
  const reply = await callAsLearner<{ ids: string[] }>({
    method: 'POST',
    url: API_PATHS.missingMedia,
    data: { ids: ids.map(mediaFileName) },
  });
  const missing = new Set(reply.ids);
  return ids.filter((id) => missing.has(mediaFileName(id)));
}
