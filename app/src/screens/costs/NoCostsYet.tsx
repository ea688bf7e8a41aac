import type { Costs } from '@roomtide/core/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Card, EmptyState } from '../../components';

function whatIsNext({ readings, season, settings }: Costs): { title: string; message: string } {
  if (settings.yearlyKwh !== null) {
    return {
      title: 'Your costs are on their way',
      message: `They appear once about a week of ${season} is recorded, to share your yearly figure out over. In mild months it takes longer.`,
    };
  }
  if (readings.length > 1) {
    return {
      title: 'One more reading to go',
      message: `Roomtide has not recorded a week of ${season} between your readings yet. Read the meter again once it has.`,
    };
  }
  if (readings.length === 0) {
    return {
      title: `See what ${season} costs`,
      message: 'Read your meter today, and again in a week or more. Roomtide works out the rest.',
    };
  }
  return {
    title: 'One more reading to go',
    message: `Read the meter again after a week or more of ${season}. Your costs then appear here.`,
  };
}

export function NoCostsYet({ costs }: { costs: Costs }): ReactNode {
  return (
    <Card>
      <EmptyState icon={Wallet} {...whatIsNext(costs)} />
    </Card>
  );
}
