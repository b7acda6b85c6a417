// Saving a question, its versions, and what an edit means for its attempts.
export * from './answers';
export * from './saving';
export * from './versions';
