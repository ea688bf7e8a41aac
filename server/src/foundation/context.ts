import type { Clock } from '@roomtide/core/time';
import type { Logger } from 'pino';
import type { ServerOptions } from '../config/options';
import type { Database, Queries } from '../database/connection';
import type { WeatherFeed } from '../feeds/weather-feed';
import type { Mailer } from '../mail/mailer';
import type { DutyName } from '../models/homes';
import type { UserRow } from '../models/users';
import type { SignalListener } from '../signals/listener';
import type { Duty } from './duty';
import type { HomeChange } from './home-change';

/** The work that every change of a home ends with. The services supply it. */
export interface HomeRules {
  /** In the order they run. */
  duties: Record<DutyName, Duty>;
  issuePlan(change: HomeChange): Promise<void>;
}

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
  rules: HomeRules;
  /** The user whose request is being served. */
  actor?: UserRow;
  /** Refuses unless the request's caller still has access. Runs once a home is locked. */
  confirmAccess?(tx: Queries): Promise<void>;
}
