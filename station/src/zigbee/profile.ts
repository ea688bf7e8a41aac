import type { FoundDevice, SystemMode } from '@roomtide/core/contract';
import type { Value } from './exposes';

export type Assignment = readonly [property: string, value: Value];

export interface Toggle {
  property: string;
  on: Value;
  off: Value;
}

export interface Range {
  property: string;
  min: number;
  max: number;
  step: number;
}

export interface RelayProfile extends Toggle {
  gettable: boolean;
  /** On a radiator, which cannot cool. */
  heatOnly?: true;
  /** Takes the seconds after which an ON ends by itself. */
  timer?: string;
}

interface SeasonProfile {
  setpoint: Range;
  /** In order. With these the device follows its setpoint and nothing else. */
  manual: Assignment[];
}

export interface RoomInputProfile extends Range {
  /** Its units in one degree. */
  scale: number;
  /** Chooses between this input and the valve's own thermometer. */
  source?: Toggle;
  /** Whether the valve then reports that temperature as its own. */
  isMirrored: boolean;
  /** The value that says that there is none. */
  none?: number;
}

export interface ClimateProfile {
  seasons: Partial<Record<SystemMode, SeasonProfile>>;
  gettable: boolean;
  /** Zigbee2MQTT publishes a new setpoint on delivery, before the device has said it. */
  echoed: boolean;
  /** Switches it off, for a target beyond its range. */
  off?: Assignment;
  /** Properties with which someone may have narrowed its range. */
  lowerLimit?: string;
  upperLimit?: string;
  roomInput?: RoomInputProfile;
  activity?: string;
  /** The same, if it can be asked for. */
  askableActivity?: string;
  /** In percent. */
  opening?: string;
  alarm?: string;
  childLock?: Toggle;
}

/** A device, and the properties by which it is read and driven. */
export interface Profile extends Omit<FoundDevice, 'abilities'> {
  battery?: boolean;
  /** The first of these that has a value counts. */
  temperature?: string[];
  humidity?: string;
  /** True is closed. */
  contact?: string;
  relay?: RelayProfile;
  climate?: ClimateProfile;
}
