export { createStation, type Station, type StationOptions } from './station';
export { createFileStorage, type StationStorage } from './storage';
export type { DeviceEvent, Devices } from './devices';
export type { BusListener, MessageBus } from './zigbee/bus';
export { createDriver } from './zigbee/driver';
