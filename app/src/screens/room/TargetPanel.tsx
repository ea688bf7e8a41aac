import type { Home, Room } from '@roomtide/core/contract';
import { levelTemp, untimedSpan } from '@roomtide/core/schedule';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useModes } from '../../api/modes';
import { useOnline } from '../../api/useOnline';
import { Button, Row } from '../../components';
import { Dial } from '../../components/dial/Dial';
import { formatPercent, formatTemp, SEASONS } from '../../format';
import { isResting } from '../../format/reasons';
import { useIsLive } from '../station/useIsLive';
import { HoldChoice } from './HoldChoice';
import { TargetReason } from './TargetReason';
import { askedTarget, useTargetControl } from './useTargetControl';

function climate({ currentTemp, humidity }: Room, isLive: boolean): string {
  if (currentTemp === null) return 'No reading';
  const temp = `${isLive ? 'Now' : 'Last'} ${formatTemp(currentTemp)}`;
  return humidity === null ? temp : `${temp} · ${formatPercent(humidity)}`;
}

/** A room at 18° that idles under a target of 24° would look broken. */
const HEADINGS = { heating: 'Target', cooling: 'Cools above' };

interface TargetPanelProps {
  home: Home;
  room: Room;
  /** Further buttons, beside Boost. */
  children?: ReactNode;
}

export function TargetPanel({ home, room, children }: TargetPanelProps): ReactNode {
  const { pending, holdHours, setTarget, setHoldHours, send } = useTargetControl(room);
  const reachable = useOnline() && home.stationOnline && !home.stationOutdated;
  const isLive = useIsLive(home);
  const mode = useModes(home.id).data?.active?.type ?? 'home';
  const isOff = room.why.reason === 'off' || isResting(room, home.systemMode);
  const isPaused = room.why.reason === 'window';
  const disabled = !reachable || isOff;
  const asked = askedTarget(pending);
  const value = isOff ? null : (asked ?? room.targetTemp);
  const heading = value === null ? SEASONS[home.systemMode].label : HEADINGS[home.systemMode];
  const usual = room.watch.unpausedTarget ?? room.targetTemp;

  return (
    <>
      <Dial
        value={value}
        stepFrom={asked ?? usual ?? levelTemp(null, home.systemMode, 'comfort')}
        min={room.minTarget}
        max={room.maxTarget}
        measured={room.currentTemp}
        heading={pending ? 'Confirming…' : heading}
        caption={climate(room, isLive && room.online)}
        tone={isPaused ? 'window' : home.systemMode}
        disabled={disabled}
        onChange={setTarget}
      />
      <TargetReason home={home} room={room} />
      {!isOff && (
        <HoldChoice
          hours={holdHours}
          untimed={untimedSpan(room.scheduleId !== null, mode)}
          holding={room.hold !== null || asked !== undefined}
          disabled={disabled}
          onChange={setHoldHours}
        />
      )}
      {room.hold && (
        <Button
          label={room.scheduleId && mode === 'home' ? 'Resume schedule' : 'End hold'}
          icon={Undo2}
          variant="outline"
          tone="primary"
          size="small"
          disabled={!reachable}
          loading={pending?.route === 'resumeSchedule'}
          onPress={() => send({ route: 'resumeSchedule' })}
        />
      )}
      {!isOff && (
        <Row align="stretch">
          <Button
            grow
            label="Boost for 1 h"
            icon={Zap}
            variant="outline"
            size="small"
            disabled={disabled}
            loading={pending?.route === 'boostRoom'}
            onPress={() => send({ route: 'boostRoom' })}
          />
          {children}
        </Row>
      )}
    </>
  );
}
