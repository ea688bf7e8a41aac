import { LIMITS, wiredDeviceId } from '@roomtide/core/contract';
import type { ChannelSettings } from '../settings';
import type { ClimateProfile, Profile } from './profile';

type DialChannel = Extract<ChannelSettings, { step: number }>;

const THERMOMETER = { temperature: ['local_temperature', 'temperature'], humidity: 'humidity' };

/** The settings name one season's property, and the other's follows from it. */
function climateByHand({ kind, property, step }: DialChannel): ClimateProfile {
  const season = (name: string): ClimateProfile['seasons']['heating'] => ({
    setpoint: { property: name, min: LIMITS.minTarget, max: LIMITS.maxTarget, step },
    manual: [],
  });
  const cools = kind === 'thermostat' && property.includes('cooling');
  return {
    seasons: {
      heating: season(property.replace('cooling', 'heating')),
      ...(cools && { cooling: season(property) }),
    },
    gettable: false,
    echoed: true,
  };
}

function propertiesByHand(channel: ChannelSettings): Partial<Profile> {
  switch (channel.kind) {
    case 'sensor':
      return THERMOMETER;
    case 'contact':
      return { contact: 'contact' };
    case 'relay':
      return { relay: { property: channel.property, on: 'ON', off: 'OFF', gettable: false } };
    default:
      return {
        ...THERMOMETER,
        climate: climateByHand(channel),
      };
  }
}

/** A device as far as a channel of the settings file describes it. */
export function profileByHand(channel: ChannelSettings): Profile {
  const { number, room, device, kind } = channel;
  const output = 'property' in channel && /(?:state|setpoint)_(.+)/.exec(channel.property)?.[1];
  return {
    id: wiredDeviceId(number),
    name: output ? `${device} ${output}` : device,
    vendor: null,
    model: null,
    kind,
    unusableReason: null,
    wired: { channel: number, room, normallyOpen: kind === 'relay' && channel.normallyOpen },
    ...propertiesByHand(channel),
  };
}

function meantBy(channel: ChannelSettings, found: Profile[]): Profile | undefined {
  if (!('property' in channel)) return found.find(({ kind }) => kind === channel.kind);
  if (channel.kind === 'relay') return found.find((it) => it.relay?.property === channel.property);
  const dials = found.filter(({ climate }) => climate);
  const hasProperty = ({ climate }: Profile): boolean =>
    Object.values(climate?.seasons ?? {}).some((it) => it.setpoint.property === channel.property);
  return dials.length === 1 ? dials[0] : dials.find(hasProperty);
}

function withOptions(climate: ClimateProfile, { kind, step }: DialChannel): ClimateProfile {
  const seasons = Object.entries(climate.seasons)
    .filter(([season]) => kind === 'thermostat' || season === 'heating')
    .map(([season, { setpoint, manual }]) => [
      season,
      { manual, setpoint: { ...setpoint, step: Math.max(setpoint.step, step) } },
    ]);
  return { ...climate, seasons: Object.fromEntries(seasons) };
}

/** One unit's devices, where the settings file has the last word on those that it names. */
export function wire(address: string, found: Profile[], channels: ChannelSettings[]): Profile[] {
  if (channels.length === 0) return found;
  let free = found.filter(({ kind }) => kind !== 'unusable');
  const named = channels.map((channel): Profile => {
    const byHand = profileByHand(channel);
    const meant = meantBy(channel, free);
    if (!meant) {
      const { vendor = null, model = null, battery, temperature } = found[0] ?? {};
      const reads = byHand.temperature && temperature ? { temperature } : {};
      return { ...byHand, ...reads, id: `${address}:${byHand.id}`, vendor, model, battery };
    }
    free = free.filter((it) => it !== meant);
    const { name, kind, wired } = byHand;
    const climate = meant.climate && 'step' in channel && withOptions(meant.climate, channel);
    return { ...meant, name, kind, wired, ...(climate && { climate }) };
  });
  return [...named, ...free];
}
