import {
  type ChannelType,
  DEFAULT_HUMIDITY_LIMIT,
  type Emitter,
  plannedStartSchema,
  type RoomIcon,
  roomSampleSchema,
  type WindowSensitivity,
  holdSchema,
  systemModeSchema,
} from '@roomtide/core/contract';
import { vitalsSchema } from '@roomtide/core/faults';
import { trustSchema } from '@roomtide/core/thermometer';
import { INITIAL_WINDOW_STATE, leftOpen, windowStateSchema } from '@roomtide/core/window';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  real,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { instant, parsedJson } from './columns';
import { affects, type ColumnEffects } from './effects';
import { homes } from './homes';
import { schedules } from './schedules';

export const storedHoldSchema = holdSchema.pick({ temp: true, kind: true, source: true }).extend({
  until: z.number(),
  setAt: z.number().optional(),
  authorId: z.string().nullable(),
  /** The booked holiday whose start ends it early. */
  endedBy: z.string().optional(),
});
export type StoredHold = z.infer<typeof storedHoldSchema>;

const limitsSchema = z.record(
  systemModeSchema,
  z.object({ minTarget: z.number(), maxTarget: z.number() }),
);
const WIDEST = { minTarget: 5, maxTarget: 30 };

/** The station's latest word on a room. Measurements keep their last value while a sensor is lost. */
const roomLiveSchema = roomSampleSchema.pick({
  temp: true,
  humidity: true,
  measuredAt: true,
  sensorLost: true,
  batteryLow: true,
  noSensor: true,
  noValve: true,
  state: true,
  estimated: true,
  restraint: true,
  target: true,
  reason: true,
});
export type RoomLive = z.infer<typeof roomLiveSchema>;
const SHOWN_LIVE = roomLiveSchema.omit({ measuredAt: true }).keyof().options;

export const storedWatchSchema = z.object({
  window: windowStateSchema.default(INITIAL_WINDOW_STATE),
  autoPause: z.boolean().default(false),
  contactOpen: z.boolean().default(false),
  hasContact: z.boolean().default(false),
});
export type StoredWatch = z.infer<typeof storedWatchSchema>;

export const rooms = pgTable(
  'rooms',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    /** It is "Room 3" until it is named, wherever it stands and whichever rooms go. */
    number: integer().notNull(),
    /** The room's number in the station's own settings, unless an installer added it. */
    wiredRoom: integer(),
    name: text(),
    icon: text().$type<RoomIcon>().notNull().default('other'),
    areaM2: real('area_m2'),
    limits: parsedJson(limitsSchema).notNull().default({ heating: WIDEST, cooling: WIDEST }),
    allowHeating: boolean().notNull().default(true),
    allowCooling: boolean().notNull().default(true),
    emitter: text().$type<Emitter>(),
    humidityLimit: integer().notNull().default(DEFAULT_HUMIDITY_LIMIT),
    /** Null leaves each device's own lock as it is. */
    childLock: boolean(),
    scheduleId: uuid().references(() => schedules.id, { onDelete: 'set null' }),
    /** One per season, so that a changeover never cools a room to its heating target. */
    manualHeat: real().notNull().default(21),
    manualCool: real().notNull().default(24),
    hold: parsedJson(storedHoldSchema),
    /** When a person last chose its target, so that an older choice which arrives late gives way. */
    targetMadeAt: instant(),
    live: parsedJson(roomLiveSchema),
    vitals: parsedJson(vitalsSchema),
    /** In its thermometer, where the station does not check that itself. */
    trust: parsedJson(trustSchema),
    windowSensitivity: text().$type<WindowSensitivity>().notNull().default('medium'),
    windowOpenUntil: instant(),
    watch: parsedJson(storedWatchSchema),
    warmOnTime: boolean().notNull().default(false),
    plannedStarts: parsedJson(z.array(plannedStartSchema)).notNull().default([]),
  },
  (table) => [index().on(table.homeId), index().on(table.scheduleId)],
);
affects(rooms, ['plan', 'rooms', 'schedules', 'insights', 'installer']);
export type RoomRow = typeof rooms.$inferSelect;

export const ROOM_EFFECTS: ColumnEffects<RoomRow> = {
  id: [],
  homeId: [],
  position: ['rooms', 'installer', 'weather', 'insights'],
  number: [],
  wiredRoom: [],
  name: ['room', 'installer', 'health'],
  areaM2: ['insights'],
  icon: ['room', 'insights', 'installer'],
  limits: ['plan', 'room', 'insights', 'installer'],
  allowHeating: ['plan', 'room', 'insights', 'installer'],
  allowCooling: ['plan', 'room', 'insights', 'installer'],
  emitter: ['plan', 'installer'],
  humidityLimit: ['plan', 'installer'],
  childLock: ['plan', 'installer'],
  scheduleId: ['plan', 'room', 'schedules', 'insights'],
  manualHeat: ['plan', 'room'],
  manualCool: ['plan', 'room'],
  hold: ['plan', 'room'],
  targetMadeAt: [],
  live: { parts: [{ of: (live) => SHOWN_LIVE.map((field) => live?.[field]), effects: ['room'] }] },
  vitals: [],
  trust: [],
  windowSensitivity: ['plan', 'room', 'installer'],
  windowOpenUntil: ['plan', 'room'],
  watch: {
    parts: [
      {
        of: (watch) => [
          watch?.window.episode,
          watch && leftOpen(watch.window),
          watch?.contactOpen,
          watch?.hasContact,
        ],
        effects: ['room'],
      },
      { of: (watch) => watch?.window.tap ?? null, effects: ['plan'] },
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
const targetChangeSchema = z.object({
  hold: storedHoldSchema.nullable(),
  manualHeat: z.number().optional(),
  manualCool: z.number().optional(),
  targetMadeAt: z.number().optional(),
});
export type TargetChange = z.infer<typeof targetChangeSchema>;

export const commands = pgTable(
  'commands',
  {
    id: uuid().primaryKey(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    roomId: uuid().notNull(),
    change: parsedJson(targetChangeSchema).notNull(),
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
affects(channels, ['plan', 'installer', 'health']);
export type ChannelRow = typeof channels.$inferSelect;
