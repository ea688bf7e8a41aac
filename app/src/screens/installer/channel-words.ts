import type { Channel, ChannelType, HomeDevice, Installation } from '@roomtide/core/contract';
import { isActuator, isThermometer } from '@roomtide/core/layout';
import { formatAge, formatList, orGeneric } from '../../format';

export const CHANNEL_TYPES = orGeneric<ChannelType, string>(
  {
    thermostat: 'Thermostat',
    sensor: 'Sensor',
    actuator: 'Actuator',
  },
  'Device',
);

/** "Channels 1 and 2". */
export function channelsOf({ channels }: Installation, roomId: string): string {
  const numbers = channels.filter((one) => one.roomId === roomId).map(({ number }) => `${number}`);
  if (numbers.length === 0) return 'No channels';
  return `${numbers.length === 1 ? 'Channel' : 'Channels'} ${formatList(numbers)}`;
}

export function seenWords({ lastSeen }: Pick<Channel, 'lastSeen'>, now: number): string {
  return lastSeen ? `seen ${formatAge(lastSeen, now)}` : 'never seen';
}

export function devicesOn({ devices }: Installation, { number }: Channel): HomeDevice[] {
  return devices.filter(({ channel }) => channel === number);
}

/** A channel stands for itself where its station does not name its devices. */
type Part = HomeDevice | Channel;

const measures = (part: Part): boolean =>
  'kind' in part ? isThermometer(part) : part.type !== 'actuator';
const heats = (part: Part): boolean =>
  'kind' in part ? isActuator(part) : part.type === 'actuator';

const HOUSE_LOSSES = {
  boiler: {
    title: 'Nothing will start the boiler',
    message: 'Rooms get heat only while the boiler runs by its own controls.',
  },
  outdoor: {
    title: 'The home loses its outdoor sensor',
    message: 'The weather forecast takes its place, if there is one.',
  },
  unused: null,
};

/** What its room or the home would lose if the device or the channel left its place. */
export function lossWithout(
  installation: Installation,
  leaving: Part,
): { title: string; message: string } | null {
  if ('role' in leaving && leaving.role) return HOUSE_LOSSES[leaving.role];
  const room = installation.rooms.find(({ id }) => id === leaving.roomId);
  if (!room) return null;

  function partsOf(part: Part): Part[] {
    const devices = 'kind' in part ? [] : devicesOn(installation, part);
    return devices.length > 0 ? devices : [part];
  }
  const gone = partsOf(leaving);
  const staying = installation.channels
    .filter(({ roomId }) => roomId === room.id)
    .flatMap(partsOf)
    .filter((part) => !gone.includes(part));
  const losesLast = (does: (part: Part) => boolean): boolean =>
    gone.some(does) && !staying.some(does);

  if (staying.length === 0) {
    return {
      title: `${room.name} loses its last device`,
      message: 'It keeps its history, and is neither heated nor cooled.',
    };
  }
  if (losesLast(heats)) {
    return {
      title: `${room.name} loses its last actuator`,
      message: 'Nothing will heat or cool it.',
    };
  }
  return losesLast(measures)
    ? {
        title: `${room.name} loses its last sensor`,
        message: 'It gets the heat that its target usually takes, and is never cooled.',
      }
    : null;
}
