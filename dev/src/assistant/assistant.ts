import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { routes, type TokenReply } from '@roomtide/core/contract';
import type { Assistant } from '@roomtide/server/config/options';
import express, { type Express } from 'express';
import { LOOPBACK, closeNow, listenOnLoopback } from '../listen';
import { Apology, respond } from './conversation';
import { donePage, downPage, NAME, startPage } from './pages';

const CLIENT = { client_id: 'stand-in-assistant', client_secret: 'known-only-in-development' };
const NOT_LINKED = 'Roomtide isn’t linked. In the app, open More, then Voice assistant.';

export interface AssistantMemory {
  down: boolean;
  accessToken?: string;
  refreshToken?: string;
}

/** Plays the assistant's cloud for one user: an OAuth client that knows Roomtide only over HTTP. */
export class StandInAssistant {
  private url = '';
  private readonly http = createServer(this.createSite());
  private readonly openStates = new Set<string>();

  constructor(
    readonly memory: AssistantMemory,
    private readonly serverUrl: () => string,
  ) {}

  /** What an operator would put in the server's settings. */
  get registration(): Assistant {
    return {
      name: NAME,
      linkUrl: this.url,
      clientId: CLIENT.client_id,
      clientSecret: CLIENT.client_secret,
      redirectUris: [this.redirectUri],
    };
  }

  async start(): Promise<void> {
    this.url = `http://${LOOPBACK}:${await listenOnLoopback(this.http)}`;
  }

  stop(): Promise<void> {
    return closeNow(this.http);
  }

  /** Takes a typed command, and returns what the assistant says back. */
  async hear(text: string): Promise<string> {
    try {
      return await respond(text, (intent, payload) => this.ask(intent, payload));
    } catch (error) {
      if (error instanceof Apology) return error.message;
      throw error;
    }
  }

  private get redirectUri(): string {
    return `${this.url}/linked`;
  }

  private createSite(): Express {
    return express()
      .use((_request, response, next) =>
        this.memory.down ? response.status(503).send(downPage()) : next(),
      )
      .get('/', (_request, response) => {
        const state = randomUUID();
        this.openStates.add(state);
        const query = new URLSearchParams({
          response_type: 'code',
          client_id: CLIENT.client_id,
          redirect_uri: this.redirectUri,
          state,
        });
        response.send(startPage(`${this.serverUrl()}/oauth/authorize?${query}`));
      })
      .get('/linked', async ({ query: { state, code } }, response) => {
        const linked =
          this.openStates.delete(String(state)) &&
          typeof code === 'string' &&
          (await this.fetchTokens({
            grant_type: 'authorization_code',
            code,
            redirect_uri: this.redirectUri,
          }));
        response.send(donePage(linked));
      });
  }

  private async fetchTokens(grant: Record<string, string>): Promise<boolean> {
    const response = await fetch(this.serverUrl() + routes.grantVoiceToken.path, {
      method: 'POST',
      body: new URLSearchParams({ ...CLIENT, ...grant }),
    });
    const reply: TokenReply = await response.json();
    if (!('access_token' in reply)) return false;
    this.memory.accessToken = reply.access_token;
    this.memory.refreshToken = reply.refresh_token ?? this.memory.refreshToken;
    return true;
  }

  private async ask<Payload>(intent: string, payload?: object): Promise<Payload> {
    const { down, refreshToken } = this.memory;
    if (down) throw new Apology('I’m not available just now.');
    if (!refreshToken) throw new Apology(NOT_LINKED);
    const inputs = [{ intent: `action.devices.${intent}`, payload }];
    const send = (): Promise<Response> =>
      fetch(this.serverUrl() + routes.answerIntent.path, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${this.memory.accessToken}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ requestId: randomUUID(), inputs }),
      });

    let response = await send();
    if (response.status === 401) {
      const refreshed = await this.fetchTokens({
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
      });
      if (!refreshed) throw new Apology(NOT_LINKED);
      response = await send();
    }
    if (!response.ok) throw new Apology('Roomtide isn’t answering.');
    return (await response.json()).payload;
  }
}
