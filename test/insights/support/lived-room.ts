import { DAY, MINUTE, localMinutes } from '@roomtide/core/time';

export const ZONE = 'Europe/Berlin';
export const TODAY = '2027-01-13';
export const LAST_MIDNIGHT = Date.parse(`${TODAY}T00:00:00+01:00`);
/** What the room's emitter takes at full output. */
export const KILOWATTS = 8;

/** The degrees that full output holds, the free heat, and the hours in which the room cools. */
const ROOM = { reach: 50, free: 3, hours: 30 };

/**
 * The readings of a plain room, far quicker to live than a simulated house. Each has the `kwh` that
 * it truly took. Days count from today, and comfort is from 06:00 to 22:00.
 */
export function live({
  fromDay = -60,
  untilDay = 0,
  systemMode = 'heating',
  outdoorOn = () => 2,
  comfortOn = () => 21,
  eco = 17,
  storeHours = ROOM.hours,
  set = () => ({}),
} = {}) {
  const sign = systemMode === 'heating' ? 1 : -1;
  let temp = comfortOn(fromDay);
  return Array.from({ length: (untilDay - fromDay) * 288 }, (_, index) => {
    const at = LAST_MIDNIGHT + fromDay * DAY + index * 5 * MINUTE;
    const [day, hour] = [fromDay + Math.floor(index / 288), localMinutes(at, ZONE) / 60];
    const outdoor = outdoorOn(day) + 4 * Math.sin((day * Math.PI) / 7.5);
    const isComfort = hour >= 6 && hour < 22;
    const setting = {
      ...(isComfort
        ? { target: comfortOn(day), reason: 'comfort' }
        : { target: eco, reason: 'eco' }),
      ...set(day, hour),
    };
    const drift = (outdoor + ROOM.free - temp) / storeHours / 12;
    const rated = sign > 0 ? (45 - temp) / 24 : (temp - 16) / 9;
    const push = (sign * ROOM.reach * rated) / storeHours / 12;
    const open = Math.min(1, Math.max(0, (setting.target - temp - drift) / push));
    temp += drift + open * push;
    return {
      at,
      temp,
      outdoor,
      systemMode,
      humidity: 50,
      sun: null,
      activeSeconds: Math.round(300 * open),
      openSeconds: null,
      estimated: false,
      kwh: (KILOWATTS * open * rated) / 12,
      ...setting,
    };
  });
}

export function kwhOf(readings, fromDay = -Infinity, untilDay = Infinity) {
  const [from, until] = [fromDay, untilDay].map((day) => LAST_MIDNIGHT + day * DAY);
  return readings.reduce((sum, { at, kwh }) => (from <= at && at < until ? sum + kwh : sum), 0);
}

export function percentSaved(readings, baseline, fromDay?, untilDay?) {
  return 100 * (1 - kwhOf(readings, fromDay, untilDay) / kwhOf(baseline, fromDay, untilDay));
}
