import { nameKey, type HomeDevice, type RoomLabel, type Setup } from '@roomtide/core/contract';
import { isNew } from '@roomtide/core/layout';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { ListGroup, Section, Text } from '../../components';
import { plural } from '../../format';
import { NOT_SEEN_YET, ROLES, silence } from '../devices/device-words';
import { DeviceRow } from '../devices/DeviceRow';
import { withPlace, withRoom, type Draft, type Edits } from './draft';
import { DraftRoomCard } from './DraftRoomCard';
import { SortSheet } from './SortSheet';
import { useStirrings } from './useStirrings';

/** A phone shows no more rooms than this until it is scrolled. The rest follow the first frame. */
const ROOMS_AT_FIRST = 3;

export interface StepProps {
  setup: Setup;
  draft: Draft;
  edit: (change: (edits: Edits) => Edits) => void;
}

export function introduction({ rooms, devices, proposal, networkListed }: Setup): string {
  const found = devices.filter(isNew);
  if (rooms.some(({ named }) => !named)) {
    return `Your base station reports ${plural(rooms.length, 'room')}. Not sure which is which? Warm a sensor in your hand and watch its reading rise.`;
  }
  if (!networkListed) {
    return 'Your base station has not listed its devices. Check that its program is up to date, and that Zigbee2MQTT is running.';
  }
  const missing = devices.filter(({ membership }) => membership === 'missing').length;
  if (missing > 0) {
    return `Your base station is missing ${plural(missing, 'device')}, marked “Not paired”. Pair each again, and it returns to its place.`;
  }
  if (found.length === 0)
    return 'Every device has its place. Pair another to add to a room, or to start a new one.';
  return [
    `Your base station found ${plural(found.length, rooms.length > 0 ? 'new device' : 'device')}.`,
    proposal.rooms.length > 0 &&
      'Those with a room in their name are sorted already. Tap any that is wrong.',
    found.map(silence).includes(NOT_SEEN_YET) &&
      `“${NOT_SEEN_YET}” is normal at first, and you need not wait.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function SortStep({
  setup,
  draft,
  edit,
  errors,
}: StepProps & { errors: (string | undefined)[] }): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const open = setup.devices.find(({ id }) => id === openId);
  const drawn = useDeferredValue(Infinity, ROOMS_AT_FIRST);
  const stirringOf = useStirrings(setup);

  const rowOf = (device: HomeDevice): ReactNode => (
    <DeviceRow
      key={device.id}
      device={device}
      badge={stirringOf(device)}
      onPress={() => setOpenId(device.id)}
    />
  );

  function place({ id }: HomeDevice, to: string | RoomLabel): void {
    setOpenId(undefined);
    edit((edits) => {
      if (typeof to === 'string') return withPlace(edits, draft, id, to);
      const namesake = draft.rooms.find(({ title }) => nameKey(title) === nameKey(to.name));
      if (namesake) return withPlace(edits, draft, id, namesake.id);
      const roomId = `added ${Object.keys(edits.rooms).length}`;
      return withPlace(withRoom(edits, roomId, { ...to, emitter: null }), draft, id, roomId);
    });
  }

  return (
    <>
      {draft.unsorted.length > 0 && (
        <Section title={`${draft.unsorted.length} to sort`}>
          <Text variant="caption" tone="muted">
            Tap each to say where it is. Turn a dial, open a window or warm a sensor, and that one
            is marked here.
          </Text>
          <ListGroup>{draft.unsorted.map(rowOf)}</ListGroup>
        </Section>
      )}
      {draft.rooms.length > 0 && (
        <Section title="Rooms">
          {draft.rooms.slice(0, drawn).map((room, index) => (
            <DraftRoomCard
              key={room.id}
              room={room}
              error={errors[index]}
              rowOf={rowOf}
              onChange={(changed) => edit((edits) => withRoom(edits, room.id, changed))}
            />
          ))}
        </Section>
      )}
      {(['boiler', 'outdoor', 'unused'] as const).map(
        (role) =>
          draft[role].length > 0 && (
            <Section key={role} title={ROLES[role].label}>
              <ListGroup>{draft[role].map(rowOf)}</ListGroup>
            </Section>
          ),
      )}
      {open && (
        <SortSheet
          setup={setup}
          draft={draft}
          device={open}
          onPlace={(to) => place(open, to)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
