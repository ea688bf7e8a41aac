import { suddenDropSize } from '@roomtide/core/window';
import type { ReactNode } from 'react';
import { useOnline } from '../../api/useOnline';
import { useSetWindowSettings, useWindowSettings } from '../../api/windows';
import {
  Button,
  ListGroup,
  ListRow,
  QueryView,
  Section,
  Skeleton,
  SwitchRow,
  Text,
  toast,
} from '../../components';
import { formatTempShort } from '../../format';
import { pauseWords } from './pause-words';
import type { RoomInHome } from './useWindowControl';

const AUTO_PAUSE = {
  title: 'Pause automatically',
  subtitle: 'Even if a window is only suspected, such as a tilted one',
};

function howItDecides({ home, room }: RoomInHome): string {
  const drop = `drop of ${formatTempShort(suddenDropSize(room.windowSensitivity))} within 5 minutes`;
  const { limit } = pauseWords({ home, room });
  if (home.systemMode === 'cooling') {
    return `While it is warmer outside, a room that warms unexpectedly may have a window open. At other times a ${drop} counts as one.`;
  }
  return limit
    ? `A ${drop} counts as an open window. ${limit}`
    : `A ${drop} always pauses heating.`;
}

export function WindowSettings({ home, room }: RoomInHome): ReactNode {
  const settings = useWindowSettings(room);
  const { mutate, isPending, variables } = useSetWindowSettings(room);
  const online = useOnline();
  const isOwner = home.role === 'owner';
  const save: typeof mutate = (body) => mutate(body, { onError: toast.failure });
  const reset = (
    <Button
      label="Reset"
      variant="ghost"
      size="small"
      disabled={!online}
      onPress={() => save({ careful: false })}
    />
  );

  return (
    <Section title="Detection">
      <QueryView query={settings} skeleton={<Skeleton height={80} />}>
        {({ autoPause, careful }) => (
          <ListGroup>
            <SwitchRow
              {...AUTO_PAUSE}
              value={isPending ? (variables.autoPause ?? autoPause) : autoPause}
              readOnly={!isOwner}
              disabled={!online}
              onChange={(value) => save({ autoPause: value })}
            />
            {careful && (
              <ListRow
                title="More careful here"
                subtitle="After “Not a window”, this room is slower to suspect one"
                right={isOwner ? reset : undefined}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
      <Text variant="caption" tone="muted">
        {howItDecides({ home, room })} Where a window has a contact, the contact decides.
      </Text>
    </Section>
  );
}
