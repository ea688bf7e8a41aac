import { clamp, roundTo } from '@roomtide/core/rounding';
import { HOUR, MINUTE } from '@roomtide/core/time';
import { itemAt, type Building, type BuiltRoom } from '../house';
import type { Gauge, Payload, SavedDevice } from './device';
import { DialDevice } from './dial-device';
import type { Fitting } from './fittings';
import { VALVE_MODELS, type ValveModel } from './valve-models';

const PI = { band: 2, integralSeconds: 3600, leastMove: 0.05 };
const OFFSET = { limit: 4, timeout: 3 * HOUR };
const OWN_WINDOW = { drop: 1.5, trendSeconds: 600, pause: 30 * MINUTE };
const HEAD_STEP = 0.5;

/** A motorised head that regulates by itself, on a thermometer that the radiator warms. */
export class RadiatorValve extends DialDevice<ValveModel> {
  private readonly room: BuiltRoom;
  private readonly temp = this.gauge('local_temperature');
  private readonly openingGauge: Gauge | undefined;

  constructor(
    saved: SavedDevice,
    building: Building,
    readonly fitting: Extract<Fitting, { kind: 'valve' }>,
  ) {
    super(saved, VALVE_MODELS[fitting.make], building);
    this.room = itemAt(building.rooms, fitting.room);
    if (this.traits.opening) this.openingGauge = this.gauge(this.traits.opening);
  }

  /** Where its motor stands. The pin under it may be jammed. */
  get position(): number {
    return this.saved.memory.position ?? 0;
  }

  protected override obey(settings: Payload): void {
    const { roomSensor } = this.traits;
    const fed = roomSensor && settings[roomSensor.property];
    if (roomSensor && typeof fed === 'number') {
      const { memory } = this.saved;
      memory.fedTemp = fed / roomSensor.perDegree;
      // Danfoss takes −8000 for "no sensor", and Bosch 0.
      memory.fedAt = fed > 0 ? this.now : 0;
      memory.offset = clamp(memory.fedTemp - this.headTemp(), -OFFSET.limit, OFFSET.limit);
    }
    super.obey(settings);
  }

  protected work(seconds: number): void {
    const { memory, faults } = this.saved;
    if (faults.powerless) return;
    const head = this.headTemp();
    const fed = this.fedTemp();
    const isShut = this.is(this.traits.off) || this.noticesWindow(head, seconds);
    const shortfall = this.setpoint - (fed ?? head + this.offset());
    memory.position = isShut ? 0 : this.regulate(shortfall, seconds);
    if (this.fitting.emitter !== null) this.room.moveValve(this.fitting.emitter, memory.position);
    this.tell(this.traits.roomSensor?.offsets ? head : (fed ?? head));
  }

  private tell(temp: number): void {
    const { position, openingGauge, traits, saved } = this;
    this.measure(this.temp, roundTo(temp, 1), HEAD_STEP);
    if (openingGauge) {
      const atEnd = position === 0 || position === 1 || openingGauge.reported === 0;
      this.measure(openingGauge, Math.round(100 * position), atEnd ? 1 : 10);
    }
    if ('running_state' in saved.values)
      this.update('running_state', position > 0 ? 'heat' : 'idle');
    if ('valve_state' in saved.values) this.update('valve_state', position > 0 ? 'OPEN' : 'CLOSED');
    if (traits.alarm) this.update(traits.alarm[0], traits.alarm[saved.faults.alarm ? 1 : 2]);
  }

  private headTemp(): number {
    const { design, state } = this.room;
    const { emitter } = this.fitting;
    const { falseTemp } = this.saved.faults;
    const valve = emitter === null ? null : itemAt(design.parameters.emitters, emitter).valve;
    if (falseTemp !== null || emitter === null || !valve) return falseTemp ?? state.air;
    const { cold, hot } = valve.headError;
    return state.air + cold + (hot - cold) * Math.max(0, itemAt(state.outputs, emitter));
  }

  private wasFedWithin(span: number): boolean {
    const { fedAt } = this.saved.memory;
    return !!fedAt && this.now - fedAt <= span;
  }

  private fedTemp(): number | undefined {
    const { roomSensor } = this.traits;
    const isUsed = roomSensor && (!roomSensor.selected || this.is(roomSensor.selected));
    return isUsed && this.wasFedWithin(roomSensor.timeout) ? this.saved.memory.fedTemp : undefined;
  }

  private offset(): number {
    const applies = this.traits.roomSensor?.offsets && this.wasFedWithin(OFFSET.timeout);
    return applies ? (this.saved.memory.offset ?? 0) : 0;
  }

  private noticesWindow(head: number, seconds: number): boolean {
    const { memory } = this.saved;
    const trend = memory.trend ?? head;
    memory.trend = trend + ((head - trend) * seconds) / OWN_WINDOW.trendSeconds;
    if (!this.is(this.traits.ownWindowDetection)) return false;
    if (trend - head > OWN_WINDOW.drop) memory.pausedUntil = this.now + OWN_WINDOW.pause;
    return this.now < (memory.pausedUntil ?? 0);
  }

  private regulate(shortfall: number, seconds: number): number {
    const { memory, values } = this.saved;
    const { position } = this;
    const staysOpen = position > 0 && shortfall > 0;
    if (this.traits.control === 'onOff') {
      return +(staysOpen || shortfall >= -Number(values.temperature_accuracy) - 1e-6);
    }
    if (this.traits.control === 'quarters') return clamp(Math.floor(shortfall), +staysOpen, 4) / 4;

    const proportional = shortfall / PI.band;
    const integral = memory.integral ?? 0;
    const wanted = clamp(proportional + integral, 0, 1);
    if (wanted < 1)
      memory.integral = clamp(integral + (proportional * seconds) / PI.integralSeconds, 0, 1);
    const isWorthMoving =
      wanted === 0 || wanted === 1 || Math.abs(wanted - position) >= PI.leastMove;
    return isWorthMoving ? wanted : position;
  }
}
