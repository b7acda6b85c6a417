// Everything on the device. Queries take a Reader and commands a Transaction; a Store hands out both.
export type * from './core/host';
export type { Reader } from './core/reader';
export type { Transaction } from './core/transaction';
export * from './core/drafts';
export * from './editing/answers';
export * from './editing/saving';
export * from './editing/versions';
export * from './imports/export-pages';
export * from './imports';
export * from './library/bank-changes';
export * from './library/banks';
export * from './library/bulk';
export { copyQuestions } from './library/copies';
export * from './library/duplicates';
export * from './library/folder-changes';
export * from './library/folder-tree';
export * from './library/folders';
export * from './library/ordering';
export { moveQuestions } from './library/placement';
export * from './library/question-list';
export * from './library/questions';
export { addToStems, applyEdits, previewReplacement, type ProposedEdit } from './library/rewrites';
export { selectedIds } from './library/selection';
export type { GroupProgress } from './library/group-progress';
export { deleteTag, mergeTag, namesakeOf, recolorTag, renameTag } from './library/tag-changes';
export * from './library/tag-usage';
export * from './library/tags';
export * from './library/workspaces';
export * from './media/files';
export * from './notes/links';
export * from './notes/list';
export * from './notes/notes';
export * from './notes/paper';
export * from './notes/recordings';
export * from './notes/text';
export {
  applyAiGrade,
  type Attempt,
  type AttemptEntry,
  judgeAttempt,
  readAttempt,
  saveUngradedAnswer,
  type Submission,
  submitAnswer,
} from './practice/attempts';
export {
  countHistory,
  listHistory,
  listHistoryDays,
  listQuestionAttempts,
  readDailyResults,
} from './practice/history';
export * from './practice/planning';
export * from './practice/runs';
export * from './database/database';
export { listTrash, type TrashEntry } from './trash/contents';
export * from './trash/emptying';
export * from './trash/purge';
export * from './trash/restore';
export { listRecentChanges, type RecentChange } from './database/change-log';
export * from './undo/undo';
export { readSyncStatus, type SyncStatus, syncWithAccount } from './sync/state';
export * from './sync/synchronize';
export type * from './sync/transport';
export { backUpNow, deleteBackup } from './backup/back-up';
export { type Backup, listBackups } from './backup/catalogue';
export { countTotals, type Totals } from './records/totals';
export { listSetAside, type SetAsideFile, setMainAside } from './backup/set-aside';
export { type Opening, openStorage, recoverFrom } from './backup/start-up';
export type { OnProgress } from './core/progress';
export * from './core/database-files';
export { isDamage, isOutOfSpace, NO_SPACE_MESSAGE } from './core/failures';
export { holdingMedia } from './upkeep/unused-media';
export { reclaimSpace, runUpkeep } from './upkeep/upkeep';
export { exportArchive, type Exported } from './archive/export';
export { type Archive, openArchive } from './archive/open';
export * from './archive/reminder';
export { restoreArchive } from './restore/archive';
export type { Restored, RestoreMode } from './restore/records';
export { restoreBackup } from './restore/backup';
export * from './check/check';
export { measureSpace, type SpaceUsed } from './check/space';
export type { RecordScope } from './core/scope';
export * from './undo/wording';
export * from './practice/tutor';
