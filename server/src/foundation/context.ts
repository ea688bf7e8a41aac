import type { Clock } from '@roomtide/core/time';
import type { Logger } from 'pino';
import type { ServerOptions } from '../config/options';
import type { Database } from '../database/connection';
import type { WeatherFeed } from '../feeds/weather-feed';
import type { Mailer } from '../mail/mailer';
import type { SignalListener } from '../signals/listener';

/** What every service is handed. */
export interface Context {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  /** Null where the operator has set no feed. */
  weather: WeatherFeed | null;
  log: Logger;
  options: ServerOptions;
  signals: SignalListener;
}
