import type {
  ChannelType,
  Hold,
  PlannedStart,
  RoomIcon,
  RoomSample,
  WindowSensitivity,
} from '@roomtide/core/contract';
import type { HeatingState, WindowState } from '@roomtide/core/window';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  real,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { affects, type ColumnEffects } from './effects';
import { homes } from './homes';
import { schedules } from './schedules';

export interface StoredHold extends Pick<Hold, 'temp' | 'kind' | 'source'> {
  until: number;
  authorId: string | null;
}

/** The station's latest word on a room. Measurements keep their last value while a sensor is lost. */
export type RoomLive = Pick<
  RoomSample,
  'temp' | 'humidity' | 'measuredAt' | 'sensorLost' | 'batteryLow' | 'state' | 'target' | 'reason'
>;

export interface StoredWatch {
  window: WindowState;
  heating: HeatingState;
  autoPause: boolean;
  contactOpen: boolean;
}

export const rooms = pgTable(
  'rooms',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    /** The room's number in the station's own settings, unless an installer added it. */
    wiredRoom: integer(),
    name: text(),
    icon: text().$type<RoomIcon>().notNull().default('other'),
    minTarget: real().notNull().default(5),
    maxTarget: real().notNull().default(30),
    allowHeating: boolean().notNull().default(true),
    allowCooling: boolean().notNull().default(true),
    scheduleId: uuid().references(() => schedules.id, { onDelete: 'set null' }),
    /** One per season, so that a changeover never cools a room to its heating target. */
    manualHeat: real().notNull().default(21),
    manualCool: real().notNull().default(24),
    hold: json().$type<StoredHold>(),
    live: json().$type<RoomLive>(),
    windowSensitivity: text().$type<WindowSensitivity>().notNull().default('medium'),
    windowOpenUntil: instant(),
    watch: json().$type<StoredWatch>(),
    warmOnTime: boolean().notNull().default(false),
    plannedStarts: json().$type<PlannedStart[]>().notNull().default([]),
  },
  (table) => [index().on(table.homeId), index().on(table.scheduleId)],
);
affects(rooms, ['plan', 'rooms', 'schedules', 'insights', 'installer']);
export type RoomRow = typeof rooms.$inferSelect;

export const ROOM_EFFECTS: ColumnEffects<RoomRow> = {
  id: [],
  homeId: [],
  position: ['rooms', 'installer'],
  wiredRoom: [],
  name: ['room', 'installer'],
  icon: ['room', 'installer'],
  minTarget: ['plan', 'room', 'insights', 'installer'],
  maxTarget: ['plan', 'room', 'insights', 'installer'],
  allowHeating: ['plan', 'room', 'insights', 'installer'],
  allowCooling: ['plan', 'room', 'insights', 'installer'],
  scheduleId: ['plan', 'room', 'schedules', 'insights'],
  manualHeat: ['plan', 'room'],
  manualCool: ['plan', 'room'],
  hold: ['plan', 'room'],
  live: { parts: [{ of: (live) => ({ ...live, measuredAt: null }), effects: ['room'] }] },
  windowSensitivity: ['room', 'installer'],
  windowOpenUntil: ['plan', 'room'],
  watch: {
    parts: [
      {
        of: (watch) => [
          watch?.window.episode,
          watch?.contactOpen,
          watch?.heating.frost,
          watch?.heating.notWarming,
        ],
        effects: ['room'],
      },
      {
        of: (watch) => [watch?.autoPause ?? false, watch?.window.caution ?? 0],
        effects: ['windows'],
      },
    ],
  },
  warmOnTime: ['plan', 'room', 'weather'],
  plannedStarts: ['plan', 'room', 'weather'],
};

/** What a target command does to its room. */
export type TargetChange = Pick<RoomRow, 'hold'> &
  Partial<Pick<RoomRow, 'manualHeat' | 'manualCool'>>;

export const commands = pgTable(
  'commands',
  {
    id: uuid().primaryKey(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    roomId: uuid().notNull(),
    change: json().$type<TargetChange>().notNull(),
    /** The first plan that contains it. */
    planVersion: bigint({ mode: 'number' }).notNull(),
    deadline: instant().notNull(),
    confirmed: boolean().notNull().default(false),
  },
  (table) => [index().on(table.homeId)],
);
affects(commands, []);

export const channels = pgTable(
  'channels',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    type: text().$type<ChannelType>().notNull(),
    roomId: uuid().references(() => rooms.id, { onDelete: 'set null' }),
  },
  (table) => [
    unique('channels_number_unique').on(table.homeId, table.number),
    index().on(table.roomId),
  ],
);
affects(channels, ['plan', 'installer']);
