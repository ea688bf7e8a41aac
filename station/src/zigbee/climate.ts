import { LIMITS, type DeviceDemand, type SystemMode } from '@roomtide/core/contract';
import { FROST_FLOOR } from '@roomtide/core/schedule';
import { HOUR, MINUTE } from '@roomtide/core/time';
import { activityIn, type Activity } from './activity';
import type { Actuator, Doing, TempSource } from './actuator';
import { Dial } from './dial';
import { Modes } from './modes';
import type { DeviceState } from './payloads';
import type { Assignment, ClimateProfile, Range } from './profile';
import { fit, numberWithin } from './range';
import { RoomInput } from './room-input';
import { Shift } from './shift';
import type { Thermometer } from './thermometer';
import type { Unit } from './unit';

const USUAL_SILENCE = 30 * MINUTE;
/** One that cannot be asked is sent its setpoint again, which it may write to flash. */
const USUAL_SILENCE_UNASKED = 2 * HOUR;
/** After a command, time for a slow valve to act before it is asked, and then to answer. */
const CHECK_AFTER = 5 * MINUTE;
/** A target further than this beyond its range is kept by switching it off and on. */
const RANGE_TOLERANCE = 1;

/** A radiator valve or a thermostat: it regulates by itself, toward a setpoint. */
export class Climate implements Actuator {
  private dial = new Dial();
  private modes: Modes;
  private shift: Shift | null = null;
  private readonly roomInput: RoomInput | null;
  private demand: DeviceDemand | null = null;
  /** The setpoint's property and the modes that go with it. */
  private using: { property: string; modes: readonly Assignment[] } | null = null;
  /** What a turn's value stands above the target that it means. Null where no turn counts. */
  private turnOffset: number | null = null;
  private setpoint: number | null = null;
  private activity: Activity = { active: null, opening: null, alarm: false };
  private check: { at: number; askedAt: number | null } | null = null;

  constructor(
    private readonly profile: ClimateProfile,
    private readonly unit: Unit,
    /** A valve's. A wall thermostat is not corrected, since people read the target off it. */
    private readonly head: Thermometer | null,
  ) {
    this.modes = new Modes(unit);
    this.roomInput = head && profile.roomInput ? new RoomInput(profile.roomInput, unit) : null;
  }

  drive(demand: DeviceDemand, source: TempSource, now: number): void {
    this.demand = demand;
    this.apply(demand, source, now);
    this.watch(now);
  }

  release(now: number): void {
    if (!this.demand) return;
    const { systemMode, childLock } = this.demand;
    const shut = { systemMode, target: null, state: 'idle', roomTemp: null } as const;
    this.apply({ ...shut, childLock: childLock ? false : undefined }, 'none', now);
    this.turnOffset = null;
    if (!this.dial.setting.isSettled(now)) return;
    this.demand = null;
    this.using = null;
    this.dial = new Dial();
    this.modes = new Modes(this.unit);
  }

  stop(now: number): void {
    if (this.demand) this.apply({ ...this.demand, exercise: false }, 'none', now);
  }

  hear(state: DeviceState, now: number): number | null {
    const { profile, using, modes, turnOffset } = this;
    const range = using ?? (profile.seasons.heating ?? profile.seasons.cooling)?.setpoint;
    const value = numberWithin(range && state[range.property], 0, 100);
    this.setpoint = value ?? this.setpoint;
    this.activity = activityIn(state, profile);
    modes.hear(state, now);
    if (!using || value === null) return null;
    const counts = turnOffset !== null && !modes.areChanging(using.modes, now);
    if (!this.dial.hear(value, counts, now) || turnOffset === null) return null;
    this.shift?.holdAt(value - turnOffset, now);
    return value - turnOffset;
  }

  reconnected(blamelessFrom: number): void {
    this.dial.setting.resend(blamelessFrom);
    this.roomInput?.resend();
  }

  restarted(now: number): void {
    this.dial.restarted(now);
    this.modes.resend();
    this.roomInput?.resend();
  }

  doing(now: number): Doing {
    const { active, opening, alarm } = this.activity;
    const { setpoint } = this;
    const felt = active === null ? (this.roomInput?.temp ?? this.head?.temp(now) ?? null) : null;
    return {
      active,
      likelyActive: felt === null || setpoint === null ? null : felt < setpoint,
      opening,
      setpoint,
      alarm,
      unansweredSince: this.dial.setting.unansweredSince(now),
    };
  }

  private apply(demand: DeviceDemand, source: TempSource, now: number): void {
    const { seasons, off, childLock } = this.profile;
    const { systemMode, state, roomTemp } = demand;
    const inSeason = systemMode in seasons;
    const season = inSeason ? systemMode : systemMode === 'heating' ? 'cooling' : 'heating';
    const settings = seasons[season];
    if (!settings) return;
    const range = this.narrowed(settings.setpoint, season);
    const exercised = demand.exercise === true && this.head !== null;
    const target = inSeason && !exercised ? demand.target : null;

    const offset = target === null ? 0 : this.offsetFor({ ...demand, target }, source, range, now);
    const idleValue = season === 'heating' && !exercised ? LIMITS.minTarget : range.max;
    const value = fit(target === null ? idleValue : target + offset, range);
    const surplus =
      season === 'heating' ? range.min - (target ?? FROST_FLOOR) : (target ?? Infinity) - range.max;
    const switchedOff = off && surplus > RANGE_TOLERANCE && (state === 'idle' || !inSeason);
    const modes = switchedOff && !exercised ? [off] : settings.manual;

    if (range.property !== this.using?.property) this.dial = new Dial();
    this.using = { property: range.property, modes };
    this.turnOffset = !inSeason || exercised ? null : offset && value - (target ?? value);
    this.dial.shown ??= numberWithin(this.unit.state?.[range.property], 0, 100);
    const isDue = this.dial.want(value, now);

    for (const mode of modes) this.modes.keep(mode, now);
    if (childLock && demand.childLock !== undefined) {
      this.modes.keep([childLock.property, demand.childLock ? childLock.on : childLock.off], now);
    }
    const fed = source === 'room' && inSeason ? roomTemp : null;
    if (this.head) this.head.isFed = fed !== null;
    this.roomInput?.feed(fed, this.modes, now);
    if (!isDue) return;
    this.check = { at: now + CHECK_AFTER, askedAt: null };
    this.unit.set({ [range.property]: value }, now);
    if (this.profile.gettable && this.dial.setting.isRepeat) this.unit.ask(range.property, now);
  }

  /** What has to be added to the target for the room to reach it. */
  private offsetFor(
    { target, state, roomTemp: room }: DeviceDemand & { target: number },
    source: TempSource,
    { step }: Range,
    now: number,
  ): number {
    const head = this.head?.temp(now) ?? null;
    if (source !== 'room' || this.roomInput) this.shift = null;
    else this.shift ??= new Shift();
    if (room === null || head === null) return this.shift?.degrees ?? 0;
    // The two then differ by the offset that the installer has given its thermometer.
    if (source === 'itself') return Math.round((head - room) * 10) / 10;
    this.shift?.update({ target, state, room, head, step }, now);
    return this.shift?.degrees ?? 0;
  }

  private narrowed(range: Range, season: SystemMode): Range {
    if (season === 'cooling') return range;
    const { lowerLimit = '', upperLimit = '' } = this.profile;
    const { state } = this.unit;
    const min = numberWithin(state?.[lowerLimit], range.min, range.max) ?? range.min;
    const max = numberWithin(state?.[upperLimit], range.min, range.max) ?? range.max;
    return min < max ? { ...range, min, max } : range;
  }

  /** Finds out whether it has really taken the setpoint, and whether it is still there. */
  private watch(now: number): void {
    const { unit, dial, check, using } = this;
    const { wanted } = dial.setting;
    if (!using || wanted === null || !dial.setting.isSettled(now)) return;
    const { gettable } = this.profile;
    if (!gettable || !check || now < check.at) {
      unit.probe(
        [using.property, wanted],
        gettable,
        gettable ? USUAL_SILENCE : USUAL_SILENCE_UNASKED,
        now,
      );
    } else if (check.askedAt === null) {
      this.check = { at: now + CHECK_AFTER, askedAt: now };
      unit.ask(using.property, now);
    } else {
      if (unit.silence(now) <= now - check.askedAt) dial.confirm();
      this.check = null;
    }
  }
}
