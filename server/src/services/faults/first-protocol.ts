import type { Report, RoomSample } from '@roomtide/core/contract';
import { checkThermometer, UNTRIED } from '@roomtide/core/thermometer';
import type { HomeChange } from '../../foundation/home-change';
import { loadChannels } from '../devices/channels';

const UNNAMED_THERMOMETER = 'unnamed';

function believable(change: HomeChange, sample: RoomSample, at: number): RoomSample {
  const { temp, measuredAt } = sample;
  const room = change.room(sample.roomId);
  const before = room.trust ?? UNTRIED;
  if (temp === null || at < before.heldAt) return sample;

  const heard = { temp, measuredAt: measuredAt ?? at };
  const { trust, believed, faulty } = checkThermometer(before, heard, at);
  change.updateRoom(room, { trust });
  return {
    ...sample,
    ...(believed ?? { temp: null, measuredAt: null, sensorLost: faulty }),
    distrusted: faulty ? [UNNAMED_THERMOMETER] : [],
  };
}

const isOfFirstProtocol = ({ wanted }: RoomSample): boolean => wanted === undefined;

/** Judges the thermometers in samples of protocol 1, as later stations do themselves. */
export async function withThermometersJudged<Sent extends Report>(
  change: HomeChange,
  reports: Sent[],
): Promise<Sent[]> {
  const lost = reports.flatMap(({ rooms }) => rooms).filter(({ sensorLost }) => sensorLost);
  const channels = lost.some(isOfFirstProtocol)
    ? await loadChannels(change.tx, change.home.id)
    : [];
  const hasSensor = (id: string): boolean =>
    channels.some(({ roomId, type }) => roomId === id && type !== 'actuator');

  return reports.map((report) => ({
    ...report,
    rooms: report.rooms.map((sample) => {
      if (!isOfFirstProtocol(sample)) return sample;
      return sample.sensorLost && !hasSensor(sample.roomId)
        ? { ...sample, sensorLost: false, noSensor: true }
        : believable(change, sample, report.at);
    }),
  }));
}
