import { EventEmitter } from 'node:events';
import type { Clock } from '@roomtide/core/time';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../database/connection';
import { type Signal, SIGNAL_CHANNEL } from './signal';

const RETRY_MS = 500;
const PROBE_MS = 10_000;

/** Hears the signals of every process. Between `lost` and `resync`, some may be missed. */
export class SignalListener extends EventEmitter<{ signal: [Signal]; lost: []; resync: [] }> {
  /** Since when this process has been connected without a break, by the rules' clock. */
  connectedSince: number | null = null;
  private client?: pg.Client;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {
    super();
    // Every command that waits for its station listens here.
    this.setMaxListeners(0);
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.db.$client.options.connectionString,
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    this.client = client;
    const lose = (err: unknown): void => this.lose(client, err);
    client.on('error', lose);
    client.on('notification', ({ payload }) => {
      if (payload) this.emit('signal', JSON.parse(payload) as Signal);
    });
    try {
      await client.connect();
      await client.query(`listen ${SIGNAL_CHANNEL}`);
    } catch (err) {
      return lose(err);
    }
    if (this.client !== client) return;
    this.connectedSince = this.clock.now();
    // A connection that only listens would never notice a silent cut.
    this.timer = setInterval(() => void client.query('select 1').catch(lose), PROBE_MS);
    this.emit('resync');
  }

  async stop(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    this.connectedSince = null;
    clearTimeout(this.timer);
    await client?.end();
  }

  private lose(client: pg.Client, err: unknown): void {
    if (this.client !== client) return;
    if (this.connectedSince !== null) this.log.warn({ err }, 'database listener lost');
    void this.stop();
    this.emit('lost');
    this.timer = setTimeout(() => void this.start(), RETRY_MS);
  }
}
