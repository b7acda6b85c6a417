// Showing, comparing and writing a question's content.
export { newOptionKey } from './form-parts';
export * from './question-diff';
export * from './question-form';
export * from './question-view';
