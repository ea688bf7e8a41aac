import type { PlacedDevice } from '@roomtide/core/contract';
import type { Devices } from '@roomtide/station';
import type { BusListener } from '@roomtide/station/zigbee/bus';
import { createDriver } from '@roomtide/station/zigbee/driver';
import type { RecordedSample } from './recording';

const PUBLISHED = 1;

function listing(name: string): object {
  const exposes = ['temperature', 'humidity'].map((property) => ({
    type: 'numeric',
    name: property,
    property,
    access: PUBLISHED,
  }));
  return { ieee_address: name, friendly_name: name, type: 'EndDevice', definition: { exposes } };
}

/** A room's sensor and an outdoor one, which say to the station's real driver what was recorded. */
export class RecordedSensors {
  readonly layout: PlacedDevice[] = [
    { id: 'room', place: 1 },
    { id: 'outdoor', place: 'outdoor' },
  ];
  readonly driver: Devices;
  private listener: BusListener | undefined;

  constructor(public now: number) {
    this.driver = createDriver({
      bus: { publish: () => undefined, subscribe: (listener) => (this.listener = listener) },
      clock: { now: () => this.now },
      log: console,
    });
    this.listener?.connected(true);
    this.listener?.message('bridge/state', { state: 'online' }, true);
    this.listener?.message(
      'bridge/devices',
      this.layout.map(({ id }) => listing(id)),
      true,
    );
  }

  say({ temp, humidity, outdoor }: RecordedSample): void {
    this.listener?.message('room', { temperature: temp, humidity }, false);
    this.listener?.message('outdoor', { temperature: outdoor }, false);
  }
}
