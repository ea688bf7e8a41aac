import type { Hold, Reason, Room, RoomFacts, Stretch, SystemMode } from '@roomtide/core/contract';
import { modeRuns } from '@roomtide/core/schedule';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Hand from 'lucide-react-native/icons/hand';
import Leaf from 'lucide-react-native/icons/leaf';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plane from 'lucide-react-native/icons/plane';
import Power from 'lucide-react-native/icons/power';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import Zap from 'lucide-react-native/icons/zap';
import type { Tone } from '../theme';
import { orGeneric } from './generic';

/** How each reason for a target is shown. Each can be spread into a `Badge`. */
export const REASONS = orGeneric<Reason, { label: string; icon: LucideIcon; tone: Tone }>(
  {
    off: { label: 'Off for this season', icon: Power, tone: 'muted' },
    window: { label: 'Window open', icon: Grid2x2, tone: 'window' },
    hold: { label: 'Hold', icon: Hand, tone: 'warning' },
    holiday: { label: 'Holiday', icon: Plane, tone: 'holiday' },
    away: { label: 'Away', icon: DoorOpen, tone: 'away' },
    party: { label: 'Party', icon: PartyPopper, tone: 'party' },
    earlyStart: { label: 'Early start for the cold', icon: ThermometerSnowflake, tone: 'heating' },
    warmOnTime: { label: 'Warming up early', icon: AlarmClockCheck, tone: 'heating' },
    comfort: { label: 'Comfort', icon: Sun, tone: 'primary' },
    eco: { label: 'Eco', icon: Leaf, tone: 'muted' },
    manual: { label: 'Manual target', icon: SlidersHorizontal, tone: 'muted' },
  },
  { label: 'Set by Roomtide', icon: SlidersHorizontal, tone: 'muted' },
);

/** A Boost is a hold to the rules, and goes by its own name for people. */
export function holdSign(kind: Hold['kind'] | undefined): (typeof REASONS)['hold'] {
  return kind === 'boost' ? { ...REASONS.hold, label: 'Boost', icon: Zap } : REASONS.hold;
}

/** Starting early, in each season's words. */
export const ON_TIME = {
  heating: {
    title: 'Warm on time',
    ready: 'warm',
    run: 'warm-up',
    label: REASONS.warmOnTime.label,
    onReturn: 'Warm when we’re back',
  },
  cooling: {
    title: 'Cool on time',
    ready: 'cool',
    run: 'cool-down',
    label: 'Cooling down early',
    onReturn: 'Cool when we’re back',
  },
};

export function stretchSign(
  { at, reason }: Stretch,
  { hold, modes, systemMode }: RoomFacts,
): (typeof REASONS)[Reason] {
  if (reason === 'hold') return holdSign(hold?.kind);
  if (reason !== 'warmOnTime') return REASONS[reason];
  const { label, onReturn } = ON_TIME[systemMode];
  const isAway = modeRuns(modes).some(
    ({ mode, start, end }) => mode.type !== 'home' && start <= at && at < end,
  );
  return { ...REASONS.warmOnTime, label: isAway ? onReturn : label, tone: systemMode };
}

/** Nothing in it can cool, so a cooling target would be an empty promise. */
export function isResting({ noValve, why }: Room, season: SystemMode): boolean {
  return season === 'cooling' && noValve && why.reason !== 'off';
}
