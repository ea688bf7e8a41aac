import type { Room } from '@roomtide/core/contract';
import Sofa from 'lucide-react-native/icons/sofa';
import { useState, type ReactNode } from 'react';
import { Button, CheckRow, ListGroup, ListRow, Sheet } from '../../../components';
import { ROOM_ICONS } from '../../../format';
import type { SchedulesAndRooms } from '../useSchedulesAndRooms';
import { describeUse } from '../wording';

interface RoomsRowProps extends SchedulesAndRooms {
  scheduleId: string | undefined;
  roomIds: string[];
  editable: boolean;
  onChange: (roomIds: string[]) => void;
}

export function RoomsRow({
  rooms,
  schedules,
  scheduleId,
  roomIds,
  editable,
  onChange,
}: RoomsRowProps): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function toggle(room: Room): void {
    onChange(rooms.map(({ id }) => id).filter((id) => roomIds.includes(id) !== (id === room.id)));
  }

  function consequence(room: Room): string | undefined {
    const chosen = roomIds.includes(room.id);
    if (room.scheduleId === scheduleId) return chosen ? undefined : 'Will keep a manual target';
    const other = schedules.find(({ id }) => id === room.scheduleId);
    if (other) return `${chosen ? 'Will leave' : 'Follows'} ${other.name}`;
    return chosen ? undefined : 'Has no schedule';
  }

  return (
    <>
      <ListRow
        icon={Sofa}
        title="Rooms"
        subtitle={describeUse(roomIds, rooms)}
        onPress={editable && rooms.length > 0 ? () => setOpen(true) : undefined}
      />
      <Sheet open={open} title="Rooms" subtitle="Which rooms follow this schedule?" onClose={close}>
        <ListGroup>
          {rooms.map((room) => (
            <CheckRow
              key={room.id}
              icon={ROOM_ICONS[room.icon].icon}
              title={room.name}
              subtitle={consequence(room)}
              checked={roomIds.includes(room.id)}
              onPress={() => toggle(room)}
            />
          ))}
        </ListGroup>
        <Button label="Done" onPress={close} />
      </Sheet>
    </>
  );
}
