import { COMMAND_TIMEOUT_MS, HEARTBEAT_MS } from '@roomtide/core/contract';

/** The voice assistant that the operator has registered the server with. */
export interface Assistant {
  name: string;
  /** The assistant's page that starts account linking. */
  linkUrl: string;
  clientId: string;
  clientSecret: string;
  redirectUris: string[];
}

export interface ServerOptions {
  assistant: Assistant | null;
  /** How many proxies stand in front, whose X-Forwarded-For entries can be believed. */
  trustedProxies: number;
  /** Web origins that may call the API. The phone app needs none. */
  corsOrigins: string[];
  commandTimeoutMs: number;
  heartbeatMs: number;
}

export const DEFAULT_OPTIONS: ServerOptions = {
  assistant: null,
  trustedProxies: 0,
  corsOrigins: [],
  commandTimeoutMs: COMMAND_TIMEOUT_MS,
  heartbeatMs: HEARTBEAT_MS,
};
