import type { Home, Hold } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useRooms } from '../../api/rooms';
import { ListGroup, ListRow, Section, SwitchRow } from '../../components';
import { formatTemp, formatWhen } from '../../format';
import { holdSign } from '../../format/reasons';
import { useNow } from '../../store/useNow';

interface HeldRoom {
  id: string;
  name: string;
  hold: Hold;
}

/** The rooms that will still be on hold at an instant, and so would not follow a mode then. */
export function useHeldRooms(homeId: string, at: number): HeldRoom[] {
  const { data: rooms = [] } = useRooms(homeId);
  return rooms.flatMap(({ id, name, hold }) =>
    hold && Date.parse(hold.until) > at ? { id, name, hold } : [],
  );
}

interface OutrankingHoldsProps {
  home: Home;
  rooms: HeldRoom[];
  /** The mode starts later, and the holds run until then. */
  later?: boolean;
  ending: boolean;
  onChange: (ending: boolean) => void;
}

export function OutrankingHolds({
  home,
  rooms,
  later,
  ending,
  onChange,
}: OutrankingHoldsProps): ReactNode {
  const now = useNow();
  if (rooms.length === 0) return null;
  return (
    <Section title="Rooms on hold">
      <ListGroup>
        {rooms.map(({ id, name, hold }) => (
          <ListRow
            key={id}
            icon={holdSign(hold.kind).icon}
            title={name}
            subtitle={`${formatTemp(hold.temp)} until ${formatWhen(hold.until, home.timezone, now)}`}
          />
        ))}
        <SwitchRow
          title={rooms.length === 1 ? 'End this hold' : 'End these holds'}
          subtitle={`${later ? 'When the holiday starts. ' : ''}Otherwise a hold comes first until it runs out.`}
          value={ending}
          onChange={onChange}
        />
      </ListGroup>
    </Section>
  );
}
