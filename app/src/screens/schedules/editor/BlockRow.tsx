import {
  isOvernight,
  weekdayAfter,
  weekdayName,
  type ScheduleBlock,
} from '@roomtide/core/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components';
import { formatTempShort } from '../../../format';
import { REASONS } from '../../../format/reasons';
import { formatSpan } from '../wording';

interface BlockRowProps {
  block: ScheduleBlock;
  /** The day whose list this is, which an overnight block may only end on. */
  weekday: number;
  temp: number;
  refused: boolean;
  onPress?: () => void;
}

function describe(block: ScheduleBlock, weekday: number): string {
  const { label } = REASONS[block.level];
  if (block.weekday !== weekday)
    return `${label}, from ${weekdayName(block.weekday)} ${block.start}`;
  return isOvernight(block) ? `${label}, until ${weekdayName(weekdayAfter(weekday))}` : label;
}

export function BlockRow({ block, weekday, temp, refused, onPress }: BlockRowProps): ReactNode {
  const { icon, tone } = REASONS[block.level];
  return (
    <ListRow
      title={block.weekday === weekday ? formatSpan(block) : `Until ${block.end}`}
      subtitle={describe(block, weekday)}
      value={formatTempShort(temp)}
      icon={refused ? TriangleAlert : icon}
      tone={refused ? 'danger' : tone}
      onPress={onPress}
    />
  );
}
