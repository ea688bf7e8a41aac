import { useNavigation } from '@react-navigation/native';
import type { Home, Reason, Room } from '@roomtide/core/contract';
import { isWarmUp } from '@roomtide/core/schedule';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useSchedules } from '../../api/schedules';
import { useOnline } from '../../api/useOnline';
import { ListGroup, ListRow, Section } from '../../components';
import { formatDayAt, formatTemp } from '../../format';
import { holdSign, ON_TIME, REASONS } from '../../format/reasons';
import { useNow } from '../../store/useNow';
import { ChooseScheduleSheet } from './ChooseScheduleSheet';

/** To be followed by a temperature. */
function nameOf(reason: Reason, hold: Room['hold'], { systemMode }: Home): string {
  const { label } = reason === 'hold' ? holdSign(hold?.kind) : REASONS[reason];
  return isWarmUp(reason) ? `${ON_TIME[systemMode].run} to` : label.toLowerCase();
}

function describeNext({ next, why, hold }: Room, home: Home, now: number): string {
  if (!next) return 'No change is planned';
  const what = nameOf(next.reason, hold, home);
  const target = next.target === null ? '' : ` ${formatTemp(next.target)}`;
  // A pause can end at any moment, and an open contact's end keeps moving.
  if (why.reason === 'window') return `Afterwards: ${what}${target}`;
  return `Next: ${what}${target} ${formatDayAt(next.at, home.timezone, now).replace('today ', '')}`;
}

/** Room Detail's part on the schedule: which one, the next change, and the ways to change it. */
export function RoomSchedule({ home, room }: { home: Home; room: Room }): ReactNode {
  const navigation = useNavigation();
  const online = useOnline();
  const now = useNow();
  const [choosing, setChoosing] = useState(false);
  const { scheduleId } = room;
  const schedule = useSchedules(home.id).data?.find(({ id }) => id === scheduleId);
  const choose = { label: 'Choose', disabled: !online, onPress: () => setChoosing(true) };

  return (
    <Section title="Schedule" action={home.role === 'owner' ? choose : undefined}>
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title={scheduleId ? (schedule?.name ?? 'Schedule') : 'No schedule'}
          subtitle={describeNext(room, home, now)}
          onPress={
            scheduleId ? () => navigation.navigate('ScheduleEditor', { scheduleId }) : undefined
          }
        />
        <ListRow
          icon={CalendarClock}
          title="Coming up"
          subtitle="The next 7 days"
          onPress={() => navigation.navigate('ComingUp', { roomId: room.id })}
        />
      </ListGroup>
      {choosing && (
        <ChooseScheduleSheet home={home} room={room} onClose={() => setChoosing(false)} />
      )}
    </Section>
  );
}
