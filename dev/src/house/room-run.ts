import type { Reason, RoomFacts, Stretch, SystemMode } from '@roomtide/core/contract';
import { currentAndNext, newRoomFacts } from '@roomtide/core/schedule';
import { MINUTE } from '@roomtide/core/time';
import { AT_REST, regulate } from '@roomtide/station/regulator';
import { HOUSE_TIMEZONE, createRoutine, type Happening } from './habits';
import {
  DRIVES,
  measureHumidity,
  measureTemp,
  settledRoom,
  stepRoom,
  type Activity,
  type RoomState,
  type WindowPosition,
} from './physics';
import type { SimulatedRoom } from './rooms';
import type { Weather } from './weather';

export const READING_STEP = 5 * MINUTE;

/** What the sensor says each minute, beside the truth about the window. */
export interface SimulatedSample {
  at: number;
  temp: number;
  humidity: number;
  outdoor: number;
  window: WindowPosition;
  /** The target and the valve during the minute that has just ended. */
  target: number | null;
  reason: Reason;
  active: boolean;
}

/** The five minutes from `at`: averages, and the target that was in force at their end. */
export interface SimulatedReading {
  at: number;
  temp: number;
  humidity: number;
  target: number | null;
  activeSeconds: number;
  systemMode: SystemMode;
  reason: Reason;
  outdoor: number;
}

interface RoomRunOptions {
  room: SimulatedRoom;
  weather: Weather;
  /** A whole minute. */
  from: number;
  /** Laid over a newly claimed room in Berlin: heating, on the default schedule. */
  facts?: Partial<RoomFacts>;
  /** Single events besides the room's habits, such as a window opened once. */
  once?: Happening[];
  startTemp?: number;
  /** Called before each minute is regulated, so a `change` made here acts at once. */
  onSample?: (sample: SimulatedSample, run: RoomRun) => void;
}

/** One simulated room under the product's own timeline and regulator, in memory. */
export class RoomRun {
  now: number;
  facts: RoomFacts;
  /** How long the valve has really been open. */
  activeSeconds = 0;
  readonly state: RoomState;
  readonly readings: SimulatedReading[] = [];

  private readonly routine: (at: number) => Activity;
  private regulation = AT_REST;
  private stretches: { current: Stretch; next: Stretch | null };
  private sums = { count: 0, temp: 0, humidity: 0, activeSeconds: 0 };

  constructor(private readonly options: RoomRunOptions) {
    const { room, from, facts, once, startTemp = 20 } = options;
    this.now = from;
    this.facts = { ...newRoomFacts(HOUSE_TIMEZONE), ...facts };
    this.state = settledRoom(room.parameters, startTemp);
    this.routine = createRoutine(room.habits, room.seed, once);
    this.stretches = currentAndNext(this.facts, from);
  }

  change(facts: Partial<RoomFacts>): void {
    this.facts = { ...this.facts, ...facts };
    this.stretches = currentAndNext(this.facts, this.now);
  }

  runUntil(end: number): this {
    while (this.now < end) this.runMinute();
    return this;
  }

  private runMinute(): void {
    const { room, weather, onSample } = this.options;
    const at = this.now;
    const outdoors = weather.at(at);
    const activity = this.routine(at);
    const temp = measureTemp(room.parameters, this.state, room.seed, at);
    const humidity = measureHumidity(this.state);
    onSample?.(
      {
        at,
        temp,
        humidity,
        outdoor: outdoors.temp,
        window: activity.window,
        target: this.regulation.target,
        reason: this.stretches.current.reason,
        active: this.regulation.state !== 'idle',
      },
      this,
    );

    if (at >= (this.stretches.next?.at ?? Infinity))
      this.stretches = currentAndNext(this.facts, at);
    const { target } = this.stretches.current;
    this.regulation = regulate(this.regulation, at, temp, target, this.facts.systemMode);
    const drive = DRIVES[this.regulation.state];
    stepRoom(room.parameters, this.state, 60, [drive], outdoors, activity);

    const activeSeconds = drive === 0 ? 0 : 60;
    this.activeSeconds += activeSeconds;
    this.sums.activeSeconds += activeSeconds;
    this.sums.temp += temp;
    this.sums.humidity += humidity;
    this.sums.count++;
    this.now += MINUTE;
    if (this.now % READING_STEP === 0) this.closeReading(outdoors.temp);
  }

  private closeReading(outdoor: number): void {
    const { count, temp, humidity, activeSeconds } = this.sums;
    const { target, reason } = this.stretches.current;
    this.readings.push({
      at: this.now - READING_STEP,
      temp: Math.round((temp / count) * 100) / 100,
      humidity: Math.round(humidity / count),
      target,
      activeSeconds,
      systemMode: this.facts.systemMode,
      reason,
      outdoor: Math.round(outdoor * 10) / 10,
    });
    this.sums = { count: 0, temp: 0, humidity: 0, activeSeconds: 0 };
  }
}
