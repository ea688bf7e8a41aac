export type { ThermalModel, ThermalState } from '../contract';
export * from './early-start';
export { FIT_HISTORY, fitThermalModel } from './fit';
export * from './from-readings';
export { isLearned } from './lead';
export { THERMAL_STEP, coolingHours, settledState, stateAfter, type ThermalReading } from './model';
export { describeWarmUp } from './next-warm-up';
export * from './outdoor';
export * from './simulate';
