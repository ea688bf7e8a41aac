import type { Home, Room } from '@roomtide/core/contract';
import { useOnline } from '../../api/useOnline';
import { useWindowAction, type WindowAction } from '../../api/windows';
import { outcomeOnceDelivered } from '../station/delivery-toast';

export interface RoomInHome {
  home: Home;
  room: Room;
}

interface WindowControl {
  disabled: boolean;
  pending: WindowAction['route'] | null;
  /** Shows `done` or the refusal, also if the answer takes the caller off the screen. */
  run: (action: WindowAction, done: string) => Promise<boolean>;
}

export function useWindowControl({ home, room }: RoomInHome): WindowControl {
  const online = useOnline();
  const { mutateAsync, isPending, variables } = useWindowAction(room);
  return {
    disabled: !online || !home.stationOnline || isPending,
    pending: isPending ? variables.route : null,
    run: (action, done) =>
      outcomeOnceDelivered(home.id, mutateAsync(action), { done, saved: 'Saved' }),
  };
}
