export { comfortStarts, nextLevelChange } from './comfort-periods';
export * from './defaults';
export * from './room-program';
export * from './schedule-facts';
export * from './temperatures';
export { currentAndNext, timeline } from './timeline';
