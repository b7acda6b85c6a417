// The product's vocabulary and rules, shared by the app, storage, the file readers and the server.
export * from './api';
export * from './folding';
export * from './import-problems';
export * from './ink';
export * from './labels';
export * from './limits';
export * from './lists';
export * from './media';
export * from './names';
export * from './notes';
export * from './practice';
export * from './questions';
export * from './records';
export * from './refusal';
export * from './rich-text';
export * from './search';
export * from './wording';
