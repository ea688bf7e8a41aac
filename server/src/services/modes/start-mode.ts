import { randomUUID } from 'node:crypto';
import type { ChangeHoliday, StartMode } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import type { HomeChange } from '../../foundation/home-change';
import { loadOpenModes } from '../../foundation/snapshot';
import { type ModeRow, modes } from '../../models/modes';
import { conflict, invalid, notFound } from '../../refusal';
import { withdrawCommands } from '../rooms/commands';
import { endHolds } from '../rooms/holds';
import { checkHoliday, edgeInstant } from './holiday-period';
import { callOff } from './mode-state';

type ModeChoices = Pick<StartMode, 'replaceHoliday' | 'endHolds'> & { byUserId: string | null };

/** A booked holiday only marks the holds, so that they keep their own ends if it moves or goes. */
async function endHoldsFor(change: HomeChange, mode: ModeRow): Promise<void> {
  if (mode.state === 'active') {
    await withdrawCommands(change);
    return endHolds(change);
  }
  for (const room of change.rooms) {
    if (!room.hold || room.hold.until <= mode.startAt) continue;
    change.updateRoom(room, { hold: { ...room.hold, endedBy: mode.id } });
  }
}

/** Stores a new or changed mode. One that is under way cancels the other that was. */
async function putInForce(
  change: HomeChange,
  asked: Omit<ModeRow, 'state'>,
  others: ModeRow[],
  choices: ModeChoices,
): Promise<ModeRow> {
  const underWay = asked.startAt <= change.now;
  const mode: ModeRow = { ...asked, state: underWay ? 'active' : 'scheduled' };
  const active = others.find(({ state }) => state === 'active');
  if (active && underWay) {
    if (active.type === 'holiday' && !choices.replaceHoliday) {
      throw conflict('holiday_running', 'A holiday is running. End it first.');
    }
    await callOff(change, active, choices.byUserId);
  }
  if (choices.endHolds) await endHoldsFor(change, mode);
  await change.tx.insert(modes).values(mode).onConflictDoUpdate({ target: modes.id, set: mode });
  change.wake('modes', underWay ? (mode.endAt ?? Infinity) : mode.startAt);
  return mode;
}

export async function startMode(
  change: HomeChange,
  request: StartMode,
  origin: Pick<ModeRow, 'source' | 'createdBy'>,
): Promise<ModeRow> {
  const { tx, home, now } = change;
  const open = await loadOpenModes(tx, home.id);
  const mode = {
    ...origin,
    id: randomUUID(),
    homeId: home.id,
    type: request.type,
    setbackTemp: null,
    otherSeasonSetback: null,
    warmOnReturn:
      request.type !== 'party' && request.type !== 'home' && (request.warmOnReturn ?? true),
    pausesGeofence: request.type === 'party' && (request.pauseGeofence ?? true),
  };
  const choices = { ...request, byUserId: origin.createdBy };
  if (request.type !== 'holiday') {
    const endAt = request.durationMinutes && now + request.durationMinutes * MINUTE;
    return putInForce(change, { ...mode, startAt: now, endAt }, open, choices);
  }
  const startAt = edgeInstant(request.startAt, home.timezone);
  const endAt = edgeInstant(request.endAt, home.timezone);
  checkHoliday({ startAt, endAt }, open, now);
  const holiday = { startAt: Math.max(startAt, now), endAt, setbackTemp: request.setbackTemp };
  return putInForce(change, { ...mode, ...holiday }, open, choices);
}

export async function changeHoliday(
  change: HomeChange,
  modeId: string,
  request: ChangeHoliday & ModeChoices,
): Promise<ModeRow> {
  const { tx, home, now } = change;
  const open = await loadOpenModes(tx, home.id);
  const holiday = open.find(({ id, type }) => id === modeId && type === 'holiday');
  if (!holiday?.endAt) throw notFound('This holiday has already ended');
  const others = open.filter((mode) => mode !== holiday);
  const running = holiday.state === 'active';

  const askedStart = request.startAt
    ? edgeInstant(request.startAt, home.timezone)
    : holiday.startAt;
  if (running && askedStart > now) throw invalid({ startAt: 'This holiday has already begun' });
  const endAt = request.endAt ? edgeInstant(request.endAt, home.timezone) : holiday.endAt;
  checkHoliday({ startAt: running ? holiday.startAt : askedStart, endAt }, others, now);

  const startAt = running ? holiday.startAt : Math.max(askedStart, now);
  const { setbackTemp = holiday.setbackTemp, warmOnReturn = holiday.warmOnReturn } = request;
  // Its holds are due if it now starts at once.
  change.wake('modes', now);
  return putInForce(
    change,
    { ...holiday, startAt, endAt, setbackTemp, warmOnReturn },
    others,
    request,
  );
}

export async function switchByGeofence(change: HomeChange, type: 'home' | 'away'): Promise<void> {
  // With an author, past modes would tell who came and went when.
  await startMode(change, { type, durationMinutes: null }, { source: 'geofence', createdBy: null });
}
