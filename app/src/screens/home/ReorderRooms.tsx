import type { Room } from '@roomtide/core/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { useOrderRooms } from '../../api/rooms';
import { useOnline } from '../../api/useOnline';
import { Button, FieldError, IconButton, ListGroup, ListRow, Row, Sheet } from '../../components';

interface ReorderRoomsProps {
  homeId: string;
  rooms: Room[];
}

export function ReorderRooms(props: ReorderRoomsProps): ReactNode {
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        label="Reorder rooms"
        icon={ArrowUpDown}
        variant="ghost"
        size="small"
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title="Reorder rooms"
        subtitle="For everyone in the household."
        onClose={close}
      >
        <OrderForm {...props} onSaved={close} />
      </Sheet>
    </>
  );
}

function OrderForm({
  homeId,
  rooms,
  onSaved,
}: ReorderRoomsProps & { onSaved: () => void }): ReactNode {
  const online = useOnline();
  const save = useOrderRooms(homeId);
  const [ordered, setOrdered] = useState(rooms);

  function move(room: Room, to: number): void {
    const others = ordered.filter((other) => other !== room);
    setOrdered([...others.slice(0, to), room, ...others.slice(to)]);
  }

  return (
    <>
      <ListGroup>
        {ordered.map((room, place) => (
          <ListRow
            key={room.id}
            title={room.name}
            right={
              <Row gap="xs">
                <IconButton
                  icon={ArrowUp}
                  label={`Move ${room.name} up`}
                  disabled={place === 0}
                  onPress={() => move(room, place - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={`Move ${room.name} down`}
                  disabled={place === ordered.length - 1}
                  onPress={() => move(room, place + 1)}
                />
              </Row>
            }
          />
        ))}
      </ListGroup>
      <FieldError message={save.error?.message} />
      <Button
        label="Save order"
        disabled={!online}
        loading={save.isPending}
        onPress={() =>
          save.mutate(
            ordered.map(({ id }) => id),
            { onSuccess: onSaved },
          )
        }
      />
    </>
  );
}
