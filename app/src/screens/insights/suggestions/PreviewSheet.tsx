import type { Home, Suggestion } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { useApplySuggestion } from '../../../api/insights';
import { useOnline } from '../../../api/useOnline';
import { Button, Card, Notice, Sheet, Stack, Text, toast } from '../../../components';
import { describeEstimate, describeRange } from '../../../format';
import { WeekThumbnail } from '../../schedules/week/WeekThumbnail';
import { useRoomNames } from '../useRoomNames';
import { describeAdvice } from './advice-words';
import { differencesOf, type ScheduleChange } from './schedule-differences';
import { useUndo } from './useUndo';

interface PreviewSheetProps {
  home: Home;
  suggestion: Suggestion;
  change: ScheduleChange;
  onClose: () => void;
}

export function PreviewSheet({ home, suggestion, change, onClose }: PreviewSheetProps): ReactNode {
  const online = useOnline();
  const apply = useApplySuggestion(home.id);
  const { undo } = useUndo(home.id);
  const { advice, season, estimate, roomIds } = suggestion;
  const rooms = useRoomNames(home.id)(...roomIds);
  const { icon, title } = describeAdvice(advice, season);

  const applyAndClose = (): void =>
    void apply
      .mutateAsync(suggestion)
      .then(
        ({ id }) => toast.success('Schedule changed', { label: 'Undo', onPress: () => undo(id) }),
        toast.failure,
      )
      .finally(onClose);

  return (
    <Sheet icon={icon} title={title} subtitle={`In “${change.before.name}”`} onClose={onClose}>
      <Stack gap="xs">
        <Text variant="heading" tone="primary">
          {describeEstimate(estimate)}
        </Text>
        <Text variant="small" tone="muted">
          {describeRange(estimate)} for the whole home, over a season.
        </Text>
      </Stack>
      <Card gap="md">
        {differencesOf(change, season).map(({ what, from, to }) => (
          <Stack key={what} accessible gap="none">
            <Text variant="eyebrow" tone="muted">
              {what}
            </Text>
            <Text variant="heading">{to}</Text>
            <Text variant="caption" tone="muted">
              Instead of {from}
            </Text>
          </Stack>
        ))}
        <WeekThumbnail blocks={change.after.blocks} />
        {!('to' in advice) && (
          <Text variant="caption" tone="muted">
            Heating and cooling follow the same times.
          </Text>
        )}
      </Card>
      <Notice
        message={
          roomIds.length > 1
            ? `${rooms} share this schedule, so it changes for each of them.`
            : `Only ${rooms} follows this schedule.`
        }
      />
      {home.role === 'owner' ? (
        <Button
          label="Apply to schedule"
          disabled={!online}
          loading={apply.isPending}
          onPress={applyAndClose}
        />
      ) : (
        <Text variant="small" tone="muted" align="center">
          Only the home’s owner can change schedules.
        </Text>
      )}
    </Sheet>
  );
}
