import type { RoomFacts } from '@roomtide/core/contract';
import { scheduleFacts } from '@roomtide/core/schedule';
import type { RoomRow } from '../models/rooms';
import type { HomeFacts } from './snapshot';

export function roomFacts({ home, schedules, modes }: HomeFacts, room: RoomRow): RoomFacts {
  const schedule = schedules.find(({ id }) => id === room.scheduleId);
  const { hold } = room;
  const holdEndedAt = modes.find(({ id }) => id === hold?.endedBy)?.startAt ?? Infinity;
  return {
    timezone: home.timezone,
    systemMode: home.systemMode,
    ...room.limits[home.systemMode],
    allowHeating: room.allowHeating,
    allowCooling: room.allowCooling,
    schedule: schedule ? scheduleFacts(schedule, schedules) : null,
    manualTarget: home.systemMode === 'heating' ? room.manualHeat : room.manualCool,
    modes: modes.map(({ type, startAt, endAt, setbackTemp, warmOnReturn }) => ({
      type,
      startAt,
      endAt,
      setbackTemp,
      warmOnReturn,
    })),
    hold: hold && {
      temp: hold.temp,
      until: Math.min(hold.until, holdEndedAt),
      kind: hold.kind,
      setAt: hold.setAt,
    },
    windowOpenUntil: room.windowOpenUntil,
    earlyStart: {
      coldLeadMinutes: home.coldLeadMinutes,
      coldLeadUntil: home.coldLeadUntil ?? 0,
      planned: room.plannedStarts,
    },
  };
}
