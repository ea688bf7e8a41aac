import type { FaultKind } from '@roomtide/core/contract';
import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Flame from 'lucide-react-native/icons/flame';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { orGeneric } from '../../format';
import type { Tone } from '../../theme';

interface Sign {
  icon: LucideIcon;
  tone: Tone;
}

const warning = (icon: LucideIcon): Sign => ({ icon, tone: 'warning' });
const danger = (icon: LucideIcon): Sign => ({ icon, tone: 'danger' });

export const FAULT_SIGNS = orGeneric<FaultKind, Sign>(
  {
    frost: danger(ThermometerSnowflake),
    stationOffline: warning(Unplug),
    radioDown: danger(WifiOff),
    noHeat: danger(Flame),
    unresponsive: warning(TriangleAlert),
    alarm: warning(TriangleAlert),
    deviceMissing: warning(Unplug),
    sensorLost: warning(WifiOff),
    noValve: warning(CircleOff),
    noSensor: warning(CircleOff),
    notWarming: warning(Thermometer),
    stuckOpen: warning(ThermometerSun),
    notCooling: warning(ThermometerSun),
    sensorErratic: warning(Thermometer),
    sensorStuck: warning(Thermometer),
    deviceOffline: warning(WifiOff),
    lowBattery: warning(BatteryLow),
  },
  warning(TriangleAlert),
);
