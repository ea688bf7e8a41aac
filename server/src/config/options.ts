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
  /** Whose X-Forwarded-For entries are believed: so many proxies in front, or those on this computer. */
  trustedProxies: number | 'loopback';
  /** Where people reach the app in a browser, for links in mails. */
  publicUrl: string | null;
  /** The operator's own policy, in place of the page that says what Roomtide keeps. */
  privacyPolicyUrl: string | null;
  /** The folder with the app's build for browsers. */
  webRoot: string | null;
  /** Web origins that may call the API. The phone app needs none. */
  corsOrigins: string[];
  commandTimeoutMs: number;
  /** For all that one request by voice commands. An assistant gives up after about 5 s. */
  voiceTimeoutMs: number;
  heartbeatMs: number;
}

export const DEFAULT_OPTIONS: ServerOptions = {
  assistant: null,
  trustedProxies: 'loopback',
  publicUrl: null,
  privacyPolicyUrl: null,
  webRoot: null,
  corsOrigins: [],
  commandTimeoutMs: COMMAND_TIMEOUT_MS,
  voiceTimeoutMs: 4000,
  heartbeatMs: HEARTBEAT_MS,
};
