import { useNavigation } from '@react-navigation/native';
import { LIMITS, TOO_MANY_SCHEDULES, type Home, type Room } from '@roomtide/core/contract';
import { localDate } from '@roomtide/core/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useOnline } from '../../api/useOnline';
import {
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Section,
  Skeleton,
  TabHeader,
  toast,
} from '../../components';
import { ROOM_ICONS, formatTemp } from '../../format';
import { useNow } from '../../store/useNow';
import { withHome } from '../no-home/withHome';
import { StationNotice } from '../station/StationNotice';
import { ChooseScheduleSheet } from './ChooseScheduleSheet';
import { ScheduleCard } from './ScheduleCard';
import { TemplateSheet } from './TemplateSheet';
import { useSchedulesAndRooms } from './useSchedulesAndRooms';

export const ScheduleListScreen = withHome(function ScheduleList({ home }: { home: Home }) {
  const navigation = useNavigation();
  const online = useOnline();
  const today = localDate(useNow(), home.timezone);
  const lists = useSchedulesAndRooms(home.id);
  const [adding, setAdding] = useState(false);
  const [choosingFor, setChoosingFor] = useState<Room | null>(null);
  const isOwner = home.role === 'owner';
  const unscheduled = lists.data?.rooms.filter(({ scheduleId }) => scheduleId === null) ?? [];

  const add = {
    label: 'New schedule',
    icon: Plus,
    disabled: !online,
    onPress(): void {
      if (lists.data?.schedules.length === LIMITS.schedulesPerHome) toast.error(TOO_MANY_SCHEDULES);
      else setAdding(true);
    },
  };

  return (
    <Screen
      header={
        <TabHeader
          eyebrow={home.name}
          title="Schedules"
          right={isOwner && <IconButton {...add} />}
        />
      }
      onRefresh={lists.refetch}
    >
      <StationNotice home={home} />
      <QueryView
        query={lists}
        skeleton={[0, 1].map((place) => (
          <Skeleton key={place} height={215} />
        ))}
      >
        {({ schedules, rooms }) =>
          schedules.length === 0 ? (
            <EmptyState
              icon={CalendarDays}
              title="No schedules yet"
              message={`A schedule keeps rooms comfortable when they are used, and saves energy when they are not.${isOwner ? '' : ' The home’s owner can add one.'}`}
              action={isOwner ? { ...add, label: 'Add a schedule' } : undefined}
            />
          ) : (
            schedules.map((schedule) => (
              <ScheduleCard
                key={schedule.id}
                schedule={schedule}
                rooms={rooms}
                season={home.systemMode}
                today={today}
                onPress={() => navigation.navigate('ScheduleEditor', { scheduleId: schedule.id })}
              />
            ))
          )
        }
      </QueryView>
      {unscheduled.length > 0 && (
        <Section title="Without a schedule">
          <ListGroup>
            {unscheduled.map((room) => (
              <ListRow
                key={room.id}
                icon={ROOM_ICONS[room.icon].icon}
                title={room.name}
                subtitle={`Keeps ${formatTemp(room.manualTarget ?? room.targetTemp)} day and night`}
                disabled={!online}
                onPress={isOwner ? () => setChoosingFor(room) : undefined}
              />
            ))}
          </ListGroup>
        </Section>
      )}

      {adding && (
        <TemplateSheet
          season={home.systemMode}
          onChoose={(template) => {
            setAdding(false);
            navigation.navigate('ScheduleEditor', { template });
          }}
          onClose={() => setAdding(false)}
        />
      )}
      {choosingFor && (
        <ChooseScheduleSheet home={home} room={choosingFor} onClose={() => setChoosingFor(null)} />
      )}
    </Screen>
  );
});
