export {
  comfortPeriods,
  comfortStarts,
  nextLevelChange,
  scheduledLevel,
  scheduledTemp,
} from './comfort-periods';
export * from './coming-days';
export * from './defaults';
export * from './dragging';
export * from './editing';
export * from './merge-edits';
export { awayTemp, modeRuns } from './overrides';
export * from './room-program';
export * from './schedule-facts';
export * from './target-change';
export * from './temperatures';
export * from './templates';
export { currentAndNext, timeline } from './timeline';
export * from './usage';
