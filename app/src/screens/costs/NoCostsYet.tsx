import type { Costs } from '@roomtide/core/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Card, EmptyState } from '../../components';

function whatIsNext({ readings, season }: Costs): { title: string; message: string } {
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
