// Question files in and out. The app loads only this entry point, so that its bundler makes one lazy chunk.
export * from './export';
export { csvTemplate } from './export/csv';
export type { Checkpoint, FoundQuestion, PastReview } from './found';
export { countPages, fileTypeOf } from './pages';
export { columnsWith, whatIsMissing } from './tables/columns';
export { answerStyleChoices } from './tables/keys';
export type { AnswerStyle, ColumnRole, Table } from './tables/table';
export { decodeText, refuseIfTooLarge, type NamedBytes } from './text';
export type * from './blocks';
export type * from './host';
export { openPdfFile, readPdf } from './pdf/read-pdf';
export * from './layout';
export * from './pipeline';
export * from './reader';
export { readerFor } from './readers';
export { checkSoundness } from './soundness';
export { blocksOfText, readTypedList } from './text-files/text-reader';
