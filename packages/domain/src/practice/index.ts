// Answers, grades and runs.
export * from './answer';
export * from './answering';
export * from './grading';
export * from './progress';
export * from './run-title';
export * from './source';
export * from './statistics';
