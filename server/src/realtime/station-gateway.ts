import {
  CLOSE_CODES,
  type Hello,
  type ServerMessage,
  type StationMessage,
  stationMessageSchema,
} from '@roomtide/core/contract';
import type { RawData, WebSocket } from 'ws';
import type { Context } from '../foundation/context';
import { inBulk } from '../foundation/right-of-way';
import { takeNetwork } from '../services/devices/network';
import { acknowledgePlan } from '../services/stations/acknowledge';
import { stationLeft } from '../services/stations/heartbeat';
import { loadPlanUnless } from '../services/stations/plan-store';
import { DatabaseRestored, takeReports } from '../services/stations/reports';
import { signInStation } from '../services/stations/sign-in';
import { OrderedTasks } from './ordered-tasks';
import { sendText, TRY_AGAIN_LATER } from './socket-server';

const HELLO_TIMEOUT_MS = 30_000;
/** A station sends one batch at a time, so more than this unanswered is a flood. */
const MAX_WAITING_MESSAGES = 64;

interface Link {
  socket: WebSocket;
  serial?: string;
  protocol: number;
  /** The plan that the station has or was sent, and the last report that it was told is stored. */
  planVersion: number;
  lastSeq: number;
  waiting: number;
}

function parseMessage(data: RawData): StationMessage | undefined {
  try {
    return stationMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** Speaks the station protocol with the stations connected to this process. */
export class StationGateway {
  readonly tasks = new OrderedTasks<Link | WebSocket>();
  private readonly links = new Map<string, Link>();

  constructor(private readonly context: Context) {
    context.signals.on('signal', (signal) => {
      if (signal.kind === 'secretRenewed') {
        this.links
          .get(signal.serial)
          ?.socket.close(CLOSE_CODES.unauthorized, 'The secret was renewed');
      }
      const link = signal.kind === 'plan' && this.links.get(signal.serial);
      if (link) this.queue(link, () => this.sendPlan(link));
    });
    context.signals.on('resync', () => {
      for (const link of this.links.values())
        this.queue(link, () => this.whileOpen(link, () => this.sendPlan(link)));
    });
  }

  accept(socket: WebSocket): void {
    const link: Link = { socket, protocol: 0, planVersion: 0, lastSeq: 0, waiting: 0 };
    const helloTimer = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS);
    socket.on('close', () => {
      clearTimeout(helloTimer);
      const { serial } = link;
      if (!serial || this.links.get(serial) !== link) return;
      this.links.delete(serial);
      this.queue(link, () => inBulk(() => this.noteLeaving(serial)), socket);
    });
    socket.on('message', (data) => {
      clearTimeout(helloTimer);
      const message = parseMessage(data);
      if (!message) return socket.close(CLOSE_CODES.badMessage, 'Not a valid message');
      if (++link.waiting > MAX_WAITING_MESSAGES) return socket.terminate();
      const answer = async (): Promise<void> => {
        await this.handle(link, message);
        link.waiting--;
      };
      // Reports can wait long in a burst, and a command's plan must not wait behind them.
      this.queue(link, answer, link.serial && message.type !== 'plan.ack' ? socket : link);
    });
  }

  /** The server's own going says nothing about its stations. */
  stop(): void {
    this.links.clear();
  }

  private async noteLeaving(serial: string): Promise<void> {
    if (!this.links.has(serial)) await stationLeft(this.context, serial);
  }

  private async handle(link: Link, message: StationMessage): Promise<void> {
    const { serial, socket } = link;
    if (message.type === 'hello' && !serial)
      return this.whileOpen(link, () => this.greet(link, message));
    if (message.type === 'hello' || !serial)
      return socket.close(CLOSE_CODES.badMessage, 'Say hello first, and once');
    if (message.type === 'plan.ack') return acknowledgePlan(this.context, serial, message.version);
    if (message.type === 'devices')
      return this.whileOpen(link, () => takeNetwork(this.context, serial, message));
    return this.whileOpen(link, async () => {
      link.lastSeq = await takeReports(this.context, serial, message.reports, { ...link });
      this.send(link, { type: 'reports.ack', seq: link.lastSeq });
    });
  }

  private async greet(link: Link, hello: Hello): Promise<void> {
    const station = await signInStation(this.context, hello);
    if (!station) return link.socket.close(CLOSE_CODES.unauthorized, 'Unknown serial or secret');
    if (link.socket.readyState !== link.socket.OPEN) return;
    this.links.get(hello.serial)?.socket.close(CLOSE_CODES.replaced);
    this.links.set(hello.serial, link);
    link.serial = hello.serial;
    link.protocol = hello.protocol;
    link.planVersion = hello.planVersion;
    link.lastSeq = station.lastSeq;
    this.send(link, { type: 'welcome', now: this.context.clock.now(), lastSeq: station.lastSeq });
    await this.sendPlan(link);
  }

  private async sendPlan(link: Link): Promise<void> {
    const plan =
      link.serial && (await loadPlanUnless(this.context.db, link.serial, link.planVersion));
    // A station that is too old for it keeps the plan that it has.
    if (!plan || plan.protocol > link.protocol) return;
    if (plan.version < link.planVersion) throw new DatabaseRestored();
    link.planVersion = plan.version;
    sendText(link.socket, plan.message);
  }

  private send({ socket }: Link, message: ServerMessage): void {
    sendText(socket, JSON.stringify(message));
  }

  /** A station that left while it waited sends the same again, so its turn is skipped. */
  private whileOpen({ socket }: Link, task: () => Promise<void>): Promise<void> {
    return inBulk(() => (socket.readyState === socket.OPEN ? task() : undefined));
  }

  /** After a failure the station reconnects and repeats whatever was not acknowledged. */
  private queue(link: Link, task: () => Promise<void>, lane: Link | WebSocket = link): void {
    this.tasks.add(lane, task, (err) => {
      this.context.log.warn({ err, serial: link.serial }, 'station message failed');
      link.socket.close(TRY_AGAIN_LATER);
    });
  }
}
