import { useNavigation } from '@react-navigation/native';
import type { Home, Room } from '@roomtide/core/contract';
import { isNew } from '@roomtide/core/layout';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useSetup } from '../../api/setup';
import { Button, EmptyState } from '../../components';
import { plural } from '../../format';

export function NoRoomsYet({ home }: { home: Home }): ReactNode {
  const navigation = useNavigation();
  const isOwner = home.role === 'owner';
  const action = { label: 'Set up rooms', onPress: () => navigation.navigate('RoomsSetup') };
  return (
    <EmptyState
      icon={DoorClosed}
      title="No rooms yet"
      message={`Roomtide starts heating once ${isOwner ? 'you have' : 'the owner has'} sorted the valves and sensors into rooms.`}
      action={isOwner ? action : undefined}
    />
  );
}

/** Leads the owner back to set-up while something is left to do there. */
export function UnfinishedSetup({ home, rooms }: { home: Home; rooms: Room[] }): ReactNode {
  const navigation = useNavigation();
  const newCount = useSetup(home.id, { live: false }).data?.devices.filter(isNew).length ?? 0;
  const unnamed = rooms.some(({ named }) => !named);
  if (!unnamed && newCount === 0) return null;
  return (
    <Button
      label={unnamed ? 'Name your rooms' : `Sort ${plural(newCount, 'new device')}`}
      icon={unnamed ? Pencil : Plus}
      variant="outline"
      tone="primary"
      size="small"
      onPress={() => navigation.navigate('RoomsSetup')}
    />
  );
}
