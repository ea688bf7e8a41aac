import { periodAfter, periodBefore, type CalendarPeriod } from '@roomtide/core/statistics';
import { daysBetween } from '@roomtide/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '../../components';
import { useChangeAnnouncement } from '../../components/base/useAnnouncement';
import { formatDateRange, formatLocalDate } from '../../format';
import { space } from '../../theme';

const DAYS_KEPT = 2 * 365;

function periodName({ range, first, last }: CalendarPeriod, today: string): string {
  if (range === 'year')
    return [first, last].map((date) => formatLocalDate(date, 'MMM ’yy')).join(' – ');
  if (range === 'month') return formatLocalDate(first, 'MMM yyyy');
  if (range === 'day' && first === today) return 'Today';
  const dates = formatDateRange(first, last);
  return daysBetween(last, today) > 300 ? `${dates} ${last.slice(0, 4)}` : dates;
}

interface PeriodStepperProps {
  period: CalendarPeriod;
  today: string;
  onChange: (period: CalendarPeriod) => void;
}

export function PeriodStepper({ period, today, onChange }: PeriodStepperProps): ReactNode {
  const { range, first, last } = period;
  const name = periodName(period, today);
  useChangeAnnouncement(name);
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${range}`}
        variant="ghost"
        disabled={daysBetween(first, today) >= DAYS_KEPT}
        onPress={() => onChange(periodBefore(period))}
      />
      <Text variant="caption" tone="muted" align="center" aria-live="polite" style={styles.name}>
        {name}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={`Next ${range}`}
        variant="ghost"
        disabled={last >= today}
        onPress={() => onChange(periodAfter(period))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: -14 },
  // A steady width keeps the back arrow under a thumb that taps it again and again.
  name: { minWidth: 92, marginHorizontal: -space.md, pointerEvents: 'none' },
});
