import { unitOf, type DeviceKind, type FoundDevice } from '../contract';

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

/** "Aqara sensor 4F2A" in place of an address, and "output 1" for "l1", which reads as a letter. */
export function deviceName({
  id,
  name,
  vendor,
  kind,
}: Pick<FoundDevice, 'id' | 'name' | 'vendor' | 'kind'>): string {
  const what = `${vendor ?? 'Unknown'} ${kind === 'valve' ? kind : DEVICE_KINDS[kind]}`;
  const readable = name.replace(BARE_ADDRESS, (_, end: string) => `${what} ${end.toUpperCase()}`);
  return (id === unitOf(id) ? readable : readable.replace(/ l?(\d+)$/, ' output $1')) || what;
}
