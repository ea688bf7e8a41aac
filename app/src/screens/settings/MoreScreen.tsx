import { CommonActions, useNavigation } from '@react-navigation/native';
import type { Home } from '@roomtide/core/contract';
import Crown from 'lucide-react-native/icons/crown';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { useMe } from '../../api/auth';
import { useCurrentHome } from '../../api/useCurrentHome';
import {
  Avatar,
  Badge,
  Card,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Section,
  Stack,
  TabHeader,
  Text,
} from '../../components';
import { space } from '../../theme';
import { PrivacyLink } from '../auth/PrivacyLink';
import { menuFor } from './more-menu';
import { SignOutButton } from './SignOutButton';

export function MoreScreen(): ReactNode {
  const navigation = useNavigation();
  const home = useCurrentHome();
  return (
    <Screen header={<TabHeader eyebrow={home?.name ?? 'Roomtide'} title="More" />}>
      <ProfileCard home={home} />
      {menuFor(home).map((group) => (
        <Section key={group.title} title={group.title}>
          <ListGroup>
            {group.rows.map(({ title, icon, tone, screen }) => (
              <ListRow
                key={title}
                title={title}
                icon={icon}
                tone={tone}
                onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      <Stack gap="xl" style={styles.foot}>
        <SignOutButton />
        <Stack gap="xs" align="center">
          <Text variant="wordmark" tone="muted">
            Roomtide
          </Text>
          <Text variant="caption" tone="muted">
            Version {version}
          </Text>
          <PrivacyLink />
        </Stack>
      </Stack>
    </Screen>
  );
}

function ProfileCard({ home }: { home: Home | undefined }): ReactNode {
  const me = useMe();
  if (!me) return null;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={me.displayName} size={56} />
        <Stack gap="xs" grow>
          <Stack gap="none">
            <Text variant="heading">{me.displayName}</Text>
            <Text variant="caption" tone="muted">
              {me.email}
            </Text>
          </Stack>
          {home && (
            <Badge
              icon={home.role === 'owner' ? Crown : House}
              tone="primary"
              label={home.role === 'owner' ? 'Owner' : 'Member'}
            />
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ foot: { paddingVertical: space.md } });
