import type { DeviceHealth, DeviceKind } from '@roomtide/core/contract';
import { formatPercent } from '@roomtide/core/words';
import type { LucideIcon } from 'lucide-react-native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Gauge from 'lucide-react-native/icons/gauge';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Heater from 'lucide-react-native/icons/heater';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Tone } from '../theme';
import { orGeneric } from './generic';

export const DEVICE_ICONS = orGeneric<DeviceKind, LucideIcon>(
  {
    valve: Heater,
    thermostat: Gauge,
    relay: ToggleRight,
    sensor: Thermometer,
    contact: Grid2x2,
    unusable: RadioTower,
  },
  RadioTower,
);

interface DeviceBadge {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
}

const WEAK_BELOW = 30;
const STRONG_FROM = 70;

export function signalBadge({
  online,
  signalPct,
}: Pick<DeviceHealth, 'online' | 'signalPct'>): DeviceBadge | null {
  if (online === false) return { icon: WifiOff, label: 'No signal' };
  if (signalPct === null) return null;
  const level = formatPercent(signalPct);
  if (signalPct < WEAK_BELOW) {
    return { icon: SignalMedium, tone: 'warning', label: `Weak signal ${level}` };
  }
  return { icon: signalPct < STRONG_FROM ? SignalHigh : Signal, label: `Signal ${level}` };
}

export function batteryBadge({
  batteryPct,
  batteryLow,
}: Pick<DeviceHealth, 'batteryPct' | 'batteryLow'>): DeviceBadge | null {
  const level = batteryPct === null ? '' : ` ${formatPercent(batteryPct)}`;
  if (batteryLow) return { icon: BatteryLow, tone: 'warning', label: `Low battery${level}` };
  if (batteryPct === null) return null;
  return { icon: batteryPct < STRONG_FROM ? BatteryMedium : BatteryFull, label: `Battery${level}` };
}
