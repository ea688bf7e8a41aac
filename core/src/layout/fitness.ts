import type { ChannelType, DeviceRole, FoundDevice, HomeDevice } from '../contract';

type Described = Pick<FoundDevice, 'kind' | 'abilities'>;
type Placed = Pick<HomeDevice, 'roomId' | 'role'>;

export function isActuator({ kind }: Described): boolean {
  return kind === 'valve' || kind === 'thermostat' || kind === 'relay';
}

export function hasDial({ kind }: Described): boolean {
  return kind === 'valve' || kind === 'thermostat';
}

/** A relay's thermometer tells how warm its own electronics are. */
export function isThermometer({ kind, abilities }: Described): boolean {
  return kind !== 'relay' && abilities.includes('temperature');
}

export function suitsRole(device: Described, role: DeviceRole): boolean {
  if (role === 'boiler') return device.kind === 'relay';
  return role === 'unused' || (device.kind === 'sensor' && isThermometer(device));
}

/** Whether `successor` does the main job of `device`. */
export function canReplace(device: Described & Placed, successor: Described): boolean {
  if (device.role) return suitsRole(successor, device.role);
  const onTheWall = ({ kind }: Described): boolean => kind === 'sensor' || kind === 'thermostat';
  return device.kind === successor.kind || (onTheWall(device) && onTheWall(successor));
}

export function isInUse({ roomId, role }: Placed): boolean {
  return roomId !== null || role === 'boiler' || role === 'outdoor';
}

/** Nobody has said yet what it is for. */
export function isNew({ kind, channel, role, membership }: HomeDevice): boolean {
  return kind !== 'unusable' && channel === null && role === null && membership === 'joined';
}

/** A channel that both senses its room and heats it counts as a thermostat. */
export function channelTypeOf(devices: Described[]): ChannelType {
  const has = (kind: Described['kind']): boolean => devices.some((one) => one.kind === kind);
  if (!devices.some(isActuator)) return 'sensor';
  return has('thermostat') || has('sensor') ? 'thermostat' : 'actuator';
}
