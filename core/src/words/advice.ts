import { ADVISED_AIRING_MINUTES, weekdayName, type Advice, type SystemMode } from '../contract';
import { formatDuration, formatTempShort } from './numbers';

/** What a suggestion is called, before and after it has been applied. */
export function nameAdvice(advice: Advice, season: SystemMode): { title: string; done: string } {
  const named = (verb: string, past: string, what: string): ReturnType<typeof nameAdvice> => ({
    title: `${verb} ${what}`,
    done: `${past} ${what}`,
  });
  switch (advice.kind) {
    case 'lowerComfort':
    case 'deepenEco': {
      const what = `${advice.kind === 'deepenEco' ? 'eco' : 'comfort'} to ${formatTempShort(advice.to)}`;
      return season === 'heating'
        ? named('Lower', 'Lowered', what)
        : named('Raise', 'Raised', what);
    }
    case 'endEarlier':
      return named('End', 'Ended', `comfort ${formatDuration(advice.minutes)} earlier`);
    case 'adoptHold': {
      const [first, second] = advice.holds;
      const what = first && !second ? `${weekdayName(first.weekday)} hold` : 'weekly holds';
      return named('Schedule', 'Scheduled', `your ${what}`);
    }
    case 'shortenAiring':
      return named('Air', 'Aired', `for just ${ADVISED_AIRING_MINUTES} minutes`);
    // An app may hear of kinds that are newer than itself.
    default:
      return named('Make', 'Made', 'a change that saves energy');
  }
}
