import type { BoilerState, Home, Room } from '@roomtide/core/contract';
import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Power from 'lucide-react-native/icons/power';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Icon, Row, Text } from '../../components';
import { orGeneric, plural, SEASONS } from '../../format';

type Sign = { icon: LucideIcon; label: string };

/** Rooms that idle far below their targets would look broken without it. */
const COOLING_SEASON: Sign = { icon: SEASONS.cooling.icon, label: 'Cooling season' };

function signOf(state: BoilerState, { systemMode }: Home, rooms: Room[]): Sign {
  const name = systemMode === 'heating' ? 'Boiler' : 'Pump';
  const served = rooms.filter(({ activeState }) => activeState !== 'idle').length;
  const purpose = served === 0 ? '' : ` for ${plural(served, 'room')}`;
  const unknown = { icon: CircleQuestionMark, label: `No word from the ${name.toLowerCase()}` };
  const signs: Record<BoilerState, Sign> = {
    running: { icon: SEASONS[systemMode].icon, label: `${name} running${purpose}` },
    waiting: { icon: Timer, label: `${name} starts in a few minutes` },
    off:
      systemMode === 'heating'
        ? { icon: Power, label: 'Boiler off' }
        : { ...COOLING_SEASON, label: `${COOLING_SEASON.label} · Pump off` },
    unknown,
  };
  return orGeneric(signs, unknown)[state];
}

/** What the boiler or pump is doing. An offline station has a notice of its own. */
export function BoilerLine({ home, rooms }: { home: Home; rooms: Room[] }): ReactNode {
  if (!home.stationOnline || (!home.boiler && home.systemMode === 'heating')) return null;
  const { icon, label } = home.boiler ? signOf(home.boiler, home, rooms) : COOLING_SEASON;
  const tone = home.boiler === 'running' ? home.systemMode : 'muted';
  return (
    <Row gap="xs">
      <Icon icon={icon} tone={tone} size={14} />
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
