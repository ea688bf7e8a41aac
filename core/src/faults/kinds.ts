import type { FaultKind, NotificationType, SystemMode } from '../contract';
import { DAY, HOUR, MINUTE } from '../time';

interface FaultSubject {
  home: string;
  /** Null for the boiler's relay, the outdoor sensor and the house itself. */
  room: string | null;
  device: string | null;
  systemMode: SystemMode;
}

interface FaultKindEntry {
  notification: NotificationType;
  /** It shows at once, but is told only when it has lasted this long. */
  tellAfter: number;
  /** If it comes back sooner than this, it is the same episode. */
  overAfter: number;
  /** How long the faults that follow from this one may outlast it before they are told. */
  recovery?: number;
  /** It is one episode, whichever of the room's devices it is put down to. */
  oncePerRoom?: true;
  needsInstaller?: true;
  label: string;
  title(subject: FaultSubject): string;
  advice(subject: FaultSubject): string;
}

/** "Window valve in Hall", but not "Hall valve in Hall". */
function named({ device, room }: FaultSubject, otherwise = 'A device'): string {
  const name = device ?? otherwise;
  const saysWhere = !room || device?.toLowerCase().includes(room.toLowerCase());
  return saysWhere ? name : `${name} in ${room}`;
}

function withoutSensor({ systemMode }: FaultSubject): string {
  return systemMode === 'heating'
    ? 'the room gets the heat that its target usually takes'
    : 'the room is not cooled';
}

export const FAULT_KINDS: Record<FaultKind, FaultKindEntry> = {
  frost: {
    notification: 'frost',
    tellAfter: 0,
    overAfter: 6 * HOUR,
    label: 'Frost risk',
    title: ({ room }) => `Risk of frost in ${room}`,
    advice: ({ systemMode }) =>
      `The room fell below 5°, so its pipes could freeze. ${
        systemMode === 'heating'
          ? 'Check its windows and the heating.'
          : 'The system is set to cooling and will not heat it.'
      }`,
  },
  stationOffline: {
    notification: 'stationOffline',
    tellAfter: 0,
    overAfter: 0,
    label: 'Station offline',
    title: () => 'Base station offline',
    advice: ({ home }) =>
      `Nothing has been heard from ${home} for 10 minutes or more. If the station has power, rooms keep following their schedules. Check its plug and the internet connection.`,
  },
  radioDown: {
    notification: 'deviceFault',
    tellAfter: 10 * MINUTE,
    overAfter: 6 * HOUR,
    recovery: 2 * HOUR,
    label: 'No devices',
    title: () => 'No device is answering',
    advice: () =>
      'The base station cannot reach any valve or sensor. Check that its Zigbee stick is plugged in, then switch the station off and on.',
  },
  noHeat: {
    notification: 'notWarming',
    tellAfter: 0,
    overAfter: DAY,
    recovery: 6 * HOUR,
    label: 'No heat',
    title: () => 'Several rooms are not warming up',
    advice: () =>
      'They have called for heat for hours and stay cold. Check the boiler or heat pump: its power, its water pressure and any error on its display.',
  },
  unresponsive: {
    notification: 'deviceFault',
    tellAfter: 10 * MINUTE,
    overAfter: DAY,
    label: 'Not responding',
    title: (subject) => `${named(subject)} is not responding`,
    advice: ({ room, systemMode }) =>
      `It does not follow the base station, so ${room ? 'the room' : 'the house'} may get no ${systemMode}. Check its power or batteries, and that it is within range.`,
  },
  alarm: {
    notification: 'deviceFault',
    tellAfter: 5 * MINUTE,
    overAfter: DAY,
    label: 'Device fault',
    title: (subject) => `${named(subject)} reports a fault`,
    advice: () =>
      'It may not open or shut. Look for an error on its display. If it is a valve, take it off, check that the pin under it moves, and fit it again.',
  },
  deviceMissing: {
    notification: 'deviceFault',
    tellAfter: 10 * MINUTE,
    overAfter: DAY,
    needsInstaller: true,
    label: 'Not paired',
    title: (subject) => `${named(subject)} is not paired`,
    advice: () =>
      'It has left the base station’s network. Pair it again, replace it or remove it in installer mode.',
  },
  sensorLost: {
    notification: 'roomOffline',
    tellAfter: 0,
    overAfter: DAY,
    oncePerRoom: true,
    label: 'Offline',
    title: ({ room }) => `${room} is offline`,
    advice: (subject) =>
      `Its sensor has stopped answering. Check its battery, and that it is within range. Until it is back, ${withoutSensor(subject)}.`,
  },
  noValve: {
    notification: 'deviceFault',
    // Rooms are incomplete for a while as a house is set up.
    tellAfter: 30 * MINUTE,
    overAfter: HOUR,
    needsInstaller: true,
    label: 'No valve',
    title: ({ room }) => `${room} has no valve`,
    advice: ({ systemMode }) =>
      `Nothing can heat or cool it. In installer mode, give it a valve or a relay, or switch its ${systemMode} off.`,
  },
  noSensor: {
    notification: 'roomOffline',
    tellAfter: 30 * MINUTE,
    overAfter: HOUR,
    needsInstaller: true,
    label: 'No sensor',
    title: ({ room }) => `${room} has no sensor`,
    advice: () =>
      'Nothing measures its temperature, so it cannot be held at its target. Give it a sensor or a thermostat in installer mode.',
  },
  notWarming: {
    notification: 'notWarming',
    // If the boiler has failed, other rooms follow within this time, and one notice does for all.
    tellAfter: 30 * MINUTE,
    overAfter: 3 * DAY,
    label: 'Not warming',
    title: ({ room }) => `${room} is not warming up`,
    advice: () =>
      'It has called for heat for hours and stays cold. Look for an open window. If its radiator or floor is cold, the valve may be stuck or the boiler off.',
  },
  stuckOpen: {
    notification: 'tooWarm',
    tellAfter: 0,
    overAfter: 3 * DAY,
    label: 'Overheats',
    title: ({ room }) => `${room} gets far too warm`,
    advice: () =>
      'It has stayed well above its target for hours. Unless a stove or heater is on, its valve may be stuck open: check that it is fitted tightly and that the pin under it moves.',
  },
  notCooling: {
    notification: 'tooWarm',
    tellAfter: 0,
    overAfter: 3 * DAY,
    label: 'Not cooling',
    title: ({ room }) => `${room} is not cooling down`,
    advice: () =>
      'It has called for cooling for hours and stays warm. Close its windows and blinds, and check that the system is making cold water.',
  },
  sensorErratic: {
    notification: 'roomOffline',
    tellAfter: 0,
    overAfter: 3 * DAY,
    label: 'Faulty sensor',
    title: (subject) => `${named(subject, 'The sensor')} gives wrong readings`,
    advice: () =>
      'It reports temperatures that cannot be true, and those are ignored. Change its battery, and replace it if that does not help.',
  },
  sensorStuck: {
    notification: 'roomOffline',
    tellAfter: 0,
    overAfter: 3 * DAY,
    label: 'Stuck sensor',
    title: (subject) => `${named(subject, 'The sensor')} seems stuck`,
    advice: () =>
      'It has reported the very same temperature for well over a day, so the room may be colder or warmer than shown. Take its battery out and put it back.',
  },
  deviceOffline: {
    notification: 'roomOffline',
    tellAfter: 30 * MINUTE,
    overAfter: DAY,
    label: 'Sensor offline',
    title: (subject) => `${named(subject)} is offline`,
    advice: () => 'It has stopped answering. Check its battery, and that it is within range.',
  },
  lowBattery: {
    notification: 'lowBattery',
    tellAfter: 0,
    overAfter: 7 * DAY,
    label: 'Low battery',
    title: ({ room, device }) => `Low battery in ${room ?? device}`,
    advice: ({ device }) => `${device ?? 'A device in this room'} needs a new battery soon.`,
  },
};
