// Answers, grades and runs.
export * from './answer';
export * from './answering';
export * from './blanks/marking';
export { readsAsNumber } from './blanks/quantities';
export * from './exam-draw';
export * from './exam-preset';
export * from './exam-score';
export * from './grading';
export * from './option-order';
export * from './past-marking';
export * from './progress';
export * from './run-title';
export * from './source';
export * from './statistics';
