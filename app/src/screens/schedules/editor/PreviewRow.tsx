import type { Home, ScheduleDraft } from '@roomtide/core/contract';
import { comingExceptions, scheduleFacts } from '@roomtide/core/schedule';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { Chips, ListRow, Sheet } from '../../../components';
import { formatDateRange } from '../../../format';
import { ComingDays } from '../ComingDays';
import type { SchedulesAndRooms } from '../useSchedulesAndRooms';

interface PreviewRowProps extends SchedulesAndRooms {
  home: Home;
  /** Undefined while the draft is not valid. */
  draft: ScheduleDraft | undefined;
  unsaved: boolean;
  today: string;
}

/** A room's next 7 days, or an exception's, as they would run on the draft with its modes and limits. */
export function PreviewRow({
  home,
  draft,
  unsaved,
  today,
  rooms,
  schedules,
}: PreviewRowProps): ReactNode {
  const [roomId, setRoomId] = useState<string>();
  const followers = rooms.filter(({ id }) => draft?.roomIds.includes(id));
  const choices = followers.length > 0 ? followers : rooms;
  const [exceptionFrom, setExceptionFrom] = useState<string | null>(null);
  const exceptions = comingExceptions(draft?.exceptions ?? [], today);
  const dates = exceptions.find(({ from }) => from === exceptionFrom);
  const subtitle = `The next 7 days${exceptions.length > 0 ? ' and exceptions' : ''}${unsaved ? ', with your changes' : ''}`;

  return (
    <>
      <ListRow
        icon={CalendarClock}
        title="Preview"
        subtitle={subtitle}
        disabled={!draft || rooms.length === 0}
        onPress={() => setRoomId(choices[0]?.id)}
      />
      {draft && roomId && (
        <Sheet
          title="Preview"
          subtitle={followers.length > 0 ? subtitle : 'If a room followed this schedule'}
          onClose={() => setRoomId(undefined)}
        >
          <Chips
            label="Room"
            options={choices.map(({ id, name }) => ({ value: id, label: name }))}
            value={roomId}
            onChange={setRoomId}
            wrap
          />
          {exceptions.length > 0 && (
            <Chips<string | null>
              label="Dates"
              options={[
                { value: null, label: 'Next 7 days' },
                ...exceptions.map(({ name, from, to }) => ({
                  value: from,
                  label: name ?? formatDateRange(from, to),
                })),
              ]}
              value={dates?.from ?? null}
              onChange={setExceptionFrom}
              wrap
            />
          )}
          <ComingDays
            home={home}
            roomId={roomId}
            dates={dates}
            schedule={scheduleFacts(draft, schedules)}
          />
        </Sheet>
      )}
    </>
  );
}
