import { z } from 'zod';

/** The pictures that the app has for notifications. */
export type NotificationSign =
  | 'battery'
  | 'clock'
  | 'frost'
  | 'landing'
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
  /** A closed app gets no push, so what cannot wait also goes by mail. */
  mailed?: true;
  /** The screen that says more about it. */
  shownOn?: 'room' | 'home' | 'support';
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
    hint: 'A sensor stops answering',
    sign: 'signal',
    mutable: true,
  },
  stationOffline: {
    title: 'Station offline',
    hint: 'Also sent by e-mail',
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
    shownOn: 'room',
  },
  frost: {
    title: 'Risk of frost',
    hint: 'A room falls below 5°. Also sent by e-mail',
    sign: 'frost',
    mailed: true,
    shownOn: 'room',
  },
  installerChange: {
    title: 'Installer changes',
    hint: 'With the old and the new value',
    sign: 'wrench',
  },
  household: { title: 'Household', hint: 'Someone joins or leaves', sign: 'people' },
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

export const NOTIFICATION_KINDS: Record<NotificationType, NotificationKind> = KINDS;

export const notificationTypeSchema = z.enum(Object.keys(KINDS) as NotificationType[]);
export const mutableTypeSchema = z.enum(
  notificationTypeSchema.options.filter(
    (type): type is MutableNotificationType => 'mutable' in KINDS[type],
  ),
);
