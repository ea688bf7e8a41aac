import type { Home, Mode, ModeType } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import { useState, type ReactNode } from 'react';
import { useOnline } from '../../api/useOnline';
import { Button, FieldError, ListGroup, Section } from '../../components';
import { useNow } from '../../store/useNow';
import { DurationPicker, type DurationChoices } from './DurationPicker';
import { ModeEnd } from './ModeEnd';
import { OutrankingHolds, useHeldRooms } from './OutrankingHolds';
import { PartyPause } from './PartyPause';
import { trueEnd } from './true-end';
import { useModeStarter } from './useModeStarter';
import { WarmOnReturnRow } from './WarmOnReturnRow';

const PARTY: DurationChoices = { presets: [120, 240, 360], customUnits: ['Hours', 'Minutes'] };
const OPEN_ENDED: DurationChoices = {
  presets: [null, 240],
  customUnits: ['Days', 'Hours', 'Minutes'],
};
const USUAL_PARTY_MINUTES = 240;
const ACTIONS = { home: 'Switch to Home', away: 'Switch to Away', party: 'Start party' };

interface TimedModeFormProps {
  home: Home;
  type: Exclude<ModeType, 'holiday'>;
  booked: Mode[];
  onStarted: () => void;
}

export function TimedModeForm({ home, type, booked, onStarted }: TimedModeFormProps): ReactNode {
  const now = useNow();
  const online = useOnline();
  const heldRooms = useHeldRooms(home.id, now);
  const { start, starting, refusal, setRefusal } = useModeStarter(home, onStarted);
  const [minutes, setMinutes] = useState(type === 'party' ? USUAL_PARTY_MINUTES : null);
  const [endHolds, setEndHolds] = useState(false);
  const [pauseGeofence, setPauseGeofence] = useState<boolean>();
  const [warmOnReturn, setWarmOnReturn] = useState<boolean>();
  const askedEnd = minutes !== null && minutes > 0 ? now + minutes * MINUTE : null;
  // After a holiday the home is at Home anyway.
  const end = trueEnd(askedEnd, type === 'home' && askedEnd === null ? [] : booked);

  function submit(): void {
    if (type === 'party')
      start({ type, durationMinutes: minutes ?? USUAL_PARTY_MINUTES, pauseGeofence, endHolds });
    else start({ type, durationMinutes: minutes, warmOnReturn, endHolds });
  }

  return (
    <>
      <Section title="For how long">
        <DurationPicker
          {...(type === 'party' ? PARTY : OPEN_ENDED)}
          minutes={minutes}
          onChange={(chosen) => {
            setMinutes(chosen);
            setRefusal(undefined);
          }}
        />
        <FieldError message={refusal} />
        {end && (
          <ListGroup>
            <ModeEnd {...end} zone={home.timezone} />
            {type === 'away' && !end.holiday && (
              <WarmOnReturnRow
                season={home.systemMode}
                value={warmOnReturn ?? true}
                onChange={setWarmOnReturn}
              />
            )}
          </ListGroup>
        )}
      </Section>
      {type === 'party' && end && (
        <PartyPause
          home={home}
          until={end.at}
          value={pauseGeofence ?? true}
          onChange={setPauseGeofence}
        />
      )}
      <OutrankingHolds home={home} rooms={heldRooms} ending={endHolds} onChange={setEndHolds} />
      <Button
        label={ACTIONS[type]}
        tone={type}
        loading={starting}
        disabled={!online}
        onPress={submit}
      />
    </>
  );
}
