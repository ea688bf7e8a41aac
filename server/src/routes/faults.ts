import type { faultRoutes } from '@roomtide/core/contract';
import { requireSnapshot } from '../foundation/snapshot';
import { listDeviceHealth } from '../services/faults/device-health';
import { homeFaults } from '../foundation/fault-view';
import type { Handlers } from './handler';

export const faultHandlers: Handlers<typeof faultRoutes> = {
  listFaults: async ({ db }, { homeId }) => homeFaults(await requireSnapshot(db, homeId)),
  listDeviceHealth: ({ db }, { homeId }) => listDeviceHealth(db, homeId),
};
