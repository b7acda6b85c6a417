// Runs, attempts and their history.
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
export {
  countHistory,
  listHistory,
  listHistoryDays,
  listQuestionAttempts,
  readDailyResults,
} from './history';
export * from './planning';
export * from './runs';
export * from './tutor';
