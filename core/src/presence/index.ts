export * from './geometry';
export * from './occupancy';
