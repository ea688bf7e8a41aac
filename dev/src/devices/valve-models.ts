import { HOUR, MINUTE } from '@roomtide/core/time';
import type { ValveMake } from '../house';
import type { Value } from './device';
import type { DialModel, Setting } from './dial-device';

/** Properties and time-outs are the definitions'. How each make regulates is our own model of it. */
export interface ValveModel extends DialModel {
  /** `onOff` is open or shut, `quarters` opens a quarter for each degree, `smooth` is a PI loop. */
  control: 'onOff' | 'quarters' | 'smooth';
  off?: Setting;
  /** It shuts for half an hour when its head cools quickly. */
  ownWindowDetection?: Setting;
  /** The property that says how far it is open, in percent. */
  opening?: string;
  alarm?: [property: string, raised: Value, clear: Value];
  roomSensor?: {
    property: string;
    perDegree: number;
    /** After this it goes back to its head. */
    timeout: number;
    /** Without this it ignores the input, or if it `offsets` only corrects its head by it. */
    selected?: Setting;
    offsets?: boolean;
  };
}

const COMMON = {
  setpoint: 'occupied_heating_setpoint',
  dial: { min: 5, max: 30, step: 0.5 },
  childLock: ['child_lock', 'LOCK'] as Setting,
};
const AS_NEW = { occupied_heating_setpoint: 20, battery: 100 };

export const VALVE_MODELS: Record<ValveMake, ValveModel> = {
  danfoss: {
    ...COMMON,
    model: '014G2461',
    control: 'smooth',
    opening: 'pi_heating_demand',
    childLock: ['keypad_lockout', 'lock'],
    ownSchedule: ['programming_operation_mode', 'schedule'],
    ownWindowDetection: ['window_open_feature', true],
    roomSensor: {
      property: 'external_measured_room_sensor',
      perDegree: 100,
      timeout: 35 * MINUTE,
      selected: ['radiator_covered', true],
      offsets: true,
    },
    factory: {
      ...AS_NEW,
      system_mode: 'heat',
      programming_operation_mode: 'setpoint',
      running_state: 'idle',
      setpoint_change_source: 'externally',
      keypad_lockout: 'unlock',
      window_open_feature: true,
      radiator_covered: false,
      external_measured_room_sensor: -8000,
    },
  },
  sonoff: {
    ...COMMON,
    model: 'TRVZB',
    control: 'onOff',
    off: ['system_mode', 'off'],
    ownSchedule: ['system_mode', 'auto'],
    ownWindowDetection: ['open_window', 'ON'],
    roomSensor: {
      property: 'external_temperature_input',
      perDegree: 1,
      timeout: 2 * HOUR,
      selected: ['temperature_sensor_select', 'external'],
    },
    factory: {
      ...AS_NEW,
      system_mode: 'auto',
      running_state: 'idle',
      child_lock: 'UNLOCK',
      open_window: 'ON',
      temperature_sensor_select: 'internal',
      temperature_accuracy: -1,
    },
  },
  aqara: {
    ...COMMON,
    model: 'SRTS-A01',
    control: 'smooth',
    off: ['system_mode', 'off'],
    ownSchedule: ['preset', 'auto'],
    ownWindowDetection: ['window_detection', true],
    alarm: ['valve_alarm', true, false],
    roomSensor: {
      property: 'external_temperature_input',
      perDegree: 1,
      timeout: Infinity,
      selected: ['sensor', 'external'],
    },
    factory: {
      ...AS_NEW,
      system_mode: 'off',
      preset: 'manual',
      schedule: false,
      child_lock: 'UNLOCK',
      window_detection: true,
      sensor: 'internal',
      valve_alarm: false,
    },
  },
  bosch: {
    ...COMMON,
    model: 'BTH-RA',
    control: 'smooth',
    opening: 'pi_heating_demand',
    off: ['operating_mode', 'pause'],
    ownSchedule: ['operating_mode', 'schedule'],
    alarm: ['valve_adapt_status', 'error', 'success'],
    roomSensor: { property: 'remote_temperature', perDegree: 1, timeout: 30 * MINUTE },
    factory: {
      ...AS_NEW,
      system_mode: 'heat',
      operating_mode: 'schedule',
      running_state: 'idle',
      setpoint_change_source: 'externally',
      child_lock: 'UNLOCK',
      window_detection: 'OFF',
      boost_heating: 'OFF',
      valve_adapt_status: 'success',
      battery_low: false,
    },
  },
  moes: {
    ...COMMON,
    model: 'BRT-100-TRV',
    setpoint: 'current_heating_setpoint',
    dial: { min: 0, max: 35, step: 1 },
    control: 'quarters',
    opening: 'position',
    answersItself: true,
    ownSchedule: ['preset', 'programming'],
    ownWindowDetection: ['window_detection', 'ON'],
    factory: {
      current_heating_setpoint: 20,
      battery: 100,
      system_mode: 'heat',
      preset: 'programming',
      running_state: 'idle',
      valve_state: 'CLOSED',
      child_lock: 'UNLOCK',
      window_detection: 'ON',
      eco_mode: 'OFF',
      boost_heating: 'OFF',
    },
  },
};
