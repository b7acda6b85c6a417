// An address for showing a picture that is not stored.
export const pictureUri = (bytes: Uint8Array, type: string): string =>
  URL.createObjectURL(new Blob([bytes as BlobPart], { type }));

export const forgetPictureUri = (uri: string): void => URL.revokeObjectURL(uri);
