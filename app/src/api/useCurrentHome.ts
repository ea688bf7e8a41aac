import type { Home } from '@roomtide/core/contract';
import { usePreferences } from '../store/preferences';
import { useHomes } from './homes';

/** The home on show, with the user's `role` in it. Undefined for a user who has none. */
export function useCurrentHome(): Home | undefined {
  const chosenId = usePreferences((state) => state.currentHomeId);
  const { data: homes } = useHomes();
  return homes?.find(({ id }) => id === chosenId) ?? homes?.[0];
}
