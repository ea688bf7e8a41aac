export { createLog } from './config/log';
export type { Context } from './foundation/context';
export { createServer, type RoomtideServer } from './create-server';
export { connectDatabase, type Database } from './database/connection';
export { migrateDatabase } from './database/migrate';
export { createSmtpMailer, type Mail } from './mail/mailer';
export { registerStation, type StationCredentials } from './services/stations/register';
