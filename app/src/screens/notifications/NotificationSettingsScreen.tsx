import {
  mailedTypeSchema,
  mutableTypeSchema,
  NOTIFICATION_KINDS,
  notificationTypeSchema,
  type MutableNotificationType,
  type NotificationSettings,
  type NotificationType,
} from '@roomtide/core/contract';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  INBOX_SWITCHES,
  MAIL_SWITCHES,
  useFlipSwitch,
  useSwitches,
  type Switches,
} from '../../api/notification-settings';
import { useOnline } from '../../api/useOnline';
import {
  BackHeader,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Section,
  Skeleton,
  SwitchRow,
  Text,
  toast,
} from '../../components';
import { notificationSign } from './signs';

const ALWAYS_ON = notificationTypeSchema.options.filter(
  (type) => !NOTIFICATION_KINDS[type].mutable,
);

function labelOf(type: NotificationType): { title: string; subtitle: string; icon: LucideIcon } {
  const { title, hint, mailed, mutable } = NOTIFICATION_KINDS[type];
  const subtitle = mailed && !mutable ? `${hint}. Also sent by e-mail` : hint;
  return { title, subtitle, icon: notificationSign(type).icon };
}

interface TypeSwitchProps<Type extends MutableNotificationType> {
  switches: Switches<Type>;
  type: Type;
  enabled: boolean;
  disabled?: boolean;
  subtitle?: string;
  'aria-label'?: string;
}

function TypeSwitch<Type extends MutableNotificationType>({
  switches,
  type,
  enabled,
  disabled,
  ...words
}: TypeSwitchProps<Type>): ReactNode {
  const online = useOnline();
  const { mutate, isPending, variables } = useFlipSwitch(switches);
  return (
    <SwitchRow
      {...labelOf(type)}
      {...words}
      value={isPending ? variables.enabled : enabled}
      disabled={disabled || !online}
      onChange={(value) => mutate({ type, enabled: value }, { onError: toast.failure })}
    />
  );
}

function MailSwitches({ told }: { told: NotificationSettings }): ReactNode {
  return (
    <QueryView query={useSwitches(MAIL_SWITCHES)} skeleton={<Skeleton height={340} />}>
      {(mailed) => (
        <ListGroup>
          {mailedTypeSchema.options.map((type) => (
            <TypeSwitch
              key={type}
              switches={MAIL_SWITCHES}
              type={type}
              enabled={told[type] && mailed[type]}
              disabled={!told[type]}
              subtitle={told[type] ? undefined : 'Turned off above'}
              aria-label={`${NOTIFICATION_KINDS[type].title}, by e-mail`}
            />
          ))}
        </ListGroup>
      )}
    </QueryView>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  return (
    <Screen header={<BackHeader title="Notification settings" />}>
      <QueryView query={useSwitches(INBOX_SWITCHES)}>
        {(told) => (
          <>
            <Section title="Tell me about">
              <ListGroup>
                {mutableTypeSchema.options.map((type) => (
                  <TypeSwitch
                    key={type}
                    switches={INBOX_SWITCHES}
                    type={type}
                    enabled={told[type]}
                  />
                ))}
              </ListGroup>
            </Section>
            <Section title="Also by e-mail">
              <MailSwitches told={told} />
            </Section>
            <Section title="Always on">
              <ListGroup>
                {ALWAYS_ON.map((type) => (
                  <ListRow key={type} {...labelOf(type)} />
                ))}
              </ListGroup>
            </Section>
            <Text variant="caption" tone="muted">
              These choices are yours alone, for all your homes. While Roomtide is closed, only
              e-mail reaches you, and the rest waits in the inbox.
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
