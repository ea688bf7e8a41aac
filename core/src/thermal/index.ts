export * from './early-start';
export * from './from-readings';
export { isLearned } from './lead';
export { describeWarmUp } from './next-warm-up';
export * from './outdoor';
