import { roundTo } from '@roomtide/core/rounding';
import { measureHumidity, measureTemp, type Building, type BuiltRoom } from '../house';
import { SimulatedDevice, type SavedDevice } from './device';

export const HUMIDITY_STEP = 3;

const ROOM_SENSOR = { model: 'SNZB-02D', factory: { battery: 100 }, sleeps: true };
const OUTDOOR_SENSOR = { model: 'SNZB-02LD', factory: { battery: 100 }, sleeps: true };
const CONTACT = {
  model: 'SNZB-04P',
  factory: { battery: 100, battery_low: false, contact: true },
  sleeps: true,
};

export class RoomSensor extends SimulatedDevice {
  private readonly temp = this.gauge('temperature');
  private readonly humidity = this.gauge('humidity');

  constructor(
    saved: SavedDevice,
    building: Building,
    private readonly room: BuiltRoom,
  ) {
    super(saved, ROOM_SENSOR, building);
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

export class OutdoorSensor extends SimulatedDevice {
  private readonly temp = this.gauge('temperature');

  constructor(saved: SavedDevice, building: Building) {
    super(saved, OUTDOOR_SENSOR, building);
  }

  protected work(): void {
    const { temp, daylight } = this.building.outdoors;
    // Even a north wall is warmer than the air, the more so by day.
    this.measureTemp(this.temp, roundTo(temp + 0.2 + daylight / 200, 1), 0.5);
  }
}

export class Contact extends SimulatedDevice {
  constructor(
    saved: SavedDevice,
    building: Building,
    private readonly room: BuiltRoom,
  ) {
    super(saved, CONTACT, building);
  }

  protected work(): void {
    this.update('contact', this.room.activityAt(this.now).window === 'closed');
  }
}
