import { COMMAND_TIMEOUT_MS, HEARTBEAT_MS } from '@roomtide/core/contract';

export interface ServerOptions {
  /** How many proxies stand in front, whose X-Forwarded-For entries can be believed. */
  trustedProxies: number;
  /** Web origins that may call the API. The phone app needs none. */
  corsOrigins: string[];
  commandTimeoutMs: number;
  heartbeatMs: number;
}

export const DEFAULT_OPTIONS: ServerOptions = {
  trustedProxies: 0,
  corsOrigins: [],
  commandTimeoutMs: COMMAND_TIMEOUT_MS,
  heartbeatMs: HEARTBEAT_MS,
};
