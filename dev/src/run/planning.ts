import type { RoomFacts, SystemMode, ThermalModel, ThermalState } from '@roomtide/core/contract';
import {
  FIT_HISTORY,
  THERMAL_STEP,
  fitThermalModel,
  nextReplanAt,
  outlookAt,
  planEarlyStart,
  stateAfter,
  type Forecast,
  type ThermalReading,
} from '@roomtide/core/thermal';
import { DAY } from '@roomtide/core/time';
import type { Reading } from './reading-store';

interface Knowledge {
  now: number;
  facts: RoomFacts;
  /** All so far, oldest first. */
  readings: Reading[];
  forecast: Forecast | null;
}

const isComplete = (reading: Reading): reading is Reading & ThermalReading =>
  reading.temp !== null && reading.activeSeconds !== null;

/** The server's nightly fit of a room and its planning of early starts, without the database. */
export class RoomPlanner {
  /** Each season's last good model. */
  readonly models: Partial<Record<SystemMode, ThermalModel>> = {};
  dueAt = 0;
  private fitAt = 0;
  private state: ThermalState | undefined;

  constructor(private readonly warmOnTime: boolean) {}

  revise(knowledge: Knowledge): RoomFacts['earlyStart'] {
    const { now, facts, forecast } = knowledge;
    const earlyStart = planEarlyStart({
      facts,
      now,
      predictionEnabled: true,
      warmOnTime: this.warmOnTime,
      outlook: outlookAt(forecast, now),
      learned: this.warmOnTime ? this.learn(knowledge) : null,
    });
    this.dueAt = nextReplanAt(earlyStart, now);
    return earlyStart;
  }

  private learn({
    now,
    facts,
    readings,
  }: Knowledge): { model: ThermalModel; state: ThermalState } | null {
    const since = (at: number): ThermalReading[] =>
      readings.slice((at - now) / THERMAL_STEP - 1).filter(isComplete);
    if (now >= this.fitAt) {
      this.fitAt = now + DAY;
      const fitted = fitThermalModel(since(now - FIT_HISTORY), facts.systemMode);
      if (fitted?.good) [this.models[facts.systemMode], this.state] = [fitted, fitted.state];
    }
    const model = this.models[facts.systemMode];
    if (!model || !this.state) return null;
    this.state = stateAfter({ ...model, state: this.state }, since(this.state.at));
    return { model, state: this.state };
  }
}
