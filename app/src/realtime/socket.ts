import { CLOSE_CODES, HEARTBEAT_MS, type AppEvent } from '@roomtide/core/contract';
import { SECOND } from '@roomtide/core/time';
import ReconnectingWebSocket from 'partysocket/ws';
import { request } from '../api/client';

const SILENCE_MS = HEARTBEAT_MS + 10 * SECOND;
const LOST_AFTER_MS = 10 * SECOND;

interface SocketHandlers {
  /** The server spoke for the first time on a connection. Events before it were missed. */
  onConnected(): void;
  onEvent(event: AppEvent): void;
  /** There has been no connection for ten seconds. */
  onLost(): void;
  onUnauthorized(): void;
}

interface LiveSocket {
  /** Connects afresh, without waiting for the backoff. */
  restart(): void;
  close(): void;
}

type Timer = ReturnType<typeof setTimeout> | undefined;

export function openSocket(apiUrl: string, token: string, handlers: SocketHandlers): LiveSocket {
  const url = async (): Promise<string> => {
    const { ticket } = await request('requestSocketTicket', { token, timeout: LOST_AFTER_MS });
    return `${apiUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(ticket)}`;
  };
  let silence: Timer;
  let outage: Timer;
  let socket = connect();

  function beginOutage(): void {
    clearTimeout(silence);
    outage ??= setTimeout(handlers.onLost, LOST_AFTER_MS);
  }

  function receive(data: string): void {
    clearTimeout(silence);
    silence = setTimeout(restart, SILENCE_MS);
    if (outage !== undefined) {
      clearTimeout(outage);
      outage = undefined;
      handlers.onConnected();
    }
    // Like an answer it is not checked, so that a value from a newer server costs no whole event.
    handlers.onEvent(JSON.parse(data) as AppEvent);
  }

  function connect(): ReconnectingWebSocket {
    beginOutage();
    const opened = new ReconnectingWebSocket(url, undefined, {
      minReconnectionDelay: SECOND,
      maxReconnectionDelay: 30 * SECOND,
      reconnectionDelayGrowFactor: 2,
      connectionTimeout: 10 * SECOND,
      shouldReconnectOnClose: ({ code }) => code !== CLOSE_CODES.unauthorized,
    });
    opened.onmessage = ({ data }) => receive(data);
    opened.onclose = ({ code }) =>
      code === CLOSE_CODES.unauthorized ? handlers.onUnauthorized() : beginOutage();
    return opened;
  }

  function disconnect(): void {
    socket.onclose = null;
    socket.close();
  }

  // The library's own reconnect() does nothing while it waits out a delay.
  function restart(): void {
    disconnect();
    socket = connect();
  }

  return {
    restart,
    close() {
      disconnect();
      clearTimeout(silence);
      clearTimeout(outage);
    },
  };
}
