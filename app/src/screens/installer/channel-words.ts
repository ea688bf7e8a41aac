import type { Channel, ChannelType, Installation } from '@roomtide/core/contract';
import { formatList } from '../../format';

export const CHANNEL_TYPES: Record<ChannelType, string> = {
  thermostat: 'Thermostat',
  sensor: 'Sensor',
  actuator: 'Actuator',
};

/** "Channels 1 and 2". */
export function channelsOf({ channels }: Installation, roomId: string): string {
  const numbers = channels.filter((one) => one.roomId === roomId).map(({ number }) => `${number}`);
  if (numbers.length === 0) return 'No channels';
  return `${numbers.length === 1 ? 'Channel' : 'Channels'} ${formatList(numbers)}`;
}

const measures = ({ type }: Channel): boolean => type !== 'actuator';

/** What the channel's room would lose if the channel left it. */
export function lossWithout(
  { channels, rooms }: Installation,
  channel: Channel,
): { title: string; message: string } | null {
  const room = rooms.find(({ id }) => id === channel.roomId);
  const staying = channels.filter(({ id, roomId }) => roomId === room?.id && id !== channel.id);
  if (!room || staying.some((other) => measures(other) === measures(channel))) return null;

  const title = `${room.name} loses its last ${measures(channel) ? 'sensor' : 'actuator'}`;
  if (staying.length === 0) {
    return {
      title,
      message: 'With no channel left it shows as offline, and is neither heated nor cooled.',
    };
  }
  const message = measures(channel)
    ? 'Unless a valve there measures the temperature, it is heated a fifth of the time and never cooled.'
    : 'Nothing will heat or cool it, unless a thermostat there switches a valve itself.';
  return { title, message };
}
