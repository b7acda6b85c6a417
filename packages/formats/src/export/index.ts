// Questions and notes on their way out: as text, as a file to share, and on paper.
export type { ReadPicture } from './moodle-parts';
export { writeShare } from './share';
export { exportPieces, exportQuestions, type ExportFormat } from './text-formats';
export { noteExtension, noteHtml, writeNote } from './note';
export { paperHtml, type KeyPlace } from './paper';
export type { PrintTools } from './printed-page';
