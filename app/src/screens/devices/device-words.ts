import type { DeviceRole, Equipment, HomeDevice, UnusableReason } from '@roomtide/core/contract';
import { DEVICE_KINDS, isThermometer } from '@roomtide/core/layout';
import type { LucideIcon } from 'lucide-react-native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Flame from 'lucide-react-native/icons/flame';
import { capitalise, formatTemp, orGeneric } from '../../format';

export const ROLES = orGeneric<DeviceRole, { label: string; icon: LucideIcon }>(
  {
    boiler: { label: 'Boiler or pump', icon: Flame },
    outdoor: { label: 'Outdoors', icon: CloudSun },
    unused: { label: 'Not used', icon: CircleSlash },
  },
  { label: 'The house', icon: CircleSlash },
);

export const UNUSABLE_REASONS = orGeneric<UnusableReason, string>(
  {
    pairing: 'Still pairing. Press its button now and then to keep it awake.',
    pairing_failed: 'Pairing did not finish. Reset it, and pair it again near the base station.',
    unknown_model: 'Zigbee2MQTT does not know this model. Updating Zigbee2MQTT may help.',
    disabled: 'It is disabled in Zigbee2MQTT.',
    no_setpoint: 'It has no temperature setting that Roomtide can change.',
    not_climate: 'It has nothing to do with heating or cooling.',
  },
  'Roomtide cannot use it.',
);

const KINDS = orGeneric(DEVICE_KINDS, DEVICE_KINDS.unusable);

export function kindOf({ kind }: HomeDevice): string {
  return capitalise(KINDS[kind]);
}

/** "Radiator valve · SONOFF TRVZB". */
export function whatItIs(device: HomeDevice): string {
  const make = [device.vendor, device.model].filter(Boolean).join(' ');
  return [kindOf(device), make].filter(Boolean).join(' · ');
}

function correctedTemp(device: HomeDevice): number | null {
  const temp = isThermometer(device) ? (device.status?.temp ?? null) : null;
  return temp === null ? null : temp + device.offset;
}

function either(state: boolean | null, yes: string, no: string): string | null {
  if (state === null) return null;
  return state ? yes : no;
}

/** The one thing that tells it from its neighbours: "21.4°", "Open" or "On". Null while it is silent. */
export function mainReading(device: HomeDevice): string | null {
  const { kind, status } = device;
  if (!status?.online) return null;
  if (kind === 'contact') return either(status.contactOpen, 'Open', 'Closed');
  if (kind === 'relay') return either(status.active, 'On', 'Off');
  const temp = correctedTemp(device);
  if (temp !== null) return formatTemp(temp);
  // A valve that follows the room's sensor has no temperature of its own.
  return either(status.active, 'Open', 'Shut');
}

export const NOT_SEEN_YET = 'Not seen yet';

/** Why it has no reading. */
export function silence({ kind, membership, status }: HomeDevice): string {
  if (membership !== 'joined') return membership === 'missing' ? 'Not paired' : 'Leaving';
  if (status?.online === false) return 'No signal';
  if (!status?.lastSeen) return NOT_SEEN_YET;
  // Some valves that follow the room's sensor have nothing of their own to tell.
  return kind === 'valve' ? 'Connected' : 'No reading';
}

export function scheduleNote({ newRoomSchedule }: Equipment): string {
  return newRoomSchedule
    ? `A new room joins the schedule “${newRoomSchedule}”.`
    : 'A new room keeps one temperature until you give it a schedule.';
}
