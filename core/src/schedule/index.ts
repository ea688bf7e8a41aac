export { comfortStarts, nextLevelChange } from './comfort-periods';
export * from './defaults';
export * from './editing';
export * from './room-program';
export * from './schedule-facts';
export * from './temperatures';
export * from './templates';
export { currentAndNext, timeline } from './timeline';
