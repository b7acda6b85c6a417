// What every browser test imports.
export { expect } from '@playwright/test';

export * from './account';
export * from './archives';
export * from './fixtures';
export * from './library';
export * from './importing';
export * from './looks';
export * from './practice';
export * from './steps';
