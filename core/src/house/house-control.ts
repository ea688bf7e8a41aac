import type { BoilerState, DeviceDemand, FoundDevice, Plan, Report, RoomPlan } from '../contract';
import { MINUTE, SECOND } from '../time';
import { fire, isFrostRunDue, isSettled } from './boiler';
import { outdoorTemp, type ReadDevice } from './climate';
import { Exercise } from './exercise';
import { isOpen } from './flow';
import { fittingsOf, roomFittings, type Fitting } from './layout';
import { forgetAllBut, houseMemorySchema, type HouseMemory } from './memory';
import type { Turn } from './program';
import { RoomControl } from './room-control';

/** Between two steps, more than this is a clock being set rather than time passing. */
export const LONGEST_STEP = 15 * MINUTE;

export type HouseReport = Pick<Report, 'at' | 'systemMode' | 'rooms' | 'boiler' | 'outdoor'>;

/** Runs a whole house: a plan and its devices' readings go in, demands and reports come out. */
export class HouseControl {
  private rooms: RoomControl[] = [];
  private fittings: Fitting[] = [];
  private boiler: Fitting | undefined;
  private outdoorSensor: Fitting | undefined;
  private readonly exercise: Exercise;
  private steppedAt: number | null = null;
  private outdoor: number | null = null;
  private boilerState: BoilerState | undefined;
  private reported: HouseReport | undefined;

  /** `memory` is kept up to date in place. */
  constructor(
    private plan: Plan,
    found: readonly FoundDevice[],
    readonly memory: HouseMemory = houseMemorySchema.parse({}),
  ) {
    this.exercise = new Exercise(memory.lastOpen);
    this.follow(plan, found);
  }

  /** Whether the last step changed something that should not wait for the next minute's report. */
  get hasNews(): boolean {
    const { reported } = this;
    return (
      this.boilerState !== reported?.boiler ||
      this.rooms.some((room, index) => room.differsFrom(reported?.rooms[index]))
    );
  }

  /** Takes a new plan or a new list of devices, from the next step on. */
  follow(plan: Plan, found: readonly FoundDevice[]): void {
    const fittings = fittingsOf(plan, found);
    this.plan = plan;
    this.fittings = fittings;
    this.boiler = fittings.find(({ place }) => place === 'boiler');
    this.outdoorSensor = fittings.find(({ place }) => place === 'outdoor');
    this.rooms = plan.rooms.map((room) => {
      const setup = { plan, room, fittings: roomFittings(room, fittings, plan.systemMode) };
      const known = this.rooms.find((it) => it.setup.room.roomId === room.roomId);
      known?.follow(setup);
      return known ?? new RoomControl(setup, this.memory);
    });
    forgetAllBut(this.memory, [
      ...plan.rooms.map((it) => it.roomId),
      ...fittings.map((it) => it.id),
    ]);
  }

  isPlaced(deviceId: string): boolean {
    return this.fittings.some(({ id }) => id === deviceId);
  }

  roomOf(deviceId: string): RoomPlan | undefined {
    return this.rooms.find(({ setup }) => setup.fittings.all.some(({ id }) => id === deviceId))
      ?.setup.room;
  }

  /** Call it at least once a minute, and whenever a device has changed. Returns demands by device id. */
  step(now: number, read: ReadDevice, turns: readonly Turn[] = []): Map<string, DeviceDemand> {
    this.passTime(now);
    this.outdoor = outdoorTemp(this.outdoorSensor, read);
    const surroundings = {
      now,
      read,
      turns,
      outdoor: this.outdoor,
      humidity: this.plan.systemMode === 'cooling' ? this.meanHumidity() : null,
      callers: this.rooms.reduce((count, room) => count + Number(room.calls), 0),
    };
    for (const room of this.rooms) room.regulate(surroundings);

    // The boiler comes first, so that it is told to stop before any valve is told to shut.
    const demands = new Map<string, DeviceDemand>();
    const supplied = this.runBoiler(demands, read, now);
    const resting =
      !this.boiler || (this.boilerState === 'off' && !this.rooms.some((it) => it.asked));
    for (const room of this.rooms) {
      room.supply(supplied);
      for (const fitting of room.setup.fittings.driven) {
        const { id, kind } = fitting;
        const exercise =
          kind !== 'thermostat' &&
          this.exercise.isDue(id, room.openSince.has(id), resting && !room.isHumid, now);
        demands.set(id, room.demandOn(fitting, exercise));
      }
    }
    const { test } = this.plan;
    if (test && now < test.until) {
      const usual = demands.get(test.deviceId) ?? this.switched(false);
      demands.set(test.deviceId, { ...usual, exercise: true });
    }
    return demands;
  }

  /** What happened between the report before and the last step. Take one at least every hour. */
  report(): HouseReport {
    this.reported = {
      at: this.steppedAt ?? 0,
      systemMode: this.plan.systemMode,
      rooms: this.rooms.map((room) => room.takeSample()),
      boiler: this.boilerState,
      outdoor: this.outdoor ?? undefined,
    };
    return this.reported;
  }

  /** A corrected clock is not time that has passed. */
  clockMoved(by: number): void {
    if (this.steppedAt !== null) this.steppedAt += by;
  }

  private passTime(now: number): void {
    const from = this.steppedAt ?? now;
    this.steppedAt = now;
    const seconds = Math.round(now / SECOND) - Math.round(from / SECOND);
    if (seconds <= 0 || now - from > LONGEST_STEP) return;
    for (const room of this.rooms) room.pass(seconds);
  }

  /** Returns whether it really runs. Without a relay for it, the water is taken to be always there. */
  private runBoiler(
    demands: Map<string, DeviceDemand>,
    read: ReadDevice,
    now: number,
  ): boolean | null {
    const { boiler, memory, rooms } = this;
    const before = memory.firing;
    const againstFrost = isFrostRunDue(before, now);
    const called = rooms.some((room) => room.calls || (againstFrost && room.freezesUnheard));
    const runOn = boiler !== undefined && before.on && !called && !isSettled(before, now);
    for (const room of rooms) room.ask(runOn);
    if (!boiler) {
      this.boilerState = undefined;
      return true;
    }
    const canFlow = runOn && rooms.some((room) => room.staysOpen);
    memory.firing = fire(before, called, canFlow, now);
    demands.set(boiler.id, this.switched(memory.firing.on));

    const running = isOpen(boiler, read(boiler.id), before.on, now);
    const awaited = rooms.some((room) => room.wanted && room.flow.open);
    if (running === false) this.boilerState = awaited ? 'waiting' : 'off';
    else this.boilerState = running ? 'running' : 'unknown';
    return running;
  }

  private switched(on: boolean): DeviceDemand {
    const { systemMode } = this.plan;
    const state = on ? systemMode : 'idle';
    return { systemMode, target: null, state, roomTemp: null, normallyOpen: false };
  }

  private meanHumidity(): number | null {
    let [sum, count] = [0, 0];
    for (const { climate } of this.rooms) {
      sum += climate.humidity ?? 0;
      count += Number(climate.humidity !== null);
    }
    return count === 0 ? null : sum / count;
  }
}
