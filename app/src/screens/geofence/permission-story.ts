import BatteryFull from 'lucide-react-native/icons/battery-full';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { Platform } from 'react-native';
import type { PermissionStory } from '../location/PermissionExplainer';

/** What the system calls location in the background. */
export const ALWAYS = Platform.OS === 'android' ? '“Allow all the time”' : '“Always”';

export const PERMISSION_STORY: PermissionStory = {
  icon: LocateFixed,
  eyebrow: 'Geofencing',
  title: 'Save while you’re out',
  message: `Roomtide uses your location to notice when you leave and come home, even while the app is closed. Allow location, then choose ${ALWAYS}.`,
  points: [
    {
      icon: ShieldCheck,
      title: 'Only “at home” or “out”',
      subtitle: 'Where you go never leaves this phone.',
    },
    {
      icon: Users,
      title: 'Seen by your household',
      subtitle: 'And nobody else. Stop any time.',
    },
    {
      icon: BatteryFull,
      title: 'No constant tracking',
      subtitle: 'It watches one circle around your home.',
    },
  ],
};
