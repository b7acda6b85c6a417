// Rich and paper notes.
export * from './links';
export * from './list';
export * from './notes';
export * from './paper';
export * from './recordings';
export * from './text';
