// Answers, grades and runs.
export * from './answer';
export * from './answering';
export * from './blanks/marking';
export { readsAsNumber } from './blanks/quantities';
export * from './grading';
export * from './progress';
export * from './run-title';
export * from './source';
export * from './statistics';
