// The product's vocabulary and rules, shared by the app, storage, the file readers and the server.
export * from './api';
export * from './folding';
export * from './ink';
export * from './limits';
export * from './media';
export * from './names';
export * from './practice/answer';
export * from './practice/grading';
export * from './practice/progress';
export * from './questions/content';
export * from './questions/validation';
export * from './refusal';
export * from './rich-text';
export * from './questions/filter';
export * from './records/stamps';
export * from './search';
