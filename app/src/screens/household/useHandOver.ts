import type { Home, Member } from '@roomtide/core/contract';
import Crown from 'lucide-react-native/icons/crown';
import { useTransferHome } from '../../api/household';
import { confirm, toast } from '../../components';

/** Asks, and then makes a member the home's owner. */
export function useHandOver(home: Home): { to(member: Member): Promise<void>; isPending: boolean } {
  const transfer = useTransferHome(home.id);
  return {
    isPending: transfer.isPending,
    async to({ userId, displayName }) {
      const confirmed = await confirm({
        icon: Crown,
        title: `Make ${displayName} the owner?`,
        message: `You stay a member of ${home.name}, and only they can hand it back. Support codes stop working, and the installer PIN goes back to the printed one.`,
        confirmLabel: 'Transfer ownership',
        destructive: true,
      });
      if (confirmed)
        await toast.outcome(transfer.mutateAsync(userId), `${displayName} is now the owner`);
    },
  };
}
