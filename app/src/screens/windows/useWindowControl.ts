import type { Home, Room } from '@roomtide/core/contract';
import { useOnline } from '../../api/useOnline';
import { useWindowAction, type WindowAction } from '../../api/windows';
import { toast } from '../../components';

export interface RoomInHome {
  home: Home;
  room: Room;
}

interface WindowControl {
  disabled: boolean;
  pending: WindowAction['route'] | null;
  /** Shows `success` or the refusal, also if the answer takes the caller off the screen. */
  run: (action: WindowAction, success: string) => Promise<boolean>;
}

export function useWindowControl({ home, room }: RoomInHome): WindowControl {
  const online = useOnline();
  const { mutateAsync, isPending, variables } = useWindowAction(room);
  return {
    disabled: !online || !home.stationOnline || isPending,
    pending: isPending ? variables.route : null,
    run: (action, success) => toast.outcome(mutateAsync(action), success),
  };
}
