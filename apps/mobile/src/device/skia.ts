// Readies Skia before the first drawing. On a phone it is part of the app already.
export const prepareSkia = (): Promise<void> => Promise.resolve();
