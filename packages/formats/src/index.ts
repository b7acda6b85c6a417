// Question files in and out. The app loads only this entry point, so that its bundler makes one lazy chunk.
export { exportQuestions, type ExportFormat } from './export';
export { csvTemplate } from './export/csv';
export { withWordedProblem, type Checkpoint, type FoundQuestion, type PastReview } from './found';
export { readTypedList } from './lists/read-list';
export { countPages, fileTypeOf } from './pages';
export { openPastedText, openQuestionFile, readQuestionFile, type QuestionFile } from './question-file';
export { columnsWith } from './tables/columns';
export { answerStyleChoices, whatIsMissing } from './tables/read-table';
export type { AnswerStyle, ColumnRole, Table } from './tables/table';
export { decodeText, refuseIfTooLarge, type NamedBytes } from './text';
export type * from './blocks';
export type { HostServices } from './host';
export * from './layout';
export * from './pipeline';
export * from './reader';
export { readerFor } from './readers';
export { checkSoundness } from './soundness';
export { blocksOfText } from './text-files/text-reader';
