import type { ReactNode } from 'react';
import { Notice } from '../../components';
import { notificationSign } from '../notifications/signs';
import type { RoomInHome } from './useWindowControl';
import { WindowCard } from './WindowCard';

const FROST_ADVICE = {
  heating: 'Check its windows and the heating.',
  cooling: 'The system is set to cooling and will not heat it.',
};

/** Frost, an open window and a room that does not warm up, most urgent first. */
export function RoomWatchNotices({ home, room }: RoomInHome): ReactNode {
  const { frost, notWarming, episode } = room.watch;
  return (
    <>
      {frost && (
        <Notice
          {...notificationSign('frost')}
          title="Risk of frost"
          message={`This room fell below 5°, so its pipes could freeze. ${FROST_ADVICE[home.systemMode]}`}
        />
      )}
      {episode && <WindowCard home={home} room={room} episode={episode} />}
      {notWarming && (
        <Notice
          {...notificationSign('notWarming')}
          title="Not warming up"
          message="Window still open, or a heating fault? The room has heated for much longer than usual without getting warmer. The heating stays on."
        />
      )}
    </>
  );
}
