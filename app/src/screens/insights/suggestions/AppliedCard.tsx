import type { AppliedSuggestion, Home } from '@roomtide/core/contract';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useOnline } from '../../../api/useOnline';
import { Button, Card, Stack, Text } from '../../../components';
import { describeEstimate, describeRange, formatDate, formatLocalDate } from '../../../format';
import { useRoomNames } from '../useRoomNames';
import { describeAdvice } from './advice-words';
import { AdviceHeading } from './AdviceHeading';
import { useUndo } from './useUndo';

function describeResult({ result, season, estimate }: AppliedSuggestion): [string, string] {
  const expected = `Expected: ${describeEstimate(estimate).toLowerCase()}.`;
  switch (result.status) {
    case 'waiting':
      return [
        `Result on ${formatLocalDate(result.readyOn)}`,
        `It takes two weeks to measure. ${expected}`,
      ];
    case 'fewDays':
      return [
        'No result',
        `There were too few ordinary days of ${season} before or after it to compare.`,
      ];
    case 'ready':
      return [
        describeEstimate(result),
        `${describeRange(result)} in the two weeks after, against your old settings in the same weather. ${expected}`,
      ];
    default:
      return ['No result', expected];
  }
}

export function AppliedCard({
  home,
  applied,
}: {
  home: Home;
  applied: AppliedSuggestion;
}): ReactNode {
  const online = useOnline();
  const rooms = useRoomNames(home.id)(...applied.roomIds);
  const { undo, undoing } = useUndo(home.id);
  const { icon, done } = describeAdvice(applied.advice, applied.season);
  const [verdict, detail] = describeResult(applied);
  return (
    <Card gap="md">
      <AdviceHeading
        icon={icon}
        title={done}
        subtitle={`${rooms} · ${formatDate(applied.appliedAt, home.timezone, 'd MMM')}`}
      />
      <Stack gap="xs">
        <Text variant="heading">{verdict}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Stack>
      {home.role === 'owner' && applied.canUndo && (
        <Button
          size="small"
          variant="outline"
          icon={Undo2}
          label="Undo"
          aria-label={`Undo: ${done}, ${rooms}`}
          disabled={!online}
          loading={undoing}
          onPress={() => undo(applied.id)}
        />
      )}
    </Card>
  );
}
