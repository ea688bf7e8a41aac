export type { ReadDevice } from './climate';
export { HouseControl, LONGEST_STEP, type HouseReport } from './house-control';
export { houseMemorySchema, type HouseMemory } from './memory';
export { turnEnd, type Turn } from './program';
