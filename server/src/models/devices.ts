import { type DeviceRole, deviceStatusSchema, foundDeviceSchema } from '@roomtide/core/contract';
import { boolean, index, pgTable, primaryKey, real, text, uuid } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { instant, parsedJson } from './columns';
import { affects } from './effects';
import { homes } from './homes';
import { channels } from './rooms';
import { stations } from './stations';

/** A station's last word on its Zigbee network. There is no row until it has listed one. */
export const networks = pgTable('networks', {
  serial: text()
    .primaryKey()
    .references(() => stations.serial, { onDelete: 'cascade' }),
  found: parsedJson(z.array(foundDeviceSchema)).notNull(),
  statuses: parsedJson(z.array(deviceStatusSchema)).notNull(),
  pairingUntil: instant(),
});
affects(networks, []);
export type NetworkRow = typeof networks.$inferSelect;

/** What people have decided about a device. It is the home's, so it outlasts a station. */
export const devices = pgTable(
  'devices',
  {
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    /** As it was last listed, so that a device which has left the network keeps its name. */
    found: parsedJson(foundDeviceSchema).notNull(),
    inNetwork: boolean().notNull(),
    /** A name given in the app. */
    label: text(),
    channelId: uuid().references(() => channels.id, { onDelete: 'set null' }),
    role: text().$type<DeviceRole>(),
    offset: real().notNull(),
    normallyOpen: boolean().notNull(),
    /** For a thermostat: it switches nothing itself. Null until that is known. */
    dialOnly: boolean(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.id] }), index().on(table.channelId)],
);
affects(devices, ['plan', 'installer', 'health']);
export type DeviceRow = typeof devices.$inferSelect;
