import type { Schedule, ScheduleDraft } from '@roomtide/core/contract';
import Leaf from 'lucide-react-native/icons/leaf';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useEffect, useState, type ReactNode } from 'react';
import { useScheduleEstimate } from '../../api/insights';
import { Icon, Row, Text } from '../../components';
import { describeEstimate } from '../../format';

/** Long enough for the next tap on a stepper. */
const PAUSE_MS = 250;

interface DraftEstimateProps {
  saved: Schedule;
  draft: ScheduleDraft;
}

/** What the unsaved edits would do. Absent until the schedule's rooms are learned. */
export function DraftEstimate({ saved, draft }: DraftEstimateProps): ReactNode {
  const [settled, setSettled] = useState(draft);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(draft), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  const { data, isError, isPaused, isPlaceholderData } = useScheduleEstimate(saved.homeId, settled);

  if (isError || isPaused) {
    return (
      <Text variant="caption" tone="muted" align="center">
        No estimate at the moment
      </Text>
    );
  }
  if (!data?.estimate) return null;
  const saves = data.estimate.low > 0 && !isPlaceholderData;
  const tone = saves ? 'primary' : 'muted';
  return (
    <Row justify="center" aria-live="polite">
      <Icon icon={data.estimate.high < 0 ? TrendingUp : Leaf} tone={tone} size={16} />
      <Text variant="label" tone={tone}>
        {describeEstimate(data.estimate)} in{' '}
        {settled.roomIds.length > 1 ? 'these rooms' : 'this room'}
      </Text>
    </Row>
  );
}
