import { installerPinSchema, type Home } from '@roomtide/core/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../../api/errors';
import { useEnterInstallerMode } from '../../../api/installer';
import { useOnline } from '../../../api/useOnline';
import { Button, CodeField, Text } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { withHome } from '../../no-home/withHome';
import { EntryFrame } from './EntryFrame';
import { useShowInstallerMode } from './useShowInstallerMode';

export const InstallerPinScreen = withHome(function InstallerPin({
  home,
  navigation,
}: ScreenProps<'InstallerPin'> & { home: Home }): ReactNode {
  const online = useOnline();
  const entry = useEnterInstallerMode();
  const show = useShowInstallerMode();
  const [typed, setTyped] = useState('');

  function submit(pin: string): void {
    if (entry.isPending) return;
    entry.mutate(
      { homeId: home.id, pin },
      { onSuccess: show, onError: (error) => hasErrorCode(error, 'wrong_pin') && setTyped('') },
    );
  }

  return (
    <EntryFrame
      icon={KeyRound}
      title="Enter the installer PIN"
      message={`Unless you have changed it, it is printed on the base station of ${home.name}.`}
    >
      <CodeField
        secret
        autoFocus
        label="Installer PIN"
        value={typed}
        onChange={setTyped}
        onComplete={submit}
        error={entry.error?.message}
      />
      <Button
        label="Unlock"
        disabled={!online || !installerPinSchema.safeParse(typed).success}
        loading={entry.isPending}
        onPress={() => submit(typed)}
      />
      <Text variant="caption" tone="muted" align="center">
        Forgotten it? Create a code under Remote support, use it yourself, and set a new PIN.
      </Text>
      <Button
        label="Use a support code"
        variant="ghost"
        size="small"
        onPress={() => navigation.navigate('InstallerCode')}
      />
    </EntryFrame>
  );
});
