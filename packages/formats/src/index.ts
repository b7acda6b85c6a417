// Question files in and out. The page counter has its own entry point, `@aqb/formats/pages`.
export { exportQuestions, type ExportFormat } from './export';
export { csvTemplate } from './export/csv';
export type { Checkpoint, FoundQuestion } from './found';
export { readTypedList } from './lists/read-list';
export { openPastedText, openQuestionFile, readQuestionFile, type QuestionFile } from './question-file';
export { answerStyleChoices, whatIsMissing } from './tables/read-table';
export type { AnswerStyle, ColumnRole, Table } from './tables/table';
export { decodeText, refuseIfTooLarge, type NamedBytes } from './text';
