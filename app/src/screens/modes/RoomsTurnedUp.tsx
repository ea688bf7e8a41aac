import type { Home } from '@roomtide/core/contract';
import { asksMore, clampTarget, levelTemp, mayRun } from '@roomtide/core/schedule';
import type { ReactNode } from 'react';
import { useRooms } from '../../api/rooms';
import { useSchedules } from '../../api/schedules';
import { Notice } from '../../components';
import { formatList, formatTempShort } from '../../format';

/** Names the rooms where a holiday would use more energy than their eco or manual target does. */
export function RoomsTurnedUp({ home, setback }: { home: Home; setback: number }): ReactNode {
  const season = home.systemMode;
  const { data: rooms = [] } = useRooms(home.id);
  const { data: schedules = [] } = useSchedules(home.id);
  const names = rooms.flatMap((room) => {
    const schedule = schedules.find(({ id }) => id === room.scheduleId);
    const lowest = schedule ? levelTemp(schedule, season, 'eco') : room.manualTarget;
    const usual = clampTarget(lowest ?? setback, room);
    return mayRun(room, season) && asksMore(season, clampTarget(setback, room), usual)
      ? `${room.name} (${formatTempShort(usual)})`
      : [];
  });
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatTempShort(setback)} turns the ${season} up`}
      message={`It is ${season === 'heating' ? 'warmer' : 'cooler'} than you otherwise leave ${formatList(names)}.`}
    />
  );
}
