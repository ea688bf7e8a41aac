import { geofencePauseSchema, type Home } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import Clock from 'lucide-react-native/icons/clock';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState, type ReactNode } from 'react';
import { usePauseGeofence } from '../../api/geofence';
import { useOnline } from '../../api/useOnline';
import { Button, FieldError, ListGroup, ListRow, Sheet } from '../../components';
import { zoneLabel } from '../../format';
import { useNow } from '../../store/useNow';
import { DurationPicker } from '../modes/DurationPicker';
import { someonesHomeUntil } from '../modes/someones-home';

export function SomeonesHomeSheet({
  home,
  onClose,
}: {
  home: Home;
  onClose: () => void;
}): ReactNode {
  const now = useNow();
  const online = useOnline();
  const pause = usePauseGeofence(home.id);
  const [minutes, setMinutes] = useState<number | null>(240);
  const { data: chosen, error } = geofencePauseSchema.safeParse({ durationMinutes: minutes });
  const until = chosen && now + chosen.durationMinutes * MINUTE;

  return (
    <Sheet
      title="Someone’s home"
      subtitle="Away ends, and won’t start if you all leave."
      icon={UserRoundCheck}
      onClose={onClose}
    >
      <DurationPicker
        presets={[120, 240, 480]}
        customUnits={['Days', 'Hours', 'Minutes']}
        minutes={minutes}
        onChange={setMinutes}
      />
      {minutes !== 0 && <FieldError message={(error?.issues[0] ?? pause.error)?.message} />}
      {until !== undefined && (
        <ListGroup>
          <ListRow
            icon={Clock}
            tone="muted"
            title={someonesHomeUntil(until, home.timezone, now)}
            subtitle={zoneLabel(home.timezone, until) ?? undefined}
          />
        </ListGroup>
      )}
      <Button
        label="Pause geofencing"
        loading={pause.isPending}
        disabled={!online || !chosen}
        onPress={() => pause.mutate(minutes, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
