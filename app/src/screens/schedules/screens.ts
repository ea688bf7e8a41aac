import type { TemplateKey } from '@roomtide/core/schedule';
import type { ScreenList } from '../../navigation/types';
import { ComingUpScreen } from './ComingUpScreen';
import { ScheduleEditorScreen } from './ScheduleEditorScreen';

export type ScheduleParams = {
  /** Without `scheduleId`, a new schedule for `roomId`, from a template or as a copy. */
  ScheduleEditor: { scheduleId?: string; template?: TemplateKey; copyOf?: string; roomId?: string };
  ComingUp: { roomId: string };
};

export const scheduleScreens: ScreenList<ScheduleParams> = {
  ScheduleEditor: ScheduleEditorScreen,
  ComingUp: ComingUpScreen,
};
