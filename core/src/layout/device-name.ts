import type { DeviceKind, FoundDevice } from '../contract';

export const DEVICE_KINDS: Record<DeviceKind, string> = {
  valve: 'radiator valve',
  thermostat: 'thermostat',
  relay: 'relay',
  sensor: 'sensor',
  contact: 'contact',
  unusable: 'device',
};

/** What Zigbee2MQTT calls a device until someone names it. */
const BARE_ADDRESS = /^0x[\da-f]{12}([\da-f]{4})/i;

/** "Aqara sensor 4F2A" in place of an address. Many devices have those digits on their label. */
export function deviceName({
  name,
  vendor,
  kind,
}: Pick<FoundDevice, 'name' | 'vendor' | 'kind'>): string {
  const what = `${vendor ?? 'Unknown'} ${kind === 'valve' ? kind : DEVICE_KINDS[kind]}`;
  return name.replace(BARE_ADDRESS, (_, end: string) => `${what} ${end.toUpperCase()}`) || what;
}
