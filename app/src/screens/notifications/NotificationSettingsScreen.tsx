import {
  mutableTypeSchema,
  NOTIFICATION_KINDS,
  notificationTypeSchema,
  type MutableNotificationType,
  type NotificationType,
} from '@roomtide/core/contract';
import type { LucideIcon } from 'lucide-react-native';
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
import { notificationSign } from './signs';

const ALWAYS_ON = notificationTypeSchema.options.filter(
  (type) => !NOTIFICATION_KINDS[type].mutable,
);

function labelOf(type: NotificationType): { title: string; subtitle: string; icon: LucideIcon } {
  const { title, hint } = NOTIFICATION_KINDS[type];
  return { title, subtitle: hint, icon: notificationSign(type).icon };
}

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
      {...labelOf(type)}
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
                {ALWAYS_ON.map((type) => (
                  <ListRow key={type} {...labelOf(type)} />
                ))}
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
