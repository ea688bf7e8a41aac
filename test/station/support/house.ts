import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFileStorage, createStation } from '@roomtide/station';
import { onTestFinished, vi } from 'vitest';

export const [DIAL, VALVE, CONTACT, SENSOR, SECOND_VALVE] = [1, 2, 3, 4, 5];

const CHANNELS = [
  { number: DIAL, type: 'thermostat', room: 1 },
  { number: VALVE, type: 'actuator', room: 1 },
  { number: CONTACT, type: 'sensor', room: 1 },
  { number: SENSOR, type: 'sensor', room: 2 },
  { number: SECOND_VALVE, type: 'actuator', room: 2 },
];

/**
 * The real station on real files, in two rooms that stay at 18 °C: between eco and comfort, so a
 * valve shows which of the two is in force. Its clock is `clock` plus `clockError`.
 */
export async function buildHouse({ clock, clockError = 0, ...identity }) {
  const directory = await mkdtemp(join(tmpdir(), 'roomtide-station-'));
  const listeners = new Set();
  const now = () => clock.now() + house.clockError;
  const tell = (event) => listeners.forEach((listener) => listener(event));

  const devices = {
    channels: CHANNELS,
    read(number) {
      const measures = number === DIAL || number === SENSOR;
      return {
        online: !house.lost.includes(number),
        batteryLow: false,
        signalPct: 80,
        lastSeen: now(),
        temp: measures ? 18 : null,
        measuredAt: measures ? now() : null,
        humidity: measures ? 45 : null,
        contactOpen: number === CONTACT ? house.windowOpen : null,
      };
    },
    drive: (number, demand) => void (house.demands[number] = demand),
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const house = {
    clockError,
    lost: [],
    windowOpen: false,
    demands: {},
    station: null,
    storage: await createFileStorage(directory),
    log: { info: vi.fn(), warn: vi.fn(), error: vi.fn() },
    async powerOn({ offline = false } = {}) {
      const { storage, log } = house;
      house.station = await createStation({ devices, clock: { now }, storage, log, ...identity });
      if (offline) house.station.disconnect();
      await house.station.drained();
    },
    powerOff: () => house.station?.stop(),
    turnDial: (target) => tell({ type: 'dial', channel: DIAL, target }),
    setWindow(open) {
      house.windowOpen = open;
      tell({ type: 'contact', channel: CONTACT });
    },
  };

  onTestFinished(async () => {
    await house.powerOff();
    await rm(directory, { recursive: true });
  });
  return house;
}
