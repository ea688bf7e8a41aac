import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFileStorage, createStation } from '@roomtide/station';
import { onTestFinished, vi } from 'vitest';

export const [DIAL, VALVE, CONTACT, SENSOR, SECOND_VALVE] = [1, 2, 3, 4, 5];

const FOUND = [
  [DIAL, 'thermostat', 1, ['temperature', 'humidity', 'heat']],
  [VALVE, 'relay', 1, ['heat', 'cool', 'activity']],
  [CONTACT, 'contact', 1, ['contact']],
  [SENSOR, 'sensor', 2, ['temperature', 'humidity']],
  [SECOND_VALVE, 'relay', 2, ['heat', 'cool', 'activity']],
].map(([channel, kind, room, abilities]) => ({
  id: String(channel),
  name: `Device ${channel}`,
  vendor: null,
  model: null,
  kind,
  unusableReason: null,
  abilities,
  wired: { channel, room, normallyOpen: false },
}));

/**
 * The real station on real files, in two rooms that stay at 18 °C: between eco and comfort, so a
 * valve shows which of the two is in force. Its clock is `clock` plus `clockError`.
 */
export async function buildHouse({ clock, clockError = 0, ...identity }) {
  const directory = await mkdtemp(join(tmpdir(), 'roomtide-station-'));
  const listeners = new Set();
  const now = () => clock.now() + house.clockError;
  const tell = (event) => listeners.forEach((listener) => listener(event));

  const isOn = (id) => (house.demands[id]?.state ?? 'idle') !== 'idle';

  const devices = {
    list: () => FOUND,
    isListComplete: () => true,
    read(id) {
      const { kind, abilities = [] } = FOUND.find((device) => device.id === id) ?? {};
      const measures = abilities.includes('temperature') && !house.asleep;
      return {
        id,
        online: !house.lost.includes(Number(id)),
        batteryPct: null,
        batteryLow: false,
        signalPct: 80,
        lastSeen: now(),
        temp: measures ? house.temp : null,
        measuredAt: measures ? now() : null,
        humidity: measures ? 45 : null,
        contactOpen: kind === 'contact' ? house.windowOpen : null,
        setpoint: null,
        active: kind === 'relay' ? isOn(id) : null,
        likelyActive: null,
        opening: null,
        unansweredSince: null,
        alarm: false,
        asleep: house.asleep,
      };
    },
    drive(demands) {
      const relays = () => [VALVE, SECOND_VALVE].map(isOn).join();
      const before = relays();
      house.demands = Object.fromEntries(demands);
      if (relays() !== before) tell({ type: 'change', deviceId: String(VALVE) });
    },
    networkOpenUntil: () => null,
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const house = {
    clockError,
    temp: 18,
    lost: [],
    asleep: false,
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
    turnDial: (target) => tell({ type: 'dial', deviceId: String(DIAL), target }),
    setWindow(open) {
      house.windowOpen = open;
      tell({ type: 'change', deviceId: String(CONTACT) });
    },
  };

  onTestFinished(async () => {
    await house.powerOff();
    await rm(directory, { recursive: true });
  });
  return house;
}
