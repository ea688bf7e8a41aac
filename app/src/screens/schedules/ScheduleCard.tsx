import type { Level, Room, Schedule, SystemMode } from '@roomtide/core/contract';
import { blockTemp, comingExceptions, levelTemp } from '@roomtide/core/schedule';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Badge, Card, FittedText, Icon, Row, Stack, Text } from '../../components';
import { formatDateRange, formatTemp } from '../../format';
import { REASONS } from '../../format/reasons';
import { WeekThumbnail } from './week/WeekThumbnail';
import { describeUse } from './wording';

interface ScheduleCardProps {
  schedule: Schedule;
  rooms: Room[];
  season: SystemMode;
  today: string;
  onPress: () => void;
}

/** "21.0°", or "21.0°–23.0°" where blocks differ. */
function describeTemps(schedule: Schedule, season: SystemMode, level: Level): string {
  const temps = schedule.blocks
    .filter((block) => block.level === level)
    .map((block) => blockTemp(schedule, season, block));
  if (temps.length === 0) return formatTemp(levelTemp(schedule, season, level));
  return [...new Set([Math.min(...temps), Math.max(...temps)])]
    .map((temp) => formatTemp(temp))
    .join('–');
}

export function ScheduleCard({
  schedule,
  rooms,
  season,
  today,
  onPress,
}: ScheduleCardProps): ReactNode {
  const [exception] = comingExceptions(schedule.exceptions, today);
  return (
    <Card onPress={onPress}>
      <Row>
        <Stack gap="none" grow>
          <FittedText variant="heading">{schedule.name}</FittedText>
          <Text variant="caption" tone="muted">
            {describeUse(schedule.roomIds, rooms)}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} tone="muted" size={18} />
      </Row>
      <WeekThumbnail blocks={schedule.blocks} />
      <Row wrap>
        {(['comfort', 'eco'] as const).map((level) => (
          <Badge
            key={level}
            {...REASONS[level]}
            label={`${REASONS[level].label} ${describeTemps(schedule, season, level)}`}
          />
        ))}
        {exception && (
          <Badge
            icon={CalendarCheck}
            label={`${exception.name ?? 'Exception'}, ${formatDateRange(exception.from, exception.to)}`}
          />
        )}
      </Row>
    </Card>
  );
}
