import {
  LIMITS,
  MAX_HOLIDAY_DAYS,
  PROPOSED_SETBACK,
  type Home,
  type Mode,
} from '@roomtide/core/contract';
import { addDays, instantOf, localDate, localTime } from '@roomtide/core/time';
import { useState, type ReactNode } from 'react';
import { useSchedules } from '../../api/schedules';
import { useOnline } from '../../api/useOnline';
import {
  Button,
  FieldError,
  ListGroup,
  RangeCalendar,
  Row,
  Stepper,
  TimeField,
  ZoneNote,
  type DateRange,
} from '../../components';
import { parseTypedTime } from '../../components/fields/parse-typed-time';
import { formatLocalDate, formatTemp } from '../../format';
import { useNow } from '../../store/useNow';
import { confirmSetback } from './confirm-setback';
import { OutrankingHolds, useHeldRooms } from './OutrankingHolds';
import { RoomsTurnedUp } from './RoomsTurnedUp';
import { useModeStarter } from './useModeStarter';
import { WarmOnReturnRow } from './WarmOnReturnRow';

const USUAL_TIMES = { leave: '08:00', back: '18:00' };

interface Draft extends DateRange {
  /** Unset until typed: a holiday from today starts now, a later one in the morning. */
  leaveTime?: string;
  backTime: string;
  setbackTemp: number;
  warmOnReturn: boolean;
  endHolds: boolean;
}

function startingDraft({ timezone: zone, systemMode }: Home, holiday: Mode | undefined): Draft {
  const choices = {
    setbackTemp: holiday?.setbackTemp ?? PROPOSED_SETBACK[systemMode],
    warmOnReturn: holiday?.warmOnReturn ?? true,
    endHolds: false,
  };
  if (!holiday?.endAt) return { from: null, to: null, backTime: USUAL_TIMES.back, ...choices };
  const [leave, back] = [Date.parse(holiday.startAt), Date.parse(holiday.endAt)];
  return {
    from: localDate(leave, zone),
    to: localDate(back, zone),
    leaveTime: localTime(leave, zone),
    backTime: localTime(back, zone),
    ...choices,
  };
}

interface HolidayFormProps {
  home: Home;
  /** The one to change, booked or running. */
  holiday?: Mode;
  onStarted: () => void;
}

export function HolidayForm({ home, holiday, onStarted }: HolidayFormProps): ReactNode {
  const { timezone: zone, systemMode } = home;
  const now = useNow();
  const online = useOnline();
  const { data: schedules = [] } = useSchedules(home.id);
  const { start, starting, refusal, setRefusal } = useModeStarter(home, onStarted, holiday);
  const [draft, setDraft] = useState(() => startingDraft(home, holiday));

  const today = localDate(now, zone);
  const { from, to, backTime, setbackTemp, warmOnReturn, endHolds } = draft;
  const running = holiday?.state === 'active';
  const leaveTime = draft.leaveTime ?? (from === today ? localTime(now, zone) : USUAL_TIMES.leave);
  const startAt = from && parseTypedTime(leaveTime) ? instantOf(from, leaveTime, zone) : Infinity;
  const heldRooms = useHeldRooms(home.id, startAt);

  function edit(change: Partial<Draft>): void {
    setDraft({ ...draft, ...change });
    setRefusal(undefined);
  }

  async function submit(): Promise<void> {
    if (!from || !to) return;
    const agreedBefore = setbackTemp === holiday?.setbackTemp;
    if (!agreedBefore && !(await confirmSetback(setbackTemp, systemMode, schedules))) return;
    start({
      type: 'holiday',
      startAt: { date: from, time: leaveTime },
      endAt:
        backTime === '24:00'
          ? { date: addDays(to, 1), time: '00:00' }
          : { date: to, time: backTime },
      setbackTemp,
      warmOnReturn,
      endHolds: endHolds && heldRooms.length > 0,
    });
  }

  return (
    <>
      <RangeCalendar
        tone="holiday"
        today={today}
        max={from && !to ? addDays(from, MAX_HOLIDAY_DAYS) : undefined}
        editing={holiday && (running ? 'running' : 'booked')}
        value={{ from, to }}
        onChange={edit}
      />
      <Row align="flex-start">
        <TimeField
          grow
          label={from ? `From ${formatLocalDate(from)}` : 'From'}
          value={leaveTime}
          disabled={running}
          onChange={(time) => edit({ leaveTime: time })}
        />
        <TimeField
          grow
          label={to ? `Until ${formatLocalDate(to)}` : 'Until'}
          value={backTime}
          onChange={(time) => edit({ backTime: time })}
        />
      </Row>
      <ZoneNote zone={zone} at={now} />
      <ListGroup>
        <Stepper
          label="Every room"
          spokenLabel="holiday temperature"
          value={setbackTemp}
          min={LIMITS.minTarget}
          max={LIMITS.maxTarget}
          step={LIMITS.targetStep}
          format={formatTemp}
          onChange={(temp) => edit({ setbackTemp: temp })}
        />
        <WarmOnReturnRow
          season={systemMode}
          value={warmOnReturn}
          onChange={(on) => edit({ warmOnReturn: on })}
        />
      </ListGroup>
      <RoomsTurnedUp home={home} setback={setbackTemp} />
      <OutrankingHolds
        home={home}
        rooms={heldRooms}
        later={startAt > now}
        ending={endHolds}
        onChange={(ending) => edit({ endHolds: ending })}
      />
      <FieldError message={refusal} />
      <Button
        label={holiday && to ? 'Save holiday' : actionLabel(draft, startAt <= now)}
        tone="holiday"
        loading={starting}
        disabled={!online || !to}
        onPress={submit}
      />
    </>
  );
}

function actionLabel({ from, to }: DateRange, startsNow: boolean): string {
  if (!from) return 'Tap the day you leave';
  if (!to) return 'Tap the day you’re back';
  return startsNow ? 'Start holiday' : 'Book holiday';
}
