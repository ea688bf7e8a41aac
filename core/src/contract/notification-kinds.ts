import { z } from 'zod';

/** The pictures that the app has for notifications. */
export type NotificationSign =
  | 'battery'
  | 'clock'
  | 'fault'
  | 'frost'
  | 'heat'
  | 'landing'
  | 'leaf'
  | 'people'
  | 'signal'
  | 'station'
  | 'support'
  | 'thermometer'
  | 'window'
  | 'wrench';

export interface NotificationKind {
  /** How the settings name and explain it. */
  title: string;
  hint: string;
  sign: NotificationSign;
  /** A user can turn it off. */
  mutable?: true;
  /** A closed app gets no push, so what cannot wait also goes by mail: `first` ahead of the rest. */
  mailed?: true | 'first';
  /** The screen that says more about it. With `health`, that is its room if it has one. */
  shownOn?: 'room' | 'home' | 'health' | 'insights' | 'support';
}

const KINDS = {
  windowOpen: {
    title: 'Window open',
    hint: 'A window is open, or may be',
    sign: 'window',
    mutable: true,
    shownOn: 'room',
  },
  roomOffline: {
    title: 'Room offline',
    hint: 'A sensor is silent, wrong or missing',
    sign: 'signal',
    mutable: true,
    mailed: true,
    shownOn: 'health',
  },
  stationOffline: {
    title: 'Station offline',
    hint: 'It is silent for 10 minutes',
    sign: 'station',
    mutable: true,
    mailed: true,
    shownOn: 'home',
  },
  modeEnded: {
    title: 'Mode ended',
    hint: 'Away, Party or Holiday is over',
    sign: 'clock',
    mutable: true,
    shownOn: 'home',
  },
  lowBattery: {
    title: 'Low battery',
    hint: 'A device needs a new one',
    sign: 'battery',
    mutable: true,
    mailed: true,
    shownOn: 'health',
  },
  supportRequest: {
    title: 'Support request',
    hint: 'An installer uses your code',
    sign: 'support',
    mutable: true,
    shownOn: 'support',
  },
  notWarming: {
    title: 'Not warming up',
    hint: 'A room heats but stays cold',
    sign: 'thermometer',
    mutable: true,
    mailed: true,
    shownOn: 'health',
  },
  deviceFault: {
    title: 'Valve or boiler fault',
    hint: 'One does not respond, or is missing',
    sign: 'fault',
    mutable: true,
    mailed: true,
    shownOn: 'health',
  },
  tooWarm: {
    title: 'Too warm',
    hint: 'A valve sticks open, or a room does not cool',
    sign: 'heat',
    mutable: true,
    mailed: true,
    shownOn: 'health',
  },
  frost: {
    title: 'Risk of frost',
    hint: 'A room falls below 5°',
    sign: 'frost',
    mailed: 'first',
    shownOn: 'room',
  },
  installerChange: {
    title: 'Installer changes',
    hint: 'With the old and the new value',
    sign: 'wrench',
  },
  monthlySummary: {
    title: 'Monthly summary',
    hint: 'What you used and saved, and what to try',
    sign: 'leaf',
    mutable: true,
    shownOn: 'insights',
  },
  household: {
    title: 'Household',
    hint: 'Someone joins, leaves or cancels a holiday',
    sign: 'people',
  },
  earlyArrival: {
    title: 'Home early',
    hint: 'You arrive during a holiday',
    sign: 'landing',
    shownOn: 'home',
  },
} as const satisfies Record<string, NotificationKind>;

export type NotificationType = keyof typeof KINDS;
export type MutableNotificationType = {
  [Type in NotificationType]: (typeof KINDS)[Type] extends { mutable: true } ? Type : never;
}[NotificationType];
/** Its mail has a switch of its own. */
export type MailedNotificationType = {
  [Type in MutableNotificationType]: (typeof KINDS)[Type] extends { mailed: true } ? Type : never;
}[MutableNotificationType];

export const NOTIFICATION_KINDS: Record<NotificationType, NotificationKind> = KINDS;

export const notificationTypeSchema = z.enum(Object.keys(KINDS) as NotificationType[]);
export const mutableTypeSchema = z.enum(
  notificationTypeSchema.options.filter(
    (type): type is MutableNotificationType => 'mutable' in KINDS[type],
  ),
);
export const mailedTypeSchema = z.enum(
  mutableTypeSchema.options.filter(
    (type): type is MailedNotificationType => 'mailed' in KINDS[type],
  ),
);
