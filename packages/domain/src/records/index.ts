// Records: how each kind is declared, checked and merged.
export * from './catalogue';
export * from './counts';
export type * from './declaration';
export { RECORD_FORMAT, type RECORDS } from './kinds';
export * from './merge';
export * from './schemas';
