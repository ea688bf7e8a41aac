import type { HomeDevice, Setup } from '@roomtide/core/contract';
import Hand from 'lucide-react-native/icons/hand';
import Power from 'lucide-react-native/icons/power';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ComponentProps } from 'react';
import type { Badge } from '../../components';

type Sign = ComponentProps<typeof Badge>;
type Status = HomeDevice['status'];

/** From one reading to the next, a room changes by less, and a sensor in a hand by more. */
const WARMED_BY = 0.75;

function whatStirred(before: Status, after: Status): Sign | null {
  if (!before || !after) return null;
  const changed = (key: 'setpoint' | 'contactOpen'): boolean =>
    before[key] !== null && after[key] !== null && before[key] !== after[key];
  if (changed('setpoint')) return { icon: Hand, label: 'Turned' };
  if (changed('contactOpen')) return { icon: Hand, label: 'Moved' };
  const rise = (after.temp ?? NaN) - (before.temp ?? NaN);
  return rise >= WARMED_BY ? { icon: TrendingUp, label: 'Warmer' } : null;
}

/** Marks the device that someone has last turned, opened or warmed, so that a glance finds it. */
export function useStirrings({ devices, relayTest }: Setup): (device: HomeDevice) => Sign | null {
  const [seen, setSeen] = useState(devices);
  const [signs, setSigns] = useState(new Map<string, Sign>());

  if (devices !== seen) {
    setSeen(devices);
    const stirred = devices.flatMap(({ id, status }) => {
      const sign = whatStirred(seen.find((old) => old.id === id)?.status ?? null, status);
      return sign ? [[id, sign] as const] : [];
    });
    if (stirred.length > 0) setSigns(new Map(stirred));
  }

  return ({ id }) => {
    const sign = id === relayTest?.deviceId ? { icon: Power, label: 'Testing' } : signs.get(id);
    return sign ? { ...sign, tone: 'primary' } : null;
  };
}
