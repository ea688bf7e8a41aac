import Hourglass from 'lucide-react-native/icons/hourglass';
import { request } from '../../api/client';
import { toast } from '../../components';

interface Outcome {
  /** Said once the base station has the change. */
  done: string;
  /** Said otherwise, where `done` would not be true yet. */
  saved?: string;
  action?: Parameters<typeof toast.success>[1];
}

/** For a change that the server has stored, and that only the base station can carry out. */
export async function toastOnceDelivered(
  homeId: string,
  { done, saved = done, action }: Outcome,
): Promise<void> {
  const answer = await request('awaitDelivery', { params: { id: homeId } }).catch(() => null);
  if (answer?.delivered) toast.success(done, action);
  else toast.show({ icon: Hourglass, message: `${saved}. Waiting for the base station.`, action });
}

/** `toast.outcome` for such a change. It resolves as soon as the server has answered. */
export async function outcomeOnceDelivered(
  homeId: string,
  change: Promise<unknown>,
  outcome: Outcome,
): Promise<boolean> {
  const isStored = await toast.outcome(change);
  if (isStored) void toastOnceDelivered(homeId, outcome);
  return isStored;
}
