import type {
  DeviceAbility,
  DeviceKind,
  FoundDevice,
  PlacedDevice,
  Plan,
  RoomPlan,
  SystemMode,
} from '../contract';

/** A valve's own thermometer sits on the radiator, so it is the last resort. */
const THERMOMETER_ORDER: readonly DeviceKind[] = ['sensor', 'thermostat', 'valve'];

/** A device in its place. One that the network does not list has no kind and no abilities. */
export interface Fitting extends PlacedDevice {
  kind: DeviceKind | null;
  abilities: readonly DeviceAbility[];
}

export interface RoomFittings {
  all: Fitting[];
  /** The most trusted first. */
  thermometers: Fitting[];
  /** Those that let this season's heat or cold into the room. */
  actuators: Fitting[];
  /** Those that are sent a demand, which a mere dial is too. */
  driven: Fitting[];
}

const isValveOrRelay = ({ kind }: { kind: DeviceKind | null }): boolean =>
  kind === 'valve' || kind === 'relay';

function wiredLayout(found: readonly FoundDevice[]): PlacedDevice[] {
  const roomsWithValves = found.filter(isValveOrRelay).flatMap(({ wired }) => wired?.room ?? []);
  return found.flatMap(({ id, wired }) => {
    if (!wired) return [];
    const dialOnly = roomsWithValves.some((room) => room === wired.room) || undefined;
    return { id, place: wired.channel, dialOnly };
  });
}

export function fittingsOf(plan: Plan, found: readonly FoundDevice[]): Fitting[] {
  return (plan.layout ?? wiredLayout(found)).map((placed) => {
    const device = found.find(({ id, kind }) => id === placed.id && kind !== 'unusable');
    return { ...placed, kind: device?.kind ?? null, abilities: device?.abilities ?? [] };
  });
}

function firstFilled(...choices: Fitting[][]): Fitting[] {
  return choices.find((fittings) => fittings.length > 0) ?? [];
}

export function roomFittings(
  room: RoomPlan,
  fittings: Fitting[],
  systemMode: SystemMode,
): RoomFittings {
  const all = room.channels.flatMap((channel) => fittings.filter(({ place }) => place === channel));
  const ofKind = (wanted: DeviceKind | null): Fitting[] =>
    all.filter(({ kind }) => kind === wanted);
  const serves = ({ kind, abilities, dialOnly = all.some(isValveOrRelay) }: Fitting): boolean =>
    kind === 'relay' ||
    (abilities.includes(systemMode === 'heating' ? 'heat' : 'cool') &&
      (kind === 'valve' || !dialOnly));
  // An unlisted device may be anything, so its room has lost a sensor or valve rather than none.
  const unlisted = ofKind(null);
  return {
    all,
    thermometers: firstFilled(
      THERMOMETER_ORDER.flatMap(ofKind).filter(({ abilities }) =>
        abilities.includes('temperature'),
      ),
      unlisted,
    ),
    actuators: firstFilled(all.filter(serves), unlisted),
    driven: all.filter((fitting) => isValveOrRelay(fitting) || fitting.kind === 'thermostat'),
  };
}
