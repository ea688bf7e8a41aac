import type { HomeDevice, Setup } from '@roomtide/core/contract';
import { proposeSorting } from '@roomtide/core/layout';
import { toIso } from '@roomtide/core/time';
import { aHome, NOW } from './fixtures';

/** Its id is its name without spaces. */
export function aDevice(kind, name, { status = {}, ...more } = {}): HomeDevice {
  const measures = kind === 'valve' || kind === 'sensor';
  return {
    id: name.replaceAll(' ', '-'),
    name,
    kind,
    vendor: 'Aqara',
    model: 'E1',
    unusableReason: null,
    abilities: measures ? ['temperature'] : [],
    channel: null,
    roomId: null,
    role: null,
    membership: 'joined',
    offset: 0,
    normallyOpen: false,
    dialOnly: false,
    status: {
      online: true,
      batteryPct: null,
      batteryLow: false,
      signalPct: 80,
      lastSeen: toIso(NOW),
      temp: measures ? 19 : null,
      humidity: null,
      setpoint: kind === 'valve' ? 20 : null,
      contactOpen: null,
      active: false,
      ...status,
    },
    ...more,
  };
}

export function aSetup({ devices = [], rooms = [], ...more }: Partial<Setup> = {}): Setup {
  return {
    ...aHome(),
    homeId: aHome().id,
    networkListed: true,
    pairing: null,
    relayTest: null,
    newRoomSchedule: 'Everyday',
    devices,
    rooms: rooms.map((room) => ({ emitter: null, ...room })),
    proposal: proposeSorting(devices, rooms),
    ...more,
  };
}
