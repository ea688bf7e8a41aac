import type { Home, ModeType } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useOnline } from '../../api/useOnline';
import { Button, FieldError, ListGroup, ListRow, Section } from '../../components';
import { formatDayAt, zoneLabel } from '../../format';
import { useNow } from '../../store/useNow';
import { DurationPicker, type DurationChoices } from './DurationPicker';
import { OutrankingHolds, useHeldRooms } from './OutrankingHolds';
import { PartyPause } from './PartyPause';
import { useModeStarter } from './useModeStarter';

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
  onStarted: () => void;
}

export function TimedModeForm({ home, type, onStarted }: TimedModeFormProps): ReactNode {
  const now = useNow();
  const online = useOnline();
  const heldRooms = useHeldRooms(home.id, now);
  const { start, starting, refusal, setRefusal } = useModeStarter(home, onStarted);
  const [minutes, setMinutes] = useState(type === 'party' ? USUAL_PARTY_MINUTES : null);
  const [endHolds, setEndHolds] = useState(false);
  const [pauseGeofence, setPauseGeofence] = useState<boolean>();
  const endAt = minutes !== null && minutes > 0 ? now + minutes * MINUTE : null;

  function submit(): void {
    if (type === 'party')
      start({ type, durationMinutes: minutes ?? USUAL_PARTY_MINUTES, pauseGeofence, endHolds });
    else start({ type, durationMinutes: minutes, endHolds });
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
        {endAt !== null && (
          <ListGroup>
            <ListRow
              icon={Clock}
              tone="muted"
              title={`Ends ${formatDayAt(endAt, home.timezone, now)}`}
              subtitle={zoneLabel(home.timezone, endAt) ?? undefined}
            />
          </ListGroup>
        )}
      </Section>
      {type === 'party' && endAt !== null && (
        <PartyPause
          home={home}
          until={endAt}
          value={pauseGeofence ?? false}
          onChange={setPauseGeofence}
        />
      )}
      {type !== 'home' && (
        <OutrankingHolds home={home} rooms={heldRooms} ending={endHolds} onChange={setEndHolds} />
      )}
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
