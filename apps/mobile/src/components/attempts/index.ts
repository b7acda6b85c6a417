// Answers, their grades and the runs that they belong to.
export * from './answer-review';
export * from './attempt-card';
export * from './attempt-marks';
export * from './blank-key';
export * from './favorite-button';
export * from './option-list';
export * from './question-text';
export * from './run-card';
export * from './tally-bar';
export * from './unfinished-runs';
export * from './verdict-control';
export * from './wording';
