import type { Home, Member } from '@roomtide/core/contract';
import Crown from 'lucide-react-native/icons/crown';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../api/auth';
import { useRemoveMember } from '../../api/household';
import { useOnline } from '../../api/useOnline';
import { Avatar, Badge, Button, confirm, ListRow, Sheet, toast } from '../../components';
import { useHandOver } from './useHandOver';

interface Props {
  home: Home;
  member: Member;
}

export function MemberRow({ home, member }: Props): ReactNode {
  const { userId, displayName, email, role } = member;
  const isMe = useMe()?.id === userId;
  if (home.role === 'owner' && role === 'member' && !isMe)
    return <ManagedRow home={home} member={member} />;
  return (
    <ListRow
      left={<Avatar name={displayName} />}
      title={isMe ? `${displayName} (you)` : displayName}
      subtitle={email}
      right={role === 'owner' && <Badge icon={Crown} tone="primary" label="Owner" />}
    />
  );
}

function ManagedRow({ home, member }: Props): ReactNode {
  const { userId, displayName, email } = member;
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const handOver = useHandOver(home);
  const removal = useRemoveMember(home.id);

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      icon: UserMinus,
      title: `Remove ${displayName}?`,
      message: `They lose access to ${home.name} at once. You can invite them again.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) await toast.outcome(removal.mutateAsync(userId), `${displayName} was removed`);
  }

  return (
    <>
      <ListRow
        left={<Avatar name={displayName} />}
        title={displayName}
        subtitle={email}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        icon={User}
        title={displayName}
        subtitle={email}
      >
        <Button
          label="Make owner"
          icon={Crown}
          variant="outline"
          disabled={!online || removal.isPending}
          loading={handOver.isPending}
          onPress={() => handOver.to(member)}
        />
        <Button
          label="Remove from home"
          icon={UserMinus}
          variant="outline"
          tone="danger"
          disabled={!online || handOver.isPending}
          loading={removal.isPending}
          onPress={remove}
        />
      </Sheet>
    </>
  );
}
