import type { SystemMode } from '@roomtide/core/contract';
import { findFeature, isSettable, valueFor, type Feature, type Value } from './exposes';
import type { Assignment } from './profile';
import type { Quirk } from './quirks';

/** Each of these, when on, overrules or changes the setpoint. */
const OVERRULING = [
  'window_detection',
  'window_check',
  'window_open_check',
  'window_open_detection',
  'window_open_feature',
  'open_window',
  'open_window_detect',
  'away_mode',
  'leave_home',
  'temporary_leaving',
  'vacation_mode',
  'eco',
  'eco_mode',
  'summer_mode',
  'heating_stop',
  'schedule',
  'schedule_mode',
];

/** What makers call the choice between a schedule and a setpoint. */
const PROGRAMS = [
  'preset',
  'mode',
  'mode_state',
  'work_mode',
  'zone_mode',
  'operating_mode',
  'thermostat_mode',
  'programming_operation_mode',
];

/** Other frost protections only add heat when it is needed, and stay on. */
const OVERRULING_FROST = /kept at 8|heating at the minimum/;

type Rule = [key: string, words: string[]];

/** Modes come last, since some converters choose a mode when one of the others is switched off. */
function rulesFor(season: SystemMode, frost: Feature | undefined): Rule[] {
  const frostMode = frost && OVERRULING_FROST.test(frost.description) ? ['frost_protection'] : [];
  const word = season === 'heating' ? 'heat' : 'cool';
  return [
    ['state', ['on']],
    // A Danfoss that was left in its summer rest does not move its motor.
    ['heat_available', ['true']],
    ...[...OVERRULING, ...frostMode].map((key): Rule => [key, ['off', 'false']]),
    ['heating_cooling_mode', [word]],
    ['run_mode', [`${word}_mode`]],
    ['system_mode', [word, 'manual', 'auto']],
    ...PROGRAMS.map((key): Rule => [key, ['manual', 'hold', 'setpoint']]),
    ['manual_mode', ['manual', 'on']],
    ['temperature_setpoint_hold', ['true']],
  ];
}

/** What switches a valve or thermostat on, and its own schedule and window detection off. */
export function manualMode(features: Feature[], season: SystemMode, quirk: Quirk): Assignment[] {
  const settable = (key: string): Feature | undefined => findFeature(features, [key], isSettable);
  const usual = rulesFor(season, settable('frost_protection')).map(
    ([key, words]): [string, Value | undefined] => {
      const feature = settable(key);
      return [key, feature && valueFor(feature, words)];
    },
  );
  return Object.entries({ ...Object.fromEntries(usual), ...quirk.manual }).flatMap(
    ([key, value]): Assignment[] => {
      const feature = settable(key);
      return feature && value !== undefined && value !== null ? [[feature.property, value]] : [];
    },
  );
}
