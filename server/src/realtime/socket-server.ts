import { LIMITS } from '@roomtide/core/contract';
import { type WebSocket, WebSocketServer } from 'ws';
import type { Context } from '../foundation/context';

const MAX_UNSENT_BYTES = 4 * LIMITS.messageBytes;

/** The standard close code that asks a client to reconnect later. */
export const TRY_AGAIN_LATER = 1013;

/** Drops a client that does not read, before its backlog fills the memory. */
export function sendText(socket: WebSocket, text: string): void {
  if (socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(text);
}

export interface SocketServer {
  sockets: WebSocketServer;
  announceTime(): void;
  close(): void;
}

/** Size limit, heartbeat and dropping of silent clients, which phones and stations share. */
export function createSocketServer({ clock, log, options }: Context): SocketServer {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: LIMITS.messageBytes });
  const tellTime = (socket: WebSocket): void =>
    sendText(socket, JSON.stringify({ type: 'server.time', now: clock.now() }));

  sockets.on('connection', (socket) => {
    let answered = true;
    // One timer per socket spreads the pings; one for all would stall the process in bursts.
    const heartbeat = setInterval(() => {
      if (!answered) return socket.terminate();
      answered = false;
      socket.ping();
      tellTime(socket);
    }, options.heartbeatMs);
    socket.on('pong', () => (answered = true));
    socket.on('close', () => clearInterval(heartbeat));
    socket.on('error', (err) => log.debug({ err }, 'socket failed'));
  });

  return {
    sockets,
    announceTime: () => sockets.clients.forEach(tellTime),
    close() {
      sockets.close();
      sockets.clients.forEach((socket) => socket.terminate());
    },
  };
}
