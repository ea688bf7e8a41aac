import type { Room, Schedule, ScheduleDraft, SystemMode } from '@roomtide/core/contract';
import { clampTarget, levelTemp } from '@roomtide/core/schedule';
import { useState } from 'react';
import type { Departure } from './LeavingRoom';

/** The rooms that the draft takes off the schedule. Each stays at eco until someone chooses. */
export function useDepartures(
  saved: Schedule | undefined,
  draft: ScheduleDraft,
  rooms: Room[],
  season: SystemMode,
): [Departure[], (departure: Departure) => void] {
  const [chosen, setChosen] = useState<Record<string, Departure>>({});
  const departures = rooms
    .filter(({ id }) => saved?.roomIds.includes(id) && !draft.roomIds.includes(id))
    .map((room) => ({
      scheduleId: null,
      manualTarget: clampTarget(levelTemp(draft, season, 'eco'), room),
      ...chosen[room.id],
      room,
    }));
  return [departures, (departure) => setChosen({ ...chosen, [departure.room.id]: departure })];
}
