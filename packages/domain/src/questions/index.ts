// What a question says, and the rules for writing and comparing questions.
export * from './checking';
export * from './content';
export * from './diff';
export * from './edit-draft';
export * from './editing';
export * from './joining';
export * from './regrading';
export * from './validation';
export * from './figures';
export * from './filter';
export * from './duplicates';
export * from './excerpt';
export * from './replacing';
