import type { RoomFacts, SetTarget } from '@roomtide/core/contract';
import { boostHold, clampTarget, holdFor, mayRun } from '@roomtide/core/schedule';
import { type Duty, earliest } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import type { RoomRow, StoredHold, TargetChange } from '../../models/rooms';
import { conflict } from '../../refusal';

type HoldOrigin = Pick<StoredHold, 'source' | 'authorId'>;

function refuseIfOff(facts: RoomFacts): void {
  if (mayRun(facts, facts.systemMode)) return;
  const system = facts.systemMode === 'heating' ? 'Heating' : 'Cooling';
  throw conflict('room_off', `${system} is turned off for this room`);
}

export function targetChange(
  facts: RoomFacts,
  now: number,
  request: SetTarget,
  origin: HoldOrigin,
): TargetChange {
  refuseIfOff(facts);
  const hold = holdFor(facts, now, request);
  if (hold) return { hold: { ...hold, ...origin } };
  const temp = clampTarget(request.targetTemp, facts);
  return { hold: null, [facts.systemMode === 'heating' ? 'manualHeat' : 'manualCool']: temp };
}

export function boostChange(facts: RoomFacts, now: number, origin: HoldOrigin): TargetChange {
  refuseIfOff(facts);
  return { hold: { ...boostHold(facts, now), ...origin } };
}

export function endHolds(change: HomeChange, rooms: RoomRow[] = change.rooms): void {
  for (const room of rooms) change.updateRoom(room, { hold: null });
}

export const holdsDuty: Duty = {
  settle(change) {
    endHolds(
      change,
      change.rooms.filter(({ hold }) => hold && hold.until <= change.now),
    );
    return earliest(change.rooms.map(({ hold }) => hold?.until));
  },
};

/** Makes a target change a fact. */
export function applyTargetChange(change: HomeChange, room: RoomRow, target: TargetChange): void {
  change.updateRoom(room, target);
  if (target.hold) change.wake('holds', target.hold.until);
}
