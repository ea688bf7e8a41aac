import type { Mode } from '@roomtide/core/contract';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { ListRow } from '../../components';
import { formatDayAt, zoneLabel } from '../../format';
import { useNow } from '../../store/useNow';
import { MODES } from './mode-signs';

interface ModeEndProps {
  at: number;
  /** The booked holiday that ends the mode early. */
  holiday: Mode | undefined;
  zone: string;
}

export function ModeEnd({ at, holiday, zone }: ModeEndProps): ReactNode {
  const now = useNow();
  const why =
    holiday?.endAt &&
    `Your booked holiday takes over then, and your schedules resume ${formatDayAt(holiday.endAt, zone, now)}.`;
  return (
    <ListRow
      icon={holiday ? MODES.holiday.icon : Clock}
      tone={holiday ? 'holiday' : 'muted'}
      title={`Ends ${formatDayAt(at, zone, now)}`}
      subtitle={[zoneLabel(zone, at), why].filter(Boolean).join('. ')}
    />
  );
}
