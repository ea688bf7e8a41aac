export { HouseControl, LONGEST_STEP } from './house-control';
export { houseMemorySchema, type HouseMemory } from './memory';
export { turnEnd } from './program';
