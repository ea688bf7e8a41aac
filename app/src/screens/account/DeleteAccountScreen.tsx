import DoorOpen from 'lucide-react-native/icons/door-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useDeleteAccount } from '../../api/account';
import { useHomes } from '../../api/homes';
import { useOnline } from '../../api/useOnline';
import {
  BackHeader,
  Button,
  confirm,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Section,
  toast,
} from '../../components';
import { formatList, plural } from '../../format';
import { OwnedHomeCard } from './OwnedHomeCard';

export function DeleteAccountScreen(): ReactNode {
  const online = useOnline();
  const deletion = useDeleteAccount();
  const { data: homes = [] } = useHomes();
  const owned = homes.filter(({ role }) => role === 'owner');
  const joinedNames = homes.filter(({ role }) => role === 'member').map(({ name }) => name);

  async function askFirst(): Promise<void> {
    const confirmed = await confirm({
      icon: UserX,
      title: 'Delete your account?',
      message: 'This happens at once, and can’t be undone.',
      confirmLabel: 'Delete for good',
      destructive: true,
    });
    if (confirmed) await toast.outcome(deletion.mutateAsync(), 'Your account was deleted');
  }

  return (
    <Screen
      header={<BackHeader title="Delete account" />}
      footer={
        <Button
          label="Delete my account"
          tone="danger"
          disabled={!online || owned.length > 0}
          loading={deletion.isPending}
          onPress={askFirst}
        />
      }
    >
      {owned.length > 0 && (
        <Notice
          tone="warning"
          title={`You still own ${plural(owned.length, 'home')}`}
          message="A home can’t be left without an owner, so this comes first."
        />
      )}
      {owned.map((home) => (
        <OwnedHomeCard key={home.id} home={home} />
      ))}
      <Section title="What happens">
        <ListGroup>
          <ListRow
            icon={UserX}
            tone="muted"
            title="Your data is deleted"
            subtitle="Name, e-mail address, notifications and settings. What is already in other people’s inboxes stays there."
          />
          {joinedNames.length > 0 && (
            <ListRow
              icon={DoorOpen}
              tone="muted"
              title={`You leave ${plural(joinedNames.length, 'home')}`}
              subtitle={formatList(joinedNames)}
            />
          )}
          <ListRow
            icon={Smartphone}
            tone="muted"
            title="Every phone is signed out"
            subtitle="Your geofencing and voice control stop as well."
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
