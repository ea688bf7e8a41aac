import type { Report } from '@roomtide/core/contract';
import { mayRun, roundTarget } from '@roomtide/core/schedule';
import type { RoomRow } from '../../models/rooms';
import type { HomeChange } from '../home/home-change';
import { loadHomeFacts } from '../home/snapshot';
import { applyTargetChange, targetChange } from './holds';
import { roomFacts } from './room-facts';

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
