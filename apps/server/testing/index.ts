// Helpers for tests that talk to a real server.
export * from './client';
export * from './servers';
export * from './credits';
export * from './processes';
