import House from 'lucide-react-native/icons/house';
import { useEffect, useRef } from 'react';
import { useHomes } from '../../api/homes';
import { useCurrentHome } from '../../api/useCurrentHome';
import { toast } from '../../components';
import { goHome, navigationRef } from '../../navigation/navigation-ref';
import type { StackParams } from '../../navigation/types';
import { selectHome } from '../../store/preferences';

const NOT_ABOUT_THE_HOME: (keyof StackParams)[] = [
  'AddHome',
  'DeleteAccount',
  'InstallerCode',
  'InstallerMode',
];

/** When the home on show is lost, closes its screens, which would otherwise show the next home. */
export function LostHomeWatch(): null {
  const { data: homes } = useHomes();
  const home = useCurrentHome();
  const shown = useRef(home);

  useEffect(() => {
    const before = shown.current;
    shown.current = home;
    if (!before || homes?.some(({ id }) => id === before.id)) return;
    toast.show({
      icon: House,
      tone: 'primary',
      message: `${before.name} is no longer one of your homes`,
    });
    const screen = navigationRef.getCurrentRoute()?.name;
    if (NOT_ABOUT_THE_HOME.some((name) => name === screen)) return;
    goHome();
  }, [home, homes]);

  // Without a choice the oldest home shows, so joining an older one elsewhere would switch homes.
  const homeId = home?.id;
  useEffect(() => {
    if (homeId) selectHome(homeId);
  }, [homeId]);

  return null;
}
