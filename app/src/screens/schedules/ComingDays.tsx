import type { Home, RoomFacts, ScheduleFacts } from '@roomtide/core/contract';
import { comingDays, homecomings, type ComingDay } from '@roomtide/core/schedule';
import { daysBetween, localDate } from '@roomtide/core/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRoomFacts } from '../../api/rooms';
import { Badge, Card, IconTile, QueryView, Row, Stack, Text, ZoneNote } from '../../components';
import { formatLocalDate, formatTarget, formatTempShort } from '../../format';
import { stretchSign } from '../../format/reasons';
import { useNow } from '../../store/useNow';
import { makeStyles, useTheme } from '../../theme';
import { placeOnDay } from './week/day-geometry';
import { HourAxis } from './week/HourAxis';
import { formatSpan } from './wording';

const DAYS_AHEAD = 7;
const MOST_DAYS_OF_A_RANGE = 14;
const NEAR_DAYS = ['Today', 'Tomorrow'];

interface ComingDaysProps {
  home: Home;
  roomId: string;
  /** Tried in place of the room's own. */
  schedule?: ScheduleFacts;
  /** Shown in place of the next 7 days. */
  dates?: { from: string; to: string };
}

function daysToShow(facts: RoomFacts, now: number, dates: ComingDaysProps['dates']): ComingDay[] {
  if (!dates) return comingDays(facts, now, DAYS_AHEAD);
  const today = localDate(now, facts.timezone);
  const first = dates.from < today ? today : dates.from;
  // The day after shows how the last night ends.
  return comingDays(
    facts,
    now,
    Math.min(MOST_DAYS_OF_A_RANGE, daysBetween(first, dates.to) + 1),
    first,
  );
}

function startsEarly(home: Home, { systemMode, earlyStart, modes }: RoomFacts): boolean {
  const forFrost = home.predictionEnabled && systemMode === 'heating';
  return forFrost || earlyStart.planned.length > 0 || homecomings(modes).length > 0;
}

/** A room's coming days as they will really run, each stretch with its reason. */
export function ComingDays({ home, roomId, schedule, dates }: ComingDaysProps): ReactNode {
  const now = useNow();
  return (
    <QueryView query={useRoomFacts(home.id, roomId)}>
      {(facts) => (
        // It holds no control, so it takes the focus itself for scrolling by keyboard.
        <Stack
          role="group"
          aria-label={dates ? 'The exception’s days' : 'The next 7 days'}
          tabIndex={0}
        >
          <ZoneNote zone={facts.timezone} at={now} />
          {daysToShow(schedule ? { ...facts, schedule } : facts, now, dates).map((day) => (
            <DayCard key={day.date} day={day} facts={facts} now={now} />
          ))}
          {startsEarly(home, facts) && (
            <Text variant="caption" tone="muted" align="center">
              Early starts follow the weather, so their times may still move.
            </Text>
          )}
        </Stack>
      )}
    </QueryView>
  );
}

function DayCard({
  day,
  facts,
  now,
}: {
  day: ComingDay;
  facts: RoomFacts;
  now: number;
}): ReactNode {
  const styles = useStyles();
  const { fill } = useTheme();
  const { date, isException, stretches } = day;
  return (
    <Card>
      <Row wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          {NEAR_DAYS[daysBetween(localDate(now, facts.timezone), date)] ??
            formatLocalDate(date, 'EEEE')}
        </Text>
        <Text variant="caption" tone="muted" style={styles.date}>
          {formatLocalDate(date, 'd MMM')}
        </Text>
        {isException && <Badge label="Exception" icon={CalendarCheck} tone="primary" />}
      </Row>
      <Stack gap="xs">
        <View style={styles.track}>
          {stretches
            .filter((stretch) => stretchSign(stretch, facts).tone !== 'muted')
            .map((stretch) => (
              <View
                key={stretch.at}
                style={[
                  placeOnDay(stretch),
                  { backgroundColor: fill(stretchSign(stretch, facts).tone).background },
                ]}
              />
            ))}
          <View
            style={[
              styles.past,
              placeOnDay({ start: '00:00', end: stretches[0]?.start ?? '00:00' }),
            ]}
          />
        </View>
        <HourAxis />
      </Stack>
      {stretches.map((stretch) => {
        const { at, start, end, target, limitedFrom } = stretch;
        const { icon, tone, label } = stretchSign(stretch, facts);
        return (
          <Row key={at} accessible gap="md">
            <IconTile icon={icon} tone={tone} size={32} />
            <Stack gap="none" grow>
              <Text variant="label">{formatSpan({ start: at === now ? 'Now' : start, end })}</Text>
              <Text variant="caption" tone="muted">
                {limitedFrom === undefined || target === null
                  ? label
                  : `${label} · Limited to ${formatTempShort(target)}`}
              </Text>
            </Stack>
            <Text variant="value">{formatTarget(target)}</Text>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, tint }) => ({
  past: { backgroundColor: colors.card, opacity: 0.65 },
  date: { flexGrow: 1 },
  track: {
    height: 12,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: tint('primary', 0.11),
  },
}));
