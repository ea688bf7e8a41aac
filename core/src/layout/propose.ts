import {
  LIMITS,
  nameSchema,
  type Emitter,
  type HomeDevice,
  type Room,
  type RoomIcon,
  type Sorting,
} from '../contract';
import { capitalise } from '../words';
import { hasDial, isActuator, isInUse, isNew, suitsRole } from './fitness';
import {
  APPLIANCE_WORDS,
  BOILER_WORDS,
  DEVICE_WORD,
  FILLER_WORD,
  FLOOR_WORDS,
  HEATING_WORDS,
  OUTDOOR_WORDS,
  ROOM_WORDS,
  STOREY_WORD,
  WINDOW_WORDS,
} from './vocabulary';

type KnownRoom = Pick<Room, 'id' | 'name' | 'named' | 'icon'>;
type ProposedRoom = Sorting['rooms'][number];

/** "livingRoom/TRV_2" is "living", "Room", "TRV", "2". */
function wordsOf(text: string): string[] {
  const spaced = text
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/(\p{L}{3})(\d{1,2})(?![\p{L}\d])/gu, '$1 $2');
  return spaced.match(/[\p{L}\p{M}\d'’]+/gu) ?? [];
}

function plain(text: string): string {
  return wordsOf(text)
    .join(' ')
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss');
}

/** "Living room", "living_room" and "Living" are one room. */
function roomKey(name: string): string {
  return plain(name)
    .replaceAll(' ', '')
    .replace(/(.)room/, '$1');
}

/** The icon that a room's name calls for, if it has a word for a room in it. */
export function iconFor(name: string): RoomIcon | undefined {
  return ROOM_WORDS.find(([, words]) => words.test(plain(name)))?.[0];
}

/** What a room's devices give away about how it is heated. A manifold can feed radiators too. */
export function likelyEmitter(devices: Pick<HomeDevice, 'kind' | 'name'>[]): Emitter | null {
  const relays = devices.filter(({ kind }) => kind === 'relay');
  const hasValve = devices.some(({ kind }) => kind === 'valve');
  if (relays.length === 0) return hasValve ? 'radiator' : null;
  return !hasValve && relays.every(({ name }) => FLOOR_WORDS.test(plain(name))) ? 'floor' : null;
}

/** What is left of a name without the device's own part: "Bedroom 2" of "bedroom 2 valve 1". */
function placeIn({ id, name, vendor, model }: HomeDevice): string {
  const ownWords = plain(`${vendor ?? 'Unknown'} ${model ?? ''}`).split(' ');
  const kept: string[] = [];
  let afterPlace = false;
  for (const word of wordsOf(name)) {
    const key = plain(word);
    const isStorey = key === 'floor' && STOREY_WORD.test(plain(kept.at(-1) ?? ''));
    const isOwn =
      DEVICE_WORD.test(key) ||
      ownWords.includes(key) ||
      id.split(':').some((part) => part === key || part.slice(-4) === key);
    afterPlace = /^\d{1,2}$/.test(key) ? afterPlace : isStorey || !(isOwn || FILLER_WORD.test(key));
    if (afterPlace) kept.push(word);
  }
  return capitalise(kept.join(' '));
}

function isOnAnAppliance(device: HomeDevice): boolean {
  return !hasDial(device) && APPLIANCE_WORDS.test(plain(device.name));
}

/** Whether its name allows that it is there for a room's climate. */
function servesARoom(device: HomeDevice): boolean {
  const [kind, words] = [device.kind, plain(device.name)];
  if (kind === 'valve') return true;
  if (isOnAnAppliance(device) || BOILER_WORDS.test(words)) return false;
  if (kind === 'relay') return HEATING_WORDS.test(words);
  return kind === 'contact' ? WINDOW_WORDS.test(words) : !OUTDOOR_WORDS.test(words);
}

/** The one device whose name says so. Of two, neither is proposed. */
function soleCandidate(
  devices: HomeDevice[],
  role: 'boiler' | 'outdoor',
  words: RegExp,
): string | null {
  if (devices.some((device) => device.role === role)) return null;
  const [first, second] = devices.filter(
    (device) =>
      isNew(device) &&
      suitsRole(device, role) &&
      words.test(plain(device.name)) &&
      !isOnAnAppliance(device),
  );
  return first && !second ? first.id : null;
}

/**
 * Sorts the new devices by their names. What a name does not settle is left out, since a wrong
 * guess would switch a freezer with a room's heating.
 */
export function proposeSorting(devices: HomeDevice[], known: KnownRoom[]): Sorting {
  const boilerId = soleCandidate(devices, 'boiler', BOILER_WORDS);
  const outdoorId = soleCandidate(devices, 'outdoor', OUTDOOR_WORDS);
  const rooms = new Map<string, ProposedRoom>();
  for (const { id, name, icon } of known.filter(({ named }) => named)) {
    const room = { id, name, icon, deviceIds: [] };
    // "Lounge sensor" follows "Lounge valve", whatever its room is called here.
    const places = devices.filter(({ roomId }) => roomId === id).map(placeIn);
    for (const key of places.map(roomKey)) if (!rooms.has(key)) rooms.set(key, room);
    rooms.set(roomKey(name), room);
  }

  const candidates = devices
    .filter((device) => isNew(device) && servesARoom(device))
    .flatMap((device) => {
      const name = nameSchema.safeParse(placeIn(device)).data;
      return name ? [{ device, name, key: roomKey(name) }] : [];
    })
    .sort((a, b) => Number(isActuator(b.device)) - Number(isActuator(a.device)));

  let roomsLeft = LIMITS.roomsPerHome - known.length;
  for (const { device, name, key } of candidates) {
    const icon = iconFor(name);
    // A sensor called "Pete" may be anywhere, but a radiator is in a room.
    const makesARoom = device.kind === 'valve' || (icon && device.kind !== 'contact');
    if (rooms.has(key) || !makesARoom || roomsLeft-- <= 0) continue;
    rooms.set(key, { name, icon: icon ?? 'other', deviceIds: [] });
  }

  const taken = devices.filter(isInUse).length + [boilerId, outdoorId].filter(Boolean).length;
  const placeable = candidates.filter(({ key }) => rooms.has(key));
  for (const { device, key } of placeable.slice(0, Math.max(0, LIMITS.devicesPerHome - taken))) {
    rooms.get(key)?.deviceIds.push(device.id);
  }
  return {
    rooms: [...new Set(rooms.values())].filter(({ deviceIds }) => deviceIds.length > 0),
    boilerId,
    outdoorId,
    unusedIds: devices
      .filter((device) => isNew(device) && isOnAnAppliance(device))
      .map(({ id }) => id),
  };
}
