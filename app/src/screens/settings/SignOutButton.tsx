import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useSignOut } from '../../api/auth';
import { Button, confirm } from '../../components';

export function SignOutButton(): ReactNode {
  const signOut = useSignOut();

  async function askFirst(): Promise<void> {
    const confirmed = await confirm({
      icon: LogOut,
      title: 'Sign out?',
      message: 'Your schedules keep running. To sign in again you need a new code by e-mail.',
      confirmLabel: 'Yes, sign out',
      destructive: true,
    });
    if (confirmed) await signOut();
  }

  return (
    <Button label="Sign out" icon={LogOut} variant="outline" tone="danger" onPress={askFirst} />
  );
}
