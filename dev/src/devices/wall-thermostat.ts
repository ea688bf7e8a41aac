import { measureHumidity, measureTemp, type Building, type BuiltRoom } from '../house';
import type { SavedDevice } from './device';
import { DialDevice, type DialModel } from './dial-device';
import { HUMIDITY_STEP } from './sensors';

const BOSCH: DialModel = {
  model: 'BTH-RM',
  setpoint: 'occupied_heating_setpoint',
  dial: { min: 5, max: 30, step: 0.5 },
  ownSchedule: ['operating_mode', 'schedule'],
  childLock: ['child_lock', 'LOCK'],
  factory: {
    occupied_heating_setpoint: 20,
    occupied_cooling_setpoint: 23,
    system_mode: 'heat',
    operating_mode: 'manual',
    running_state: 'idle',
    setpoint_change_source: 'externally',
    child_lock: 'UNLOCK',
    window_detection: 'OFF',
    boost_heating: 'OFF',
    battery: 100,
    battery_low: false,
  },
};

/** A thermometer and a dial, on batteries. It switches nothing itself. */
export class WallThermostat extends DialDevice {
  private readonly temp = this.gauge('local_temperature');
  private readonly humidity = this.gauge('humidity');

  constructor(
    saved: SavedDevice,
    building: Building,
    private readonly room: BuiltRoom,
  ) {
    super(saved, BOSCH, building);
  }

  protected override get setpointProperty(): string {
    return this.is(['system_mode', 'cool']) ? 'occupied_cooling_setpoint' : BOSCH.setpoint;
  }

  protected work(): void {
    const { design, state } = this.room;
    this.measureTemp(
      this.temp,
      measureTemp(design.parameters, state, this.seed, this.now),
      design.sensorStep,
    );
    this.measure(this.humidity, measureHumidity(state), HUMIDITY_STEP);
  }
}
