import type { Report, RoomSample } from '@roomtide/core/contract';
import { mayRun, roundTarget } from '@roomtide/core/schedule';
import type { HomeChange } from '../../foundation/home-change';
import { roomFacts } from '../../foundation/room-facts';
import { loadHomeFacts } from '../../foundation/snapshot';
import type { RoomRow } from '../../models/rooms';
import { isSuperseded } from './commands';
import { applyTargetChange, targetChange } from './holds';

/** Takes a turn as of the time that it was made, which for a station that was offline is long ago. */
export async function takeDialTurn(
  change: HomeChange,
  room: RoomRow,
  { dial, dialAt }: RoomSample,
  { at, systemMode }: Report,
): Promise<void> {
  // A turn from before a changeover must not become the other season's target.
  if (dial === undefined || systemMode !== change.home.systemMode || !mayRun(room, systemMode))
    return;
  const madeAt = Math.min(dialAt ?? at, change.now);
  const facts = roomFacts(await loadHomeFacts(change.tx, change.home), room);
  if (await isSuperseded(change, room, facts, madeAt)) return;
  const turn = targetChange(
    facts,
    madeAt,
    { targetTemp: roundTarget(dial), holdHours: null },
    { source: 'wallDial', authorId: null },
  );
  applyTargetChange(change, room, { ...turn, targetMadeAt: madeAt });
}
