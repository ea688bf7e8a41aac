import { SECOND } from '@roomtide/core/time';
import {
  Building,
  MAX_STEP_SECONDS,
  itemAt,
  settledBuilding,
  type BuildingState,
  type Happening,
  type SimulatedHouse,
  type SimulatedRoom,
  type Weather,
} from '../house';
import { Bridge } from './bridge';
import { newDevice, type SavedDevice, type SimulatedDevice } from './device';
import type { Faults } from './faults';
import { addressOf, fittingsOf, type Fitted, type Fitting } from './fittings';
import { RadiatorValve } from './radiator-valve';
import { BoilerRelay, Manifold, Relay } from './relays';
import { Contact, OutdoorSensor, RoomSensor } from './sensors';
import { WallThermostat } from './wall-thermostat';

/** Plain JSON, so that a house can be saved and resumed. */
export interface SavedInstallation {
  house: SimulatedHouse;
  building: BuildingState;
  devices: SavedDevice[];
}

/** A settled house, with its devices paired and otherwise as they came out of the box. */
export function newInstallation(
  house: SimulatedHouse,
  at: number,
  { temp = 20, fittings = fittingsOf(house) }: { temp?: number; fittings?: Fitted[] } = {},
): SavedInstallation {
  const devices = fittings.map((fitted) => newDevice(structuredClone(fitted)));
  return { house, building: settledBuilding(house, at, temp), devices };
}

function createDevice(saved: SavedDevice, building: Building): SimulatedDevice {
  const { fitting } = saved;
  switch (fitting.kind) {
    case 'valve':
      return new RadiatorValve(saved, building, fitting);
    case 'thermostat':
      return new WallThermostat(saved, building, itemAt(building.rooms, fitting.room));
    case 'sensor':
      return new RoomSensor(saved, building, itemAt(building.rooms, fitting.room));
    case 'contact':
      return new Contact(saved, building, itemAt(building.rooms, fitting.room));
    case 'manifold':
      return new Manifold(saved, building, fitting.outlets);
    case 'boiler':
      return new BoilerRelay(saved, building);
    case 'outdoor':
      return new OutdoorSensor(saved, building);
    case 'plug':
      return new Relay(saved, building, 'S26R2ZB');
    case 'lamp':
      return new Relay(saved, building, 'LED1836G9');
  }
}

/** A building with its Zigbee devices and their bridge: all that a station finds in a house. */
export class Installation {
  readonly building: Building;
  readonly bridge = new Bridge({ now: () => this.now });
  readonly devices: SimulatedDevice[] = [];

  constructor(
    readonly saved: SavedInstallation,
    weather: Pick<Weather, 'at'>,
    once?: (room: SimulatedRoom) => Happening[],
  ) {
    this.building = new Building(saved.house, saved.building, weather, once);
    for (const device of saved.devices) this.attach(device);
    this.stepDevices(0);
    for (const device of this.devices) device.saved.cache = device.state;
  }

  get now(): number {
    return this.saved.building.at;
  }

  /** By its name or its address. */
  device(id: string): SimulatedDevice {
    const device = this.devices.find(({ saved }) => saved.name === id || saved.address === id);
    if (!device) throw new Error(`This house has no device named ${id}`);
    return device;
  }

  advanceTo(instant: number): void {
    do {
      const span = Math.max(0, Math.min(instant - this.now, MAX_STEP_SECONDS * SECOND));
      this.building.stepTo(this.now + span);
      this.stepDevices(span / SECOND);
    } while (this.now < instant);
  }

  setFaults(id: string, faults: Partial<Faults>): void {
    const device = this.device(id);
    const regainsPower = device.saved.faults.powerless && faults.powerless === false;
    Object.assign(device.saved.faults, faults);
    device.step(0);
    if (regainsPower) this.bridge.announce(device);
  }

  /** It restarts with the settings that it was sold with, and stays paired. */
  factoryReset(id: string): void {
    const device = this.device(id);
    device.forgetSettings();
    this.bridge.announce(device);
  }

  /** A device that has been removed joins again once the network is open. */
  pressPairingButton(id: string): void {
    const device = this.device(id);
    if (device.saved.network !== 'none') return;
    device.forgetSettings();
    device.saved.network = 'seeking';
  }

  /** Unpacks a device, which joins once the network is open. A valve takes the place of the old one. */
  fit(fitting: Fitting): SimulatedDevice {
    for (const old of this.devices) {
      if (fitting.kind !== 'valve' || !(old instanceof RadiatorValve)) continue;
      const { room, emitter } = old.fitting;
      if (room === fitting.room && emitter === fitting.emitter) old.fitting.emitter = null;
    }
    const address = addressOf(this.saved.house.seed, this.devices.length);
    const saved = newDevice({ address, name: address, fitting }, 'seeking');
    this.saved.devices.push(saved);
    return this.attach(saved);
  }

  private attach(saved: SavedDevice): SimulatedDevice {
    const device = createDevice(saved, this.building);
    this.devices.push(device);
    this.bridge.add(device);
    return device;
  }

  private stepDevices(seconds: number): void {
    for (const device of this.devices) device.step(seconds);
    this.bridge.step();
  }
}
