import { LIMITS, type DeviceDemand, type SystemMode } from '@roomtide/core/contract';
import { FROST_FLOOR } from '@roomtide/core/schedule';
import { HOUR, MINUTE } from '@roomtide/core/time';
import { activityIn, type Activity } from './activity';
import type { Actuator, Doing, TempSource } from './actuator';
import { Dial } from './dial';
import type { Head } from './head';
import { Modes } from './modes';
import type { DeviceState } from './payloads';
import type { Assignment, ClimateProfile, Range } from './profile';
import { fit, numberWithin } from './range';
import { ShutCheck } from './shut-check';
import type { Unit } from './unit';

const USUAL_SILENCE = 30 * MINUTE;
/** One that cannot be asked is sent its setpoint again, which it may write to flash. */
const USUAL_SILENCE_UNASKED = 2 * HOUR;
/** After a command, time for a slow valve to act before it is asked, and then to answer. */
const CHECK_AFTER = 5 * MINUTE;
/** A target further than this beyond its range is kept by switching it off and on. */
const RANGE_TOLERANCE = 1;

const setpointIn = (value: unknown): number | null => numberWithin(value, 0, 100);

/** Whether even the end of its range would heat or cool more than the target asks. */
function isBeyond({ min, max }: Range, season: SystemMode, target: number | null): boolean {
  const surplus = season === 'heating' ? min - (target ?? FROST_FLOOR) : (target ?? Infinity) - max;
  return surplus > RANGE_TOLERANCE;
}

/** A radiator valve or a thermostat: it regulates by itself, toward a setpoint. */
export class Climate implements Actuator {
  private dial = new Dial(null);
  private modes: Modes;
  private readonly shutCheck: ShutCheck;
  private demand: DeviceDemand | null = null;
  /** The setpoint's property and the modes that go with it. */
  private using: { property: string; modes: readonly Assignment[] } | null = null;
  /** What a turn's value stands above the target that it means. Null where no turn counts. */
  private turnOffset: number | null = null;
  private hasLocked = false;
  private setpoint: number | null = null;
  private activity: Activity = { active: null, opening: null, alarm: false };
  private check: { at: number; askedAt: number | null } | null = null;

  constructor(
    private readonly profile: ClimateProfile,
    private readonly unit: Unit,
    private readonly head: Head,
  ) {
    this.modes = new Modes(unit);
    this.shutCheck = new ShutCheck(unit, profile.askableActivity, () => this.dial.setting.resend());
  }

  drive(demand: DeviceDemand, source: TempSource, now: number): void {
    this.demand = demand;
    this.apply(demand, source, now);
    this.watch(now);
    const shortfall = demand.state === 'idle' ? 0 : (this.shortfall(now) ?? 0);
    this.shutCheck.step(this.activity.active, shortfall, now);
  }

  release(now: number): void {
    if (!this.demand) return;
    const { systemMode } = this.demand;
    this.apply({ systemMode, target: null, state: 'idle', roomTemp: null }, 'none', now);
    this.turnOffset = null;
    if (!this.dial.setting.isSettled(now)) return;
    this.demand = null;
    this.using = null;
    this.dial = new Dial(null);
    this.modes = new Modes(this.unit);
  }

  stop(now: number): void {
    if (this.demand) this.apply({ ...this.demand, exercise: false }, 'none', now);
  }

  hear(state: DeviceState, now: number): number | null {
    const { profile, using, modes, turnOffset } = this;
    const range = using ?? (profile.seasons.heating ?? profile.seasons.cooling)?.setpoint;
    const value = setpointIn(range && state[range.property]);
    const isOwnWord = this.isOwnWord(value, now);
    this.setpoint = value ?? this.setpoint;
    this.activity = activityIn(state, profile);
    modes.hear(state, now);
    if (!using || value === null) return null;
    const counts = turnOffset !== null && !modes.areChanging(using.modes, now);
    const isTurn = this.dial.hear(value, counts, now);
    if (isOwnWord) this.dial.vouchFor(value, now);
    if (!isTurn || turnOffset === null) return null;
    this.head.turnedTo?.(value - turnOffset, now);
    return value - turnOffset;
  }

  reconnected(blamelessFrom: number): void {
    this.dial.reconnected(blamelessFrom);
    this.head.resend?.();
  }

  restarted(now: number): void {
    this.dial.restarted(now);
    this.modes.resend();
    this.head.resend?.();
  }

  doing(now: number): Doing {
    const { activity, setpoint } = this;
    const { active = null, opening = null } = this.shutCheck.isDisbelieved ? {} : activity;
    const shortfall = active === null ? this.shortfall(now) : null;
    return {
      active,
      likelyActive: shortfall === null ? null : shortfall > 0,
      opening,
      setpoint,
      alarm: activity.alarm,
      unansweredSince: this.dial.setting.unansweredSince(now),
    };
  }

  /** How far it takes itself to be short of its setpoint. */
  private shortfall(now: number): number | null {
    const { setpoint } = this;
    const felt = this.head.felt(now);
    if (setpoint === null || felt === null) return null;
    const cools = this.demand?.systemMode === 'cooling' && 'cooling' in this.profile.seasons;
    return cools ? felt - setpoint : setpoint - felt;
  }

  /** Whether the setpoint in the newest message is from the device, and no echo or repeat of one. */
  private isOwnWord(value: number | null, now: number): boolean {
    if (!this.profile.echoed) return value !== this.setpoint;
    const { setting } = this.dial;
    return setting.isJustMet(now) && this.unit.hasAnsweredAgain(setting.sentAt);
  }

  private apply(demand: DeviceDemand, source: TempSource, now: number): void {
    const { seasons, off } = this.profile;
    const { systemMode, state, exercise: exercised = false } = demand;
    // One that cannot serve this season is parked in the other.
    const serves = systemMode in seasons;
    const season = serves ? systemMode : systemMode === 'heating' ? 'cooling' : 'heating';
    const settings = seasons[season];
    if (!settings) return;
    const range = this.narrowed(settings.setpoint, season);
    const target = serves && !exercised ? demand.target : null;

    const rests = !exercised && (state === 'idle' || !serves) && isBeyond(range, season, target);
    this.use(range.property, off && rests ? [off] : settings.manual, now);
    this.lock(demand.childLock === true, now);
    const circumstances = {
      demand,
      source: serves ? source : 'none',
      activity: this.activity,
      now,
    };
    this.head.follow(circumstances, this.modes);

    const aim = target ?? (season === 'heating' && !exercised ? LIMITS.minTarget : range.max);
    const offset = target === null ? 0 : this.head.offsetFor(aim, range.step, circumstances);
    const value = fit(aim + offset, range);
    this.turnOffset = !serves || exercised ? null : offset && value - aim;
    if (!this.dial.want(value, now)) return;
    this.check = { at: now + CHECK_AFTER, askedAt: null };
    this.unit.set({ [range.property]: value }, now);
    if (this.profile.gettable && this.dial.setting.isRepeat) this.unit.ask(range.property, now);
  }

  private use(property: string, modes: readonly Assignment[], now: number): void {
    if (property !== this.using?.property) {
      this.dial = new Dial(setpointIn(this.unit.state?.[property]));
    }
    this.using = { property, modes };
    for (const mode of modes) this.modes.keep(mode, now);
  }

  /** A lock that someone has set on the device itself is theirs to lift. */
  private lock(locked: boolean, now: number): void {
    const { childLock } = this.profile;
    if (!childLock || !(locked || this.hasLocked)) return;
    const assignment = [childLock.property, locked ? childLock.on : childLock.off] as const;
    this.modes.keep(assignment, now);
    this.hasLocked = locked || this.unit.state?.[childLock.property] !== childLock.off;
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
