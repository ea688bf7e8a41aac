import type { Room } from '@roomtide/core/contract';
import Sofa from 'lucide-react-native/icons/sofa';
import { useState, type ReactNode } from 'react';
import { Button, CheckRow, ListGroup, ListRow, Sheet } from '../../../components';
import { ROOM_ICONS, formatTempShort } from '../../../format';
import type { SchedulesAndRooms } from '../useSchedulesAndRooms';
import { describeUse } from '../wording';
import { LeavingRoom, type Departure } from './LeavingRoom';

interface RoomsRowProps extends SchedulesAndRooms {
  scheduleId: string | undefined;
  roomIds: string[];
  editable: boolean;
  onChange: (roomIds: string[]) => void;
  departures: Departure[];
  onDeparture: (departure: Departure) => void;
}

export function RoomsRow({
  rooms,
  schedules,
  scheduleId,
  roomIds,
  editable,
  onChange,
  departures,
  onDeparture,
}: RoomsRowProps): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function toggle(room: Room): void {
    onChange(rooms.map(({ id }) => id).filter((id) => roomIds.includes(id) !== (id === room.id)));
  }

  function fate({ scheduleId: next, manualTarget }: Departure): string {
    const other = schedules.find(({ id }) => id === next);
    return other ? `follow ${other.name}` : `keep ${formatTempShort(manualTarget)} day and night`;
  }

  function consequence(room: Room): string | undefined {
    const chosen = roomIds.includes(room.id);
    const departure = departures.find((one) => one.room.id === room.id);
    if (room.scheduleId === scheduleId) return departure && `Will ${fate(departure)}`;
    const other = schedules.find(({ id }) => id === room.scheduleId);
    if (other) return `${chosen ? 'Will leave' : 'Follows'} ${other.name}`;
    return chosen ? undefined : 'Has no schedule';
  }

  return (
    <>
      <ListRow
        icon={Sofa}
        title="Rooms"
        subtitle={[
          describeUse(roomIds, rooms),
          ...departures.map((one) => `${one.room.name} will ${fate(one)}`),
        ].join('\n')}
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
        {departures.map((departure) => (
          <LeavingRoom
            key={departure.room.id}
            departure={departure}
            otherSchedules={schedules.filter(({ id }) => id !== scheduleId)}
            onChange={onDeparture}
          />
        ))}
        <Button label="Done" onPress={close} />
      </Sheet>
    </>
  );
}
