import { LIMITS, type RoomFacts, type ScheduleBlock } from '../contract';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

/** What a newly claimed home follows. A room with no schedule uses its temperatures for modes. */
export const DEFAULT_SCHEDULE = {
  name: 'Everyday',
  comfortHeat: 21,
  ecoHeat: 17,
  comfortCool: 24,
  ecoCool: 27,
  blocks: WEEKDAYS.map((weekday): ScheduleBlock => ({
    weekday,
    start: '06:00',
    end: '22:00',
    level: 'comfort',
  })),
};

export const NO_EARLY_START: RoomFacts['earlyStart'] = {
  coldLeadMinutes: 0,
  coldLeadUntil: 0,
  planned: [],
};

/** A room of a newly claimed home: heating on the default schedule, with nothing over it. */
export function newRoomFacts(timezone: string): RoomFacts {
  return {
    timezone,
    systemMode: 'heating',
    minTarget: LIMITS.minTarget,
    maxTarget: LIMITS.maxTarget,
    allowHeating: true,
    allowCooling: true,
    schedule: { ...DEFAULT_SCHEDULE, exceptions: [] },
    manualTarget: DEFAULT_SCHEDULE.comfortHeat,
    modes: [],
    hold: null,
    windowOpenUntil: null,
    earlyStart: NO_EARLY_START,
  };
}
