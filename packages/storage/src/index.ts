// Everything on the device. Queries take a Reader and commands a Transaction; a Store hands out both.
export type * from './core/host';
export type { Reader } from './core/reader';
export type { Transaction } from './core/transaction';
export * from './drafts';
export * from './library/banks';
export * from './library/folders';
export * from './library/questions';
export { selectedIds } from './library/selection';
export * from './library/tags';
export * from './library/workspaces';
export * from './media/files';
export * from './store';
export { listRecentChanges, type RecentChange } from './undo/history';
export * from './undo/undo';
