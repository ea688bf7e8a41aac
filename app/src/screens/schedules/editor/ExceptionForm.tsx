import {
  fieldErrors,
  scheduleExceptionsSchema,
  type Schedule,
  type ScheduleException,
} from '@roomtide/core/contract';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Chips,
  Field,
  FieldError,
  RangeCalendar,
  TextField,
  type DateRange,
} from '../../../components';
import { formatDateRange } from '../../../format';
import { WEEKDAY_CHIPS } from '../wording';

const SUNDAY = 0;

interface ExceptionFormProps {
  /** Undefined for a new one. */
  exception: ScheduleException | undefined;
  otherExceptions: ScheduleException[];
  otherSchedules: Schedule[];
  today: string;
  /** Gets all of the schedule's exceptions. */
  onDone: (exceptions: ScheduleException[]) => void;
}

export function ExceptionForm({
  exception,
  otherExceptions,
  otherSchedules,
  today,
  onDone,
}: ExceptionFormProps): ReactNode {
  const [range, setRange] = useState<DateRange>(exception ?? { from: null, to: null });
  const [weekday, setWeekday] = useState(exception?.weekday ?? SUNDAY);
  const [scheduleId, setScheduleId] = useState(exception?.scheduleId ?? null);
  const [name, setName] = useState(exception?.name ?? '');

  const [from, to] = [range.from, range.to ?? range.from];
  const { data: checked, error } = scheduleExceptionsSchema.safeParse([
    ...otherExceptions,
    { from, to, weekday, scheduleId, ...(name.trim() && { name }) },
  ]);
  const errors = error && from ? fieldErrors(error) : {};
  const { [`${otherExceptions.length}.name`]: nameError, ...dateErrors } = errors;

  return (
    <>
      <RangeCalendar value={range} onChange={setRange} today={today} />
      <FieldError message={Object.values(dateErrors)[0]} />
      <Field label="Follow the times of">
        <Chips
          label="Day to follow"
          options={WEEKDAY_CHIPS}
          value={weekday}
          onChange={setWeekday}
        />
      </Field>
      {otherSchedules.length > 0 && (
        <Field
          label="Taken from"
          hint={scheduleId ? 'The temperatures stay this schedule’s.' : undefined}
        >
          <Chips<string | null>
            label="Schedule to follow"
            options={[
              { value: null, label: 'This schedule' },
              ...otherSchedules.map((other) => ({ value: other.id, label: other.name })),
            ]}
            value={scheduleId}
            onChange={setScheduleId}
            wrap
          />
        </Field>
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
