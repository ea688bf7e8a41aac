import type { Report } from '@roomtide/core/contract';
import { mayRun, roundTarget } from '@roomtide/core/schedule';
import type { HomeChange } from '../../foundation/home-change';
import { roomFacts } from '../../foundation/room-facts';
import { loadHomeFacts } from '../../foundation/snapshot';
import type { RoomRow } from '../../models/rooms';
import { applyTargetChange, targetChange } from './holds';

export async function takeDialTurn(
  change: HomeChange,
  room: RoomRow,
  dial: number,
  { at, systemMode }: Report,
): Promise<void> {
  // A turn from before a changeover must not become the other season's target.
  if (systemMode !== change.home.systemMode || !mayRun(room, systemMode)) return;
  const turn = targetChange(
    roomFacts(await loadHomeFacts(change.tx, change.home), room),
    at,
    { targetTemp: roundTarget(dial), holdHours: null },
    { source: 'wallDial', authorId: null },
  );
  applyTargetChange(change, room, turn);
}
