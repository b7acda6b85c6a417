// Handwriting. Skia itself loads when the first canvas is shown.
export * from './ink-canvas';
export * from './ink-colors';
export type { InkTool } from './ink-tracer';
