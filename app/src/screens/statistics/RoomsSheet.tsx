import { MAX_COMPARED_ROOMS, type Room } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Button, CheckRow, ListGroup, Sheet } from '../../components';
import { ROOM_ICONS } from '../../format';

interface RoomsSheetProps {
  rooms: Room[];
  chosenIds: string[];
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

export function RoomsSheet({ rooms, chosenIds, onChange, onClose }: RoomsSheetProps): ReactNode {
  const full = chosenIds.length >= MAX_COMPARED_ROOMS;
  return (
    <Sheet
      onClose={onClose}
      title="Compare rooms"
      subtitle={full ? 'Untick a room to choose another.' : `Choose up to ${MAX_COMPARED_ROOMS}.`}
    >
      <ListGroup>
        {rooms.map(({ id, name, icon }) => {
          const chosen = chosenIds.includes(id);
          return (
            <CheckRow
              key={id}
              icon={ROOM_ICONS[icon].icon}
              title={name}
              checked={chosen}
              disabled={full && !chosen}
              onPress={() =>
                onChange(chosen ? chosenIds.filter((other) => other !== id) : [...chosenIds, id])
              }
            />
          );
        })}
      </ListGroup>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
