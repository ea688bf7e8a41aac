import type { HomeModes, Mode, ModeType } from '@roomtide/core/contract';
import { localDate } from '@roomtide/core/time';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import { formatDateRange, formatTemp, formatWhen, orGeneric } from '../../format';
import { REASONS } from '../../format/reasons';
import type { Tone } from '../../theme';
import { trueEnd } from './true-end';

export const MODES = orGeneric<
  ModeType,
  { label: string; icon: LucideIcon; tone: Tone; effect: string }
>(
  {
    home: { label: 'Home', icon: House, tone: 'home', effect: 'Every room follows its schedule.' },
    away: { ...REASONS.away, effect: 'Every room saves energy at eco.' },
    party: { ...REASONS.party, effect: 'Every room stays at comfort.' },
    holiday: { ...REASONS.holiday, effect: 'One temperature until you’re back.' },
  },
  { label: 'Other', icon: House, tone: 'away', effect: 'Update the app to see what it does.' },
);

/** What a mode does, and until when: "Comfort until 23:45". */
export function modeSummary(
  { active: mode, booked }: HomeModes,
  zone: string,
  now: number,
): string {
  const effect =
    {
      home: 'Following your schedules',
      away: 'Eco',
      party: 'Comfort',
      holiday: formatTemp(mode?.setbackTemp ?? null),
    }[mode?.type ?? 'home'] ?? 'On';
  if (!mode || (mode.type === 'home' && !mode.endAt)) return effect;
  if (mode.source === 'geofence') return `${effect}, because everyone left`;
  const end = trueEnd(mode.endAt ? Date.parse(mode.endAt) : null, booked);
  if (!end) return `${effect} until you change it`;
  return `${effect} until ${formatWhen(end.at, zone, now)}${end.holiday ? ', when the holiday takes over' : ''}`;
}

export function bookingTitle({ startAt, endAt }: Mode, zone: string): string {
  const dateOf = (at: string): string => localDate(Date.parse(at), zone);
  return `Holiday booked, ${formatDateRange(dateOf(startAt), dateOf(endAt ?? startAt))}`;
}
