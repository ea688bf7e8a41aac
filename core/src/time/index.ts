export * from './calendar';
export * from './local';
export * from './units';
export { zoneOffset } from './zone';
