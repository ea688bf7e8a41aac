import type { SystemMode } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../components';

const WORDS = {
  heating: { title: 'Warm when we’re back', subtitle: 'Heating starts in time for your return.' },
  cooling: { title: 'Cool when we’re back', subtitle: 'Cooling starts in time for your return.' },
};

interface WarmOnReturnRowProps {
  season: SystemMode;
  value: boolean;
  onChange: (on: boolean) => void;
}

export function WarmOnReturnRow({ season, ...control }: WarmOnReturnRowProps): ReactNode {
  return <SwitchRow {...WORDS[season]} {...control} />;
}
