import { LIMITS, type SystemMode } from '@roomtide/core/contract';
import {
  findFeature,
  isGettable,
  isSettable,
  keyOf,
  valueFor,
  type Feature,
  type Value,
} from './exposes';
import { manualMode } from './manual-mode';
import type { Assignment, ClimateProfile, Range, RoomInputProfile, Toggle } from './profile';
import type { Quirk } from './quirks';

const HEATING_SETPOINTS = ['occupied_heating_setpoint', 'current_heating_setpoint'];
/** One that can neither go this low nor be switched off would heat an empty house. */
const HIGHEST_SETBACK = 16;
const ACTIVITIES = ['running_state', 'valve_state', 'valve_status', 'heating_demand'];
const DANFOSS_INPUT = 'external_measured_room_sensor';
const ROOM_INPUTS = [
  DANFOSS_INPUT,
  'external_temperature_input',
  'external_temperature',
  'remote_temperature',
];
const ROOM_INPUT_SOURCES = [
  'temperature_sensor_select',
  'sensor',
  'sensor_source',
  'radiator_covered',
];

function toggle(feature: Feature | undefined, on: string[], off: string[]): Toggle | undefined {
  if (!feature) return undefined;
  const [yes, no] = [valueFor(feature, on), valueFor(feature, off)];
  if (yes === undefined || no === undefined) return undefined;
  return { property: feature.property, on: yes, off: no };
}

function rangeOf(feature: Feature, finestStep: number): Range {
  return {
    property: feature.property,
    min: feature.value_min ?? LIMITS.minTarget,
    max: feature.value_max ?? LIMITS.maxTarget,
    step: Math.max(feature.value_step ?? 0, finestStep),
  };
}

function roomInputOf(features: Feature[]): RoomInputProfile | undefined {
  const input = findFeature(features, ROOM_INPUTS, isSettable);
  if (!input) return undefined;
  const chooser = findFeature(features, ROOM_INPUT_SOURCES, isSettable);
  const source = toggle(chooser, ['external', 'true'], ['internal', 'false']);
  return keyOf(input) === DANFOSS_INPUT
    ? { ...rangeOf(input, 10), source, scale: 100, none: -8000, isMirrored: false }
    : { ...rangeOf(input, 0.1), source, scale: 1, isMirrored: true };
}

function offSwitchOf(features: Feature[]): Assignment | undefined {
  const offIn = (feature: Feature): Value | undefined => valueFor(feature, ['off']);
  const keys = ['system_mode', 'state', 'preset'];
  const feature = findFeature(features, keys, (it) => isSettable(it) && offIn(it) !== undefined);
  return feature && [feature.property, offIn(feature) ?? 'off'];
}

/** How to drive the valve or thermostat with these features. Null if no setpoint controls it. */
export function climateProfile(
  features: Feature[],
  isValve: boolean,
  quirk: Quirk,
): ClimateProfile | null {
  const settable = (...keys: string[]): Feature | undefined =>
    findFeature(features, keys, isSettable);
  const published = (...keys: string[]): string | undefined =>
    findFeature(features, keys)?.property;
  const mode = settable('system_mode');
  const hasMode = (word: string): boolean => mode?.values.includes(word) ?? false;
  const common = settable(...HEATING_SETPOINTS);
  const cooling = settable('occupied_cooling_setpoint') ?? (hasMode('cool') ? common : undefined);
  const setpoints: [SystemMode, Feature | undefined][] = [
    ['heating', hasMode('cool') && !hasMode('heat') ? undefined : common],
    // A radiator cannot cool: it would sweat.
    ['cooling', isValve ? undefined : cooling],
  ];

  const seasons: ClimateProfile['seasons'] = {};
  for (const [season, feature] of setpoints) {
    if (!feature) continue;
    // Converters round to half degrees, whatever finer step they expose.
    const setpoint = rangeOf(feature, LIMITS.targetStep);
    seasons[season] = { setpoint, manual: manualMode(features, season, quirk) };
  }
  const anySetpoint = common ?? cooling;
  const off = offSwitchOf(features);
  const neverRests = !off && (seasons.heating?.setpoint.min ?? 0) > HIGHEST_SETBACK;
  if (!anySetpoint || neverRests) return null;

  const gettable = quirk.gettable ?? isGettable(anySetpoint);
  const activity = findFeature(features, ACTIVITIES);
  return {
    seasons,
    gettable,
    echoed: quirk.echoed ?? true,
    off,
    lowerLimit: published('min_heat_setpoint_limit', 'min_temperature'),
    upperLimit: published('max_heat_setpoint_limit', 'max_temperature'),
    roomInput: isValve ? roomInputOf(features) : undefined,
    activity: activity?.property,
    askableActivity: gettable && activity && isGettable(activity) ? activity.property : undefined,
    // In cooling, a heating demand of 0 says nothing.
    opening: seasons.cooling ? undefined : published('position', 'pi_heating_demand'),
    alarm: published('valve_alarm', 'alarm_switch', 'valve_adapt_status', 'error_code'),
    childLock: toggle(
      settable('child_lock', 'keypad_lockout'),
      ['lock', 'locked', 'lock1', 'level_1', 'on', 'true'],
      ['unlock', 'unlocked', 'no_lockout', 'off', 'false'],
    ),
  };
}
