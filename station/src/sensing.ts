import type { ChannelStatus, ChannelType, RoomSample } from '@roomtide/core/contract';
import { roundTo } from '@roomtide/core/rounding';
import type { ChannelReading, ChannelDevices } from './channel-devices';
import { shiftInstant } from './station-time';

/** A valve's own thermometer sits on the radiator, so it is the last resort. */
const TRUST: readonly ChannelType[] = ['sensor', 'thermostat', 'actuator'];

export interface Sensed extends ChannelReading {
  number: number;
  type: ChannelType;
}

type Climate = Omit<
  RoomSample,
  'roomId' | 'target' | 'reason' | 'state' | 'activeSeconds' | 'estimated'
>;

function hundredths(value: number | null | undefined): number | null {
  return typeof value === 'number' ? roundTo(value, 2) : null;
}

/** Reads every channel, with its times moved by the clock's correction. */
export function senseChannels(devices: ChannelDevices, clockOffset: number): Sensed[] {
  return devices.channels.map(({ number, type }) => {
    const reading = devices.read(number);
    return {
      ...reading,
      number,
      type,
      lastSeen: shiftInstant(reading.lastSeen, clockOffset),
      measuredAt: shiftInstant(reading.measuredAt, clockOffset),
    };
  });
}

export function statusOf(channel: Sensed): ChannelStatus {
  const { number, online, batteryLow, signalPct, lastSeen } = channel;
  return { number, online, batteryLow, signalPct: Math.round(signalPct), lastSeen };
}

/** What the channels of one room say together. A lost room is back only once it has a temperature. */
export function climateOf(channels: Sensed[], wasLost: boolean): Climate {
  const working = channels
    .filter(({ online }) => online)
    .sort((a, b) => TRUST.indexOf(a.type) - TRUST.indexOf(b.type) || a.number - b.number);
  const thermometer = working.find(({ temp }) => temp !== null);
  const contacts = working.flatMap(({ contactOpen }) => contactOpen ?? []);
  return {
    temp: hundredths(thermometer?.temp),
    measuredAt: thermometer?.measuredAt ?? null,
    humidity: hundredths(working.find(({ humidity }) => humidity !== null)?.humidity),
    contactOpen: contacts.length > 0 ? contacts.includes(true) : null,
    sensorLost: !thermometer && (wasLost || !working.some(({ asleep }) => asleep)),
    batteryLow: channels.some(({ batteryLow }) => batteryLow),
  };
}
