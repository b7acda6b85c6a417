// Markdown as this app reads it.
export { maskAtoms, splitAtoms, unmask, type Atom, type MaskedText } from './atoms';
export { isSafeLink, RichTextTokenizer } from './parse';
export * from './plain-text';
