import type { SystemMode } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../components';
import { SEASONS } from '../../format';
import { ON_TIME } from '../../format/reasons';

interface WarmOnReturnRowProps {
  season: SystemMode;
  value: boolean;
  onChange: (on: boolean) => void;
}

export function WarmOnReturnRow({ season, ...control }: WarmOnReturnRowProps): ReactNode {
  return (
    <SwitchRow
      title={ON_TIME[season].onReturn}
      subtitle={`${SEASONS[season].label} starts in time for your return.`}
      {...control}
    />
  );
}
