import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useUpdateProfile } from '../../api/account';
import { useMe } from '../../api/auth';
import { useCurrentHome } from '../../api/useCurrentHome';
import { BackHeader, ListGroup, ListRow, Screen, Section } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { SignOutButton } from '../settings/SignOutButton';
import { HomeDetails } from './HomeDetails';
import { NameRow } from './NameRow';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const me = useMe();
  const home = useCurrentHome();
  const profile = useUpdateProfile();
  if (!me) return null;

  return (
    <Screen header={<BackHeader title="Account" />}>
      <Section title="Profile">
        <ListGroup>
          <NameRow
            icon={User}
            label="Your name"
            hint="Your household sees it beside the changes you make."
            name={me.displayName}
            save={(displayName) => profile.mutateAsync({ displayName })}
          />
          <ListRow icon={Mail} title="E-mail address" subtitle={me.email} />
        </ListGroup>
      </Section>
      {home && <HomeDetails key={home.id} home={home} />}
      <Section title="Your data">
        <ListGroup>
          <ListRow
            icon={ShieldCheck}
            title="What data is kept"
            onPress={() => navigation.navigate('DataKept')}
          />
          <ListRow
            icon={UserX}
            tone="danger"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </Section>
      <SignOutButton />
    </Screen>
  );
}
