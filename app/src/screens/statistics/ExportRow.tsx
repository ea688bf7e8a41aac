import type { Home } from '@roomtide/core/contract';
import type { CalendarPeriod } from '@roomtide/core/statistics';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useShareReadings } from '../../api/readings';
import { useOnline } from '../../api/useOnline';
import { ListRow, toast } from '../../components';

interface ExportRowProps {
  home: Home;
  roomIds: string[];
  period: CalendarPeriod;
}

export function ExportRow({ home, roomIds, period }: ExportRowProps): ReactNode {
  const online = useOnline();
  const share = useShareReadings(home, roomIds, period);
  return (
    <ListRow
      icon={Share}
      title={`Export this ${period.range}`}
      subtitle={share.isPending ? 'Preparing the file…' : 'A CSV file for spreadsheets'}
      disabled={!online || share.isPending}
      onPress={() => share.mutate(undefined, { onError: toast.failure })}
    />
  );
}
