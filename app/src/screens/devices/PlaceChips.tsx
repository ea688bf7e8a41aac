import { deviceRoleSchema, LIMITS, type HomeDevice, type RoomLabel } from '@roomtide/core/contract';
import { suitsRole } from '@roomtide/core/layout';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Chips, Field, type ChipOption } from '../../components';
import { ROOM_ICONS } from '../../format';
import { ROLES } from './device-words';

export const NEW_ROOM = 'new';

const QUESTIONS: Partial<Record<HomeDevice['kind'], { label: string; hint: string }>> = {
  relay: {
    label: 'What does it heat?',
    hint: 'Roomtide switches it with that room. If it feeds a lamp or an appliance, choose “Not used”.',
  },
  contact: {
    label: 'Whose window is it on?',
    hint: 'The room pauses while it is open. For an inner door, choose “Not used”.',
  },
};

type ListedRoom = RoomLabel & { id: string };

export function roomOptions(rooms: ListedRoom[]): ChipOption<string>[] {
  return [
    ...rooms.map(({ id, name, icon }) => ({ value: id, label: name, icon: ROOM_ICONS[icon].icon })),
    {
      value: NEW_ROOM,
      label: 'New room',
      icon: Plus,
      disabled: rooms.length >= LIMITS.roomsPerHome,
    },
  ];
}

interface PlaceChipsProps {
  device: HomeDevice;
  rooms: ListedRoom[];
  /** Roles that cannot be chosen here, since another device has them. */
  taken?: HomeDevice['role'][];
  /** A room's id, a role, or `NEW_ROOM`. */
  value: string | undefined;
  onChange: (place: string) => void;
}

export function PlaceChips({ device, rooms, taken, ...choice }: PlaceChipsProps): ReactNode {
  const roles = deviceRoleSchema.options
    .filter((role) => suitsRole(device, role) && !taken?.includes(role))
    .map((role) => ({ value: role, ...ROLES[role] }));
  return (
    <Field label="Where is it?" {...QUESTIONS[device.kind]}>
      <Chips wrap label="Place" options={[...roomOptions(rooms), ...roles]} {...choice} />
    </Field>
  );
}
