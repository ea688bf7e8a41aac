import { ACCESS_ENDED_MESSAGE, INSTALLER_IDLE_MINUTES } from '@roomtide/core/contract';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../api/errors';
import { isShutOut, useExitInstallerMode, useInstallation } from '../../api/installer';
import { EmptyState, IconButton, QueryView, Screen, TabHeader } from '../../components';
import { useAnnouncement } from '../../components/base/useAnnouncement';
import type { ScreenProps } from '../../navigation/types';
import { useAppEvent } from '../../realtime/useAppEvent';
import { InstallerTheme } from '../../theme';
import { InstallationPanel } from './InstallationPanel';

const ENDED = {
  icon: Lock,
  title: ACCESS_ENDED_MESSAGE,
  message: 'The changes you saved stay. To go on, ask the owner for a new support code.',
};
const IDLE = {
  icon: TimerOff,
  title: 'Installer mode closed',
  message: `It was idle for ${INSTALLER_IDLE_MINUTES} minutes. To go on, enter the PIN or the support code again.`,
};

export function InstallerModeScreen({
  navigation,
  route,
}: ScreenProps<'InstallerMode'>): ReactNode {
  const { homeId } = route.params;
  const [revoked, setRevoked] = useState(false);
  const installation = useInstallation(homeId, !revoked);
  const { data, error } = installation;
  const { mutate: exit } = useExitInstallerMode();

  useAppEvent('grant.revoked', ({ grantId }) => {
    if (grantId === data?.grant?.id) setRevoked(true);
  });
  // A swipe and Android's back key lock the mode too.
  useEffect(() => navigation.addListener('beforeRemove', () => exit()), [exit, navigation]);

  const ending = hasErrorCode(error, 'installer_idle') && !revoked ? IDLE : ENDED;
  const closed = revoked || isShutOut(error);
  useAnnouncement(closed ? ending.title : null);

  return (
    <InstallerTheme>
      <Screen
        header={
          <TabHeader
            eyebrow={closed ? undefined : data?.homeName}
            title="Installer mode"
            left={<IconButton icon={X} label="Exit installer mode" onPress={navigation.goBack} />}
          />
        }
      >
        {closed ? (
          <EmptyState
            {...ending}
            action={{ label: 'Back to Home', icon: House, onPress: navigation.goBack }}
          />
        ) : (
          <QueryView query={installation}>
            {(loaded) => <InstallationPanel installation={loaded} />}
          </QueryView>
        )}
      </Screen>
    </InstallerTheme>
  );
}
