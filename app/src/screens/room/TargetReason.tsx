import type { Home, Room } from '@roomtide/core/contract';
import type { ReactNode } from 'react';
import { Badge, Row, Stack, Text } from '../../components';
import { formatTemp, formatTempShort, formatWhen, zoneLabel } from '../../format';
import { holdSign, isResting } from '../../format/reasons';
import { useNow } from '../../store/useNow';
import { activityBadge, activityNote } from './activity';
import { targetReason } from './room-status';

function details(room: Room, zone: string, now: number): string[] {
  const { why, next, hold, targetTemp } = room;
  const when = (at: string): string =>
    [formatWhen(at, zone, now), zoneLabel(zone, at)].filter(Boolean).join(' ');
  const target = targetTemp !== null && formatTempShort(targetTemp);
  return [
    why.reason === 'off' &&
      target &&
      `${why.limitedFrom === null ? 'Frost protection keeps' : 'It still keeps its minimum of'} ${target}`,
    why.reason !== 'off' && why.limitedFrom !== null && target && `Limited to ${target}`,
    // The window's own card says what ends the pause.
    why.reason !== 'window' && next && `Until ${when(next.at)}`,
    hold?.waiting &&
      `A ${holdSign(hold.kind).label.toLowerCase()} of ${formatTemp(hold.temp)} until ${when(hold.until)} is waiting`,
  ].filter((detail) => typeof detail === 'string');
}

/** What the room is doing, why its target is what it is, and until when. */
export function TargetReason({ home, room }: { home: Home; room: Room }): ReactNode {
  const now = useNow();
  const lines = [
    isResting(room, home.systemMode) ? null : details(room, home.timezone, now).join(' · '),
    activityNote(room, home, home.systemMode),
  ];
  return (
    <Stack gap="xs" aria-live="polite">
      <Row justify="center" wrap>
        <Badge {...activityBadge(room, home)} />
        <Text variant="small" align="center">
          {targetReason(room, home.systemMode)}
        </Text>
      </Row>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="caption" tone="muted" align="center">
          {line}
        </Text>
      ))}
    </Stack>
  );
}
