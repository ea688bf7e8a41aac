import {
  wiredDeviceId,
  type ActiveState,
  type FoundDevice,
  type SystemMode,
  type WiredChannel,
} from '@roomtide/core/contract';
import type { Devices } from './devices';

/** What a channel last said. Times are by the clock handed to the station; null is "has none". */
export interface ChannelReading {
  online: boolean;
  batteryLow: boolean;
  /** 0–100. */
  signalPct: number;
  lastSeen: number | null;
  temp: number | null;
  measuredAt: number | null;
  humidity: number | null;
  contactOpen: boolean | null;
  /** A thermometer that has said nothing since the station started, and is not overdue yet. */
  asleep?: boolean;
}

export interface Demand {
  /** A valve or relay is open unless this is `idle`. */
  state: ActiveState;
  /** For a dial to show. Null is off. */
  target: number | null;
  systemMode: SystemMode;
}

export type ChannelEvent =
  | { type: 'contact'; channel: number }
  /** A person turned a dial. Never sent for a device's echo of a demand. */
  | { type: 'dial'; channel: number; target: number };

/** The sensors and valves of one house. */
export interface ChannelDevices {
  readonly channels: readonly WiredChannel[];
  read(channel: number): ChannelReading;
  /** For devices that are slow to speak after a start: this battery was low before it. */
  recallLowBattery?(channel: number): void;
  /** Called for every channel on every tick, also when nothing has changed. */
  drive(channel: number, demand: Demand): void;
  /** Returns the function that stops listening. */
  listen(listener: (event: ChannelEvent) => void): () => void;
}

export function wiringOf(found: readonly FoundDevice[]): WiredChannel[] {
  return found.flatMap(({ kind, wired }): WiredChannel[] => {
    const type =
      kind === 'relay' || kind === 'valve' ? 'actuator' : kind === 'thermostat' ? kind : 'sensor';
    return wired ? [{ number: wired.channel, room: wired.room, type }] : [];
  });
}

export function asDevices(given: Devices | ChannelDevices): Devices {
  if ('list' in given) return given;
  const found = given.channels.map(({ number, type, room }): FoundDevice => ({
    id: wiredDeviceId(number),
    name: `Channel ${number}`,
    vendor: null,
    model: null,
    unusableReason: null,
    kind: type === 'actuator' ? 'relay' : type,
    abilities: type === 'actuator' ? ['heat', 'cool'] : ['temperature', 'humidity'],
    wired: { channel: number, room, normallyOpen: false },
  }));
  const active = new Map<string, boolean>();
  let changed = (_deviceId: string): void => {};
  return {
    list: () => found,
    isListComplete: () => true,
    read: (id) => ({
      id,
      batteryPct: null,
      setpoint: null,
      active: active.get(id) ?? false,
      likelyActive: null,
      opening: null,
      unansweredSince: null,
      alarm: false,
      asleep: false,
      ...given.read(Number(id.split('-')[1])),
    }),
    recallLowBattery: (id) => given.recallLowBattery?.(Number(id.split('-')[1])),
    drive(demands) {
      const moved = given.channels.flatMap(({ number }) => {
        const id = wiredDeviceId(number);
        const { state = 'idle', target = null, systemMode = 'heating' } = demands.get(id) ?? {};
        given.drive(number, { state, target, systemMode });
        const was = active.get(id) ?? false;
        active.set(id, state !== 'idle');
        return was === active.get(id) ? [] : [id];
      });
      if (moved[0]) changed(moved[0]);
    },
    openNetwork: () => false,
    networkOpenUntil: () => null,
    remove: () => false,
    listen(listener) {
      changed = (deviceId) => listener({ type: 'change', deviceId });
      return given.listen((event) => {
        const deviceId = wiredDeviceId(event.channel);
        listener(event.type === 'dial' ? { ...event, deviceId } : { type: 'change', deviceId });
      });
    },
  };
}
