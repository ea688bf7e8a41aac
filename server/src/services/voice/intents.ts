import type {
  DeviceCommand,
  ErrorCode,
  Execution,
  IntentReply,
  IntentRequest,
} from '@roomtide/core/contract';
import type { Context } from '../../foundation/context';
import { requireSnapshot } from '../../foundation/snapshot';
import { notFound, Refusal } from '../../refusal';
import {
  type VoiceDevice,
  DeviceError,
  type DeviceErrorCode,
  type Failure,
  failure,
  type Success,
} from './device';
import { linksOf, type Speaker, unlink } from './links';
import { scenes } from './scenes';
import { thermostat } from './thermostat';

const REFUSAL_CODES: Partial<Record<ErrorCode, DeviceErrorCode>> = {
  holiday_running: 'sceneCannotBeApplied',
  not_confirmed: 'transientError',
  not_found: 'deviceNotFound',
  room_off: 'inOffMode',
  station_offline: 'offline',
  station_outdated: 'needsSoftwareUpdate',
};

async function loadDevices(context: Context, speaker: Speaker): Promise<Map<string, VoiceDevice>> {
  const answerBy = performance.now() + context.options.voiceTimeoutMs;
  const snapshot = await requireSnapshot(context.db, speaker.homeId);
  const thermostats = snapshot.rooms.map((room) =>
    thermostat(context, speaker, snapshot, room.id, answerBy),
  );
  return new Map([...thermostats, ...scenes(context, speaker)].map((each) => [each.id, each]));
}

/** Stops at the first step that is refused. */
async function executeInTurn(device: VoiceDevice, steps: Execution[]): Promise<Success | Failure> {
  let outcome: Success = { status: 'SUCCESS' };
  try {
    for (const step of steps) outcome = await device.execute(step);
    return outcome;
  } catch (error) {
    if (error instanceof DeviceError) return failure(error.code);
    if (error instanceof Refusal) return failure(REFUSAL_CODES[error.code] ?? 'actionNotAvailable');
    throw error;
  }
}

/** Devices run side by side, so "all rooms" waits for the station once and not once per room. */
function execute(devices: Map<string, VoiceDevice>, commands: DeviceCommand[]): Promise<object[]> {
  const ids = new Set(commands.flatMap((command) => command.devices.map(({ id }) => id)));
  return Promise.all(
    [...ids].map(async (id) => {
      const device = devices.get(id);
      const steps = commands
        .filter((command) => command.devices.some((named) => named.id === id))
        .flatMap(({ execution }) => execution);
      const outcome = device ? await executeInTurn(device, steps) : failure('deviceNotFound');
      return { ids: [id], ...outcome };
    }),
  );
}

export async function answerIntent(
  context: Context,
  speaker: Speaker,
  { requestId, inputs: [input] }: IntentRequest,
): Promise<IntentReply> {
  const devices = await loadDevices(context, speaker);
  switch (input.intent) {
    case 'action.devices.SYNC': {
      const described = [...devices.values()].map(({ id, description }) => ({
        id,
        ...description,
        willReportState: false,
      }));
      const link = (await linksOf(context.db, speaker.userId)).find(
        ({ homeId }) => homeId === speaker.homeId,
      );
      if (!link) throw notFound();
      return { requestId, payload: { agentUserId: link.agentUserId, devices: described } };
    }
    case 'action.devices.QUERY': {
      const states = input.payload.devices.map(({ id }) => [
        id,
        devices.get(id)?.query() ?? { online: false, ...failure('deviceNotFound') },
      ]);
      return { requestId, payload: { devices: Object.fromEntries(states) } };
    }
    case 'action.devices.EXECUTE':
      return { requestId, payload: { commands: await execute(devices, input.payload.commands) } };
    case 'action.devices.DISCONNECT':
      await unlink(context, speaker);
      return {};
  }
}
