import { weekdayName, type ScheduleException } from '@roomtide/core/contract';
import { comingExceptions } from '@roomtide/core/schedule';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import { ListGroup, ListRow, Section, Sheet } from '../../../components';
import { formatDateRange } from '../../../format';
import { AddRow } from './AddRow';
import { ExceptionForm } from './ExceptionForm';
import { exceptionTimes, type Followable } from './exception-times';

interface ExceptionsSectionProps extends Followable {
  exceptions: ScheduleException[];
  today: string;
  editable: boolean;
  onChange: (exceptions: ScheduleException[]) => void;
}

export function ExceptionsSection({
  exceptions,
  today,
  editable,
  onChange,
  ...followable
}: ExceptionsSectionProps): ReactNode {
  const [open, setOpen] = useState<ScheduleException | 'new' | null>(null);
  const coming = comingExceptions(exceptions, today);
  if (!editable && coming.length === 0) return null;

  function describe(exception: ScheduleException): string {
    const { name, from, to, weekday, scheduleId } = exception;
    const other = followable.otherSchedules.find(({ id }) => id === scheduleId);
    const followed = [weekday !== null && weekdayName(weekday), other?.name]
      .filter(Boolean)
      .join(' of ');
    return [
      `${name ? `${formatDateRange(from, to)} · ` : ''}Follows ${followed || 'the usual week'}`,
      ...exceptionTimes(exception, followable).map(({ days, times }) => `${days}: ${times}`),
    ].join('\n');
  }

  return (
    <Section title="Exceptions">
      <ListGroup>
        {coming.map((exception) => (
          <ListRow
            key={exception.from}
            icon={CalendarCheck}
            title={exception.name ?? formatDateRange(exception.from, exception.to)}
            subtitle={describe(exception)}
            value={exception.from <= today ? 'Today' : undefined}
            onPress={editable ? () => setOpen(exception) : undefined}
          />
        ))}
        {editable && <AddRow label="Add days off or shifts" onPress={() => setOpen('new')} />}
      </ListGroup>
      {open && (
        <Sheet
          title={open === 'new' ? 'New exception' : 'Change exception'}
          subtitle={
            open === 'new'
              ? 'Tap one day, or the first and the last.'
              : 'Tap a later day to extend it.'
          }
          onClose={() => setOpen(null)}
        >
          <ExceptionForm
            exception={open === 'new' ? undefined : open}
            otherExceptions={coming.filter((exception) => exception !== open)}
            {...followable}
            today={today}
            onDone={(changed) => {
              onChange(comingExceptions(changed, today));
              setOpen(null);
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}
