import {
  ON_TARGET_DEGREES,
  weekdayName,
  type Advice,
  type SystemMode,
  type WeeklyHold,
} from '@roomtide/core/contract';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Leaf from 'lucide-react-native/icons/leaf';
import Repeat from 'lucide-react-native/icons/repeat';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import {
  formatDuration,
  formatList,
  formatTempShort,
  nameAdvice,
  plural,
  orGeneric,
} from '../../../format';

interface AdviceWords {
  icon: LucideIcon;
  title: string;
  /** The title once it has been applied. */
  done: string;
  evidence: string;
}

const ICONS = orGeneric<Advice['kind'], LucideIcon>(
  {
    lowerComfort: Thermometer,
    deepenEco: Leaf,
    endEarlier: Clock,
    adoptHold: Repeat,
    shortenAiring: Wind,
  },
  Thermometer,
);

function describeHolds(holds: WeeklyHold[]): string {
  const days = formatList([...new Set(holds.map(({ weekday }) => weekdayName(weekday)))]);
  const only = holds.length === 1 ? holds[0] : undefined;
  return only
    ? `It was set to ${formatTempShort(only.temp)} by hand from about ${only.start} to ${only.end} on ${only.weeks} of the last 4 ${days}s.`
    : `It is set by hand at about the same times nearly every ${days}.`;
}

function evidenceFor(advice: Advice, season: SystemMode): string {
  switch (advice.kind) {
    case 'lowerComfort':
    case 'deepenEco':
      return `${advice.kind === 'deepenEco' ? 'Eco' : 'Comfort'} is ${formatTempShort(advice.from)} for ${plural(Math.round(advice.hoursPerWeek), 'hour')} a week.`;
    case 'endEarlier':
      return `The temperature stays within ${ON_TARGET_DEGREES}° for ${formatDuration(advice.coastMinutes)} after ${season} stops.`;
    case 'adoptHold':
      return describeHolds(advice.holds);
    case 'shortenAiring': {
      const often = advice.timesPerWeek === 1 ? 'once' : `${advice.timesPerWeek} times`;
      return `The window stays open for about ${formatDuration(advice.typicalMinutes)}, ${often} a week. Opened wide, it swaps the air before the walls ${season === 'heating' ? 'cool down' : 'warm up'}.`;
    }
    default:
      return 'Update the app to see why.';
  }
}

export function describeAdvice(advice: Advice, season: SystemMode): AdviceWords {
  return {
    ...nameAdvice(advice, season),
    icon: ICONS[advice.kind],
    evidence: evidenceFor(advice, season),
  };
}
