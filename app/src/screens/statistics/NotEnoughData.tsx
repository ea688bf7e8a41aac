import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components';

const MESSAGES = {
  filling: 'A reading is kept every five minutes. The chart fills in as they arrive.',
  past: 'There are no readings from this time. Try a later one.',
  coarse: 'The first readings are in, but too few to draw at this scale. Choose Day to see them.',
};

export function NotEnoughData({ why = 'filling' }: { why?: keyof typeof MESSAGES }): ReactNode {
  return <EmptyState icon={ChartLine} title="Not enough data yet" message={MESSAGES[why]} />;
}
