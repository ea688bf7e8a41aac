import { EventEmitter, once } from 'node:events';
import {
  LIMITS,
  STATION_PROTOCOL,
  type Plan,
  type Report,
  type ServerMessage,
} from '@roomtide/core/contract';
import type { Clock } from '@roomtide/core/time';
import type { Logger } from 'pino';
import { Controller } from './controller';
import type { DeviceEvent, Devices } from './devices';
import { Disk } from './disk';
import { Link } from './link';
import { NetworkKeeper } from './network-keeper';
import { ReportLog } from './report-log';
import { StationTime } from './station-time';
import type { StationStorage } from './storage';

export interface StationOptions {
  devices: Devices;
  clock: Clock;
  storage: StationStorage;
  /** The server's HTTP address. */
  serverUrl: string;
  serial: string;
  secret: string;
  log: Logger;
}

export interface Station {
  /** Regulates, and reports if due. The station has no timer for this: its owner calls it. */
  tick(): Promise<void>;
  /** Resolves once the server has every report, or has turned out to be unreachable. */
  drained(): Promise<void>;
  /** Resolves once the station is signed in. */
  connected(): Promise<void>;
  /** Carries on without the server until `reconnect`. */
  disconnect(): void;
  /** Connects now, without waiting out the pause between attempts. */
  reconnect(): void;
  stop(): Promise<void>;
}

/** What holds for one signed-in connection only. */
interface Session {
  /** Whether a message of reports awaits its answer. */
  sending: boolean;
  planVersion: number;
}

/** As many of the oldest reports as the server takes at once. */
function withinOneMessage(reports: Report[]): Report[] {
  const fits =
    Buffer.byteLength(JSON.stringify({ type: 'reports', reports })) <= LIMITS.messageBytes;
  return fits || reports.length === 1
    ? reports
    : withinOneMessage(reports.slice(0, reports.length / 2));
}

/** Starts from what is on disk, regulates once and begins to connect. */
export async function createStation(options: StationOptions): Promise<Station> {
  const { devices, clock, serial, secret, log } = options;
  const progress = new EventEmitter().setMaxListeners(0);
  let connection: Session | 'connecting' | 'offline' = 'offline';
  let stopped = false;
  let background = Promise.resolve();
  /** Our own clock at a moment before the server read the time that it tells us next. */
  let timeNotBefore = 0;

  const disk = new Disk(options.storage, log);
  const reports = await ReportLog.open(disk);
  const time = await StationTime.open(clock, disk, reports);
  const network = new NetworkKeeper(devices, time);
  const controller = await Controller.open({
    devices,
    network,
    disk,
    reports,
    time,
    // Signing in again fetches the time before another report goes out.
    onClockJump: () => connection !== 'offline' && reconnect(),
  });
  const link = new Link(options.serverUrl, log, {
    opened: sayHello,
    received,
    closed: () => setConnection('offline'),
  });

  function setConnection(next: typeof connection): void {
    connection = next;
    progress.emit('step');
  }

  async function until(isDone: () => boolean): Promise<void> {
    while (!isDone()) await once(progress, 'step');
  }

  function inBackground(work: Promise<void>): void {
    const done = work.catch((err: unknown) => log.error({ err }, 'The station failed at a step'));
    background = background.then(() => done);
  }

  function reconnect(): void {
    if (stopped) return;
    link.open();
    setConnection('connecting');
  }

  function disconnect(): void {
    link.close();
    setConnection('offline');
  }

  function sayHello(): void {
    setConnection('connecting');
    timeNotBefore = clock.now();
    link.send({
      type: 'hello',
      protocol: STATION_PROTOCOL,
      serial,
      secret,
      logId: reports.id,
      planVersion: controller.savedVersion,
      channels: [],
    });
  }

  function received(message: ServerMessage): void {
    if (message.type === 'welcome') return welcomed(message.now, message.lastSeq);
    if (typeof connection === 'string') return;
    if (message.type === 'server.time') return correctTime(message.now);
    if (message.type === 'plan') return inBackground(adopt(message.plan, connection));
    reports.acknowledge(message.seq);
    connection.sending = false;
    progress.emit('step');
    inBackground(sendReports());
  }

  function welcomed(serverNow: number, lastSeq: number): void {
    correctTime(serverNow);
    const { heardSeq, reused } = reports.resume(lastSeq);
    log.info({ waiting: reports.lastSeq - lastSeq }, 'Signed in to the server');
    controller.repeatTurnsAfter(heardSeq);
    setConnection({ sending: false, planVersion: 0 });
    describeNetwork();
    inBackground(tick());
    inBackground(reused.then(renumber));
  }

  async function renumber(reused: Report[]): Promise<void> {
    if (reused.length === 0) return;
    for (const { seq, ...content } of reused.map((report) => time.restamp(report))) {
      await reports.append(content);
    }
    await tick(true);
  }

  function describeNetwork(): void {
    const message = network.describe();
    if (!message || typeof connection === 'string') return;
    link.send(message);
    log.info({ devices: message.devices.length }, 'Listed the Zigbee network');
  }

  function heard(event: DeviceEvent): void {
    if (event.type === 'dial') controller.turnDial(event.deviceId, event.target);
    if (event.type === 'network') {
      controller.devicesChanged();
      describeNetwork();
    }
    inBackground(tick());
  }

  function correctTime(serverNow: number): void {
    const by = time.correct(serverNow, timeNotBefore);
    timeNotBefore = clock.now();
    if (by === 0) return;
    log.info({ milliseconds: by }, 'Corrected the clock by the server');
    controller.clockMoved(by);
  }

  async function adopt(plan: Plan, session: Session): Promise<void> {
    if (plan.version < session.planVersion) return;
    session.planVersion = plan.version;
    const saved = await controller.adopt(plan);
    const ticked = tick();
    if (saved && connection === session) link.send({ type: 'plan.ack', version: plan.version });
    await ticked;
  }

  async function sendReports(): Promise<void> {
    const session = connection;
    if (typeof session === 'string' || session.sending) return;
    const batch = await reports.nextBatch();
    if (connection !== session || session.sending || batch.length === 0) return;
    session.sending = true;
    const told = batch.map((report) => ({
      ...time.restamp(report),
      devices: report.seq === reports.lastSeq ? controller.statuses() : undefined,
    }));
    link.send({ type: 'reports', reports: withinOneMessage(told) });
  }

  async function tick(mustReport = false): Promise<void> {
    if (stopped) return;
    await controller.tick(mustReport);
    await sendReports();
  }

  const stopListening = devices.listen(heard);
  await tick();
  reconnect();

  return {
    tick: () => tick(),
    disconnect,
    reconnect,
    connected: () => until(() => typeof connection !== 'string'),
    drained: () =>
      until(() => connection === 'offline' || (connection !== 'connecting' && reports.drained)),
    async stop() {
      stopped = true;
      stopListening();
      disconnect();
      await background;
      controller.stop();
      await disk.settled();
    },
  };
}
