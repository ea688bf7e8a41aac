// Rooms with known physics, for this folder's tests.
import type { ThermalModel } from '../contract';
import { DAY, HOUR, SECOND } from '../time';
import { THERMAL_STEP, type ThermalReading } from './model';
import { simulateRoom } from './simulate';

export const START = Date.parse('2027-01-04T00:00Z');

export const RADIATOR: ThermalModel = {
  systemMode: 'heating',
  power: 7,
  loss: 0.12,
  massCoupling: 1.5,
  massHours: 2,
  emitterCoupling: 0,
  emitterHours: 0.2,
  gains: [0.05, 0.1, 0.5, 0.2],
  state: { at: START, temp: 20, output: 0.3, emitterTemp: 20, massTemp: 20 },
  usableHours: 300,
  error: 0.1,
  good: true,
};

export const FLOOR: ThermalModel = {
  ...RADIATOR,
  power: 1.6,
  loss: 0.025,
  massCoupling: 0,
  emitterHours: 1.5,
  gains: [0.01, 0.02, 0.1, 0.04],
};

/** What the room's sensor records under a daily setback and changing weather. */
export function record(room: ThermalModel, days: number): ThermalReading[] {
  const { systemMode } = room;
  const [comfort, eco, usual] = systemMode === 'heating' ? [21, 17, 2] : [24, 27, 29];
  const outdoorAt = (at: number): number =>
    usual + 4 * Math.sin(at / DAY) + 2 * Math.sin(at / (5 * HOUR));
  const hours = Array.from({ length: days * 24 }, (_, hour) => START + hour * HOUR);
  const { temps, duty, end } = simulateRoom(room, {
    from: START,
    to: START + days * DAY,
    timeline: hours.map((at) => ({ at, target: at % DAY < 8 * HOUR ? eco : comfort })),
    outdoor: hours.map((at) => ({ at, tempC: outdoorAt(at) })),
  });
  return Array.from(temps, (temp, step) => {
    const at = START + step * THERMAL_STEP;
    const noise = 0.04 * Math.sin(step ** 2);
    return {
      at,
      temp: (temp + (temps[step + 1] ?? end.temp)) / 2 + noise,
      outdoor: outdoorAt(at),
      activeSeconds: ((duty[step] ?? 0) * THERMAL_STEP) / SECOND,
      systemMode,
      reason: 'comfort',
    };
  });
}
