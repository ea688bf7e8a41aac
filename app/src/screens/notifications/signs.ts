import {
  NOTIFICATION_KINDS,
  type NotificationKind,
  type NotificationSign,
  type NotificationType,
} from '@roomtide/core/contract';
import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Leaf from 'lucide-react-native/icons/leaf';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Router from 'lucide-react-native/icons/router';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import { orGeneric } from '../../format';
import type { Tone } from '../../theme';

interface Sign {
  icon: LucideIcon;
  tone: Tone;
}

const SIGNS: Record<NotificationSign, Sign> = {
  window: { icon: Grid2x2, tone: 'window' },
  thermometer: { icon: Thermometer, tone: 'warning' },
  fault: { icon: TriangleAlert, tone: 'warning' },
  heat: { icon: ThermometerSun, tone: 'warning' },
  frost: { icon: ThermometerSnowflake, tone: 'danger' },
  signal: { icon: WifiOff, tone: 'warning' },
  station: { icon: Router, tone: 'danger' },
  battery: { icon: BatteryLow, tone: 'warning' },
  clock: { icon: Clock, tone: 'home' },
  landing: { icon: PlaneLanding, tone: 'holiday' },
  support: { icon: LifeBuoy, tone: 'primary' },
  wrench: { icon: Wrench, tone: 'primary' },
  leaf: { icon: Leaf, tone: 'primary' },
  people: { icon: Users, tone: 'primary' },
};

/** A type from a newer server has nothing but its own words. */
export const KINDS = orGeneric<NotificationType, Partial<NotificationKind>>(NOTIFICATION_KINDS, {});

export function notificationSign(type: NotificationType): Sign {
  const { sign } = KINDS[type];
  return sign ? SIGNS[sign] : { icon: Bell, tone: 'primary' };
}
