import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND, type Clock } from '@roomtide/core/time';
import {
  connectDatabase,
  createServer,
  createSmtpMailer,
  migrateDatabase,
  registerStation,
  type Context,
  type Database,
  type RoomtideServer,
} from '@roomtide/server';
import type { ServerOptions } from '@roomtide/server/config/options';
import { homes } from '@roomtide/server/models/homes';
import { stations } from '@roomtide/server/models/stations';
import { weatherCache } from '@roomtide/server/models/weather';
import { changeHome } from '@roomtide/server/foundation/run-change';
import { keepEarlyStartsCurrent } from '@roomtide/server/services/weather/early-starts';
import { createHttpWeatherFeed } from '@roomtide/server/feeds/weather-feed';
import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Logger } from 'pino';
import { StandInAssistant } from '../assistant/assistant';
import type { SavedInstallation } from '../devices';
import { LOOPBACK, closeNow, listenOnLoopback } from '../listen';
import { createFrontDoor } from './front-door';
import { fillHistory } from './history';
import { House, type SavedHouse } from './house';
import { startMailbox, type CaughtMail, type Mailbox } from './mailbox';
import { loadWorld, saveWorld, type SavedWorld } from './saved-world';
import { Sky, startWeatherFeed, type SkySettings } from './sky';

const PLAN_TIMEOUT = 20 * SECOND;
/** By then a station that has just been switched on has opened its valves and fired the boiler. */
export const RUN_UP = 5 * MINUTE;

export interface WorldOptions {
  databaseUrl: string;
  log: Logger;
  /** Any free one unless given. */
  port?: number;
  /** A web export of the app, to serve at the server's own address. */
  webRoot?: string;
  /** Where the clock of a new world starts. A saved world keeps its own. */
  at?: number;
  serverOptions?: Partial<ServerOptions>;
  onMail?(mail: CaughtMail): void;
}

/** The real server and real stations, among simulated houses, weather and mail, on one clock. */
export class World {
  url = '';
  readonly houses: House[] = [];
  readonly clock: Clock = { now: () => Date.now() + this.saved.offset };
  readonly sky: Sky;
  readonly assistant: StandInAssistant;
  private server?: RoomtideServer;
  private feedUrl = '';
  private advancing: Promise<unknown> = Promise.resolve();
  /** What to stop, in the order it was started. */
  private readonly running: (() => unknown)[] = [];

  private constructor(
    private readonly options: WorldOptions,
    private readonly saved: SavedWorld,
    readonly db: Database,
    readonly mailbox: Mailbox,
  ) {
    this.sky = new Sky(saved.sky);
    this.assistant = new StandInAssistant(saved.assistant, () => this.url);
    this.running.push(() => db.$client.end(), mailbox.stop);
  }

  static async start(options: WorldOptions): Promise<World> {
    const db = connectDatabase(options.databaseUrl);
    await migrateDatabase(db);
    const saved = (await loadWorld(db)) ?? {
      offset: options.at === undefined ? 0 : options.at - Date.now(),
      sky: { fixedTemp: null, feedDown: false },
      assistant: { down: false },
      houses: [],
    };
    const world = new World(options, saved, db, await startMailbox(options.onMail));
    await world.open();
    return world;
  }

  get context(): Context {
    if (!this.server) throw new Error('The server is stopped');
    return this.server.context;
  }

  house(serial: string): House {
    const house = this.houses.find(({ label }) => label.serial === serial);
    if (!house) throw new Error(`No house has the station ${serial}`);
    return house;
  }

  /** Puts a new station into a house. It is left off, but the server has heard from it. */
  async buildHouse(installation: SavedInstallation): Promise<SavedHouse> {
    const house = {
      label: await registerStation(this.db),
      installation,
      files: {},
      unplugged: false,
    };
    const { serial } = house.label;
    await this.db
      .update(stations)
      .set({ lastSeen: this.clock.now() })
      .where(eq(stations.serial, serial));
    this.saved.houses.push(house);
    return house;
  }

  async switchOn(saved: SavedHouse): Promise<House> {
    const house = await House.start(saved, {
      weather: this.sky,
      clock: this.clock,
      serverUrl: this.url,
      log: this.options.log,
      settle: () => this.settle(),
    });
    this.houses.push(house);
    this.running.push(() => house.station.stop());
    await this.settle();
    return house;
  }

  /** The server forgets its forecast and asks again, so the change shows at once. */
  async setWeather(settings: Partial<SkySettings>): Promise<void> {
    Object.assign(this.saved.sky, settings);
    await this.db.update(weatherCache).set({ fetchedAt: null, failed: false, refreshAt: 0 });
    // No new forecast will come to revise the early starts, and the old one never expired.
    const stranded = settings.feedDown ? await this.db.select().from(homes) : [];
    for (const { id } of stranded) await changeHome(this.context, id, keepEarlyStartsCurrent);
    await this.settle();
  }

  /** Moves everything forward together: an hour or less by the minute, more in steps of five. */
  advance(duration: number): Promise<void> {
    const step = duration <= HOUR ? MINUTE : 5 * MINUTE;
    const advanced = this.advancing.then(async () => {
      for (let left = duration; left > 0; left -= step) {
        this.saved.offset += Math.min(step, left);
        await this.settle();
      }
      this.server?.announceTime();
    });
    this.advancing = Promise.allSettled([advanced]);
    return advanced;
  }

  advanceTo(isoTime: string): Promise<void> {
    return this.advance(Date.parse(isoTime) - this.clock.now());
  }

  /** Resolves once the server has every report and has done what is due, and its plans are in force. */
  async settle(): Promise<void> {
    await this.report();
    await this.server?.settleDue();
    const deadline = AbortSignal.timeout(PLAN_TIMEOUT);
    while (this.server && (await this.hasPlanUnderWay())) {
      if (deadline.aborted) throw new Error('A station does not confirm its plan');
      await sleep(5);
    }
    await this.report();
  }

  async startServer(): Promise<void> {
    const { db, clock, options } = this;
    this.server = await createServer({
      db,
      clock,
      mailer: createSmtpMailer(this.mailbox.url, 'Roomtide <roomtide@example.com>'),
      weather: createHttpWeatherFeed(this.feedUrl),
      log: options.log,
      options: { assistant: this.assistant.registration, ...options.serverOptions },
    });
    for (const house of this.pluggedIn) house.station.reconnect();
  }

  async stopServer(): Promise<void> {
    const { server } = this;
    this.server = undefined;
    await server?.close();
  }

  save(): Promise<void> {
    return saveWorld(this.db, this.saved);
  }

  async stop(): Promise<void> {
    for (const stop of this.running.splice(0).reverse()) await stop();
  }

  private get pluggedIn(): House[] {
    return this.houses.filter(({ saved }) => !saved.unplugged);
  }

  private async open(): Promise<void> {
    const { port, webRoot, log } = this.options;
    const door = createFrontDoor(() => this.server?.http, webRoot);
    this.url = `http://${LOOPBACK}:${await listenOnLoopback(door, port)}`;
    const feed = await startWeatherFeed(this.sky, this.clock);
    this.feedUrl = feed.url;
    await this.assistant.start();
    this.running.push(
      () => closeNow(door),
      feed.stop,
      () => this.assistant.stop(),
      () => this.stopServer(),
    );

    const histories = [];
    for (const house of this.saved.houses) histories.push(await fillHistory(this, house));
    await this.startServer();
    for (const { handOver } of histories) await handOver?.();
    for (const house of this.saved.houses) await this.switchOn(house);
    const ticker = setInterval(() => {
      this.report().catch((err: unknown) => log.error({ err }, 'A station failed'));
    }, SECOND);
    this.running.push(() => clearInterval(ticker));
  }

  private async report(): Promise<void> {
    await Promise.all(this.houses.map((house) => house.tick()));
  }

  private async hasPlanUnderWay(): Promise<boolean> {
    const serials = this.pluggedIn.map(({ label }) => label.serial);
    const behind = await this.db
      .select({ serial: stations.serial })
      .from(stations)
      .innerJoin(homes, eq(homes.stationSerial, stations.serial))
      .where(
        and(inArray(stations.serial, serials), lt(stations.ackedVersion, stations.planVersion)),
      );
    return behind.length > 0;
  }
}
