import { SECOND } from '@roomtide/core/time';
import type { ReactNode } from 'react';
import { Text } from '../../components';
import { useNow } from '../../store/useNow';

export function Countdown({ until }: { until: string }): ReactNode {
  const left = Math.max(0, Math.floor((Date.parse(until) - useNow(SECOND)) / SECOND));
  return (
    <Text variant="figureSmall" tone="primary" role="timer" numberOfLines={1}>
      {Math.floor(left / 60)}:{String(left % 60).padStart(2, '0')}
    </Text>
  );
}
