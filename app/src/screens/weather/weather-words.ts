import type { Home, Mode, Prediction, RoomPrediction } from '@roomtide/core/contract';
import { FORECAST_MAX_AGE, coldLeadMinutes, weatherLookups } from '@roomtide/core/thermal';
import { HOUR, MINUTE, localMinutes } from '@roomtide/core/time';
import type { LucideIcon } from 'lucide-react-native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import {
  formatDay,
  formatDuration,
  formatTempShort,
  formatTime,
  plural,
  SEASONS,
} from '../../format';
import { ON_TIME } from '../../format/reasons';
import type { Tone } from '../../theme';

export type ShownForecast = NonNullable<Prediction['forecast']>;

/** The phone's cache can be days old, and old weather is no weather. */
export function freshForecast({ forecast }: Prediction, now: number): ShownForecast | null {
  return forecast && now - Date.parse(forecast.fetchedAt) <= FORECAST_MAX_AGE ? forecast : null;
}

type OutsideSign = { temp: number; icon: LucideIcon; tone: Tone };

export function outsideNow({ hours, low }: ShownForecast, now: number): OutsideSign {
  const points = hours.map(({ time, tempC }) => ({ at: Date.parse(time), tempC }));
  return outsideSign(weatherLookups(() => points).outdoorAt(now) ?? low.tempC);
}

export function outsideSign(temp: number): OutsideSign {
  if (temp < 3) return { temp, icon: ThermometerSnowflake, tone: 'cooling' };
  return temp < 22
    ? { temp, icon: Thermometer, tone: 'primary' }
    : { temp, icon: ThermometerSun, tone: 'warning' };
}

/** "Low of −6° tonight", or in cooling "High of 31° today". */
export function headline(home: Home, forecast: ShownForecast, now: number): string {
  const heating = home.systemMode === 'heating';
  const { time, tempC } = heating ? forecast.low : forecast.high;
  const at = Date.parse(time);
  const extreme = `${heating ? 'Low' : 'High'} of ${formatTempShort(tempC)}`;
  if (at <= now + HOUR) return `${extreme} about now`;
  // The low is that of the next 12 hours, and the night may go on getting colder.
  const hourAfter = forecast.hours.find((later) => Date.parse(later.time) > at);
  if (heating && hourAfter && hourAfter.tempC < tempC) {
    return `Down to ${formatTempShort(tempC)} by ${formatTime(at, home.timezone)}`;
  }
  const hour = localMinutes(at, home.timezone) / 60;
  return `${extreme} ${hour >= 20 || hour < 7 ? 'tonight' : formatDay(at, home.timezone, now)}`;
}

export function leadSentence({ leadMinutes }: Prediction): string {
  return `Heating starts ${leadMinutes} min early`;
}

function isGettingReady({ rooms }: Prediction, { type }: Mode, now: number): boolean {
  const isAbsence = type === 'away' || type === 'holiday';
  return isAbsence && rooms.some(({ next }) => next && Date.parse(next.startAt) <= now);
}

/** What the weather means for the home just now. */
export function advice(
  home: Home,
  prediction: Prediction,
  forecast: ShownForecast,
  mode: Mode | null,
  now: number,
): string {
  const { label } = SEASONS[home.systemMode];
  if (mode && isGettingReady(prediction, mode, now)) return `${label} has started for your return.`;
  if (mode?.type === 'holiday' && mode.setbackTemp !== null) {
    return `Rooms stay at ${formatTempShort(mode.setbackTemp)}.`;
  }
  if (mode?.type === 'away') return 'Rooms stay at eco while you’re away.';
  if (mode?.type === 'party') return 'Rooms stay at comfort for the party.';

  const sooner = prediction.rooms.filter(({ next }) => next?.reason === 'warmOnTime').length;
  if (prediction.leadMinutes > 0 && prediction.rooms.some(({ next }) => next)) {
    return `${leadSentence(prediction)}${sooner > 0 ? `, sooner in ${plural(sooner, 'room')}` : ''}.`;
  }
  if (sooner > 0) {
    return `${label} starts early in ${plural(sooner, 'room')}, to be ${ON_TIME[home.systemMode].ready} on time.`;
  }
  return home.systemMode === 'heating' &&
    !prediction.enabled &&
    coldLeadMinutes(forecast.low.tempC) > 0
    ? 'With prediction on, heating would start early.'
    : `${label} follows your schedules.`;
}

/** Which lead applies to a room's next comfort period, or why none does. */
export function roomLead(home: Home, { warmOnTime, learned, next }: RoomPrediction): string {
  if (!next) return 'No start in the next 24 hours';
  const { ready } = ON_TIME[home.systemMode];
  const start = `Starts at ${formatTime(next.startAt, home.timezone)}`;
  const minutes = Math.round((Date.parse(next.comfortAt) - Date.parse(next.startAt)) / MINUTE);
  if (next.reason === 'earlyStart') return `${start}\n${minutes} min early for the cold`;
  if (next.reason === null) {
    // Only a start that was worked out from the room's temperature knows whether it is late.
    if (!warmOnTime || (learned && next.late === undefined)) return `${start}, as scheduled`;
    return `${start}, as scheduled\n${learned ? `It should still be ${ready} enough` : 'Still learning'}`;
  }
  const by = `${ready} by ${formatTime(next.comfortAt, home.timezone)}`;
  if (next.late) return `${start}, as early as it can\nMay not be ${by}`;
  return `${start}, ${by}\n${formatDuration(minutes)} early, ${learned ? 'as learned' : 'while it learns'}`;
}
