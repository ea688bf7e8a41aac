import { fromDateId, toDateId, useCalendar } from '@marceloterreiro/flash-calendar';
import type { CalendarDayMetadata } from '@marceloterreiro/flash-calendar';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, useTheme, type Tone } from '../../theme';
import { Row, Stack } from '../base/Stack';
import { Touchable } from '../base/Touchable';
import { useChangeAnnouncement } from '../base/useAnnouncement';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';

/** Dates as "YYYY-MM-DD". `to` is null between the first and the second tap. */
export interface DateRange {
  from: string | null;
  to: string | null;
}

interface RangeCalendarProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  /** The date in the home, which may not be the phone's. */
  today: string;
  /** The first date that can be chosen; today unless given. */
  min?: string;
  max?: string;
  tone?: Tone;
  /** For a saved range: a later date extends it, and a running one keeps its start. */
  editing?: 'booked' | 'running';
}

const monthOf = (date: string): string => `${date.slice(0, 7)}-01`;

/** flash-calendar lays out the month. The days are ours, since its own have no spoken labels. */
export function RangeCalendar({
  value: { from, to },
  onChange,
  today,
  min = today,
  max,
  tone = 'primary',
  editing,
}: RangeCalendarProps): ReactNode {
  const [month, setMonth] = useState(monthOf((editing === 'running' ? to : from) ?? today));
  const { calendarRowMonth, weekDaysList, weeksList } = useCalendar({
    calendarMonthId: month,
    calendarMinDateId: min,
    calendarMaxDateId: max,
    calendarFirstDayOfWeek: 'monday',
    calendarActiveDateRanges: from ? [{ startId: from, endId: to ?? from }] : [],
    getCalendarMonthFormat: (date) => format(date, 'MMMM yyyy'),
    getCalendarWeekDayFormat: (date) => format(date, 'EEEEEE'),
    getCalendarDayFormat: (date) => String(date.getDate()),
  });
  useChangeAnnouncement(calendarRowMonth);

  const turn = (months: number): void => setMonth(toDateId(addMonths(fromDateId(month), months)));
  function choose(date: string): void {
    const movesEnd = to ? editing === 'running' || (editing && date > to) : from && date >= from;
    onChange(movesEnd ? { from, to: date } : { from: date, to: null });
  }

  return (
    <Stack gap="xs" style={styles.month}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="ghost"
          disabled={month <= monthOf(min)}
          onPress={() => turn(-1)}
        />
        <Text variant="strong" align="center" aria-live="polite" grow>
          {calendarRowMonth}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="ghost"
          disabled={max !== undefined && month >= monthOf(max)}
          onPress={() => turn(1)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weekDaysList.map((name) => (
          <Text key={name} variant="badge" tone="muted" align="center" grow>
            {name}
          </Text>
        ))}
      </Row>
      <View>
        {weeksList.map((week) => (
          <Row key={week[0]?.id} gap="none">
            {week.map((day) => (
              <Day key={day.id} day={day} isToday={day.id === today} tone={tone} onPress={choose} />
            ))}
          </Row>
        ))}
      </View>
    </Stack>
  );
}

interface DayProps {
  day: CalendarDayMetadata;
  isToday: boolean;
  tone: Tone;
  onPress: (date: string) => void;
}

function Day({ day, isToday, tone, onPress }: DayProps): ReactNode {
  const { colors, fill, tint } = useTheme();
  if (day.isDifferentMonth) return <View style={styles.day} />;

  const chosen = day.state === 'active';
  const { background, foreground } =
    day.isStartOfRange || day.isEndOfRange
      ? fill(tone)
      : { background: chosen ? tint(tone, 0.16) : 'transparent', foreground: colors.text };
  return (
    <Touchable
      feedback="dim"
      aria-label={`${format(day.date, 'EEEE d MMMM yyyy')}${chosen ? ', chosen' : ''}`}
      disabled={day.isDisabled}
      onPress={() => onPress(day.id)}
      style={[
        styles.day,
        { backgroundColor: background },
        day.isStartOfRange && styles.first,
        day.isEndOfRange && styles.last,
      ]}
    >
      <Text variant="label" color={foreground} maxFontSizeMultiplier={1.4}>
        {day.displayLabel}
      </Text>
      {isToday && <View style={[styles.todayDot, { backgroundColor: foreground }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phone, seven days reach into the page's margins.
  month: { alignSelf: 'center', width: '100%', minWidth: 7 * size.touch },
  day: {
    flex: 1,
    height: size.touch,
    marginVertical: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  first: { borderTopLeftRadius: radius.card, borderBottomLeftRadius: radius.card },
  last: { borderTopRightRadius: radius.card, borderBottomRightRadius: radius.card },
  todayDot: { position: 'absolute', bottom: 6, width: 4, height: 4, borderRadius: 2 },
});
