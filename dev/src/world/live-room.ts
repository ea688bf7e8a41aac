import { MINUTE, SECOND, type Clock } from '@roomtide/core/time';
import type { ChannelReading, Demand } from '@roomtide/station';
import {
  DRIVES,
  MAX_STEP_SECONDS,
  createRoutine,
  measureHumidity,
  measureTemp,
  randomAt,
  settledRoom,
  stepRoom,
  type Activity,
  type RoomState,
  type SimulatedRoom,
  type Weather,
  type WindowPosition,
} from '../house';

/** A simulated room with a valve and a unit on its wall. */
export interface FittedRoom extends SimulatedRoom {
  name: string;
  /** A thermostat has a dial; a plain sensor has none. */
  wallUnit: 'thermostat' | 'sensor';
  hasContact: boolean;
}

/** What a person can do to a room, short of turning its dial. */
export interface RoomControls {
  /** Null leaves the window to the household's habits. */
  window: WindowPosition | null;
  /** Makes the sensor show this instead of the room's temperature. */
  fedTemp: number | null;
  sensorUnplugged: boolean;
  batteryLow: boolean;
  /** The valve stays shut whatever it is told. */
  valveStuck: boolean;
}

export interface SavedRoom {
  fitted: FittedRoom;
  controls: RoomControls;
  state: RoomState;
  /** The instant that `state` describes. */
  at: number;
}

export function newRoom(fitted: FittedRoom, at: number): SavedRoom {
  const controls = {
    window: null,
    fedTemp: null,
    sensorUnplugged: false,
    batteryLow: false,
    valveStuck: false,
  };
  return { fitted, controls, state: settledRoom(fitted.parameters, 21), at };
}

/** A room that keeps pace with a clock, for a real station to measure and heat. */
export class LiveRoom {
  valve: Demand['state'] = 'idle';
  /** What the wall unit shows. */
  shownTarget: number | null = null;
  private readonly routine: (at: number) => Activity;
  private lastSeen: number | null = null;

  constructor(
    readonly saved: SavedRoom,
    private readonly weather: Weather,
    private readonly clock: Clock,
  ) {
    this.routine = createRoutine(saved.fitted.habits, saved.fitted.seed);
  }

  get window(): WindowPosition {
    return this.activityAt(this.clock.now()).window;
  }

  setValve(valve: Demand['state']): void {
    this.catchUp();
    this.valve = valve;
  }

  readValve(channel: number): ChannelReading {
    const now = this.clock.now();
    const { seed } = this.saved.fitted;
    const fading = randomAt(seed + channel, Math.floor(now / (10 * MINUTE)));
    return {
      online: true,
      batteryLow: false,
      signalPct: Math.round(55 + 38 * randomAt(seed, channel) + 6 * fading),
      lastSeen: now,
      temp: null,
      measuredAt: null,
      humidity: null,
      contactOpen: null,
    };
  }

  readWallUnit(channel: number): ChannelReading {
    this.catchUp();
    const { fitted, controls, state } = this.saved;
    const radio = { ...this.readValve(channel), batteryLow: controls.batteryLow };
    if (controls.sensorUnplugged) {
      return { ...radio, online: false, signalPct: 0, lastSeen: this.lastSeen };
    }
    const now = (this.lastSeen = this.clock.now());
    return {
      ...radio,
      temp: controls.fedTemp ?? measureTemp(fitted.parameters, state, fitted.seed, now),
      measuredAt: now,
      humidity: measureHumidity(state),
      contactOpen: fitted.hasContact ? this.window !== 'closed' : null,
    };
  }

  private activityAt(at: number): Activity {
    const { controls } = this.saved;
    const usual = this.routine(at);
    // Shutting the window ends one airing, not the habit.
    if (controls.window === 'closed' && usual.window === 'closed') controls.window = null;
    return controls.window ? { ...usual, window: controls.window } : usual;
  }

  private catchUp(): void {
    const { saved } = this;
    const now = this.clock.now();
    const drive = saved.controls.valveStuck ? 0 : DRIVES[this.valve];
    while (saved.at < now) {
      const span = Math.min(now - saved.at, MAX_STEP_SECONDS * SECOND);
      const [outdoors, activity] = [this.weather.at(saved.at), this.activityAt(saved.at)];
      stepRoom(saved.fitted.parameters, saved.state, span / SECOND, [drive], outdoors, activity);
      saved.at += span;
    }
  }
}
