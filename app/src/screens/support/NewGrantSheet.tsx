import { MAX_GRANT_HOURS } from '@roomtide/core/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Headset from 'lucide-react-native/icons/headset';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useCreateGrant } from '../../api/support';
import { useOnline } from '../../api/useOnline';
import {
  Button,
  Chips,
  ListGroup,
  ListRow,
  Notice,
  Section,
  Sheet,
  Stepper,
} from '../../components';

const inHours = (hours: number): string => `${hours} h`;
const PRESETS = [2, 8, 24, MAX_GRANT_HOURS].map((value) => ({ value, label: inHours(value) }));

export function NewGrantSheet({
  homeId,
  onClose,
}: {
  homeId: string;
  onClose: () => void;
}): ReactNode {
  const online = useOnline();
  const creation = useCreateGrant(homeId);
  const [hours, setHours] = useState(2);
  return (
    <Sheet icon={Headset} title="New support code" subtitle="For one installer" onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={Wrench}
          title="They can change the set-up"
          subtitle="Channels, room limits, and heating or cooling. Every change reaches your inbox."
        />
        <ListRow
          icon={EyeOff}
          title="Your household stays private"
          subtitle="They see no members, location, schedules or holidays, nor who is at home."
        />
      </ListGroup>
      <Section title="For how long">
        <Chips label="Usual durations" options={PRESETS} value={hours} onChange={setHours} />
        <ListGroup>
          <Stepper
            label="Access lasts"
            spokenLabel="hours of access"
            subtitle="From now"
            value={hours}
            onChange={setHours}
            min={1}
            max={MAX_GRANT_HOURS}
            format={inHours}
          />
        </ListGroup>
      </Section>
      {creation.error && <Notice tone="danger" message={creation.error.message} />}
      <Button
        label="Create code"
        disabled={!online}
        loading={creation.isPending}
        onPress={() => creation.mutate(hours, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
