// What a note holds, and the rules of a paper page.
export * from './note';
export * from './paper';
export * from './paper-history';
export * from './paper-layout';
export * from './shapes';
