import { PROPOSED_SETBACK, type Installation, type SystemMode } from '@roomtide/core/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactNode } from 'react';
import { request } from '../../../api/client';
import { useInstallerAction } from '../../../api/installer';
import { ListGroup, ListRow, Sheet } from '../../../components';
import { formatList, formatTempShort, plural, SEASONS } from '../../../format';
import { REASONS } from '../../../format/reasons';
import { closeWith } from './close-with';
import { SaveButton } from './SaveButton';

const WATER = {
  heating: {
    title: 'The water must be warm',
    subtitle: 'If you have a heat pump, change it over too. Roomtide cannot.',
  },
  cooling: {
    title: 'The water must be cold',
    subtitle: 'Change your heat pump over too. A boiler would only make warm rooms warmer.',
  },
};

interface ChangeoverSheetProps {
  installation: Installation;
  to: SystemMode;
  onClose: () => void;
}

export function ChangeoverSheet({ installation, to, onClose }: ChangeoverSheetProps): ReactNode {
  const { homeId, rooms } = installation;
  const changeover = useInstallerAction(homeId, () =>
    request('changeOver', { params: { id: homeId }, body: { systemMode: to } }),
  );
  const leftOut = rooms.filter(
    (room) => !(to === 'heating' ? room.allowHeating : room.allowCooling),
  );

  return (
    <Sheet
      icon={SEASONS[to].icon}
      tone={to}
      title={`Change to ${to}?`}
      subtitle="For the whole home"
      onClose={onClose}
    >
      <ListGroup>
        <ListRow icon={Droplet} tone="warning" {...WATER[to]} />
        <ListRow
          icon={CalendarDays}
          tone={to}
          title="Targets change at once"
          subtitle={`Rooms use their ${to} temperatures and limits.`}
        />
        <ListRow
          icon={REASONS.hold.icon}
          tone={to}
          title="All holds end"
          subtitle="They do not come back if you change over again."
        />
        <ListRow
          icon={REASONS.holiday.icon}
          tone={to}
          title={`Holidays go to ${formatTempShort(PROPOSED_SETBACK[to])}`}
          subtitle={`Or back to what was chosen for them in ${to}.`}
        />
        {leftOut.length > 0 && (
          <ListRow
            icon={REASONS.off.icon}
            tone="muted"
            title={`${plural(leftOut.length, 'room')} will be off`}
            subtitle={formatList(leftOut.map(({ name }) => name))}
          />
        )}
      </ListGroup>
      <SaveButton
        action={changeover}
        tone={to}
        label={`Change to ${to}`}
        onPress={() => changeover.mutate(undefined, closeWith(`Changed over to ${to}`, onClose))}
      />
    </Sheet>
  );
}
