// The one door to Skia and gesture-handler. With a second one, the bundler would load them both at start-up.
export { DragArea } from './drag-area';
export { InkSurface } from './ink-surface';
