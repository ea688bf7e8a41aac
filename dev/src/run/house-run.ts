import type { Report, RoomFacts } from '@roomtide/core/contract';
import { newRoomFacts } from '@roomtide/core/schedule';
import { HOUR, MINUTE } from '@roomtide/core/time';
import {
  Building,
  HOUSE_TIMEZONE,
  itemAt,
  settledBuilding,
  type BuiltRoom,
  type Happening,
  type PlantState,
  type RoomKind,
  type SimulatedHouse,
  type SimulatedRoom,
  type Weather,
} from '../house';
import { MemoryServer, type RoomSetup, type ServedRoom } from './memory-server';
import { WiredStation } from './wired-station';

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
  /** The cold-weather early start, which Warm on time needs too. */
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

/** A simulated house under the product's own server and station rules, in memory. */
export class HouseRun {
  readonly building: Building;
  readonly rooms: RunRoom[];
  private readonly server: MemoryServer;
  private readonly station: WiredStation;
  private forecastAt = -Infinity;

  constructor(private readonly options: HouseRunOptions) {
    const { house, weather, from, settings, once, prediction = false, startTemp = 20 } = options;
    this.building = new Building(house, settledBuilding(house, from, startTemp), weather, once);
    this.station = new WiredStation(this.building);
    const setups = house.rooms.map((room, index): RoomSetup => {
      const { facts, warmOnTime = false, windows = {} } = settings?.(room) ?? {};
      const plan = { roomId: `room-${index + 1}`, channels: [index + 1] };
      return { plan, facts: { ...newRoomFacts(HOUSE_TIMEZONE), ...facts }, warmOnTime, windows };
    });
    this.server = new MemoryServer(setups, prediction);
    this.rooms = this.building.rooms.map((real, index) => ({
      real,
      known: itemAt(this.server.rooms, index),
    }));
  }

  get now(): number {
    return this.building.state.at;
  }

  /** The boiler's starts and its meter. */
  get plant(): PlantState {
    return this.building.state.plant;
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

  runUntil(end: number): this {
    if (this.forecastAt === -Infinity) this.tick();
    while (this.now < end) {
      this.building.stepTo(this.now + MINUTE);
      this.tick();
    }
    return this;
  }

  private tick(): void {
    const { now, server } = this;
    if (now >= this.forecastAt) {
      this.forecastAt = now - (now % HOUR) + HOUR;
      server.takeForecast({ fetchedAt: now, hourly: this.options.weather.forecast(now) });
    }
    const plan = server.planAt(now);
    this.plant.season = plan.systemMode;
    const report = this.station.tick(plan, now);
    server.receive(report);
    this.options.onReport?.(report, this);
  }
}
