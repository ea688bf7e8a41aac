import type { RoomFacts } from '@roomtide/core/contract';
import { scheduleFacts } from '@roomtide/core/schedule';
import type { RoomRow } from '../models/rooms';
import type { HomeFacts } from './snapshot';

export function roomFacts({ home, schedules, modes }: HomeFacts, room: RoomRow): RoomFacts {
  const schedule = schedules.find(({ id }) => id === room.scheduleId);
  return {
    timezone: home.timezone,
    systemMode: home.systemMode,
    minTarget: room.minTarget,
    maxTarget: room.maxTarget,
    allowHeating: room.allowHeating,
    allowCooling: room.allowCooling,
    schedule: schedule ? scheduleFacts(schedule, schedules) : null,
    manualTarget: home.systemMode === 'heating' ? room.manualHeat : room.manualCool,
    modes: modes.map(({ type, startAt, endAt, setbackTemp }) => ({
      type,
      startAt,
      endAt,
      setbackTemp,
    })),
    hold: room.hold && { temp: room.hold.temp, until: room.hold.until },
    windowOpenUntil: room.windowOpenUntil,
    earlyStart: {
      coldLeadMinutes: home.coldLeadMinutes,
      coldLeadUntil: home.coldLeadUntil ?? 0,
      planned: room.plannedStarts,
    },
  };
}
