import type { Plan, Report } from '@roomtide/core/contract';
import type { HouseMemory } from '@roomtide/core/house';
import { HOUR, MINUTE } from '@roomtide/core/time';
import type { Devices } from '@roomtide/station';
import { createDriver, type DriverOptions } from '@roomtide/station/zigbee/driver';
import { localBus, type Installation } from '../devices';
import type { PlantState, Weather } from '../house';
import type { MemoryServer } from './memory-server';
import { MemoryStation } from './memory-station';

export interface HomeRunParts {
  installation: Installation;
  server: MemoryServer;
  weather: Weather;
  /** Those of the station's settings file. */
  channels?: DriverOptions['channels'];
  /** What the station has learned before. */
  memory?: HouseMemory;
  onReport?(report: Report): void;
}

/** A house's devices under the station's real driver and the product's own rules, in memory. */
export class HomeRun {
  readonly installation: Installation;
  readonly driver: Devices;
  readonly station: MemoryStation;
  private forecastAt = -Infinity;
  private hasBegun = false;

  constructor(private readonly parts: HomeRunParts) {
    const { installation, memory, channels } = parts;
    this.installation = installation;
    const clock = { now: () => installation.now };
    this.driver = createDriver({
      bus: localBus(installation.bridge),
      clock,
      log: console,
      channels,
    });
    installation.bridge.start();
    this.station = new MemoryStation(this.driver, this.currentPlan(), memory);
  }

  get now(): number {
    return this.installation.now;
  }

  /** The boiler's starts and its meter. */
  get plant(): PlantState {
    return this.installation.saved.building.plant;
  }

  /** With a longer `step` it is quicker, and the station acts as it does while the clock is moved. */
  runUntil(end: number, step = MINUTE): this {
    if (!this.hasBegun) this.tick();
    this.hasBegun = true;
    while (this.now < end) {
      this.installation.advanceTo(Math.min(end, this.now - (this.now % step) + step));
      this.tick();
    }
    return this;
  }

  private currentPlan(): Plan {
    const { server, weather } = this.parts;
    const { now } = this;
    if (now >= this.forecastAt) {
      this.forecastAt = now - (now % HOUR) + HOUR;
      server.takeForecast({ fetchedAt: now, hourly: weather.forecast(now) });
    }
    return server.planAt(now);
  }

  private tick(): void {
    const plan = this.currentPlan();
    this.plant.season = plan.systemMode;
    const report = this.station.tick(plan, this.now);
    this.parts.server.receive(report);
    this.parts.onReport?.(report);
  }
}
