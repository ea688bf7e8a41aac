import {
  fieldErrors,
  scheduleExceptionsSchema,
  type ScheduleException,
} from '@roomtide/core/contract';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Chips,
  Field,
  FieldError,
  ListGroup,
  ListRow,
  Notice,
  RangeCalendar,
  TextField,
  type DateRange,
} from '../../../components';
import { formatDateRange } from '../../../format';
import { WEEKDAY_CHIPS } from '../wording';
import { NO_COMFORT, exceptionTimes, type Followable } from './exception-times';

const SUNDAY = 0;
const SAME_WEEKDAY = [{ value: null, label: 'Same weekday' }];

interface ExceptionFormProps extends Followable {
  /** Undefined for a new one. */
  exception: ScheduleException | undefined;
  otherExceptions: ScheduleException[];
  today: string;
  /** Gets all of the schedule's exceptions. */
  onDone: (exceptions: ScheduleException[]) => void;
}

export function ExceptionForm({
  exception,
  otherExceptions,
  ownBlocks,
  otherSchedules,
  today,
  onDone,
}: ExceptionFormProps): ReactNode {
  const [range, setRange] = useState<DateRange>(exception ?? { from: null, to: null });
  const [weekday, setWeekday] = useState(exception ? exception.weekday : SUNDAY);
  const [scheduleId, setScheduleId] = useState(exception?.scheduleId ?? null);
  const [name, setName] = useState(exception?.name ?? '');

  const [from, to] = [range.from, range.to ?? range.from];
  const { data: checked, error } = scheduleExceptionsSchema.safeParse([
    ...otherExceptions,
    { from, to, weekday, scheduleId, ...(name.trim() && { name }) },
  ]);
  const errors = error && from ? fieldErrors(error) : {};
  const { [`${otherExceptions.length}.name`]: nameError, ...dateErrors } = errors;
  const runs =
    from && to
      ? exceptionTimes({ from, to, weekday, scheduleId }, { ownBlocks, otherSchedules })
      : [];

  function follow(id: string | null): void {
    setScheduleId(id);
    if (id === null) setWeekday(weekday ?? SUNDAY);
    else if (scheduleId === null) setWeekday(null);
  }

  return (
    <>
      <RangeCalendar
        value={range}
        onChange={setRange}
        today={today}
        editing={exception && (exception.from <= today ? 'running' : 'booked')}
      />
      <FieldError message={Object.values(dateErrors)[0]} />
      {otherSchedules.length > 0 && (
        <Field
          label="Schedule"
          hint={scheduleId ? 'The temperatures stay this schedule’s.' : undefined}
        >
          <Chips<string | null>
            label="Schedule to follow"
            options={[
              { value: null, label: 'This schedule' },
              ...otherSchedules.map((other) => ({ value: other.id, label: other.name })),
            ]}
            value={scheduleId}
            onChange={follow}
            wrap
          />
        </Field>
      )}
      <Field label="Follow the times of">
        {scheduleId && (
          <Chips
            label="Each date’s own day"
            options={SAME_WEEKDAY}
            value={weekday === null ? null : undefined}
            onChange={setWeekday}
          />
        )}
        <Chips
          label="Day to follow"
          options={WEEKDAY_CHIPS}
          value={weekday ?? undefined}
          onChange={setWeekday}
        />
      </Field>
      {runs.some(({ times }) => times !== NO_COMFORT) ? (
        <Field label="Comfort on those dates">
          <ListGroup>
            {runs.map(({ days, times }) => (
              <ListRow key={days} title={days} subtitle={times} />
            ))}
          </ListGroup>
        </Field>
      ) : (
        runs.length > 0 && (
          <Notice tone="warning" message="This gives no comfort at all on those dates." />
        )
      )}
      <TextField
        label="Name (optional)"
        placeholder="School holidays"
        value={name}
        onChangeText={setName}
        error={nameError}
      />
      <Button
        label={from && to ? `Use on ${formatDateRange(from, to)}` : 'Choose the dates'}
        disabled={!checked}
        onPress={() => checked && onDone(checked)}
      />
      {exception && (
        <Button
          label="Delete exception"
          variant="ghost"
          tone="danger"
          onPress={() => onDone(otherExceptions)}
        />
      )}
    </>
  );
}
