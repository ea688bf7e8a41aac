import type { ActiveState, DeviceDemand } from '@roomtide/core/contract';
import type { Clock } from '@roomtide/core/time';
import type { StationCredentials } from '@roomtide/server';
import { createStation, type Station } from '@roomtide/station';
import type { ChannelSettings } from '@roomtide/station/settings';
import { Driver, type DriverOptions } from '@roomtide/station/zigbee/driver';
import type { Logger } from 'pino';
import {
  DialDevice,
  Installation,
  localBus,
  type Faults,
  type SavedInstallation,
  type SimulatedDevice,
} from '../devices';
import type { BuiltRoom, BuiltRoomState, PlantState, Weather, WindowPosition } from '../house';
import { memoryStorage } from './memory-storage';

export interface SavedHouse {
  /** What is printed on the station, and its secret. */
  label: StationCredentials;
  installation: SavedInstallation;
  /** Those of the station's settings file, if it has any. */
  channels?: ChannelSettings[];
  files: Record<string, string>;
  /** From the internet. The station goes on regulating and keeps its reports. */
  unplugged: boolean;
}

interface Surroundings {
  weather: Weather;
  clock: Clock;
  serverUrl: string;
  log: Logger;
  /** Waits until the server and every station have dealt with what has happened. */
  settle(): Promise<void>;
}

/** What a person can do to a room besides its devices. */
export interface RoomControls {
  /** Null leaves the window to the household's habits. */
  window: WindowPosition | null;
  jammed: BuiltRoomState['jammed'];
}

export interface LiveRoom extends Pick<BuiltRoom, 'design' | 'state'> {
  index: number;
  devices: SimulatedDevice[];
  /** The wall thermostat, or else the newest valve. */
  dial: DialDevice | undefined;
  /** Whether a valve of the room is open, and on which water. */
  valve: ActiveState;
}

/** The household switches its plant over when it changes the season in the app. */
class ChangeoverDriver extends Driver {
  constructor(
    options: DriverOptions,
    private readonly plant: PlantState,
  ) {
    super(options);
  }

  override drive(demands: ReadonlyMap<string, DeviceDemand>): void {
    for (const { systemMode } of demands.values()) this.plant.season = systemMode;
    super.drive(demands);
  }
}

/** A simulated house with the real station program running it. */
export class House {
  private constructor(
    readonly saved: SavedHouse,
    readonly installation: Installation,
    readonly station: Station,
    private readonly surroundings: Surroundings,
  ) {}

  static async start(saved: SavedHouse, surroundings: Surroundings): Promise<House> {
    const { weather, clock, serverUrl, log } = surroundings;
    const { serial, secret } = saved.label;
    const installation = new Installation(saved.installation, weather);
    const { bridge, building } = installation;
    installation.advanceTo(clock.now());
    const devices = new ChangeoverDriver(
      { bus: localBus(bridge), clock, log, channels: saved.channels },
      building.state.plant,
    );
    bridge.start();
    const storage = memoryStorage(saved.files);
    const station = await createStation({
      devices,
      clock,
      storage,
      serverUrl,
      serial,
      secret,
      log,
    });
    if (saved.unplugged) station.disconnect();
    return new House(saved, installation, station, surroundings);
  }

  get label(): StationCredentials {
    return this.saved.label;
  }

  /** Brings the house up to the clock, and resolves once the server has the station's reports. */
  async tick(): Promise<void> {
    this.installation.advanceTo(this.surroundings.clock.now());
    await this.station.tick();
    await this.station.drained();
  }

  /** By the name that it was built with, whatever the app calls it. */
  room(name: string): LiveRoom {
    const { building } = this.installation;
    const index = building.rooms.findIndex(({ design }) => design.name === name);
    const room = building.rooms[index];
    if (!room) throw new Error(`This house has no room named ${name}`);
    const devices = this.installation.devices.filter(
      ({ saved: { fitting } }) => 'room' in fitting && fitting.room === index,
    );
    const dials = devices.filter((device) => device instanceof DialDevice);
    const { design, state } = room;
    return {
      index,
      design,
      state,
      devices,
      dial: dials.find(({ saved }) => saved.fitting.kind === 'thermostat') ?? dials.at(-1),
      valve: state.openings.some((opening) => opening > 0) ? building.state.plant.season : 'idle',
    };
  }

  /** Does something to the house, and waits until the station and the server have dealt with it. */
  async change(apply: (installation: Installation) => void): Promise<void> {
    this.installation.advanceTo(this.surroundings.clock.now());
    apply(this.installation);
    await this.surroundings.settle();
  }

  setRoom(name: string, { window, jammed }: Partial<RoomControls>): Promise<void> {
    const { state } = this.room(name);
    return this.change(() => {
      if (window !== undefined) state.heldWindow = window;
      if (jammed !== undefined) state.jammed = jammed;
    });
  }

  /** `device` is a name like "Kitchen sensor", or an address. */
  setFaults(device: string, faults: Partial<Faults>): Promise<void> {
    return this.change((installation) => installation.setFaults(device, faults));
  }

  async turnDial(name: string, setpoint: number): Promise<void> {
    const { dial } = this.room(name);
    if (!dial) throw new Error(`${name} has no dial`);
    await this.change(() => dial.turnTo(setpoint));
  }

  async setUnplugged(unplugged: boolean): Promise<void> {
    this.saved.unplugged = unplugged;
    if (unplugged) this.station.disconnect();
    else this.station.reconnect();
    await this.surroundings.settle();
  }
}
