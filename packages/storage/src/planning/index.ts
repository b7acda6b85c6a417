// Study plans: what to answer today, and how ready the learner is.
export * from './adapting';
export * from './bank-progress';
export { deletePlan, hasPlans, listPlans, movePlansWithBank, type Plan, savePlan } from './plans';
export * from './readiness';
export { type PlanDay, readPlanDay, startToday } from './today';
