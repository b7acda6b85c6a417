// Showing and writing Markdown.
export { releaseToolbar, type MarkdownFieldHandle } from './active-field';
export * from './beside-preview';
export * from './markdown-field';
export * from './markdown-toolbar';
export * from './rich-text';
