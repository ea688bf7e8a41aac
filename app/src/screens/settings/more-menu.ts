import type { Home } from '@roomtide/core/contract';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Headset from 'lucide-react-native/icons/headset';
import Heater from 'lucide-react-native/icons/heater';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import HousePlus from 'lucide-react-native/icons/house-plus';
import KeyRound from 'lucide-react-native/icons/key-round';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mic from 'lucide-react-native/icons/mic';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { StackParams } from '../../navigation/types';
import type { Tone } from '../../theme';

/** The screens that open without being told anything. */
type PlainScreen = {
  [Name in keyof StackParams]: undefined extends StackParams[Name] ? Name : never;
}[keyof StackParams];

const GROUPS = ['Comfort', 'Your home', 'Service', 'You'] as const;

interface MenuRow {
  group: (typeof GROUPS)[number];
  title: string;
  icon: LucideIcon;
  tone?: Tone;
  screen: PlainScreen;
  /** Hides the row from users without a home, or from all but its owner. */
  needs?: 'home' | 'owner';
}

const ROWS: MenuRow[] = [
  {
    group: 'Comfort',
    title: 'Weather & prediction',
    icon: CloudSun,
    screen: 'Weather',
    needs: 'home',
  },
  { group: 'Comfort', title: 'Geofencing', icon: LocateFixed, screen: 'Geofencing', needs: 'home' },
  { group: 'Comfort', title: 'Voice assistant', icon: Mic, screen: 'Voice', needs: 'home' },
  { group: 'Comfort', title: 'Statistics', icon: ChartLine, screen: 'Statistics', needs: 'home' },

  {
    group: 'Your home',
    title: 'Rooms and devices',
    icon: Heater,
    screen: 'RoomsSetup',
    needs: 'owner',
  },
  { group: 'Your home', title: 'Health', icon: HeartPulse, screen: 'Health', needs: 'home' },
  { group: 'Your home', title: 'Household', icon: Users, screen: 'Household', needs: 'home' },
  { group: 'Your home', title: 'Add a home', icon: HousePlus, screen: 'AddHome' },

  {
    group: 'Service',
    title: 'Remote support',
    icon: Headset,
    screen: 'RemoteSupport',
    needs: 'owner',
  },
  {
    group: 'Service',
    title: 'Installer mode',
    icon: KeyRound,
    screen: 'InstallerPin',
    needs: 'owner',
  },
  { group: 'Service', title: 'I’m an installer', icon: Wrench, screen: 'InstallerCode' },

  { group: 'You', title: 'Account', icon: User, screen: 'Account' },
  { group: 'You', title: 'Notifications', icon: Bell, screen: 'NotificationSettings' },
  { group: 'You', title: 'Appearance', icon: SunMoon, screen: 'Appearance' },
];

export function menuFor(home: Home | undefined): { title: string; rows: MenuRow[] }[] {
  const has = { home: home !== undefined, owner: home?.role === 'owner' };
  return GROUPS.map((title) => ({
    title,
    rows: ROWS.filter(({ group, needs }) => group === title && (!needs || has[needs])),
  })).filter(({ rows }) => rows.length > 0);
}
