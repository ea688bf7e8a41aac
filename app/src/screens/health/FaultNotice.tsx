import type { Fault } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Notice } from '../../components';
import { formatAge } from '../../format';
import { useNow } from '../../store/useNow';
import { FAULT_SIGNS } from './fault-signs';

interface FaultNoticeProps {
  fault: Fault;
  /** Buttons. */
  children?: ReactNode;
}

export function FaultNotice({ fault, children }: FaultNoticeProps): ReactNode {
  const now = useNow();
  return (
    <Notice
      {...FAULT_SIGNS[fault.kind]}
      title={fault.title}
      message={fault.advice}
      footnote={`Noticed ${formatAge(fault.since, now)}`}
    >
      {children}
    </Notice>
  );
}
