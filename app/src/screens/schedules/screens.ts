import type { ScreenList } from '../../navigation/types';

export type ScheduleParams = {
  ScheduleEditor: { scheduleId?: string };
  ComingUp: { roomId: string };
};

export const scheduleScreens: ScreenList<ScheduleParams> = {};
