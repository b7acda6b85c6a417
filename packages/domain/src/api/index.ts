// The contract between the app and the server, apart from sync.
export * from './account';
export * from './ai';
export * from './ai-import';
export * from './errors';
export * from './feedback';
export * from './page-ranges';
export * from './paths';
export * from './prices';
export * from './server-address';
export * from './store';
export * from './uploads';
export * from './sync';
