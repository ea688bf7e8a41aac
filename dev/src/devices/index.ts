export type { SavedDevice, SimulatedDevice } from './device';
export { DialDevice } from './dial-device';
export * from './faults';
export * from './fittings';
export * from './installation';
export * from './transports';
