// Rich and paper notes.
export * from './links';
export * from './list';
export * from './notes';
export * from './paper';
export * from './question-lines';
export * from './recordings';
export * from './text';
