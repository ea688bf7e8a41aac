import {
  DEFAULT_HUMIDITY_LIMIT,
  type DeviceDemand,
  type Plan,
  type Restraint,
  type RoomPlan,
  type RoomSample,
} from '../contract';
import { regulate } from '../regulation';
import { expectedRate, outsideAt } from '../room-model';
import { roundTo } from '../rounding';
import { FROST_FLOOR } from '../schedule';
import { climateOf, unknownClimate, type RoomClimate, type ReadDevice } from './climate';
import { flowOf, NO_FLOW, type Flow } from './flow';
import type { Fitting, RoomFittings } from './layout';
import { roomMemoryIn, type HouseMemory, type RoomMemory } from './memory';
import { aimOf, type Aim, type Turn } from './program';
import { Tally } from './tally';
import { WindowGuard } from './window-guard';

/** Cooling resumes this far under the humidity limit, so that it does not flutter. */
const DRIER_BY = 3;
const NO_AIM: Aim = { from: 0, until: 0, target: null, reason: 'off', coming: [] };

/** A room's part of a plan. */
export interface RoomSetup {
  plan: Plan;
  room: RoomPlan;
  fittings: RoomFittings;
}

/** What a room is told of the house at one step. */
export interface Surroundings {
  now: number;
  read: ReadDevice;
  turns: readonly Turn[];
  outdoor: number | null;
  /** The mean of the rooms that measure it, for one that does not. */
  humidity: number | null;
  /** How many rooms called for the boiler at the last step. */
  callers: number;
}

/** One room: what it measures, what it wants, and what it really gets. */
export class RoomControl {
  climate: RoomClimate;
  flow: Flow = NO_FLOW;
  /** The regulator calls for heat or cold. */
  wanted = false;
  /** Its actuators are told to open. */
  asked = false;
  /** The actuators that are open, by device id. */
  readonly openSince = new Map<string, number>();
  private readonly memory: RoomMemory;
  private readonly guard: WindowGuard;
  /** By the plan and the dial, and with the station's own pause laid over that. */
  private planned = NO_AIM;
  private aim = NO_AIM;
  private reportedTemp: number | null = null;
  private turn: Turn | undefined;
  /** Whether warm or cold water is at the valves. */
  private supplied: boolean | null = null;
  private tally = new Tally();

  constructor(
    public setup: RoomSetup,
    private readonly house: HouseMemory,
  ) {
    this.memory = roomMemoryIn(house, setup.room.roomId);
    this.guard = new WindowGuard(this.memory);
    this.climate = unknownClimate(this.memory.sensorLost);
  }

  get calls(): boolean {
    return this.wanted && this.flow.ready;
  }

  /** A relay that is not asked is about to shut, whereas a radiator valve decides for itself. */
  get staysOpen(): boolean {
    if (!this.flow.ready || this.asked) return this.flow.ready;
    return !this.isPaused && this.setup.fittings.actuators.every(({ kind }) => kind !== 'relay');
  }

  /** It may freeze, and a valve that cannot be heard will have opened by itself in that cold. */
  get freezesUnheard(): boolean {
    const { plan, fittings } = this.setup;
    if (this.flow.open !== null || plan.systemMode !== 'heating') return false;
    const { temp } = this.climate;
    const outdoor = this.memory.regulation.model?.course.outdoor ?? Infinity;
    return (
      (temp === null ? this.climate.sensorLost && outdoor < 0 : temp < FROST_FLOOR) &&
      fittings.actuators.some(({ kind, normallyOpen }) => kind !== 'relay' || normallyOpen)
    );
  }

  get isHumid(): boolean {
    return this.memory.humid;
  }

  follow(setup: RoomSetup): void {
    if (setup.plan.systemMode !== this.setup.plan.systemMode) this.asked = false;
    this.setup = setup;
    this.planned = NO_AIM;
  }

  /** Counts the time since the last step, in which the room stood as that step left it. */
  pass(seconds: number): void {
    this.tally.add(seconds, this.active, this.flow, this.estimated);
  }

  regulate({ now, read, turns, outdoor, humidity, callers }: Surroundings): void {
    const { memory } = this;
    const { plan, room, fittings } = this.setup;
    const climate = climateOf(fittings, read, this.house.trusts, memory.sensorLost, now);
    this.aim = this.guarded(this.plannedAt(now, turns), climate, now, outdoor);
    const { target, reason, coming } = this.aim;
    const { active } = this;
    memory.regulation = regulate(memory.regulation, {
      now,
      systemMode: plan.systemMode,
      temp: climate.temp,
      thermometer: climate.thermometer ?? null,
      target,
      coming,
      windowOpen: reason === 'window' || climate.contactOpen === true,
      delivered: active === null ? null : Number(active) * (this.flow.opening ?? 1),
      outdoor,
      outlook: plan.outlook ?? [],
      emitter: room.emitter ?? null,
      othersCalling: callers > Number(this.calls),
    });
    memory.sensorLost = climate.sensorLost;
    this.climate = climate;
    memory.humid = plan.systemMode === 'cooling' && this.wouldSweat(humidity);
    this.wanted = memory.regulation.demand !== 'idle' && !memory.humid;
    this.flow = flowOf(fittings.actuators, read, this.openSince, this.asked, now);
  }

  /** With `runOn`, a room that has just had enough stays open for the boiler's minimum run. */
  ask(runOn: boolean): void {
    this.asked = this.wanted || (runOn && this.asked && !this.isPaused);
  }

  supply(supplied: boolean | null): void {
    this.supplied = supplied;
  }

  demandOn(fitting: Fitting, exercise: boolean): DeviceDemand {
    const { plan, room, fittings } = this.setup;
    return {
      systemMode: plan.systemMode,
      target: this.isHumid ? null : this.aim.target,
      state: this.asked ? plan.systemMode : 'idle',
      easing: !this.asked && this.memory.regulation.easing !== null,
      dialOnly: !fittings.actuators.includes(fitting),
      roomTemp: this.climate.temp,
      thermometer: this.climate.thermometer,
      childLock: room.childLock,
      exercise,
      normallyOpen: fitting.normallyOpen,
    };
  }

  /** Whether the household would see something else than in that sample, measurements aside. */
  differsFrom(sample: RoomSample | undefined): boolean {
    return (
      this.setup.room.roomId !== sample?.roomId ||
      this.state !== sample.state ||
      this.guard.hasNews ||
      this.restraint !== sample.restraint ||
      this.climate.contactOpen !== sample.contactOpen ||
      this.lacks('thermometers') !== sample.noSensor ||
      this.lacks('actuators') !== sample.noValve
    );
  }

  /** Covers the time since the sample before. */
  takeSample(): RoomSample {
    const { climate } = this;
    const { activeSeconds, estimated, opening } = this.tally.total(this.active, this.estimated);
    const isMeasured = climate.temp !== this.reportedTemp;
    this.tally = new Tally();
    this.reportedTemp = climate.temp;
    // Spelled out, since spreading would be the dearest part of a step.
    return {
      roomId: this.setup.room.roomId,
      temp: climate.temp,
      measuredAt: climate.measuredAt,
      heldFor: climate.heldFor,
      thermometer: climate.thermometer,
      offset: climate.offset,
      expectedRate: isMeasured ? this.expectedRate : undefined,
      distrusted: climate.distrusted,
      humidity: climate.humidity,
      contactOpen: climate.contactOpen,
      sensorLost: climate.sensorLost,
      batteryLow: climate.batteryLow,
      noSensor: this.lacks('thermometers'),
      noValve: this.lacks('actuators'),
      target: this.aim.target,
      reason: this.aim.reason,
      wanted: this.wanted,
      restraint: this.restraint,
      state: this.state,
      activeSeconds,
      estimated,
      opening,
      pause: this.guard.report(),
    };
  }

  private get isPaused(): boolean {
    return this.isHumid || this.aim.target === null || this.aim.reason === 'window';
  }

  private get active(): boolean | null {
    const { open } = this.flow;
    return open === false || this.supplied === false ? false : open && this.supplied;
  }

  private get estimated(): boolean {
    return this.flow.estimated && this.supplied !== false && this.active !== null;
  }

  /** A model that is not told what the valves do has nothing to go by. */
  private get expectedRate(): number | undefined {
    const { model } = this.memory.regulation;
    if (!model || this.active === null || this.lacks('actuators')) return undefined;
    return roundTo(expectedRate(model.course), 2);
  }

  private get state(): RoomSample['state'] {
    const { active } = this;
    if (active === null) return null;
    return active ? this.setup.plan.systemMode : 'idle';
  }

  private get restraint(): Restraint | undefined {
    if (this.active !== false || this.lacks('actuators')) return undefined;
    if (this.wanted) return this.flow.open ? 'boiler' : undefined;
    const tooWarm = (this.climate.temp ?? -Infinity) > (this.aim.target ?? Infinity);
    return this.isHumid && tooWarm ? 'humid' : (this.memory.regulation.easing ?? undefined);
  }

  private lacks(part: 'thermometers' | 'actuators'): true | undefined {
    return this.setup.fittings[part].length === 0 || undefined;
  }

  private plannedAt(now: number, turns: readonly Turn[]): Aim {
    const { room } = this.setup;
    const turn = turns.find(({ roomId }) => roomId === room.roomId);
    if (turn !== this.turn || now < this.planned.from || now >= this.planned.until) {
      this.planned = aimOf(room, turn, now);
      this.turn = turn;
    }
    return this.planned;
  }

  private guarded(aim: Aim, climate: RoomClimate, at: number, outdoor: number | null): Aim {
    const { plan, room } = this.setup;
    const { systemMode, outlook = [] } = plan;
    const { temp, measuredAt, heldFor, thermometer, offset, humidity, contactOpen } = climate;
    const { target, reason } = aim;
    this.guard.watch(
      { at, temp, measuredAt, heldFor, thermometer, offset, humidity, contactOpen, target, reason },
      room.window,
      systemMode,
      // Only in cooling does a sudden drop depend on it.
      systemMode === 'cooling' ? (outdoor ?? outsideAt(outlook, at)?.tempC ?? null) : null,
    );
    return this.guard.over(aim, room, systemMode);
  }

  private wouldSweat(houseHumidity: number | null): boolean {
    const { room, fittings } = this.setup;
    // A hygrometer that falls silent does not make the air drier.
    const isSilent =
      this.climate.humidity === null &&
      fittings.all.some(({ kind, abilities }) => !kind || abilities.includes('humidity'));
    if (isSilent && this.isHumid) return true;
    const humidity = this.climate.humidity ?? houseHumidity ?? 0;
    const limit = room.humidityLimit ?? DEFAULT_HUMIDITY_LIMIT;
    return this.isHumid ? humidity > limit - DRIER_BY : humidity >= limit;
  }
}
