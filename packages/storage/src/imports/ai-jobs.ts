// The device's side of paid AI work.
export * from '../ai';
