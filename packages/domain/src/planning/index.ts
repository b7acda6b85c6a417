// What to study today, and how ready the learner is.
export * from './adapting';
export * from './memory';
export * from './plan';
export * from './planner';
export * from './readiness';
