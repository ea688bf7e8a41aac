import { isDeepStrictEqual } from 'node:util';
import type {
  Plan,
  Report,
  RoomFacts,
  RoomPlan,
  RoomSample,
  WindowTap,
} from '@roomtide/core/contract';
import { roomProgram, timeline } from '@roomtide/core/schedule';
import { weatherLookups, type Forecast } from '@roomtide/core/thermal';
import { DAY } from '@roomtide/core/time';
import { windowOpenUntil } from '@roomtide/core/window';
import { RoomPlanner } from './planning';
import { ReadingStore, type Reading } from './reading-store';
import { WindowWatch, type WatchOptions } from './window-watch';

export interface RoomSetup {
  /** What a plan says of the room besides its targets. */
  plan: Pick<RoomPlan, 'roomId' | 'channels'> & Partial<RoomPlan>;
  facts: RoomFacts;
  warmOnTime: boolean;
  /** False is a house that never pauses for a window. */
  windows: WatchOptions | false;
}

/** What the server knows of a room. */
export class ServedRoom {
  facts: RoomFacts;
  /** From the newest report. */
  sample: RoomSample | undefined;
  readonly windows: WindowWatch;
  readonly planner: RoomPlanner;
  private planned: { plan: RoomPlan; renewAt: number } | null = null;

  constructor(
    private readonly setup: RoomSetup,
    private readonly store: ReadingStore,
  ) {
    this.facts = setup.facts;
    this.windows = new WindowWatch(setup.windows || {});
    this.planner = new RoomPlanner(setup.warmOnTime, setup.plan.emitter ?? null);
  }

  get id(): string {
    return this.setup.plan.roomId;
  }

  /** The finished ones, oldest first. */
  get readings(): Reading[] {
    return this.store.of(this.id);
  }

  change(facts: Partial<RoomFacts>): void {
    this.facts = { ...this.facts, ...facts };
    this.planned = null;
    this.planner.dueAt = 0;
  }

  planAt(now: number): RoomPlan {
    if (!this.planned || now >= this.planned.renewAt) {
      const { minTarget, maxTarget } = this.facts;
      const window = this.setup.windows ? this.windows.plan : undefined;
      const plan = {
        ...this.setup.plan,
        minTarget,
        maxTarget,
        window,
        ...roomProgram(this.facts, now),
      };
      this.planned = { plan, renewAt: now + DAY };
    }
    return this.planned.plan;
  }

  /** Like the server, it troubles the station only if a target of the coming day moves. */
  reviseEarlyStart(now: number, forecast: Forecast | null, predictionEnabled: boolean): void {
    const { facts, readings } = this;
    const earlyStart = this.planner.revise({ now, facts, readings, forecast, predictionEnabled });
    if (isDeepStrictEqual(earlyStart, facts.earlyStart)) return;
    this.facts = { ...facts, earlyStart };
    const [before, after] = [facts, this.facts].map((each) => timeline(each, now, now + DAY));
    if (!isDeepStrictEqual(before, after)) this.planned = null;
  }

  tapWindow(tap: WindowTap): void {
    this.windows.tap(tap, this.facts.systemMode);
    this.change({ windowOpenUntil: windowOpenUntil(this.windows.state) });
  }

  see(sample: RoomSample, { at, systemMode }: Report, outdoor: number | null): void {
    this.sample = sample;
    if (!this.setup.windows) return;
    this.windows.see({ at, ...sample }, systemMode, outdoor);
    const until = windowOpenUntil(this.windows.state);
    if (until !== this.facts.windowOpenUntil) this.change({ windowOpenUntil: until });
  }
}

export interface HomeSetup {
  rooms: RoomSetup[];
  layout: Plan['layout'];
  predictionEnabled: boolean;
}

/** The server's part in heating a home, by the same rules in `core`, without the database. */
export class MemoryServer {
  readonly rooms: ServedRoom[];
  plansEarlyStarts = true;
  private plan: Plan = { version: 0, afterSeq: 0, systemMode: 'heating', rooms: [] };
  private readonly weather = weatherLookups(() => this.forecast?.hourly ?? []);
  private readonly store = new ReadingStore(this.weather.outdoorAt, this.weather.sunAt);
  private forecast: Forecast | null = null;
  private lastSeq = 0;

  constructor(private readonly setup: HomeSetup) {
    this.rooms = setup.rooms.map((room) => new ServedRoom(room, this.store));
  }

  takeForecast(forecast: Forecast): void {
    // Readings get the weather of the forecast that they were made under.
    this.store.fold();
    const past = this.forecast?.hourly.filter(({ at }) => at < (forecast.hourly[0]?.at ?? 0)) ?? [];
    this.forecast = { ...forecast, hourly: [...past.slice(-1), ...forecast.hourly] };
    for (const { planner } of this.rooms) planner.dueAt = 0;
  }

  /** The same object until something in it changes. */
  planAt(now: number): Plan {
    const { plan, forecast, setup } = this;
    const rooms = this.rooms.map((room) => {
      const isDue = this.plansEarlyStarts && now >= room.planner.dueAt;
      if (isDue) room.reviseEarlyStart(now, forecast, setup.predictionEnabled);
      return room.planAt(now);
    });
    const outlook = forecast?.hourly;
    if (outlook === plan.outlook && rooms.every((room, at) => room === plan.rooms[at])) return plan;
    return (this.plan = {
      version: plan.version + 1,
      afterSeq: this.lastSeq,
      systemMode: this.rooms[0]?.facts.systemMode ?? 'heating',
      rooms,
      layout: setup.layout,
      outlook,
    });
  }

  receive(report: Report): void {
    this.lastSeq = report.seq;
    this.store.add(report);
    const outdoor = report.outdoor ?? this.weather.outdoorAt(report.at);
    report.rooms.forEach((sample, index) => this.rooms[index]?.see(sample, report, outdoor));
  }
}
