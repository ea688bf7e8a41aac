import type { Report, RoomFacts } from '@roomtide/core/contract';
import { newRoomFacts } from '@roomtide/core/schedule';
import { Installation, newInstallation, placesOf } from '../devices';
import {
  HOUSE_TIMEZONE,
  itemAt,
  mainEmitter,
  type Building,
  type BuiltRoom,
  type Happening,
  type RoomKind,
  type SimulatedHouse,
  type SimulatedRoom,
  type Weather,
} from '../house';
import { HomeRun } from './home-run';
import { MemoryServer, type RoomSetup, type ServedRoom } from './memory-server';

/** What the household has chosen for a room. */
export interface RoomSettings extends Partial<Pick<RoomSetup, 'warmOnTime' | 'windows'>> {
  /** Laid over a newly claimed room in Berlin: heating, on the default schedule. */
  facts?: Partial<RoomFacts>;
}

export interface HouseRunOptions {
  house: SimulatedHouse;
  weather: Weather;
  /** A whole minute. */
  from: number;
  settings?(room: SimulatedRoom): RoomSettings;
  /** The cold-weather early start. */
  prediction?: boolean;
  /** Single events besides a room's habits, such as a window opened once. */
  once?(room: SimulatedRoom): Happening[];
  startTemp?: number;
  onReport?(report: Report, run: HouseRun): void;
}

export interface RunRoom {
  /** The truth, which the product never sees. */
  real: BuiltRoom;
  /** What the product has made of it. */
  known: ServedRoom;
}

function setupOf(room: SimulatedRoom, index: number, settings: RoomSettings = {}): RoomSetup {
  const { facts, warmOnTime = false, windows = {} } = settings;
  const plan = { roomId: `room-${index + 1}`, channels: [index + 1], emitter: mainEmitter(room) };
  return { plan, facts: { ...newRoomFacts(HOUSE_TIMEZONE), ...facts }, warmOnTime, windows };
}

/** A new house, with every device sorted into the room that it is really in. */
export class HouseRun extends HomeRun {
  readonly rooms: RunRoom[];

  constructor(options: HouseRunOptions) {
    const { house, weather, from, once, startTemp, onReport } = options;
    const installation = new Installation(
      newInstallation(house, from, { temp: startTemp }),
      weather,
      once,
    );
    const server = new MemoryServer({
      rooms: house.rooms.map((room, index) => setupOf(room, index, options.settings?.(room))),
      layout: [...placesOf(installation.saved.devices)].map(([id, place]) => ({
        id,
        place: typeof place === 'number' ? place + 1 : place,
      })),
      predictionEnabled: options.prediction ?? false,
    });
    super({
      installation,
      server,
      weather,
      onReport: onReport && ((report) => onReport(report, this)),
    });
    this.rooms = installation.building.rooms.map((real, index) => ({
      real,
      known: itemAt(server.rooms, index),
    }));
  }

  get building(): Building {
    return this.installation.building;
  }

  /** The first of that kind. */
  room(kind: RoomKind): RunRoom {
    return itemAt(
      this.rooms,
      this.rooms.findIndex(({ real }) => real.design.kind === kind),
    );
  }

  /** For every room, as a mode or a change of season does. */
  change(facts: Partial<RoomFacts>): this {
    for (const { known } of this.rooms) known.change(facts);
    return this;
  }
}
