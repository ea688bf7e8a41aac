import { useNavigation } from '@react-navigation/native';
import type { Home, Room, Schedule } from '@roomtide/core/contract';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAssignSchedule } from '../../api/schedules';
import { Button, CheckRow, ListGroup, QueryView, Sheet } from '../../components';
import { outcomeOnceDelivered } from '../station/delivery-toast';
import { useSchedulesAndRooms } from './useSchedulesAndRooms';
import { describeUse } from './wording';

interface ChooseScheduleSheetProps {
  home: Home;
  room: Room;
  onClose: () => void;
}

export function ChooseScheduleSheet({ home, room, onClose }: ChooseScheduleSheetProps): ReactNode {
  const navigation = useNavigation();
  const lists = useSchedulesAndRooms(home.id);
  const assign = useAssignSchedule(home.id, room.id);
  const chosenId = assign.isPending ? assign.variables : room.scheduleId;

  async function choose(schedule: Schedule | null): Promise<void> {
    const id = schedule?.id ?? null;
    if (id === room.scheduleId) return onClose();
    const done = `${room.name} ${schedule ? `follows ${schedule.name}` : 'keeps a manual target'}`;
    if (await outcomeOnceDelivered(home.id, assign.mutateAsync(id), { done })) onClose();
  }

  function makeOwn(): void {
    onClose();
    const copyOf = room.scheduleId ?? undefined;
    navigation.navigate('ScheduleEditor', { roomId: room.id, copyOf, template: 'homeAllDay' });
  }

  return (
    <Sheet title="Choose a schedule" subtitle={room.name} onClose={onClose}>
      <QueryView query={lists}>
        {({ schedules, rooms }) => (
          <ListGroup>
            {[...schedules, null].map((schedule) => (
              <CheckRow
                key={schedule?.id ?? 'none'}
                role="radio"
                title={schedule?.name ?? 'No schedule'}
                subtitle={schedule ? describeUse(schedule.roomIds, rooms) : 'Keep a manual target'}
                checked={chosenId === (schedule?.id ?? null)}
                disabled={assign.isPending}
                onPress={() => choose(schedule)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      <Button
        label={room.scheduleId ? 'Copy for this room only' : 'New schedule for this room'}
        icon={room.scheduleId ? Copy : Plus}
        variant="outline"
        onPress={makeOwn}
      />
    </Sheet>
  );
}
