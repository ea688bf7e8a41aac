export type { ChannelReading, Demand, DeviceEvent, Devices } from './devices';
export { AT_REST, regulate, type Regulation } from './regulator';
export { createStation, type Station, type StationOptions } from './station';
export { createFileStorage, type StationStorage } from './storage';
