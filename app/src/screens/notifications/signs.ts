import type { NotificationType } from '@roomtide/core/contract';
import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Clock from 'lucide-react-native/icons/clock';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Router from 'lucide-react-native/icons/router';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Tone } from '../../theme';

export const NOTIFICATION_SIGNS: Record<NotificationType, { icon: LucideIcon; tone: Tone }> = {
  windowOpen: { icon: Grid2x2, tone: 'window' },
  notWarming: { icon: Thermometer, tone: 'warning' },
  frost: { icon: ThermometerSnowflake, tone: 'danger' },
  roomOffline: { icon: WifiOff, tone: 'warning' },
  stationOffline: { icon: Router, tone: 'danger' },
  lowBattery: { icon: BatteryLow, tone: 'warning' },
  modeEnded: { icon: Clock, tone: 'home' },
  earlyArrival: { icon: PlaneLanding, tone: 'holiday' },
  supportRequest: { icon: LifeBuoy, tone: 'primary' },
  installerChange: { icon: Wrench, tone: 'primary' },
  household: { icon: Users, tone: 'primary' },
};
