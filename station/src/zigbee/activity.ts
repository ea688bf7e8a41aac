import type { DeviceState } from './payloads';
import type { ClimateProfile } from './profile';
import { numberWithin } from './range';

const ACTIVE = /^(heat|cool|open|on)$/i;
const RESTING = /^(idle|fan_only|closed?|off)$/i;
const ALARMS: unknown[] = [true, 'ON', 'error', 'motor_error', 'motor_timeout'];

export interface Activity {
  active: boolean | null;
  opening: number | null;
  alarm: boolean;
}

/** What a valve or thermostat says that it is doing. */
export function activityIn(state: DeviceState, profile: ClimateProfile): Activity {
  const percent = numberWithin(profile.opening && state[profile.opening], 0, 100);
  const said = profile.activity && state[profile.activity];
  const word = typeof said === 'string' ? said : '';
  const byOpening = percent === null ? null : percent > 0;
  return {
    active: ACTIVE.test(word) || (RESTING.test(word) ? false : byOpening),
    opening: percent === null ? null : percent / 100,
    alarm: ALARMS.includes(profile.alarm && state[profile.alarm]),
  };
}
