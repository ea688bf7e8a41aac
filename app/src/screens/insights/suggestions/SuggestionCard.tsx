import type { Home, Suggestion } from '@roomtide/core/contract';
import { useState, type ReactNode } from 'react';
import { useDismissSuggestion } from '../../../api/insights';
import { useOnline } from '../../../api/useOnline';
import { Button, Card, Row, Stack, Text, toast } from '../../../components';
import { describeEstimate } from '../../../format';
import { useRoomNames } from '../useRoomNames';
import { describeAdvice } from './advice-words';
import { AdviceHeading } from './AdviceHeading';
import { PreviewSheet } from './PreviewSheet';

export function SuggestionCard({
  home,
  suggestion,
}: {
  home: Home;
  suggestion: Suggestion;
}): ReactNode {
  const [previewing, setPreviewing] = useState(false);
  const online = useOnline();
  const namesOf = useRoomNames(home.id);
  const dismiss = useDismissSuggestion(home.id);
  const { advice, season, estimate, schedule, roomIds } = suggestion;
  const { icon, title, evidence } = describeAdvice(advice, season);
  const rooms = 'roomId' in advice ? namesOf(advice.roomId) : namesOf(...roomIds);
  const decline = schedule ? 'Not now' : 'Got it';
  const canDismiss = home.role === 'owner' && !suggestion.dismissed;

  const putAside = (): void =>
    void toast.outcome(
      dismiss.mutateAsync(suggestion),
      'Put aside. You can still find it under all suggestions.',
    );

  return (
    <Card gap="md">
      <AdviceHeading icon={icon} title={title} subtitle={rooms} />
      <Stack gap="none">
        <Text variant="label" tone="primary">
          {describeEstimate(estimate)}
        </Text>
        <Text variant="small" tone="muted">
          {evidence}
        </Text>
      </Stack>
      {(canDismiss || schedule) && (
        <Row>
          {canDismiss && (
            <Button
              grow
              size="small"
              variant="outline"
              label={decline}
              aria-label={`${decline}: ${title}, ${rooms}`}
              disabled={!online}
              loading={dismiss.isPending}
              onPress={putAside}
            />
          )}
          {schedule && (
            <Button
              grow
              size="small"
              label="Preview"
              aria-label={`Preview: ${title}, ${rooms}`}
              onPress={() => setPreviewing(true)}
            />
          )}
        </Row>
      )}
      {previewing && schedule && (
        <PreviewSheet
          home={home}
          suggestion={suggestion}
          change={schedule}
          onClose={() => setPreviewing(false)}
        />
      )}
    </Card>
  );
}
