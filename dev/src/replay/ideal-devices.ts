import type {
  DeviceDemand,
  DeviceReading,
  FoundDevice,
  PlacedDevice,
} from '@roomtide/core/contract';
import type { DeviceEvent } from '@roomtide/station';
import { NOTHING_HEARD } from '@roomtide/station/zigbee/driver';

function found(
  id: string,
  kind: FoundDevice['kind'],
  abilities: FoundDevice['abilities'],
): FoundDevice {
  return {
    id,
    name: id,
    vendor: null,
    model: null,
    kind,
    unusableReason: null,
    abilities,
    wired: null,
  };
}

function silent({ id, kind }: FoundDevice): DeviceReading {
  return {
    ...NOTHING_HEARD,
    id,
    online: true,
    asleep: false,
    active: kind === 'relay' ? false : null,
  };
}

/** An outdoor sensor, and for each room a sensor and a relay that obeys at once. */
export class IdealDevices {
  readonly layout: PlacedDevice[] = [{ id: 'outdoor', place: 'outdoor' }];
  private readonly found = [found('outdoor', 'sensor', ['temperature'])];
  private readonly readings: Map<string, DeviceReading>;
  private listener: ((event: DeviceEvent) => void) | undefined;

  constructor(readonly channels: number[]) {
    for (const place of channels) {
      const pair = [
        found(`sensor-${place}`, 'sensor', ['temperature']),
        found(`relay-${place}`, 'relay', ['heat', 'activity']),
      ];
      this.found.push(...pair);
      this.layout.push(...pair.map(({ id }) => ({ id, place })));
    }
    this.readings = new Map(this.found.map((device) => [device.id, silent(device)]));
  }

  get open(): boolean[] {
    return this.channels.map((channel) => this.read(`relay-${channel}`).active === true);
  }

  measure(at: number, temps: number[], outdoor: number): void {
    this.say('outdoor', outdoor, at);
    temps.forEach((temp, index) => this.say(`sensor-${index + 1}`, temp, at));
  }

  list(): readonly FoundDevice[] {
    return this.found;
  }

  read(deviceId: string): DeviceReading {
    const reading = this.readings.get(deviceId);
    if (!reading) throw new Error(`there is no ${deviceId}`);
    return reading;
  }

  drive(demands: ReadonlyMap<string, DeviceDemand>): void {
    for (const [deviceId, { state, exercise }] of demands) {
      const reading = this.read(deviceId);
      const active = state !== 'idle' || exercise === true;
      if (active === reading.active) continue;
      reading.active = active;
      this.listener?.({ type: 'change', deviceId });
    }
  }

  listen(listener: (event: DeviceEvent) => void): () => void {
    this.listener = listener;
    return () => (this.listener = undefined);
  }

  private say(deviceId: string, temp: number, at: number): void {
    const reading = this.read(deviceId);
    if (temp !== reading.temp) Object.assign(reading, { temp, measuredAt: at });
    reading.lastSeen = at;
  }
}
