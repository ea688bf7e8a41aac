import {
  type HomeTime,
  MAX_BOOKED_HOLIDAYS,
  MAX_HOLIDAY_DAYS,
  type StartMode,
} from '@roomtide/core/contract';
import { DAY, instantOf, MINUTE } from '@roomtide/core/time';
import { only } from '../../database/connection';
import type { HomeChange } from '../../foundation/home-change';
import { loadOpenModes } from '../../foundation/snapshot';
import { type ModeRow, modes } from '../../models/modes';
import { conflict, invalid } from '../../refusal';
import { withdrawCommands } from '../rooms/commands';
import { endHolds } from '../rooms/holds';
import { setModeState } from './mode-state';

const MAX_BOOKING_YEARS = 2;

type Period = Pick<ModeRow, 'startAt' | 'endAt' | 'setbackTemp'>;

function holidayPeriod(
  { home, now }: HomeChange,
  request: Extract<StartMode, { type: 'holiday' }>,
  open: ModeRow[],
): Period {
  const resolve = (edge: HomeTime | string): number =>
    typeof edge === 'string' ? Date.parse(edge) : instantOf(edge.date, edge.time, home.timezone);
  const askedStart = resolve(request.startAt);
  const endAt = resolve(request.endAt);
  if (endAt <= askedStart) throw invalid({ endAt: 'The holiday must end after it starts' });
  if (endAt <= now) throw invalid({ endAt: 'That end has already passed' });
  if (endAt - askedStart > MAX_HOLIDAY_DAYS * DAY) {
    throw invalid({ endAt: `A holiday lasts at most ${MAX_HOLIDAY_DAYS} days` });
  }
  if (askedStart > now + MAX_BOOKING_YEARS * 365 * DAY) {
    throw invalid({ startAt: `Book at most ${MAX_BOOKING_YEARS} years ahead` });
  }
  const startAt = Math.max(askedStart, now);
  // A holiday that starts now replaces the running one, so only a later one can clash with that.
  const others = open.filter(
    ({ type, state }) => type === 'holiday' && (state === 'scheduled' || startAt > now),
  );
  if (others.some((other) => other.startAt < endAt && startAt < (other.endAt ?? Infinity))) {
    throw conflict(
      'holiday_overlap',
      'These dates overlap another holiday. Cancel that one first.',
    );
  }
  if (others.length >= MAX_BOOKED_HOLIDAYS) {
    throw conflict('limit', `At most ${MAX_BOOKED_HOLIDAYS} holidays can be booked`);
  }
  return { startAt, endAt, setbackTemp: request.setbackTemp };
}

export async function startMode(
  change: HomeChange,
  request: StartMode,
  origin: Pick<ModeRow, 'source' | 'createdBy'>,
): Promise<ModeRow> {
  const { tx, home, now } = change;
  const open = await loadOpenModes(tx, home.id);
  const period: Period =
    request.type === 'holiday'
      ? holidayPeriod(change, request, open)
      : {
          startAt: now,
          endAt: request.durationMinutes && now + request.durationMinutes * MINUTE,
          setbackTemp: null,
        };
  const startsNow = period.startAt === now;

  const active = open.find(({ state }) => state === 'active');
  if (active && startsNow) {
    if (active.type === 'holiday' && !request.replaceHoliday) {
      throw conflict('holiday_running', 'A holiday is running. End it first.');
    }
    await setModeState(change, active, 'cancelled');
  }
  if (request.endHolds && startsNow) await withdrawCommands(change);
  if (request.endHolds)
    endHolds(
      change,
      change.rooms.filter(({ hold }) => hold && hold.until > period.startAt),
    );

  const state = startsNow ? 'active' : 'scheduled';
  const mode = only(
    await tx
      .insert(modes)
      .values({ homeId: home.id, type: request.type, state, ...period, ...origin })
      .returning(),
  );
  change.wake('modes', startsNow ? (period.endAt ?? Infinity) : period.startAt);
  return mode;
}
