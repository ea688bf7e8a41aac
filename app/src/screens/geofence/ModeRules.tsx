import type { Geofence, Home } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useUpdateGeofence } from '../../api/geofence';
import { useOnline } from '../../api/useOnline';
import { ListGroup, Section, SwitchRow, Text, toast } from '../../components';
import { MODES } from '../modes/mode-signs';

const RULES = [
  { setting: 'awayOnLastExit', mode: 'away', subtitle: 'When the last person leaves' },
  { setting: 'homeOnFirstEntry', mode: 'home', subtitle: 'When the first person arrives' },
] as const;

export function ModeRules({ home, geofence }: { home: Home; geofence: Geofence }): ReactNode {
  const online = useOnline();
  const { mutate, isPending, variables } = useUpdateGeofence(home.id);
  const shown = { ...geofence, ...(isPending && variables) };
  return (
    <Section title="What happens">
      <ListGroup>
        {RULES.map(({ setting, mode, subtitle }) => (
          <SwitchRow
            key={mode}
            icon={MODES[mode].icon}
            tone={mode}
            title={`Switch to ${MODES[mode].label}`}
            subtitle={subtitle}
            value={shown[setting]}
            readOnly={home.role !== 'owner'}
            disabled={!online}
            onChange={(on) => mutate({ [setting]: on }, { onError: toast.failure })}
          />
        ))}
      </ListGroup>
      <Text variant="caption" tone="muted">
        Geofencing never ends a holiday. If you come back early, Roomtide asks.
      </Text>
    </Section>
  );
}
