import type { scheduleRoutes } from '@roomtide/core/contract';
import { changeHome } from '../foundation/run-change';
import { assignSchedule } from '../services/schedules/assign-rooms';
import { deleteSchedule } from '../services/schedules/delete-schedule';
import { createSchedule, saveSchedule } from '../services/schedules/save-schedule';
import { listSchedules } from '../services/schedules/schedule-view';
import { done, type Handlers } from './handler';

export const scheduleHandlers: Handlers<typeof scheduleRoutes> = {
  listSchedules: ({ db }, { homeId }) => listSchedules(db, homeId),
  createSchedule: (context, { homeId, body }) =>
    changeHome(context, homeId, (change) => createSchedule(change, body)),
  saveSchedule: (context, { homeId, params, body }) =>
    changeHome(context, homeId, (change) => saveSchedule(change, params.id, body)),
  deleteSchedule: (context, { homeId, params }) =>
    done(changeHome(context, homeId, (change) => deleteSchedule(change, params.id))),
  assignSchedule: (context, { homeId, params, body }) =>
    done(changeHome(context, homeId, (change) => assignSchedule(change, params.id, body))),
};
