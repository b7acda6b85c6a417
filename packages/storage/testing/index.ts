// Storage on Node, for tests and benchmarks.
export { raw, sql } from '../src/core/sql';
export * from './connection';
export * from './device';
export * from './files';
export * from './visible-state';
export * from './sample';
