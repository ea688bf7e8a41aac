import { addDays } from '@roomtide/core/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button, Field, RangeCalendar } from '../../components';
import { formatLocalDate } from '../../format';

const DAYS_BACK = 3 * 365;

interface DayFieldProps {
  label: string;
  value: string;
  onChange: (date: string) => void;
  today: string;
  max?: string;
  error?: string;
}

/** One date, with a calendar that opens under it. */
export function DayField({ label, value, onChange, today, max, error }: DayFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const shown = value === today ? 'Today' : formatLocalDate(value, 'EEE d MMM yyyy');
  return (
    <Field label={label} error={error}>
      <Button
        variant="outline"
        icon={CalendarDays}
        label={shown}
        aria-label={`${shown}. Change the day`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
      />
      {open && (
        <RangeCalendar
          value={{ from: value, to: value }}
          today={today}
          min={addDays(today, -DAYS_BACK)}
          max={max}
          onChange={({ from }) => {
            onChange(from ?? value);
            setOpen(false);
          }}
        />
      )}
    </Field>
  );
}
