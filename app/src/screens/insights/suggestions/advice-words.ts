import {
  ADVISED_AIRING_MINUTES,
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
import { capitalise, formatDuration, formatList, formatTempShort, plural } from '../../../format';

interface AdviceWords {
  icon: LucideIcon;
  title: string;
  /** The title once it has been applied. */
  done: string;
  evidence: string;
}

function describeHolds(holds: WeeklyHold[]): AdviceWords {
  const days = formatList([...new Set(holds.map(({ weekday }) => weekdayName(weekday)))]);
  const only = holds.length === 1 ? holds[0] : undefined;
  const what = only ? `${days} hold` : 'weekly holds';
  return {
    icon: Repeat,
    title: `Schedule your ${what}`,
    done: `Scheduled your ${what}`,
    evidence: only
      ? `It was set to ${formatTempShort(only.temp)} by hand from about ${only.start} to ${only.end} on ${only.weeks} of the last 4 ${days}s.`
      : `It is set by hand at about the same times nearly every ${days}.`,
  };
}

export function describeAdvice(advice: Advice, season: SystemMode): AdviceWords {
  switch (advice.kind) {
    case 'lowerComfort':
    case 'deepenEco': {
      const level = advice.kind === 'deepenEco' ? 'eco' : 'comfort';
      const change = `${level} to ${formatTempShort(advice.to)}`;
      return {
        icon: level === 'eco' ? Leaf : Thermometer,
        title: `${season === 'heating' ? 'Lower' : 'Raise'} ${change}`,
        done: `${season === 'heating' ? 'Lowered' : 'Raised'} ${change}`,
        evidence: `${capitalise(level)} is ${formatTempShort(advice.from)} for ${plural(Math.round(advice.hoursPerWeek), 'hour')} a week.`,
      };
    }
    case 'endEarlier': {
      const change = `comfort ${formatDuration(advice.minutes)} earlier`;
      return {
        icon: Clock,
        title: `End ${change}`,
        done: `Ended ${change}`,
        evidence: `The temperature stays within ${ON_TARGET_DEGREES}° for ${formatDuration(advice.coastMinutes)} after ${season} stops.`,
      };
    }
    case 'adoptHold':
      return describeHolds(advice.holds);
    case 'shortenAiring': {
      const often = advice.timesPerWeek === 1 ? 'once' : `${advice.timesPerWeek} times`;
      const title = `Air for just ${ADVISED_AIRING_MINUTES} minutes`;
      return {
        icon: Wind,
        title,
        done: title,
        evidence: `The window stays open for about ${formatDuration(advice.typicalMinutes)}, ${often} a week. Opened wide, it swaps the air before the walls ${season === 'heating' ? 'cool down' : 'warm up'}.`,
      };
    }
  }
}
