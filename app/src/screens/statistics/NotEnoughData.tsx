import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components';

export function NotEnoughData({ past }: { past?: boolean }): ReactNode {
  return (
    <EmptyState
      icon={ChartLine}
      title="Not enough data yet"
      message={
        past
          ? 'There are no readings from this time. Try a later one.'
          : 'A reading is kept every five minutes. The chart fills in as they arrive.'
      }
    />
  );
}
