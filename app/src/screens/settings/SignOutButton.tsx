import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useSignOut } from '../../api/auth';
import { useGeofencedHomes } from '../../api/geofence';
import { Button, confirm } from '../../components';
import { signOutWarning } from '../geofence/presence-words';

export function SignOutButton(): ReactNode {
  const signOut = useSignOut();
  const consequence = signOutWarning(useGeofencedHomes()) ?? 'Your schedules keep running.';

  async function askFirst(): Promise<void> {
    const confirmed = await confirm({
      icon: LogOut,
      title: 'Sign out?',
      message: `${consequence} To sign in again you need a new code by e-mail.`,
      confirmLabel: 'Yes, sign out',
      destructive: true,
    });
    if (confirmed) await signOut();
  }

  return (
    <Button label="Sign out" icon={LogOut} variant="outline" tone="danger" onPress={askFirst} />
  );
}
