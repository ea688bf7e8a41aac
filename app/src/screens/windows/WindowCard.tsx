import type { RunningEpisode } from '@roomtide/core/contract';
import { useState, type ReactNode } from 'react';
import type { WindowAction } from '../../api/windows';
import { Button, Notice, Row } from '../../components';
import { SEASONS } from '../../format';
import { useNow } from '../../store/useNow';
import { notificationSign } from '../notifications/signs';
import { explainEpisode } from './episode-words';
import { PauseSheet } from './PauseSheet';
import { useWindowControl, type RoomInHome } from './useWindowControl';

const ONE_TAP_MINUTES = 30;

export function WindowCard({
  home,
  room,
  episode,
}: RoomInHome & { episode: RunningEpisode }): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const { disabled, pending, run } = useWindowControl({ home, room });
  const now = useNow();
  const paused = room.windowOpen;
  const system = SEASONS[home.systemMode].label;
  const pausedTitle = episode.cause === 'airing' ? 'Airing the room' : 'Window open';
  const guessed = episode.cause !== 'contact' && episode.endsBy !== 'time';

  const look = { variant: 'outline', size: 'small', grow: true, disabled } as const;
  const actionButton = (label: string, action: WindowAction, success: string): ReactNode => (
    <Button
      {...look}
      label={label}
      loading={pending === action.route}
      onPress={() => run(action, success)}
    />
  );

  return (
    <Notice
      {...notificationSign('windowOpen')}
      title={paused ? pausedTitle : 'Window may be open'}
      message={explainEpisode(episode, paused, home, now)}
    >
      {episode.endsBy !== 'contact' && (
        <Row align="stretch">
          {guessed
            ? actionButton(
                'Not a window',
                { route: 'dismissWindow' },
                `${paused ? `${system} resumed. ` : ''}This room will be slower to suspect a window`,
              )
            : actionButton('Resume now', { route: 'resumeRoom' }, `${system} resumed`)}
          {paused ? (
            <Button {...look} label="Keep paused" onPress={() => setChoosing(true)} />
          ) : (
            actionButton(
              `Pause ${ONE_TAP_MINUTES} min`,
              { route: 'pauseRoom', minutes: ONE_TAP_MINUTES },
              `${system} paused for ${ONE_TAP_MINUTES} min`,
            )
          )}
        </Row>
      )}
      {choosing && (
        <PauseSheet home={home} room={room} purpose="keep" onClose={() => setChoosing(false)} />
      )}
    </Notice>
  );
}
