import {
  CLOSE_CODES,
  HEARTBEAT_MS,
  serverMessageSchema,
  STATION_SOCKET_PATH,
  type ServerMessage,
  type StationMessage,
} from '@roomtide/core/contract';
import { SECOND } from '@roomtide/core/time';
import ReconnectingWebSocket from 'partysocket/ws';
import type { Logger } from 'pino';
import WebSocket from 'ws';
import { parseJson } from './json';

const LONGEST_SILENCE = 2 * HEARTBEAT_MS + 10 * SECOND;
/** A dead peer never answers a close, and a plan may be far larger than a station's message. */
const SOCKET_OPTIONS = { closeTimeout: SECOND, maxPayload: 4 * 1024 * 1024 };

const REFUSALS: Record<number, string> = {
  [CLOSE_CODES.unauthorized]: 'The server refused the serial or secret; check the settings file',
  [CLOSE_CODES.replaced]: 'Another station signed in with this serial',
  [CLOSE_CODES.badMessage]: 'The server did not understand this station; it may need an update',
};

class BoundedWebSocket extends WebSocket {
  constructor(url: string) {
    super(url, SOCKET_OPTIONS);
  }
}

interface Listener {
  opened(): void;
  received(message: ServerMessage): void;
  closed(): void;
}

/** A socket to the server that comes back by itself, also when the server falls silent. */
export class Link {
  private socket: ReconnectingWebSocket | null = null;
  private watchdog: NodeJS.Timeout | undefined;
  private awaitsAnswer = false;

  constructor(
    private readonly serverUrl: string,
    private readonly log: Logger,
    private readonly listener: Listener,
  ) {}

  /** Connects now, in place of any connection or pause between attempts. */
  open(): void {
    this.close();
    const url = this.serverUrl.replace(/^http/, 'ws').replace(/\/$/, '') + STATION_SOCKET_PATH;
    // Each station draws its own pace, so that a restarted server is not met by all at once.
    const pace = 0.5 + Math.random() / 2;
    const socket = new ReconnectingWebSocket(url, null, {
      WebSocket: BoundedWebSocket,
      minReconnectionDelay: 2 * SECOND * pace,
      maxReconnectionDelay: 30 * SECOND * pace,
      reconnectionDelayGrowFactor: 2,
      connectionTimeout: 20 * SECOND,
      maxEnqueuedMessages: 0,
    });
    socket.onopen = () => this.listener.opened();
    socket.onmessage = ({ data }) => this.receive(String(data));
    socket.onerror = ({ message }) => this.log.warn({ cause: message }, 'Cannot reach the server');
    socket.onclose = ({ code }) => {
      clearTimeout(this.watchdog);
      const refusal = REFUSALS[code];
      if (refusal) this.log.error(refusal);
      this.listener.closed();
    };
    this.socket = socket;
  }

  /** The listener is not told. */
  close(): void {
    clearTimeout(this.watchdog);
    if (!this.socket) return;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  /** A message without a connection is dropped: signing in again settles what was missed. */
  send(message: StationMessage): void {
    const sent = this.socket?.send(JSON.stringify(message));
    if (!sent || (message.type !== 'hello' && message.type !== 'reports')) return;
    this.awaitsAnswer = true;
    this.watch();
  }

  private receive(text: string): void {
    const message = parseJson(serverMessageSchema, text);
    if (!message) return this.log.warn('Ignored a message from the server that makes no sense');
    if (message.type === 'welcome' || message.type === 'reports.ack') this.awaitsAnswer = false;
    // Heartbeats do not excuse an answer that never comes.
    if (!this.awaitsAnswer) this.watch();
    this.listener.received(message);
  }

  private watch(): void {
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(() => {
      this.log.warn('The server has gone silent; connecting again');
      this.socket?.reconnect();
    }, LONGEST_SILENCE);
  }
}
