import { useNavigation } from '@react-navigation/native';
import type { Home, Room, RoomDestination, Schedule } from '@roomtide/core/contract';
import { clampTarget, levelTemp } from '@roomtide/core/schedule';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useAssignSchedule } from '../../api/schedules';
import { Button, CheckRow, ListGroup, QueryView, Sheet } from '../../components';
import { outcomeOnceDelivered } from '../station/delivery-toast';
import { formatTempShort } from '../../format';
import { ManualTargetStepper } from './ManualTargetStepper';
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
  // Set once "No schedule" is tapped.
  const [manualTarget, setManualTarget] = useState<number>();
  const tappedId = manualTarget === undefined ? room.scheduleId : null;
  const chosenId = assign.isPending ? assign.variables.scheduleId : tappedId;

  async function move(destination: RoomDestination, outcome: string): Promise<void> {
    const done = `${room.name} ${outcome}`;
    if (await outcomeOnceDelivered(home.id, assign.mutateAsync(destination), { done })) onClose();
  }

  function choose(schedule: Schedule | null): void {
    const present = lists.data?.schedules.find(({ id }) => id === room.scheduleId) ?? null;
    if (schedule === present) onClose();
    else if (schedule) void move({ scheduleId: schedule.id }, `follows ${schedule.name}`);
    else
      setManualTarget(
        manualTarget ?? clampTarget(levelTemp(present, home.systemMode, 'eco'), room),
      );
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
                subtitle={
                  schedule ? describeUse(schedule.roomIds, rooms) : 'One temperature, day and night'
                }
                checked={chosenId === (schedule?.id ?? null)}
                disabled={assign.isPending}
                onPress={() => choose(schedule)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {manualTarget !== undefined && (
        <>
          <ManualTargetStepper room={room} value={manualTarget} onChange={setManualTarget} />
          <Button
            label={`Keep ${formatTempShort(manualTarget)}`}
            loading={assign.isPending}
            onPress={() =>
              move(
                { scheduleId: null, manualTarget },
                `keeps ${formatTempShort(manualTarget)} day and night`,
              )
            }
          />
        </>
      )}
      <Button
        label={room.scheduleId ? 'Copy for this room only' : 'New schedule for this room'}
        icon={room.scheduleId ? Copy : Plus}
        variant="outline"
        onPress={makeOwn}
      />
    </Sheet>
  );
}
