import { type StartMode, VOICE_PARTY_HOURS } from '@roomtide/core/contract';
import { z } from 'zod';
import type { Context } from '../../foundation/context';
import type { HomeChange } from '../../foundation/home-change';
import { isStationReachable } from '../../foundation/home-view';
import { changeHome } from '../../foundation/run-change';
import { loadOpenModes } from '../../foundation/snapshot';
import { cancelMode } from '../modes/end-mode';
import { startMode } from '../modes/start-mode';
import { type VoiceDevice, DeviceError } from './device';
import type { Speaker } from './links';

const SCENES: Record<string, StartMode> = {
  Home: { type: 'home', durationMinutes: null },
  Away: { type: 'away', durationMinutes: null },
  Party: { type: 'party', durationMinutes: VOICE_PARTY_HOURS * 60 },
};

const commandSchema = z.object({
  command: z.literal('action.devices.commands.ActivateScene'),
  params: z.object({ deactivate: z.boolean() }).partial().optional(),
});

async function endMode(change: HomeChange, { type }: StartMode, userId: string): Promise<void> {
  const open = await loadOpenModes(change.tx, change.home.id);
  const running = open.find((mode) => mode.type === type);
  if (!running) throw new DeviceError('alreadyOff');
  await cancelMode(change, running.id, userId);
}

export function scenes(context: Context, { homeId, userId }: Speaker): VoiceDevice[] {
  return Object.entries(SCENES).map(([name, mode]) => ({
    id: `mode-${mode.type}`,
    description: {
      type: 'action.devices.types.SCENE',
      traits: ['action.devices.traits.Scene'],
      name: { name: `${name} mode`, nicknames: [name] },
      attributes: { sceneReversible: true },
    },
    query: () => ({ online: true, status: 'SUCCESS' }),
    async execute(execution) {
      const command = commandSchema.safeParse(execution).data;
      if (!command) throw new DeviceError('functionNotSupported');
      return changeHome(context, homeId, async (change) => {
        if (command.params?.deactivate) await endMode(change, mode, userId);
        else await startMode(change, mode, { source: 'voice', createdBy: userId });
        return { status: isStationReachable(change.home) ? 'SUCCESS' : 'PENDING' };
      });
    },
  }));
}
