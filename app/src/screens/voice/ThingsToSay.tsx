import { VOICE_PARTY_HOURS, type Home } from '@roomtide/core/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { useRooms } from '../../api/rooms';
import { ListGroup, ListRow, Section } from '../../components';
import { MODES } from '../modes/mode-signs';

const EXAMPLES = {
  heating: { temp: 22, word: 'warmer', icon: Flame },
  cooling: { temp: 24, word: 'cooler', icon: Snowflake },
};

export function ThingsToSay({ home }: { home: Home }): ReactNode {
  const room = useRooms(home.id).data?.[0]?.name ?? 'Kitchen';
  const { temp, word, icon } = EXAMPLES[home.systemMode];
  return (
    <Section title="Things to say">
      <ListGroup>
        <ListRow
          icon={Gauge}
          title={`“Set ${room} to ${temp}”`}
          subtitle="Holds until the schedule next changes"
        />
        <ListRow
          icon={icon}
          tone={home.systemMode}
          title={`“Make ${room} ${word}”`}
          subtitle="Stays within the room’s limits"
        />
        <ListRow
          icon={CalendarClock}
          title={`“Set ${room} to auto”`}
          subtitle="Goes back to the schedule"
        />
        <ListRow
          icon={Thermometer}
          title={`“How warm is ${room}?”`}
          subtitle="Tells you the temperature and target"
        />
        <ListRow
          icon={MODES.away.icon}
          tone="away"
          title="“Start Away mode”"
          subtitle="Lasts until you start Home mode"
        />
        <ListRow
          icon={MODES.party.icon}
          tone="party"
          title="“Start Party mode”"
          subtitle={`Lasts ${VOICE_PARTY_HOURS} hours`}
        />
      </ListGroup>
    </Section>
  );
}
