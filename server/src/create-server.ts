import { once } from 'node:events';
import { createServer as createHttpServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DEFAULT_OPTIONS, type ServerOptions } from './config/options';
import type { Context } from './foundation/context';
import { createHttpApp } from './http-app';
import { startJobs } from './jobs';
import { attachRealtime } from './realtime';
import { HOME_RULES } from './services/home/rules';
import { SignalListener } from './signals/listener';

/** How long requests in flight get to finish at shutdown. */
const SHUTDOWN_GRACE_MS = 5000;

export interface ServerParts extends Omit<Context, 'options' | 'signals' | 'rules'> {
  options?: Partial<ServerOptions>;
}

export interface RoomtideServer {
  context: Context;
  http: Server;
  /** Returns the port, which the system picks if given 0. */
  listen(port: number, host: string): Promise<number>;
  /** Runs every job now instead of at its next tick. For whoever moves the clock. */
  settleDue(): Promise<void>;
  /** Tells connected phones and stations the time now instead of at the next heartbeat. */
  announceTime(): void;
  /** Leaves the database open: it belongs to the caller. */
  close(): Promise<void>;
}

export async function createServer({ options, ...parts }: ServerParts): Promise<RoomtideServer> {
  const signals = new SignalListener(parts.db, parts.clock, parts.log);
  const context: Context = {
    ...parts,
    signals,
    rules: HOME_RULES,
    options: { ...DEFAULT_OPTIONS, ...options },
  };
  await signals.start();
  // Longer than a proxy's usual 60 s, or the proxy reuses a connection just as it closes.
  const http = createHttpServer({ keepAliveTimeout: 65_000 }, createHttpApp(context));
  const realtime = attachRealtime(http, context);
  const jobs = startJobs(context);

  return {
    context,
    http,
    async listen(port, host) {
      // Every station reconnects at once after a restart.
      await once(http.listen({ port, host, backlog: 4096 }), 'listening');
      return (http.address() as AddressInfo).port;
    },
    settleDue: jobs.runAll,
    announceTime: realtime.announceTime,
    async close() {
      const requestsDone = new Promise((resolve) => http.close(resolve));
      const reaper = setInterval(() => http.closeIdleConnections(), 50);
      const cutOff = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([jobs.stop(), realtime.close(), requestsDone]);
      clearInterval(reaper);
      clearTimeout(cutOff);
      await signals.stop();
    },
  };
}
