import type { FaultKind } from '../contract';
import { isThermometer } from '../layout';
import {
  about,
  deviceSymptoms,
  isUnreachable,
  movesWater,
  type WatchedDevice,
} from './device-symptoms';
import type { Symptom } from './episodes';
import { isStuck } from './stillness';
import type { Vitals } from './vitals';

export interface WatchedRoom {
  id: string;
  /** It is switched off for this season, and so needs no valve. */
  isOff: boolean;
  vitals: Vitals | null;
}

/** A radiator that cannot cool is as it should be. */
function equipmentFaults(vitals: Vitals, devices: WatchedDevice[]): FaultKind[] {
  const { noValve, noSensor, systemMode } = vitals;
  const lacksValve = noValve && (systemMode === 'heating' || !devices.some(movesWater));
  const faults: (FaultKind | false)[] = [lacksValve && 'noValve', noSensor && 'noSensor'];
  return faults.filter((kind) => kind !== false);
}

function climateFaults(vitals: Vitals, cutOff: boolean): FaultKind[] {
  const { frost, response, overheating, systemMode } = vitals;
  const faults: (FaultKind | false)[] = [
    frost && 'frost',
    response.failure !== null &&
      !cutOff &&
      !vitals.noValve &&
      (systemMode === 'heating' ? 'notWarming' : 'notCooling'),
    overheating.failingAt !== null && 'stuckOpen',
  ];
  return faults.filter((kind) => kind !== false);
}

function thermometerSymptoms(vitals: Vitals, thermometers: WatchedDevice[]): Symptom[] {
  const blame = (kind: FaultKind, id: string | null): Symptom => {
    const device = thermometers.find((one) => one.id === id);
    return { kind, ...(device && about(device)) };
  };
  const symptoms = vitals.distrusted.map((id) => blame('sensorErratic', id));
  if (!vitals.sensorLost) {
    return isStuck(vitals.stillness)
      ? [...symptoms, blame('sensorStuck', vitals.thermometer)]
      : symptoms;
  }
  const isAccountedFor = symptoms.length > 0 || thermometers.some(isUnreachable);
  return isAccountedFor ? symptoms : [{ kind: 'sensorLost' }];
}

/** One cause gives one symptom: a valve that falls silent is not also a room that is offline. */
export function roomSymptoms(
  room: WatchedRoom,
  devices: WatchedDevice[],
  { now, cutOff }: { now: number; cutOff: boolean },
): Symptom[] {
  const { vitals } = room;
  const thermometers = devices.filter(isThermometer);
  const symptoms = devices.flatMap((device) =>
    deviceSymptoms(device, now).map((symptom): Symptom =>
      symptom.kind === 'deviceOffline' && vitals?.sensorLost && isThermometer(device)
        ? { ...symptom, kind: 'sensorLost' }
        : symptom,
    ),
  );
  if (vitals && !room.isOff) {
    symptoms.push(...equipmentFaults(vitals, devices).map((kind) => ({ kind })));
  }
  if (vitals && !vitals.noSensor) {
    symptoms.push(...thermometerSymptoms(vitals, thermometers));
    symptoms.push(...climateFaults(vitals, cutOff).map((kind) => ({ kind })));
  }
  // A station of protocol 1 names no devices.
  if (vitals?.batteryLow && devices.length === 0) {
    symptoms.push({ kind: 'lowBattery' });
  }
  return symptoms.map((symptom) => ({ ...symptom, roomId: room.id }));
}
