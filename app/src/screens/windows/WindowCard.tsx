import { leftOpenWords } from '@roomtide/core/words';
import { useState, type ReactNode } from 'react';
import type { WindowAction } from '../../api/windows';
import { Button, Notice, Row } from '../../components';
import { useNow } from '../../store/useNow';
import { notificationSign } from '../notifications/signs';
import { explainEpisode } from './episode-words';
import { pauseWords } from './pause-words';
import { PauseSheet } from './PauseSheet';
import { useWindowControl, type RoomInHome } from './useWindowControl';

const ONE_TAP_MINUTES = 30;

function Answers({ home, room }: RoomInHome): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const { disabled, pending, run } = useWindowControl({ home, room });
  const { system, isOff, paused } = pauseWords({ home, room });
  const { episode } = room.watch;

  const look = { variant: 'outline', size: 'small', grow: true, disabled } as const;
  const actionButton = (label: string, action: WindowAction, success: string): ReactNode => (
    <Button
      {...look}
      label={label}
      loading={pending === action.route}
      onPress={() => run(action, success)}
    />
  );

  function endButton(): ReactNode {
    if (!episode) return actionButton('It’s closed', { route: 'resumeRoom' }, `${system} stays on`);
    if (episode.cause === 'contact' || episode.endsBy === 'time') {
      return actionButton(
        'Resume now',
        { route: 'resumeRoom' },
        isOff ? 'Pause ended' : `${system} resumed`,
      );
    }
    const resumed = room.windowOpen && !isOff ? `${system} resumed. ` : '';
    const outcome = `${resumed}This room will be slower to suspect a window`;
    return actionButton('Not a window', { route: 'dismissWindow' }, outcome);
  }

  function pauseButton(): ReactNode {
    if (room.windowOpen || !episode) {
      return <Button {...look} label="Keep paused" onPress={() => setChoosing(true)} />;
    }
    return actionButton(
      `Pause ${ONE_TAP_MINUTES} min`,
      { route: 'pauseRoom', minutes: ONE_TAP_MINUTES },
      `${paused} for ${ONE_TAP_MINUTES} min`,
    );
  }

  return (
    <>
      <Row align="stretch">
        {endButton()}
        {!isOff && pauseButton()}
      </Row>
      {choosing && (
        <PauseSheet home={home} room={room} purpose="keep" onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

function wordsFor(
  { home, room }: RoomInHome,
  now: number,
): { title: string; message: string } | null {
  const { episode, leftOpen } = room.watch;
  if (leftOpen) {
    const message = leftOpenWords(leftOpen.change, home.systemMode);
    return { title: 'The window may still be open', message };
  }
  if (!episode) return null;
  const pausedTitle = episode.cause === 'airing' ? 'Airing the room' : 'Window open';
  return {
    title: room.windowOpen ? pausedTitle : 'Window may be open',
    message: explainEpisode(episode, { home, room }, now),
  };
}

/** Nothing while the window is taken for closed. */
export function WindowCard({ home, room }: RoomInHome): ReactNode {
  const words = wordsFor({ home, room }, useNow());
  if (!words) return null;
  return (
    <Notice {...notificationSign('windowOpen')} {...words}>
      {room.watch.episode?.endsBy !== 'contact' && <Answers home={home} room={room} />}
    </Notice>
  );
}
