export type { ThermalModel, ThermalState } from '../contract';
export { describeWarmUp, nextReplanAt, planEarlyStart } from './early-start';
export { FIT_HISTORY, fitThermalModel } from './fit';
export { MAX_LEAD } from './lead';
export { THERMAL_STEP, coolingHours, settledState, stateAfter, type ThermalReading } from './model';
export * from './outdoor';
export * from './simulate';
