import {
  DEVICE_TEXT_LENGTH,
  deviceAbilitySchema,
  type DeviceAbility,
  type FoundDevice,
  type UnusableReason,
} from '@roomtide/core/contract';
import { climateProfile } from './climate-profile';
import { findFeature, isGettable, isPublished, isSettable, keyOf, type Feature } from './exposes';
import type { ListedUnit } from './payloads';
import type { Profile } from './profile';
import { quirkOf } from './quirks';

type Definition = NonNullable<ListedUnit['definition']>;
/** One of the devices that a unit holds. */
type Part = Partial<Profile> & Pick<Profile, 'kind'> & { endpoint?: string };

const VALVE = /valve|radiator thermostat|TRV/i;

function endpointsOf(features: Feature[]): (string | undefined)[] {
  return [...new Set(features.map(({ endpoint }) => endpoint))];
}

function thermometerOf(features: Feature[]): Pick<Profile, 'temperature' | 'humidity'> {
  const measures = (it: Feature): boolean =>
    it.type === 'numeric' && isPublished(it) && it.unit !== '°F';
  const thermometer = findFeature(features, ['local_temperature', 'temperature'], measures);
  return {
    temperature: thermometer && [thermometer.property],
    humidity: findFeature(features, ['humidity'], measures)?.property,
  };
}

function climateParts({ exposes, model, description }: Definition): Part[] {
  const quirk = quirkOf(model);
  const isValve = quirk.valve ?? VALVE.test(`${model} ${description}`);
  const endpoints = endpointsOf(exposes.filter(({ group }) => group === 'climate'));
  return endpoints.flatMap((endpoint): Part[] => {
    if (endpoint !== undefined && endpoint === quirk.ignore) return [];
    const features = exposes.filter(
      (it) =>
        it.group !== 'light' &&
        (it.endpoint === endpoint || (endpoints.length === 1 && !it.endpoint)),
    );
    const climate = climateProfile(features, isValve, quirk);
    if (!climate) return [];
    return [
      { kind: isValve ? 'valve' : 'thermostat', endpoint, climate, ...thermometerOf(features) },
    ];
  });
}

function relayParts(exposes: Feature[]): Part[] {
  return exposes.flatMap((feature): Part[] => {
    const { group, property, endpoint, value_on: on, value_off: off } = feature;
    const isOutput = group === 'switch' && keyOf(feature) === 'state' && isSettable(feature);
    if (!isOutput || on === undefined || off === undefined) return [];
    const gettable = isGettable(feature);
    // Only the standard on/off cluster can be asked, and only it has the timed command.
    const countdown = findFeature(
      exposes,
      ['countdown'],
      (it) => it.endpoint === endpoint && it.unit === 's' && isGettable(it),
    );
    const timer = gettable
      ? (countdown?.property ?? property.replace('state', 'on_time'))
      : undefined;
    return [{ kind: 'relay', endpoint, relay: { property, on, off, gettable, timer } }];
  });
}

/** A radiator valve that takes no setpoint is opened and shut like a relay. */
function positionedParts(exposes: Feature[]): Part[] {
  const position = findFeature(exposes, ['valve_position'], isSettable);
  if (!position || !findFeature(exposes, ['pi_heating_demand'])) return [];
  const { property, value_max: on = 100 } = position;
  const relay = { property, on, off: 0, gettable: isGettable(position), heatOnly: true } as const;
  return [{ kind: 'valve', relay, ...thermometerOf(exposes) }];
}

function contactParts(exposes: Feature[]): Part[] {
  return exposes
    .filter((it) => keyOf(it) === 'contact' && it.type === 'binary' && isPublished(it))
    .map(({ endpoint, property }) => ({ kind: 'contact', endpoint, contact: property }));
}

function sensorParts(exposes: Feature[]): Part[] {
  return endpointsOf(exposes).flatMap((endpoint): Part[] => {
    const thermometer = thermometerOf(exposes.filter((it) => it.endpoint === endpoint));
    return thermometer.temperature ? [{ kind: 'sensor', endpoint, ...thermometer }] : [];
  });
}

function unusable(unusableReason: UnusableReason): Part[] {
  return [{ kind: 'unusable', unusableReason }];
}

function partsOf(unit: ListedUnit): Part[] {
  const { definition, disabled, supported, interview_state: interview } = unit;
  if (disabled) return unusable('disabled');
  if (!definition) return unusable(interview === 'FAILED' ? 'pairing_failed' : 'pairing');

  const { exposes } = definition;
  const climates = climateParts(definition);
  if (climates.length > 0) {
    // A thermostat's own switch is its power.
    const isApart = ({ endpoint }: Part): boolean =>
      endpoint !== undefined && climates.every((it) => it.endpoint !== endpoint);
    return [...climates, ...relayParts(exposes).filter(isApart)];
  }
  const positioned = positionedParts(exposes);
  if (positioned.length > 0) return positioned;
  if (exposes.some(({ group }) => group === 'climate')) return unusable('no_setpoint');

  const others = [...relayParts(exposes), ...contactParts(exposes)];
  // Without a hygrometer beside it, the temperature of a relay or a contact is its chip's.
  const sensors = sensorParts(exposes).filter(({ humidity }) => humidity || others.length === 0);
  if (others.length + sensors.length > 0) return [...others, ...sensors];
  if (supported) return unusable('not_climate');
  return unusable(interview === 'FAILED' ? 'pairing_failed' : 'unknown_model');
}

/** The devices in one entry of `bridge/devices`, by its exposes. There is at least one. */
export function profilesOf(unit: ListedUnit): Profile[] {
  const { ieee_address: address, friendly_name: name, definition } = unit;
  const parts = partsOf(unit);
  const profiles = new Map<string, Profile>();
  for (const { endpoint, ...part } of parts) {
    const isShared = parts.filter((it) => it.endpoint === endpoint).length > 1;
    const words =
      parts.length === 1 ? [] : [isShared || !endpoint ? part.kind : '', endpoint ?? ''];
    const output = words.join(' ').trim();
    const id = output ? `${address}:${output.replace(/\W/g, '_').slice(0, 40)}` : address;
    profiles.set(id, {
      id,
      name: `${name} ${output}`.trim(),
      vendor: definition?.vendor || null,
      model: definition?.model || null,
      unusableReason: null,
      wired: null,
      battery: definition?.exposes.some((it) => /^battery(_low|_state)?$/.test(it.property)),
      ...part,
    });
  }
  return [...profiles.values()];
}

/** What the server is told of a device. */
export function describe(profile: Profile): FoundDevice {
  const { id, name, vendor, model, kind, unusableReason, wired, relay, climate } = profile;
  const can: Record<DeviceAbility, unknown> = {
    temperature: profile.temperature,
    humidity: profile.humidity,
    contact: profile.contact,
    battery: profile.battery,
    heat: relay ?? climate?.seasons.heating,
    cool: relay ? !relay.heatOnly : climate?.seasons.cooling,
    activity: relay ?? climate?.activity ?? climate?.opening,
    opening: climate?.opening,
    room_sensor: climate?.roomInput,
    child_lock: climate?.childLock,
    timed_on: relay?.timer,
  };
  return {
    id,
    name: name.slice(0, DEVICE_TEXT_LENGTH),
    vendor: vendor?.slice(0, DEVICE_TEXT_LENGTH) ?? null,
    model: model?.slice(0, DEVICE_TEXT_LENGTH) ?? null,
    kind,
    unusableReason,
    abilities: deviceAbilitySchema.options.filter((ability) => can[ability]),
    wired,
  };
}
