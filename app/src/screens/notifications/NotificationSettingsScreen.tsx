import { mutableTypeSchema, type MutableNotificationType } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useNotificationSettings, useSetNotificationSetting } from '../../api/notifications';
import { useOnline } from '../../api/useOnline';
import {
  BackHeader,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Section,
  SwitchRow,
  Text,
  toast,
} from '../../components';
import { NOTIFICATION_SIGNS } from './signs';

const WORDS: Record<MutableNotificationType, { title: string; subtitle: string }> = {
  windowOpen: { title: 'Window open', subtitle: 'A window is open, or may be' },
  notWarming: { title: 'Not warming up', subtitle: 'A room heats but stays cold' },
  roomOffline: { title: 'Room offline', subtitle: 'A sensor stops answering' },
  stationOffline: { title: 'Station offline', subtitle: 'Also sent by e-mail' },
  modeEnded: { title: 'Mode ended', subtitle: 'Away, Party or Holiday is over' },
  lowBattery: { title: 'Low battery', subtitle: 'A device needs a new one' },
  supportRequest: { title: 'Support request', subtitle: 'An installer uses your code' },
};

function TypeSwitch({
  type,
  enabled,
}: {
  type: MutableNotificationType;
  enabled: boolean;
}): ReactNode {
  const online = useOnline();
  const { mutate, isPending, variables } = useSetNotificationSetting();
  return (
    <SwitchRow
      {...WORDS[type]}
      icon={NOTIFICATION_SIGNS[type].icon}
      value={isPending ? variables.enabled : enabled}
      disabled={!online}
      onChange={(value) => mutate({ type, enabled: value }, { onError: toast.failure })}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const settings = useNotificationSettings();
  return (
    <Screen header={<BackHeader title="Notification settings" />}>
      <QueryView query={settings}>
        {(enabled) => (
          <>
            <Section title="Tell me about">
              <ListGroup>
                {mutableTypeSchema.options.map((type) => (
                  <TypeSwitch key={type} type={type} enabled={enabled[type]} />
                ))}
              </ListGroup>
            </Section>
            <Section title="Always on">
              <ListGroup>
                <ListRow
                  icon={NOTIFICATION_SIGNS.frost.icon}
                  title="Risk of frost"
                  subtitle="A room falls below 5°. Also sent by e-mail"
                />
                <ListRow
                  icon={NOTIFICATION_SIGNS.installerChange.icon}
                  title="Installer changes"
                  subtitle="With the old and the new value"
                />
              </ListGroup>
            </Section>
            <Text variant="caption" tone="muted">
              These choices are yours alone, for all your homes. While Roomtide is closed,
              notifications wait in the inbox.
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
