// Markdown as this app reads and edits it.
export { blankMarks, maskAtoms, splitAtoms, unmask, type Atom, type MaskedText } from './atoms';
export * from './edits';
export * from './html';
export * from './parse';
export * from './plain-text';
export * from './readable-formula';
export * from './sections';
