import type { Clock } from '@roomtide/core/time';
import type { StationCredentials } from '@roomtide/server';
import { createStation, type Station } from '@roomtide/station';
import type { Logger } from 'pino';
import type { Weather } from '../house';
import { HouseDevices, wallChannel } from './house-devices';
import { LiveRoom, type RoomControls, type SavedRoom } from './live-room';
import { memoryStorage } from './memory-storage';

export interface SavedHouse {
  /** What is printed on the station, and its secret. */
  label: StationCredentials;
  rooms: SavedRoom[];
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

/** Simulated rooms with the real station program running them. */
export class House {
  private constructor(
    readonly saved: SavedHouse,
    readonly rooms: LiveRoom[],
    readonly devices: HouseDevices,
    readonly station: Station,
    private readonly settle: Surroundings['settle'],
  ) {}

  static async start(saved: SavedHouse, surroundings: Surroundings): Promise<House> {
    const { weather, clock, serverUrl, log, settle } = surroundings;
    const { serial, secret } = saved.label;
    const rooms = saved.rooms.map((room) => new LiveRoom(room, weather, clock));
    const devices = new HouseDevices(rooms);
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
    return new House(saved, rooms, devices, station, settle);
  }

  get label(): StationCredentials {
    return this.saved.label;
  }

  /** By the name that it was built with, whatever the app calls it now. */
  room(name: string): LiveRoom {
    const room = this.rooms.find(({ saved }) => saved.fitted.name === name);
    if (!room) throw new Error(`This house has no room named ${name}`);
    return room;
  }

  /** A contact is reported at once. The rest goes out with the next minute's report. */
  async setRoom(name: string, controls: Partial<RoomControls>): Promise<void> {
    Object.assign(this.room(name).saved.controls, controls);
    await this.settle();
  }

  async turnDial(name: string, target: number): Promise<void> {
    const room = this.room(name);
    const { fitted, controls } = room.saved;
    if (fitted.wallUnit !== 'thermostat' || controls.sensorUnplugged) {
      throw new Error(`${name} has no working wall dial`);
    }
    this.devices.emit({ type: 'dial', channel: wallChannel(this.rooms.indexOf(room)), target });
    await this.settle();
  }

  async setUnplugged(unplugged: boolean): Promise<void> {
    this.saved.unplugged = unplugged;
    if (unplugged) this.station.disconnect();
    else this.station.reconnect();
    await this.settle();
  }
}
