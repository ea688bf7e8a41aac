export { energyStarSavings } from './energy-star';
export type { RuntimeDay } from './fill-gaps';
