// Runs, mock exams, attempts and their history.
export {
  applyAiGrade,
  type Attempt,
  type AttemptEntry,
  judgeAttempt,
  readAttempt,
  saveUngradedAnswer,
  type Submission,
  submitAnswer,
} from './attempts';
export * from './exams/draw';
export * from './exams/presets';
export * from './exams/result';
export * from './exams/sitting';
export {
  countHistory,
  listHistory,
  listHistoryDays,
  listQuestionAttempts,
  readDailyResults,
} from './history';
export {
  countMistakes,
  countRuns,
  listRunAttempts,
  listRuns,
  readRunTotals,
  type RunEntry,
  type RunTotals,
} from './run-results';
export {
  finishRun,
  jumpInRun,
  listUnfinishedRuns,
  moveInRun,
  readRunStep,
  readRunVerdicts,
  type Run,
  type RunStep,
} from './runs';
export { measureSource, retryMistakes, type RunPlan, startListedRun, startRun } from './starting';
export * from './tutor';
