// Saving a question, its versions, and what an edit means for its attempts.
export { type AnswerRecord, type PastAnswer, readAnswerRecords } from './answers';
export * from './regrading';
export * from './saving';
export * from './versions';
