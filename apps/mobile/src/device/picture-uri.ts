// An address for showing a picture that is not stored.
import { toBase64 } from '@exodus/bytes/base64.js';

export const pictureUri = (bytes: Uint8Array, mimeType: string): string =>
  `data:${mimeType};base64,${toBase64(bytes)}`;

export function forgetPictureUri(_uri: string): void {}
